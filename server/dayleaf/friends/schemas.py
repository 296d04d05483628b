from datetime import UTC, datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from dayleaf.friends.models import FriendshipStatus
from dayleaf.schemas import RequestModel, ResponseModel


class UserSummary(ResponseModel):
    """All that one user may learn about another's identity."""

    user_id: UUID
    display_name: str


class Friend(UserSummary):
    current_streak: int
    weekly_points: int
    can_cheer: bool


class FriendRequest(UserSummary):
    """`user_id` and `display_name` describe the other party."""

    id: UUID
    status: FriendshipStatus


class FriendsResponse(ResponseModel):
    friends: list[Friend]
    incoming_requests: list[FriendRequest]
    outgoing_requests: list[FriendRequest]
    friend_code: str
    invitation_url: str


class ReceivedCheer(UserSummary):
    created_at: datetime


class FriendActivityResponse(ResponseModel):
    incoming_request_count: int
    unseen_cheers: list[ReceivedCheer] = Field(description="One per friend, newest first.")


class BlocksResponse(ResponseModel):
    users: list[UserSummary]


class FriendCodeRequest(RequestModel):
    friend_code: str = Field(
        max_length=1000,
        description="A code in any case, with any separators, or text with an invitation link.",
    )


class CheersSeenRequest(RequestModel):
    until: AwareDatetime = Field(
        ge=datetime(2000, 1, 1, tzinfo=UTC),
        lt=datetime(3000, 1, 1, tzinfo=UTC),
        description="`created_at` of the newest cheer that was shown.",
    )
