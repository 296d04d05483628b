"""Apple's token endpoints. Account deletion must revoke the user's Apple refresh token."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Protocol

import httpx2
import jwt
from pydantic import BaseModel, ValidationError

from dayleaf.integrations.identity_tokens import (
    APPLE_ISSUER,
    IdentityProviderUnavailableError,
    InvalidIdentityTokenError,
)

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
REQUEST_TIMEOUT_SECONDS = 5.0


class AppleTokenClient(Protocol):
    async def exchange_code(self, authorization_code: str, current_time: datetime) -> str:
        """Return the refresh token for a single-use `authorization_code`."""

    async def revoke_token(self, refresh_token: str, current_time: datetime) -> None:
        """Revoke `refresh_token`; an unknown or already revoked token is no error."""


@dataclass(frozen=True)
class AppleCredentials:
    bundle_id: str
    team_id: str
    key_id: str
    private_key: str = field(repr=False)


class TokenResponse(BaseModel):
    refresh_token: str | None = None
    error: str | None = None


class HttpAppleTokenClient:
    def __init__(self, credentials: AppleCredentials, base_url: str = APPLE_ISSUER) -> None:
        self._credentials = credentials
        self._base_url = base_url
        self._tls_context = httpx2.create_ssl_context()

    async def exchange_code(self, authorization_code: str, current_time: datetime) -> str:
        form = {"grant_type": "authorization_code", "code": authorization_code}
        response = await self._post_form("/auth/token", form, current_time)
        try:
            body = TokenResponse.model_validate_json(response.content)
        except ValidationError:
            body = TokenResponse()
        if body.error == "invalid_grant":
            raise InvalidIdentityTokenError("authorization_code is expired or already used")
        if body.refresh_token is None:
            raise IdentityProviderUnavailableError(
                f"/auth/token answered status={response.status_code} error={body.error}"
            )
        return body.refresh_token

    async def revoke_token(self, refresh_token: str, current_time: datetime) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        response = await self._post_form("/auth/revoke", form, current_time)
        if not response.is_success:
            raise IdentityProviderUnavailableError(
                f"/auth/revoke answered status={response.status_code}"
            )

    async def _post_form(
        self, path: str, form: dict[str, str], current_time: datetime
    ) -> httpx2.Response:
        client_fields = {
            "client_id": self._credentials.bundle_id,
            "client_secret": self._sign_client_secret(current_time),
        }
        try:
            async with httpx2.AsyncClient(
                base_url=self._base_url, timeout=REQUEST_TIMEOUT_SECONDS, verify=self._tls_context
            ) as client:
                return await client.post(path, data=form | client_fields)
        except httpx2.HTTPError as error:
            raise IdentityProviderUnavailableError(
                f"{path} failed: {type(error).__name__}"
            ) from error

    def _sign_client_secret(self, current_time: datetime) -> str:
        claims = {
            "iss": self._credentials.team_id,
            "sub": self._credentials.bundle_id,
            "aud": APPLE_ISSUER,
            "iat": current_time,
            "exp": current_time + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(
            claims,
            self._credentials.private_key,
            algorithm="ES256",
            headers={"kid": self._credentials.key_id},
        )
