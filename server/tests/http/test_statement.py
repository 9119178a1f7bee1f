from datetime import UTC, datetime

import pytest

from cotalume.domain.clock import get_current_time, get_today
from cotalume.domain.quotas import QuotaStatus
from cotalume.services.bid_management import record_bid_payment
from tests.factories.assemblies import AssemblyFactory
from tests.factories.bids import create_winning_bid
from tests.factories.contracts import GroupFactory, create_contract, create_overdue_contract
from tests.factories.slips import create_anticipation_slip, create_balance_slip, pay_slip
from tests.factories.users import MemberFactory
from tests.support.client import create_client
from tests.support.database import count_statements
from tests.support.pdf import extract_text

QUOTA_RESOURCES = ["installments", "balance-history", "pdf"]


def get_first_quota(client):
    return client.get("/quotas").json["quotas"][0]


def test_statement_omits_the_quotas_of_other_members(member_client):
    create_contract()

    assert member_client.get("/quotas").json["quotas"] == []


def test_statement_omits_a_voided_contract(member, member_client):
    create_contract(member).voided_at = get_current_time()

    assert member_client.get("/quotas").json["quotas"] == []


def test_18_of_60_installments_are_30_percent(member, member_client):
    create_contract(member)

    quota = get_first_quota(member_client)

    assert (quota["paidCount"], quota["percentPaid"], quota["outstandingBalance"]) == (18, "30.00", 82_599_94)


def test_overdue_total_includes_late_charges(member, member_client):
    create_overdue_contract(member)

    quota = get_first_quota(member_client)

    assert (quota["overdueCount"], quota["overdueTotal"]) == (2, 3_443_33)


def test_percent_overdue_and_balance_exclude_late_charges(member, member_client):
    create_overdue_contract(member)

    quota = get_first_quota(member_client)

    assert (quota["percentOverdue"], quota["outstandingBalance"]) == ("1.11", 293_333_32)


def test_next_installment_is_the_first_that_is_not_overdue(member, member_client):
    create_overdue_contract(member)

    next_installment = get_first_quota(member_client)["nextInstallment"]

    assert (next_installment["seq"], next_installment["dueDate"]) == (7, "2027-01-15")


@pytest.mark.parametrize(("hour", "minute", "expected_count"), [(2, 59, 0), (3, 0, 1)])
def test_installment_becomes_overdue_at_midnight_in_sao_paulo(member, clock, hour, minute, expected_count):
    create_contract(member)
    clock.move_to(datetime(2027, 1, 21, hour, minute, tzinfo=UTC))

    assert get_first_quota(create_client(member))["overdueCount"] == expected_count


def test_overdue_quotas_come_first_and_paid_off_ones_last(member, member_client):
    paid_off_contract = create_contract(member)
    current_contract = create_contract(member)
    overdue_contract = create_overdue_contract(member)
    pay_slip(create_balance_slip(paid_off_contract))

    quota_ids = [quota["id"] for quota in member_client.get("/quotas").json["quotas"]]

    assert quota_ids == [str(contract.quota_id) for contract in (overdue_contract, current_contract, paid_off_contract)]


def test_position_totals_the_quotas_that_are_not_cancelled(member, member_client):
    create_contract(member)
    create_overdue_contract(member)
    create_overdue_contract(member, status=QuotaStatus.CANCELLED)

    assert member_client.get("/quotas").json["position"] == {
        "quotaCount": 2,
        "creditValue": 350_000_00,
        "paidAmount": 42_066_74,
        "outstandingBalance": 375_933_26,
        "overdueTotal": 3_443_33,
    }


def test_cancelled_quota_has_nothing_due(member, member_client):
    create_overdue_contract(member, status=QuotaStatus.CANCELLED)

    quota = get_first_quota(member_client)

    assert (quota["overdueCount"], quota["nextInstallment"]) == (0, None)


def test_anticipation_shortens_the_term(member, member_client):
    pay_slip(create_anticipation_slip(create_contract(member), installment_count=3))

    assert get_first_quota(member_client)["endDate"] == "2030-03-20"


def test_unapplied_payment_is_under_review(member, member_client):
    pay_slip(create_balance_slip(create_contract(member)), amount_cents=500_00)

    assert get_first_quota(member_client)["paymentUnderReview"] == 500_00


def test_next_assembly_is_the_earliest_of_the_member_groups(member, member_client):
    AssemblyFactory(group=create_contract(member).quota.group, date=datetime(2027, 2, 1, 22, tzinfo=UTC))
    assembly = AssemblyFactory(group=create_contract(member).quota.group)

    assert member_client.get("/quotas").json["nextAssembly"] == {
        "id": str(assembly.id),
        "groupCode": assembly.group.code,
        "date": "2027-01-26T22:00:00+00:00",
        "bidCutoff": "2027-01-25T21:00:00+00:00",
    }


