from fastapi import APIRouter

from dayleaf.auth.dependencies import CurrentUser
from dayleaf.dependencies import CurrentTime, Database
from dayleaf.users.schemas import UserResponse, UserUpdateRequest
from dayleaf.users.service import load_user_response, update_profile

router = APIRouter(prefix="/v1/me", tags=["users"])


@router.get("")
async def get_me(user: CurrentUser, database: Database) -> UserResponse:
    return await load_user_response(database, user)


@router.patch("")
async def update_me(
    body: UserUpdateRequest, user: CurrentUser, database: Database, current_time: CurrentTime
) -> UserResponse:
    await update_profile(database, user, body, current_time)
    return await load_user_response(database, user)
