"""Assembles the API from its features."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI

from dayleaf.attempts.router import router as attempts_router
from dayleaf.auth.router import router as auth_router
from dayleaf.billing.router import router as billing_router
from dayleaf.chat.router import router as chat_router
from dayleaf.context import AppContext
from dayleaf.error_handlers import add_error_handlers
from dayleaf.errors import ErrorResponse
from dayleaf.events.listener import run_event_listener
from dayleaf.events.router import router as events_router
from dayleaf.export.router import router as export_router
from dayleaf.extra_lessons.router import router as extra_lessons_router
from dayleaf.friends.pages import router as invitation_router
from dayleaf.friends.router import router as friends_router
from dayleaf.health import router as health_router
from dayleaf.home.router import router as home_router
from dayleaf.leagues.router import router as leagues_router
from dayleaf.lessons.router import router as lessons_router
from dayleaf.library.router import router as library_router
from dayleaf.middleware import BodyLimitMiddleware, RequestLogMiddleware
from dayleaf.narration.router import router as audio_router
from dayleaf.notifications.router import router as notifications_router
from dayleaf.progress.router import router as progress_router
from dayleaf.reports.router import router as reports_router
from dayleaf.review.router import router as review_router
from dayleaf.services import Services
from dayleaf.settings import Settings
from dayleaf.users.router import router as users_router
from dayleaf.web.app_links import router as app_links_router
from dayleaf.web.deletion_router import router as deletion_pages_router
from dayleaf.web.router import router as pages_router

ROUTERS = [
    home_router,
    lessons_router,
    extra_lessons_router,
    chat_router,
    audio_router,
    attempts_router,
    leagues_router,
    progress_router,
    library_router,
    review_router,
    export_router,
    users_router,
    auth_router,
    billing_router,
    friends_router,
    invitation_router,
    notifications_router,
    reports_router,
    events_router,
    health_router,
    pages_router,
    deletion_pages_router,
    app_links_router,
]


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with aclosing(app.state.context), run_event_listener(app):
        yield


def create_api() -> FastAPI:
    """Return the routes without a context, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Dayleaf API",
        version="1.0.0",
        openapi_url=None,
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse, "description": "The request was refused."}},
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.context = AppContext(settings, services)
    return app
