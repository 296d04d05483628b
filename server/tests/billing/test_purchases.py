import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete

from dayleaf.lessons.models import LessonKind
from dayleaf.users.models import User
from tests.mocks.app_store import AppStoreSigner
from tests.mocks.play_store import build_subscription
from tests.support.responses import get_error

MONTH = timedelta(days=30)


async def test_app_store_purchase_grants_premium(account, signer, current_time, submit_purchase):
    proof = signer.sign_transaction(current_time, appAccountToken=str(account.id))

    response = await submit_purchase(account, "ios", proof)

    assert response.json()["subscription"] == {
        "product_id": "dayleaf_premium_monthly",
        "source": "ios",
        "expires_at": "2027-04-09T12:00:00Z",
        "renewal_status": "renewing",
    }


async def test_home_shows_premium_until_the_period_ends(
    account, signer, current_time, clock, client, submit_purchase
):
    await submit_purchase(account, "ios", signer.sign_transaction(current_time))

    during_period = await client.get("/v1/home", headers=account.headers)
    clock.advance(MONTH)
    after_period = await client.get("/v1/home", headers=account.headers)

    assert (during_period.json()["is_premium"], after_period.json()["is_premium"]) == (True, False)


async def test_extra_lesson_stays_readable_after_premium_ends(
    account, signer, current_time, clock, client, create_lesson, submit_purchase
):
    await submit_purchase(account, "ios", signer.sign_transaction(current_time))
    lesson = await create_lesson(account, kind=LessonKind.EXTRA)
    clock.advance(MONTH)

    response = await client.get(f"/v1/lessons/{lesson.id}", headers=account.headers)

    assert response.json()["body"] == lesson.body


async def test_play_purchase_is_granted_and_acknowledged_once(
    account, play, current_time, submit_purchase
):
    play.subscriptions_by_token["t1"] = build_subscription(
        current_time + MONTH, account_id=str(account.id)
    )

    await submit_purchase(account, "android", "t1")
    response = await submit_purchase(account, "android", "t1")

    assert response.json()["subscription"]["source"] == "android"
    assert play.acknowledged_tokens == ["t1"]


async def test_failed_acknowledgement_keeps_the_grant(account, play, current_time, submit_purchase):
    play.subscriptions_by_token["t1"] = build_subscription(current_time + MONTH)
    play.failing_methods.add("POST")

    response = await submit_purchase(account, "android", "t1")

    assert response.json()["subscription"] is not None


async def test_pending_play_purchase_is_neither_granted_nor_acknowledged(
    account, play, submit_purchase
):
    play.subscriptions_by_token["t1"] = build_subscription(None, "PENDING")

    response = await submit_purchase(account, "android", "t1")

    assert (response.json()["subscription"], play.acknowledged_tokens) == (None, [])


async def test_play_outage_is_a_retryable_error(account, play, submit_purchase):
    play.failing_methods.add("GET")

    response = await submit_purchase(account, "android", "t1")

    assert get_error(response) == (503, "store_unavailable")


async def test_forged_purchase_grants_nothing(
    account, current_time, submit_purchase, get_subscription
):
    response = await submit_purchase(
        account, "ios", AppStoreSigner().sign_transaction(current_time)
    )

    assert get_error(response) == (422, "purchase_invalid")
    assert await get_subscription(account) is None


@pytest.mark.parametrize(
    "overrides",
    [{"bundleId": "com.example.other"}, {"productId": "coins"}, {"environment": "Sandbox"}],
)
async def test_wrong_app_product_or_environment_grants_nothing(
    account, signer, current_time, submit_purchase, get_subscription, overrides
):
    response = await submit_purchase(
        account, "ios", signer.sign_transaction(current_time, **overrides)
    )

    assert response.json()["code"] == "purchase_invalid"
    assert await get_subscription(account) is None


async def test_expired_purchase_grants_nothing(account, signer, current_time, submit_purchase):
    response = await submit_purchase(account, "ios", signer.sign_transaction(current_time - MONTH))

    assert response.json()["subscription"] is None


async def test_review_account_may_buy_in_the_sandbox(
    create_account, signer, current_time, submit_purchase
):
    reviewer = await create_account(email="review@example.com")
    proof = signer.sign_transaction(current_time, environment="Sandbox")

    response = await submit_purchase(reviewer, "ios", proof)

    assert response.json()["subscription"] is not None


async def test_purchase_made_for_another_account_goes_to_that_account(
    account, create_account, signer, current_time, submit_purchase, get_subscription
):
    buyer = await create_account()
    proof = signer.sign_transaction(current_time, appAccountToken=str(buyer.id))

    response = await submit_purchase(account, "ios", proof)

    assert response.json()["code"] == "purchase_owned_by_other_account"
    assert await get_subscription(account) is None
    assert await get_subscription(buyer) is not None


async def test_simultaneous_claims_of_one_purchase_have_one_winner(
    create_account, signer, current_time, submit_purchase
):
    accounts = [await create_account() for _ in range(30)]
    proof = signer.sign_transaction(current_time)

    responses = await asyncio.gather(*(submit_purchase(each, "ios", proof) for each in accounts))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 29


async def test_restore_moves_the_purchase_of_a_deleted_account(
    account, create_account, signer, current_time, database, submit_purchase
):
    proof = signer.sign_transaction(current_time, appAccountToken=str(account.id))
    await submit_purchase(account, "ios", proof)
    await database.execute(delete(User).where(User.id == account.id))

    response = await submit_purchase(await create_account(), "ios", proof)

    assert response.json()["subscription"] is not None


async def test_refunded_purchase_cannot_be_replayed_after_account_deletion(
    account, create_account, signer, current_time, database, submit_purchase
):
    refunded_at = current_time + timedelta(seconds=1)
    refund = signer.sign_transaction(
        current_time, revocationDate=refunded_at, signedDate=refunded_at
    )
    await submit_purchase(account, "ios", refund)
    await database.execute(delete(User).where(User.id == account.id))

    response = await submit_purchase(
        await create_account(), "ios", signer.sign_transaction(current_time)
    )

    assert response.json()["subscription"] is None


async def test_resubscribing_from_another_account_benefits_the_payer(
    account, create_account, signer, current_time, submit_purchase
):
    payer = await create_account()
    lapsed = signer.sign_transaction(current_time - 2 * MONTH, appAccountToken=str(account.id))
    await submit_purchase(account, "ios", lapsed)

    proof = signer.sign_transaction(current_time, appAccountToken=str(payer.id))
    response = await submit_purchase(payer, "ios", proof)

    assert response.json()["subscription"] is not None


async def test_longest_of_two_subscriptions_is_the_entitlement(
    account, signer, play, current_time, submit_purchase
):
    play.subscriptions_by_token["t1"] = build_subscription(current_time + 2 * MONTH)
    await submit_purchase(account, "android", "t1")

    response = await submit_purchase(account, "ios", signer.sign_transaction(current_time))

    assert response.json()["subscription"]["source"] == "android"


async def test_unconfigured_store_grants_nothing(account, submit_purchase):
    response = await submit_purchase(account, "android", "t1")

    assert response.json()["code"] == "store_unavailable"
