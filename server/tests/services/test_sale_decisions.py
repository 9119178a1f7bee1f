from functools import partial

import pytest

from cotalume.database.base import db
from cotalume.database.users import Address, User
from cotalume.domain.clock import get_current_time
from cotalume.domain.payment_exceptions import PaymentApplication
from cotalume.domain.payments import ExceptionResolution
from cotalume.domain.sales import ClientEmailMismatchError, SaleAlreadyDecidedError
from cotalume.services.emails import send_due_emails
from cotalume.services.payment_exceptions import apply_exception, close_exception
from cotalume.services.sale_decisions import approve_sale, reject_sale
from cotalume.services.statement import get_member_statement
from cotalume.services.users import get_user_by_cpf
from tests.factories.contracts import create_contract
from tests.factories.reservations import create_available_quotas
from tests.factories.sales import CLIENT, create_sale
from tests.factories.slips import create_balance_slip, pay_slip
from tests.factories.users import MemberFactory, SellerFactory
from tests.support.payments import list_open_exceptions
from tests.support.smtp import get_body

REASON = "Documento ilegível"
DECISIONS = [approve_sale, partial(reject_sale, reason=REASON)]


@pytest.fixture
def sale(seller):
    return create_sale(seller, create_available_quotas(2))


def fetch_account_rows():
    return [db.session.execute(model.__table__.select()).all() for model in (User, Address)]


def test_approval_creates_a_member_without_a_password(sale):
    approve_sale(sale.id)

    member = get_user_by_cpf(CLIENT.cpf)
    assert (member.name, member.email, member.address.value) == (CLIENT.name, CLIENT.email, CLIENT.address)
    assert (member.roles, member.password_hash) == (["member"], None)


def test_approved_quotas_are_active_in_the_statement(sale):
    member = approve_sale(sale.id).member

    assert [quota.status for quota in get_member_statement(member.id).quotas] == ["active", "active"]


def test_first_installment_paid_before_the_approval_stays_paid(sale):
    pay_slip(sale.first_slips[0])

    member = approve_sale(sale.id).member

    assert get_member_statement(member.id).position.paid_amount_cents == 1_966_67


def test_quota_paid_in_full_before_the_approval_is_paid_off(seller):
    sale = create_sale(seller, create_available_quotas(1, term_months=1))
    pay_slip(sale.first_slips[0])

    approve_sale(sale.id)

    assert sale.quotas[0].status == "paid_off"


def test_new_member_receives_sign_in_instructions(sale, smtp_sink):
    send_due_emails()

    approve_sale(sale.id)

    [_, message] = smtp_sink.receive_messages()
    assert message["To"] == CLIENT.email
    assert "código de 6 dígitos" in get_body(message)


def test_existing_member_gets_no_welcome_email(sale, smtp_sink):
    MemberFactory(cpf=CLIENT.cpf, email=CLIENT.email)

    approve_sale(sale.id)

    assert [message["Subject"] for message in smtp_sink.receive_messages()] == [sale.email.subject]


def test_sale_with_an_existing_members_cpf_changes_nothing_in_the_account(member, seller):
    expected_rows = fetch_account_rows()

    approve_sale(create_sale(seller, cpf=member.cpf).id, allows_email_mismatch=True)

    assert fetch_account_rows() == expected_rows


def test_first_slip_reveals_nothing_of_an_existing_account(member, seller):
    [slip] = create_sale(seller, cpf=member.cpf).first_slips

    assert (slip.payer.name, slip.payer.address) == (CLIENT.name, CLIENT.address)


@pytest.mark.parametrize("account_email", ["marina@example.com", None], ids=["different", "erased"])
def test_account_without_the_sales_email_address_needs_confirmation(sale, account_email):
    MemberFactory(cpf=CLIENT.cpf, email=account_email)

    with pytest.raises(ClientEmailMismatchError):
        approve_sale(sale.id)


def test_erased_account_takes_its_contact_data_from_the_sale(sale):
    member = MemberFactory(cpf=CLIENT.cpf, email=None, phone=None, erased_at=get_current_time())

    approve_sale(sale.id, allows_email_mismatch=True)

    db.session.expire_all()
    assert (member.email, member.phone, member.address.value) == (CLIENT.email, CLIENT.phone, CLIENT.address)
    assert member.erased_at is None


