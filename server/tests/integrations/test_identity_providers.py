from dataclasses import replace
from datetime import UTC, datetime, timedelta

import jwt
import pytest

from dayleaf.integrations.apple_tokens import HttpAppleTokenClient
from dayleaf.integrations.identity_tokens import (
    IdentityProviderUnavailableError,
    InvalidIdentityTokenError,
    VerifiedIdentity,
    create_apple_verifier,
    create_google_verifier,
)
from tests.mocks.http_server import serve_on_loopback
from tests.mocks.identity_provider import (
    APPLE_CREDENTIALS,
    BUNDLE_ID,
    GOOGLE_CLIENT_ID,
    NONCE,
    MockIdentityProvider,
    build_claims,
    get_signing_key,
    sign_claims,
)

CURRENT_TIME = datetime(2027, 3, 1, 9, tzinfo=UTC)


@pytest.fixture
async def mock_provider():
    provider = MockIdentityProvider()
    async with serve_on_loopback(provider.app) as provider.base_url:
        yield provider


@pytest.fixture
def verify_token(mock_provider):
    jwks_url = f"{mock_provider.base_url}/keys"
    verifiers = {
        "apple": create_apple_verifier(BUNDLE_ID, jwks_url),
        "google": create_google_verifier(["another-client", GOOGLE_CLIENT_ID], jwks_url),
    }
    return lambda provider, token: verifiers[provider].verify_token(token, NONCE, CURRENT_TIME)


@pytest.fixture
def apple_client(mock_provider):
    return HttpAppleTokenClient(APPLE_CREDENTIALS, mock_provider.base_url)


def create_token(provider, **overrides):
    return sign_claims(build_claims(provider, CURRENT_TIME, **overrides))


@pytest.mark.parametrize("provider", ["apple", "google"])
async def test_valid_token_yields_its_identity(verify_token, provider):
    assert await verify_token(provider, create_token(provider)) == VerifiedIdentity(
        subject="subject-1",
        email="reader@gmail.com",
        is_email_proven=True,
        expires_at=CURRENT_TIME + timedelta(minutes=10),
    )


@pytest.mark.parametrize("provider", ["apple", "google"])
@pytest.mark.parametrize(
    "overrides",
    [
        {"iss": "https://issuer.example"},
        {"iss": None},
        {"aud": "app.other"},
        {"aud": None},
        {"exp": CURRENT_TIME},
        {"exp": None},
        {"nonce": NONCE},
        {"nonce": None},
        {"sub": None},
    ],
    ids=str,
)
async def test_wrong_or_missing_claim_is_rejected(verify_token, provider, overrides):
    with pytest.raises(InvalidIdentityTokenError):
        await verify_token(provider, create_token(provider, **overrides))


@pytest.mark.parametrize(
    ("key", "algorithm", "key_id"),
    [
        (get_signing_key("unpublished"), "RS256", "published"),
        (get_signing_key("unpublished"), "RS256", "unpublished"),
        ("a shared secret of at least 32 bytes", "HS256", "published"),
        (None, "none", "published"),
    ],
    ids=["wrong key", "unknown key id", "symmetric", "unsigned"],
)
async def test_token_not_signed_by_the_provider_is_rejected(verify_token, key, algorithm, key_id):
    token = jwt.encode(build_claims("apple", CURRENT_TIME), key, algorithm, {"kid": key_id})

    with pytest.raises(InvalidIdentityTokenError):
        await verify_token("apple", token)


async def test_malformed_token_is_rejected(verify_token):
    with pytest.raises(InvalidIdentityTokenError):
        await verify_token("apple", "not a token")


@pytest.mark.parametrize(
    ("provider", "overrides", "expected"),
    [
        ("apple", {"email_verified": "true"}, True),
        ("apple", {"email_verified": "false"}, False),
        ("google", {"email_verified": False}, False),
        ("google", {"email": "reader@example.com"}, False),
        ("google", {"email": "reader@example.com", "hd": "example.com"}, True),
        ("google", {"iss": "accounts.google.com"}, True),
    ],
)
async def test_email_is_proven_only_by_its_authority(verify_token, provider, overrides, expected):
    identity = await verify_token(provider, create_token(provider, **overrides))

    assert identity.is_email_proven is expected


async def test_key_set_is_fetched_once_for_many_tokens(verify_token, mock_provider):
    await verify_token("apple", create_token("apple"))
    await verify_token("apple", create_token("apple", sub="subject-2"))

    assert mock_provider.key_request_count == 1


async def test_key_set_outage_is_not_reported_as_an_invalid_token(verify_token, mock_provider):
    mock_provider.is_available = False

    with pytest.raises(IdentityProviderUnavailableError):
        await verify_token("apple", create_token("apple"))


async def test_exchanged_refresh_token_can_be_revoked(apple_client, mock_provider):
    refresh_token = await apple_client.exchange_code("code-1", CURRENT_TIME)

    await apple_client.revoke_token(refresh_token, CURRENT_TIME)

    assert mock_provider.revoked_tokens == ["refresh-code-1"]


async def test_authorization_code_works_once(apple_client):
    await apple_client.exchange_code("code-1", CURRENT_TIME)

    with pytest.raises(InvalidIdentityTokenError):
        await apple_client.exchange_code("code-1", CURRENT_TIME)


async def test_refused_client_credentials_are_named_in_the_error(mock_provider):
    client = HttpAppleTokenClient(
        replace(APPLE_CREDENTIALS, team_id="OTHER"), mock_provider.base_url
    )

    with pytest.raises(IdentityProviderUnavailableError, match="invalid_client"):
        await client.exchange_code("code-1", CURRENT_TIME)


@pytest.mark.parametrize("method_name", ["exchange_code", "revoke_token"])
async def test_apple_outage_is_reported_as_unavailable(apple_client, mock_provider, method_name):
    mock_provider.is_available = False

    with pytest.raises(IdentityProviderUnavailableError, match="status=503"):
        await getattr(apple_client, method_name)("value", CURRENT_TIME)
