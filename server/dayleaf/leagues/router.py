from datetime import date

from fastapi import APIRouter

from dayleaf.auth.dependencies import AuthenticatedRead, CurrentUser
from dayleaf.clock import get_week_start
from dayleaf.dependencies import CurrentTime, Database
from dayleaf.leagues.rankings import load_friend_ranking, load_league, store_result_seen
from dayleaf.leagues.schemas import FriendRankingResponse, LeagueResponse

router = APIRouter(prefix="/v1/league", tags=["leagues"])


@router.get("")
async def get_league(
    user: CurrentUser, database: Database, current_time: CurrentTime
) -> LeagueResponse:
    return await load_league(database, user, current_time)


@router.get("/friends")
async def get_friend_ranking(read: AuthenticatedRead) -> FriendRankingResponse:
    members = await load_friend_ranking(
        read.connection, read.caller.id, get_week_start(read.current_time)
    )
    return FriendRankingResponse(members=members)


@router.put("/results/{week_start}/seen", status_code=204)
async def mark_league_result_seen(
    week_start: date, user: CurrentUser, database: Database, current_time: CurrentTime
) -> None:
    await store_result_seen(database, user.id, week_start, current_time)
