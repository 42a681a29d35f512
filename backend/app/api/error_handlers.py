"""Maps every failure to an ErrorBody response."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from asyncpg import CannotConnectNowError, TooManyConnectionsError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from app.core.errors import RetryableError, ServiceError
from app.schemas.base import ErrorBody

DATABASE_RETRY_AFTER_S = 5
# Connection exception, and the operator interventions that end a connection.
LOST_CONNECTION_SQLSTATE_PREFIXES = ("08", "57P")

logger = logging.getLogger(__name__)


def build_response(status_code: int, body: ErrorBody, headers: Mapping[str, str] | None = None) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ServiceError)
    async def handle_service_error(request: Request, error: ServiceError) -> JSONResponse:
        headers = {"Retry-After": str(error.retry_after_s)} if isinstance(error, RetryableError) else None
        body = ErrorBody(code=error.code, message=error.message, details=error.details)
        return build_response(error.status_code, body, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        # The input value is omitted: it can be a password, or a NaN that JSON cannot encode.
        first_error = error.errors()[0]
        field = ".".join(str(part) for part in first_error["loc"][1:]) or first_error["loc"][0]
        body = ErrorBody(code="invalid_request", message=f"{field}: {first_error['msg']}", details={"field": field})
        return build_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorBody(code=f"http_{error.status_code}", message=error.detail)
        return build_response(error.status_code, body, error.headers)

    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(CannotConnectNowError)
    @app.exception_handler(TooManyConnectionsError)
    @app.exception_handler(OSError)
    async def handle_connection_failure(request: Request, error: Exception) -> JSONResponse:
        logger.warning("No database connection: %s", type(error).__name__)
        body = ErrorBody(code="unavailable", message="No database connection is available")
        return build_response(HTTPStatus.SERVICE_UNAVAILABLE, body, {"Retry-After": str(DATABASE_RETRY_AFTER_S)})

    @app.exception_handler(DBAPIError)
    async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
        sqlstate = str(getattr(error.orig, "sqlstate", None))
        is_connection_lost = error.connection_invalidated or sqlstate.startswith(LOST_CONNECTION_SQLSTATE_PREFIXES)
        if is_connection_lost or error.statement is None:
            return await handle_connection_failure(request, error)
        # PostgreSQL quotes row values in its messages, so only the SQLSTATE and the statement are logged.
        logger.error("SQLSTATE %s in statement: %s", sqlstate, error.statement)
        return await handle_unexpected_error(request, error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        body = ErrorBody(code="internal_error", message="Internal server error")
        return build_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
