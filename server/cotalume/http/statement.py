"""Routes for the statement. A quota's own routes serve its member and the seller who sold it."""

from uuid import UUID

from flask import Response

from cotalume.domain.quotas import QuotaNotFoundError
from cotalume.domain.statement import BalanceHistory, StatementInstallment
from cotalume.http.authentication import get_current_user_id
from cotalume.http.files import BINARY_SCHEMA, PDF_MEDIA_TYPE, build_pdf_response
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.statement import BalanceHistorySchema, InstallmentSchema, StatementSchema
from cotalume.services import installments, statement

blueprint = Blueprint("statement")


@blueprint.get("/quotas", access=Access.MEMBER)
@blueprint.response(200, StatementSchema)
def get_statement() -> statement.Statement:
    """Get the member's account position and quotas, overdue ones first."""
    return statement.get_member_statement(get_current_user_id())


@blueprint.get("/quotas/<uuid:quota_id>/installments", errors=[QuotaNotFoundError])
@blueprint.response(200, InstallmentSchema(many=True))
def list_installments(quota_id: UUID) -> list[StatementInstallment]:
    """List all installments of a quota."""
    return installments.list_installments(get_current_user_id(), quota_id)


@blueprint.get("/quotas/<uuid:quota_id>/balance-history", errors=[QuotaNotFoundError])
@blueprint.response(200, BalanceHistorySchema)
def get_balance_history(quota_id: UUID) -> BalanceHistory:
    """Get a quota's outstanding balance so far and its projection."""
    return statement.get_balance_history(get_current_user_id(), quota_id)


@blueprint.get("/quotas/<uuid:quota_id>/pdf", errors=[QuotaNotFoundError])
@blueprint.response(200, BINARY_SCHEMA, content_type=PDF_MEDIA_TYPE)
def download_statement_pdf(quota_id: UUID) -> Response:
    """Download a quota's statement."""
    return build_pdf_response(statement.get_statement_pdf(get_current_user_id(), quota_id))
