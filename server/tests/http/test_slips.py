from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest

from cotalume.database.slips import Slip
from cotalume.domain.quotas import QuotaStatus
from tests.factories.contracts import create_contract, create_overdue_contract
from tests.factories.slips import create_balance_slip, create_open_slip, get_installment_ids, pay_slip
from tests.factories.users import SellerFactory
from tests.support.client import create_client
from tests.support.database import count_statements, list_rows, run_concurrently

BALANCE_AMOUNT_CENTS = 293_443_31


@pytest.fixture
def contract(member):
    return create_overdue_contract(member)


def post_preview(client, contract, selection=None):
    return client.post(
        "/slips/preview", json={"quotaId": contract.quota_id, "selection": selection or {"type": "balance"}}
    )


def build_slip_request(contract, **overrides):
    return {
        "quotaId": contract.quota_id,
        "selection": {"type": "balance"},
        "expectedAmount": BALANCE_AMOUNT_CENTS,
        "idempotencyKey": uuid4(),
        **overrides,
    }


def test_balance_preview_itemizes_the_late_charges(member_client, contract):
    assert post_preview(member_client, contract).json["quote"]["breakdown"] == {
        "upcomingCount": 174,
        "upcomingAmount": 289_999_98,
        "overdueCount": 2,
        "overdueAmount": 3_333_34,
        "principal": 293_333_32,
        "fee": 66_66,
        "interest": 43_33,
    }


def test_preview_names_the_slip_that_would_be_replaced(member_client, contract):
    slip = create_open_slip(contract, [5])

    [replaced_slip] = post_preview(member_client, contract).json["replacedSlips"]

    assert replaced_slip["id"] == str(slip.id)


@pytest.mark.parametrize(("days_after_due_date", "expected_count"), [(5, 1), (6, 0)])
def test_preview_warns_of_a_recently_expired_slip(member, contract, clock, days_after_due_date, expected_count):
    create_open_slip(contract, [5])
    clock.shift(timedelta(days=3 + days_after_due_date))

    assert len(post_preview(create_client(member), contract).json["clearingSlips"]) == expected_count


def test_balance_slip_cannot_be_limited_to_some_installments(member_client, contract):
    assert post_preview(member_client, contract, {"type": "balance", "installmentCount": 1}).status_code == 422


def test_member_cannot_request_a_first_slip(member_client, contract):
    assert post_preview(member_client, contract, {"type": "first"}).status_code == 422


def test_balance_slip_line_carries_the_due_factor_and_amount(member_client, contract):
    line = member_client.post("/slips", json=build_slip_request(contract)).json["typeableLine"]

    assert (len(line), line[-14:]) == (47, "16880029344331")


def test_open_slip_totals_the_amounts_and_late_charges(member_client, contract):
    selection = {"type": "open", "installmentIds": get_installment_ids(contract, [5, 6])}
    request = build_slip_request(contract, selection=selection, expectedAmount=3_443_33)

    slip = member_client.post("/slips", json=request).json

    assert (slip["amount"], slip["status"]) == (3_443_33, "issued")


def test_slip_due_date_counts_from_the_date_in_sao_paulo(member, contract, clock):
    clock.move_to(datetime(2027, 1, 12, 2, 30, tzinfo=UTC))

    assert post_preview(create_client(member), contract).json["quote"]["dueDate"] == "2027-01-14"


def test_total_that_changed_since_the_preview_returns_409(member, contract, clock):
    clock.shift(timedelta(days=1))

    response = create_client(member).post("/slips", json=build_slip_request(contract))

    assert (response.status_code, response.json["code"]) == (409, "slip_amount_changed")
    assert response.json["details"]["amount"] == 293_444_43


def test_total_lowered_by_a_payment_since_the_preview_returns_409(member_client, contract):
    pay_slip(create_open_slip(contract, [5]))

    assert member_client.post("/slips", json=build_slip_request(contract)).json["code"] == "slip_amount_changed"


def test_retry_returns_the_same_slip_after_midnight(member, member_client, contract, clock):
    request = build_slip_request(contract)
    expected_id = member_client.post("/slips", json=request).json["id"]
    clock.shift(timedelta(days=1))

    assert create_client(member).post("/slips", json=request).json["id"] == expected_id


def test_idempotency_key_of_a_different_slip_returns_409(member_client, contract):
    request = build_slip_request(contract)
    member_client.post("/slips", json=request)

    response = member_client.post("/slips", json={**request, "selection": {"type": "open"}})

    assert response.json["code"] == "idempotency_key_reused"


