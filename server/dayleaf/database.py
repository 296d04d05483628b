"""The declarative base, shared column types and the engine factory."""

import asyncio
import enum
import importlib
from datetime import datetime
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import URL, DateTime, Enum, ForeignKey, MetaData, Text, event, inspect, make_url
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
# Per connection. The API has more distinct statements than the default of 100.
PREPARED_STATEMENT_COUNT = 500

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values
        ),
    }


@event.listens_for(Base, "load", propagate=True)
def create_state_dictionary(instance: Base, _context: object) -> None:
    """Avoid a segmentation fault in CPython 3.11, by creating the dictionary of the state early.

    It is otherwise created on first use. If that allocation starts a garbage collection which
    frees `instance`, SQLAlchemy's weakref callback modifies the state in the middle of it.
    """
    vars(inspect(instance))


def load_metadata() -> MetaData:
    """Import every feature's `models` module and return the complete schema."""
    for path in sorted(Path(__file__).parent.glob("*/models.py")):
        importlib.import_module(f"dayleaf.{path.parent.name}.models")
    return Base.metadata


def build_asyncpg_url(database_url: str) -> URL:
    """Accept libpq's `sslmode`, which asyncpg calls `ssl`, so that `pg_dump` takes the same URL."""
    url = make_url(database_url)
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def create_engine(
    database_url: str, *, pool_size: int, timeout_seconds: int | None = None, **options: Any
) -> AsyncEngine:
    """`timeout_seconds` bounds each statement, and each pause inside a transaction."""
    connect_args: dict[str, Any] = {
        "timeout": CONNECT_TIMEOUT_SECONDS,
        "prepared_statement_cache_size": PREPARED_STATEMENT_COUNT,
    }
    if timeout_seconds is not None:
        connect_args |= build_timeout_arguments(timeout_seconds)
    engine = create_async_engine(
        build_asyncpg_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args=connect_args,
        # Keeps e-mail addresses and hashes out of logged exceptions.
        hide_parameters=True,
        **options,
    )
    event.listen(engine.sync_engine, "handle_error", abort_interrupted_connection)
    return engine


def build_timeout_arguments(timeout_seconds: int) -> dict[str, Any]:
    """When the network path is lost, each side has to notice that on its own."""
    return {
        # Longer than statement_timeout, so that it expires only when the server is silent.
        "command_timeout": timeout_seconds + CONNECT_TIMEOUT_SECONDS,
        "server_settings": {
            "statement_timeout": f"{timeout_seconds}s",
            # Releases the row locks of a client that has gone.
            "idle_in_transaction_session_timeout": f"{timeout_seconds}s",
        },
    }


def abort_interrupted_connection(context: ExceptionContext) -> None:
    """Close without a handshake: asyncpg's orderly close waits forever for a silent server."""
    error, connection = context.original_exception, context.connection
    if (
        connection is None
        or connection.invalidated
        or not isinstance(error, TimeoutError | asyncio.CancelledError)
    ):
        return
    driver_connection: Any = connection.connection.driver_connection
    driver_connection.terminate()
    # After `command_timeout`, the pool's other connections are probably silent too.
    # SQLAlchemy documents this assignment, although its annotations forbid it.
    context.invalidate_pool_on_disconnect = isinstance(error, TimeoutError)  # type: ignore[misc]
