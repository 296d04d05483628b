"""Authentication of Cloud Pub/Sub push requests, which carry a Google-signed OIDC token."""

from datetime import datetime

from dayleaf.integrations.identity_tokens import (
    GOOGLE_ISSUERS,
    GOOGLE_JWKS_URL,
    IdentityProviderUnavailableError,
    InvalidIdentityTokenError,
    OidcTokenVerifier,
)
from dayleaf.integrations.subscription_store import InvalidStoreDataError, StoreUnavailableError


class PubSubPushVerifier:
    def __init__(
        self, *, audience: str, service_account_email: str, jwks_url: str = GOOGLE_JWKS_URL
    ) -> None:
        self._service_account_email = service_account_email
        self._token_verifier = OidcTokenVerifier(
            jwks_url=jwks_url, issuers=GOOGLE_ISSUERS, audiences=[audience]
        )

    async def verify_authorization(self, authorization: str | None, current_time: datetime) -> None:
        token = (authorization or "").removeprefix("Bearer ")
        try:
            claims = await self._token_verifier.verify_claims(token, current_time)
        except InvalidIdentityTokenError as error:
            raise InvalidStoreDataError(f"push {error}") from error
        except IdentityProviderUnavailableError as error:
            raise StoreUnavailableError(str(error)) from error
        # Google issues a token with any audience to any of its customers.
        if claims.email != self._service_account_email or not claims.email_verified:
            raise InvalidStoreDataError("the push token belongs to another service account")
