from dataclasses import replace

import pytest

from dayleaf.billing.models import EntitlementSource
from dayleaf.integrations.app_store import AppStore
from tests.mocks.app_store import BUNDLE_ID, AppStoreSigner
from tests.mocks.play_store import serve_mock_play


@pytest.fixture
def signer():
    return AppStoreSigner()


@pytest.fixture
async def play(services):
    async with serve_mock_play() as mock:
        services.subscription_stores[EntitlementSource.ANDROID] = mock.store
        yield mock


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"review_account_emails": ["review@example.com"]})


@pytest.fixture
def services(services, signer):
    stores = {EntitlementSource.IOS: AppStore(BUNDLE_ID, signer.root_certificate)}
    return replace(services, subscription_stores=stores)


@pytest.fixture
def current_time(clock):
    return clock.get_current_time()


@pytest.fixture
def submit_purchase(client):
    async def _submit_purchase(account, store, proof):
        body = {"store": store, "proof": proof}
        return await client.post("/v1/purchases", json=body, headers=account.headers)

    return _submit_purchase


@pytest.fixture
def get_subscription(client):
    async def _get_subscription(account):
        return (await client.get("/v1/premium", headers=account.headers)).json()["subscription"]

    return _get_subscription
