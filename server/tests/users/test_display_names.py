import pytest
from pydantic_core import PydanticCustomError

from dayleaf.languages import Language
from dayleaf.users.display_names import (
    SUGGESTED_NAMES,
    SUGGESTED_NUMBERS,
    normalize_display_name,
)


def get_error_code(name):
    with pytest.raises(PydanticCustomError) as raised:
        normalize_display_name(name)
    return raised.value.type


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("  Ana \u00a0 María ", "Ana María"),
        ("Zoe\u0308", "Zoë"),
        ("\u200fנועה", "נועה"),
    ],
)
def test_name_is_normalized(typed, expected):
    assert normalize_display_name(typed) == expected


@pytest.mark.parametrize(
    "name",
    [
        "Scunthorpe",
        "Nazira",
        "Shital",
        "Cassandra",
        "Anabel Essex",
        "As Smith",
        "Bob",
        "Pénélope",
        "Computadora",
        "מאזין",
        "דָּוִד",
        "李明",
        "Sam 👩‍🔬",
        "O'Neill-Ng",
    ],
)
def test_ordinary_name_is_accepted(name):
    assert normalize_display_name(name)


@pytest.mark.parametrize(
    "name",
    [
        "A",
        "x" * 25,
        "Ann\u202eeb",
        "Ann\u2066a",
        "An\nna",
        "An\u200bna",
        "\u3164\u3164",
        "...",
        "Z" + "\u0336" * 8,
    ],
)
def test_malformed_name_is_refused(name):
    assert get_error_code(name) == "invalid_display_name"


@pytest.mark.parametrize(
    "name",
    [
        "FUCKer",
        "sh1t",
        "f u c k",
        "BigShit",
        "shiiit",
        "ｆｕｃｋ",
        "fu\u200dck",
        "בן זונה",
        "Cabrón 7",
        "Scheiße",
        "Enculé",
        "filho da puta",
        "Sieg Heil",
    ],
)
def test_offensive_name_is_refused(name):
    assert get_error_code(name) == "offensive_display_name"


@pytest.mark.parametrize("language", Language)
def test_every_suggested_name_is_valid(language):
    names = [
        SUGGESTED_NAMES.translate(language, key, number=number)
        for key in SUGGESTED_NAMES.messages[language]
        for number in SUGGESTED_NUMBERS
    ]

    assert [normalize_display_name(name) for name in names] == names
