"""Checks the token and the role before every route."""

from flask import current_app, g, request

from cotalume.database.sessions import AuthSession
from cotalume.database.users import User
from cotalume.domain.users import Role, RoleRequiredError
from cotalume.http.routing import Access, Blueprint
from cotalume.services.sessions import authenticate_token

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

    g.auth_session = authenticate_token(request.headers.get("Authorization", "").removeprefix("Bearer "))
    required_role = REQUIRED_ROLES.get(access)
    if required_role is not None and required_role not in get_current_user().roles:
        raise RoleRequiredError(role=required_role)


def get_current_session() -> AuthSession:
    session: AuthSession = g.auth_session
    return session


def get_current_user() -> User:
    return get_current_session().user
