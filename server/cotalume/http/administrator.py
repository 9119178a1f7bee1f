"""The administrator's contact, available before sign-in."""

from cotalume.config import get_settings
from cotalume.domain.administrator import Administrator
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.administrator import AdministratorSchema

blueprint = Blueprint("administrator", common_errors=())


@blueprint.get("/administrator", access=Access.PUBLIC)
@blueprint.response(200, AdministratorSchema)
def get_administrator() -> Administrator:
    """Get the administrator's contact and privacy policy address."""
    return get_settings().administrator
