"""Rate limits, counted in Redis, or in each process while Redis is down."""

import time

from flask import Flask, Response, request
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address

from cotalume.config import Settings
from cotalume.domain.errors import ApplicationError
from cotalume.extensions import REDIS_TIMEOUT_OPTIONS
from cotalume.http.authentication import get_current_user_id
from cotalume.http.errors import handle_application_error
from cotalume.services.keyed_hashes import hash_identifier


class RateLimitedError(ApplicationError):
    code = "rate_limited"
    status_code = 429
    message_template = "too many requests; retry_after_seconds={retry_after_seconds}"


# Only the first failure switches to the fallback; without swallow_errors, the requests in progress would fail.
limiter = Limiter(get_remote_address, strategy="moving-window", in_memory_fallback_enabled=True, swallow_errors=True)


@limiter.request_filter
def is_read_request() -> bool:
    """Only writes have limits. Without this exemption, the limiter would search for one on every read."""
    return request.method == "GET"


def handle_rate_limit_exceeded(error: RateLimitExceeded) -> Response:
    assert limiter.current_limit is not None, "a limit was breached"
    retry_after_seconds = max(1, int(limiter.current_limit.window.reset_time - time.time()))
    response = handle_application_error(RateLimitedError(retry_after_seconds=retry_after_seconds))
    response.headers["Retry-After"] = str(retry_after_seconds)
    return response


def get_identifier_key() -> str:
    """Return a keyed digest of the request's identifier, so that no CPF reaches Redis or the limiter's log."""
    body = request.get_json(silent=True)
    identifier = str(body.get("identifier")) if isinstance(body, dict) else ""
    return hash_identifier(identifier)


def get_user_resource_key() -> str:
    """Return a key for the signed-in user and the ids in the request's path."""
    return ":".join(str(value) for value in (get_current_user_id(), *(request.view_args or {}).values()))


def is_accepted(response: Response) -> bool:
    return response.status_code == 202


limit_client_emails = limiter.limit("3 per hour", key_func=get_user_resource_key, deduct_when=is_accepted)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"key_prefix": f"{settings.redis_key_prefix}limits", **REDIS_TIMEOUT_OPTIONS},
    )
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit_exceeded)
