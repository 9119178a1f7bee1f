"""A slip's registration with the bank, as the remittance and return files change it."""

from enum import StrEnum, auto

from cotalume.domain.errors import ConflictError, InvalidInputError, NotFoundError

MAX_REMITTANCE_NUMBER = 999_999


class RegistrationStatus(StrEnum):
    SENT = auto()
    REJECTED = auto()
    REGISTERED = auto()
    WRITE_OFF_REJECTED = auto()
    WRITTEN_OFF = auto()
    PAID = auto()


OPEN_REGISTRATION_STATUSES = (RegistrationStatus.SENT, RegistrationStatus.REGISTERED)


class RemittanceNotFoundError(NotFoundError):
    code = "remittance_not_found"
    message_template = "remittance_number={remittance_number} was not found"


class RemittanceNumberUsedError(ConflictError):
    code = "remittance_number_used"
    message_template = "remittance_number={remittance_number} was used by another export"


class RemittanceFileExistsError(ConflictError):
    code = "remittance_file_exists"
    message_template = "path={path} already exists and is never overwritten"


class RemittanceWriteError(ConflictError):
    code = "remittance_write_failed"
    message_template = (
        "remittance_number={remittance_number} is recorded, but writing its file failed: {error}; "
        "fix the cause and run `remittances reproduce`"
    )


class MalformedReturnFileError(InvalidInputError):
    code = "malformed_return_file"
    message_template = "line {line_number}: {problem}"


def is_progression(current_status: RegistrationStatus, reported_status: RegistrationStatus) -> bool:
    """A registration only advances in the enum's order, so repeated and out-of-order return files are harmless.

    In particular, uploading a remittance twice cannot cancel the slips that the first upload registered.
    """
    if (current_status, reported_status) == (RegistrationStatus.REJECTED, RegistrationStatus.WRITE_OFF_REJECTED):
        # The bank had nothing to write off.
        return False
    statuses = list(RegistrationStatus)
    return statuses.index(reported_status) > statuses.index(current_status)
