"""Routes for a seller's portfolio."""

from uuid import UUID

from cotalume.domain.pagination import PageRequest
from cotalume.domain.portfolio import ClientEmailMissingError, ClientFilter, ClientNotFoundError, ClientSort
from cotalume.domain.quotas import QuotaNotFoundError
from cotalume.domain.slips import NothingToPayError, SlipAmountTooLargeError
from cotalume.http.authentication import get_current_user_id
from cotalume.http.rate_limits import RateLimitedError, limit_client_emails
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.portfolio import (
    ClientPageSchema,
    ClientQuerySchema,
    ClientStatementSchema,
    SlipDeliverySchema,
)
from cotalume.services import portfolio, portfolio_slips

blueprint = Blueprint("portfolio")


@blueprint.get("/portfolio", access=Access.SELLER)
@blueprint.arguments(ClientQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ClientPageSchema)
def list_clients(
    search: str, client_filter: ClientFilter, sort: ClientSort, page_request: PageRequest
) -> portfolio.ClientPage:
    """List the seller's clients. search matches a name, CPF, group code or quota number."""
    return portfolio.list_clients(get_current_user_id(), search, client_filter, sort, page_request)


@blueprint.get("/portfolio/<uuid:client_id>", access=Access.SELLER, errors=[ClientNotFoundError])
@blueprint.response(200, ClientStatementSchema)
def get_client_statement(client_id: UUID) -> portfolio.ClientStatement:
    """Get a client's statement, limited to the quotas that the seller sold."""
    return portfolio.get_client_statement(get_current_user_id(), client_id)


@blueprint.post(
    "/portfolio/quotas/<uuid:quota_id>/send-slip",
    access=Access.SELLER,
    errors=[QuotaNotFoundError, ClientEmailMissingError, NothingToPayError, SlipAmountTooLargeError, RateLimitedError],
)
@limit_client_emails
@blueprint.response(202, SlipDeliverySchema)
def send_client_slip(quota_id: UUID) -> portfolio_slips.SlipDelivery:
    """E-mail the client a slip for the overdue installments and the next one, or the payable slips that overlap."""
    return portfolio_slips.send_client_slip(get_current_user_id(), quota_id)
