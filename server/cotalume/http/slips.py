"""Routes for a member's slips."""

from uuid import UUID

from flask import Response

from cotalume.database.slips import Slip
from cotalume.domain.pagination import Page, PageRequest
from cotalume.domain.quotas import QuotaNotFoundError
from cotalume.domain.slips import (
    IdempotencyKeyReusedError,
    InstallmentsNotPayableError,
    NothingToPayError,
    SlipAmountChangedError,
    SlipAmountTooLargeError,
    SlipNotFoundError,
    SlipNotPayableError,
    SlipSelection,
    SlipStatus,
)
from cotalume.http.authentication import get_current_user_id
from cotalume.http.files import BINARY_SCHEMA, PDF_MEDIA_TYPE, build_pdf_response
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.slips import (
    SlipPageSchema,
    SlipPreviewRequestSchema,
    SlipPreviewSchema,
    SlipQuerySchema,
    SlipRequestSchema,
    SlipSchema,
)
from cotalume.services import slips

QUOTE_ERRORS = [QuotaNotFoundError, NothingToPayError, InstallmentsNotPayableError, SlipAmountTooLargeError]

blueprint = Blueprint("slips")


@blueprint.post("/slips/preview", access=Access.MEMBER, errors=QUOTE_ERRORS)
@blueprint.arguments(SlipPreviewRequestSchema, as_kwargs=True)
@blueprint.response(200, SlipPreviewSchema)
def preview_slip(quota_id: UUID, selection: SlipSelection) -> slips.SlipPreview:
    """Calculate a slip without issuing it."""
    return slips.preview_slip(get_current_user_id(), quota_id, selection)


@blueprint.post(
    "/slips", access=Access.MEMBER, errors=[*QUOTE_ERRORS, SlipAmountChangedError, IdempotencyKeyReusedError]
)
@blueprint.arguments(SlipRequestSchema, as_kwargs=True)
@blueprint.response(201, SlipSchema)
def issue_slip(quota_id: UUID, selection: SlipSelection, expected_amount_cents: int, idempotency_key: UUID) -> Slip:
    """Issue a slip. Repeating idempotencyKey returns the same slip."""
    return slips.issue_slip(get_current_user_id(), quota_id, selection, expected_amount_cents, idempotency_key)


@blueprint.get("/slips", access=Access.MEMBER)
@blueprint.arguments(SlipQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, SlipPageSchema)
def list_slips(page_request: PageRequest, status: SlipStatus | None = None) -> Page[Slip]:
    """List the member's slips: payable ones first, then the newest."""
    return slips.list_slips(get_current_user_id(), status, page_request)


@blueprint.get("/slips/<uuid:slip_id>", access=Access.MEMBER, errors=[SlipNotFoundError])
@blueprint.response(200, SlipSchema)
def get_slip(slip_id: UUID) -> Slip:
    """Get a slip."""
    return slips.get_slip(get_current_user_id(), slip_id)


@blueprint.get("/slips/<uuid:slip_id>/pdf", access=Access.MEMBER, errors=[SlipNotFoundError, SlipNotPayableError])
@blueprint.response(200, BINARY_SCHEMA, content_type=PDF_MEDIA_TYPE)
def download_slip_pdf(slip_id: UUID) -> Response:
    """Download a payable slip."""
    return build_pdf_response(slips.get_slip_pdf(get_current_user_id(), slip_id))
