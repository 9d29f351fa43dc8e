from collections.abc import Callable, Collection, Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from functools import cache
from hashlib import blake2b
from typing import Any
from uuid import UUID

import msgspec
from sqlalchemy import (
    JSON,
    BindParameter,
    ColumnElement,
    DateTime,
    Dialect,
    Double,
    Engine,
    Enum,
    MetaData,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    create_engine,
    literal,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, Session
from sqlalchemy.types import UserDefinedType

from trenchline.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 30
# JIT compilation of the wide sync queries takes longer than running them.
SESSION_OPTIONS = "-c timezone=UTC -c jit=off"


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
        float: Double,
        # json rather than jsonb: a pull embeds the stored text without converting it.
        dict[str, Any]: JSON,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=lambda members: [item.value for item in members]),
    }


class UuidArray(UserDefinedType[Collection[UUID]]):
    """Binds ids as an array literal, which is several times faster than psycopg's list adapter."""

    cache_ok = True

    def bind_processor(self, dialect: Dialect) -> Callable[[Collection[UUID] | None], str]:
        return lambda ids: "{" + ",".join(row_id.hex for row_id in ids or ()) + "}"


# For statements that are built once. Building one costs about as much as running it.
IDS_PARAMETER = bindparam("ids", type_=UuidArray())


@cache
def get_engine() -> Engine:
    settings = DatabaseSettings()
    return create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        json_deserializer=msgspec.json.decode,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": SESSION_OPTIONS},
    )


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Commit on success, roll back on an exception.

    Call this inside a synchronous handler, never from a FastAPI dependency. A dependency holds
    its connection while it waits for a worker thread, which deadlocks the pool under load.
    """
    with Session(get_engine(), expire_on_commit=False) as session, session.begin():
        yield session
    for callback in session.info.get("commit_callbacks", {}).values():
        callback()


def run_after_commit(session: Session, key: object, callback: Callable[[], None]) -> None:
    """Run `callback` once `open_transaction` has committed and released its connection.

    A later callback with an equal `key` replaces the earlier one.
    """
    session.info.setdefault("commit_callbacks", {})[key] = callback


def get_advisory_lock_key(row_id: UUID) -> int:
    """Fold the 128 bits of an id into the signed 64 bits of a PostgreSQL advisory lock."""
    return int.from_bytes(blake2b(row_id.bytes, digest_size=8).digest(), signed=True)


def match_any(
    column: SQLColumnExpression[Any], ids: Collection[UUID] | BindParameter[Any]
) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, with one array parameter however many ids there are."""
    parameter = ids if isinstance(ids, BindParameter) else literal(ids, UuidArray())
    return column == any_(parameter)


def match_without_index(
    column: SQLColumnExpression[UUID], value: UUID | BindParameter[Any]
) -> ColumnElement[bool]:
    """Like `column == value`, but PostgreSQL cannot use an index for it.

    Use it beside `match_any`. With outdated statistics the planner may otherwise prefer an
    index on `project_id` to the primary key, and read every row of the project.
    """
    return column.is_not_distinct_from(value)
