from typing import Any
from uuid import UUID

from trenchline.errors import ApiError
from trenchline.sync.columns import VersionedRow
from trenchline.sync.registry import serialize_row


class VersionConflictError(ApiError):
    status_code = 409
    code = "version_conflict"

    def __init__(self, base_version: int, current: VersionedRow) -> None:
        super().__init__(f"baseVersion: {base_version} differs from version {current.version}")
        self.current = serialize_row(current)

    def get_body(self) -> dict[str, Any]:
        return super().get_body() | {"current": self.current}


class EntityDeletedError(ApiError):
    status_code = 410
    code = "entity_deleted"

    def __init__(self, entity_id: UUID) -> None:
        super().__init__(f"entityId: row {entity_id} was deleted")


class ParentDeletedError(ApiError):
    status_code = 410
    code = "parent_deleted"

    def __init__(self, field_name: str, parent_id: UUID) -> None:
        super().__init__(f"payload.{field_name}: row {parent_id} was deleted")


class AlreadyExistsError(ApiError):
    status_code = 422
    code = "already_exists"

    def __init__(self, entity_id: UUID) -> None:
        super().__init__(f"entityId: {entity_id} is already in use")
