"""The production API entry point: `python -m dayleaf.main`."""

import structlog

from dayleaf.app import create_app
from dayleaf.http_server import create_http_server
from dayleaf.logs import configure_logging
from dayleaf.services import create_production_services
from dayleaf.settings import load_settings


def main() -> None:
    settings = load_settings()
    configure_logging(settings.log_level)
    app = create_app(settings, create_production_services(settings))
    structlog.get_logger().info("api_starting", host=settings.host, port=settings.port)
    create_http_server(app, settings.host, settings.port).run()


if __name__ == "__main__":
    main()
