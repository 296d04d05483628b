"""Translation catalogs for text that the server renders: mail, pages and pushes."""

import json
from pathlib import Path

from dayleaf.languages import Language


class Catalog:
    """The messages of one feature, read from `<directory>/<language>.json`."""

    def __init__(self, directory: Path) -> None:
        self.messages: dict[Language, dict[str, str]] = {
            language: json.loads((directory / f"{language}.json").read_bytes())
            for language in Language
        }

    def translate(self, language: Language, key: str, /, **values: str | int) -> str:
        """Fill the message's `{name}` placeholders. The result is plain, unescaped text."""
        return self.messages[language][key].format_map(values)
