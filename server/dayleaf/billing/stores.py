from pathlib import Path

import httpx2
from cryptography import x509

from dayleaf.billing.models import EntitlementSource
from dayleaf.billing.settings import BillingSettings
from dayleaf.integrations.app_store import AppStore
from dayleaf.integrations.google_service_account import (
    GoogleAccessTokenProvider,
    GoogleServiceAccount,
)
from dayleaf.integrations.play_store import PLAY_API_SCOPE, PlayStore
from dayleaf.integrations.pubsub_push import PubSubPushVerifier
from dayleaf.integrations.subscription_store import SubscriptionStore

# A purchase makes up to three calls to Google, within the app's 15-second timeout.
PLAY_TIMEOUT_SECONDS = 4.0


def load_root_certificate(path: Path) -> x509.Certificate:
    try:
        return x509.load_der_x509_certificate(path.read_bytes())
    except ValueError:
        raise SystemExit(
            f"APP_STORE_ROOT_CERTIFICATE_FILE: {path} is not a DER-encoded certificate"
        ) from None


def create_subscription_stores(
    settings: BillingSettings, public_url: str
) -> dict[EntitlementSource, SubscriptionStore]:
    """Return a client for each configured store."""
    stores: dict[EntitlementSource, SubscriptionStore] = {}
    if settings.apple_bundle_id and settings.app_store_root_certificate_file:
        stores[EntitlementSource.IOS] = AppStore(
            settings.apple_bundle_id,
            load_root_certificate(settings.app_store_root_certificate_file),
        )
    if (
        settings.android_package_name
        and settings.play_service_account_file
        and settings.play_push_account_email
    ):
        http_client = httpx2.AsyncClient(timeout=PLAY_TIMEOUT_SECONDS)
        account = GoogleServiceAccount.load_key_file(settings.play_service_account_file)
        stores[EntitlementSource.ANDROID] = PlayStore(
            package_name=settings.android_package_name,
            token_provider=GoogleAccessTokenProvider(account, PLAY_API_SCOPE, http_client),
            push_verifier=PubSubPushVerifier(
                audience=f"{public_url}/v1/store-notifications/{EntitlementSource.ANDROID}",
                service_account_email=settings.play_push_account_email,
            ),
            http_client=http_client,
        )
    return stores
