"""The production application, plus the /dev routes and CORS for the browser preview."""

from ipaddress import ip_address

from fastapi import Depends, FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware

from dayleaf.app import create_api
from dayleaf.context import AppContext
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.services import Services
from dayleaf.settings import Settings
from dev.mailbox import router as mailbox_router
from dev.push import router as push_router
from dev.router import router as control_router

DEV_ROUTERS = [
    control_router,
    mailbox_router,
    push_router,
]

# Loopback and private IPv4 origins, from which the browser preview is served.
PREVIEW_ORIGIN_PATTERN = (
    r"https?://(localhost|\[::1\]"
    r"|(127|10)(\.\d+){3}|192\.168(\.\d+){2}|172\.(1[6-9]|2\d|3[01])(\.\d+){2})(:\d+)?"
)


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ApiError(ErrorCode.FORBIDDEN, "/dev routes answer loopback clients only")


def create_dev_api() -> FastAPI:
    """Return the routes without a context."""
    app = create_api()
    for router in DEV_ROUTERS:
        app.include_router(
            router, dependencies=[Depends(require_loopback_client)], include_in_schema=False
        )
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "X-Request-Id"],
    )
    return app


def create_dev_app(settings: Settings, services: Services) -> FastAPI:
    app = create_dev_api()
    app.state.context = AppContext(settings, services)
    return app
