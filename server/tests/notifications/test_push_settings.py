import json

import pytest
from pydantic import ValidationError

from dayleaf.notifications.senders import create_push_senders
from dayleaf.notifications.settings import PushSettings
from tests.mocks.apns import CREDENTIALS
from tests.mocks.google_oauth import create_service_account


def test_no_credentials_give_no_senders():
    assert create_push_senders(PushSettings()) == {}


def test_incomplete_apns_settings_are_refused():
    with pytest.raises(ValidationError, match="APNS_KEY_FILE"):
        PushSettings(apns_key_id="KEY1234567")


def test_key_files_give_a_sender_for_each_platform(tmp_path):
    account = create_service_account("http://127.0.0.1")
    key_file = account.model_dump() | {"private_key": account.private_key.get_secret_value()}
    (tmp_path / "fcm.json").write_text(json.dumps(key_file))
    (tmp_path / "apns.p8").write_text(CREDENTIALS.private_key)
    settings = PushSettings(
        apns_key_file=tmp_path / "apns.p8",
        apns_key_id=CREDENTIALS.key_id,
        apple_team_id=CREDENTIALS.team_id,
        apple_bundle_id=CREDENTIALS.bundle_id,
        fcm_service_account_file=tmp_path / "fcm.json",
    )

    assert set(create_push_senders(settings)) == {"ios", "android"}