def test_idempotency_key_of_another_member_issues_a_new_slip(member_client, contract):
    other_contract = create_overdue_contract()
    other_request = build_slip_request(other_contract)
    create_client(other_contract.member).post("/slips", json=other_request)

    response = member_client.post("/slips", json={**other_request, "quotaId": contract.quota_id})

    assert response.json["quotaId"] == str(contract.quota_id)


def test_concurrent_retries_issue_one_slip(member_client, contract):
    post_slip = partial(member_client.post, "/slips", json=build_slip_request(contract))

    responses = run_concurrently([post_slip] * 8)

    [slip] = list_rows(Slip)
    assert {response.json["id"] for response in responses} == {str(slip.id)}


def test_concurrent_requests_leave_one_issued_slip(member_client, contract):
    run_concurrently([partial(member_client.post, "/slips", json=build_slip_request(contract)) for _ in range(8)])

    assert sorted(slip.status for slip in list_rows(Slip)) == ["cancelled"] * 7 + ["issued"]


def test_new_slip_cancels_an_overlapping_slip_of_another_type(member_client, contract):
    open_slip = create_open_slip(contract, [5])

    member_client.post("/slips", json=build_slip_request(contract))

    assert (open_slip.status, open_slip.cancel_reason) == ("cancelled", "replaced")


def test_new_slip_keeps_a_slip_for_other_installments(contract):
    first_slip = create_open_slip(contract, [5])

    create_open_slip(contract, [6])

    assert first_slip.status == "issued"


def test_cancelled_quota_has_nothing_to_pay(member_client, contract):
    contract.quota.status = QuotaStatus.CANCELLED

    assert member_client.post("/slips", json=build_slip_request(contract)).json["code"] == "nothing_to_pay"


def test_seller_with_both_profiles_cannot_issue_a_slip_for_a_client(app):
    seller = SellerFactory(is_member=True)
    request = build_slip_request(create_overdue_contract(seller=seller))

    assert create_client(seller).post("/slips", json=request).status_code == 404


def test_seller_with_both_profiles_cannot_read_a_clients_slip(app):
    seller = SellerFactory(is_member=True)
    slip = create_balance_slip(create_contract(seller=seller))

    assert create_client(seller).get(f"/slips/{slip.id}").status_code == 404


def test_preview_for_a_quota_of_another_member_returns_404(member_client):
    assert post_preview(member_client, create_contract()).status_code == 404


@pytest.mark.parametrize("path_suffix", ["", "/pdf"])
def test_slip_of_another_member_returns_404(member_client, path_suffix):
    slip = create_balance_slip(create_contract())

    assert member_client.get(f"/slips/{slip.id}{path_suffix}").status_code == 404


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(3, "issued"), (4, "expired")])
def test_slip_expires_the_day_after_its_due_date(member, contract, clock, elapsed_days, expected_status):
    create_balance_slip(contract)
    clock.shift(timedelta(days=elapsed_days))

    [slip] = create_client(member).get(f"/slips?status={expected_status}").json["items"]

    assert slip["status"] == expected_status


def test_paid_slip_offers_no_line_barcode_or_pdf_url(member_client, contract):
    slip = pay_slip(create_balance_slip(contract)).slip

    body = member_client.get(f"/slips/{slip.id}").json

    assert (body["typeableLine"], body["barcode"], body["pdfUrl"]) == (None, None, None)


def test_pdf_of_a_cancelled_slip_returns_409(member_client, contract):
    slip = create_open_slip(contract, [5])
    create_balance_slip(contract)

    assert member_client.get(f"/slips/{slip.id}/pdf").json["code"] == "slip_not_payable"


def test_pdf_does_not_change_with_the_date_or_the_members_details(member, member_client, contract, clock):
    path = f"/slips/{create_balance_slip(contract).id}/pdf"
    expected_pdf = member_client.get(path).data
    member.name = "Marina Souza"
    clock.shift(timedelta(days=1))

    assert create_client(member).get(path).data == expected_pdf


def test_list_puts_payable_slips_first(member_client, contract):
    create_open_slip(contract, [5])
    pay_slip(create_open_slip(contract, [6]))

    assert [slip["status"] for slip in member_client.get("/slips").json["items"]] == ["issued", "paid"]


@pytest.mark.parametrize("status", ["paid", "cancelled"])
def test_list_filters_by_status(member_client, contract, status):
    create_open_slip(contract, [5])
    pay_slip(create_open_slip(contract, [5]))

    assert [slip["status"] for slip in member_client.get(f"/slips?status={status}").json["items"]] == [status]


def test_list_sql_statement_count_does_not_grow_with_the_slip_count(member, member_client, contract):
    create_balance_slip(contract)
    expected_count = count_statements(lambda: member_client.get("/slips"))
    for _ in range(3):
        create_balance_slip(create_contract(member))

    assert count_statements(lambda: member_client.get("/slips")) == expected_count
