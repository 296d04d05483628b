"""Runs the statements of frequent routes.

Building a statement costs about as much CPU time as running it, so those routes keep theirs in
module constants, with bound parameters.
"""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import CursorResult, Executable, Uuid, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

USER_ID = bindparam("user_id", type_=Uuid)


async def execute_without_orm(
    database: AsyncSession, statement: Executable, parameters: Mapping[str, Any] | None = None
) -> CursorResult[*tuple[Any, ...]]:
    """Run `statement` on the session's connection, with less CPU time than `execute`.

    Rows hold plain columns. Objects that the session has loaded are not refreshed.
    """
    await database.flush()
    connection = await database.connection()
    return await connection.execute(statement, parameters)
