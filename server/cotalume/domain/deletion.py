"""Data deletion rules."""

from enum import StrEnum, auto

from cotalume.domain.errors import ConflictError, NotFoundError


class DeletionStatus(StrEnum):
    RECEIVED = auto()
    DONE = auto()


class DeletionRequestNotFoundError(NotFoundError):
    code = "deletion_request_not_found"
    message_template = "no deletion request has request_id={request_id}"


class DeletionAlreadyCompletedError(ConflictError):
    code = "deletion_already_completed"
    message_template = "request_id={request_id} is already completed"
