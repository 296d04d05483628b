from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from dayleaf.leagues.rules import RankZone
from dayleaf.schemas import ResponseModel


class RankedUser(ResponseModel):
    user_id: UUID
    display_name: str
    weekly_points: int
    rank: int


class LeagueMemberResponse(RankedUser):
    rank_zone: RankZone
    is_blocked: bool = Field(description="If true, `display_name` is empty.")


class LeagueResult(ResponseModel):
    week_start: date
    rank: int
    rank_zone: RankZone
    new_tier: int


class LeagueResponse(ResponseModel):
    tier: int
    ends_at: datetime
    current_time: datetime = Field(description="The server's time, for a countdown to `ends_at`.")
    is_enabled: bool = Field(description="False after the user has left the league.")
    members: list[LeagueMemberResponse] = Field(description="Empty until the first points.")
    last_result: LeagueResult | None = Field(description="Null once it is marked as seen.")


class FriendRankingResponse(ResponseModel):
    members: list[RankedUser] = Field(description="The user and all their friends.")
