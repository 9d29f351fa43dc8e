"""The trigger that stores each synchronised row as devices receive it, in its `row_json` column.

A row is written once and pulled by every device of its project, so it is rendered when written.
"""

from collections.abc import Collection, Mapping

import sqlalchemy as sa
from alembic import op
from pydantic.alias_generators import to_camel
from sqlalchemy.engine.interfaces import ReflectedColumn

INTERNAL_COLUMNS = {"change_sequence", "row_json"}
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def install_row_json_trigger(
    table_name: str,
    omitted_columns: Collection[str] = (),
    aliases: Mapping[str, str] | None = None,
) -> None:
    """Create or replace the trigger for the table's current columns, and render its rows again.

    Call it from each migration that adds, renames or drops a column of a synchronised table.
    A column's JSON key is its name in camelCase unless `aliases` names another.
    """
    arguments: list[str] = []
    for column in sa.inspect(op.get_bind()).get_columns(table_name):
        name = column["name"]
        if name not in INTERNAL_COLUMNS and name not in omitted_columns:
            key = (aliases or {}).get(name, to_camel(name))
            separator = "," if arguments else "{"
            arguments.append(_render_member(f'{separator}"{key}":', column))

    # concat takes a third less time than json_build_object, which looks up each value's type
    # and escapes each key again for every row.
    op.get_bind().exec_driver_sql(f"""
        CREATE OR REPLACE FUNCTION render_{table_name}_json() RETURNS trigger
        LANGUAGE plpgsql AS $$
        BEGIN
            NEW.row_json := concat({", ".join(arguments)}, '}}');
            RETURN NEW;
        END $$;
        DROP TRIGGER IF EXISTS render_json ON {table_name};
        CREATE TRIGGER render_json BEFORE INSERT OR UPDATE ON {table_name}
        FOR EACH ROW EXECUTE FUNCTION render_{table_name}_json();
        UPDATE {table_name} SET row_json = '';
    """)


def _render_member(prefix: str, column: ReflectedColumn) -> str:
    """Return the arguments of concat for `prefix` and the column's JSON value."""
    field = f'NEW."{column["name"]}"'
    value, delimiter = _render_value(field, column)
    if column["nullable"]:
        literal = f"concat('{delimiter}', {value}, '{delimiter}')"
        return f"'{prefix}', CASE WHEN {field} IS NULL THEN 'null' ELSE {literal} END"
    if delimiter:
        return f"'{prefix}{delimiter}', {value}, '{delimiter}'"
    return f"'{prefix}', {value}"


def _render_value(field: str, column: ReflectedColumn) -> tuple[str, str]:
    """Return an expression and the delimiter that makes its text a JSON value."""
    match column["type"]:
        case sa.DateTime():
            return f"to_char({field} AT TIME ZONE 'UTC', '{TIMESTAMP_FORMAT}')", '"'
        case sa.Uuid() | sa.Enum():
            return field, '"'
        case sa.Integer() | sa.Float() | sa.JSON():
            return field, ""
        case _:
            return f"to_json({field})", ""
