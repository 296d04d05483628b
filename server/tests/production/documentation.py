"""Reads the environment variables that docs/ names."""

import re

from tests.support.processes import SERVER_DIRECTORY

PROJECT_DIRECTORY = SERVER_DIRECTORY.parent
DOCS_DIRECTORY = PROJECT_DIRECTORY / "docs"
VARIABLE_NAME = re.compile(r"`([A-Z][A-Z_]+)`")
SETTINGS_TABLE = re.compile(r"^\| (?:Setting|Variable) .*\n((?:\|.*\n)+)", re.MULTILINE)


def list_table_variables(markdown):
    """Return the names in the first column of each table that is headed Setting or Variable."""
    return {
        name
        for table in SETTINGS_TABLE.findall(markdown)
        for row in table.splitlines()
        for name in VARIABLE_NAME.findall(row.split("|")[1])
    }


def list_required_variables():
    page = (DOCS_DIRECTORY / "deployment.md").read_text()
    return list_table_variables(page.partition("### Required")[2].partition("### ")[0])


def read_all_pages():
    return "\n".join(path.read_text() for path in DOCS_DIRECTORY.glob("*.md"))
