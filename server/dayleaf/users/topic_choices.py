from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.topics import TopicKey
from dayleaf.users.models import TopicChoice

SELECT_TOPIC_KEYS = select(TopicChoice.topic_key).where(TopicChoice.user_id == bindparam("user_id"))


async def load_topic_keys(database: AsyncSession, user_id: UUID) -> list[TopicKey]:
    """Return the user's topics in the order of `TopicKey`."""
    chosen_keys = set(await database.scalars(SELECT_TOPIC_KEYS, {"user_id": user_id}))
    return [key for key in TopicKey if key in chosen_keys]


async def replace_topic_choices(
    database: AsyncSession, user_id: UUID, topic_keys: Collection[TopicKey], current_time: datetime
) -> set[TopicKey]:
    """Store `topic_keys` as the user's topics and return the topics that were dropped."""
    await database.execute(
        insert(TopicChoice).on_conflict_do_nothing(),
        [{"user_id": user_id, "topic_key": key, "added_at": current_time} for key in topic_keys],
    )
    dropped_keys = await database.scalars(
        delete(TopicChoice)
        .where(TopicChoice.user_id == user_id, TopicChoice.topic_key.not_in(topic_keys))
        .returning(TopicChoice.topic_key)
    )
    return set(dropped_keys)