def test_seller_who_buys_gains_the_member_profile_and_an_address(sale):
    buyer = SellerFactory(cpf=CLIENT.cpf, email=CLIENT.email, address=None)

    approve_sale(sale.id)

    assert (buyer.roles, buyer.address.value) == (["member", "seller"], CLIENT.address)


def test_rejection_voids_the_contracts_and_frees_the_quotas(sale):
    reject_sale(sale.id, REASON)

    assert [(contract.has_ended, contract.quota.status) for contract in sale.contracts] == [(True, "available")] * 2


def test_rejection_cancels_the_first_slips(sale):
    reject_sale(sale.id, REASON)

    assert [slip.status for slip in sale.first_slips] == ["cancelled", "cancelled"]


def test_rejection_cancels_an_unsent_proposal(sale, smtp_sink):
    reject_sale(sale.id, REASON)

    assert (sale.email_status, smtp_sink.receive_messages()) == ("cancelled", [])


@pytest.mark.parametrize(
    ("amount_cents", "expected_exceptions"),
    [
        (1_966_67, {"contract_ended": 1_966_67}),
        (2_000_00, {"contract_ended": 1_966_67, "surplus": 33_33}),
        (1_000_00, {"shortfall": 1_000_00}),
    ],
)
def test_rejection_lists_each_cent_paid_in_one_exception(sale, amount_cents, expected_exceptions):
    payment = pay_slip(sale.first_slips[0], amount_cents)

    reject_sale(sale.id, REASON)

    assert {exception.reason: exception.unapplied_cents for exception in payment.exceptions} == expected_exceptions


def apply_payment(payment, contract, seq):
    [exception] = payment.exceptions
    quota = (contract.quota.group.code, contract.quota.number)
    apply_exception(exception.id, PaymentApplication(frozenset([seq]), quota, waives_shortfall=True))
    db.session.expire_all()


def test_rejection_omits_refunded_money(sale):
    [surplus] = pay_slip(sale.first_slips[0], 2_000_00).exceptions
    close_exception(surplus.id, ExceptionResolution.REFUNDED)

    reject_sale(sale.id, REASON)

    assert list_open_exceptions() == [("contract_ended", 1_966_67)]


@pytest.mark.parametrize(
    ("amount_cents", "expected_exceptions"),
    [
        (1_000_00, []),
        (3_933_34, [("contract_ended", 1_966_67)]),
        (4_000_00, [("surplus", 66_66), ("contract_ended", 1_966_67)]),
    ],
)
def test_rejection_omits_money_applied_to_another_quota(sale, amount_cents, expected_exceptions):
    apply_payment(pay_slip(sale.first_slips[0], amount_cents), create_contract(), seq=19)

    reject_sale(sale.id, REASON)

    assert list_open_exceptions() == expected_exceptions


def test_rejection_lists_money_applied_from_another_quota(sale):
    apply_payment(pay_slip(create_balance_slip(create_contract()), 1_000_00), sale.contracts[0], seq=1)

    reject_sale(sale.id, REASON)

    assert list_open_exceptions() == [("contract_ended", 1_000_00)]


@pytest.mark.parametrize("slip_index", [0, 1])
@pytest.mark.parametrize("contract_index", [0, 1])
def test_rejection_lists_money_applied_within_the_sale_once(sale, slip_index, contract_index):
    apply_payment(pay_slip(sale.first_slips[slip_index], 1_000_00), sale.contracts[contract_index], seq=1)

    reject_sale(sale.id, REASON)

    assert list_open_exceptions() == [("contract_ended", 1_000_00)]


@pytest.mark.parametrize("decide_first", DECISIONS)
@pytest.mark.parametrize("decide_again", DECISIONS)
def test_sale_is_decided_once(sale, decide_first, decide_again):
    decide_first(sale.id)

    with pytest.raises(SaleAlreadyDecidedError):
        decide_again(sale.id)


@pytest.mark.parametrize("decide_sale", DECISIONS)
def test_decision_notifies_the_seller(sale, seller_client, published_events, decide_sale):
    decide_sale(sale.id)

    [event] = published_events
    assert "sales" in event["topics"]
