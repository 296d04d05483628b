import re

import pytest

from dayleaf.database import load_metadata
from dayleaf.export.router import EXPORT_LIMIT
from dayleaf.export.tables import EXPORTED_TABLES

# Every table that is not exported, and why.
EXCLUDED_TABLES = {
    "apple_revocations": "holds only a token, and names no user",
    "leases": "claims on background work, which name no user",
    "lesson_contents": "shared between users; the user's copies are in lessons",
    "push_deliveries": "a short-lived queue of rows that are in cheers",
    "rate_limit_counters": "keys are hashed and expire within a day",
    "used_nonces": "random values",
}
SECRET_COLUMN_NAME = re.compile("hash|token|secret|password|nonce|purchase_id")


@pytest.fixture
def export_data(client):
    return lambda account: client.post("/v1/me/exports", headers=account.headers)


def test_every_table_is_exported_or_excluded_by_name():
    exported_names = {table.model.__tablename__ for table in EXPORTED_TABLES}

    assert load_metadata().tables.keys() - exported_names == EXCLUDED_TABLES.keys()


def test_no_exported_column_is_named_like_a_secret():
    secret_columns = [
        str(column)
        for table in EXPORTED_TABLES
        for column in table.model.__table__.columns
        if SECRET_COLUMN_NAME.search(column.name) and column.name not in table.omitted_column_names
    ]

    assert secret_columns == []


async def test_export_holds_the_profile_and_the_history(
    create_account, create_lesson, complete_lesson, export_data
):
    account = await create_account(display_name="נועה")
    lesson = await create_lesson(account)
    await complete_lesson(account, lesson, answers=[0, 1, 2, 3])

    export = (await export_data(account)).json()

    assert [row["display_name"] for row in export["users"]] == ["נועה"]
    assert [row["body"] for row in export["lessons"]] == [lesson.body]
    assert [row["answers"] for row in export["attempts"]] == [[0, 1, 2, 3]]
    assert (len(export["quiz_questions"]), len(export["review_items"])) == (4, 4)
    assert export["blocks"] == []


async def test_export_leaves_out_the_password_hash(create_account, export_data):
    account = await create_account(password_hash="$argon2id$stored")

    assert "argon2id" not in (await export_data(account)).text


async def test_other_users_activity_does_not_change_the_export(
    client, create_account, complete_lesson, export_data
):
    account = await create_account()
    await complete_lesson(account)
    export_before = (await export_data(account)).json()

    other_account = await create_account(is_premium=True)
    await complete_lesson(other_account)
    for method, path, body in [
        ("POST", f"/v1/users/{account.id}/reports", {"reason": "impersonation"}),
        ("PUT", f"/v1/blocks/{account.id}", None),
    ]:
        response = await client.request(method, path, json=body, headers=other_account.headers)
        assert response.is_success

    assert (await export_data(account)).json() == export_before


async def test_friend_appears_by_id_and_not_by_address(ada, ben, friendship, export_data):
    text = (await export_data(ada)).text

    assert str(ben.id) in text
    assert ben.user.email not in text


async def test_exports_are_rate_limited(create_account, export_data):
    account = await create_account()

    statuses = [(await export_data(account)).status_code for _ in range(EXPORT_LIMIT.max_count + 1)]

    assert statuses == [200] * EXPORT_LIMIT.max_count + [429]
