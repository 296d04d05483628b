from fastapi import APIRouter, BackgroundTasks

from dayleaf.auth.apple_revocation import revoke_apple_tokens
from dayleaf.auth.dependencies import CurrentUser
from dayleaf.dependencies import Context, CurrentTime, Database
from dayleaf.users.deletion import delete_account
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


@router.delete("", status_code=204)
async def delete_me(
    user: CurrentUser,
    context: Context,
    database: Database,
    background_tasks: BackgroundTasks,
    current_time: CurrentTime,
) -> None:
    await delete_account(database, user, current_time)
    background_tasks.add_task(revoke_apple_tokens, context)
