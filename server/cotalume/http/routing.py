"""A blueprint whose routes declare who may call them and which errors they raise."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from enum import StrEnum, auto
from typing import Any

import flask_smorest
from pydantic.alias_generators import to_camel
from webargs.flaskparser import FlaskParser

from cotalume.domain.errors import ApplicationError
from cotalume.domain.outages import DatabaseUnavailableError, ResourceBusyError
from cotalume.domain.sessions import InvalidSessionError
from cotalume.domain.users import RoleRequiredError
from cotalume.http.json_provider import OrjsonParser


class Access(StrEnum):
    PUBLIC = auto()
    AUTHENTICATED = auto()
    MEMBER = auto()
    SELLER = auto()


ACCESS_ERRORS: dict[Access, list[type[ApplicationError]]] = {
    Access.PUBLIC: [],
    Access.AUTHENTICATED: [InvalidSessionError],
    Access.MEMBER: [InvalidSessionError, RoleRequiredError],
    Access.SELLER: [InvalidSessionError, RoleRequiredError],
}
DATABASE_ERRORS = (DatabaseUnavailableError, ResourceBusyError)


def build_error_responses(errors: Sequence[type[ApplicationError]]) -> dict[int, object]:
    codes_by_status: dict[int, list[str]] = defaultdict(list)
    for error in errors:
        codes_by_status[error.status_code].append(error.code)
    return {
        status_code: {"description": ", ".join(codes), "content": {"application/json": {"schema": "Error"}}}
        for status_code, codes in codes_by_status.items()
    }


class Blueprint(flask_smorest.Blueprint):
    """The blueprint's name is the OpenAPI tag, and each view's name is its operationId."""

    ARGUMENTS_PARSER: FlaskParser = OrjsonParser()

    def __init__(self, name: str, common_errors: Sequence[type[ApplicationError]] = DATABASE_ERRORS) -> None:
        super().__init__(name, __name__)
        self.common_errors = common_errors
        self.access_by_endpoint: dict[str, Access] = {}
        self.error_codes: set[str] = set()

    def add_url_rule(  # type: ignore[override]  # flask-smorest's signature is untyped
        self,
        rule: str,
        endpoint: str | None,
        view_func: Callable[..., object],
        *,
        access: Access = Access.AUTHENTICATED,
        errors: Sequence[type[ApplicationError]] = (),
        **options: Any,
    ) -> None:
        all_errors = [*ACCESS_ERRORS[access], *errors, *self.common_errors]
        self.access_by_endpoint[f"{self.name}.{view_func.__name__}"] = access
        self.error_codes.update(error.code for error in all_errors)

        add_documentation = self.doc(
            operationId=to_camel(view_func.__name__),
            security=[] if access == Access.PUBLIC else [{"bearerAuth": []}],
            responses=build_error_responses(all_errors),
        )
        super().add_url_rule(rule, endpoint, add_documentation(view_func), **options)
