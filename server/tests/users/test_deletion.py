import asyncio

import pytest
from sqlalchemy import select, text

from dayleaf.database import load_metadata
from dayleaf.lessons.models import ContentSource, LessonContent
from dayleaf.lessons.on_demand import ensure_daily_lesson
from tests.support.polling import wait_until
from tests.support.sign_in import DEVICE_SETTINGS, EMAIL, get_profile_status, request_code, sign_up

# Every table that does not cascade from `users`, and why it keeps nothing of a deleted user.
INDEPENDENT_TABLES = {
    "apple_revocations": "holds only a token, until Apple has revoked it",
    "email_challenges": "delete_account removes the rows of the address",
    "league_weeks": "groups, whose members are rows of league_members",
    "leases": "claims on generation and narration work, which name no user",
    "lesson_contents": "shared between users; delete_account removes the unshared ones",
    "rate_limit_counters": "keys are hashed and expire within a day",
    "store_purchases": "user_id becomes NULL; the rest identifies only a store purchase",
    "used_nonces": "random values",
}
COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def find_cascading_table_names():
    names = {"users"}
    for table in load_metadata().sorted_tables:
        for foreign_key in table.foreign_keys:
            if foreign_key.ondelete == "CASCADE" and foreign_key.column.table.name in names:
                names.add(table.name)
    return names


async def find_tables_containing(database, values):
    names = set()
    for name in load_metadata().tables:
        rows = await database.scalars(text(f'SELECT "{name}"::text FROM "{name}"'))
        if any(value in row for row in rows for value in values):
            names.add(name)
    return names


def test_every_table_cascades_from_users_or_is_declared_independent():
    assert load_metadata().tables.keys() - find_cascading_table_names() == INDEPENDENT_TABLES.keys()


def test_every_reference_to_a_user_row_is_removed_with_it():
    cascading_names = find_cascading_table_names()
    blocking_keys = [
        str(foreign_key.parent)
        for table in load_metadata().sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name in cascading_names
        and foreign_key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_keys == []


def test_every_user_id_column_is_a_foreign_key():
    unconstrained_columns = [
        str(column)
        for table in load_metadata().sorted_tables
        for column in table.columns
        if column.name.endswith("user_id") and not column.foreign_keys
    ]

    assert unconstrained_columns == []


@pytest.fixture
async def active_account(client, create_account, complete_lesson, clock):
    account = await create_account(
        email=EMAIL, is_premium=True, email_verified_at=clock.get_current_time()
    )
    await complete_lesson(account)
    await request_code(client)
    identity = {"provider": "apple", "identity_token": EMAIL, "authorization_code": "code"}
    await client.post(
        "/v1/auth/identities/verify", json=identity | {"nonce": "n" * 32} | DEVICE_SETTINGS
    )
    return account


async def test_no_row_of_any_table_names_a_deleted_user(client, database, active_account):
    user = active_account.user
    personal_values = [str(user.id), user.email, user.display_name, user.friend_code]
    tables_before = await find_tables_containing(database, personal_values)

    response = await client.delete("/v1/me", headers=active_account.headers)

    assert response.status_code == 204
    assert tables_before >= {
        "attempts",
        "email_challenges",
        "identity_links",
        "lessons",
        "sessions",
    }
    assert await find_tables_containing(database, personal_values) == set()


async def test_deletion_signs_out_only_that_account(client, active_account, create_account):
    other_account = await create_account()

    await client.delete("/v1/me", headers=active_account.headers)

    assert await get_profile_status(client, active_account.headers) == 401
    assert await get_profile_status(client, other_account.headers) == 200


async def test_deleted_address_can_sign_up_again(client, active_account):
    await client.delete("/v1/me", headers=active_account.headers)

    assert (await sign_up(client)).json()["user"]["topic_keys"] == []


async def test_only_unshared_generated_content_is_deleted(
    client, database, create_account, create_content, create_lesson
):
    account, other_account = await create_account(), await create_account()
    stock = await create_content(title="stock")
    shared, unshared, _ = [
        await create_content(source=ContentSource.GENERATED, title=title)
        for title in ["shared", "unshared", "unused"]
    ]
    for content in [stock, shared, unshared]:
        await create_lesson(account, content=content, kind="extra")
    await create_lesson(other_account, content=shared)

    await client.delete("/v1/me", headers=account.headers)

    assert set(await database.scalars(select(LessonContent.title))) == {"stock", "shared", "unused"}


async def test_content_that_is_being_copied_for_another_user_is_kept(
    client, context, database, clock, create_account, create_content, create_lesson
):
    account, other_account = await create_account(), await create_account()
    content = await create_content(source=ContentSource.GENERATED)
    await create_lesson(account, content=content)

    async with context.session_factory.begin() as copying_session:
        await ensure_daily_lesson(
            copying_session, other_account.user, clock.get_current_time(), can_generate=True
        )
        deletion = asyncio.create_task(client.delete("/v1/me", headers=account.headers))
        await wait_until(lambda: database.scalar(COUNT_LOCK_WAITS))
    (await deletion).raise_for_status()

    assert await database.scalar(select(LessonContent.id)) == content.id
