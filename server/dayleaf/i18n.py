"""Translation catalogs for text that the server renders: mail, pages and pushes."""

import json
from pathlib import Path

from babel import Locale

from dayleaf.languages import Language

# A template with `{name}` placeholders, or one template per CLDR plural category.
Message = str | dict[str, str]


class Catalog:
    """The messages of one feature, read from `<directory>/<language>.json`."""

    def __init__(self, directory: Path) -> None:
        self.messages: dict[Language, dict[str, Message]] = {
            language: json.loads((directory / f"{language}.json").read_bytes())
            for language in Language
        }

    def translate(self, language: Language, key: str, /, **values: str | int) -> str:
        """Return plain, unescaped text. A plural message requires a `count` value."""
        message = self.messages[language][key]
        if isinstance(message, dict):
            category = Locale(language).plural_form(int(values["count"]))
            message = message.get(category, message["other"])
        return message.format_map(values)
