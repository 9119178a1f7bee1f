"""Routes for requesting the deletion of the user's data."""

from cotalume.database.deletion import DeletionRequest
from cotalume.http.authentication import get_current_session, get_current_user_id
from cotalume.http.routing import Blueprint
from cotalume.http.schemas.deletion import DeletionRequestSchema, DeletionStateSchema
from cotalume.services import deletion

blueprint = Blueprint("deletion")


@blueprint.get("/me/deletion")
@blueprint.response(200, DeletionStateSchema)
def get_deletion_state() -> dict[str, DeletionRequest | None]:
    """Get the user's open deletion request, if there is one."""
    return {"open_request": deletion.find_open_request(get_current_user_id())}


@blueprint.post("/me/deletion")
@blueprint.response(202, DeletionRequestSchema)
def request_deletion() -> DeletionRequest:
    """Request the deletion of the user's data. While a request is open, that one is returned."""
    return deletion.request_deletion(get_current_session())
