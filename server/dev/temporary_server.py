"""Runs the dev server on a temporary database and audio directory until standard input closes."""

import asyncio
import os
import sys
from tempfile import TemporaryDirectory

from dev.database import create_temporary_database


async def serve_until_input_closes(audio_directory: str) -> None:
    async with create_temporary_database(has_schema=False) as database_url:
        environment = os.environ | {
            "DATABASE_URL": database_url,
            "AUDIO_DIRECTORY": audio_directory,
        }
        server = await asyncio.create_subprocess_exec(sys.executable, "-m", "dev", env=environment)
        input_closed = asyncio.Event()
        asyncio.get_running_loop().add_reader(sys.stdin, input_closed.set)
        await asyncio.wait(
            [asyncio.create_task(input_closed.wait()), asyncio.create_task(server.wait())],
            return_when=asyncio.FIRST_COMPLETED,
        )
        asyncio.get_running_loop().remove_reader(sys.stdin)
        if server.returncode is None:
            server.terminate()
            await server.wait()


with TemporaryDirectory() as temporary_directory:
    asyncio.run(serve_until_input_closes(temporary_directory))
