import json
from pathlib import Path
from string import Formatter

import pytest

import dayleaf
from dayleaf.i18n import Catalog
from dayleaf.languages import Language

CATALOG_DIRECTORIES = sorted(Path(dayleaf.__file__).parent.rglob("locales"))


def list_placeholders(message):
    template = message if isinstance(message, str) else message["other"]
    return {name for _, name, _, _ in Formatter().parse(template) if name}


@pytest.mark.parametrize("directory", CATALOG_DIRECTORIES, ids=lambda path: path.parent.name)
def test_every_language_has_the_english_keys_and_placeholders(directory):
    placeholders = {
        language: {key: list_placeholders(message) for key, message in messages.items()}
        for language, messages in Catalog(directory).messages.items()
    }

    assert placeholders == dict.fromkeys(Language, placeholders[Language.EN])


@pytest.fixture
def catalog(tmp_path):
    messages = {"days": {"one": "one", "two": "two", "other": "{count}"}, "hello": "Hi {name}"}
    for language in Language:
        (tmp_path / f"{language}.json").write_text(json.dumps(messages))
    return Catalog(tmp_path)


@pytest.mark.parametrize(
    ("language", "count", "expected"), [("he", 2, "two"), ("en", 2, "2"), ("fr", 0, "one")]
)
def test_plural_form_follows_the_language(catalog, language, count, expected):
    assert catalog.translate(Language(language), "days", count=count) == expected


def test_value_is_not_treated_as_a_template(catalog):
    assert catalog.translate(Language.EN, "hello", name="{count}") == "Hi {count}"
