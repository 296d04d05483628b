import pytest
from pydantic import ValidationError

from dayleaf.generation.draft import QuestionDraft, shuffle_options
from dayleaf.generation.language_detection import detect_language
from dayleaf.generation.validation import count_words, validate_draft
from dayleaf.languages import Language
from tests.support.sample_lessons import read_sample_draft


def list_violations(draft, language=Language.EN):
    return [(violation.code, violation.field) for violation in validate_draft(draft, language)]


def create_draft_with_question(**fields):
    questions = read_sample_draft().model_dump()["questions"]
    questions[1] |= fields
    return read_sample_draft(questions=questions)


def create_body(word_count):
    words = ["the"] * word_count
    return "\n\n".join(" ".join(words[start : start + 50]) for start in range(0, word_count, 50))


@pytest.mark.parametrize("language", Language)
def test_sample_lesson_meets_every_rule(language):
    assert list_violations(read_sample_draft(language), language) == []


@pytest.mark.parametrize("language", Language)
def test_lesson_is_rejected_as_every_other_language(language):
    draft = read_sample_draft(language)

    for other_language in set(Language) - {language}:
        assert ("wrong_language", "body") in list_violations(draft, other_language)


def test_quiz_in_another_language_than_the_body_is_rejected():
    draft = read_sample_draft("es", questions=read_sample_draft("pt").questions)

    assert list_violations(draft, Language.ES) == [("wrong_language", "questions")]


@pytest.mark.parametrize("text", ["", "1234 5678", "Венера вращается очень медленно"])
def test_text_in_no_lesson_language_is_not_detected(text):
    assert detect_language(text) is None


@pytest.mark.parametrize("word_count", [250, 450])
def test_word_count_at_a_limit_is_accepted(word_count):
    assert list_violations(read_sample_draft(body=create_body(word_count))) == []


@pytest.mark.parametrize("word_count", [249, 451])
def test_word_count_past_a_limit_is_rejected(word_count):
    draft = read_sample_draft(body=create_body(word_count))

    assert list_violations(draft) == [("word_count", "body")]


def test_detached_punctuation_is_not_a_word():
    assert count_words("Est-ce si lent\u00a0? — Oui : 243 jours.") == 6


def test_body_without_paragraph_breaks_is_rejected():
    draft = read_sample_draft(body=read_sample_draft().body.replace("\n\n", " "))

    assert list_violations(draft) == [("word_count", "body")]


def test_wrapped_lines_and_windows_line_endings_are_normalized():
    draft = read_sample_draft(body="  One\r\nline.\r\n \r\n\r\nNext  paragraph.\r\n")

    assert draft.body == "One line.\n\nNext paragraph."


@pytest.mark.parametrize("title", ["<b>Venus</b>", "**Venus**", "# Venus", "www.a.test", "A\0B"])
def test_markup_links_and_control_characters_are_rejected(title):
    assert list_violations(read_sample_draft(title=title)) == [("markup", "title")]


def test_options_that_differ_only_in_case_are_rejected():
    draft = create_draft_with_question(options=["East", "east.", "West", "South"])

    assert list_violations(draft) == [("duplicate_text", "questions.1.options")]


def test_correct_option_that_stands_out_by_length_is_rejected():
    options = ["East", "North", "In the west, because it spins backwards", "South"]

    violations = list_violations(create_draft_with_question(options=options))

    assert violations == [("answer_length", "questions.1.options")]


def test_explanation_longer_than_one_line_is_rejected():
    draft = create_draft_with_question(explanation="It spins backwards. " * 11)

    assert list_violations(draft) == [("text_length", "questions.1.explanation")]


@pytest.mark.parametrize(
    "fields",
    [{"options": ["a", "b", "c"]}, {"correct_index": 4}, {"correct_index": True}, {"prompt": " "}],
)
def test_malformed_question_is_rejected(fields):
    with pytest.raises(ValidationError, match=f"questions.1.{next(iter(fields))}"):
        create_draft_with_question(**fields)


def test_shuffling_moves_the_key_with_the_correct_option():
    question = read_sample_draft().questions[0]

    shuffled = [QuestionDraft(**shuffle_options(question.model_dump())) for _ in range(200)]

    assert {item.correct_option for item in shuffled} == {question.correct_option}
    assert {item.correct_index for item in shuffled} == {0, 1, 2, 3}
