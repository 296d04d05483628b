import asyncio

import pytest

from dayleaf.context import MAX_CONCURRENT_PASSWORD_REQUESTS
from tests.support.polling import wait_until
from tests.support.responses import get_error
from tests.support.sign_in import PASSWORD, request_code, sign_in, sign_up


@pytest.fixture
async def blocked_sign_ins(client, monkeypatch):
    """As many sign-ins as are admitted at once, each waiting for its hash."""
    release_event = asyncio.Event()
    hashed_passwords = []

    async def block_verification(password, _password_hash):
        hashed_passwords.append(password)
        await release_event.wait()

    monkeypatch.setattr("dayleaf.auth.service.verify_password", block_verification)
    requests = asyncio.gather(*(sign_in(client) for _ in range(MAX_CONCURRENT_PASSWORD_REQUESTS)))
    await wait_until(lambda: len(hashed_passwords) == MAX_CONCURRENT_PASSWORD_REQUESTS)
    yield
    release_event.set()
    await requests


@pytest.fixture
def short_queue_timeout(monkeypatch):
    monkeypatch.setattr("dayleaf.auth.admission.QUEUE_TIMEOUT_SECONDS", 0.01)


def set_password(client):
    return client.put("/v1/auth/password", json={"password": PASSWORD})


@pytest.mark.usefixtures("blocked_sign_ins", "short_queue_timeout")
@pytest.mark.parametrize("send_request", [sign_in, sign_up, set_password])
async def test_queued_request_times_out_with_a_retryable_error(client, send_request):
    response = await send_request(client)

    assert get_error(response) == (503, "service_unavailable")
    assert "Retry-After" in response.headers


@pytest.mark.usefixtures("blocked_sign_ins", "short_queue_timeout")
async def test_queued_sign_in_runs_only_the_statement_of_the_client_limit(client, statements):
    await sign_in(client)

    (statement,) = statements
    assert statement.startswith("INSERT INTO rate_limit_counters")


@pytest.mark.usefixtures("blocked_sign_ins")
async def test_request_without_a_password_is_not_queued(client):
    assert (await request_code(client)).status_code == 204


async def test_refused_sign_ins_admit_the_queued_ones(client):
    request_count = MAX_CONCURRENT_PASSWORD_REQUESTS + 1

    responses = await asyncio.gather(*(sign_in(client) for _ in range(request_count)))

    assert [response.status_code for response in responses] == [401] * request_count
