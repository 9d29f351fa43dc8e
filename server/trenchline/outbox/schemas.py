from uuid import UUID

from pydantic import MISSING, Field, SkipValidation

from trenchline.outbox.items import OutboxItem
from trenchline.schemas import ErrorResponse, Schema
from trenchline.sync.schemas import EntityRow

MAX_BATCH_ITEM_COUNT = 100


class OutboxBatch(Schema):
    # The service validates each item, so that an invalid one fails alone.
    items: list[SkipValidation[OutboxItem]] = Field(max_length=MAX_BATCH_ITEM_COUNT)


class OutboxResponse(Schema):
    row: EntityRow | None = Field(description="Null after a delete.")


class ConflictResponse(ErrorResponse):
    current: EntityRow


class OutboxResult(Schema):
    """The status and body that `POST /outbox` gives for the same item."""

    id: UUID | None = Field(description="Null if the item has no valid id.")
    status: int
    row: EntityRow | MISSING | None = MISSING
    code: str | MISSING = MISSING
    message: str | MISSING = MISSING
    current: EntityRow | MISSING = MISSING


class OutboxBatchResponse(Schema):
    results: list[OutboxResult]
