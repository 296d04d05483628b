"""A mock of the Play Developer API's subscription calls, and Pub/Sub push requests."""

import json
from base64 import b64encode
from contextlib import asynccontextmanager

import httpx2
from fastapi import APIRouter, Depends, FastAPI, HTTPException, Request

from dayleaf.integrations.google_service_account import GoogleAccessTokenProvider
from dayleaf.integrations.play_store import PLAY_API_SCOPE, PlayStore
from dayleaf.integrations.pubsub_push import PubSubPushVerifier
from tests.mocks.google_oauth import MockGoogleOAuth, create_service_account
from tests.mocks.http_server import serve_on_loopback
from tests.mocks.identity_provider import MockIdentityProvider, build_claims, sign_claims

PACKAGE_NAME = "app.dayleaf.test"
PUSH_AUDIENCE = "https://dayleaf.example/v1/store-notifications/android"
PUSH_EMAIL = "push@dayleaf-test.example"


def build_subscription(expires_at, state="ACTIVE", account_id=None, will_renew=True, **overrides):
    line_item = {
        "productId": "dayleaf_premium_monthly",
        # Google omits false booleans.
        "autoRenewingPlan": {"autoRenewEnabled": True} if will_renew else {},
    }
    if expires_at:
        line_item["expiryTime"] = expires_at.isoformat()
    subscription = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "lineItems": [line_item],
    }
    if account_id:
        subscription["externalAccountIdentifiers"] = {"obfuscatedExternalAccountId": account_id}
    return subscription | overrides


def build_push_body(**notification):
    data = json.dumps({"version": "1.0", "packageName": PACKAGE_NAME} | notification)
    return {"message": {"data": b64encode(data.encode()).decode(), "messageId": "1"}}


def build_push_authorization(issued_at, key_id="published", **overrides):
    claims = {"aud": PUSH_AUDIENCE, "email": PUSH_EMAIL, "nonce": None} | overrides
    return f"Bearer {sign_claims(build_claims('google', issued_at, **claims), key_id)}"


class MockPlayApi:
    def __init__(self):
        self.oauth = MockGoogleOAuth()
        self.identity_provider = MockIdentityProvider()
        self.subscriptions_by_token = {}
        self.acknowledged_tokens = []
        self.failing_methods = set()
        router = APIRouter(
            prefix=f"/applications/{PACKAGE_NAME}/purchases",
            dependencies=[Depends(self.check_request)],
        )
        router.get("/subscriptionsv2/tokens/{token}")(self.get_subscription)
        router.post("/subscriptions/{product_id}/tokens/{token}:acknowledge")(
            self.acknowledge_purchase
        )
        self.app = FastAPI()
        self.app.include_router(router)
        self.app.include_router(self.oauth.router)
        self.app.get("/keys")(self.identity_provider.list_keys)

    async def check_request(self, request: Request):
        if self.oauth.get_granted_scope(request) != PLAY_API_SCOPE:
            raise HTTPException(401)
        if request.method in self.failing_methods:
            raise HTTPException(503)

    async def get_subscription(self, token: str):
        if token not in self.subscriptions_by_token:
            raise HTTPException(400)
        return self.subscriptions_by_token[token]

    async def acknowledge_purchase(self, product_id: str, token: str):
        subscription = await self.get_subscription(token)
        if product_id != subscription["lineItems"][0]["productId"]:
            raise HTTPException(400)
        subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        self.acknowledged_tokens.append(token)


@asynccontextmanager
async def serve_mock_play():
    """Yield the mock; its `store` is a production client pointed at it."""
    mock = MockPlayApi()
    async with serve_on_loopback(mock.app) as url, httpx2.AsyncClient() as http_client:
        mock.store = PlayStore(
            package_name=PACKAGE_NAME,
            token_provider=GoogleAccessTokenProvider(
                create_service_account(url), PLAY_API_SCOPE, http_client
            ),
            push_verifier=PubSubPushVerifier(
                audience=PUSH_AUDIENCE, service_account_email=PUSH_EMAIL, jwks_url=f"{url}/keys"
            ),
            http_client=http_client,
            api_url=url,
        )
        yield mock
