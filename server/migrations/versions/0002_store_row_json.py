"""Store each synchronised row's JSON"""

from collections.abc import Collection

import sqlalchemy as sa
from alembic import op

from migrations.row_json import install_row_json_trigger

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    add_row_json("projects", omitted_columns=["cursor", "history_cursor"])
    add_row_json("memberships", omitted_columns=["last_synced_at"])
    add_row_json("features")
    add_row_json("units")
    add_row_json("work_packages")
    add_row_json("tasks")
    add_row_json("field_reports", aliases={"created_by": "authorId"})
    add_row_json("comments", aliases={"created_by": "authorId"})
    add_row_json("documents", aliases={"created_by": "uploadedBy"})
    add_row_json("scans")
    add_row_json("measurements")
    add_row_json("exports", omitted_columns=["attempt_count"])
    add_row_json("tombstones", omitted_columns=["project_id"])
    add_row_json("project_users", omitted_columns=["project_id"])
    add_row_json("history_entries")


def add_row_json(
    table_name: str, omitted_columns: Collection[str] = (), aliases: dict[str, str] | None = None
) -> None:
    op.add_column(table_name, sa.Column("row_json", sa.Text()))
    install_row_json_trigger(table_name, omitted_columns, aliases)
    op.alter_column(table_name, "row_json", nullable=False)
