"""Account deletion. Foreign keys cascade from `users`; this module removes what they miss."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.challenges import delete_challenges
from dayleaf.auth.identity_links import remove_identity_links
from dayleaf.auth.sessions import revoke_sessions
from dayleaf.lessons.models import ContentSource, Lesson, LessonContent
from dayleaf.users.locking import lock_user
from dayleaf.users.models import User


async def delete_account(database: AsyncSession, user: User, current_time: datetime) -> None:
    # Challenges are locked before the user, in the order that a sign-in locks them.
    await delete_challenges(database, user.email)
    await lock_user(database, user.id)
    await revoke_sessions(database, user.id)
    await remove_identity_links(database, user.id, current_time)
    await delete_unshared_contents(database, user.id)
    await database.execute(delete(User).where(User.id == user.id))


async def delete_unshared_contents(database: AsyncSession, user_id: UUID) -> None:
    """Delete the generated contents that no other user has a lesson of."""
    is_shared = exists().where(Lesson.content_id == LessonContent.id, Lesson.user_id != user_id)
    is_unshared = and_(
        LessonContent.source == ContentSource.GENERATED,
        LessonContent.id.in_(select(Lesson.content_id).where(Lesson.user_id == user_id)),
        ~is_shared,
    )
    # Waits for copies in progress, which only a later statement can see.
    await database.execute(
        select(LessonContent.id).where(is_unshared).order_by(LessonContent.id).with_for_update()
    )
    await database.execute(delete(LessonContent).where(is_unshared))
