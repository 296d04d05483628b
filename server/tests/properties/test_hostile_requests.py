"""Every route is read from the application, so a new one is covered without an edit here."""

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from dayleaf.app import create_api
from tests.properties.hostile_values import RANDOM_JSON, RANDOM_TEXTS, TEXTS, list_hostile_values
from tests.properties.operations import JSON_TYPE, OPERATIONS, encode_form

OPERATIONS_WITH_FIELDS = [operation for operation in OPERATIONS if operation.fields]
MALFORMED_BODIES = [
    (JSON_TYPE, b""),
    (JSON_TYPE, b"null"),
    (JSON_TYPE, b'{"a": "\xff"}'),
    (JSON_TYPE, b"[" * 20_000),
    (JSON_TYPE, b"9" * 5000),
    (JSON_TYPE, b'{"signedPayload": "\\ud800"}'),
    ("text/plain", b"\xff\x00"),
    ("application/x-www-form-urlencoded", b"%ff=%00&&=&email=%"),
    ("multipart/form-data", b"--"),
    ("multipart/form-data; boundary=a", b"--a\r\n\xff\r\n\r\n--a--"),
    (
        "multipart/form-data; boundary=a",
        b'--a\r\nContent-Disposition: form-data; name="email"; filename="a"\r\n\r\na\r\n--a--',
    ),
]
HOSTILE_HEADERS = [
    {"Authorization": b"Bearer \xff\xfe"},
    {"Authorization": b"Bearer e30.e30."},
    {"Accept-Language": b"\xff;q=nan,;q=,-,*;q=1e999", "Range": b"bytes=9-1,\xff"},
]


def is_server_error(response):
    return response.status_code >= 500


def list_hostile_overrides(operation):
    """Change one field at a time, so that validation of the others lets the value through."""
    return [
        variant | {name: value}
        for name, field in operation.fields.items()
        for variant in ([{}] if "enum" in field.schema else operation.list_variants())
        for value in list_hostile_values(name, field)
    ]


def test_every_published_operation_is_covered():
    paths = create_api().openapi()["paths"].values()
    published_names = {operation["operationId"] for path in paths for operation in path.values()}

    assert published_names <= {operation.name for operation in OPERATIONS}


async def test_valid_values_reach_every_route(iterate_operations, call_operation):
    """On a failure, add the new field to `build_examples`; hostile values must get this far."""
    failures = {}
    async for operation, learner in iterate_operations(OPERATIONS):
        response = await call_operation(operation, learner)
        is_invalid = response.status_code == 422 and '"invalid_request"' in response.text
        if is_server_error(response) or (is_invalid and operation.media_type):
            failures[operation.name] = response.text

    assert failures == {}


async def test_no_hostile_field_value_causes_a_server_error(iterate_operations, call_operation):
    failures = []
    async for operation, learner in iterate_operations(OPERATIONS_WITH_FIELDS):
        for overrides in list_hostile_overrides(operation):
            if is_server_error(await call_operation(operation, learner, **overrides)):
                failures.append(f"{operation.name}: {overrides!a:.120}")

    assert failures == []


async def test_no_malformed_body_causes_a_server_error(client, iterate_operations, send_request):
    operations = [item for item in OPERATIONS_WITH_FIELDS if item.method not in ("GET", "DELETE")]
    failures = []
    async for operation, learner in iterate_operations(operations):
        url = operation.build_request(client, learner.build_valid_values(operation), {}).url
        for media_type, body in MALFORMED_BODIES:
            headers = learner.account.headers | {"Content-Type": media_type}
            request = client.build_request(operation.method, url, headers=headers, content=body)
            if is_server_error(await send_request(request)):
                failures.append(f"{operation.name}: {media_type} {body[:40]}")

    assert failures == []


async def test_no_hostile_header_causes_a_server_error(client, create_learner, send_request):
    learner = await create_learner()
    failures = []
    for operation in OPERATIONS:
        for headers in HOSTILE_HEADERS:
            values = learner.build_valid_values(operation)
            if is_server_error(
                await send_request(operation.build_request(client, values, headers))
            ):
                failures.append(f"{operation.name}: {headers}")

    assert failures == []


async def test_no_hostile_page_language_causes_a_server_error(client):
    """Pages read `lang` without declaring it, so no schema lists it."""
    responses = [await client.get(f"/privacy?{encode_form({'lang': text})}") for text in TEXTS]

    assert {response.status_code for response in responses} == {200}


@pytest.fixture
async def learner(create_learner):
    return await create_learner()


@settings(
    max_examples=100,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
@given(data=strategies.data())
async def test_no_combination_of_values_causes_a_server_error(learner, call_operation, data):
    operation = data.draw(strategies.sampled_from(OPERATIONS_WITH_FIELDS))
    value_strategies = {
        name: strategies.sampled_from(list_hostile_values(name, field)) | RANDOM_TEXTS | RANDOM_JSON
        for name, field in operation.fields.items()
    }
    overrides = data.draw(strategies.fixed_dictionaries({}, optional=value_strategies))

    assert not is_server_error(await call_operation(operation, learner, **overrides))
