"""Account deletion without the app: a form, a mailed link and a confirmation page."""

from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Form, Request
from fastapi.responses import HTMLResponse
from pydantic_core import PydanticCustomError
from sqlalchemy import select

from dayleaf.auth.apple_revocation import revoke_apple_tokens
from dayleaf.auth.challenges import consume_token, find_token_email
from dayleaf.auth.limits import MAIL_LIMIT, limit_client_requests
from dayleaf.auth.mail_delivery import DELETION_LINK_PATH
from dayleaf.auth.mail_requests import CurrentMailRequester
from dayleaf.auth.models import ChallengePurpose
from dayleaf.auth.schemas import normalize_email
from dayleaf.dependencies import Context, CurrentTime, Database
from dayleaf.errors import ApiError
from dayleaf.rate_limits.service import consume_rate_limit
from dayleaf.schemas import SafeText
from dayleaf.users.deletion import delete_account
from dayleaf.users.models import User
from dayleaf.web.rendering import render_page, select_page_language
from dayleaf.web.router import PAGE_METHODS

DELETION_PURPOSES = (ChallengePurpose.DELETION,)
FormText = Annotated[SafeText, Form()]

router = APIRouter(include_in_schema=False, dependencies=[Depends(limit_client_requests)])


def render_request_form(
    request: Request, *, status_code: int = 200, error_key: str | None = None, email: str = ""
) -> HTMLResponse:
    return render_page(
        request,
        "web/templates/deletion_request.html",
        status_code=status_code,
        error_key=error_key,
        email=email,
    )


def render_expired_link(request: Request) -> HTMLResponse:
    return render_request_form(request, status_code=410, error_key="deletion.expired_link")


@router.api_route("/delete-account", methods=PAGE_METHODS)
async def show_deletion_form(request: Request) -> HTMLResponse:
    return render_request_form(request)


@router.post("/delete-account")
async def request_deletion(
    request: Request,
    context: Context,
    database: Database,
    mail_requester: CurrentMailRequester,
    email: FormText = "",
) -> HTMLResponse:
    """The answer, rate limit included, is the same whether or not `email` has an account."""
    try:
        address = normalize_email(email)
        if await database.scalar(select(User.id).where(User.email == address)):
            language = select_page_language(request)
            await mail_requester.request_mail(address, ChallengePurpose.DELETION, language)
        else:
            await consume_rate_limit(context, MAIL_LIMIT, address)
    except PydanticCustomError:
        return render_request_form(
            request, status_code=422, error_key="deletion.invalid_email", email=email
        )
    except ApiError as error:
        response = render_request_form(
            request, status_code=429, error_key="deletion.too_many_requests", email=email
        )
        response.headers["Retry-After"] = str(error.retry_after_seconds)
        return response
    return render_page(request, "web/templates/deletion_status.html", status="sent")


@router.api_route(DELETION_LINK_PATH, methods=PAGE_METHODS)
async def show_deletion_confirmation(
    request: Request,
    context: Context,
    database: Database,
    current_time: CurrentTime,
    token: SafeText = "",
) -> HTMLResponse:
    email = await find_token_email(
        database, context.settings, token, DELETION_PURPOSES, current_time
    )
    if email is None:
        return render_expired_link(request)
    return render_page(
        request, "web/templates/deletion_confirmation.html", email=email, token=token
    )


@router.post(DELETION_LINK_PATH)
async def confirm_deletion(
    request: Request,
    context: Context,
    database: Database,
    background_tasks: BackgroundTasks,
    current_time: CurrentTime,
    token: FormText = "",
) -> HTMLResponse:
    try:
        email = await consume_token(
            database, context.settings, token, DELETION_PURPOSES, current_time
        )
    except ApiError:
        return render_expired_link(request)
    if user := await database.scalar(select(User).where(User.email == email)):
        await delete_account(database, user, current_time)
        background_tasks.add_task(revoke_apple_tokens, context)
    return render_page(request, "web/templates/deletion_status.html", status="done")
