"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal, TypeVar

from pydantic import AfterValidator, Field, ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

from dayleaf.auth.settings import IdentitySettings, MailSettings, SessionSettings
from dayleaf.billing.settings import BillingSettings
from dayleaf.chat.settings import ChatSettings
from dayleaf.friends.settings import InvitationSettings
from dayleaf.generation.settings import ModelSettings
from dayleaf.narration.settings import NarrationSettings
from dayleaf.notifications.settings import PushSettings
from dayleaf.web.settings import WebSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def strip_trailing_slash(url: str) -> str:
    return url.rstrip("/")


class ServerSettings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+asyncpg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=2)
    # Bounds each SQL statement, and each pause inside a transaction.
    database_timeout_seconds: int = Field(default=30, ge=1)
    # The origin at which phones and browsers reach this server; links are built from it.
    public_url: Annotated[str, AfterValidator(strip_trailing_slash)] = Field(
        pattern=r"^https?://\S+$"
    )
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=1, le=65535)
    # The addresses or networks of the proxies whose X-Forwarded-For header is trusted.
    forwarded_allow_ips: str = "127.0.0.1,::1"
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"


class Settings(
    ServerSettings,
    SessionSettings,
    MailSettings,
    IdentitySettings,
    WebSettings,
    InvitationSettings,
    PushSettings,
    BillingSettings,
    ModelSettings,
    ChatSettings,
    NarrationSettings,
):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


def load_settings() -> Settings:
    return read_environment(Settings)


def read_environment(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = [format_problem(problem) for problem in error.errors()]
    except SettingsError as error:
        problems = [f"{error}: expected JSON"]
    raise SystemExit("\n  ".join(["Invalid settings:", *problems]))


def format_problem(problem: ErrorDetails) -> str:
    """A rule over several variables has no location, and names them in its message."""
    name = ".".join(map(str, problem["loc"])).upper()
    message = problem["msg"].removeprefix("Value error, ")
    return f"{name}: {message}" if name else message
