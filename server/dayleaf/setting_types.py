"""Field types that several features' settings share."""

from pathlib import Path
from typing import Annotated

import jwt
from pydantic import AfterValidator, BeforeValidator, FilePath
from pydantic_settings import NoDecode

from dayleaf.integrations.google_service_account import GoogleServiceAccount

# The text of these errors can quote the key, so the validators report only their type.
KEY_ERRORS = (OSError, TypeError, ValueError, jwt.InvalidKeyError)


def split_on_commas(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def validate_apple_key_file(path: Path) -> Path:
    try:
        jwt.encode({}, path.read_text(), "ES256")
    except KEY_ERRORS as error:
        raise ValueError(f"cannot sign with this .p8 key: {type(error).__name__}") from None
    return path


def validate_service_account_file(path: Path) -> Path:
    try:
        account = GoogleServiceAccount.load_key_file(path)
        jwt.encode({}, account.private_key.get_secret_value(), "RS256")
    except KEY_ERRORS as error:
        raise ValueError(f"cannot sign with this JSON key: {type(error).__name__}") from None
    return path


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_on_commas)]
AppleKeyFile = Annotated[FilePath, AfterValidator(validate_apple_key_file)]
ServiceAccountFile = Annotated[FilePath, AfterValidator(validate_service_account_file)]
