"""Builds the export in one statement, so that every table is read from the same snapshot."""

from datetime import datetime
from typing import Any

from sqlalchemy import DateTime, ScalarSelect, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.export.tables import EXPORTED_TABLES, ExportedTable
from dayleaf.users.models import User


def select_json_rows(table: ExportedTable) -> ScalarSelect[Any]:
    columns = [
        column
        for column in table.model.__table__.columns
        if column.name not in table.omitted_column_names
    ]
    rows = select(*columns).where(table.is_own_row).subquery()
    return select(
        func.coalesce(func.json_agg(rows.table_valued()), func.json_build_array())
    ).scalar_subquery()


DOCUMENT = select(
    bindparam("exported_at", type_=DateTime(timezone=True)).label("exported_at"),
    *(select_json_rows(table).label(table.model.__tablename__) for table in EXPORTED_TABLES),
).subquery()
SELECT_EXPORT = select(func.to_json(DOCUMENT.table_valued()).cast(Text))


async def build_export_json(database: AsyncSession, user: User, current_time: datetime) -> str:
    result = await database.execute(
        SELECT_EXPORT, {"user_id": user.id, "email": user.email, "exported_at": current_time}
    )
    return result.scalar_one()
