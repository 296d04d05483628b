"""Decides which contents to generate: those that lessons wait for, and a reserve."""

from collections import Counter
from datetime import timedelta

from sqlalchemy import exists, func, select

from dayleaf.context import AppContext
from dayleaf.errors import ApiError
from dayleaf.generation.contents import IS_GENERATED, IS_GENERATING, ContentPool, generate_content
from dayleaf.integrations.language_model import LanguageModel, ModelFailure
from dayleaf.languages import Language
from dayleaf.leases.service import hold_lease
from dayleaf.lessons.awaiting import update_awaiting_lessons
from dayleaf.lessons.models import Lesson, LessonContent
from dayleaf.rate_limits.service import RateLimit, consume_rate_limit, refund_rate_limit
from dayleaf.topics import TopicKey

ALL_POOLS = [ContentPool(language, topic_key) for language in Language for topic_key in TopicKey]
# Caps the tokens spent on a pool for which the model writes nothing acceptable.
RESERVE_REJECTION_LIMIT = RateLimit("reserve_rejection", 5, timedelta(hours=1))
OUTAGE_REASONS = (ModelFailure.UNAVAILABLE, ModelFailure.TIMEOUT)

SELECT_AWAITED_POOLS = (
    select(Lesson.language, Lesson.topic_key)
    .where(IS_GENERATING)
    .group_by(Lesson.language, Lesson.topic_key)
    .order_by(func.min(Lesson.status_expires_at))
)
SELECT_UNUSED_CONTENTS = select(LessonContent.language, LessonContent.topic_key).where(
    IS_GENERATED,
    LessonContent.withdrawn_at.is_(None),
    ~exists().where(Lesson.content_id == LessonContent.id),
)


async def generate_awaited_contents(context: AppContext) -> None:
    """Generate until no lesson is generating, apart from those that other runs are serving."""
    model = context.services.language_model
    while model and await generate_most_urgent_content(context, model):
        pass


async def generate_most_urgent_content(context: AppContext, model: LanguageModel) -> bool:
    """Return whether there was an awaited pool to work on."""
    for pool in await list_awaited_pools(context):
        async with hold_lease(context, pool.lease_name) as is_acquired:
            if is_acquired:
                # A content may have been stored since these lessons were created.
                await update_awaiting_lessons(context, pool.match_lessons())
                if pool in await list_awaited_pools(context):
                    await generate_content(context, model, pool)
                return True
    return False


async def list_awaited_pools(context: AppContext) -> list[ContentPool]:
    async with context.session_factory() as database:
        return list(map(ContentPool._make, await database.execute(SELECT_AWAITED_POOLS)))


async def replenish_contents(context: AppContext) -> None:
    """Keep `content_reserve_count` contents in each pool that no lesson has used yet.

    Users take a pool's oldest unseen content, so only its most advanced user draws on the reserve,
    and a pool without active users stops growing.
    """
    model = context.services.language_model
    if model is None:
        return
    for target_count in range(1, context.settings.content_reserve_count + 1):
        unused_counts = await count_unused_contents(context)
        for pool in ALL_POOLS:
            if unused_counts[pool] < target_count:
                reason = await replenish_pool(context, model, pool, target_count)
                if reason in OUTAGE_REASONS:
                    return


async def replenish_pool(
    context: AppContext, model: LanguageModel, pool: ContentPool, target_count: int
) -> str | None:
    """Generate at most one content, and return the reason if it was rejected."""
    async with hold_lease(context, pool.lease_name) as is_acquired:
        if not is_acquired or (await count_unused_contents(context))[pool] >= target_count:
            return None
        try:
            await consume_rate_limit(context, RESERVE_REJECTION_LIMIT, pool.lease_name)
        except ApiError:
            return None
        reason = await generate_content(context, model, pool)
        if reason is None or reason in OUTAGE_REASONS:
            await refund_rate_limit(context, RESERVE_REJECTION_LIMIT, pool.lease_name)
        return reason


async def count_unused_contents(context: AppContext) -> Counter[ContentPool]:
    async with context.session_factory() as database:
        return Counter(map(ContentPool._make, await database.execute(SELECT_UNUSED_CONTENTS)))
