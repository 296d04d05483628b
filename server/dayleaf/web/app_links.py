"""The association files with which iOS and Android open this server's links in the app."""

from fastapi import APIRouter

from dayleaf.auth.mail_delivery import SIGN_IN_LINK_PATH
from dayleaf.dependencies import Context
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.friends.codes import INVITATION_PATH

# Each is also a route of the app, and an Android intent filter in app.config.ts.
APP_LINK_PATHS = [SIGN_IN_LINK_PATH, INVITATION_PATH]

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(context: Context) -> dict[str, object]:
    settings = context.settings
    if not (settings.apple_team_id and settings.apple_bundle_id):
        raise ApiError(ErrorCode.NOT_FOUND, "APPLE_TEAM_ID or APPLE_BUNDLE_ID is not set")
    app_ids = [f"{settings.apple_team_id}.{settings.apple_bundle_id}"]
    components = [{"/": f"{path}*"} for path in APP_LINK_PATHS]
    return {
        "applinks": {"details": [{"appIDs": app_ids, "components": components}]},
        # Lets iOS offer and save passwords for the app.
        "webcredentials": {"apps": app_ids},
    }


@router.get("/assetlinks.json")
async def get_android_association(context: Context) -> list[dict[str, object]]:
    settings = context.settings
    if not (settings.android_package_name and settings.android_certificate_fingerprints):
        raise ApiError(
            ErrorCode.NOT_FOUND,
            "ANDROID_PACKAGE_NAME or ANDROID_CERTIFICATE_FINGERPRINTS is not set",
        )
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
