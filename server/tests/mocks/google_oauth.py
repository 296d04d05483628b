"""A mock of Google's OAuth token endpoint that verifies service-account assertions."""

import json
from functools import cache

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter, Request
from fastapi.responses import JSONResponse

from dayleaf.integrations.google_service_account import GoogleServiceAccount


@cache
def get_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM,
        serialization.PrivateFormat.PKCS8,
        serialization.NoEncryption(),
    ).decode()


def create_service_account(base_url):
    return GoogleServiceAccount(
        project_id="dayleaf-test",
        client_email="server@dayleaf-test.example",
        private_key_id="key-1",
        private_key=encode_private_key(get_private_key()),
        token_uri=f"{base_url}/token",
    )


def write_service_account_file(directory, base_url="http://127.0.0.1"):
    account = create_service_account(base_url)
    private_key = account.private_key.get_secret_value()
    path = directory / "service-account.json"
    path.write_text(json.dumps(account.model_dump() | {"private_key": private_key}))
    return path


class MockGoogleOAuth:
    """Include `router` in a mock API; `scopes_by_token` lists the access tokens it issued."""

    def __init__(self):
        self.expires_in = 3600
        self.is_available = True
        self.scopes_by_token = {}
        self.router = APIRouter()
        self.router.post("/token")(self.issue_token)

    async def issue_token(self, request: Request):
        if not self.is_available:
            return JSONResponse({"error": "internal_failure"}, 503)
        form = await request.form()
        if form["grant_type"] != "urn:ietf:params:oauth:grant-type:jwt-bearer":
            return JSONResponse({"error": "unsupported_grant_type"}, 400)
        claims = jwt.decode(
            form["assertion"],
            get_private_key().public_key(),
            algorithms=["RS256"],
            audience=str(request.url),
            options={"require": ["iss", "iat", "exp", "scope"]},
        )
        access_token = f"access-token-{len(self.scopes_by_token) + 1}"
        self.scopes_by_token[access_token] = claims["scope"]
        return {"access_token": access_token, "expires_in": self.expires_in, "token_type": "Bearer"}

    def get_granted_scope(self, request):
        """Return the scope of the request's bearer token, or None if it was never issued."""
        authorization = request.headers.get("authorization", "")
        return self.scopes_by_token.get(authorization.removeprefix("Bearer "))
