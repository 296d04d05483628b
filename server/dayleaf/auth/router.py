from fastapi import APIRouter

from dayleaf.auth.dependencies import CurrentSession
from dayleaf.auth.schemas import SessionResponse, SignInRequest, SignUpRequest
from dayleaf.auth.service import authenticate_password, register_user, start_session
from dayleaf.auth.sessions import revoke_sessions
from dayleaf.dependencies import Context, CurrentTime, Database

router = APIRouter(prefix="/v1/auth", tags=["auth"])


@router.post("/sign-up")
async def sign_up(
    body: SignUpRequest, context: Context, database: Database, current_time: CurrentTime
) -> SessionResponse:
    user = await register_user(database, body, current_time)
    return await start_session(database, context.settings, user, current_time)


@router.post("/sign-in")
async def sign_in(
    body: SignInRequest, context: Context, database: Database, current_time: CurrentTime
) -> SessionResponse:
    user = await authenticate_password(database, body)
    return await start_session(database, context.settings, user, current_time)


@router.post("/sign-out", status_code=204)
async def sign_out(authentication: CurrentSession, database: Database) -> None:
    await revoke_sessions(database, authentication.user.id, authentication.session_id)
