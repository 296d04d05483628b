from datetime import datetime, timedelta

from fastapi import APIRouter, Response
from pydantic import ConfigDict

from dayleaf.auth.dependencies import CurrentUser
from dayleaf.dependencies import Context, CurrentTime, Database
from dayleaf.export.service import build_export_json
from dayleaf.rate_limits.service import RateLimit, consume_rate_limit
from dayleaf.schemas import ResponseModel

EXPORT_LIMIT = RateLimit("export", 10, timedelta(hours=1))

router = APIRouter(prefix="/v1/me/exports", tags=["export"])


class DataExport(ResponseModel):
    """Every other key is the name of a table, and holds the user's rows of it."""

    model_config = ConfigDict(extra="allow")

    exported_at: datetime


@router.post("", response_model=DataExport)
async def create_data_export(
    user: CurrentUser, context: Context, database: Database, current_time: CurrentTime
) -> Response:
    await consume_rate_limit(context, EXPORT_LIMIT, user.id)
    return Response(
        await build_export_json(database, user, current_time),
        media_type="application/json",
        headers={"Cache-Control": "no-store"},
    )
