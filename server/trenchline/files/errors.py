from uuid import UUID

from trenchline.errors import ApiError, NotFoundError, PayloadTooLargeError


class UnknownFileError(NotFoundError):
    code = "file_not_found"

    def __init__(self, file_id: UUID) -> None:
        super().__init__(f"File {file_id} does not exist.")


class ThumbnailNotFoundError(NotFoundError):
    code = "thumbnail_not_found"


class FileNotUploadedError(ApiError):
    status_code = 409
    code = "file_not_uploaded"


class FileConflictError(ApiError):
    status_code = 409
    code = "file_conflict"


class FileTooLargeError(PayloadTooLargeError):
    code = "file_too_large"


class ImageTooLargeError(PayloadTooLargeError):
    code = "image_too_large"


class UnsupportedFileTypeError(ApiError):
    status_code = 415
    code = "unsupported_file_type"


class FileContentMismatchError(ApiError):
    status_code = 415
    code = "file_content_mismatch"


class ChecksumMismatchError(ApiError):
    status_code = 422
    code = "checksum_mismatch"
