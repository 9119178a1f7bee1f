from decimal import Decimal

import pytest

from cotalume.database.quotas import Group, Quota
from tests.factories.contracts import GroupFactory, QuotaFactory, create_contract
from tests.support.commands import run_command
from tests.support.database import list_rows

pytestmark = pytest.mark.usefixtures("app")


def run_create_command(code="1042", *overrides):
    return run_command(
        *("groups", "create", code, "--credit-value", "100.000,00", "--term-months", 60, "--admin-fee", "16"),
        *("--reserve-fund", "2", "--start-date", "20/07/2025", "--quota-count", 3, *overrides),
    )


def test_create_adds_available_quotas_numbered_from_one():
    run_create_command()

    assert {quota.number: quota.status for quota in list_rows(Quota)} == dict.fromkeys([1, 2, 3], "available")


def test_create_reports_the_installment():
    assert "60 installments of R$\xa01.966,67" in run_create_command().output


def test_new_group_is_forming():
    run_create_command()

    assert [group.status for group in list_rows(Group)] == ["forming"]


@pytest.mark.parametrize("percent", ["16,5", "16.50", "16,5%"])
def test_create_stores_the_percent_as_a_rate(percent):
    run_create_command("1042", "--admin-fee", percent)

    assert [group.admin_fee_rate for group in list_rows(Group)] == [Decimal("0.165")]


@pytest.mark.parametrize("code", ["0930", "930"])
def test_create_refuses_an_existing_code(code):
    GroupFactory(code="0930")

    result = run_create_command(code)

    assert (result.exit_code, result.output) == (1, "Error: group=0930 already exists\n")


@pytest.mark.parametrize("code", ["10/42", "1234567890123", ""])
def test_create_refuses_a_malformed_code(code):
    assert run_create_command(code).exit_code == 2


@pytest.mark.parametrize(
    "override",
    [
        ("--term-months", 361),
        ("--quota-count", 0),
        ("--admin-fee", "100"),
        ("--admin-fee", "16,125"),
        ("--credit-value", "0,10"),
        ("--credit-value", "99.000.000,00"),
    ],
)
def test_create_refuses_a_value_out_of_range(override):
    result = run_create_command("1042", *override)

    assert result.exit_code != 0
    assert list_rows(Group) == []


def test_list_counts_the_sold_quotas():
    group = create_contract().quota.group
    QuotaFactory.create_batch(2, group=group)

    assert "1 of 3" in run_command("groups", "list").output


@pytest.mark.parametrize("status", ["forming", "active", "closed"])
def test_set_status_changes_the_group(status):
    group = GroupFactory()

    run_command("groups", "set-status", group.code, status)

    assert group.status == status


def test_set_status_notifies_sellers(seller_client, published_events):
    run_command("groups", "set-status", GroupFactory().code, "closed")

    assert [event["topics"] for event in published_events] == [["reservations"]]


def test_set_status_of_an_unknown_group_fails():
    result = run_command("groups", "set-status", "9999", "closed")

    assert (result.exit_code, result.output) == (1, "Error: group=9999 was not found\n")
