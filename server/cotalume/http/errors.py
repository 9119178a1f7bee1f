"""Turns every failure into the API's one error shape."""

import logging
from typing import Any

from flask import Flask, Response, jsonify
from sqlalchemy.exc import SQLAlchemyError
from werkzeug.exceptions import HTTPException, UnprocessableEntity

from cotalume.database.outages import find_retryable_error
from cotalume.domain.errors import ApplicationError
from cotalume.http.schemas.base import to_api_name

FALLBACK_ERROR_CODE = "bad_request"
HTTP_ERROR_CODES = {
    400: FALLBACK_ERROR_CODE,
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    422: "validation_failed",
    500: "internal_error",
}
RETRY_AFTER_SECONDS = 5

logger = logging.getLogger(__name__)


def build_error_response(status_code: int, code: str, message: str, details: dict[str, object]) -> Response:
    response = jsonify(code=code, message=message, details=details)
    response.status_code = status_code
    return response


def handle_application_error(error: ApplicationError) -> Response:
    details = {to_api_name(name): value for name, value in error.details.items()}
    return build_error_response(error.status_code, error.code, str(error), details)


def handle_database_error(error: SQLAlchemyError) -> Response:
    retryable_error = find_retryable_error(error)
    if retryable_error is None:
        raise error
    logger.warning("code=%s caused by %s", retryable_error.code, error.args[0])
    response = handle_application_error(retryable_error)
    response.headers["Retry-After"] = str(RETRY_AFTER_SECONDS)
    return response


def handle_validation_error(error: UnprocessableEntity) -> Response:
    # webargs attaches marshmallow's messages, grouped by request location.
    messages_by_location: dict[str, dict[str, Any]] = getattr(error, "data", {}).get("messages", {})
    fields = {name: messages for location in messages_by_location.values() for name, messages in location.items()}
    return build_error_response(422, HTTP_ERROR_CODES[422], f"invalid fields={sorted(fields)}", {"fields": fields})


def handle_http_error(error: HTTPException) -> Response:
    status_code = error.code or 500
    return build_error_response(status_code, HTTP_ERROR_CODES.get(status_code, FALLBACK_ERROR_CODE), error.name, {})


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApplicationError, handle_application_error)
    app.register_error_handler(SQLAlchemyError, handle_database_error)
    app.register_error_handler(UnprocessableEntity, handle_validation_error)
    app.register_error_handler(HTTPException, handle_http_error)
