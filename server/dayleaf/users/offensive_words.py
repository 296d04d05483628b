"""Detects offensive words of any supported language in a display name."""

import tomllib
import unicodedata
from pathlib import Path

import regex

LETTERS_BY_SUBSTITUTE = str.maketrans("013457@$!", "oieastasi")
WORD_LISTS = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))


def compile_terms(list_name: str) -> regex.Pattern[str]:
    """Match any term of the list, also with repeated letters."""
    terms = [term for lists in WORD_LISTS.values() for term in lists[list_name]]
    return regex.compile("|".join("".join(f"{letter}+" for letter in term) for term in terms))


FRAGMENT_PATTERN = compile_terms("fragments")
WORD_PATTERN = compile_terms("words")


def list_candidate_words(name: str) -> set[str]:
    """Split `name` in each way that it can be read: as typed, by capitals, and without spacing."""
    unmarked = regex.sub(r"[\p{M}\p{Cf}]", "", unicodedata.normalize("NFKD", name))
    readings = [
        unmarked,
        unmarked.translate(LETTERS_BY_SUBSTITUTE),
        regex.sub(r"(?<=\p{Ll})(?=\p{Lu})", " ", unmarked),
        regex.sub(r"(?<=(?<!\p{L})\p{L})\P{L}+(?=\p{L}(?!\p{L}))", "", unmarked),
    ]
    return {word for reading in readings for word in regex.findall(r"\p{L}+", reading.casefold())}


def contains_offensive_word(name: str) -> bool:
    joined_name = regex.sub(r"\P{L}", "", name.casefold())
    return bool(FRAGMENT_PATTERN.fullmatch(joined_name)) or any(
        WORD_PATTERN.fullmatch(word) or FRAGMENT_PATTERN.search(word)
        for word in list_candidate_words(name)
    )
