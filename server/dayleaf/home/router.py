from fastapi import APIRouter

from dayleaf.auth.dependencies import AuthenticatedRead
from dayleaf.home.schemas import HomeResponse
from dayleaf.home.service import load_home

router = APIRouter(prefix="/v1/home", tags=["home"])


@router.get("")
async def get_home(read: AuthenticatedRead) -> HomeResponse:
    return await load_home(read.connection, read.caller, read.current_time)
