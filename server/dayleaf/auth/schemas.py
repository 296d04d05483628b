import unicodedata
from typing import Annotated

import regex
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from dayleaf.errors import ErrorCode, create_field_error
from dayleaf.integrations.identity_tokens import IdentityProviderName
from dayleaf.languages import Language
from dayleaf.schemas import RequestModel, ResponseModel, TimeZoneName
from dayleaf.users.schemas import UserResponse

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
# Keyboards and apps for right-to-left scripts add these invisibly around Latin text.
DIRECTIONAL_CONTROL = regex.compile(r"\p{Bidi_Control}")
# Python's mail headers decode RFC 2047 encoded words, which would change the recipient.
ENCODED_WORD_PREFIX = "=?"


def normalize_email(text: str) -> str:
    address = DIRECTIONAL_CONTROL.sub("", text).strip().lower()
    if len(address) > MAX_EMAIL_LENGTH:
        raise create_field_error(
            ErrorCode.INVALID_EMAIL, f"must have at most {MAX_EMAIL_LENGTH} characters"
        )
    if ENCODED_WORD_PREFIX in address:
        raise create_field_error(
            ErrorCode.INVALID_EMAIL, f"must not contain {ENCODED_WORD_PREFIX!r}"
        )
    try:
        return validate_email(address, check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise create_field_error(ErrorCode.INVALID_EMAIL, str(error)) from None


def validate_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise create_field_error(
            ErrorCode.INVALID_PASSWORD,
            f"must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters",
        )
    return password


def extract_digits(text: str) -> str:
    """Keep the digits of any script, as ASCII, and drop spaces, dashes and other characters."""
    return "".join(str(unicodedata.decimal(digit)) for digit in text if digit.isdecimal())


EmailAddress = Annotated[str, AfterValidator(normalize_email)]
Password = Annotated[str, AfterValidator(validate_password)]


class NewAccountDefaults(RequestModel):
    """The device's settings, used only if the request creates an account."""

    language: Language
    timezone: TimeZoneName


class SignUpRequest(NewAccountDefaults):
    email: EmailAddress
    password: Password


class SignInRequest(RequestModel):
    email: EmailAddress
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class CodeRequest(RequestModel):
    email: EmailAddress
    language: Language


class CodeVerificationRequest(NewAccountDefaults):
    email: EmailAddress
    code: Annotated[str, Field(max_length=64), AfterValidator(extract_digits)]


class LinkVerificationRequest(NewAccountDefaults):
    token: str


class IdentitySignInRequest(NewAccountDefaults):
    provider: IdentityProviderName
    identity_token: str = Field(max_length=8192)
    nonce: str = Field(
        min_length=32, max_length=128, description="The token's nonce is its SHA-256 hex digest."
    )
    authorization_code: str | None = Field(default=None, max_length=1024, description="Apple only.")


class EmailChangeRequest(RequestModel):
    email: EmailAddress


class PasswordRequest(RequestModel):
    password: Password


class SessionResponse(ResponseModel):
    session_token: str
    user: UserResponse


class ProofResponse(SessionResponse):
    were_credentials_removed: bool = Field(
        description="The address was unverified, so its password and other sessions were removed."
    )
