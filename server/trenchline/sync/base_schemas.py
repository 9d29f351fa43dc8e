from typing import Any
from uuid import UUID

from pydantic import ConfigDict

from trenchline.schemas import Schema, Timestamp

# Values by column name.
Values = dict[str, Any]


class RowSchema(Schema):
    """A row as devices receive it. Each field is named after its column."""

    id: UUID
    version: int
    created_at: Timestamp
    created_by: UUID
    updated_at: Timestamp
    updated_by: UUID


class ProjectRowSchema(RowSchema):
    project_id: UUID


class Payload(Schema):
    def get_values(self) -> Values:
        """Return the values by column name, without the fields that are MISSING."""
        return self.model_dump(by_alias=False)


class CreatePayload(Payload):
    """Ignores unknown fields, so a device may send a whole row including server-set fields."""


class UpdatePayload(Payload):
    """Rejects unknown fields, so an edit is never acknowledged without being applied."""

    model_config = ConfigDict(extra="forbid")
