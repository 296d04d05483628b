"""The help page, the legal pages and the landing page of a sign-in link."""

from urllib.parse import urlencode

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from dayleaf.auth.challenges import SIGN_IN_PURPOSES, find_token_email
from dayleaf.auth.mail_delivery import SIGN_IN_LINK_PATH
from dayleaf.dependencies import Context, CurrentTime, Database
from dayleaf.schemas import SafeText
from dayleaf.web.rendering import render_page
from dayleaf.web.settings import WebSettings

APP_URL = "dayleaf://"
PAGE_METHODS = ["GET", "HEAD"]
DATA_CATEGORIES = (
    "contact_info",
    "user_content",
    "identifiers",
    "usage_data",
    "diagnostics",
    "purchases",
)
SECTIONS_BY_DOCUMENT = {
    "help": ("sign_in", "points", "reminder", "new_phone", "cancellation", "mistake"),
    "privacy": ("sharing", "retention", "rights", "children"),
    "terms": ("account", "lessons", "conduct", "premium", "changes"),
}

router = APIRouter(include_in_schema=False)


def render_document(request: Request, settings: WebSettings, document: str) -> HTMLResponse:
    return render_page(
        request,
        "web/templates/document.html",
        document=document,
        sections=SECTIONS_BY_DOCUMENT[document],
        data_categories=DATA_CATEGORIES if document == "privacy" else (),
        operator_name=settings.operator_name,
        support_email=settings.support_email,
    )


@router.api_route("/help", methods=PAGE_METHODS)
async def show_help(request: Request, context: Context) -> HTMLResponse:
    return render_document(request, context.settings, "help")


@router.api_route("/privacy", methods=PAGE_METHODS)
async def show_privacy_policy(request: Request, context: Context) -> HTMLResponse:
    return render_document(request, context.settings, "privacy")


@router.api_route("/terms", methods=PAGE_METHODS)
async def show_terms(request: Request, context: Context) -> HTMLResponse:
    return render_document(request, context.settings, "terms")


@router.api_route(SIGN_IN_LINK_PATH, methods=PAGE_METHODS)
async def show_sign_in_link(
    request: Request,
    context: Context,
    database: Database,
    current_time: CurrentTime,
    token: SafeText = "",
) -> HTMLResponse:
    """Mail scanners open this page, so only the app consumes the token."""
    email = await find_token_email(
        database, context.settings, token, SIGN_IN_PURPOSES, current_time
    )
    app_path = f"{SIGN_IN_LINK_PATH.removeprefix('/')}?{urlencode({'token': token})}"
    return render_page(
        request,
        "web/templates/sign_in_link.html",
        status_code=200 if email else 410,
        is_valid=email is not None,
        app_url=APP_URL + app_path if email else APP_URL,
    )
