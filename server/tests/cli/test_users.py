import pytest

from cotalume.domain.clock import get_current_time
from cotalume.domain.details import ProfileChangeStatus
from tests.factories.contracts import create_contract
from tests.factories.details import ProfileChangeFactory
from tests.factories.preferences import DigitalSlipFactory
from tests.factories.users import MemberFactory
from tests.support.commands import run_command
from tests.support.one_time_codes import receive_code, request_code, verify_code

NEW_EMAIL = "new@example.com"


def set_email(cpf):
    return run_command("users", "set-email", cpf, "New@Example.com", "--yes")


def test_codes_go_to_the_new_address(member, smtp_sink):
    set_email(member.cpf)

    request_code(member.cpf)

    assert [message["To"] for message in smtp_sink.receive_messages()] == [NEW_EMAIL]


def test_password_is_cleared(member):
    member.password_hash = "hash"

    set_email(member.cpf)

    assert member.password_hash is None


def test_sessions_are_revoked(member, member_client):
    set_email(member.cpf)

    assert member_client.get("/me").status_code == 401


def test_unsent_mail_to_the_previous_address_is_cancelled(member, smtp_sink):
    request_code(member.cpf)

    set_email(member.cpf)

    assert smtp_sink.receive_messages() == []


def test_pending_profile_change_is_rejected(member):
    change = ProfileChangeFactory(user=member)

    set_email(member.cpf)

    assert change.status == ProfileChangeStatus.REJECTED


@pytest.mark.parametrize(
    ("slip_email", "expected_email"), [("old@example.com", NEW_EMAIL), ("other@example.com", "other@example.com")]
)
def test_digital_slips_move_only_from_the_previous_address(app, slip_email, expected_email):
    member = MemberFactory(email="old@example.com")
    preferences = DigitalSlipFactory(contract=create_contract(member), slip_email=slip_email)

    set_email(member.cpf)

    assert preferences.slip_email == expected_email


def test_digital_slips_of_a_relative_with_the_same_address_do_not_move(member):
    preferences = DigitalSlipFactory(slip_email=member.email)
    expected_email = member.email

    set_email(member.cpf)

    assert preferences.slip_email == expected_email


def test_erased_account_can_sign_in_again(smtp_sink):
    member = MemberFactory(email=None, phone=None, erased_at=get_current_time())

    set_email(member.cpf)

    assert verify_code(member.cpf, receive_code(smtp_sink, member.cpf)).status_code == 200


def test_declined_confirmation_changes_nothing(member):
    run_command("users", "set-email", member.cpf, NEW_EMAIL, standard_input="n\n")

    assert member.email != NEW_EMAIL


def test_unknown_cpf_is_reported(app):
    assert set_email("39053344705").output == "Error: no user has the given cpf\n"
