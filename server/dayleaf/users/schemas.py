from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from dayleaf.languages import Language
from dayleaf.schemas import RequestModel, ResponseModel, TimeZoneName
from dayleaf.topics import TopicKey
from dayleaf.users.display_names import normalize_display_name
from dayleaf.users.models import TextSize

DisplayName = Annotated[str, AfterValidator(normalize_display_name)]
ReminderTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class UserResponse(ResponseModel):
    id: UUID
    email: str
    is_email_verified: bool
    has_password: bool
    display_name: str
    language: Language
    text_size: TextSize
    timezone: str
    reminder_enabled: bool
    reminder_time: str
    audio_autoplay: bool
    league_enabled: bool
    friend_code: str
    created_at: datetime
    topic_keys: list[TopicKey] = Field(default=[], description="Empty until topics are chosen.")


class UserUpdateRequest(RequestModel):
    """A field that is absent or null keeps its value."""

    display_name: DisplayName | None = None
    language: Language | None = None
    text_size: TextSize | None = None
    timezone: TimeZoneName | None = None
    reminder_enabled: bool | None = None
    reminder_time: ReminderTime | None = None
    audio_autoplay: bool | None = None
    league_enabled: bool | None = None
    topic_keys: list[TopicKey] | None = Field(default=None, min_length=1, max_length=len(TopicKey))
