import pytest

from dayleaf.database import build_asyncpg_url
from dayleaf.settings import load_settings
from dev.settings import create_dev_settings


def test_startup_names_every_missing_setting(monkeypatch):
    names = ["DATABASE_URL", "PUBLIC_URL", "SESSION_SECRET"]
    for name in names:
        monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit) as raised:
        load_settings()

    assert [name for name in names if f"{name}: Field required" in str(raised.value)] == names


def test_invalid_secret_is_named_but_not_printed(monkeypatch):
    monkeypatch.setenv("SESSION_SECRET", "hunter2")

    with pytest.raises(SystemExit, match="SESSION_SECRET") as raised:
        load_settings()

    assert "hunter2" not in str(raised.value)


@pytest.mark.parametrize(
    "name",
    [
        "APPLE_SIGN_IN_KEY_FILE",
        "APNS_KEY_FILE",
        "FCM_SERVICE_ACCOUNT_FILE",
        "PLAY_SERVICE_ACCOUNT_FILE",
    ],
)
def test_unusable_key_file_is_named_but_not_printed(monkeypatch, tmp_path, name):
    key_file = tmp_path / "key"
    key_file.write_text('{"private_key": "hunter2"}')
    monkeypatch.setenv(name, str(key_file))

    with pytest.raises(SystemExit, match=f"{name}: cannot sign") as raised:
        load_settings()

    assert "hunter2" not in str(raised.value)


def test_malformed_json_setting_is_named(monkeypatch):
    monkeypatch.setenv("SPEECH_VOICES", "{en: emma}")

    with pytest.raises(SystemExit, match="speech_voices"):
        load_settings()


def test_empty_proxy_list_counts_as_unset(monkeypatch):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", "")

    assert create_dev_settings().forwarded_allow_ips == "127.0.0.1,::1"


@pytest.mark.parametrize("parameter", ["ssl", "sslmode"])
def test_database_url_takes_either_name_of_the_tls_parameter(parameter):
    url = build_asyncpg_url(f"postgresql://db.example.com/dayleaf?{parameter}=verify-full")

    assert url.query == {"ssl": "verify-full"}
