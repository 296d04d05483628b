"""Sends each id of another user's rows in each id field of each route."""

import re
from dataclasses import dataclass
from uuid import uuid4

import pytest
from sqlalchemy import delete, text

from dayleaf.database import load_metadata
from dayleaf.users.models import User
from tests.properties.operations import OPERATIONS
from tests.support.factories import QUESTIONS

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
PRIVATE_TEXT = "confidential"
# Their rows belong to no user, and any request may change them.
SHARED_TABLES = {"league_weeks", "lesson_contents", "rate_limit_counters"}
SELECT_ALL_ROWS = text(
    " UNION ALL ".join(
        f'SELECT \'{name}\', "{name}"::text FROM "{name}"'
        for name in sorted(load_metadata().tables.keys() - SHARED_TABLES)
    )
)


@dataclass
class Victim:
    rows: set
    # One id for each table. A user id is not private, because leagues show it.
    private_ids: set
    user_id: str
    private_texts: set


async def load_rows(database):
    return set(map(tuple, await database.execute(SELECT_ALL_ROWS)))


@pytest.fixture
async def victim(client, database, create_learner, create_account, create_content, friends_api):
    content = await create_content(
        title=PRIVATE_TEXT,
        topic_key="space",
        questions=[question | {"prompt": PRIVATE_TEXT} for question in QUESTIONS],
    )
    learner = await create_learner(content, email=f"{PRIVATE_TEXT}@example.com")
    account, lesson_id = learner.account, learner.examples["lesson_id"]
    friend, requester, addressee, blocked = [await create_account() for _ in range(4)]
    await friends_api.create_friendship(account, friend)
    responses = [
        await friends_api.save_device_token(account, PRIVATE_TEXT),
        await friends_api.send_cheer(friend, account),
        await friends_api.block_user(account, blocked),
        incoming_request := await friends_api.send_request(requester, account),
        outgoing_request := await friends_api.send_request(account, addressee),
        reply := await client.post(
            f"/v1/lessons/{lesson_id}/messages",
            json={"id": str(uuid4()), "text": f"Is this {PRIVATE_TEXT}?"},
            headers=account.headers,
        ),
    ]
    assert all(response.is_success for response in responses)

    rows = await load_rows(database)
    ids_by_table = {
        table.name: await database.scalar(table.select().with_only_columns(table.c.id).limit(1))
        for table in load_metadata().sorted_tables
        if "id" in table.c and table.name not in SHARED_TABLES | {"users"}
    }
    private_ids = {
        *(str(row_id) for row_id in ids_by_table.values() if row_id),
        *UUID_PATTERN.findall(reply.text),
        incoming_request.json()["id"],
        outgoing_request.json()["id"],
    }
    return Victim(rows, private_ids, str(account.id), {PRIVATE_TEXT, account.user.friend_code})


def find_references(rows, row_ids):
    return [(table, row) for table, row in rows if any(row_id in row for row_id in row_ids)]


def list_overrides(operation, foreign_ids):
    return [{}] + [
        variant | {name: foreign_id}
        for name, field in operation.fields.items()
        if field.schema.get("format") == "uuid"
        for foreign_id in sorted(foreign_ids)
        for variant in operation.list_variants()
    ]


async def test_foreign_ids_cause_no_leak_no_change_and_no_server_error(
    database, victim, create_learner, call_operation
):
    for operation in OPERATIONS:
        learner = await create_learner()
        for overrides in list_overrides(operation, {victim.user_id, *victim.private_ids}):
            response = await call_operation(operation, learner, **overrides)
            secrets = victim.private_texts | (victim.private_ids - set(overrides.values()))
            request = f"{operation.name} with {overrides}"

            assert response.status_code < 500, request
            assert [secret for secret in secrets if secret in response.text] == [], request
        rows = await load_rows(database)
        await database.execute(delete(User).where(User.id == learner.account.id))

        assert victim.rows - rows == set(), operation.name
        # A client chooses the `id` of a row that it creates, so there any value may be stored.
        if "id" not in operation.fields:
            assert find_references(rows - victim.rows, victim.private_ids) == [], operation.name
