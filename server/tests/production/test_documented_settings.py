import re

from dayleaf.settings import Settings
from tests.production.documentation import (
    PROJECT_DIRECTORY,
    VARIABLE_NAME,
    list_required_variables,
    list_table_variables,
    read_all_pages,
)

SERVER_VARIABLES = {name.upper() for name in Settings.model_fields}
# Read by Expo and the development tools.
TOOL_VARIABLES = {"EXPO_OFFLINE", "METRO_PORT", "CHROMIUM_PATH"}


def list_build_variables():
    sources = [(PROJECT_DIRECTORY / name).read_text() for name in ["app.config.ts", "index.ts"]]
    return set(re.findall(r"process\.env\.(\w+)", "".join(sources)))


def test_every_setting_is_documented():
    documented = set(VARIABLE_NAME.findall(read_all_pages()))

    assert (SERVER_VARIABLES | list_build_variables()) - documented == set()


def test_every_documented_setting_exists():
    existing = SERVER_VARIABLES | list_build_variables() | TOOL_VARIABLES

    assert list_table_variables(read_all_pages()) - existing == set()


def test_deployment_page_lists_exactly_the_required_settings():
    required = {
        name.upper() for name, field in Settings.model_fields.items() if field.is_required()
    }

    assert list_required_variables() == required
