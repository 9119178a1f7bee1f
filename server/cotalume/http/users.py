"""Routes for the signed-in user."""

from cotalume.database.users import User
from cotalume.http.authentication import get_current_user
from cotalume.http.routing import Blueprint
from cotalume.http.schemas.users import UserSchema

blueprint = Blueprint("users")


@blueprint.get("/me")
@blueprint.response(200, UserSchema)
def get_user() -> User:
    """Get the signed-in user."""
    return get_current_user()
