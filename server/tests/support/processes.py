"""Runs the production entry points as child processes."""

import asyncio
import os
import socket
import sys
from contextlib import suppress
from pathlib import Path

import httpx2
import psutil
import pytest

from dayleaf.settings import Settings
from dev.settings import DEV_DEFAULTS
from tests.support.polling import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
# Reached only by a failing test, so it is sized for the slowest machine.
PROCESS_TIMEOUT_SECONDS = 180


def build_environment(settings):
    """Return this process's environment with `settings` as the only application settings."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields and name != "PYTHONPATH"
    }
    return inherited | {name.upper(): str(value) for name, value in settings.items()}


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ServerProcess:
    def __init__(self, module, settings, directory=SERVER_DIRECTORY):
        self.module = module
        self.settings = settings
        self.directory = directory
        self.process = None
        self.log_lines = []

    async def start(self):
        self.log_lines = []
        self.process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", self.module),
            cwd=self.directory,
            env=build_environment(self.settings),
            stdout=asyncio.subprocess.PIPE,
            stderr=asyncio.subprocess.STDOUT,
            limit=1 << 20,
        )
        self._log_reader = asyncio.create_task(self._read_log())

    async def kill(self):
        if self.process is None:
            return
        with suppress(ProcessLookupError):
            self.process.kill()
        await self.process.wait()
        await self._log_reader

    async def terminate(self):
        """Send SIGTERM and return the exit code."""
        self.process.terminate()
        return await asyncio.wait_for(self.process.wait(), PROCESS_TIMEOUT_SECONDS)

    async def wait_until(self, predicate):
        """Fail at once if the process exits before `predicate` holds."""

        def check_predicate():
            assert self.process.returncode is None, f"{self.module} exited"
            return predicate()

        await wait_until(check_predicate, PROCESS_TIMEOUT_SECONDS, interval_seconds=0.2)

    async def wait_for_log(self, event):
        await self.wait_until(lambda: any(event in line for line in self.log_lines))

    async def _read_log(self):
        async for line in self.process.stdout:
            self.log_lines.append(line.decode())
            if b'"event": "request"' not in line:
                sys.stderr.write(f"[{self.module}] {line.decode()}")


class ApiProcess(ServerProcess):
    def __init__(self, settings, directory=SERVER_DIRECTORY):
        super().__init__("dayleaf.main", settings, directory)
        self.client = httpx2.AsyncClient(timeout=PROCESS_TIMEOUT_SECONDS, trust_env=False)
        self.is_listening = asyncio.Event()

    async def start(self):
        port = find_free_port()
        self.settings = self.settings | {"port": port}
        await super().start()
        process = psutil.Process(self.process.pid)
        await self.wait_until(
            lambda: any(item.status == psutil.CONN_LISTEN for item in process.net_connections())
        )
        self.client.base_url = f"http://127.0.0.1:{port}"
        self.is_listening.set()

    async def kill(self):
        self.is_listening.clear()
        await super().kill()


@pytest.fixture
def process_settings(database_url, tmp_path):
    return {
        name: value for name, value in DEV_DEFAULTS.items() if name != "database_timeout_seconds"
    } | {"database_url": database_url, "audio_directory": tmp_path / "audio"}


@pytest.fixture
async def start_worker(process_settings):
    """Start a worker without waiting for it. Keyword arguments override its settings."""
    workers = []

    async def _start_worker(module="dayleaf.worker", directory=SERVER_DIRECTORY, **settings):
        workers.append(worker := ServerProcess(module, process_settings | settings, directory))
        await worker.start()
        return worker

    yield _start_worker
    for worker in workers:
        await worker.kill()


@pytest.fixture
async def start_api(process_settings):
    """Start an API and wait until it listens. Keyword arguments override its settings."""
    apis = []

    async def _start_api(directory=SERVER_DIRECTORY, **settings):
        apis.append(api := ApiProcess(process_settings | settings, directory))
        await api.start()
        return api

    yield _start_api
    for api in apis:
        await api.kill()
        await api.client.aclose()
