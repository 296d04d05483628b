"""Correction of an address that was mistyped at sign-up."""

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.challenges import delete_challenges
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.users.locking import lock_user
from dayleaf.users.models import User


async def replace_unverified_email(database: AsyncSession, user: User, email: str) -> None:
    """Set `email` and delete the previous address's codes, links and queued mail."""
    # Challenges are locked before the user, in the order that a sign-in locks them.
    await delete_challenges(database, user.email)
    await lock_user(database, user.id)
    if user.is_email_verified:
        raise ApiError(ErrorCode.EMAIL_ALREADY_VERIFIED, "a verified email cannot be changed")
    user.email = email
    try:
        await database.flush()
    except IntegrityError:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "an account with this email exists") from None
