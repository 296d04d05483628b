from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId, UuidPrimaryKey
from dayleaf.integrations.identity_tokens import IdentityProviderName
from dayleaf.languages import Language


class UserSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]
    # When this session last proved the address by a link, a code or an identity provider.
    email_proven_at: Mapped[datetime | None]


class ChallengePurpose(StrEnum):
    SIGN_IN = "sign_in"
    VERIFICATION = "verification"
    DELETION = "deletion"


class EmailChallenge(Base):
    """One mail with a link and a code. It names an address, which may have no account yet."""

    __tablename__ = "email_challenges"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[ChallengePurpose]
    language: Mapped[Language]
    created_at: Mapped[datetime]
    # Null once the mail server has accepted or permanently refused the mail.
    next_delivery_at: Mapped[datetime | None] = mapped_column(index=True)
    # These three are null until the first delivery attempt.
    token_hash: Mapped[bytes | None] = mapped_column(unique=True)
    code_hash: Mapped[bytes | None]
    expires_at: Mapped[datetime | None]
    wrong_code_count: Mapped[int] = mapped_column(default=0)


class IdentityLink(Base):
    __tablename__ = "identity_links"

    provider: Mapped[IdentityProviderName] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # Apple only. It is useless without the Sign in with Apple private key.
    refresh_token: Mapped[str | None]


class UsedNonce(Base):
    """Kept until its identity token expires, so that the token is accepted once."""

    __tablename__ = "used_nonces"

    nonce_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class AppleRevocation(Base):
    """The refresh token of a removed identity link, kept until Apple has revoked it."""

    __tablename__ = "apple_revocations"

    id: Mapped[UuidPrimaryKey]
    refresh_token: Mapped[str]
    next_attempt_at: Mapped[datetime]
