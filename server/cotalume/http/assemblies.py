"""Routes for a member's assemblies."""

from cotalume.database.assemblies import Assembly
from cotalume.domain.pagination import Page, PageRequest
from cotalume.http.authentication import get_current_user_id
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.assemblies import AssemblyPageSchema
from cotalume.http.schemas.base import PageQuerySchema
from cotalume.services import assemblies

blueprint = Blueprint("assemblies")


@blueprint.get("/assemblies", access=Access.MEMBER)
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, AssemblyPageSchema)
def list_assemblies(page_request: PageRequest) -> Page[Assembly]:
    """List the assemblies of the member's groups, latest first."""
    return assemblies.list_member_assemblies(get_current_user_id(), page_request)
