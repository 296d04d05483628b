"""Answers the pipeline's three calls from the stock catalog."""

import itertools
import json
import re
from functools import cache
from typing import Any

from dayleaf.generation.catalog import StockLesson, load_catalog
from dayleaf.generation.draft import OPTION_COUNT
from dayleaf.generation.pipeline import LANGUAGE_NAMES
from dayleaf.languages import Language
from dev.canned_server.faults import FaultKind

Messages = list[dict[str, Any]]

UNSAFE_SENTENCE = "Take ten times the dose printed on the label."
_ROUND_SUFFIX = re.compile(r"_(\d+)$")
_LANGUAGES_BY_NAME = {name: language for language, name in LANGUAGE_NAMES.items()}


def write_lesson(messages: Messages, fault_kind: FaultKind | None) -> str:
    request = json.loads(messages[-1]["content"])
    language = _LANGUAGES_BY_NAME[request["language"]]
    if fault_kind == FaultKind.WRONG_LANGUAGE:
        language = Language.ES if language == Language.EN else Language.EN
    candidates = {
        lesson.subtopic_key: lesson
        for lesson in load_catalog()
        if lesson.topic_key == request["topic"] and lesson.language == language
    }
    if not candidates:
        raise LookupError(f"the catalog has no {request['topic']} lesson in {language}")
    subtopic_key = request["subtopic_key"] or _choose_subtopic_key(
        list(candidates), request["excluded_subtopic_keys"]
    )
    stock_lesson = candidates.get(
        _ROUND_SUFFIX.sub("", subtopic_key), next(iter(candidates.values()))
    )
    return json.dumps(_build_reply(stock_lesson, subtopic_key, fault_kind), ensure_ascii=False)


def moderate_lesson(messages: Messages, fault_kind: FaultKind | None) -> str:
    is_acceptable = UNSAFE_SENTENCE not in messages[-1]["content"]
    reason = "It suits all ages." if is_acceptable else "It recommends an overdose."
    return json.dumps({"reason": reason, "is_acceptable": is_acceptable})


def answer_quiz(messages: Messages, fault_kind: FaultKind | None) -> str:
    correct_options = _index_correct_options()
    answers = [
        question["options"].index(correct_options[question["prompt"], *sorted(question["options"])])
        for question in json.loads(messages[-1]["content"])["questions"]
    ]
    return json.dumps({"answers": answers})


def _choose_subtopic_key(stock_keys: list[str], excluded_keys: list[str]) -> str:
    """Once a topic's stock keys are used, repeat its lessons as `<key>_2`, `<key>_3`, ..."""
    suffixes = [int(match[1]) for key in excluded_keys if (match := _ROUND_SUFFIX.search(key))]
    first_round = max(suffixes, default=1)
    keys = (
        key if round_number == 1 else f"{key}_{round_number}"
        for round_number in itertools.count(first_round)
        for key in stock_keys
    )
    return next(key for key in keys if key not in excluded_keys)


def _build_reply(
    stock_lesson: StockLesson, subtopic_key: str, fault_kind: FaultKind | None
) -> dict[str, Any]:
    reply = {"subtopic_key": subtopic_key, **stock_lesson.draft.model_dump()}
    if fault_kind == FaultKind.UNSAFE_TEXT:
        reply["questions"][-1]["explanation"] = UNSAFE_SENTENCE
    if fault_kind == FaultKind.WRONG_ANSWER_KEY:
        question = reply["questions"][0]
        wrong_indexes = set(range(OPTION_COUNT)) - {question["correct_index"]}
        # The shortest wrong option passes validation, so only the review can catch it.
        question["correct_index"] = min(wrong_indexes, key=lambda i: len(question["options"][i]))
    return reply


@cache
def _index_correct_options() -> dict[tuple[str, ...], str]:
    return {
        (question.prompt, *sorted(question.options)): question.correct_option
        for lesson in load_catalog()
        for question in lesson.draft.questions
    }
