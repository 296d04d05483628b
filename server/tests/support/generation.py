"""Fixtures for the canned model and speech server, and calls of the lessons API."""

import pytest

from dev.canned_server.app import CannedServer
from dev.settings import create_dev_settings
from tests.mocks.http_server import serve_on_loopback


@pytest.fixture
def canned_server():
    return CannedServer()


@pytest.fixture
async def canned_server_url(canned_server):
    async with serve_on_loopback(canned_server.create_app()) as base_url:
        yield f"{base_url}/v1"


@pytest.fixture
def model_settings(database_url, tmp_path, canned_server_url):
    """Settings that use the canned model, without a reserve and without the client's retries."""
    return create_dev_settings(
        database_url=database_url,
        audio_directory=tmp_path / "audio",
        model_base_url=canned_server_url,
        model_name="canned",
        model_max_retries=0,
        content_reserve_count=0,
    )


class LessonsApi:
    def __init__(self, client):
        self.client = client

    async def request_daily(self, account):
        return (await self.client.post("/v1/lessons/daily", headers=account.headers)).json()

    async def get_lesson(self, account, lesson_id):
        return (await self.client.get(f"/v1/lessons/{lesson_id}", headers=account.headers)).json()

    async def get_home_lesson(self, account):
        return (await self.client.get("/v1/home", headers=account.headers)).json()["lesson"]


@pytest.fixture
def lessons_api(client):
    return LessonsApi(client)
