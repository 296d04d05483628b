"""The sign-in requests that the app makes."""

from urllib.parse import parse_qs, urlsplit

import pytest

EMAIL = "reader@example.com"
PASSWORD = "correct horse battery"
DEVICE_SETTINGS = {"language": "en", "timezone": "Europe/Berlin"}


@pytest.fixture
def mails(services):
    """The mail sent so far, newest first."""
    return services.mailer.mails


@pytest.fixture
def receive_code_mail(client, mails):
    async def request_and_read(email=EMAIL, language="en"):
        response = await request_code(client, email, language)
        assert response.status_code == 204
        return mails[0]

    return request_and_read


def get_session_headers(response):
    return {"Authorization": f"Bearer {response.json()['session_token']}"}


def get_link_token(mail):
    return parse_qs(urlsplit(mail.link_url).query)["token"][0]


def get_wrong_code(mail):
    return "000000" if mail.code != "000000" else "111111"


async def sign_up(client, **fields):
    body = {"email": EMAIL, "password": PASSWORD} | DEVICE_SETTINGS | fields
    return await client.post("/v1/auth/sign-up", json=body)


async def sign_in(client, password=PASSWORD, email=EMAIL):
    return await client.post("/v1/auth/sign-in", json={"email": email, "password": password})


async def request_code(client, email=EMAIL, language="en"):
    return await client.post("/v1/auth/codes", json={"email": email, "language": language})


async def verify_code(client, code, email=EMAIL, headers=None):
    body = {"email": email, "code": code} | DEVICE_SETTINGS
    return await client.post("/v1/auth/codes/verify", json=body, headers=headers)


async def verify_link(client, mail, headers=None):
    body = {"token": get_link_token(mail)} | DEVICE_SETTINGS
    return await client.post("/v1/auth/links/verify", json=body, headers=headers)


async def change_email(client, headers, email):
    return await client.put("/v1/auth/email", json={"email": email}, headers=headers)


async def get_profile_status(client, headers):
    return (await client.get("/v1/me", headers=headers)).status_code
