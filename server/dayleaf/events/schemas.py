"""Live events. Each tells the app what to refetch, so a missed event loses nothing."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from dayleaf.schemas import ResponseModel


class LessonReadyEvent(ResponseModel):
    type: Literal["lesson_ready"] = "lesson_ready"
    lesson_id: UUID


class LessonWithdrawnEvent(ResponseModel):
    type: Literal["lesson_withdrawn"] = "lesson_withdrawn"


class AudioReadyEvent(ResponseModel):
    type: Literal["audio_ready"] = "audio_ready"


class LeagueChangedEvent(ResponseModel):
    type: Literal["league_changed"] = "league_changed"


class FriendRequestReceivedEvent(ResponseModel):
    type: Literal["friend_request_received"] = "friend_request_received"


class FriendsChangedEvent(ResponseModel):
    type: Literal["friends_changed"] = "friends_changed"


class CheerReceivedEvent(ResponseModel):
    type: Literal["cheer_received"] = "cheer_received"
    from_id: UUID
    display_name: str


class SessionRevokedEvent(ResponseModel):
    type: Literal["session_revoked"] = "session_revoked"
    session_id: UUID


ServerEvent = Annotated[
    LessonReadyEvent
    | LessonWithdrawnEvent
    | AudioReadyEvent
    | LeagueChangedEvent
    | FriendRequestReceivedEvent
    | FriendsChangedEvent
    | CheerReceivedEvent
    | SessionRevokedEvent,
    Field(discriminator="type"),
]


class EventEnvelope(BaseModel):
    """The NOTIFY payload: an event and its recipients."""

    user_ids: list[UUID]
    event: ServerEvent
