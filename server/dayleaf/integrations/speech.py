"""Text to WAV, through an OpenAI-compatible speech server or eSpeak NG."""

import asyncio
from collections.abc import Mapping
from typing import Protocol

import openai

from dayleaf.integrations.openai_client import create_openai_client
from dayleaf.languages import Language


class SpeechError(Exception):
    pass


class SpeechSynthesizer(Protocol):
    def has_voice(self, language: Language) -> bool:
        """Return whether ordinary text in `language` can be spoken."""

    async def synthesize_wav(self, text: str, language: Language) -> bytes:
        """Raise `SpeechError` on failure. The caller bounds the duration by cancellation."""


class SpeechServer:
    def __init__(
        self,
        base_url: str,
        model: str,
        voices: Mapping[Language, str],
        api_key: str | None = None,
        max_retries: int = 2,
    ) -> None:
        self._client = create_openai_client(base_url, api_key, max_retries)
        self._model = model
        self._voices = voices

    def has_voice(self, language: Language) -> bool:
        return language in self._voices

    async def synthesize_wav(self, text: str, language: Language) -> bytes:
        try:
            # WAV is the one container that llama.cpp, Ollama and Kokoro all produce.
            response = await self._client.audio.speech.create(
                model=self._model, voice=self._voices[language], input=text, response_format="wav"
            )
        except openai.APIError as error:
            raise SpeechError(f"speech server request failed: {error}") from error
        return response.content


class EspeakSynthesizer:
    _VOICES: Mapping[Language, str] = {
        Language.EN: "en-us",
        Language.HE: "he",
        Language.ES: "es-419",
        Language.DE: "de",
        Language.FR: "fr-fr",
        Language.PT: "pt-br",
    }
    _WORDS_PER_MINUTE = 160

    def has_voice(self, language: Language) -> bool:
        # Hebrew is written without vowels, which eSpeak NG cannot infer. Its Hebrew voice is
        # intelligible only for text in its [[phoneme]] notation.
        return language != Language.HE

    async def synthesize_wav(self, text: str, language: Language) -> bytes:
        try:
            process = await asyncio.create_subprocess_exec(
                "espeak-ng",
                *("-v", self._VOICES[language], "-s", str(self._WORDS_PER_MINUTE), "-b", "1"),
                *("--stdin", "--stdout"),
                stdin=asyncio.subprocess.PIPE,
                stdout=asyncio.subprocess.PIPE,
                stderr=asyncio.subprocess.PIPE,
            )
        except OSError as error:
            raise SpeechError(f"cannot start espeak-ng: {error}") from error
        try:
            wav, error_output = await process.communicate(text.encode())
        finally:
            if process.returncode is None:
                process.kill()
                await process.wait()
        if process.returncode != 0:
            details = error_output.decode(errors="replace").strip()
            raise SpeechError(f"espeak-ng exited with status {process.returncode}: {details}")
        return wav
