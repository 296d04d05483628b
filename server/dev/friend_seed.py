"""Gives the free test login three friends, a cheer and a friend request."""

from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.context import AppContext
from dayleaf.friends.cheers import create_cheer
from dayleaf.friends.friendships import accept_friendship, create_request
from dayleaf.topics import TopicKey
from dayleaf.users.models import User
from dayleaf.users.topic_choices import replace_topic_choices
from dev.history import complete_daily_lesson
from dev.logins import load_test_logins
from dev.users import create_named_user

STREAKS_BY_FRIEND_NAME = {"Globetrotter": 9, "PageTurner": 4, "Moonbeam": 2}
REQUESTER_NAME = "Teacup"


def build_email(display_name: str) -> str:
    return f"{display_name.lower()}@example.com"


async def create_learner(
    database: AsyncSession, display_name: str, streak: int, current_time: datetime
) -> User:
    created_at = current_time - timedelta(days=streak)
    user = await create_named_user(database, build_email(display_name), display_name, created_at)
    await replace_topic_choices(database, user.id, list(TopicKey), created_at)
    for days_ago in reversed(range(streak)):
        completed_at = current_time - timedelta(days=days_ago)
        await complete_daily_lesson(database, user, completed_at, wrong_count=days_ago % 3)
    return user


async def seed_friends(context: AppContext) -> None:
    current_time = context.services.clock.get_current_time()
    async with context.session_factory.begin() as database:
        if await database.scalar(select(exists().where(User.email == build_email(REQUESTER_NAME)))):
            return
        email = load_test_logins()["free"].email
        user = (await database.scalars(select(User).where(User.email == email))).one()

        friends = [
            await create_learner(database, display_name, streak, current_time)
            for display_name, streak in STREAKS_BY_FRIEND_NAME.items()
        ]
        for friend in friends:
            request = await create_request(database, friend.id, user.id, None, current_time)
            await accept_friendship(database, request)
        await create_cheer(database, friends[0], user.id, current_time)

        requester = await create_learner(database, REQUESTER_NAME, 0, current_time)
        await create_request(database, requester.id, user.id, None, current_time)
