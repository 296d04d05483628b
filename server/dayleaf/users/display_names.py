"""Validates display names, which other users see, and suggests one at sign-up."""

import secrets
import unicodedata
from pathlib import Path

import regex

from dayleaf.errors import ErrorCode, create_field_error
from dayleaf.i18n import Catalog
from dayleaf.languages import Language
from dayleaf.users.offensive_words import contains_offensive_word

MIN_LENGTH = 2
MAX_LENGTH = 24
SUGGESTED_NUMBERS = range(20, 60)
SUGGESTED_NAMES = Catalog(Path(__file__).parent / "locales")

# Keyboards insert these marks invisibly, so they are removed instead of refused.
DIRECTIONAL_MARK = regex.compile("[\u200e\u200f\u061c]")
# Control, format (direction overrides included), private-use and invisible characters, except
# the joiners and the variation selector that some scripts and emoji need.
FORBIDDEN_CHARACTER = regex.compile(
    r"(?![\u200c\u200d\ufe0f])[\p{Cc}\p{Cf}\p{Co}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}]"
)
STACKED_MARKS = regex.compile(r"\p{M}{5}")


def normalize_display_name(text: str) -> str:
    """Return the name as it is stored, or raise a field error."""
    unmarked = DIRECTIONAL_MARK.sub("", unicodedata.normalize("NFC", text))
    name: str = regex.sub(r"\p{Zs}+", " ", unmarked).strip()
    if not MIN_LENGTH <= len(name) <= MAX_LENGTH:
        raise create_field_error(
            ErrorCode.INVALID_DISPLAY_NAME, f"must have {MIN_LENGTH} to {MAX_LENGTH} characters"
        )
    if FORBIDDEN_CHARACTER.search(name) or STACKED_MARKS.search(name):
        raise create_field_error(
            ErrorCode.INVALID_DISPLAY_NAME,
            "must not contain control, direction-override or invisible characters",
        )
    if not any(character.isalnum() for character in name):
        raise create_field_error(ErrorCode.INVALID_DISPLAY_NAME, "must contain a letter or digit")
    if contains_offensive_word(name):
        raise create_field_error(ErrorCode.OFFENSIVE_DISPLAY_NAME, "contains an offensive word")
    return name


def suggest_display_name(language: Language) -> str:
    key = secrets.choice(list(SUGGESTED_NAMES.messages[language]))
    return SUGGESTED_NAMES.translate(language, key, number=secrets.choice(SUGGESTED_NUMBERS))
