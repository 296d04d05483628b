from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from dayleaf.dependencies import Database
from dayleaf.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(database: Database) -> HealthResponse:
    """Answer 200 when the database does, and 503 otherwise."""
    await database.execute(select(1))
    return HealthResponse()
