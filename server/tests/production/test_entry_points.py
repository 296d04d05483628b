"""Follows docs/deployment.md on an empty database, in a copy of the server without dev/."""

import asyncio
import io
import json
import re
import secrets
import shutil
import sys
from datetime import UTC, datetime
from types import SimpleNamespace
from uuid import uuid4

import pytest
import soundfile

from dev.app import DEV_ROUTERS
from dev.canned_server.embedding import URL_PREFIX as CANNED_MODEL_PREFIX
from dev.database import create_temporary_database
from tests.mocks.smtp_listener import run_smtp_listener
from tests.production.documentation import PROJECT_DIRECTORY, list_required_variables
from tests.support.processes import PROCESS_TIMEOUT_SECONDS, SERVER_DIRECTORY, build_environment
from tests.support.running_api import open_daily_lesson, wait_for_lesson
from tests.support.sign_in import get_session_headers, request_code, sign_in, verify_code


@pytest.fixture
def smtp(tmp_path):
    with run_smtp_listener(tmp_path) as listener:
        yield listener


@pytest.fixture
async def process_settings(tmp_path, smtp):
    async with create_temporary_database(has_schema=False) as database_url:
        values = {
            "DATABASE_URL": database_url,
            "PUBLIC_URL": "https://dayleaf.example.com",
            "SESSION_SECRET": secrets.token_urlsafe(48),
            "AUDIO_DIRECTORY": tmp_path / "audio",
            "SMTP_HOST": smtp.options.host,
            "MAIL_SENDER": smtp.options.sender,
            "OPERATOR_NAME": "Example Ltd",
            "SUPPORT_EMAIL": "support@example.com",
        }
        required = {name: values[name] for name in list_required_variables()}
        yield required | {"SMTP_PORT": smtp.options.port, "SMTP_SECURITY": "none"}


@pytest.fixture
async def release_directory(tmp_path, process_settings):
    """The shipped files, with their migrations applied."""
    directory = tmp_path / "release"
    for name in ["dayleaf", "migrations"]:
        shutil.copytree(SERVER_DIRECTORY / name, directory / name)
    shutil.copy(SERVER_DIRECTORY / "alembic.ini", directory)
    migration = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "alembic", "upgrade", "head"),
        cwd=directory,
        env=build_environment(process_settings),
    )
    assert await migration.wait() == 0
    return directory


async def sign_in_by_mail(client, smtp):
    await request_code(client)
    delivery = await asyncio.wait_for(
        asyncio.to_thread(smtp.read_delivery), PROCESS_TIMEOUT_SECONDS
    )
    code = re.search(r"\d{6}", delivery["message"]["Subject"])[0]
    return SimpleNamespace(headers=get_session_headers(await verify_code(client, code)))


async def test_new_user_completes_the_daily_loop_with_audio(
    release_directory, start_api, start_worker, smtp
):
    _, api = await asyncio.gather(
        start_worker(directory=release_directory), start_api(directory=release_directory)
    )
    account = await sign_in_by_mail(api.client, smtp)
    await api.client.patch("/v1/me", json={"topic_keys": ["space"]}, headers=account.headers)

    lesson_id = (await open_daily_lesson(api, account))["id"]
    lesson = await wait_for_lesson(api, account, lesson_id, audio_status="ready")
    audio = await api.client.get(lesson["audio_url"])
    attempt = {
        "id": str(uuid4()),
        "lesson_id": lesson_id,
        "answers": [question["correct_index"] for question in lesson["questions"]],
        "completed_at": datetime.now(UTC).isoformat(),
        "timezone": "UTC",
    }
    result = await api.client.post("/v1/attempts", json=attempt, headers=account.headers)
    home = await api.client.get("/v1/home", headers=account.headers)

    assert soundfile.info(io.BytesIO(audio.content)).duration > 60
    assert result.json()["correct_count"] == len(lesson["questions"])
    assert home.json()["streak"]["current"] == 1


async def test_no_dev_route_or_test_login_exists(release_directory, start_api):
    api = await start_api(directory=release_directory)
    paths = [route.path for router in DEV_ROUTERS for route in router.routes]
    paths += [f"{CANNED_MODEL_PREFIX}/fault", "/docs", "/openapi.json"]
    logins = json.loads((PROJECT_DIRECTORY / "dev" / "test-logins.json").read_text()).values()

    # A route with another method would answer 405.
    route_statuses = {(await api.client.get(path)).status_code for path in paths}
    sign_in_statuses = {
        (await sign_in(api.client, login["password"], login["email"])).status_code
        for login in logins
    }

    assert (route_statuses, sign_in_statuses) == ({404}, {401})
