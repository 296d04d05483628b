from argparse import ArgumentParser
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from dayleaf.lessons.withdrawal import propagate_withdrawals
from dayleaf.reports.command import add_arguments, run_action
from dayleaf.reports.models import Report


@pytest.fixture
def run_moderation(context, capsys):
    """Run the command and the job, and return what the command printed."""
    parser = ArgumentParser()
    add_arguments(parser)

    async def _run_moderation(*arguments, expected_status=0):
        capsys.readouterr()
        status = await run_action(context, parser.parse_args([str(item) for item in arguments]))
        assert status == expected_status
        await propagate_withdrawals(context)
        return "".join(capsys.readouterr())

    return _run_moderation


@pytest.fixture
async def reported_account(client, create_account):
    reporter, account = await create_account(), await create_account(display_name="Rude\x1b[2J")
    body = {"reason": "offensive_name"}
    await client.post(f"/v1/users/{account.id}/reports", json=body, headers=reporter.headers)
    return account


async def test_list_names_reported_contents_and_users(
    content, report_content, reported_account, run_moderation
):
    await report_content(content, 3)

    output = await run_moderation("list")

    assert f"content {content.id}  generated  en  withdrawn" in output
    assert f"user {reported_account.id}  'Rude\\x1b[2J'" in output


async def test_show_prints_the_text_and_the_quiz(content, run_moderation):
    output = await run_moderation("show", content.id)

    assert content.body.split("\n\n")[0] in output
    assert "Question 4?" in output


async def test_withdraw_works_on_stock_and_resolves_its_reports(
    create_content, report_content, run_moderation, is_withdrawn
):
    stock = await create_content()
    await report_content(stock, 1)

    await run_moderation("withdraw", stock.id)

    assert await is_withdrawn(stock)
    assert await run_moderation("list") == "No reports.\n"


async def test_restore_returns_the_questions_to_review(
    client, content, create_reader, complete_lesson, run_moderation, clock
):
    account, lesson = await create_reader(content)
    await complete_lesson(account, lesson)
    await run_moderation("withdraw", content.id)
    clock.advance(timedelta(days=1))

    await run_moderation("restore", content.id)

    assert len((await client.get("/v1/review", headers=account.headers)).json()["questions"]) == 3


async def test_only_new_reporters_can_withdraw_a_restored_content(
    content, report_content, send_report, run_moderation, is_withdrawn
):
    readers = await report_content(content, 3)
    await run_moderation("restore", content.id)

    for account, lesson in readers:
        await send_report(account, lesson.id)
    assert not await is_withdrawn(content)

    await report_content(content, 3)
    assert await is_withdrawn(content)


async def test_reset_name_renames_the_user(client, reported_account, run_moderation):
    output = await run_moderation("reset-name", reported_account.id)

    profile = (await client.get("/v1/me", headers=reported_account.headers)).json()
    assert "Rude" not in profile["display_name"]
    assert profile["display_name"] in output


async def test_dismissed_report_is_listed_only_with_all(reported_account, run_moderation, database):
    report_id = await database.scalar(select(Report.id))

    await run_moderation("dismiss", report_id)

    assert str(report_id) not in await run_moderation("list")
    assert str(report_id) in await run_moderation("list", "--all")


@pytest.mark.parametrize("action", ["show", "withdraw", "restore", "reset-name", "dismiss"])
async def test_unknown_id_fails_with_a_message(run_moderation, action):
    assert "does not exist" in await run_moderation(action, uuid4(), expected_status=1)
