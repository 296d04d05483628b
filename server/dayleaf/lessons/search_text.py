"""Folds text for search. Stored titles and typed queries go through the same function."""

import unicodedata

import regex

# Letters that Unicode does not decompose, and the Hebrew final forms.
LETTER_FOLDING = str.maketrans({"œ": "oe", "æ": "ae", "ø": "o", "ł": "l"}) | str.maketrans(
    "ךםןףץ", "כמנפצ"
)
# Accents, Hebrew points, invisible format characters, apostrophes, quotes, geresh and gershayim.
IGNORED_CHARACTER = regex.compile(r"[\p{M}\p{Cf}\p{Quotation_Mark}\u02bc\u05f3\u05f4]")
SEPARATOR = regex.compile(r"(?:(?![%_\\])[\p{P}\s])+")


def normalize_search_text(text: str) -> str:
    """Return `text` without case, accents or punctuation, with one space between words."""
    folded = unicodedata.normalize("NFKD", text).casefold().translate(LETTER_FOLDING)
    normalized: str = SEPARATOR.sub(" ", IGNORED_CHARACTER.sub("", folded))
    return normalized.strip()
