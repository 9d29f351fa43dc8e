from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy import func, select

from trenchline.authentication import CurrentUserId
from trenchline.compression import create_json_response
from trenchline.database import open_transaction
from trenchline.history.schemas import HistoryPage
from trenchline.sync.models import Restore
from trenchline.sync.pull import read_history_page, read_sync_page
from trenchline.sync.schemas import LastRestore, SyncPage

DEFAULT_PAGE_ROW_COUNT = 2000
MAX_PAGE_ROW_COUNT = 10_000

router = APIRouter(tags=["sync"])

Since = Annotated[int, Query(ge=0, description="The previous page's `cursor`.")]
Limit = Annotated[int, Query(ge=1, le=MAX_PAGE_ROW_COUNT, description="Maximum rows per page.")]


@router.get("/projects/{project_id}/sync", response_model=SyncPage)
def get_sync_page(
    request: Request,
    user_id: CurrentUserId,
    project_id: UUID,
    since: Since = 0,
    limit: Limit = DEFAULT_PAGE_ROW_COUNT,
) -> Response:
    return create_json_response(request, read_sync_page(project_id, user_id, since, limit))


@router.get("/projects/{project_id}/history", response_model=HistoryPage)
def get_history_page(
    request: Request,
    user_id: CurrentUserId,
    project_id: UUID,
    since: Since = 0,
    limit: Limit = DEFAULT_PAGE_ROW_COUNT,
) -> Response:
    return create_json_response(request, read_history_page(project_id, user_id, since, limit))


@router.get("/last-restore")
def get_last_restore(_user_id: CurrentUserId) -> LastRestore:
    """When `restoredAt` changes, a device pulls all rows again and resends the missing ones."""
    with open_transaction() as session:
        return LastRestore(restored_at=session.scalar(select(func.max(Restore.restored_at))))
