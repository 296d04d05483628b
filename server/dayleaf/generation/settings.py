from typing import Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from dayleaf.integrations.language_model import LanguageModel


class ModelSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    # Includes the version path, as in http://localhost:8080/v1. Unset, the catalog is served.
    model_base_url: str | None = Field(default=None, pattern=r"^https?://\S+$")
    model_name: str = ""
    model_api_key: SecretStr | None = None
    model_timeout_seconds: float = Field(default=120, gt=0)
    model_max_retries: int = Field(default=2, ge=0)
    # The number of unused generated contents to keep for each topic and language.
    content_reserve_count: int = Field(default=2, ge=0)

    @model_validator(mode="after")
    def require_model_name(self) -> Self:
        if self.model_base_url and not self.model_name:
            raise ValueError("MODEL_NAME is required with MODEL_BASE_URL")
        return self


def create_language_model(settings: ModelSettings) -> LanguageModel | None:
    if settings.model_base_url is None:
        return None
    api_key = settings.model_api_key.get_secret_value() if settings.model_api_key else None
    return LanguageModel(
        settings.model_base_url, settings.model_name, api_key, settings.model_max_retries
    )
