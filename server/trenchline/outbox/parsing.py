from typing import get_args
from uuid import UUID

from pydantic import ValidationError

from trenchline.errors import PermissionDeniedError, ValidationFailedError
from trenchline.outbox.items import BaseItem, CreateItem, DeleteItem, OutboxItem, UpdateItem
from trenchline.schemas import Schema
from trenchline.sync.entities import Entity, Operation

Item = CreateItem | UpdateItem | DeleteItem


class ItemKind(Schema):
    entity: Entity
    op: Operation


class ItemId(Schema):
    id: UUID


def _get_literal(schema: type[BaseItem], field_name: str) -> object:
    return get_args(schema.model_fields[field_name].annotation)[0]


ITEM_SCHEMAS: dict[tuple[object, object], type[Item]] = {
    **{(entity, Operation.DELETE): DeleteItem for entity in Entity},
    **{
        (_get_literal(schema, "entity"), _get_literal(schema, "op")): schema
        for schema in get_args(OutboxItem.__value__)
        if schema is not DeleteItem
    },
}


def parse_item(raw_item: object) -> Item:
    """Validate against the one matching schema, so that errors name only its fields."""
    if not isinstance(raw_item, dict):
        raise ValidationFailedError("item: must be a JSON object")
    try:
        kind = ItemKind.model_validate(raw_item)
        schema = ITEM_SCHEMAS.get((kind.entity, kind.op))
        if schema is None:
            raise PermissionDeniedError(f"No role may {kind.op} entity {kind.entity}.")
        return schema.model_validate(raw_item)
    except ValidationError as error:
        raise ValidationFailedError.from_details(error.errors(include_input=False)) from error


def parse_item_id(raw_item: object) -> UUID | None:
    try:
        return ItemId.model_validate(raw_item).id
    except ValidationError:
        return None
