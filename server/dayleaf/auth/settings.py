from typing import Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings

from dayleaf.integrations.mailer import SmtpSecurity
from dayleaf.setting_types import AppleKeyFile, CommaSeparatedList


class SessionSettings(BaseSettings):
    session_secret: SecretStr = Field(min_length=32)


class MailSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    # The From header, such as "Dayleaf <hello@example.com>".
    mail_sender: str = Field(pattern=r"^.+@.+$")


class IdentitySettings(BaseSettings):
    apple_bundle_id: str | None = None
    apple_team_id: str | None = None
    apple_sign_in_key_id: str | None = None
    apple_sign_in_key_file: AppleKeyFile | None = None
    google_client_ids: CommaSeparatedList = Field(default_factory=list)

    @model_validator(mode="after")
    def require_complete_apple_sign_in(self) -> Self:
        key_values = [self.apple_sign_in_key_id, self.apple_sign_in_key_file]
        if any(key_values) and not all([*key_values, self.apple_bundle_id, self.apple_team_id]):
            raise ValueError(
                "Sign in with Apple needs APPLE_SIGN_IN_KEY_FILE, APPLE_SIGN_IN_KEY_ID, "
                "APPLE_TEAM_ID and APPLE_BUNDLE_ID"
            )
        return self
