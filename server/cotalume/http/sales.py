"""Routes for a seller's sales."""

from datetime import date
from uuid import UUID

from cotalume.database.sales import Sale
from cotalume.domain.documents import DocumentsUnavailableError, RequiredDocumentsMissingError
from cotalume.domain.pagination import Page, PageRequest
from cotalume.domain.portfolio import ClientEmailMissingError
from cotalume.domain.reservations import (
    GroupNotOpenError,
    QuotasNotReservedError,
    ReservationNotActiveError,
    ReservationNotFoundError,
)
from cotalume.domain.sales import (
    InvalidAcceptanceTimeError,
    SaleFilter,
    SaleIdReusedError,
    SaleNotFoundError,
    SaleRejectedError,
    SaleStatus,
    SaleSubmission,
    SellerSummary,
)
from cotalume.domain.slips import SlipAmountTooLargeError
from cotalume.http.authentication import get_current_user_id
from cotalume.http.rate_limits import RateLimitedError, limit_client_emails
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.sales import (
    SalePageSchema,
    SaleQuerySchema,
    SaleRequestSchema,
    SaleSchema,
    SellerSummarySchema,
)
from cotalume.services import sales

SUBMISSION_ERRORS = [
    ReservationNotFoundError,
    ReservationNotActiveError,
    QuotasNotReservedError,
    GroupNotOpenError,
    SaleIdReusedError,
    InvalidAcceptanceTimeError,
    DocumentsUnavailableError,
    RequiredDocumentsMissingError,
    SlipAmountTooLargeError,
]

blueprint = Blueprint("sales")


@blueprint.post("/sales", access=Access.SELLER, errors=SUBMISSION_ERRORS)
@blueprint.arguments(SaleRequestSchema)
@blueprint.response(201, SaleSchema)
def submit_sale(submission: SaleSubmission) -> Sale:
    """Submit a sale, and e-mail its proposal and first slips. Repeating id returns the stored sale.

    After reservation_not_active, quotas_not_reserved or group_not_open, the same id can use a new reservation.
    """
    return sales.submit_sale(get_current_user_id(), submission)


@blueprint.get("/sales", access=Access.SELLER)
@blueprint.arguments(SaleQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, SalePageSchema)
def list_sales(
    page_request: PageRequest,
    status: SaleStatus | None = None,
    start_date: date | None = None,
    end_date: date | None = None,
) -> Page[Sale]:
    """List the seller's sales from the newest. The dates are inclusive."""
    return sales.list_sales(get_current_user_id(), SaleFilter(status, start_date, end_date), page_request)


@blueprint.get("/sales/summary", access=Access.SELLER)
@blueprint.response(200, SellerSummarySchema)
def get_seller_summary() -> SellerSummary:
    """Get the figures of the seller's home screen."""
    return sales.get_seller_summary(get_current_user_id())


@blueprint.get("/sales/<uuid:sale_id>", access=Access.SELLER, errors=[SaleNotFoundError])
@blueprint.response(200, SaleSchema)
def get_sale(sale_id: UUID) -> Sale:
    """Get a sale."""
    return sales.get_seller_sale(get_current_user_id(), sale_id)


@blueprint.post(
    "/sales/<uuid:sale_id>/resend",
    access=Access.SELLER,
    errors=[SaleNotFoundError, SaleRejectedError, ClientEmailMissingError, RateLimitedError],
)
@limit_client_emails
@blueprint.response(202, SaleSchema)
def resend_sale_email(sale_id: UUID) -> Sale:
    """E-mail the proposal and the unpaid first slips again, replacing those that have expired."""
    return sales.resend_sale_email(get_current_user_id(), sale_id)
