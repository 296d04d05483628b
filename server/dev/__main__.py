"""The development entry point: `python -m dev`. It reads DATABASE_URL, HOST and PORT."""

import asyncio
from contextlib import suppress

import structlog
from sqlalchemy.exc import DBAPIError

from dayleaf.http_server import create_http_server
from dayleaf.jobs import JOBS
from dayleaf.logs import configure_logging
from dayleaf.scheduler import JobScheduler
from dev.app import create_dev_app
from dev.canned_server.embedding import (
    apply_canned_model,
    mount_canned_server,
    seed_content_reserve,
)
from dev.clock import AdjustableClock
from dev.database import prepare_dev_database
from dev.seed import seed_database
from dev.services import create_dev_services
from dev.settings import create_dev_settings


async def serve_dev_app() -> None:
    settings = create_dev_settings()
    is_model_canned = settings.model_base_url is None
    if is_model_canned:
        settings = apply_canned_model(settings)
    configure_logging(settings.log_level, structlog.dev.ConsoleRenderer(colors=False))
    try:
        await prepare_dev_database(settings.database_url)
    except (OSError, DBAPIError) as error:
        raise SystemExit(
            f"Cannot prepare the database: {error}\n"
            "Start PostgreSQL, or set DATABASE_URL to a role that can create databases."
        ) from None

    app = create_dev_app(settings, create_dev_services(settings, AdjustableClock()))
    await seed_database(app.state.context)
    if is_model_canned:
        mount_canned_server(app)
        await seed_content_reserve(app.state.context)
    print(f"Dayleaf dev server: http://{settings.host}:{settings.port}", flush=True)
    async with JobScheduler(app.state.context, JOBS) as app.state.scheduler:
        await create_http_server(app, settings).serve()


with suppress(KeyboardInterrupt):
    asyncio.run(serve_dev_app())
