"""Checks the token and the role before every route."""

from uuid import UUID

from flask import current_app, g, request

from cotalume.database.sessions import AuthSession
from cotalume.database.users import User
from cotalume.domain.users import Role, RoleRequiredError
from cotalume.http.routing import Access, Blueprint
from cotalume.services.authentication import Principal, authenticate_token, load_session, load_user

REQUIRED_ROLES = {Access.MEMBER: Role.MEMBER, Access.SELLER: Role.SELLER}


def get_endpoint_access(endpoint: str) -> Access:
    blueprint = current_app.blueprints.get(endpoint.partition(".")[0])
    return blueprint.access_by_endpoint[endpoint] if isinstance(blueprint, Blueprint) else Access.AUTHENTICATED


def authorize_request() -> None:
    # Flask answers unmatched URLs and OPTIONS by itself, without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    access = get_endpoint_access(request.endpoint)
    if access == Access.PUBLIC:
        return

    g.principal = authenticate_token(request.headers.get("Authorization", "").removeprefix("Bearer "))
    required_role = REQUIRED_ROLES.get(access)
    if required_role is not None and required_role not in get_principal().roles:
        raise RoleRequiredError(role=required_role)


def get_principal() -> Principal:
    principal: Principal = g.principal
    return principal


def get_current_user_id() -> UUID:
    return get_principal().user_id


def get_current_user() -> User:
    return load_user(get_principal())


def get_current_session() -> AuthSession:
    return load_session(get_principal())
