import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
import pytest

from dayleaf.integrations.app_store import AppStore
from dayleaf.integrations.subscription_store import (
    InvalidStoreDataError,
    RenewalState,
    SubscriptionSnapshot,
)
from tests.mocks.app_store import BUNDLE_ID, CERTIFICATES_VALID_UNTIL, AppStoreSigner

NOW = datetime(2027, 3, 1, 9, tzinfo=UTC)


@pytest.fixture
def signer():
    return AppStoreSigner()


@pytest.fixture
def store(signer):
    return AppStore(BUNDLE_ID, signer.root_certificate)


async def verify_notification(store, body):
    return await store.verify_notification(json.dumps(body).encode(), None, NOW)


async def test_signed_transaction_becomes_a_snapshot(signer, store):
    account_id = uuid4()
    proof = signer.sign_transaction(NOW, appAccountToken=str(account_id))

    assert await store.verify_purchase(proof, NOW) == SubscriptionSnapshot(
        purchase_id="1000",
        product_id="dayleaf_premium_monthly",
        account_id=account_id,
        is_sandbox=False,
        period_started_at=NOW,
        expires_at=datetime(2027, 3, 31, 9, tzinfo=UTC),
        observed_at=NOW,
    )


@pytest.mark.parametrize("app_account_token", [None, ""])
async def test_purchase_outside_the_app_names_no_account(signer, store, app_account_token):
    proof = signer.sign_transaction(NOW, appAccountToken=app_account_token)

    assert (await store.verify_purchase(proof, NOW)).account_id is None


async def test_chain_to_another_root_is_rejected(store):
    with pytest.raises(InvalidStoreDataError, match="VerificationError"):
        await store.verify_purchase(AppStoreSigner().sign_transaction(NOW), NOW)


async def test_trusted_chain_with_another_signing_key_is_rejected(signer, store):
    signer.private_key = AppStoreSigner().private_key

    with pytest.raises(InvalidStoreDataError, match="InvalidSignatureError"):
        await store.verify_purchase(signer.sign_transaction(NOW), NOW)


@pytest.mark.parametrize(
    "chain_defect", [{"leaf_oid": None}, {"intermediate_oid": None}, {"is_intermediate_ca": False}]
)
async def test_other_certificates_of_the_trusted_root_are_rejected(chain_defect):
    signer = AppStoreSigner(**chain_defect)
    store = AppStore(BUNDLE_ID, signer.root_certificate)

    with pytest.raises(InvalidStoreDataError):
        await store.verify_purchase(signer.sign_transaction(NOW), NOW)


@pytest.mark.parametrize("certificate_count", [0, 2, 4])
async def test_chain_must_have_three_certificates(signer, store, certificate_count):
    signer.x5c = (signer.x5c * 2)[:certificate_count]

    with pytest.raises(InvalidStoreDataError):
        await store.verify_purchase(signer.sign_transaction(NOW), NOW)


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", "k" * 32)])
async def test_only_es256_is_accepted(signer, store, algorithm, key):
    payload = jwt.decode(signer.sign_transaction(NOW), options={"verify_signature": False})

    with pytest.raises(InvalidStoreDataError, match="InvalidAlgorithmError"):
        await store.verify_purchase(jwt.encode(payload, key, algorithm, {"x5c": signer.x5c}), NOW)


async def test_signature_made_after_certificate_expiry_is_rejected(signer, store):
    proof = signer.sign_transaction(CERTIFICATES_VALID_UNTIL + timedelta(days=1))

    with pytest.raises(InvalidStoreDataError, match="VerificationError"):
        await store.verify_purchase(proof, NOW)


async def test_signature_stays_valid_after_certificate_expiry(signer, store):
    current_time = CERTIFICATES_VALID_UNTIL + timedelta(days=1)

    snapshot = await store.verify_purchase(signer.sign_transaction(NOW), current_time)

    assert snapshot.purchase_id == "1000"


@pytest.mark.parametrize(
    "overrides", [{"bundleId": "com.example.other"}, {"environment": "Xcode"}, {"signedDate": None}]
)
async def test_transaction_with_an_invalid_field_is_rejected(signer, store, overrides):
    with pytest.raises(InvalidStoreDataError):
        await store.verify_purchase(signer.sign_transaction(NOW, **overrides), NOW)


@pytest.mark.parametrize("proof", ["", "a.b.c", "שלום", "e30.e30."])
async def test_malformed_proof_is_rejected(store, proof):
    with pytest.raises(InvalidStoreDataError):
        await store.verify_purchase(proof, NOW)


async def test_notification_adds_the_renewal_state(signer, store):
    grace_expires_at = NOW + timedelta(days=16)
    body = signer.build_notification(
        "DID_FAIL_TO_RENEW",
        NOW,
        signer.sign_transaction(NOW - timedelta(days=30)),
        gracePeriodExpiresDate=grace_expires_at,
    )

    snapshot = await verify_notification(store, body)

    assert snapshot.renewal == RenewalState(True, grace_expires_at, NOW)


async def test_nested_transaction_is_verified_separately(signer, store):
    body = signer.build_notification("SUBSCRIBED", NOW, AppStoreSigner().sign_transaction(NOW))

    with pytest.raises(InvalidStoreDataError):
        await verify_notification(store, body)


async def test_notification_without_a_transaction_gives_no_snapshot(signer, store):
    assert await verify_notification(store, signer.build_notification("TEST", NOW)) is None
