from pathlib import Path
from string import Formatter

import pytest

import dayleaf
from dayleaf.friends.translations import CATALOG
from dayleaf.i18n import Catalog
from dayleaf.languages import Language

CATALOG_DIRECTORIES = sorted(Path(dayleaf.__file__).parent.rglob("locales"))


def list_placeholders(message):
    return {name for _, name, _, _ in Formatter().parse(message) if name}


@pytest.mark.parametrize("directory", CATALOG_DIRECTORIES, ids=lambda path: path.parent.name)
def test_every_language_has_the_english_keys_and_placeholders(directory):
    placeholders = {
        language: {key: list_placeholders(message) for key, message in messages.items()}
        for language, messages in Catalog(directory).messages.items()
    }

    assert placeholders == dict.fromkeys(Language, placeholders[Language.EN])


def test_value_is_not_treated_as_a_template():
    title = CATALOG.translate(Language.EN, "cheer.title", name="{name}")

    assert title == "{name} is cheering you on!"
