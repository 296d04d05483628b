import pytest

from dayleaf.settings import load_settings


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
