"""An OpenAI-compatible model and speech server with canned replies and injectable faults."""

import asyncio
import io
import math
import time
import uuid
from collections import Counter
from collections.abc import Callable
from typing import Any

import soundfile
from fastapi import APIRouter, FastAPI, HTTPException, Request, Response
from fastapi.responses import HTMLResponse, JSONResponse
from pydantic import BaseModel, Field

from dayleaf.chat.replies import CompanionReply, ReplyModeration
from dayleaf.generation.pipeline import GeneratedLesson, LessonModeration, QuizAnswers
from dev.canned_server import chat_responders, lesson_responders
from dev.canned_server.faults import Fault, FaultInjector, FaultKind
from dev.canned_server.lesson_responders import Messages

SPEECH_CALL_NAME = "speech"

# By call name, which is the name of the requested JSON schema.
RESPONDERS: dict[str, Callable[[Messages, FaultKind | None], str]] = {
    GeneratedLesson.__name__: lesson_responders.write_lesson,
    LessonModeration.__name__: lesson_responders.moderate_lesson,
    QuizAnswers.__name__: lesson_responders.answer_quiz,
    CompanionReply.__name__: chat_responders.write_reply,
    ReplyModeration.__name__: chat_responders.moderate_reply,
}


class ChatCompletionRequest(BaseModel):
    model: str
    messages: Messages
    response_format: dict[str, Any]


class SpeechRequest(BaseModel):
    model: str
    voice: str
    input: str = Field(max_length=4096)
    response_format: str


class CannedServer:
    def __init__(self) -> None:
        self.faults = FaultInjector()
        self.call_counts: Counter[str] = Counter()
        self.last_requests: dict[str, BaseModel] = {}
        self.router = APIRouter()
        self.router.post("/v1/chat/completions")(self.create_chat_completion)
        self.router.post("/v1/audio/speech")(self.create_speech)
        self.router.put("/fault", status_code=204)(self.set_fault)
        self.router.delete("/fault", status_code=204)(self.clear_fault)

    def create_app(self) -> FastAPI:
        app = FastAPI(title="Canned model server")
        app.include_router(self.router)
        return app

    async def set_fault(self, fault: Fault) -> None:
        self.faults.set_fault(fault)

    async def clear_fault(self) -> None:
        self.faults.set_fault(None)

    async def create_chat_completion(
        self, body: ChatCompletionRequest, request: Request
    ) -> Response:
        call_name = body.response_format.get("json_schema", {}).get("name")
        if call_name not in RESPONDERS:
            raise HTTPException(400, f"no responder for call name {call_name!r}")
        fault_kind = await self._begin_call(call_name, body, request)
        if error_response := _build_error_response(fault_kind):
            return error_response
        content, finish_reason = RESPONDERS[call_name](body.messages, fault_kind), "stop"
        if fault_kind == FaultKind.TRUNCATED:
            content, finish_reason = content[: len(content) // 2], "length"
        elif fault_kind == FaultKind.INVALID_JSON:
            content = content[:-1]
        elif fault_kind == FaultKind.REFUSAL:
            content = "I'm sorry, but I can't help with that."
        message = {"role": "assistant", "content": content}
        return JSONResponse(
            {
                "id": f"chatcmpl-{uuid.uuid4().hex}",
                "object": "chat.completion",
                "created": int(time.time()),
                "model": body.model,
                "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}],
            }
        )

    async def create_speech(self, body: SpeechRequest, request: Request) -> Response:
        """Answer with a short tone in place of speech."""
        if body.response_format != "wav":
            raise HTTPException(400, f"response_format {body.response_format!r} is not supported")
        fault_kind = await self._begin_call(SPEECH_CALL_NAME, body, request)
        if error_response := _build_error_response(fault_kind):
            return error_response
        wav = io.BytesIO()
        soundfile.write(wav, [math.sin(i / 8) / 4 for i in range(2400)], 24000, format="WAV")
        return Response(wav.getvalue(), media_type="audio/wav")

    async def _begin_call(
        self, call_name: str, body: BaseModel, request: Request
    ) -> FaultKind | None:
        self.call_counts[call_name] += 1
        self.last_requests[call_name] = body
        fault = self.faults.consume_fault(call_name)
        if fault is None:
            return None
        if fault.kind == FaultKind.SLOW:
            # The body has been read, so the next ASGI message is the client's disconnect.
            disconnect = asyncio.ensure_future(request.receive())
            await asyncio.wait([disconnect], timeout=fault.delay_seconds)
            disconnect.cancel()
        return fault.kind


def _build_error_response(fault_kind: FaultKind | None) -> Response | None:
    match fault_kind:
        case FaultKind.RATE_LIMITED:
            error = {"message": "Rate limit reached", "type": "rate_limit_error"}
            return JSONResponse({"error": error}, 429, headers={"Retry-After": "1"})
        case FaultKind.UNAVAILABLE:
            error = {"message": "Loading model", "type": "unavailable_error"}
            return JSONResponse({"error": error}, 503)
        case FaultKind.HTML_PAGE:
            return HTMLResponse("<h1>Down for maintenance</h1>")
    return None
