from enum import StrEnum


class ExportErrorCode(StrEnum):
    OUTSIDE_CRS_AREA = "outside_crs_area"
    NO_FEATURES = "no_features"
    TOO_MANY_COLUMNS = "too_many_columns"
    PDF_MISSING = "pdf_missing"
    TIME_LIMIT_EXCEEDED = "time_limit_exceeded"
    INTERRUPTED = "interrupted"
    INTERNAL_ERROR = "internal_error"


class ExportError(Exception):
    """A failure that another attempt would repeat. `code` becomes the export's `errorCode`."""

    def __init__(self, code: ExportErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
