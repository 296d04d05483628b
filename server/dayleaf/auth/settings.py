from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class SessionSettings(BaseSettings):
    session_secret: SecretStr = Field(min_length=32)