def test_next_assembly_follows_the_clock_between_requests(member, member_client, clock):
    AssemblyFactory(group=create_contract(member).quota.group)
    member_client.get("/quotas")

    clock.move_to(datetime(2027, 1, 27, tzinfo=UTC))

    assert create_client(member).get("/quotas").json["nextAssembly"] is None


def test_cancelled_quota_has_no_next_assembly(member, member_client):
    AssemblyFactory(group=create_contract(member, status=QuotaStatus.CANCELLED).quota.group)

    assert member_client.get("/quotas").json["nextAssembly"] is None


@pytest.mark.parametrize("resource", QUOTA_RESOURCES)
def test_sql_statement_count_does_not_grow_with_the_term(member, member_client, resource):
    short_path = f"/quotas/{create_contract(member).quota_id}/{resource}"
    long_path = f"/quotas/{create_overdue_contract(member).quota_id}/{resource}"
    expected_count = count_statements(lambda: member_client.get(short_path))

    assert count_statements(lambda: member_client.get(long_path)) == expected_count


def test_longest_term_lists_every_installment_in_order(member, member_client):
    contract = create_contract(member, group=GroupFactory(term_months=360))

    installments = member_client.get(f"/quotas/{contract.quota_id}/installments").json

    assert [installment["seq"] for installment in installments] == list(range(1, 361))


def test_sql_statement_count_does_not_grow_with_the_quota_count(member, member_client):
    create_overdue_contract(member)
    expected_count = count_statements(lambda: member_client.get("/quotas"))
    for _ in range(4):
        create_overdue_contract(member)

    assert count_statements(lambda: member_client.get("/quotas")) == expected_count


def test_installments_have_the_status_of_today(member, member_client):
    contract = create_overdue_contract(member)

    installments = member_client.get(f"/quotas/{contract.quota_id}/installments").json

    assert [installment["status"] for installment in installments] == ["paid"] * 4 + ["overdue"] * 2 + ["open"] * 174


def test_balance_history_runs_from_the_plan_total_to_the_current_balance(member, member_client):
    contract = create_overdue_contract(member)

    actual = member_client.get(f"/quotas/{contract.quota_id}/balance-history").json["actual"]

    assert actual[0] == {"date": "2026-07-15", "amount": 300_000_00}
    assert actual[-1] == {"date": "2027-01-08", "amount": 293_333_32}


def test_balance_history_includes_the_credit_of_a_bid(member, member_client):
    contract = create_contract(member)
    record_bid_payment(create_winning_bid(contract, "1.00").protocol_number, get_today())

    actual = member_client.get(f"/quotas/{contract.quota_id}/balance-history").json["actual"]

    assert [point["amount"] for point in actual[-2:]] == [82_599_94, 81_599_94]


def test_projection_reaches_zero_on_the_end_date(member, member_client):
    contract = create_overdue_contract(member)

    projected = member_client.get(f"/quotas/{contract.quota_id}/balance-history").json["projected"]

    assert projected[-1] == {"date": "2041-06-15", "amount": 0}


def test_statement_pdf_lists_the_last_installment(member, member_client):
    contract = create_overdue_contract(member)

    text = extract_text(member_client.get(f"/quotas/{contract.quota_id}/pdf").data)

    assert "180 15/06/2041 – A vencer R$ 1.666,07" in text


def test_statement_pdf_prints_the_name_literally(app):
    member = MemberFactory(name="D'Ávila & <Filhos>")
    contract = create_contract(member)

    response = create_client(member).get(f"/quotas/{contract.quota_id}/pdf")

    assert "D'Ávila & <Filhos>" in extract_text(response.data)


@pytest.mark.parametrize("resource", QUOTA_RESOURCES)
def test_quota_of_another_member_returns_404(member_client, resource):
    response = member_client.get(f"/quotas/{create_contract().quota_id}/{resource}")

    assert (response.status_code, response.json["code"]) == (404, "quota_not_found")


@pytest.mark.parametrize("resource", QUOTA_RESOURCES)
def test_seller_reads_a_quota_that_they_sold(seller, seller_client, resource):
    contract = create_contract(seller=seller)

    assert seller_client.get(f"/quotas/{contract.quota_id}/{resource}").status_code == 200


@pytest.mark.parametrize("resource", QUOTA_RESOURCES)
def test_seller_cannot_read_another_quota_of_their_client(member, seller, seller_client, resource):
    create_contract(member, seller)
    other_contract = create_contract(member)

    assert seller_client.get(f"/quotas/{other_contract.quota_id}/{resource}").status_code == 404
