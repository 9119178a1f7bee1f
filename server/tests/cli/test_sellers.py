import pytest

from cotalume.database.users import User
from cotalume.domain.clock import get_current_time
from tests.factories.users import MemberFactory, SellerFactory
from tests.support.commands import run_command
from tests.support.database import list_rows

pytestmark = pytest.mark.usefixtures("app")


def run_create_command(code="v-7", cpf="012.345.678-90"):
    return run_command(
        *("sellers", "create", code, "--cpf", cpf, "--name", "Rafael Nogueira"),
        *("--email", "Rafael@Example.com", "--phone", "(41) 99999-0000"),
    )


def test_create_stores_normalized_values():
    run_create_command()

    [seller] = list_rows(User)
    assert (seller.seller_code, seller.cpf, seller.email) == ("V-7", "01234567890", "rafael@example.com")


def test_create_adds_the_profile_to_a_member(member):
    run_create_command(cpf=member.cpf)

    assert member.roles == ["member", "seller"]


def test_create_keeps_the_email_of_an_existing_account():
    member = MemberFactory(email="marina@example.com")

    run_create_command(cpf=member.cpf)

    assert member.email == "marina@example.com"


def test_create_gives_an_erased_account_new_contact_data():
    member = MemberFactory(email=None, phone=None, erased_at=get_current_time())

    run_create_command(cpf=member.cpf)

    assert (member.email, member.erased_at) == ("rafael@example.com", None)


def test_create_refuses_an_existing_code():
    SellerFactory(seller_code="V-7")

    result = run_create_command()

    assert (result.exit_code, result.output) == (1, "Error: seller_code=V-7 already exists\n")


def test_create_refuses_a_user_who_is_a_seller(seller):
    assert f"already has seller_code={seller.seller_code}" in run_create_command(cpf=seller.cpf).output


def test_list_prints_names_as_text():
    SellerFactory(name="D'Ávila [bold] & <Filhos>")

    assert "D'Ávila [bold] & <Filhos>" in run_command("sellers", "list").output


def test_list_omits_members(member):
    assert "There are no sellers" in run_command("sellers", "list").output
