"""Routes for open groups and a seller's reservations."""

from uuid import UUID

from cotalume.database.quotas import Quota
from cotalume.database.reservations import Reservation
from cotalume.domain.pagination import Page, PageRequest
from cotalume.domain.quotas import GroupNotFoundError, QuotaNotFoundError
from cotalume.domain.reservations import (
    GroupFilter,
    GroupNotOpenError,
    NotEnoughQuotasError,
    QuotasTakenError,
    ReservationIdReusedError,
    ReservationNotFoundError,
    ReservationRequest,
    ReservationStatus,
)
from cotalume.http.authentication import get_current_user_id
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.base import PageQuerySchema
from cotalume.http.schemas.reservations import (
    AvailableQuotaPageSchema,
    GroupPageSchema,
    GroupQuerySchema,
    ReservationPageSchema,
    ReservationQuerySchema,
    ReservationRequestSchema,
    ReservationSchema,
)
from cotalume.services import availability, reservations

GROUP_ERRORS = [GroupNotFoundError, GroupNotOpenError]

blueprint = Blueprint("reservations")


@blueprint.get("/groups", access=Access.SELLER)
@blueprint.arguments(GroupQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, GroupPageSchema)
def list_open_groups(page_request: PageRequest, **bounds: int) -> Page[availability.GroupAvailability]:
    """List the open groups that have an available quota, by credit value. The bounds are inclusive."""
    return availability.list_open_groups(GroupFilter(**bounds), page_request)


@blueprint.get("/groups/<uuid:group_id>/quotas", access=Access.SELLER, errors=GROUP_ERRORS)
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, AvailableQuotaPageSchema)
def list_available_quotas(group_id: UUID, page_request: PageRequest) -> Page[Quota]:
    """List a group's available quotas by number."""
    return availability.list_available_quotas(group_id, page_request)


@blueprint.post(
    "/reservations",
    access=Access.SELLER,
    errors=[*GROUP_ERRORS, QuotaNotFoundError, QuotasTakenError, NotEnoughQuotasError, ReservationIdReusedError],
)
@blueprint.arguments(ReservationRequestSchema)
@blueprint.response(201, ReservationSchema)
def reserve_quotas(request: ReservationRequest) -> Reservation:
    """Reserve a quantity of quotas, or specific ones, all or nothing. Repeating id returns the same reservation.

    The details of quotas_taken hold quotaIds and quotaNumbers; those of not_enough_quotas hold availableCount.
    """
    return reservations.reserve_quotas(get_current_user_id(), request)


@blueprint.get("/reservations", access=Access.SELLER)
@blueprint.arguments(ReservationQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ReservationPageSchema)
def list_reservations(page_request: PageRequest, status: ReservationStatus | None = None) -> Page[Reservation]:
    """List the seller's reservations: active ones by the nearest expiry, then the others from the newest."""
    return reservations.list_reservations(get_current_user_id(), status, page_request)


@blueprint.get("/reservations/<uuid:reservation_id>", access=Access.SELLER, errors=[ReservationNotFoundError])
@blueprint.response(200, ReservationSchema)
def get_reservation(reservation_id: UUID) -> Reservation:
    """Get a reservation."""
    return reservations.get_reservation(get_current_user_id(), reservation_id)


@blueprint.post("/reservations/<uuid:reservation_id>/release", access=Access.SELLER, errors=[ReservationNotFoundError])
@blueprint.response(200, ReservationSchema)
def release_reservation(reservation_id: UUID) -> Reservation:
    """Free the unsold quotas. A reservation that has already ended is returned unchanged."""
    return reservations.release_reservation(get_current_user_id(), reservation_id)
