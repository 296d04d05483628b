"""Child processes use the system clock, so the factories start from it too."""

import asyncio
import os
from datetime import UTC, datetime
from functools import partial
from pathlib import Path

import pytest
from sqlalchemy import make_url

from tests.mocks.tcp_proxy import serve_tcp_proxy
from tests.support.application import FrozenClock

# Where asyncpg looks for the socket when the URL names no host.
SOCKET_DIRECTORIES = ["/run/postgresql", "/var/run/postgresql", "/tmp", "/private/tmp"]


@pytest.fixture
def clock():
    return FrozenClock(datetime.now(UTC))


def create_database_connector(url):
    host = url.host or url.query.get("host") or os.environ.get("PGHOST")
    port = int(url.port or url.query.get("port") or os.environ.get("PGPORT") or 5432)
    if host and not host.startswith("/"):
        return partial(asyncio.open_connection, host, port)
    directories = [host] if host else SOCKET_DIRECTORIES
    paths = [Path(directory, f".s.PGSQL.{port}") for directory in directories]
    return partial(asyncio.open_unix_connection, next(filter(Path.exists, paths)))


@pytest.fixture
async def database_proxy(database_url):
    async with serve_tcp_proxy(create_database_connector(make_url(database_url))) as proxy:
        yield proxy


@pytest.fixture
def proxied_database_url(database_url, database_proxy):
    url = make_url(database_url).difference_update_query(["host", "port"])
    return url.set(host="127.0.0.1", port=database_proxy.port).render_as_string(False)
