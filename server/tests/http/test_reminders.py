from datetime import date, datetime, timedelta
from functools import partial

import pytest

from cotalume.domain.assemblies import AssemblyStatus
from cotalume.domain.preferences import DebitStatus
from cotalume.domain.quotas import QuotaStatus
from tests.factories.assemblies import AssemblyFactory
from tests.factories.contracts import GroupFactory, create_contract, create_overdue_contract
from tests.factories.preferences import DirectDebitFactory
from tests.factories.slips import create_open_slip, get_installment_ids, pay_slip
from tests.support.client import create_client
from tests.support.database import count_statements

BID_CUTOFF = datetime.fromisoformat("2027-01-25T18:00-03:00")


@pytest.fixture
def contract(member):
    return create_contract(member)


def list_reminders(member, kind):
    return create_client(member).get("/reminders").json[kind]


def create_assembly(contract, **attributes):
    return AssemblyFactory(group=contract.quota.group, bid_cutoff=BID_CUTOFF, **attributes)


def test_due_reminder_fires_at_9_three_days_before(member, contract):
    assert list_reminders(member, "due")[0] == {
        "id": f"due:{get_installment_ids(contract, [19])[0]}",
        "fireAt": "2027-01-17T09:00:00-03:00",
        "expiresAt": "2027-01-21T00:00:00-03:00",
        "quotaId": str(contract.quota_id),
        "groupCode": contract.quota.group.code,
        "quotaNumber": contract.quota.number,
        "dueDate": "2027-01-20",
        "isDirectDebitActive": False,
    }


def test_due_reminders_cover_six_months(member, contract):
    due_dates = [reminder["dueDate"] for reminder in list_reminders(member, "due")]

    assert due_dates == [f"2027-{month:02d}-20" for month in range(1, 7)]


@pytest.mark.parametrize(
    ("instant", "expected_due_date"), [("2027-01-21T02:59:59Z", "2027-01-20"), ("2027-01-21T03:00:00Z", "2027-02-20")]
)
def test_due_reminder_expires_at_midnight_in_sao_paulo(member, contract, clock, instant, expected_due_date):
    clock.move_to(datetime.fromisoformat(instant))

    assert list_reminders(member, "due")[0]["dueDate"] == expected_due_date


@pytest.mark.parametrize(
    ("due_day", "expected_days"),
    [(31, ["2027-01-28", "2027-02-25", "2027-03-28"]), (1, ["2027-01-29", "2027-02-26", "2027-03-29"])],
)
def test_fire_dates_around_month_ends(member, due_day, expected_days):
    create_contract(member, group=GroupFactory(start_date=date(2025, 7, due_day)))

    assert [reminder["fireAt"][:10] for reminder in list_reminders(member, "due")[:3]] == expected_days


def test_payment_removes_only_its_installments_reminder(member, contract):
    reminders_before_payment = list_reminders(member, "due")

    pay_slip(create_open_slip(contract, [19]))

    assert list_reminders(member, "due") == reminders_before_payment[1:]


def test_overdue_installments_have_no_reminder(member):
    create_overdue_contract(member)

    assert list_reminders(member, "due")[0]["dueDate"] == "2027-01-15"


@pytest.mark.parametrize(("status", "is_active"), [(DebitStatus.REQUESTED, False), (DebitStatus.ACTIVE, True)])
def test_due_reminder_reports_direct_debit(member, contract, status, is_active):
    DirectDebitFactory(contract=contract, debit_status=status)

    assert list_reminders(member, "due")[0]["isDirectDebitActive"] == is_active


def test_assembly_reminder_fires_two_days_before_the_cutoff(member, contract):
    assembly = create_assembly(contract)

    [reminder] = list_reminders(member, "assembly")

    assert (reminder["id"], reminder["fireAt"]) == (f"assembly:{assembly.id}", "2027-01-23T21:00:00+00:00")


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 1), (0, 0)])
def test_assembly_reminder_expires_at_the_cutoff(member, contract, clock, offset_seconds, expected_count):
    create_assembly(contract)
    clock.move_to(BID_CUTOFF + timedelta(seconds=offset_seconds))

    assert len(list_reminders(member, "assembly")) == expected_count


def test_two_quotas_in_a_group_share_one_assembly_reminder(member, contract):
    create_contract(member, group=contract.quota.group)
    create_assembly(contract)

    assert len(list_reminders(member, "assembly")) == 1


def test_held_assembly_has_no_reminder(member, contract):
    create_assembly(contract, status=AssemblyStatus.HELD)

    assert list_reminders(member, "assembly") == []


@pytest.mark.parametrize(("contemplated_at", "expected_count"), [(None, 1), (date(2026, 5, 5), 0)])
def test_paid_off_quota_has_assembly_reminders_until_contemplated(member, contemplated_at, expected_count):
    create_assembly(create_contract(member, status=QuotaStatus.PAID_OFF, contemplated_at=contemplated_at))

    assert len(list_reminders(member, "assembly")) == expected_count


def test_cancelled_quota_has_no_reminders(member, member_client):
    create_assembly(create_contract(member, status=QuotaStatus.CANCELLED))

    assert member_client.get("/reminders").json == {"due": [], "assembly": []}


def test_another_members_reminders_are_not_listed(member_client):
    create_assembly(create_contract())

    assert member_client.get("/reminders").json == {"due": [], "assembly": []}


def test_sql_statement_count_does_not_grow_with_the_quota_count(member, member_client, contract):
    fetch_reminders = partial(member_client.get, "/reminders")
    expected_count = count_statements(fetch_reminders)
    for _ in range(3):
        create_assembly(create_contract(member))

    assert count_statements(fetch_reminders) == expected_count
