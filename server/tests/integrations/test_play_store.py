import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from dayleaf.integrations.subscription_store import (
    InvalidStoreDataError,
    RenewalState,
    StoreUnavailableError,
    SubscriptionSnapshot,
)
from tests.mocks.play_store import (
    build_push_authorization,
    build_push_body,
    build_subscription,
    serve_mock_play,
)

NOW = datetime(2027, 3, 1, 9, tzinfo=UTC)
EXPIRES_AT = NOW + timedelta(days=30)
EVENT = {"purchaseToken": "token.1"}


@pytest.fixture
async def play():
    async with serve_mock_play() as mock:
        mock.subscriptions_by_token["token.1"] = build_subscription(EXPIRES_AT)
        yield mock


async def verify_subscription(play, subscription):
    play.subscriptions_by_token["token.1"] = subscription
    return await play.store.verify_purchase("token.1", NOW)


async def verify_notification(play, authorization, **notification):
    body = json.dumps(build_push_body(**notification)).encode()
    return await play.store.verify_notification(body, authorization, NOW)


async def test_subscription_becomes_a_snapshot(play):
    account_id = uuid4()

    snapshot = await verify_subscription(
        play, build_subscription(EXPIRES_AT, account_id=str(account_id))
    )

    assert snapshot == SubscriptionSnapshot(
        purchase_id="token.1",
        product_id="dayleaf_premium_monthly",
        account_id=account_id,
        is_sandbox=False,
        period_started_at=None,
        expires_at=EXPIRES_AT,
        observed_at=NOW,
        renewal=RenewalState(will_renew=True, grace_expires_at=None, observed_at=NOW),
        needs_acknowledgement=True,
    )


async def test_only_active_grace_and_cancelled_states_give_access(play):
    states = ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED", "PENDING", "ON_HOLD", "PAUSED", "EXPIRED"]

    entitled_states = [
        state
        for state in [*states, "PENDING_PURCHASE_CANCELED", "UNSPECIFIED"]
        if (await verify_subscription(play, build_subscription(EXPIRES_AT, state))).expires_at
    ]

    assert entitled_states == ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"]


async def test_empty_test_purchase_object_marks_a_sandbox_purchase(play):
    snapshot = await verify_subscription(play, build_subscription(EXPIRES_AT, testPurchase={}))

    assert snapshot.is_sandbox


async def test_resubscription_outside_the_app_names_the_earlier_account(play):
    account_id = uuid4()
    identifiers = {"obfuscatedExternalAccountId": str(account_id)}
    subscription = build_subscription(
        EXPIRES_AT, outOfAppPurchaseContext={"expiredExternalAccountIdentifiers": identifiers}
    )

    assert (await verify_subscription(play, subscription)).account_id == account_id


async def test_unpaid_plan_change_replaces_nothing(play):
    subscription = build_subscription(None, "PENDING", linkedPurchaseToken="token.0")

    assert (await verify_subscription(play, subscription)).replaced_purchase_id is None


@pytest.mark.parametrize("proof", ["unknown", "..", "token.1?alt=json", "x/../token.1"])
async def test_unknown_token_is_rejected(play, proof):
    with pytest.raises(InvalidStoreDataError):
        await play.store.verify_purchase(proof, NOW)


async def test_api_outage_is_not_reported_as_an_invalid_token(play):
    play.failing_methods.add("GET")

    with pytest.raises(StoreUnavailableError, match="503"):
        await play.store.verify_purchase("token.1", NOW)


async def test_refused_access_token_is_replaced_on_the_next_call(play):
    await play.store.verify_purchase("token.1", NOW)
    play.oauth.scopes_by_token["access-token-1"] = None

    with pytest.raises(StoreUnavailableError, match="401"):
        await play.store.verify_purchase("token.1", NOW)
    assert (await play.store.verify_purchase("token.1", NOW)).expires_at == EXPIRES_AT


@pytest.mark.parametrize("field", ["subscriptionNotification", "voidedPurchaseNotification"])
async def test_notification_rereads_the_purchase(play, field):
    snapshot = await verify_notification(play, build_push_authorization(NOW), **{field: EVENT})

    assert snapshot.expires_at == EXPIRES_AT


@pytest.mark.parametrize(
    "notification",
    [
        {"testNotification": {"version": "1.0"}},
        {"subscriptionNotification": EVENT, "packageName": "com.example.other"},
        {"voidedPurchaseNotification": {"purchaseToken": "unknown"}},
    ],
)
async def test_irrelevant_notification_gives_no_snapshot(play, notification):
    assert await verify_notification(play, build_push_authorization(NOW), **notification) is None


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "https://other.example"},
        {"email": "other@other.example"},
        {"email_verified": False},
        {"iss": "https://other.example"},
        {"exp": NOW - timedelta(seconds=1)},
        {"key_id": "unpublished"},
    ],
)
async def test_push_with_an_invalid_token_is_rejected(play, overrides):
    authorization = build_push_authorization(NOW, **overrides)

    with pytest.raises(InvalidStoreDataError):
        await verify_notification(play, authorization, subscriptionNotification=EVENT)


async def test_push_without_a_token_is_rejected(play):
    with pytest.raises(InvalidStoreDataError):
        await verify_notification(play, None, subscriptionNotification=EVENT)
