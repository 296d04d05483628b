from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from dayleaf.auth.dependencies import CurrentSession
from dayleaf.dependencies import CurrentTime, Database
from dayleaf.integrations.push import ApnsEnvironment, DevicePlatform
from dayleaf.notifications.models import DeviceToken
from dayleaf.schemas import RequestModel
from dayleaf.users.locking import lock_user

router = APIRouter(prefix="/v1", tags=["notifications"])


class DeviceTokenRequest(RequestModel):
    platform: DevicePlatform
    # The pattern keeps the token safe inside an APNs URL path.
    token: str = Field(max_length=1024, pattern=r"^[A-Za-z0-9:_-]+$")
    apns_environment: ApnsEnvironment = ApnsEnvironment.PRODUCTION


@router.put("/device-token", status_code=204)
async def save_device_token(
    body: DeviceTokenRequest,
    authentication: CurrentSession,
    database: Database,
    current_time: CurrentTime,
) -> None:
    """Make this the session's only token, taking it from any other session."""
    await lock_user(database, authentication.user.id)
    await database.execute(select(func.pg_advisory_xact_lock(func.hashtext(body.token))))
    is_same_token = DeviceToken.token == body.token
    is_same_session = DeviceToken.session_id == authentication.session_id
    # Deleting, not updating, also discards the pushes queued for the previous account.
    await database.execute(
        delete(DeviceToken).where(
            is_same_token | is_same_session, ~(is_same_token & is_same_session)
        )
    )
    columns = body.model_dump() | {"updated_at": current_time}
    await database.execute(
        insert(DeviceToken)
        .values(user_id=authentication.user.id, session_id=authentication.session_id, **columns)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=columns)
    )
