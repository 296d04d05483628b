"""Verification of the OpenID Connect identity tokens that Apple and Google issue."""

import asyncio
import hashlib
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

import jwt
from pydantic import BaseModel, Field, ValidationError

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_JWKS_URL = "https://appleid.apple.com/auth/keys"
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
GOOGLE_JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"

JWKS_TIMEOUT_SECONDS = 5.0
JWKS_CACHE_SECONDS = 3600


class IdentityProviderName(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class InvalidIdentityTokenError(Exception):
    """The token or authorization code is forged, expired or meant for another client."""


class IdentityProviderUnavailableError(Exception):
    """The provider did not answer, or refused this server's credentials."""


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    email: str | None
    # True only if the provider vouches that the user controls `email` now.
    is_email_proven: bool
    expires_at: datetime


class IdentityVerifier(Protocol):
    async def verify_token(
        self, identity_token: str, nonce: str, current_time: datetime
    ) -> VerifiedIdentity:
        """Verify a token whose `nonce` claim must equal `hash_nonce(nonce)`."""


class IdentityClaims(BaseModel):
    subject: str = Field(alias="sub", min_length=1, max_length=255)
    expires_at: datetime = Field(alias="exp")
    nonce: str | None = None
    email: str | None = None
    # Apple sends a boolean or the string "true" or "false"; Pydantic parses both.
    email_verified: bool = False
    hosted_domain: str | None = Field(default=None, alias="hd")


def hash_nonce(nonce: str) -> str:
    """The app gives the provider this digest, so a leaked token is useless without `nonce`."""
    return hashlib.sha256(nonce.encode()).hexdigest()


class OidcTokenVerifier:
    """Checks a token's signature, issuer, audience and expiry."""

    def __init__(self, *, jwks_url: str, issuers: Sequence[str], audiences: Sequence[str]) -> None:
        self._issuers = issuers
        self._audiences = audiences
        self._jwks_client = jwt.PyJWKClient(
            jwks_url, lifespan=JWKS_CACHE_SECONDS, timeout=JWKS_TIMEOUT_SECONDS
        )
        # A separate thread: a hanging provider must not occupy those that hash passwords.
        self._executor = ThreadPoolExecutor(1, thread_name_prefix="jwks")

    async def verify_claims(self, identity_token: str, current_time: datetime) -> IdentityClaims:
        try:
            claims = await self._decode_claims(identity_token)
        except (jwt.PyJWTError, ValidationError) as error:
            raise InvalidIdentityTokenError(f"token rejected: {type(error).__name__}") from error
        if claims.expires_at <= current_time:
            raise InvalidIdentityTokenError(f"token expired at {claims.expires_at.isoformat()}")
        return claims

    async def _decode_claims(self, identity_token: str) -> IdentityClaims:
        key_id = jwt.get_unverified_header(identity_token).get("kid", "")
        payload = jwt.decode(
            identity_token,
            await self._fetch_signing_key(key_id),
            algorithms=["RS256"],
            audience=self._audiences,
            issuer=self._issuers,
            # PyJWT reads the system clock; expiry is checked against `current_time` instead.
            options={"verify_exp": False, "verify_iat": False, "verify_nbf": False},
        )
        return IdentityClaims.model_validate(payload)

    async def _fetch_signing_key(self, key_id: str) -> jwt.PyJWK:
        loop = asyncio.get_running_loop()
        try:
            async with asyncio.timeout(JWKS_TIMEOUT_SECONDS):
                return await loop.run_in_executor(
                    self._executor, self._jwks_client.get_signing_key, key_id
                )
        except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
            raise IdentityProviderUnavailableError(
                f"no key set from {self._jwks_client.uri}: {type(error).__name__}"
            ) from error


class JwksIdentityVerifier:
    def __init__(
        self,
        *,
        jwks_url: str,
        issuers: Sequence[str],
        audiences: Sequence[str],
        is_email_proven: Callable[[IdentityClaims], bool],
    ) -> None:
        self._is_email_proven = is_email_proven
        self._token_verifier = OidcTokenVerifier(
            jwks_url=jwks_url, issuers=issuers, audiences=audiences
        )

    async def verify_token(
        self, identity_token: str, nonce: str, current_time: datetime
    ) -> VerifiedIdentity:
        claims = await self._token_verifier.verify_claims(identity_token, current_time)
        if claims.nonce != hash_nonce(nonce):
            raise InvalidIdentityTokenError("the nonce claim is not the SHA-256 digest of nonce")
        return VerifiedIdentity(
            subject=claims.subject,
            email=claims.email,
            is_email_proven=self._is_email_proven(claims),
            expires_at=claims.expires_at,
        )


def create_apple_verifier(bundle_id: str, jwks_url: str = APPLE_JWKS_URL) -> IdentityVerifier:
    return JwksIdentityVerifier(
        jwks_url=jwks_url,
        issuers=[APPLE_ISSUER],
        audiences=[bundle_id],
        is_email_proven=lambda claims: claims.email_verified,
    )


def create_google_verifier(
    client_ids: Sequence[str], jwks_url: str = GOOGLE_JWKS_URL
) -> IdentityVerifier:
    return JwksIdentityVerifier(
        jwks_url=jwks_url,
        issuers=GOOGLE_ISSUERS,
        audiences=client_ids,
        is_email_proven=is_hosted_by_google,
    )


def is_hosted_by_google(claims: IdentityClaims) -> bool:
    """For an address hosted elsewhere, `email_verified` may describe a previous owner."""
    is_gmail = (claims.email or "").lower().endswith("@gmail.com")
    return claims.email_verified and (is_gmail or claims.hosted_domain is not None)
