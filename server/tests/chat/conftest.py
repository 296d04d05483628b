import pytest


@pytest.fixture
def settings(model_settings):
    return model_settings


@pytest.fixture
async def account(create_account):
    return await create_account(is_premium=True)


@pytest.fixture
async def lesson(account, create_content, create_lesson):
    body = "Romans built roads. Ditches drained the rain. Gravel filled the bed."
    return await create_lesson(account, content=await create_content(body=body))


@pytest.fixture
def messages_path(lesson):
    return f"/v1/lessons/{lesson.id}/messages"


@pytest.fixture
def ask_question(client, account, messages_path):
    async def _ask_question(text="What drained the rain?", **fields):
        body = {"text": text} | fields
        return await client.post(messages_path, json=body, headers=account.headers)

    return _ask_question


@pytest.fixture
def get_chat(client, account, messages_path):
    async def _get_chat():
        return (await client.get(messages_path, headers=account.headers)).json()

    return _get_chat
