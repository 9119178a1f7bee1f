from uuid import uuid4

import pytest

from cotalume.services.document_storage import get_document_path
from tests.factories.sales import CLIENT, create_sale
from tests.factories.slips import pay_slip
from tests.factories.users import MemberFactory
from tests.support.commands import run_command


@pytest.fixture
def sale(seller):
    return create_sale(seller)


def test_list_shows_submitted_sales_with_their_documents(sale):
    output = run_command("sales", "list").output

    assert str(sale.id) in output
    assert "id_front, address_proof" in output


def test_list_filters_by_status(sale):
    assert run_command("sales", "list", "--status", "approved").output == "There are no approved sales.\n"


def test_show_prints_the_document_paths(sale):
    output = run_command("sales", "show", sale.id).output

    assert f"id_front: {get_document_path(sale.sorted_documents[0].storage_key)}\n" in output


def test_show_refuses_an_unknown_sale(app):
    sale_id = uuid4()

    result = run_command("sales", "show", sale_id)

    assert (result.exit_code, result.output) == (1, f"Error: sale_id={sale_id} was not found\n")


def test_approve_reports_the_sign_in_instructions(sale):
    assert "Sign-in instructions are queued for joana@example.com." in run_command("sales", "approve", sale.id).output


@pytest.mark.parametrize(("answer", "expected_result"), [("y", (0, "approved")), ("n", (1, "submitted"))])
def test_approve_asks_when_the_email_addresses_differ(sale, answer, expected_result):
    MemberFactory(cpf=CLIENT.cpf, email="marina@example.com")

    result = run_command("sales", "approve", sale.id, standard_input=answer)

    assert "account_email=marina@example.com, not sale_email=joana@example.com" in result.output
    assert (result.exit_code, sale.status) == expected_result


def test_approve_asks_before_restoring_an_erased_account(sale):
    MemberFactory(cpf=CLIENT.cpf, email=None)

    result = run_command("sales", "approve", sale.id, standard_input="n")

    assert "Give the owner of joana@example.com access to it?" in result.output


def test_approve_with_yes_does_not_ask(sale):
    MemberFactory(cpf=CLIENT.cpf)

    run_command("sales", "approve", sale.id, "--yes")

    assert sale.status == "approved"


def test_reject_stores_the_reason(sale):
    run_command("sales", "reject", sale.id, "--reason", "Documento ilegível")

    assert (sale.status, sale.reject_reason) == ("rejected", "Documento ilegível")


def test_reject_reports_a_payment(sale):
    pay_slip(sale.first_slips[0])

    assert "1.966,67; see `exceptions list`" in run_command("sales", "reject", sale.id, "--reason", "Ilegível").output


@pytest.mark.parametrize("reason", [" ", "x" * 256])
def test_reject_refuses_an_invalid_reason(sale, reason):
    assert run_command("sales", "reject", sale.id, "--reason", reason).exit_code == 2
