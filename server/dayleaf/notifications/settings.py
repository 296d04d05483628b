from typing import Self

from pydantic import model_validator
from pydantic_settings import BaseSettings

from dayleaf.setting_types import AppleKeyFile, ServiceAccountFile


class PushSettings(BaseSettings):
    """A platform without credentials gets no pushes; its users still see cheers in the app."""

    apple_bundle_id: str | None = None
    apple_team_id: str | None = None
    apns_key_id: str | None = None
    apns_key_file: AppleKeyFile | None = None
    fcm_service_account_file: ServiceAccountFile | None = None

    @model_validator(mode="after")
    def require_complete_apns_settings(self) -> Self:
        key_values = [self.apns_key_id, self.apns_key_file]
        if any(key_values) and not all([*key_values, self.apple_bundle_id, self.apple_team_id]):
            raise ValueError(
                "APNs needs APNS_KEY_FILE, APNS_KEY_ID, APPLE_TEAM_ID and APPLE_BUNDLE_ID"
            )
        return self
