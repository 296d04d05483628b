import pytest

from dayleaf.lessons.models import ContentSource
from dayleaf.lessons.withdrawal import propagate_withdrawals


@pytest.fixture
async def content(create_content):
    return await create_content(source=ContentSource.GENERATED)


@pytest.fixture
def send_report(client):
    def _send_report(account, target_id, target_type="lesson", reason="incorrect"):
        body = {"target_type": target_type, "target_id": str(target_id), "reason": reason}
        return client.post("/v1/reports", json=body, headers=account.headers)

    return _send_report


@pytest.fixture
def create_reader(create_account, create_lesson, clock):
    """Create an account and its copy of `content`."""

    async def _create_reader(content, *, is_verified=True):
        verified_at = clock.get_current_time() if is_verified else None
        account = await create_account(email_verified_at=verified_at)
        return account, await create_lesson(account, content=content)

    return _create_reader


@pytest.fixture
def report_content(context, create_reader, send_report):
    """Report `content` from `count` new accounts and run the job. Return accounts and lessons."""

    async def _report_content(content, count, **options):
        readers = [await create_reader(content, **options) for _ in range(count)]
        for account, lesson in readers:
            assert (await send_report(account, lesson.id)).status_code == 204
        await propagate_withdrawals(context)
        return readers

    return _report_content


@pytest.fixture
def is_withdrawn(database):
    async def _is_withdrawn(content):
        await database.refresh(content)
        return content.withdrawn_at is not None

    return _is_withdrawn
