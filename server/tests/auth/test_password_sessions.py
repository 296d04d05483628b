import asyncio
from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from dayleaf.auth.jobs import delete_expired_sessions
from dayleaf.auth.models import UserSession
from dayleaf.users.models import User
from tests.support.responses import get_error
from tests.support.sign_in import (
    EMAIL,
    get_profile_status,
    get_session_headers,
    sign_in,
    sign_up,
)


async def test_email_is_trimmed_and_compared_without_case(client):
    created = await sign_up(client, email="Reader@Example.com ")

    signed_in = await sign_in(client, email="reader@example.com")

    assert signed_in.json()["user"]["id"] == created.json()["user"]["id"]


@pytest.mark.parametrize("email", [f"\u200f {EMAIL}", f"\u202a{EMAIL}\u202c"])
async def test_directional_controls_around_an_email_are_ignored(client, email):
    assert (await sign_up(client, email=email)).json()["user"]["email"] == EMAIL


async def test_password_matches_in_either_unicode_composition(client):
    await sign_up(client, password="contrase\u00f1a")

    assert (await sign_in(client, password="contrasen\u0303a")).status_code == 200


async def test_simultaneous_sign_ups_create_one_account(client):
    responses = await asyncio.gather(*(sign_up(client) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_friend_code_collision_is_retried(client, create_account, monkeypatch):
    await create_account(friend_code="AAAAAAAA")
    codes = iter(["AAAAAAAA", "BBBBBBBB"])
    monkeypatch.setattr("dayleaf.users.service.generate_friend_code", lambda: next(codes))

    assert (await sign_up(client)).json()["user"]["friend_code"] == "BBBBBBBB"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"email": "reader"}, "invalid_email"),
        ({"email": "a" * 300 + "@example.com"}, "invalid_email"),
        ({"email": "a@example.com\nBcc: b@example.com"}, "invalid_email"),
        ({"password": "7 chars"}, "invalid_password"),
        ({"password": "x" * 129}, "invalid_password"),
        ({"timezone": "Mars/Olympus"}, "invalid_timezone"),
        ({"language": "ru"}, "invalid_request"),
    ],
)
async def test_invalid_sign_up_stores_nothing(client, database, fields, expected_code):
    response = await sign_up(client, **fields)

    assert get_error(response) == (422, expected_code)
    assert await database.scalar(select(func.count(User.id))) == 0


async def test_wrong_password_and_unknown_email_get_the_same_response(client):
    await sign_up(client)

    wrong_password = await sign_in(client, password="incorrect horse")
    unknown_email = await sign_in(client, email="nobody@example.com")

    assert wrong_password.json()["code"] == "invalid_credentials"
    assert wrong_password.json() == unknown_email.json()


async def test_account_without_a_password_refuses_every_password(client, create_account):
    await create_account(email=EMAIL)

    assert (await sign_in(client, password="")).status_code == 401


async def test_sign_out_revokes_only_its_own_session(client):
    first_headers = get_session_headers(await sign_up(client))
    second_headers = get_session_headers(await sign_in(client))

    await client.post("/v1/auth/sign-out", headers=first_headers)

    assert await get_profile_status(client, first_headers) == 401
    assert await get_profile_status(client, second_headers) == 200


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
async def test_token_without_the_servers_signature_is_refused(
    client, create_account, key, algorithm
):
    claims = jwt.decode((await create_account()).token, options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}

    assert await get_profile_status(client, headers) == 401


async def test_missing_token_is_unauthenticated(client):
    response = await client.get("/v1/me")

    assert get_error(response) == (401, "unauthenticated")


async def test_session_expires_after_180_days_without_use(client, clock, create_account):
    account = await create_account()

    clock.advance(timedelta(days=180))

    assert await get_profile_status(client, account.headers) == 401


async def test_use_extends_a_session(client, clock, create_account):
    account = await create_account()
    clock.advance(timedelta(days=179))
    await get_profile_status(client, account.headers)

    clock.advance(timedelta(days=179))

    assert await get_profile_status(client, account.headers) == 200


async def test_use_records_the_users_activity(client, clock, database, create_account):
    account = await create_account()
    clock.advance(timedelta(days=2))

    await get_profile_status(client, account.headers)

    assert await database.scalar(select(User.last_active_at)) == clock.get_current_time()


async def test_job_deletes_only_expired_sessions(context, clock, database, create_account):
    await create_account()
    clock.advance(timedelta(days=180))
    active_account = await create_account()

    await delete_expired_sessions(context)

    assert list(await database.scalars(select(UserSession.user_id))) == [active_account.id]
