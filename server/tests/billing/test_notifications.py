from datetime import timedelta

import pytest

from tests.mocks.app_store import AppStoreSigner
from tests.mocks.play_store import build_push_authorization, build_push_body, build_subscription

HOUR = timedelta(hours=1)
MONTH = timedelta(days=30)


@pytest.fixture
def notify_app_store(client, signer, account):
    async def _notify_app_store(notification_type, signed_at, purchased_at, renewal=None, **fields):
        transaction = signer.sign_transaction(
            purchased_at, appAccountToken=str(account.id), signedDate=signed_at, **fields
        )
        body = signer.build_notification(notification_type, signed_at, transaction, **renewal or {})
        response = await client.post("/v1/store-notifications/ios", json=body)
        assert response.status_code == 204

    return _notify_app_store


@pytest.fixture
def notify_play(client, play, account, clock):
    async def _notify_play(token, expires_at, state="ACTIVE", **fields):
        play.subscriptions_by_token[token] = build_subscription(
            expires_at, state, str(account.id), **fields
        )
        return await client.post(
            "/v1/store-notifications/android",
            json=build_push_body(subscriptionNotification={"purchaseToken": token}),
            headers={"Authorization": build_push_authorization(clock.get_current_time())},
        )

    return _notify_play


async def test_notification_grants_a_purchase_the_app_never_reported(
    account, current_time, notify_app_store, get_subscription
):
    await notify_app_store("SUBSCRIBED", current_time, current_time)

    assert await get_subscription(account) is not None


async def test_late_and_repeated_notification_does_not_undo_a_renewal(
    account, current_time, notify_app_store, get_subscription
):
    await notify_app_store("SUBSCRIBED", current_time - MONTH, current_time - MONTH)
    await notify_app_store("DID_RENEW", current_time, current_time)
    await notify_app_store("SUBSCRIBED", current_time - MONTH, current_time - MONTH)

    assert (await get_subscription(account))["expires_at"] == "2027-04-09T12:00:00Z"


async def test_cancellation_keeps_premium_until_the_period_ends(
    account, current_time, notify_app_store, get_subscription
):
    await notify_app_store(
        "DID_CHANGE_RENEWAL_STATUS", current_time, current_time - HOUR, {"autoRenewStatus": 0}
    )

    assert (await get_subscription(account))["renewal_status"] == "ending"


async def test_grace_period_keeps_premium_until_it_expires(
    account, current_time, clock, notify_app_store, get_subscription
):
    renewal = {"gracePeriodExpiresDate": current_time + HOUR}
    await notify_app_store("DID_FAIL_TO_RENEW", current_time, current_time - MONTH, renewal)

    assert (await get_subscription(account))["renewal_status"] == "payment_failed"
    clock.advance(HOUR)
    assert await get_subscription(account) is None


async def test_transaction_from_the_device_does_not_end_a_grace_period(
    account, signer, current_time, notify_app_store, submit_purchase
):
    renewal = {"gracePeriodExpiresDate": current_time + HOUR}
    await notify_app_store("DID_FAIL_TO_RENEW", current_time - HOUR, current_time - MONTH, renewal)

    proof = signer.sign_transaction(current_time - MONTH, signedDate=current_time)
    response = await submit_purchase(account, "ios", proof)

    assert response.json()["subscription"]["renewal_status"] == "payment_failed"


async def test_refund_ends_premium(account, current_time, notify_app_store, get_subscription):
    await notify_app_store("SUBSCRIBED", current_time - HOUR, current_time - HOUR)
    await notify_app_store("REFUND", current_time, current_time - HOUR, revocationDate=current_time)

    assert await get_subscription(account) is None


async def test_reversed_refund_restores_premium(
    account, current_time, notify_app_store, get_subscription
):
    await notify_app_store(
        "REFUND", current_time - HOUR, current_time - 2 * HOUR, revocationDate=current_time - HOUR
    )
    await notify_app_store("REFUND_REVERSED", current_time, current_time - 2 * HOUR)

    assert await get_subscription(account) is not None


async def test_refund_of_an_earlier_period_keeps_the_current_one(
    account, current_time, notify_app_store, get_subscription
):
    await notify_app_store("DID_RENEW", current_time - HOUR, current_time - HOUR)
    await notify_app_store(
        "REFUND", current_time, current_time - HOUR - MONTH, revocationDate=current_time
    )

    assert await get_subscription(account) is not None


async def test_sandbox_notification_is_accepted_and_grants_nothing(
    account, current_time, notify_app_store, get_subscription
):
    await notify_app_store("SUBSCRIBED", current_time, current_time, environment="Sandbox")

    assert await get_subscription(account) is None


async def test_forged_notification_is_refused(client, current_time):
    forger = AppStoreSigner()
    body = forger.build_notification(
        "SUBSCRIBED", current_time, forger.sign_transaction(current_time)
    )

    response = await client.post("/v1/store-notifications/ios", json=body)

    assert response.status_code == 403


async def test_play_notification_grants_and_acknowledges(
    account, play, current_time, notify_play, get_subscription
):
    await notify_play("t1", current_time + MONTH)

    assert await get_subscription(account) is not None
    assert play.acknowledged_tokens == ["t1"]


async def test_failed_acknowledgement_asks_for_redelivery(play, current_time, notify_play):
    play.failing_methods.add("POST")

    assert (await notify_play("t1", current_time + MONTH)).status_code == 503


@pytest.mark.parametrize("state", ["ON_HOLD", "PAUSED", "EXPIRED"])
async def test_play_state_without_access_ends_premium(
    account, current_time, notify_play, get_subscription, state
):
    await notify_play("t1", current_time + MONTH)
    await notify_play("t1", current_time + MONTH, state)

    assert await get_subscription(account) is None


async def test_play_grace_period_is_shown_as_a_failed_payment(
    account, current_time, notify_play, get_subscription
):
    await notify_play("t1", current_time + HOUR, "IN_GRACE_PERIOD")

    assert (await get_subscription(account))["renewal_status"] == "payment_failed"


async def test_replaced_play_purchase_is_retired_even_if_it_arrives_last(
    account, current_time, notify_play, get_subscription
):
    await notify_play("t2", current_time + MONTH, linkedPurchaseToken="t1")
    await notify_play("t1", current_time + 12 * MONTH)

    assert (await get_subscription(account))["expires_at"] == "2027-04-09T12:00:00Z"
