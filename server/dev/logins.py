"""Creates the accounts of `dev/test-logins.json`, at the repository's root."""

from datetime import datetime, timedelta
from pathlib import Path

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.passwords import hash_password
from dayleaf.context import AppContext
from dayleaf.topics import TopicKey
from dayleaf.users.models import User
from dayleaf.users.topic_choices import replace_topic_choices
from dev.entitlements import set_premium
from dev.history import complete_daily_lesson
from dev.users import create_named_user

TEST_LOGINS_PATH = Path(__file__).parents[2] / "dev" / "test-logins.json"


class SeedLogin(BaseModel):
    email: str
    password: str
    display_name: str
    topic_keys: list[TopicKey]
    is_premium: bool
    # Every one of the last `streak_days` days is completed, and most of the days before them.
    history_days: int
    streak_days: int


def load_test_logins() -> dict[str, SeedLogin]:
    return TypeAdapter(dict[str, SeedLogin]).validate_json(TEST_LOGINS_PATH.read_bytes())


async def create_seed_user(
    database: AsyncSession, login: SeedLogin, current_time: datetime
) -> User:
    created_at = current_time - timedelta(days=login.history_days)
    user = await create_named_user(database, login.email, login.display_name, created_at)
    user.password_hash = await hash_password(login.password)
    user.email_verified_at = created_at
    if login.topic_keys:
        await replace_topic_choices(database, user.id, login.topic_keys, created_at)
    if login.is_premium:
        await set_premium(database, user.id, is_premium=True)

    for days_ago in range(login.history_days, 0, -1):
        days_before_streak = days_ago - login.streak_days
        is_missed = days_before_streak > 0 and days_before_streak % 11 in (1, 9)
        if not is_missed:
            completed_at = current_time - timedelta(days=days_ago)
            await complete_daily_lesson(database, user, completed_at, wrong_count=days_ago % 3)
    return user


async def seed_test_logins(context: AppContext) -> None:
    current_time = context.services.clock.get_current_time()
    async with context.session_factory.begin() as database:
        for login in load_test_logins().values():
            if not await database.scalar(select(exists().where(User.email == login.email))):
                await create_seed_user(database, login, current_time)
