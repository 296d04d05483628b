"""E-mail challenges: the single-use link token and 6-digit code that prove an address."""

import hmac
import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.models import ChallengePurpose, EmailChallenge
from dayleaf.auth.settings import SessionSettings
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.languages import Language

CHALLENGE_LIFETIME = timedelta(minutes=15)
CODE_LENGTH = 6
MAX_WRONG_CODE_COUNT = 5
SIGN_IN_PURPOSES = (ChallengePurpose.SIGN_IN, ChallengePurpose.VERIFICATION)


@dataclass(frozen=True)
class ChallengeSecrets:
    token: str
    code: str


def hash_secret(settings: SessionSettings, secret: str) -> bytes:
    """The hash is keyed, because a plain hash of 6 digits can be reversed by enumeration."""
    key = settings.session_secret.get_secret_value().encode()
    return hmac.digest(key, f"email_challenge:{secret}".encode(), "sha256")


def add_challenge(
    database: AsyncSession,
    email: str,
    purpose: ChallengePurpose,
    language: Language,
    current_time: datetime,
) -> UUID:
    """Queue a challenge for delivery. It has no secrets until `issue_secrets` runs."""
    challenge = EmailChallenge(
        id=uuid4(),
        email=email,
        purpose=purpose,
        language=language,
        created_at=current_time,
        next_delivery_at=current_time,
    )
    database.add(challenge)
    return challenge.id


def issue_secrets(
    settings: SessionSettings, challenge: EmailChallenge, current_time: datetime
) -> ChallengeSecrets:
    """Replace the challenge's secrets. Only their hashes are stored."""
    token = secrets.token_urlsafe(32)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    challenge.token_hash = hash_secret(settings, token)
    challenge.code_hash = hash_secret(settings, f"{challenge.id}:{code}")
    challenge.expires_at = current_time + CHALLENGE_LIFETIME
    return ChallengeSecrets(token, code)


async def find_token_email(
    database: AsyncSession,
    settings: SessionSettings,
    token: str,
    purposes: Sequence[ChallengePurpose],
    current_time: datetime,
) -> str | None:
    """Return the address that an unexpired `token` was sent to, without consuming it."""
    return await database.scalar(
        select(EmailChallenge.email).where(
            EmailChallenge.token_hash == hash_secret(settings, token),
            EmailChallenge.purpose.in_(purposes),
            EmailChallenge.expires_at > current_time,
        )
    )


async def consume_token(
    database: AsyncSession,
    settings: SessionSettings,
    token: str,
    purposes: Sequence[ChallengePurpose],
    current_time: datetime,
) -> str:
    """Return the address that `token` proves, or raise `link_expired`."""
    email = await find_token_email(database, settings, token, purposes, current_time)
    challenges = await lock_challenges(database, email, purposes, current_time) if email else []
    # A concurrent request can have consumed the token before the lock was granted.
    token_hash = hash_secret(settings, token)
    if email is None or not any(challenge.token_hash == token_hash for challenge in challenges):
        raise ApiError(ErrorCode.LINK_EXPIRED, "token is unknown, expired or already used")
    await delete_challenges(database, email)
    return email


async def consume_code(
    database: AsyncSession, settings: SessionSettings, email: str, code: str, current_time: datetime
) -> None:
    """Accept the code of any unexpired mail to `email`; a wrong one counts against them all."""
    challenges = await lock_challenges(database, email, SIGN_IN_PURPOSES, current_time)
    if not challenges:
        raise ApiError(ErrorCode.CODE_EXPIRED, "email has no unexpired code")

    candidates = [challenge for challenge in challenges if has_tries_left(challenge)]
    for challenge in candidates:
        code_hash = hash_secret(settings, f"{challenge.id}:{code}")
        if hmac.compare_digest(challenge.code_hash or b"", code_hash):
            await delete_challenges(database, email)
            return

    for challenge in candidates:
        challenge.wrong_code_count += 1
    await database.commit()
    if any(map(has_tries_left, candidates)):
        raise ApiError(ErrorCode.WRONG_CODE, "code does not match")
    raise ApiError(
        ErrorCode.TOO_MANY_WRONG_CODES, f"a mail allows {MAX_WRONG_CODE_COUNT} wrong codes"
    )


def has_tries_left(challenge: EmailChallenge) -> bool:
    return challenge.wrong_code_count < MAX_WRONG_CODE_COUNT


async def lock_challenges(
    database: AsyncSession, email: str, purposes: Sequence[ChallengePurpose], current_time: datetime
) -> Sequence[EmailChallenge]:
    challenges = await database.scalars(
        select(EmailChallenge)
        .where(
            EmailChallenge.email == email,
            EmailChallenge.purpose.in_(purposes),
            EmailChallenge.expires_at > current_time,
        )
        .order_by(EmailChallenge.id)
        .with_for_update()
    )
    return challenges.all()


async def delete_challenges(database: AsyncSession, email: str) -> None:
    await database.execute(delete(EmailChallenge).where(EmailChallenge.email == email))
