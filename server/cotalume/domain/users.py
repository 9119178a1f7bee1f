"""Users and their profiles."""

from enum import StrEnum, auto

from cotalume.domain.errors import ConflictError, ForbiddenError, NotFoundError


class Role(StrEnum):
    MEMBER = auto()
    SELLER = auto()


class MaritalStatus(StrEnum):
    SINGLE = auto()
    MARRIED = auto()
    CIVIL_UNION = auto()
    DIVORCED = auto()
    WIDOWED = auto()


class RoleRequiredError(ForbiddenError):
    code = "role_required"
    message_template = "the operation requires role={role}"


class UserNotFoundError(NotFoundError):
    code = "user_not_found"
    message_template = "no user has the given cpf"


class CpfTakenError(ConflictError):
    code = "cpf_taken"
    message_template = "another user has the new cpf"


def list_roles(is_member: bool, seller_code: str | None) -> list[Role]:
    roles = [Role.MEMBER] if is_member else []
    if seller_code is not None:
        roles.append(Role.SELLER)
    return roles


def get_first_name(name: str) -> str:
    return name.split()[0]
