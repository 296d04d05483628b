from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.languages import Language
from dayleaf.users.models import User
from dayleaf.users.service import create_user


async def create_named_user(
    database: AsyncSession, email: str, display_name: str, created_at: datetime
) -> User:
    user = await create_user(
        database,
        email=email,
        password_hash=None,
        language=Language.EN,
        timezone="UTC",
        current_time=created_at,
    )
    user.display_name = display_name
    return user
