from typing import Annotated, Self

from pydantic import AfterValidator, Field, FilePath, model_validator
from pydantic_settings import BaseSettings

from dayleaf.setting_types import CommaSeparatedList, ServiceAccountFile


def lowercase_all(values: list[str]) -> list[str]:
    return [value.lower() for value in values]


class BillingSettings(BaseSettings):
    """A store without its settings grants nothing, and the app does not offer to buy there."""

    apple_bundle_id: str | None = None
    android_package_name: str | None = None
    # Apple Root CA - G3, DER-encoded, as Apple publishes it.
    app_store_root_certificate_file: FilePath | None = None
    play_service_account_file: ServiceAccountFile | None = None
    # The service account that signs the Pub/Sub push subscription's requests.
    play_push_account_email: str | None = None
    # The only accounts for which sandbox and licence-tester purchases count.
    review_account_emails: Annotated[CommaSeparatedList, AfterValidator(lowercase_all)] = Field(
        default_factory=list
    )

    @model_validator(mode="after")
    def require_complete_stores(self) -> Self:
        if self.app_store_root_certificate_file and not self.apple_bundle_id:
            raise ValueError("APP_STORE_ROOT_CERTIFICATE_FILE needs APPLE_BUNDLE_ID")
        play_values = [self.play_service_account_file, self.play_push_account_email]
        if any(play_values) and not all([*play_values, self.android_package_name]):
            raise ValueError(
                "Google Play needs PLAY_SERVICE_ACCOUNT_FILE, PLAY_PUSH_ACCOUNT_EMAIL "
                "and ANDROID_PACKAGE_NAME"
            )
        return self
