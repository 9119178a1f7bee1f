"""Routes for a member's bids."""

from decimal import Decimal
from uuid import UUID

from cotalume.database.bids import Bid
from cotalume.domain.bids import (
    BLOCKING_ERRORS,
    BidAssemblyChangedError,
    BidCutoffPassedError,
    BidKeyReusedError,
    BidNotFoundError,
    BidPercentTooHighError,
    BidPercentTooLowError,
)
from cotalume.domain.quotas import QuotaNotFoundError
from cotalume.http.authentication import get_current_user_id
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.bids import BidOfferSchema, BidQuerySchema, BidRequestSchema, BidSchema
from cotalume.services import bids

SUBMISSION_ERRORS = [
    QuotaNotFoundError,
    *BLOCKING_ERRORS,
    BidAssemblyChangedError,
    BidKeyReusedError,
    BidPercentTooLowError,
    BidPercentTooHighError,
]

blueprint = Blueprint("bids")


@blueprint.get("/bids", access=Access.MEMBER, errors=[QuotaNotFoundError])
@blueprint.arguments(BidQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, BidOfferSchema)
def get_bid_offer(quota_id: UUID) -> bids.BidOffer:
    """Get a quota's bids, what it may offer at the next assembly, and its group's recent winning percents."""
    return bids.get_bid_offer(get_current_user_id(), quota_id)


@blueprint.post("/bids", access=Access.MEMBER, errors=SUBMISSION_ERRORS)
@blueprint.arguments(BidRequestSchema, as_kwargs=True)
@blueprint.response(201, BidSchema)
def submit_bid(quota_id: UUID, assembly_id: UUID, percent: Decimal, idempotency_key: UUID) -> Bid:
    """Submit a bid. Repeating idempotencyKey returns the same bid."""
    return bids.submit_bid(get_current_user_id(), quota_id, assembly_id, percent, idempotency_key)


@blueprint.post("/bids/<uuid:bid_id>/cancel", access=Access.MEMBER, errors=[BidNotFoundError, BidCutoffPassedError])
@blueprint.response(200, BidSchema)
def cancel_bid(bid_id: UUID) -> Bid:
    """Cancel a bid before the cutoff. Repeating the request returns the cancelled bid."""
    return bids.cancel_bid(get_current_user_id(), bid_id)
