from pydantic import EmailStr, Field
from pydantic_settings import BaseSettings

from dayleaf.setting_types import CommaSeparatedList


class WebSettings(BaseSettings):
    # The legal entity and contact address that the privacy policy and the terms name.
    operator_name: str
    support_email: EmailStr
    android_package_name: str | None = None
    # SHA-256 fingerprints of the app's signing certificates, for Android App Links.
    android_certificate_fingerprints: CommaSeparatedList = Field(default_factory=list)
