from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from dayleaf.errors import ErrorCode, create_field_error
from dayleaf.languages import Language
from dayleaf.schemas import RequestModel, ResponseModel, TimeZoneName
from dayleaf.users.schemas import UserResponse

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_email(text: str) -> str:
    # Keyboards for right-to-left scripts add directional marks around Latin text.
    address = text.strip().strip("\u200e\u200f").lower()
    if len(address) > MAX_EMAIL_LENGTH:
        raise create_field_error(
            ErrorCode.INVALID_EMAIL, f"must have at most {MAX_EMAIL_LENGTH} characters"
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


EmailAddress = Annotated[str, AfterValidator(normalize_email)]
Password = Annotated[str, AfterValidator(validate_password)]


class SignUpRequest(RequestModel):
    email: EmailAddress
    password: Password
    language: Language
    timezone: TimeZoneName


class SignInRequest(RequestModel):
    email: EmailAddress
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class SessionResponse(ResponseModel):
    session_token: str
    user: UserResponse
