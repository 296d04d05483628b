"""The production API entry point: `python -m dayleaf.main`."""

import asyncio

import structlog
from sqlalchemy.exc import SQLAlchemyError

from dayleaf.app import create_app
from dayleaf.context import open_production_context
from dayleaf.http_server import create_http_server
from dayleaf.lessons.stock import store_stock_contents
from dayleaf.logs import configure_logging
from dayleaf.services import create_production_services
from dayleaf.settings import load_settings


async def load_stock_catalog() -> None:
    """The API starts without its database too, and reports that through /health."""
    async with open_production_context() as context:
        try:
            await store_stock_contents(context)
        except (OSError, SQLAlchemyError):
            structlog.get_logger().exception("stock_catalog_not_stored")


def main() -> None:
    settings = load_settings()
    configure_logging(settings.log_level)
    asyncio.run(load_stock_catalog())
    app = create_app(settings, create_production_services(settings))
    structlog.get_logger().info("api_starting", host=settings.host, port=settings.port)
    create_http_server(app, settings).run()


if __name__ == "__main__":
    main()
