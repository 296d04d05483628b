"""Base types for request and response bodies."""

import re
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, ConfigDict, model_validator

from dayleaf.errors import ErrorCode, create_field_error

MAX_INT32 = 2**31 - 1
# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def validate_text(text: str) -> str:
    if UNSTORABLE_CHARACTER.search(text):
        raise ValueError("text must not contain NUL or a lone surrogate")
    return text


@cache
def get_timezone_names() -> frozenset[str]:
    return frozenset(available_timezones() - {"Factory", "localtime"})


def validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise create_field_error(ErrorCode.INVALID_TIMEZONE, "must be an IANA time zone name")
    return name


SafeText = Annotated[str, AfterValidator(validate_text)]
TimeZoneName = Annotated[str, AfterValidator(validate_timezone)]


class RequestModel(BaseModel):
    """Refuses unknown fields, and values at any depth that the database cannot store."""

    model_config = ConfigDict(extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def validate_storable_values(cls, body: object) -> object:
        pending = [body]
        while pending:
            match pending.pop():
                case str() as text:
                    validate_text(text)
                case int() | float() as number if not abs(number) <= MAX_INT32:
                    raise ValueError(f"a number's magnitude must be at most {MAX_INT32}")
                case list() as items:
                    pending.extend(items)
                case dict() as fields:
                    pending.extend([*fields, *fields.values()])
        return body


class ResponseModel(BaseModel):
    """Reads ORM objects and rows; a field with a default is still required in OpenAPI."""

    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )
