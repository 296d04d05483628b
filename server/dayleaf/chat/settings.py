from pydantic import Field
from pydantic_settings import BaseSettings


class ChatSettings(BaseSettings):
    # Covers both model calls of a question. The app stops waiting for a response after 15 s.
    chat_timeout_seconds: float = Field(default=14, gt=0)
