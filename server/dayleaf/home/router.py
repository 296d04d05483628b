from fastapi import APIRouter

from dayleaf.auth.dependencies import CurrentCaller
from dayleaf.dependencies import CurrentTime, ReadConnection
from dayleaf.home.schemas import HomeResponse
from dayleaf.home.service import load_home

router = APIRouter(prefix="/v1/home", tags=["home"])


@router.get("")
async def get_home(
    caller: CurrentCaller, connection: ReadConnection, current_time: CurrentTime
) -> HomeResponse:
    return await load_home(connection, caller, current_time)
