from fastapi import APIRouter, Request, Response

from dayleaf.dependencies import Context
from dayleaf.friends.codes import INVITATION_PATH, normalize_friend_code
from dayleaf.friends.translations import CATALOG
from dayleaf.web.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.api_route(INVITATION_PATH + "/{code_text}", methods=["GET", "HEAD"])
async def show_invitation_page(code_text: str, request: Request, context: Context) -> Response:
    """Never looks the code up, so the page reveals neither its existence nor its owner."""
    friend_code = normalize_friend_code(code_text)
    return render_page(
        request,
        "friends/templates/invitation.html",
        CATALOG,
        status_code=200 if friend_code else 404,
        friend_code=friend_code,
        app_store_url=context.settings.app_store_url,
        play_store_url=context.settings.play_store_url,
    )
