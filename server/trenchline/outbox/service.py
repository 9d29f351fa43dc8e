"""Applies outbox items exactly once and in order."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby
from typing import Any
from uuid import UUID

from psycopg.errors import DeadlockDetected, UniqueViolation
from sqlalchemy import bindparam, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from trenchline.bulk_insert import insert_rows
from trenchline.database import IDS_PARAMETER, match_any, match_without_index, open_transaction
from trenchline.errors import ApiError, MembershipRequiredError, ProjectBusyError
from trenchline.memberships.access import find_active_membership
from trenchline.outbox.applier import ItemApplier
from trenchline.outbox.errors import AlreadyExistsError
from trenchline.outbox.items import ProjectCreateItem
from trenchline.outbox.models import AppliedItem
from trenchline.outbox.parsing import Item, parse_item, parse_item_id
from trenchline.projects.models import Project
from trenchline.projects.service import create_project
from trenchline.sync.change_set import ChangeSet
from trenchline.sync.changes import lock_project_if_exists
from trenchline.sync.columns import VersionedRow
from trenchline.sync.entities import Entity
from trenchline.sync.registry import serialize_row

# An item of these entities may change the caller's access, so it gets its own transaction.
ACCESS_ENTITIES = {Entity.PROJECT, Entity.MEMBERSHIP}

STORED_ROWS_QUERY = select(AppliedItem.id, AppliedItem.row).where(
    match_without_index(AppliedItem.project_id, bindparam("project_id")),
    AppliedItem.user_id == bindparam("user_id"),
    match_any(AppliedItem.id, IDS_PARAMETER),
)


@dataclass(frozen=True)
class ItemResult:
    id: UUID | None
    status: int
    body: dict[str, Any]

    @classmethod
    def from_error(cls, item_id: UUID | None, error: ApiError) -> "ItemResult":
        return cls(item_id, error.status_code, error.get_body())


def apply_items(user_id: UUID, raw_items: Sequence[object]) -> list[ItemResult]:
    """Return one result per item. Consecutive items of a project share a transaction."""
    results: dict[int, ItemResult] = {}
    items: dict[int, Item] = {}
    for index, raw_item in enumerate(raw_items):
        try:
            items[index] = parse_item(raw_item)
        except ApiError as error:
            results[index] = ItemResult.from_error(parse_item_id(raw_item), error)

    for _, group in groupby(items, key=lambda index: _get_transaction_key(items[index])):
        indexes = list(group)
        try:
            group_results = _apply_with_retry(user_id, [items[index] for index in indexes])
        except ProjectBusyError as error:
            group_results = [ItemResult.from_error(items[index].id, error) for index in indexes]
        results.update(zip(indexes, group_results, strict=True))
    return [results[index] for index in range(len(raw_items))]


def _get_transaction_key(item: Item) -> tuple[UUID, UUID | None]:
    return item.project_id, item.id if item.entity in ACCESS_ENTITIES else None


def _apply_with_retry(user_id: UUID, items: list[Item]) -> list[ItemResult]:
    """Retry once after a race that the project lock does not cover.

    Examples are two requests creating the same project, or one id arriving in two projects.
    The second attempt sees the winner's rows.
    """
    try:
        return _apply_in_transaction(user_id, items)
    except DBAPIError as error:
        if not isinstance(error.orig, UniqueViolation | DeadlockDetected):
            raise
        return _apply_in_transaction(user_id, items)


def _apply_in_transaction(user_id: UUID, items: list[Item]) -> list[ItemResult]:
    project_id = items[0].project_id
    with open_transaction() as session:
        # The lock comes first: a concurrent replay waits here and then finds the stored result.
        project = lock_project_if_exists(session, project_id)
        stored_rows = _load_stored_rows(session, user_id, items)
        applier = _create_applier(session, project, user_id) if project else None
        if applier:
            applier.prefetch([item for item in items if item.id not in stored_rows])

        results = []
        applied_items = []
        for item in items:
            if item.id not in stored_rows:
                try:
                    row = _apply_item(session, user_id, project, applier, item)
                except ApiError as error:
                    results.append(ItemResult.from_error(item.id, error))
                    continue
                stored_rows[item.id] = serialize_row(row) if row else None
                key = {"project_id": project_id, "id": item.id, "user_id": user_id}
                applied_items.append(key | {"row": stored_rows[item.id]})
            results.append(ItemResult(item.id, 200, {"row": stored_rows[item.id]}))

        if applier:
            applier.changes.flush()
        insert_rows(session, AppliedItem, applied_items)
    return results


def _apply_item(
    session: Session,
    user_id: UUID,
    project: Project | None,
    applier: ItemApplier | None,
    item: Item,
) -> VersionedRow | None:
    if isinstance(item, ProjectCreateItem):
        if project:
            raise AlreadyExistsError(item.entity_id)
        return create_project(session, user_id, item.entity_id, item.payload.get_values())
    if applier is None:
        raise MembershipRequiredError(item.project_id)
    return applier.apply(item)


def _create_applier(session: Session, project: Project, user_id: UUID) -> ItemApplier | None:
    membership = find_active_membership(session, project.id, user_id)
    return ItemApplier(ChangeSet(session, project, user_id), membership) if membership else None


def _load_stored_rows(
    session: Session, user_id: UUID, items: list[Item]
) -> dict[UUID, dict[str, Any] | None]:
    parameters = {
        "project_id": items[0].project_id,
        "user_id": user_id,
        "ids": [item.id for item in items],
    }
    rows = session.connection().execute(STORED_ROWS_QUERY, parameters)
    return {row.id: row.row for row in rows}
