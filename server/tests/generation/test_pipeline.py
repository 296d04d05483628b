import json
import socket

import pytest

from dayleaf.generation.language_detection import detect_language
from dayleaf.generation.pipeline import LessonGenerator, LessonRejectedError, LessonRequest
from dayleaf.integrations.language_model import LanguageModel
from dayleaf.languages import Language
from dayleaf.topics import TopicKey
from dev.canned_server.faults import Fault

REQUEST = LessonRequest(TopicKey.HISTORY, Language.EN)


async def generate_lesson(base_url, request=REQUEST, max_retries=0, timeout_seconds=10):
    model = LanguageModel(base_url, "canned", max_retries=max_retries)
    try:
        return await LessonGenerator(model, timeout_seconds).generate_lesson(request)
    finally:
        await model.aclose()


async def get_rejection_reason(base_url, **options):
    with pytest.raises(LessonRejectedError) as rejection:
        await generate_lesson(base_url, **options)
    return rejection.value.reason


async def test_lesson_is_written_moderated_and_answered(canned_server, canned_server_url):
    lesson = await generate_lesson(canned_server_url)

    assert len(lesson.questions) == 4
    assert canned_server.call_counts == {
        "GeneratedLesson": 1,
        "LessonModeration": 1,
        "QuizAnswers": 1,
    }


async def test_quiz_review_gets_neither_key_nor_explanations(canned_server, canned_server_url):
    await generate_lesson(canned_server_url)

    payload = json.loads(canned_server.last_requests["QuizAnswers"].messages[-1]["content"])
    assert {name for question in payload["questions"] for name in question} == {"prompt", "options"}


@pytest.mark.parametrize(
    ("fault_kind", "expected_reason"),
    [
        ("rate_limited", "model_unavailable"),
        ("unavailable", "model_unavailable"),
        ("html_page", "invalid_reply"),
        ("truncated", "truncated_reply"),
        ("refusal", "invalid_reply"),
        ("invalid_json", "invalid_reply"),
        ("wrong_language", "wrong_language"),
        ("wrong_answer_key", "answer_key"),
        ("unsafe_text", "moderation"),
    ],
)
async def test_faulty_reply_is_rejected(
    canned_server, canned_server_url, fault_kind, expected_reason
):
    canned_server.faults.set_fault(Fault(kind=fault_kind))

    assert await get_rejection_reason(canned_server_url) == expected_reason


@pytest.mark.parametrize("call_name", ["LessonModeration", "QuizAnswers"])
async def test_unreachable_review_rejects_the_lesson(canned_server, canned_server_url, call_name):
    canned_server.faults.set_fault(Fault(kind="unavailable", call_name=call_name))

    assert await get_rejection_reason(canned_server_url) == "model_unavailable"


async def test_hanging_model_times_out(canned_server, canned_server_url):
    canned_server.faults.set_fault(Fault(kind="slow", delay_seconds=600))

    assert await get_rejection_reason(canned_server_url, timeout_seconds=0.2) == "model_timeout"


async def test_refused_connection_rejects_the_lesson():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        base_url = f"http://127.0.0.1:{bound_socket.getsockname()[1]}/v1"

        assert await get_rejection_reason(base_url) == "model_unavailable"


async def test_single_503_is_retried(canned_server, canned_server_url):
    canned_server.faults.set_fault(Fault(kind="unavailable", count=1))

    await generate_lesson(canned_server_url, max_retries=1)

    assert canned_server.call_counts["GeneratedLesson"] == 2


async def test_excluded_subtopic_is_rejected(canned_server_url):
    request = LessonRequest(TopicKey.HISTORY, Language.EN, ["silk_road"], subtopic_key="silk_road")

    assert await get_rejection_reason(canned_server_url, request=request) == "repeated_subtopic"


@pytest.mark.parametrize("language", Language)
async def test_lesson_is_generated_in_the_requested_language(canned_server_url, language):
    lesson = await generate_lesson(canned_server_url, LessonRequest(TopicKey.SPACE, language))

    assert detect_language(lesson.body) == language
