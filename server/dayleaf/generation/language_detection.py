"""Tells the six lesson languages apart by script and function words."""

import regex

from dayleaf.languages import Language

_FUNCTION_WORDS = {
    language: frozenset(words.split())
    for language, words in {
        Language.EN: "the and of to is that it in for with are was on this by from they not "
        "what why which how does did its their were have has than you when can",
        Language.ES: "el la los las de del que y en un una es por con para se su sus no al lo "
        "más como pero qué cómo cuál son era muy sin cuando porque hay también",
        Language.DE: "der die das und ist nicht ein eine einen einem zu den dem von mit sich auf "
        "für im sie es auch wie was warum dass sind wird aus als weil des in",
        Language.FR: "le la les de des du et un une est que qui dans en pour pas sur au aux ce "
        "il elle ils se ne plus par avec sont l d qu pourquoi mais leur à",
        Language.PT: "o a os as de do da dos das que e em um uma é não para com por no na nos "
        "nas se mais como mas ao seu sua são qual foi porque também",
    }.items()
}
_MINIMUM_SCRIPT_SHARE = 0.6
_MINIMUM_FUNCTION_WORD_SHARE = 0.12


def measure_script_share(text: str, script: str) -> float:
    """Return the share of the letters in `text` that belong to the Unicode `script`."""
    letters = "".join(filter(str.isalpha, text))
    script_letters = "".join(regex.findall(rf"\p{{Script={script}}}+", letters))
    return len(script_letters) / len(letters) if letters else 0.0


def detect_language(text: str) -> Language | None:
    """Return the language of a text of several sentences, or None if it is none of the six."""
    if measure_script_share(text, "Hebrew") >= _MINIMUM_SCRIPT_SHARE:
        return Language.HE
    if measure_script_share(text, "Latin") < _MINIMUM_SCRIPT_SHARE:
        return None
    words = regex.findall(r"\p{L}+", text.lower())
    shares = {
        language: sum(word in function_words for word in words) / len(words)
        for language, function_words in _FUNCTION_WORDS.items()
    }
    language = max(shares, key=shares.__getitem__)
    return language if shares[language] >= _MINIMUM_FUNCTION_WORD_SHARE else None
