import asyncio

import httpx2
import pytest
from fastapi import FastAPI

from dayleaf.integrations.google_service_account import (
    GoogleAccessTokenError,
    GoogleAccessTokenProvider,
)
from tests.mocks.google_oauth import MockGoogleOAuth, create_service_account

SCOPE = "https://www.googleapis.com/auth/firebase.messaging"


@pytest.fixture
def oauth():
    return MockGoogleOAuth()


@pytest.fixture
async def provider(oauth):
    app = FastAPI()
    app.include_router(oauth.router)
    async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app)) as http_client:
        account = create_service_account("http://127.0.0.1")
        yield GoogleAccessTokenProvider(account, SCOPE, http_client)


async def test_signed_assertion_is_exchanged_for_a_token_with_the_scope(provider, oauth):
    access_token = await provider.get_access_token()

    assert oauth.scopes_by_token == {access_token: SCOPE}


async def test_concurrent_callers_share_one_token(provider):
    access_tokens = await asyncio.gather(*(provider.get_access_token() for _ in range(5)))

    assert set(access_tokens) == {"access-token-1"}


async def test_token_near_expiry_is_replaced(provider, oauth):
    oauth.expires_in = 60
    await provider.get_access_token()

    assert await provider.get_access_token() == "access-token-2"


async def test_invalidated_token_is_replaced(provider):
    await provider.get_access_token()
    provider.invalidate_access_token()

    assert await provider.get_access_token() == "access-token-2"


async def test_unavailable_endpoint_raises(provider, oauth):
    oauth.is_available = False

    with pytest.raises(GoogleAccessTokenError):
        await provider.get_access_token()
