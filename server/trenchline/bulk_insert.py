from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any

import msgspec
from sqlalchemy import Insert, Text, bindparam, cast, func, insert, literal_column, select
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import Session

from trenchline.database import Base

ROWS_PER_STATEMENT = 2000


def insert_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert rows given by column name. An absent column is NULL; defaults do not apply.

    The rows travel as one JSON parameter, which is several times faster than one bound
    parameter per value.
    """
    for start in range(0, len(rows), ROWS_PER_STATEMENT):
        rows_json = msgspec.json.encode(rows[start : start + ROWS_PER_STATEMENT]).decode()
        session.connection().execute(_build_statement(model), {"rows_json": rows_json})


@cache
def _build_statement(model: type[Base]) -> Insert:
    table = Base.metadata.tables[model.__tablename__]
    records = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("rows_json", type_=Text), JSON)
    ).table_valued(*table.c.keys())
    return insert(table).from_select(table.c.keys(), select(records), include_defaults=False)
