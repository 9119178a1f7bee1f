from datetime import UTC, datetime
from decimal import Decimal

import pytest

from cotalume.domain.assemblies import AssemblyStatus, Award
from cotalume.domain.quotas import QuotaStatus
from tests.factories.assemblies import AssemblyFactory
from tests.factories.contracts import create_contract
from tests.support.database import count_statements


@pytest.fixture
def group(member):
    return create_contract(member).quota.group


def list_assemblies(client):
    return client.get("/assemblies").json["items"]


def test_assemblies_are_listed_latest_first(member_client, group):
    january = AssemblyFactory(group=group)
    february = AssemblyFactory(group=group, date=datetime(2027, 2, 26, 22, tzinfo=UTC))

    assert [item["id"] for item in list_assemblies(member_client)] == [str(february.id), str(january.id)]


def test_two_quotas_of_one_group_list_its_assembly_once(member_client, member, group):
    create_contract(member, group=group)
    AssemblyFactory(group=group)

    assert len(list_assemblies(member_client)) == 1


def test_another_members_group_is_not_listed(member_client, group):
    AssemblyFactory(group=create_contract().quota.group)

    assert list_assemblies(member_client) == []


def test_group_of_a_cancelled_quota_is_not_listed(member_client, member):
    AssemblyFactory(group=create_contract(member, status=QuotaStatus.CANCELLED).quota.group)

    assert list_assemblies(member_client) == []


def test_scheduled_assembly_has_its_link_and_no_result(member_client, group):
    AssemblyFactory(group=group, location="https://example.com/sala")

    [item] = list_assemblies(member_client)

    assert (item["onlineUrl"], item["resultText"], item["awards"]) == ("https://example.com/sala", None, [])


def test_result_has_only_quota_numbers_and_percents(member_client, group):
    AssemblyFactory(group=group, status=AssemblyStatus.HELD, awards=[Award(58), Award(211, Decimal("43.50"))])

    [item] = list_assemblies(member_client)

    assert item["awards"] == [{"quotaNumber": 58, "bidPercent": None}, {"quotaNumber": 211, "bidPercent": "43.50"}]


def test_sql_statement_count_does_not_grow_with_the_groups(member_client, member, group):
    AssemblyFactory(group=group)
    expected_count = count_statements(lambda: list_assemblies(member_client))
    for _ in range(3):
        AssemblyFactory(group=create_contract(member).quota.group)

    assert count_statements(lambda: list_assemblies(member_client)) == expected_count
