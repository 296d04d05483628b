"""Error codes, which the app translates, and the exception that carries them."""

from enum import StrEnum
from typing import Self

from pydantic import BaseModel
from pydantic_core import PydanticCustomError


class ErrorCode(StrEnum):
    status_code: int

    def __new__(cls, value: str, status_code: int = 500) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    INVALID_REQUEST = "invalid_request", 422
    UNAUTHENTICATED = "unauthenticated", 401
    FORBIDDEN = "forbidden", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    REQUEST_TOO_LARGE = "request_too_large", 413
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503

    # Accounts
    INVALID_EMAIL = "invalid_email", 422
    INVALID_PASSWORD = "invalid_password", 422
    INVALID_CREDENTIALS = "invalid_credentials", 401
    EMAIL_TAKEN = "email_taken", 409
    EMAIL_ALREADY_VERIFIED = "email_already_verified", 409
    WRONG_CODE = "wrong_code", 422
    CODE_EXPIRED = "code_expired", 410
    TOO_MANY_WRONG_CODES = "too_many_wrong_codes", 410
    LINK_EXPIRED = "link_expired", 410
    OTHER_ACCOUNT = "other_account", 409
    EMAIL_PROOF_REQUIRED = "email_proof_required", 403
    INVALID_IDENTITY_TOKEN = "invalid_identity_token", 422
    IDENTITY_EMAIL_MISSING = "identity_email_missing", 422
    IDENTITY_UNAVAILABLE = "identity_unavailable", 503
    INVALID_TIMEZONE = "invalid_timezone", 422
    INVALID_DISPLAY_NAME = "invalid_display_name", 422
    OFFENSIVE_DISPLAY_NAME = "offensive_display_name", 422

    # Lessons and attempts
    TOPICS_REQUIRED = "topics_required", 409
    LESSON_UNAVAILABLE = "lesson_unavailable", 503
    LESSON_NOT_READY = "lesson_not_ready", 409
    INVALID_ANSWERS = "invalid_answers", 422
    ATTEMPT_CONFLICT = "attempt_conflict", 409

    # Friends
    INVALID_FRIEND_CODE = "invalid_friend_code", 422
    OWN_FRIEND_CODE = "own_friend_code", 422
    FRIEND_CODE_NOT_FOUND = "friend_code_not_found", 404
    FRIEND_REQUEST_EXISTS = "friend_request_exists", 409
    FRIEND_REQUEST_NOT_FOUND = "friend_request_not_found", 404
    ALREADY_FRIENDS = "already_friends", 409
    NOT_FRIENDS = "not_friends", 404
    FRIEND_LIMIT_REACHED = "friend_limit_reached", 409
    OTHER_FRIEND_LIMIT_REACHED = "other_friend_limit_reached", 409
    USER_BLOCKED = "user_blocked", 409
    ALREADY_CHEERED = "already_cheered", 409

    # Premium
    PREMIUM_REQUIRED = "premium_required", 403
    PURCHASE_INVALID = "purchase_invalid", 422
    PURCHASE_OWNED_BY_OTHER_ACCOUNT = "purchase_owned_by_other_account", 409
    STORE_UNAVAILABLE = "store_unavailable", 503
    EXTRA_LESSON_LIMIT_REACHED = "extra_lesson_limit_reached", 429
    QUESTION_LIMIT_REACHED = "question_limit_reached", 429
    COMPANION_UNAVAILABLE = "companion_unavailable", 503


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """Ends the request with the status of `code` and rolls its transaction back."""

    def __init__(
        self, code: ErrorCode, message: str, *, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds


def create_field_error(code: ErrorCode, message: str) -> PydanticCustomError:
    """Return the exception that a Pydantic validator raises to answer with `code`."""
    return PydanticCustomError(code.value, "{message}", {"message": message})
