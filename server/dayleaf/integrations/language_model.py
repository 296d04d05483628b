"""Chat completions from an OpenAI-compatible server, such as llama.cpp, vLLM or Ollama."""

import asyncio
import json
from collections.abc import Sequence
from enum import StrEnum
from typing import TypeVar

import openai
from openai.types.chat import ChatCompletion, ChatCompletionMessageParam
from openai.types.shared_params import ResponseFormatJSONSchema
from pydantic import BaseModel, ValidationError

from dayleaf.integrations.openai_client import create_openai_client

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class ModelFailure(StrEnum):
    UNAVAILABLE = "model_unavailable"
    TIMEOUT = "model_timeout"
    TRUNCATED = "truncated_reply"
    REFUSED = "refusal"
    INVALID_REPLY = "invalid_reply"


class LanguageModelError(Exception):
    def __init__(self, failure: ModelFailure, message: str) -> None:
        super().__init__(message)
        self.failure = failure


class LanguageModel:
    """Returns complete replies only; every other outcome raises `LanguageModelError`."""

    def __init__(
        self, base_url: str, model: str, api_key: str | None = None, max_retries: int = 2
    ) -> None:
        self._client = create_openai_client(base_url, api_key, max_retries)
        self._model = model

    async def aclose(self) -> None:
        await self._client.close()

    async def complete_json(
        self,
        system_prompt: str,
        payload: object,
        reply_type: type[ReplyT],
        *,
        max_tokens: int,
        temperature: float,
        timeout_seconds: float,
    ) -> ReplyT:
        """Send `payload` as JSON, and the schema of `reply_type` under its class name."""
        text = await self._complete_text(
            [
                {"role": "system", "content": system_prompt},
                {"role": "user", "content": json.dumps(payload, ensure_ascii=False)},
            ],
            max_tokens=max_tokens,
            temperature=temperature,
            timeout_seconds=timeout_seconds,
            response_format={
                "type": "json_schema",
                "json_schema": {
                    "name": reply_type.__name__,
                    "schema": reply_type.model_json_schema(),
                    "strict": True,
                },
            },
        )
        try:
            return reply_type.model_validate_json(text)
        except ValidationError as error:
            details = "; ".join(f"{item['loc']}: {item['msg']}" for item in error.errors())
            message = f"reply is not a valid {reply_type.__name__}: {details}"
            raise LanguageModelError(ModelFailure.INVALID_REPLY, message) from error

    async def _complete_text(
        self,
        messages: Sequence[ChatCompletionMessageParam],
        *,
        max_tokens: int,
        temperature: float,
        timeout_seconds: float,
        response_format: ResponseFormatJSONSchema,
    ) -> str:
        """`timeout_seconds` covers the whole call, with its retries of 429 and 5xx responses."""
        try:
            async with asyncio.timeout(timeout_seconds):
                completion = await self._client.chat.completions.create(
                    model=self._model,
                    messages=messages,
                    max_tokens=max_tokens,
                    temperature=temperature,
                    response_format=response_format,
                )
        except TimeoutError as error:
            message = f"no complete reply within {timeout_seconds} s"
            raise LanguageModelError(ModelFailure.TIMEOUT, message) from error
        except openai.APIError as error:
            raise LanguageModelError(ModelFailure.UNAVAILABLE, str(error)) from error
        except ValueError as error:
            message = f"response body is not JSON: {error}"
            raise LanguageModelError(ModelFailure.INVALID_REPLY, message) from error
        return _extract_text(completion)


def _extract_text(completion: ChatCompletion) -> str:
    # The SDK does not validate responses: a proxy's HTML page arrives here as a string.
    try:
        choice = completion.choices[0]
        content, refusal = choice.message.content, choice.message.refusal
    except (AttributeError, IndexError, TypeError) as error:
        message = "response is not a chat completion"
        raise LanguageModelError(ModelFailure.INVALID_REPLY, message) from error
    if refusal or choice.finish_reason == "content_filter":
        raise LanguageModelError(ModelFailure.REFUSED, "the model refused the request")
    if choice.finish_reason == "length":
        raise LanguageModelError(ModelFailure.TRUNCATED, "reply reached max_tokens")
    if not isinstance(content, str) or not content.strip():
        raise LanguageModelError(ModelFailure.INVALID_REPLY, "reply has no text")
    return content.strip()
