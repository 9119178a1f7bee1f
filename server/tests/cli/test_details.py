from dataclasses import replace

import pytest

from cotalume.domain.details import ContactDetails, ProfileChangeStatus
from cotalume.services.details import cancel_change
from tests.factories.contracts import create_contract
from tests.factories.details import NEW_ADDRESS, ProfileChangeFactory
from tests.factories.preferences import DigitalSlipFactory
from tests.support.client import create_client
from tests.support.commands import run_command


@pytest.fixture
def change(member):
    return ProfileChangeFactory(user=member)


def get_registered_details(user):
    return ContactDetails(user.email, user.phone, user.marital_status, user.address.value)


def test_empty_list_prints_a_message(app):
    assert run_command("details", "list").output == "There are no pending profile changes.\n"


def test_list_shows_only_the_changed_values(member):
    ProfileChangeFactory(user=member, payload=replace(get_registered_details(member), phone="1133334444"))

    [row] = run_command("details", "list").output.splitlines()[2:]

    assert row.strip().endswith("Phone: (11) 93333-4444 -> (11) 3333-4444")


def test_list_prints_the_members_text_literally(member):
    address = replace(NEW_ADDRESS, street="D'Ávila & <Filhos>")
    ProfileChangeFactory(user=member, payload=replace(get_registered_details(member), address=address))

    assert "D'Ávila & <Filhos>" in run_command("details", "list").output


def test_apply_updates_the_account(member, change):
    run_command("details", "apply", change.id)

    assert (get_registered_details(member), change.status) == (change.payload, ProfileChangeStatus.APPLIED)


def test_apply_notifies_the_member_and_the_seller(member, seller, change, published_events):
    create_contract(member, seller)
    create_client(member)
    create_client(seller)

    run_command("details", "apply", change.id)

    assert [event["topics"] for event in published_events] == [["details", "preferences", "users"], ["portfolio"]]


def test_apply_redirects_digital_slips_from_the_previous_address(member, change):
    preferences = DigitalSlipFactory(contract=create_contract(member), slip_email=member.email)

    run_command("details", "apply", change.id)

    assert preferences.slip_email == change.payload.email


def test_cancelled_change_cannot_be_applied(member, change):
    reviewed_id = change.id
    cancel_change(member.id)

    assert "is not pending" in run_command("details", "apply", reviewed_id).output


def test_rejected_change_cannot_be_applied(change):
    run_command("details", "reject", change.id, "--reason", "CEP incorreto")

    assert "is not pending" in run_command("details", "apply", change.id).output


def test_reject_leaves_the_account(member, change):
    expected_details = get_registered_details(member)

    run_command("details", "reject", change.id, "--reason", "CEP incorreto")

    assert get_registered_details(member) == expected_details


def test_member_sees_the_rejection_reason(member_client, change):
    run_command("details", "reject", change.id, "--reason", "CEP incorreto")

    latest_change = member_client.get("/me/details").json["latestChange"]
    assert (latest_change["status"], latest_change["rejectReason"]) == ("rejected", "CEP incorreto")
