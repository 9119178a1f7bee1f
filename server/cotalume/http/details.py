"""Routes for a member's registration details."""

from flask import request

from cotalume.domain.details import ContactDetails, DetailsUnchangedError
from cotalume.domain.passwords import WrongPasswordError
from cotalume.http.authentication import get_current_session, get_current_user, get_current_user_id
from cotalume.http.rate_limits import RateLimitedError, get_user_resource_key, limiter
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.details import MemberDetailsSchema, ProfileChangeRequestSchema
from cotalume.services import details

blueprint = Blueprint("details")


def has_no_password() -> bool:
    body = request.get_json(silent=True)
    return not (isinstance(body, dict) and "password" in body)


@blueprint.get("/me/details", access=Access.MEMBER)
@blueprint.response(200, MemberDetailsSchema)
def get_details() -> details.MemberDetails:
    """Get the registered details, with the pending or recently decided change."""
    return details.get_details(get_current_user())


@blueprint.put(
    "/me/details", access=Access.MEMBER, errors=[WrongPasswordError, DetailsUnchangedError, RateLimitedError]
)
@limiter.limit("5 per 15 minutes", key_func=get_user_resource_key, exempt_when=has_no_password)
@blueprint.arguments(ProfileChangeRequestSchema, as_kwargs=True)
@blueprint.response(200, MemberDetailsSchema)
def request_profile_change(payload: ContactDetails, password: str | None = None) -> details.MemberDetails:
    """Submit new details for review, replacing the pending change."""
    return details.request_change(get_current_session(), payload, password)


@blueprint.delete("/me/details/pending-change", access=Access.MEMBER)
@blueprint.response(200, MemberDetailsSchema)
def cancel_profile_change() -> details.MemberDetails:
    """Cancel the pending change, if there is one."""
    return details.cancel_change(get_current_user_id())
