from cotalume.database.emails import OutgoingEmail
from tests.factories.contracts import create_contract
from tests.factories.slips import create_balance_slip
from tests.factories.users import MemberFactory
from tests.support.commands import run_command
from tests.support.database import list_rows
from tests.support.one_time_codes import request_code

NEW_CPF = "01234567890"


def test_next_slip_has_the_corrected_name_and_cpf(member):
    contract = create_contract(member)

    run_command("users", "correct", member.cpf, "--new-name", "Marina Prado", "--new-cpf", "012.345.678-90")

    payer = create_balance_slip(contract).payer
    assert (payer.name, payer.cpf) == ("Marina Prado", NEW_CPF)


def test_portfolio_search_finds_the_corrected_cpf(member, seller, seller_client):
    create_contract(member, seller)

    run_command("users", "correct", member.cpf, "--new-cpf", NEW_CPF)

    assert [item["name"] for item in seller_client.get(f"/portfolio?search={NEW_CPF}").json["items"]] == [member.name]


def test_stored_mail_takes_the_corrected_cpf(member):
    request_code(member.cpf)

    run_command("users", "correct", member.cpf, "--new-cpf", NEW_CPF)

    assert [email.recipient_cpf for email in list_rows(OutgoingEmail)] == [NEW_CPF]


def test_cpf_of_another_user_is_refused(member):
    MemberFactory(cpf=NEW_CPF)

    result = run_command("users", "correct", member.cpf, "--new-cpf", NEW_CPF)

    assert result.exit_code == 1
    assert "another user has the new cpf" in result.output


def test_correction_without_a_new_value_is_a_usage_error(member):
    assert run_command("users", "correct", member.cpf).exit_code == 2
