"""Health checks."""

from cotalume.http.routing import Access, Blueprint

blueprint = Blueprint("health")


@blueprint.get("/health", access=Access.PUBLIC)
@blueprint.response(204)
def check_health() -> None:
    """Answer without touching any dependency. The app uses this to detect connectivity."""
