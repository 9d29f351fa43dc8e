from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trenchline.authentication import CurrentUserId
from trenchline.database import open_transaction
from trenchline.gis.crs import COMMON_EPSG_CODES, require_crs
from trenchline.imports import previews, service
from trenchline.imports.analysis import describe_crs
from trenchline.imports.schemas import (
    CoordinateSystem,
    ImportComparison,
    ImportCreate,
    ImportCrsUpdate,
    ImportDetail,
    ImportOptions,
    ImportPreview,
    ImportSummary,
    ImportUndoResult,
    SkippedRowPage,
)

router = APIRouter(tags=["imports"])

IMPORTS_PATH = "/projects/{project_id}/imports"
IMPORT_PATH = IMPORTS_PATH + "/{import_id}"


@router.get("/coordinate-systems")
def list_coordinate_systems(_user_id: CurrentUserId) -> list[CoordinateSystem]:
    return [describe_crs(require_crs(str(code))) for code in COMMON_EPSG_CODES]


@router.get("/coordinate-systems/{code}")
def get_coordinate_system(code: str, _user_id: CurrentUserId) -> CoordinateSystem:
    return describe_crs(require_crs(code))


@router.post(IMPORTS_PATH)
def create_import(project_id: UUID, body: ImportCreate, user_id: CurrentUserId) -> ImportDetail:
    with open_transaction() as session:
        return service.build_detail(service.create_import(session, project_id, user_id, body))


@router.get(IMPORTS_PATH)
def list_imports(project_id: UUID, user_id: CurrentUserId) -> list[ImportSummary]:
    with open_transaction() as session:
        plan_imports = service.list_imports(session, project_id, user_id)
        return [ImportSummary.model_validate(item) for item in plan_imports]


@router.get(IMPORT_PATH)
def get_import(project_id: UUID, import_id: UUID, user_id: CurrentUserId) -> ImportDetail:
    with open_transaction() as session:
        return service.build_detail(service.get_import(session, project_id, import_id, user_id))


@router.delete(IMPORT_PATH, status_code=204)
def discard_import(project_id: UUID, import_id: UUID, user_id: CurrentUserId) -> None:
    with open_transaction() as session:
        service.discard_import(session, service.get_import(session, project_id, import_id, user_id))


@router.put(IMPORT_PATH + "/crs")
def set_import_crs(
    project_id: UUID, import_id: UUID, body: ImportCrsUpdate, user_id: CurrentUserId
) -> ImportDetail:
    with open_transaction() as session:
        plan_import = service.get_import(session, project_id, import_id, user_id)
        service.change_crs(session, plan_import, user_id, body.crs)
        return service.build_detail(plan_import)


@router.get(IMPORT_PATH + "/preview")
def get_import_preview(project_id: UUID, import_id: UUID, user_id: CurrentUserId) -> ImportPreview:
    with open_transaction() as session:
        plan_import = service.get_import(session, project_id, import_id, user_id)
        return previews.build_preview(session, plan_import)


@router.get(IMPORT_PATH + "/skipped")
def list_skipped_rows(
    project_id: UUID,
    import_id: UUID,
    user_id: CurrentUserId,
    offset: Annotated[int, Query(ge=0, lt=2**31)] = 0,
) -> SkippedRowPage:
    with open_transaction() as session:
        plan_import = service.get_import(session, project_id, import_id, user_id)
        return previews.list_skipped_rows(session, plan_import, offset)


@router.post(IMPORT_PATH + "/comparison")
def compare_import(
    project_id: UUID, import_id: UUID, body: ImportOptions, user_id: CurrentUserId
) -> ImportComparison:
    with open_transaction() as session:
        plan_import = service.get_import(session, project_id, import_id, user_id)
        return service.compare_import(session, plan_import, body)


@router.post(IMPORT_PATH + "/apply")
def apply_import(
    project_id: UUID, import_id: UUID, body: ImportOptions, user_id: CurrentUserId
) -> ImportDetail:
    with open_transaction() as session:
        plan_import = service.get_import(session, project_id, import_id, user_id)
        service.request_apply(session, plan_import, user_id, body)
        return service.build_detail(plan_import)


@router.get(IMPORT_PATH + "/undo")
def preview_import_undo(
    project_id: UUID, import_id: UUID, user_id: CurrentUserId
) -> ImportUndoResult:
    with open_transaction() as session:
        plan_import = service.get_import(session, project_id, import_id, user_id)
        return service.preview_undo(session, plan_import)


@router.post(IMPORT_PATH + "/undo")
def undo_import(project_id: UUID, import_id: UUID, user_id: CurrentUserId) -> ImportDetail:
    with open_transaction() as session:
        plan_import = service.get_import(session, project_id, import_id, user_id)
        service.request_undo(session, plan_import, user_id)
        return service.build_detail(plan_import)
