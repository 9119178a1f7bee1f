"""Health checks."""

from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.health import ReadinessSchema
from cotalume.services import health

blueprint = Blueprint("health", common_errors=())


@blueprint.get("/health", access=Access.PUBLIC)
@blueprint.response(204)
def check_health() -> None:
    """Answer without touching any dependency. The app uses this to detect connectivity."""


@blueprint.get("/health/ready", access=Access.PUBLIC)
@blueprint.response(200, ReadinessSchema)
@blueprint.alt_response(503, schema=ReadinessSchema)
def check_readiness() -> tuple[health.Readiness, int]:
    """Report on the database and Redis. The API serves requests without Redis, so only the database gives a 503."""
    readiness = health.check_readiness()
    return readiness, 200 if readiness.is_database_available else 503
