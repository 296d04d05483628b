import httpx2

from dayleaf.integrations.apns import (
    APNS_BASE_URLS,
    ApnsCredentials,
    ApnsSender,
    create_apns_http_client,
)
from dayleaf.integrations.fcm import FCM_BASE_URL, FcmSender
from dayleaf.integrations.google_service_account import GoogleServiceAccount
from dayleaf.integrations.push import PUSH_REQUEST_TIMEOUT_SECONDS, DevicePlatform, PushSender
from dayleaf.notifications.settings import PushSettings


def create_push_senders(settings: PushSettings) -> dict[DevicePlatform, PushSender]:
    """Return a sender for each platform that has credentials."""
    senders: dict[DevicePlatform, PushSender] = {}
    if (
        settings.apns_key_file
        and settings.apns_key_id
        and settings.apple_team_id
        and settings.apple_bundle_id
    ):
        credentials = ApnsCredentials(
            team_id=settings.apple_team_id,
            key_id=settings.apns_key_id,
            private_key=settings.apns_key_file.read_text(),
            bundle_id=settings.apple_bundle_id,
        )
        senders[DevicePlatform.IOS] = ApnsSender(
            credentials, create_apns_http_client(), APNS_BASE_URLS
        )
    if settings.fcm_service_account_file:
        senders[DevicePlatform.ANDROID] = FcmSender(
            GoogleServiceAccount.load_key_file(settings.fcm_service_account_file),
            httpx2.AsyncClient(timeout=PUSH_REQUEST_TIMEOUT_SECONDS),
            FCM_BASE_URL,
        )
    return senders
