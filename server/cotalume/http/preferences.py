"""Routes for a member's payment preferences."""

from uuid import UUID

from cotalume.database.preferences import PaymentPreferences
from cotalume.domain.preferences import BankAccount, DirectDebitExistsError, QuotaNotPayableError
from cotalume.domain.quotas import QuotaNotFoundError
from cotalume.http.authentication import get_current_user_id
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.preferences import BankAccountSchema, DigitalSlipRequestSchema, PaymentPreferencesSchema
from cotalume.services import preferences

QUOTA_ERRORS = [QuotaNotFoundError, QuotaNotPayableError]

blueprint = Blueprint("preferences")


@blueprint.get("/payment-prefs", access=Access.MEMBER)
@blueprint.response(200, PaymentPreferencesSchema(many=True))
def list_payment_preferences() -> list[PaymentPreferences]:
    """List the preferences of each quota that has installments to pay."""
    return preferences.list_preferences(get_current_user_id())


@blueprint.put("/payment-prefs/<uuid:quota_id>/digital-slip", access=Access.MEMBER, errors=QUOTA_ERRORS)
@blueprint.arguments(DigitalSlipRequestSchema, as_kwargs=True)
@blueprint.response(200, PaymentPreferencesSchema)
def enable_digital_slip(quota_id: UUID, slip_email: str) -> PaymentPreferences:
    """Opt in to digital slips, or change their e-mail address."""
    return preferences.set_slip_email(get_current_user_id(), quota_id, slip_email)


@blueprint.delete("/payment-prefs/<uuid:quota_id>/digital-slip", access=Access.MEMBER, errors=QUOTA_ERRORS)
@blueprint.response(200, PaymentPreferencesSchema)
def disable_digital_slip(quota_id: UUID) -> PaymentPreferences:
    """Opt out of digital slips."""
    return preferences.set_slip_email(get_current_user_id(), quota_id, None)


@blueprint.put(
    "/payment-prefs/<uuid:quota_id>/direct-debit", access=Access.MEMBER, errors=[*QUOTA_ERRORS, DirectDebitExistsError]
)
@blueprint.arguments(BankAccountSchema)
@blueprint.response(200, PaymentPreferencesSchema)
def request_direct_debit(bank_account: BankAccount, quota_id: UUID) -> PaymentPreferences:
    """Request direct debit. Repeating the requested or active account changes nothing."""
    return preferences.request_direct_debit(get_current_user_id(), quota_id, bank_account)


@blueprint.delete("/payment-prefs/<uuid:quota_id>/direct-debit", access=Access.MEMBER, errors=QUOTA_ERRORS)
@blueprint.response(200, PaymentPreferencesSchema)
def cancel_direct_debit(quota_id: UUID) -> PaymentPreferences:
    """Cancel direct debit or its request."""
    return preferences.cancel_direct_debit(get_current_user_id(), quota_id)
