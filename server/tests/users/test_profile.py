import pytest


async def test_update_stores_every_field(client, create_account):
    account = await create_account()
    changes = {
        "display_name": "נועה",
        "language": "he",
        "text_size": "xl",
        "timezone": "Asia/Jerusalem",
        "reminder_enabled": False,
        "reminder_time": "21:30",
        "audio_autoplay": True,
        "league_enabled": False,
        "topic_keys": ["science", "space"],
    }

    await client.patch("/v1/me", json=changes, headers=account.headers)

    profile = (await client.get("/v1/me", headers=account.headers)).json()
    assert {name: profile[name] for name in changes} == changes


async def test_update_keeps_absent_and_null_fields(client, create_account):
    account = await create_account()
    before = (await client.get("/v1/me", headers=account.headers)).json()

    response = await client.patch(
        "/v1/me", json={"text_size": "large", "language": None}, headers=account.headers
    )

    assert response.json() == before | {"text_size": "large"}


async def test_repeated_topic_is_stored_once(client, create_account):
    account = await create_account()

    response = await client.patch(
        "/v1/me", json={"topic_keys": ["space", "space"]}, headers=account.headers
    )

    assert response.json()["topic_keys"] == ["space"]


@pytest.mark.parametrize(
    "invalid_field",
    [
        {"topic_keys": ["cooking"]},
        {"reminder_time": "24:00"},
        {"reminder_time": "08:00\n"},
        {"timezone": "../../etc/passwd"},
        {"display_name": "A\u202eB"},
        {"email": "other@example.com"},
    ],
)
async def test_invalid_update_changes_nothing(client, create_account, invalid_field):
    account = await create_account()
    before = (await client.get("/v1/me", headers=account.headers)).json()

    response = await client.patch(
        "/v1/me", json={"text_size": "xl"} | invalid_field, headers=account.headers
    )

    assert response.status_code == 422
    assert (await client.get("/v1/me", headers=account.headers)).json() == before
