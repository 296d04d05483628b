from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.languages import Language
from dayleaf.leagues.membership import apply_league_setting
from dayleaf.lessons.superseding import supersede_outdated_lessons
from dayleaf.topics import TopicKey
from dayleaf.users.display_names import suggest_display_name
from dayleaf.users.friend_codes import generate_friend_code
from dayleaf.users.locking import lock_user
from dayleaf.users.models import User
from dayleaf.users.schemas import UserResponse, UserUpdateRequest
from dayleaf.users.topic_choices import load_topic_keys, replace_topic_choices


async def create_user(
    database: AsyncSession,
    *,
    email: str,
    password_hash: str | None,
    language: Language,
    timezone: str,
    current_time: datetime,
) -> User:
    """Insert a user, or raise `email_taken`. The transaction stays usable either way."""
    statement = (
        insert(User)
        .values(
            email=email,
            password_hash=password_hash,
            display_name=suggest_display_name(language),
            language=language,
            timezone=timezone,
            created_at=current_time,
            last_active_at=current_time,
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    # A conflict on any column but `email` is a friend code collision, which a retry resolves.
    while not (user := await database.scalar(statement.values(friend_code=generate_friend_code()))):
        if await database.scalar(select(exists().where(User.email == email))):
            raise ApiError(ErrorCode.EMAIL_TAKEN, "an account with this email exists")
    return user


async def load_user_response(database: AsyncSession, user: User) -> UserResponse:
    response = UserResponse.model_validate(user)
    response.topic_keys = await load_topic_keys(database, user.id)
    return response


async def update_profile(
    database: AsyncSession, user: User, body: UserUpdateRequest, current_time: datetime
) -> None:
    await lock_user(database, user.id)
    is_language_changed = body.language not in (None, user.language)
    for name, value in body.model_dump(exclude_none=True, exclude={"topic_keys"}).items():
        setattr(user, name, value)
    if body.league_enabled is not None:
        await apply_league_setting(database, user, current_time)

    dropped_topic_keys: set[TopicKey] = set()
    if body.topic_keys is not None:
        dropped_topic_keys = await replace_topic_choices(
            database, user.id, set(body.topic_keys), current_time
        )
    if is_language_changed or dropped_topic_keys:
        await supersede_outdated_lessons(
            database,
            user,
            current_time,
            is_language_changed=is_language_changed,
            dropped_topic_keys=dropped_topic_keys,
        )
