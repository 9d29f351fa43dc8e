"""Errors that reach the client as `{code, message}`. Clients branch on `code`."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

MAX_REPORTED_FIELD_COUNT = 5
MAX_LOCATION_LENGTH = 200


class ApiError(Exception):
    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, *, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        # A message may quote client input, and a lone surrogate is not encodable as UTF-8.
        self.message = message.encode(errors="backslashreplace").decode()
        self.headers = headers

    def get_body(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message}


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class PermissionDeniedError(ApiError):
    status_code = 403
    code = "permission_denied"


class MembershipRequiredError(ApiError):
    """Makes the app delete its copy of the project."""

    status_code = 403
    code = "membership_required"

    def __init__(self, project_id: UUID) -> None:
        super().__init__(f"The caller is not an active member of project {project_id}.")


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class ValidationFailedError(ApiError):
    status_code = 422
    code = "validation_failed"

    @classmethod
    def from_details(cls, details: Sequence[Mapping[str, Any]]) -> "ValidationFailedError":
        """Build the message from Pydantic's error details, one `path: reason` per field."""
        # An optional field of an update is a union with MISSING, which always adds a detail.
        relevant = [detail for detail in details if detail["type"] != "missing_sentinel_error"]
        return cls("; ".join(map(_describe_detail, relevant[:MAX_REPORTED_FIELD_COUNT])))


class ReferenceNotFoundError(ApiError):
    """An id of another project gets the same error as an unknown one."""

    status_code = 422
    code = "reference_not_found"

    def __init__(self, field_name: str, row_id: UUID) -> None:
        super().__init__(f"payload.{field_name}: the project has no row {row_id}")


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


class ProjectBusyError(ServiceUnavailableError):
    code = "project_busy"

    def __init__(self, project_id: UUID) -> None:
        super().__init__(f"An import is writing to project {project_id}. Retry later.")


def _describe_detail(detail: Mapping[str, Any]) -> str:
    location = ".".join(str(part) for part in detail["loc"]) or "body"
    return f"{location[:MAX_LOCATION_LENGTH]}: {detail['msg']}"
