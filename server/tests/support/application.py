"""Fixtures for the database, the clock and the running application."""

import asyncio
from datetime import UTC, datetime

import httpx2
import pytest
from sqlalchemy import event, make_url
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import State

from dayleaf.context import AppContext
from dayleaf.database import create_engine, load_metadata
from dev.app import create_dev_api
from dev.database import connect_database, create_temporary_database
from dev.services import create_dev_services
from dev.settings import create_dev_settings
from tests.mocks.http_server import serve_on_loopback

# A Wednesday.
START_TIME = datetime(2027, 3, 10, 12, tzinfo=UTC)


class FrozenClock:
    def __init__(self, current_time=START_TIME):
        self.current_time = current_time

    def get_current_time(self):
        return self.current_time

    def set_time(self, current_time):
        self.current_time = current_time.astimezone(UTC)

    def advance(self, duration):
        self.current_time += duration


@pytest.fixture(scope="session")
def session_database_url():
    """One database for each pytest process."""
    database = create_temporary_database()
    loop = asyncio.new_event_loop()
    url = loop.run_until_complete(database.__aenter__())
    loop.run_until_complete(disable_synchronous_commit(url))
    yield url
    loop.run_until_complete(database.__aexit__(None, None, None))
    loop.close()


async def disable_synchronous_commit(database_url):
    url = make_url(database_url)
    async with connect_database(url) as connection:
        await connection.exec_driver_sql(
            f"ALTER DATABASE {url.database} SET synchronous_commit=off"
        )


@pytest.fixture
async def database_engine(session_database_url):
    engine = create_engine(session_database_url, pool_size=3, isolation_level="AUTOCOMMIT")
    yield engine
    deletions = "".join(
        f'DELETE FROM "{table.name}";' for table in reversed(load_metadata().sorted_tables)
    )
    async with engine.connect() as connection:
        await connection.exec_driver_sql(f"DO $$ BEGIN {deletions} END $$")
    await engine.dispose()


@pytest.fixture
def database_url(session_database_url, database_engine):
    """The URL of a database that is emptied after the test."""
    return session_database_url


@pytest.fixture
async def database(database_engine):
    """An autocommit session. Its queries always return current values."""
    async with AsyncSession(database_engine, expire_on_commit=False) as session:

        @event.listens_for(session.sync_session, "do_orm_execute")
        def refresh_loaded_objects(state):
            if state.is_select:
                state.update_execution_options(populate_existing=True)

        yield session


@pytest.fixture
def clock():
    return FrozenClock()


@pytest.fixture
def settings(database_url, tmp_path):
    return create_dev_settings(database_url=database_url, audio_directory=tmp_path / "audio")


@pytest.fixture
def services(settings, clock):
    return create_dev_services(settings, clock)


@pytest.fixture(scope="session")
def session_api():
    """Built once, because FastAPI takes longer to prepare the routes than most tests run."""
    return create_dev_api()


@pytest.fixture
async def app(session_api, settings, services):
    """The API with a context of its own. Routes that the test adds are removed afterwards."""
    routes = list(session_api.routes)
    session_api.state = State({"context": AppContext(settings, services)})
    async with session_api.router.lifespan_context(session_api):
        yield session_api
    session_api.routes[:] = routes


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def client(app):
    transport = httpx2.ASGITransport(app)
    async with httpx2.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


@pytest.fixture
async def live_server(app):
    """The base URL of `app`, served on loopback."""
    async with serve_on_loopback(app) as base_url:
        yield base_url


@pytest.fixture
def statements(context):
    """The SQL statements that the application has run, without BEGIN and COMMIT."""
    executed = []
    for engine in (context.engine, context.autocommit_engine):

        @event.listens_for(engine.sync_engine, "before_cursor_execute")
        def record_statement(_connection, _cursor, statement, *_arguments):
            executed.append(statement)

    return executed
