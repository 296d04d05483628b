from pathlib import Path
from typing import Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings

from dayleaf.integrations.speech import EspeakSynthesizer, SpeechServer, SpeechSynthesizer
from dayleaf.languages import Language


class NarrationSettings(BaseSettings):
    # Shared by every API and worker process of one database, and used for nothing else.
    audio_directory: Path
    # Includes the version path, as in http://localhost:8880/v1. Unset, eSpeak NG narrates.
    speech_base_url: str | None = Field(default=None, pattern=r"^https?://\S+$")
    speech_model: str = ""
    # JSON, as in {"en": "af_heart"}. A language without a voice is read by the phone.
    speech_voices: dict[Language, str] = {}
    speech_api_key: SecretStr | None = None
    # Applies to each segment of a lesson.
    speech_timeout_seconds: float = Field(default=60, gt=0)
    speech_max_retries: int = Field(default=2, ge=0)

    @model_validator(mode="after")
    def require_speech_model_and_voices(self) -> Self:
        if self.speech_base_url and not (self.speech_model and self.speech_voices):
            raise ValueError("SPEECH_MODEL and SPEECH_VOICES are required with SPEECH_BASE_URL")
        return self


def create_speech_synthesizer(settings: NarrationSettings) -> SpeechSynthesizer:
    if settings.speech_base_url is None:
        return EspeakSynthesizer()
    return SpeechServer(
        settings.speech_base_url,
        settings.speech_model,
        settings.speech_voices,
        settings.speech_api_key.get_secret_value() if settings.speech_api_key else None,
        settings.speech_max_retries,
    )
