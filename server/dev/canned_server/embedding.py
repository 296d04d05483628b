"""Serves the canned model from the dev server, which then calls it over HTTP."""

from fastapi import Depends, FastAPI

from dayleaf.context import AppContext
from dayleaf.generation.catalog import load_catalog
from dayleaf.lessons.models import ContentSource
from dayleaf.lessons.stock import insert_contents
from dayleaf.settings import Settings
from dev.app import require_loopback_client
from dev.canned_server.app import CannedServer

URL_PREFIX = "/dev/model"


def apply_canned_model(settings: Settings) -> Settings:
    base_url = f"http://127.0.0.1:{settings.port}{URL_PREFIX}/v1"
    return settings.model_copy(update={"model_base_url": base_url, "model_name": "canned"})


def mount_canned_server(app: FastAPI) -> None:
    app.include_router(
        CannedServer().router,
        prefix=URL_PREFIX,
        dependencies=[Depends(require_loopback_client)],
        include_in_schema=False,
    )


async def seed_content_reserve(context: AppContext) -> None:
    """Store the catalog as generated contents, as a worker would have after running a while."""
    if context.settings.content_reserve_count == 0:
        return
    async with context.session_factory.begin() as database:
        await insert_contents(database, context.services, ContentSource.GENERATED, load_catalog())
