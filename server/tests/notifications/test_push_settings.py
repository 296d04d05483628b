import pytest
from pydantic import ValidationError

from dayleaf.notifications.senders import create_push_senders
from dayleaf.notifications.settings import PushSettings
from tests.mocks.apns import write_apns_settings
from tests.mocks.google_oauth import write_service_account_file


def test_no_credentials_give_no_senders():
    assert create_push_senders(PushSettings()) == {}


def test_incomplete_apns_settings_are_refused():
    with pytest.raises(ValidationError, match="APNS_KEY_FILE"):
        PushSettings(apns_key_id="KEY1234567")


def test_key_files_give_a_sender_for_each_platform(tmp_path):
    settings = PushSettings(
        **write_apns_settings(tmp_path),
        fcm_service_account_file=write_service_account_file(tmp_path),
    )

    assert set(create_push_senders(settings)) == {"ios", "android"}
