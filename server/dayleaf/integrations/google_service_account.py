"""OAuth 2.0 access tokens for a Google service account (the JWT bearer grant, RFC 7523)."""

import asyncio
import time
from pathlib import Path

import httpx2
import jwt
from pydantic import BaseModel, SecretStr, ValidationError

JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SECONDS = 3600
REFRESH_MARGIN_SECONDS = 300


class GoogleAccessTokenError(Exception):
    """The token endpoint was unreachable or did not return an access token."""


class GoogleServiceAccount(BaseModel):
    """The fields used from the JSON key file that Google Cloud issues."""

    project_id: str
    client_email: str
    private_key_id: str
    private_key: SecretStr
    token_uri: str

    @classmethod
    def load_key_file(cls, path: Path) -> "GoogleServiceAccount":
        return cls.model_validate_json(path.read_bytes())


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class GoogleAccessTokenProvider:
    """Caches one access token for `scope`; concurrent callers share one token request.

    Uses the system time rather than the application's clock, because Google validates it.
    """

    def __init__(
        self, account: GoogleServiceAccount, scope: str, http_client: httpx2.AsyncClient
    ) -> None:
        self._account = account
        self._scope = scope
        self._http_client = http_client
        self._lock = asyncio.Lock()
        self._access_token: str | None = None
        self._refresh_at = 0.0

    async def get_access_token(self) -> str:
        """Return a valid bearer token, or raise GoogleAccessTokenError."""
        async with self._lock:
            if self._access_token is None or time.time() >= self._refresh_at:
                token = await self._request_token()
                self._access_token = token.access_token
                self._refresh_at = time.time() + token.expires_in - REFRESH_MARGIN_SECONDS
            return self._access_token

    def invalidate_access_token(self) -> None:
        """Discard the cached token. Call this after a Google API answers 401."""
        self._access_token = None

    async def _request_token(self) -> _TokenResponse:
        form = {"grant_type": JWT_BEARER_GRANT_TYPE, "assertion": self._sign_assertion()}
        try:
            response = await self._http_client.post(self._account.token_uri, data=form)
            response.raise_for_status()
            return _TokenResponse.model_validate_json(response.content)
        except (httpx2.HTTPError, ValidationError) as error:
            raise GoogleAccessTokenError(
                f"No access token for {self._account.client_email} from "
                f"{self._account.token_uri}: {type(error).__name__}"
            ) from error

    def _sign_assertion(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._account.client_email,
            "scope": self._scope,
            "aud": self._account.token_uri,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        return jwt.encode(
            claims,
            self._account.private_key.get_secret_value(),
            algorithm="RS256",
            headers={"kid": self._account.private_key_id},
        )
