"""Temporary failures, after which the same request can be repeated."""

from cotalume.domain.errors import ApplicationError


class RetryableError(ApplicationError):
    status_code = 503


class DatabaseUnavailableError(RetryableError):
    code = "database_unavailable"
    message_template = "the database is unavailable; repeat the request later"


class ResourceBusyError(RetryableError):
    code = "resource_busy"
    message_template = "another transaction holds a required lock; nothing was changed; repeat the request later"
