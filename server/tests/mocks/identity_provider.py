"""A mock identity provider: a key set, plus Apple's token and revocation endpoints."""

from datetime import timedelta
from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse

from dayleaf.integrations.apple_tokens import AppleCredentials
from dayleaf.integrations.identity_tokens import APPLE_ISSUER, hash_nonce
from tests.mocks.google_oauth import encode_private_key

BUNDLE_ID = "app.dayleaf.test"
GOOGLE_CLIENT_ID = "dayleaf-test.apps.googleusercontent.com"
NONCE = "0123456789abcdef0123456789abcdef"
PROVIDER_CLAIMS = {
    "apple": {"iss": APPLE_ISSUER, "aud": BUNDLE_ID},
    "google": {"iss": "https://accounts.google.com", "aud": GOOGLE_CLIENT_ID},
}

APPLE_CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
APPLE_CREDENTIALS = AppleCredentials(
    bundle_id=BUNDLE_ID,
    team_id="TEAM123456",
    key_id="KEY1234567",
    private_key=encode_private_key(APPLE_CLIENT_KEY),
)


@cache
def get_signing_key(key_id):
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_claims(provider, issued_at, raw_nonce=NONCE, **overrides):
    """An override of None removes the claim."""
    claims = PROVIDER_CLAIMS[provider] | {
        "sub": "subject-1",
        "iat": issued_at,
        "exp": issued_at + timedelta(minutes=10),
        "nonce": hash_nonce(raw_nonce),
        "email": "reader@gmail.com",
        "email_verified": True,
    }
    return {name: value for name, value in (claims | overrides).items() if value is not None}


def sign_claims(claims, key_id="published"):
    return jwt.encode(claims, get_signing_key(key_id), "RS256", headers={"kid": key_id})


class MockIdentityProvider:
    def __init__(self):
        self.app = FastAPI()
        self.app.get("/keys")(self.list_keys)
        self.app.post("/auth/token")(self.exchange_code)
        self.app.post("/auth/revoke")(self.revoke_token)
        self.is_available = True
        self.key_request_count = 0
        self.used_codes = set()
        self.revoked_tokens = []

    def list_keys(self):
        self.key_request_count += 1
        if not self.is_available:
            return Response(status_code=503)
        public_key = get_signing_key("published").public_key()
        key = jwt.algorithms.RSAAlgorithm.to_jwk(public_key, as_dict=True)
        return {"keys": [key | {"kid": "published", "use": "sig", "alg": "RS256"}]}

    async def exchange_code(self, request: Request):
        form = await request.form()
        if refusal := self.find_refusal(form):
            return refusal
        if form["grant_type"] != "authorization_code" or form["code"] in self.used_codes:
            return JSONResponse({"error": "invalid_grant"}, 400)
        self.used_codes.add(form["code"])
        return {"refresh_token": f"refresh-{form['code']}", "token_type": "Bearer"}

    async def revoke_token(self, request: Request):
        form = await request.form()
        if refusal := self.find_refusal(form):
            return refusal
        self.revoked_tokens.append(form["token"])
        return Response()

    def find_refusal(self, form):
        if not self.is_available:
            return Response("<h1>Service Unavailable</h1>", 503)
        try:
            secret = jwt.decode_complete(
                form["client_secret"],
                APPLE_CLIENT_KEY.public_key(),
                algorithms=["ES256"],
                audience=APPLE_ISSUER,
                issuer=APPLE_CREDENTIALS.team_id,
                subject=form["client_id"],
                options={"require": ["iat", "exp"], "verify_iat": False, "verify_exp": False},
            )
        except jwt.InvalidTokenError:
            return JSONResponse({"error": "invalid_client"}, 400)
        if (form["client_id"], secret["header"]["kid"]) != (BUNDLE_ID, APPLE_CREDENTIALS.key_id):
            return JSONResponse({"error": "invalid_client"}, 400)
        return None
