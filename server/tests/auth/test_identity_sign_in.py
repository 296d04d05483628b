from dataclasses import replace
from uuid import uuid4

import pytest

from dayleaf.auth.apple_revocation import REVOCATION_RETRY_DELAY, revoke_apple_tokens
from dayleaf.integrations.apple_tokens import HttpAppleTokenClient
from dayleaf.integrations.identity_tokens import create_apple_verifier, create_google_verifier
from tests.mocks.http_server import serve_on_loopback
from tests.mocks.identity_provider import (
    APPLE_CREDENTIALS,
    BUNDLE_ID,
    GOOGLE_CLIENT_ID,
    MockIdentityProvider,
    build_claims,
    sign_claims,
)
from tests.support.responses import get_error
from tests.support.sign_in import (
    DEVICE_SETTINGS,
    EMAIL,
    get_profile_status,
    get_session_headers,
    sign_in,
    sign_up,
    verify_code,
)


@pytest.fixture(autouse=True)
async def mock_provider(context):
    provider = MockIdentityProvider()
    async with serve_on_loopback(provider.app) as base_url:
        context.services = replace(
            context.services,
            identity_verifiers={
                "apple": create_apple_verifier(BUNDLE_ID, f"{base_url}/keys"),
                "google": create_google_verifier([GOOGLE_CLIENT_ID], f"{base_url}/keys"),
            },
            apple_tokens=HttpAppleTokenClient(APPLE_CREDENTIALS, base_url),
        )
        yield provider


@pytest.fixture
def create_body(clock):
    def _create_body(provider, **claim_overrides):
        nonce = str(uuid4())
        claims = build_claims(provider, clock.get_current_time(), nonce, **claim_overrides)
        return DEVICE_SETTINGS | {
            "provider": provider,
            "identity_token": sign_claims(claims),
            "nonce": nonce,
            "authorization_code": f"code-{nonce}" if provider == "apple" else None,
        }

    return _create_body


async def submit_identity(client, body):
    return await client.post("/v1/auth/identities/verify", json=body)


@pytest.mark.parametrize("provider", ["apple", "google"])
async def test_first_sign_in_creates_a_verified_account(client, create_body, provider):
    response = await submit_identity(client, create_body(provider, email="Reader@Gmail.com"))

    user = response.json()["user"]
    assert (user["email"], user["is_email_verified"]) == ("reader@gmail.com", True)
    assert await get_profile_status(client, get_session_headers(response)) == 200


@pytest.mark.parametrize("later_email", [None, "renamed@example.com"])
async def test_subject_identifies_the_account(client, create_body, later_email):
    first = await submit_identity(client, create_body("apple"))

    second = await submit_identity(client, create_body("apple", email=later_email))

    assert second.json()["user"] == first.json()["user"]


async def test_both_providers_join_one_account_by_proven_email(client, create_body):
    first = await submit_identity(client, create_body("apple"))

    second = await submit_identity(client, create_body("google"))

    assert second.json()["user"]["id"] == first.json()["user"]["id"]
    assert second.json()["were_credentials_removed"] is False


async def test_nonce_is_accepted_once(client, create_body):
    body = create_body("google")
    await submit_identity(client, body)

    assert get_error(await submit_identity(client, body)) == (422, "invalid_identity_token")


@pytest.mark.parametrize(
    "overrides", [{"provider": "google"}, {"nonce": str(uuid4())}, {"authorization_code": None}]
)
async def test_mismatched_request_is_refused(client, create_body, overrides):
    response = await submit_identity(client, create_body("apple") | overrides)

    assert get_error(response) == (422, "invalid_identity_token")


async def test_unknown_subject_without_email_is_refused(client, create_body):
    response = await submit_identity(client, create_body("apple", email=None))

    assert get_error(response) == (422, "identity_email_missing")


async def test_provider_proof_removes_an_unverified_password(client, create_body):
    registrant_headers = get_session_headers(await sign_up(client))

    response = await submit_identity(client, create_body("apple", email=EMAIL))

    assert response.json()["were_credentials_removed"] is True
    assert await get_profile_status(client, registrant_headers) == 401
    assert (await sign_in(client)).status_code == 401


async def test_unproven_email_does_not_join_an_account(client, create_body):
    await sign_up(client)

    response = await submit_identity(client, create_body("google", email=EMAIL))

    assert get_error(response) == (409, "email_taken")


async def test_proof_by_code_removes_a_link_with_an_unproven_email(client, create_body, mails):
    created = await submit_identity(client, create_body("google", email=EMAIL))

    await verify_code(client, mails[0].code)

    assert created.json()["user"]["is_email_verified"] is False
    response = await submit_identity(client, create_body("google", email=EMAIL))
    assert get_error(response) == (409, "email_taken")


async def test_provider_outage_answers_503(client, create_body, mock_provider):
    mock_provider.is_available = False

    response = await submit_identity(client, create_body("apple"))

    assert get_error(response) == (503, "identity_unavailable")


async def test_unconfigured_provider_answers_503(client, context, create_body):
    context.services = replace(context.services, identity_verifiers={})

    response = await submit_identity(client, create_body("google"))

    assert get_error(response) == (503, "identity_unavailable")


async def test_deletion_revokes_the_apple_token(client, create_body, mock_provider):
    body = create_body("apple")
    headers = get_session_headers(await submit_identity(client, body))

    await client.delete("/v1/me", headers=headers)

    assert mock_provider.revoked_tokens == [f"refresh-{body['authorization_code']}"]


async def test_revocation_is_retried_after_an_apple_outage(
    client, context, clock, create_body, mock_provider
):
    headers = get_session_headers(await submit_identity(client, create_body("apple")))
    mock_provider.is_available = False
    response = await client.delete("/v1/me", headers=headers)
    mock_provider.is_available = True

    for _ in range(2):
        clock.advance(REVOCATION_RETRY_DELAY)
        await revoke_apple_tokens(context)

    assert response.status_code == 204
    assert len(mock_provider.revoked_tokens) == 1
