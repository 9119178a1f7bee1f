from contextlib import suppress
from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from cotalume.database.assemblies import Assembly
from cotalume.database.sessions import AuthSession
from cotalume.domain.assemblies import AssemblyStatus, Award, DuplicateAssemblyError
from cotalume.services.assemblies import schedule_assembly
from cotalume.services.events import get_room_name
from tests.factories.assemblies import AssemblyFactory
from tests.factories.bids import start_assembly
from tests.factories.contracts import GroupFactory, create_contract
from tests.support.client import create_session_tokens
from tests.support.commands import list_pending_rows, run_command
from tests.support.database import list_rows, run_concurrently


@pytest.fixture(autouse=True)
def group(app):
    return GroupFactory(code="1042")


def run_schedule(date="26/01/2027 19:00", bid_cutoff="25/01/2027 18:00", location="Sede", group_code="1042"):
    options = ["--date", date, "--bid-cutoff", bid_cutoff, "--location", location]
    return run_command("assemblies", "schedule", group_code, *options)


def run_reschedule(*options):
    return run_command("assemblies", "reschedule", "1042", "26/01/2027", *options)


def test_schedule_reads_brasilia_time():
    run_schedule(date="31/01/2027 21:00")

    [assembly] = list_rows(Assembly)
    assert assembly.date == datetime(2027, 2, 1, tzinfo=UTC)
    assert assembly.bid_cutoff == datetime(2027, 1, 25, 21, tzinfo=UTC)


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ({"group_code": "9999"}, "group=9999 was not found"),
        ({"date": "08/01/2027 12:00", "bid_cutoff": "07/01/2027 18:00"}, "is not after now=08/01/2027 12:00"),
        ({"bid_cutoff": "26/01/2027 19:00"}, "is not before date=26/01/2027 19:00"),
        ({"date": "29/02/2027 19:00"}, "does not exist"),
        ({"location": " "}, "length=0"),
        ({"location": "x" * 256}, "length=256"),
    ],
)
def test_schedule_refuses_invalid_input(options, expected_message):
    result = run_schedule(**options)

    assert expected_message in result.output
    assert list_rows(Assembly) == []


@pytest.mark.parametrize(("date", "expected_count"), [("26/01/2027 23:59", 1), ("27/01/2027 00:00", 2)])
def test_group_has_one_assembly_per_day_in_sao_paulo(date, expected_count):
    run_schedule()

    run_schedule(date=date)

    assert len(list_rows(Assembly)) == expected_count


def test_concurrent_schedules_create_one_assembly_per_day():
    def try_schedule_assembly(hour):
        start_time = datetime(2027, 1, 26, hour, tzinfo=UTC)
        with suppress(DuplicateAssemblyError):
            schedule_assembly("1042", start_time, start_time - timedelta(days=1), "Sede")

    run_concurrently([partial(try_schedule_assembly, hour) for hour in range(12, 18)])

    assert len(list_rows(Assembly)) == 1


def test_schedule_notifies_only_the_groups_members(group, member, member_client, published_events):
    create_contract(member, group=group)
    [session] = list_rows(AuthSession)
    create_session_tokens(create_contract().member)

    run_schedule()

    expected_topics = ["assemblies", "bids", "reminders", "statement"]
    assert published_events == [{"rooms": [get_room_name(session.id)], "topics": expected_topics}]


def test_reschedule_changes_only_the_given_values(group):
    assembly = AssemblyFactory(group=group, location="Sede")

    run_reschedule("--date", "26/01/2027 20:00")

    assert (assembly.date, assembly.location) == (datetime(2027, 1, 26, 23, tzinfo=UTC), "Sede")


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ([], "at least one of"),
        (["--date", "24/01/2027 19:00"], "is not before date="),
        (["--date", "27/01/2027 10:00"], "already has an assembly on day=2027-01-27"),
    ],
)
def test_reschedule_refuses_invalid_input(group, options, expected_message):
    AssemblyFactory(group=group, date=AssemblyFactory(group=group).date + timedelta(days=1))

    assert expected_message in run_reschedule(*options).output


def test_reschedule_refuses_a_held_assembly(group):
    AssemblyFactory(group=group, status=AssemblyStatus.HELD)

    assert "already has result=" in run_reschedule("--location", "Sede").output


def test_list_shows_brasilia_time(group):
    AssemblyFactory(group=group)

    assert "26/01/2027 19:00" in run_command("assemblies", "list").output


def test_list_keeps_the_locations_text():
    run_schedule(location="D'Ávila & <Filhos> [bold]")

    assert "D'Ávila & <Filhos> [bold]" in run_command("assemblies", "list").output


def test_list_filters_by_group():
    AssemblyFactory()

    assert run_command("assemblies", "list", "1042").output == "No assembly matches.\n"


@pytest.mark.parametrize(("options", "is_listed"), [([], False), (["--all"], True)])
def test_list_shows_held_assemblies_on_request(group, options, is_listed):
    AssemblyFactory(group=group, status=AssemblyStatus.HELD, awards=[Award(58)])

    assert ("Sorteio: cota 58." in run_command("assemblies", "list", *options).output) is is_listed


def test_started_assembly_is_pending_work(group):
    start_assembly(AssemblyFactory(group=group))
    AssemblyFactory(group=group)

    assert "Assemblies without a result 1 assemblies list" in list_pending_rows()
