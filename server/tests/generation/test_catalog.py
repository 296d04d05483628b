import re

import pytest

from dayleaf.generation.catalog import list_catalog_files, load_catalog, read_stock_lesson
from dayleaf.generation.check_catalog import (
    check_files,
    check_whole_catalog,
    compute_longest_option_scores,
    main,
    score_longest_option,
)
from dayleaf.generation.draft import QuestionDraft

SOURCE_PATH = next(path for path in list_catalog_files() if path.name.endswith(".en.toml"))
SOURCE_TEXT = SOURCE_PATH.read_text(encoding="utf-8")


@pytest.fixture
def write_lesson_file(tmp_path):
    def _write_lesson_file(text=SOURCE_TEXT, name="history/example.en.toml"):
        path = tmp_path / name
        path.parent.mkdir(exist_ok=True)
        path.write_bytes(text.encode())
        return path

    return _write_lesson_file


def test_catalog_is_complete_and_meets_every_rule():
    lessons, errors = check_files(list_catalog_files())

    assert [*errors, *check_whole_catalog(lessons)] == []


def test_longest_option_scores_under_35_percent_in_each_language():
    assert max(compute_longest_option_scores(load_catalog()).values()) < 0.35


def test_tie_for_the_longest_option_scores_as_a_guess():
    question = QuestionDraft(
        prompt="?", options=["aaa", "bbb", "c", "d"], correct_index=1, explanation="."
    )

    assert score_longest_option(question) == 0.5


def test_check_names_the_file_and_field(write_lesson_file, capsys):
    path = write_lesson_file(re.sub(r"correct_index = \d", "correct_index = 7", SOURCE_TEXT))

    assert main([str(path)]) == 1
    assert f"{path}: questions.0.correct_index:" in capsys.readouterr().out


def test_check_of_chosen_files_does_not_demand_a_complete_catalog(write_lesson_file):
    assert main([str(write_lesson_file())]) == 0


def test_whole_catalog_check_names_a_missing_translation(write_lesson_file):
    errors = list(check_whole_catalog([read_stock_lesson(write_lesson_file())]))

    assert "history/example.he.toml: file is missing" in errors


@pytest.mark.parametrize(
    ("text", "name", "expected"),
    [
        ("title = ", "history/example.en.toml", "cannot be read as UTF-8 TOML"),
        (SOURCE_TEXT, "cooking/example.en.toml", "'cooking' is not a topic key"),
        (SOURCE_TEXT, "history/example.it.toml", "expected the name"),
        (SOURCE_TEXT, "history/example.de.toml", "body: language is en, expected de"),
    ],
    ids=["syntax", "topic", "language_code", "language"],
)
def test_invalid_file_is_reported(write_lesson_file, text, name, expected):
    _, errors = check_files([write_lesson_file(text, name)])

    assert expected in errors[0]


def test_file_saved_on_windows_reads_the_same(write_lesson_file):
    path = write_lesson_file("\ufeff" + SOURCE_TEXT.replace("\n", "\r\n"))

    assert read_stock_lesson(path).draft == read_stock_lesson(SOURCE_PATH).draft
