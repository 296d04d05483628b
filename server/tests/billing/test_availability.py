from dataclasses import replace

import pytest
from cryptography.hazmat.primitives.serialization import Encoding
from pydantic import ValidationError

from dayleaf.billing.models import EntitlementSource
from dayleaf.billing.settings import BillingSettings
from dayleaf.billing.stores import create_subscription_stores
from tests.mocks.app_store import BUNDLE_ID
from tests.mocks.google_oauth import write_service_account_file

PUBLIC_URL = "https://dayleaf.example"


async def get_purchasable_stores(client, account):
    return (await client.get("/v1/premium", headers=account.headers)).json()["purchasable_stores"]


async def test_only_configured_stores_are_purchasable(client, account, context):
    context.services = replace(context.services, language_model=object())

    assert await get_purchasable_stores(client, account) == ["ios"]


async def test_nothing_is_purchasable_without_a_language_model(client, account, context):
    context.services = replace(context.services, language_model=None)

    assert await get_purchasable_stores(client, account) == []


def test_no_store_is_configured_by_default():
    assert create_subscription_stores(BillingSettings(), PUBLIC_URL) == {}


async def test_root_certificate_file_is_the_trust_anchor(signer, current_time, tmp_path):
    path = tmp_path / "root.cer"
    path.write_bytes(signer.root_certificate.public_bytes(Encoding.DER))
    settings = BillingSettings(apple_bundle_id=BUNDLE_ID, app_store_root_certificate_file=path)

    store = create_subscription_stores(settings, PUBLIC_URL)[EntitlementSource.IOS]

    assert (
        await store.verify_purchase(signer.sign_transaction(current_time), current_time)
    ).purchase_id == "1000"


def test_unreadable_root_certificate_stops_startup():
    settings = BillingSettings(apple_bundle_id=BUNDLE_ID, app_store_root_certificate_file=__file__)

    with pytest.raises(SystemExit, match="APP_STORE_ROOT_CERTIFICATE_FILE"):
        create_subscription_stores(settings, PUBLIC_URL)


def test_incomplete_play_settings_are_refused(tmp_path):
    key_file = write_service_account_file(tmp_path)

    with pytest.raises(ValidationError, match="PLAY_PUSH_ACCOUNT_EMAIL"):
        BillingSettings(android_package_name="app.dayleaf", play_service_account_file=key_file)


def test_review_accounts_are_read_as_typed(monkeypatch):
    monkeypatch.setenv("REVIEW_ACCOUNT_EMAILS", "Review@Example.com, play@example.com ")

    assert BillingSettings().review_account_emails == ["review@example.com", "play@example.com"]
