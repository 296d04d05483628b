from typing import Self

from pydantic import FilePath, model_validator
from pydantic_settings import BaseSettings


class PushSettings(BaseSettings):
    """A platform without credentials gets no pushes; its users still see cheers in the app."""

    apns_key_file: FilePath | None = None
    apns_key_id: str | None = None
    apns_team_id: str | None = None
    apns_bundle_id: str | None = None
    fcm_service_account_file: FilePath | None = None

    @model_validator(mode="after")
    def validate_apns_settings(self) -> Self:
        values = [self.apns_key_file, self.apns_key_id, self.apns_team_id, self.apns_bundle_id]
        if any(values) and not all(values):
            raise ValueError(
                "APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID must be set together"
            )
        return self
