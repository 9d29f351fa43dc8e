from enum import StrEnum


class ImportErrorCode(StrEnum):
    """Why an import stopped. docs/import-export.md lists the parameters of each code."""

    EMPTY_FILE = "empty_file"
    UNSUPPORTED_FORMAT = "unsupported_format"
    DWG_NOT_SUPPORTED = "dwg_not_supported"
    SHAPEFILE_NOT_ZIPPED = "shapefile_not_zipped"
    ENCRYPTED_ARCHIVE = "encrypted_archive"
    NO_PLAN_IN_ARCHIVE = "no_plan_in_archive"
    UNREADABLE_FILE = "unreadable_file"
    SYNTAX_ERROR = "syntax_error"
    NO_COORDINATE_COLUMNS = "no_coordinate_columns"
    AMBIGUOUS_COORDINATE_COLUMNS = "ambiguous_coordinate_columns"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    NO_GEOMETRY = "no_geometry"
    NO_VALID_GEOMETRY = "no_valid_geometry"
    OUTSIDE_CRS_AREA = "outside_crs_area"
    AXES_SWAPPED = "axes_swapped"
    TOO_MANY_FEATURES = "too_many_features"
    TOO_MANY_VERTICES = "too_many_vertices"
    TOO_MANY_LAYERS = "too_many_layers"
    TOO_MANY_COLUMNS = "too_many_columns"
    TOO_MANY_ARCHIVE_ENTRIES = "too_many_archive_entries"
    UNPACKED_TOO_LARGE = "unpacked_too_large"
    TIME_LIMIT_EXCEEDED = "time_limit_exceeded"
    MISSING_ID = "missing_id"
    DUPLICATE_ID = "duplicate_id"
    AMBIGUOUS_ID = "ambiguous_id"
    WORK_PACKAGE_NOT_FOUND = "work_package_not_found"
    INTERRUPTED = "interrupted"
    INTERNAL_ERROR = "internal_error"


class SkipReason(StrEnum):
    """Why one row, or one part of its geometry, was not imported."""

    NO_GEOMETRY = "no_geometry"
    INVALID_COORDINATES = "invalid_coordinates"
    UNSUPPORTED_GEOMETRY = "unsupported_geometry"
    TOO_FEW_VERTICES = "too_few_vertices"
    TOO_MANY_VERTICES = "too_many_vertices"
    SELF_INTERSECTING = "self_intersecting"
    OUTSIDE_CRS_AREA = "outside_crs_area"
    TOO_MANY_CELLS = "too_many_cells"
    TOTAL_ROW = "total_row"
    ATTRIBUTES_TOO_LARGE = "attributes_too_large"
    PAPER_SPACE = "paper_space"
    EXTERNAL_LINK = "external_link"


class PlanError(Exception):
    """Stops an import. The app translates `code` and inserts `parameters` into its message."""

    def __init__(self, code: ImportErrorCode, message: str, **parameters: str | float) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.parameters = parameters


def check_limit(code: ImportErrorCode, value: int, limit: int) -> None:
    if value > limit:
        raise PlanError(code, f"{code}: {value} exceeds the limit of {limit}", limit=limit)
