import logging
import sys
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from trenchline.errors import ApiError, ServiceUnavailableError, ValidationFailedError

logger = logging.getLogger(__name__)


def register_error_handlers(app: FastAPI) -> None:
    for exception_type in (
        ApiError,
        RequestValidationError,
        HTTPException,
        OperationalError,
        PoolTimeoutError,
        Exception,
    ):
        app.add_exception_handler(exception_type, handle_exception)


async def handle_exception(request: Request, exception: Exception) -> JSONResponse:
    error = convert_exception(exception)
    return JSONResponse(error.get_body(), error.status_code, error.headers)


def convert_exception(exception: BaseException) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            return ValidationFailedError.from_details(exception.errors())
        # FastAPI wraps every exception raised while it reads the body in an HTTPException.
        case HTTPException(__cause__=ApiError() as cause):
            return cause
        case HTTPException(__cause__=RecursionError()):
            limit = sys.getrecursionlimit()
            return ValidationFailedError(f"body: JSON nesting exceeds the limit of {limit} levels")
        case HTTPException(__cause__=ValueError()):
            return ValidationFailedError("body: must be UTF-8 JSON with numbers of a valid size")
        case HTTPException():
            return _create_status_error(
                HTTPStatus(exception.status_code), exception.detail, dict(exception.headers or {})
            )
        case OperationalError() | PoolTimeoutError():
            logger.warning("Database unavailable: %s", exception)
            return ServiceUnavailableError("The database is unavailable.")
        case _:
            return _create_status_error(HTTPStatus.INTERNAL_SERVER_ERROR, "Unexpected error.", {})


def _create_status_error(status: HTTPStatus, message: str, headers: dict[str, str]) -> ApiError:
    error = ApiError(message, headers=headers)
    error.status_code = status.value
    error.code = status.name.lower()
    return error
