from typing import Annotated
from uuid import UUID

import msgspec
from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Body, Request, Response
from pydantic import SkipValidation

from trenchline.authentication import CurrentUserId
from trenchline.compression import create_json_response
from trenchline.outbox.items import OutboxItem
from trenchline.outbox.schemas import (
    ConflictResponse,
    OutboxBatch,
    OutboxBatchResponse,
    OutboxResponse,
)
from trenchline.outbox.service import apply_items

# More threads only compete for the interpreter lock, and take the connections that pulls need.
BATCH_LIMITER = CapacityLimiter(3)

router = APIRouter(tags=["outbox"])


@router.post("/outbox", response_model=OutboxResponse, responses={409: {"model": ConflictResponse}})
def apply_outbox_item(
    user_id: CurrentUserId, item: Annotated[SkipValidation[OutboxItem], Body()]
) -> Response:
    [result] = apply_items(user_id, [item])
    return Response(msgspec.json.encode(result.body), result.status, media_type="application/json")


@router.post("/outbox/batch", response_model=OutboxBatchResponse)
async def apply_outbox_batch(
    request: Request, user_id: CurrentUserId, batch: OutboxBatch
) -> Response:
    """Applies the items in order. A rejected item changes nothing and does not stop the others."""
    return await to_thread.run_sync(_apply_batch, request, user_id, batch, limiter=BATCH_LIMITER)


def _apply_batch(request: Request, user_id: UUID, batch: OutboxBatch) -> Response:
    results = [
        {"id": result.id, "status": result.status, **result.body}
        for result in apply_items(user_id, batch.items)
    ]
    return create_json_response(request, msgspec.json.encode({"results": results}))
