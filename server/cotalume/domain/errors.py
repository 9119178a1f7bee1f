"""Error categories. Each area defines its own errors beside its rules."""

from typing import ClassVar


class ApplicationError(Exception):
    """An expected failure with a stable code. Keyword arguments fill the message and become its details."""

    code: ClassVar[str]
    status_code: ClassVar[int]
    message_template: ClassVar[str]

    def __init__(self, **details: object) -> None:
        super().__init__(self.message_template.format(**details))
        self.details = details


class UnauthenticatedError(ApplicationError):
    status_code = 401


class ForbiddenError(ApplicationError):
    status_code = 403


class NotFoundError(ApplicationError):
    status_code = 404


class ConflictError(ApplicationError):
    status_code = 409


class InvalidInputError(ApplicationError):
    status_code = 422
