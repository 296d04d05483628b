"""Behaviour that every route shares: transactions, errors, limits and logs."""

import json

import httpx2
import pytest
from sqlalchemy import event, func, select, text
from structlog.testing import capture_logs

from dayleaf.app import create_api, create_app
from dayleaf.dependencies import Database
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.logs import redact_secrets
from dayleaf.middleware import MAX_BODY_BYTES
from dayleaf.users.models import User
from dev.settings import create_dev_settings
from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
READ_PATHS = [
    path
    for path, operations in create_api().openapi()["paths"].items()
    if "security" in operations.get("get", {})
]


async def test_failed_commit_is_reported(app, client):
    @app.post("/failing-commit")
    async def fail_on_commit(database: Database) -> None:
        database.add(User())

    response = await client.post("/failing-commit")

    assert get_error(response) == (500, "internal_error")


async def test_error_rolls_the_transaction_back(app, client, database, create_account):
    await create_account(display_name="Before")

    @app.post("/refusal")
    async def write_then_refuse(database: Database) -> None:
        await database.execute(text("UPDATE users SET display_name = 'After'"))
        raise ApiError(ErrorCode.FORBIDDEN, "refused")

    await client.post("/refusal")

    assert await database.scalar(select(User.display_name)) == "Before"


async def test_write_is_transactional_on_a_connection_that_served_a_read(app, client):
    @app.api_route("/transaction", methods=["GET", "POST"])
    async def check_transaction(database: Database) -> bool:
        transaction_id = select(func.txid_current())
        return await database.scalar(transaction_id) == await database.scalar(transaction_id)

    responses = [await client.request(method, "/transaction") for method in ("GET", "POST")]

    assert [response.json() for response in responses] == [False, True]


async def test_health_answers_when_the_database_does(client):
    assert (await client.get("/health")).status_code == 200


async def test_health_fails_without_the_database(services, tmp_path):
    settings = create_dev_settings(database_url=f"postgresql:///dayleaf?host={tmp_path}")
    transport = httpx2.ASGITransport(create_app(settings, services))

    async with httpx2.AsyncClient(transport=transport) as client:
        response = await client.get("http://localhost/health")

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [("GET", "/v1/missing", "not_found"), ("PUT", "/v1/home", "method_not_allowed")],
)
async def test_routing_error_has_a_code(client, method, path, expected_code):
    assert (await client.request(method, path)).json()["code"] == expected_code


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"{",
        b"[]",
        b"\xff\xfe\x00",
        b"[" * 30_000,
        b'{"email": "a@example.com", "password": "nul\\u0000"}',
        b'{"email": "a@example.com", "password": "\\ud800"}',
        b'{"email": "a@example.com", "password": "x", "\\ud800": 1}',
        b'{"email": NaN, "password": 1e999}',
        b'{"email": ' + b"9" * 5000 + b"}",
    ],
    ids=lambda content: repr(content[-30:]),
)
async def test_malformed_body_is_refused(client, content):
    response = await client.post("/v1/auth/sign-in", content=content, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)
    assert response.json()["code"] == "invalid_request"


async def test_validation_error_does_not_echo_the_input(client):
    response = await client.post("/v1/auth/sign-in", json={"password": "my secret"})

    assert "my secret" not in response.text


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 401), (1, 413)])
async def test_body_limit(live_server, is_chunked, excess_bytes, expected_status):
    body = json.dumps({"email": "a@example.com", "password": "x"}).encode()
    body = body.ljust(MAX_BODY_BYTES + excess_bytes)

    async def stream_body():
        yield body[:10]
        yield body[10:]

    async with httpx2.AsyncClient(base_url=live_server, headers=JSON_HEADERS) as client:
        content = stream_body() if is_chunked else body
        response = await client.post("/v1/auth/sign-in", content=content)

    assert response.status_code == expected_status


async def test_each_response_has_its_own_request_id(client):
    responses = [await client.get("/v1/missing") for _ in range(2)]

    assert len({response.headers["X-Request-Id"] for response in responses}) == 2


async def test_request_log_has_the_route_template_and_no_url(client):
    with capture_logs() as logs:
        await client.get("/v1/lessons/path-secret?token=query-secret")

    assert [log["route"] for log in logs] == ["/v1/lessons/{lesson_id}"]
    assert "secret" not in str(logs)


def test_secret_log_fields_are_redacted():
    event = {"event": "sent", "session_token": "abc", "email": "a@example.com"}

    assert redact_secrets(None, "info", event) == {
        "event": "sent",
        "session_token": "[redacted]",
        "email": "[redacted]",
    }


@pytest.mark.parametrize("path", READ_PATHS)
async def test_read_takes_one_pooled_connection(client, context, create_account, path):
    account = await create_account()
    checkouts = []
    event.listen(context.engine.sync_engine, "checkout", lambda *_: checkouts.append(path))

    await client.get(path, headers=account.headers)

    assert len(checkouts) == 1
