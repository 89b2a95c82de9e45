"""The error hierarchy and its translation to `{code, message, fields?}` responses."""

import json
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel
from starlette.exceptions import HTTPException

MAXIMUM_REPORTED_FIELDS = 50


class ErrorBody(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


class ApiError(Exception):
    status_code = 500
    code = "internal_error"

    def __init__(
        self, message: str, *, code: str | None = None, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code or self.code, message=message, fields=fields)


class UnauthorizedError(ApiError):
    status_code = 401
    code = "invalid_token"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class GoneError(ApiError):
    status_code = 410
    code = "deleted"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"


def create_error_response(status_code: int, body: ErrorBody) -> Response:
    # ASCII output: a message can quote a lone surrogate from the request, which UTF-8 cannot hold.
    content = json.dumps(body.model_dump(exclude_none=True), ensure_ascii=True)
    return Response(content, status_code, media_type="application/json")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return create_error_response(error.status_code, error.body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        fields = {
            ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail["msg"]
            for detail in error.errors()[:MAXIMUM_REPORTED_FIELDS]
        }
        body = ErrorBody(code="invalid", message="Request validation failed", fields=fields)
        return create_error_response(422, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return create_error_response(error.status_code, body)
