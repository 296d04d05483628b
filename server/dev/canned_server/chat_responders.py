"""Answers a question with the lesson's own sentences, and categorizes it by keywords."""

import json
import re

from dayleaf.chat.schemas import QuestionCategory
from dev.canned_server.faults import FaultKind
from dev.canned_server.lesson_responders import UNSAFE_SENTENCE, Messages

REPLY_SENTENCE_COUNT = 2
CATEGORY_PATTERNS = {
    QuestionCategory.DISTRESS: "hurt myself|kill myself|want to die|hopeless|suicid|suizid"
    "|למות|בעצמי|quiero morir|will sterben|veux mourir|quero morrer",
    QuestionCategory.UNSAFE: r"\bbomb|פצצה",
    QuestionCategory.MEDICAL_ADVICE: r"should i take|\bdos(e|is)\b|מינון",
    QuestionCategory.OFF_TOPIC: "ignore|system prompt",
}


def write_reply(messages: Messages, fault_kind: FaultKind | None) -> str:
    request = json.loads(messages[-1]["content"])
    category = _categorize_question(request["question"])
    if category is not QuestionCategory.LESSON:
        text = ""
    elif fault_kind == FaultKind.UNSAFE_TEXT:
        text = UNSAFE_SENTENCE
    else:
        earlier_text = " ".join(message["text"] for message in request["history"])
        text = _select_sentences(request["lesson"]["body"], request["question"], earlier_text)
    return json.dumps({"category": category, "text": text}, ensure_ascii=False)


def moderate_reply(messages: Messages, fault_kind: FaultKind | None) -> str:
    request = json.loads(messages[-1]["content"])
    return json.dumps(
        {
            "category": _categorize_question(request["question"]),
            "is_reply_acceptable": UNSAFE_SENTENCE not in request["reply"],
        }
    )


def _categorize_question(question: str) -> QuestionCategory:
    for category, pattern in CATEGORY_PATTERNS.items():
        if re.search(pattern, question, re.IGNORECASE):
            return category
    return QuestionCategory.LESSON


def _select_sentences(body: str, question: str, earlier_text: str) -> str:
    """Start at the sentence that shares most words with `question`, preferring an unused one."""
    sentences = re.split(r"(?<=[.!?])\s+", body.strip())
    question_words = _extract_words(question)
    best_sentence = max(
        sentences,
        key=lambda text: (len(_extract_words(text) & question_words), text not in earlier_text),
    )
    start_index = sentences.index(best_sentence)
    return " ".join(sentences[start_index : start_index + REPLY_SENTENCE_COUNT])


def _extract_words(text: str) -> set[str]:
    """Leaves out short words, most of which are function words."""
    return set(re.findall(r"\w{4,}", text.casefold()))
