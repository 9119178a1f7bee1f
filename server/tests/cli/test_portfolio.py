from datetime import date, timedelta
from io import StringIO

import pytest

from cotalume.database.contracts import Contract
from cotalume.database.users import User
from cotalume.domain.clock import get_current_time, get_today
from cotalume.services import portfolio_import
from cotalume.services.installments import fetch_installments
from cotalume.services.reservations import expire_reservations
from tests.factories.contracts import GroupFactory, QuotaFactory, create_contract
from tests.factories.reservations import create_reservation
from tests.factories.slips import create_open_slip, pay_slip
from tests.factories.users import MemberFactory, SellerFactory
from tests.support.commands import run_command
from tests.support.database import count_statements, list_rows, run_concurrently
from tests.support.portfolio_files import ROW, build_csv

ROW_IDENTITY = {"cpf": "01234567890", "name": ROW["nome"]}


@pytest.fixture(autouse=True)
def group(app):
    group = GroupFactory(code="0510")
    for number in (1, 2, 3):
        QuotaFactory(group=group, number=number)
    return group


@pytest.fixture
def run_import(tmp_path):
    def run_import_command(text, *options, file_encoding="utf-8"):
        path = tmp_path / "portfolio.csv"
        path.write_text(text, encoding=file_encoding)
        return run_command("portfolio", "import", path, *options)

    return run_import_command


def get_only_contract():
    [contract] = list_rows(Contract)
    return contract


def list_schedule(contract):
    return [installment._replace(id=None) for installment in fetch_installments(contract, get_today())]


def test_imported_schedule_equals_that_of_any_other_contract(run_import, group):
    run_import(build_csv())

    assert list_schedule(get_only_contract()) == list_schedule(create_contract(group=group, number=4, paid_count=18))


def test_member_is_created_with_an_address_and_no_password(run_import):
    run_import(build_csv())

    member = get_only_contract().member
    assert (member.roles, member.address.value.cep, member.password_hash) == (["member"], "04022020", None)


@pytest.mark.parametrize(("paid_count", "expected"), [(0, date(2025, 7, 20)), (18, date(2027, 1, 20)), (60, None)])
def test_oldest_unpaid_due_date_follows_the_paid_count(run_import, paid_count, expected):
    run_import(build_csv({"parcelas_pagas": paid_count}))

    assert get_only_contract().oldest_unpaid_due_date == expected


def test_each_quota_takes_the_status_and_contemplation_of_its_row(run_import):
    contemplated = {"cota": 2, "data_contemplacao": "10/03/2026"}
    paid_off = {"cota": 3, "data_contemplacao": "10/04/2026", "parcelas_pagas": 60}

    run_import(build_csv({}, contemplated, paid_off))

    contracts = list_rows(Contract)
    assert {contract.quota.number: (contract.quota.status, contract.contemplated_at) for contract in contracts} == {
        1: ("active", None),
        2: ("contemplated", date(2026, 3, 10)),
        3: ("paid_off", date(2026, 4, 10)),
    }


def test_installment_paid_ahead_has_no_future_payment_date(run_import):
    run_import(build_csv({"parcelas_pagas": 60}))

    assert list_schedule(get_only_contract())[-1].paid_at == get_today()


def test_codes_match_without_their_leading_zeros(run_import):
    seller = SellerFactory(seller_code="007")

    run_import(build_csv({"grupo": "510", "vendedor": "7"}))

    assert get_only_contract().seller == seller


@pytest.mark.parametrize("batch_size", [1, 2])
def test_member_with_two_quotas_gets_one_account(run_import, monkeypatch, batch_size):
    monkeypatch.setattr(portfolio_import, "ROW_BATCH_SIZE", batch_size)

    run_import(build_csv({}, {"cota": 2}))

    assert (len(list_rows(User)), len(list_rows(Contract))) == (1, 2)


def test_existing_account_keeps_its_email(run_import):
    member = MemberFactory(**ROW_IDENTITY, email="atual@example.com")

    run_import(build_csv())

    assert (get_only_contract().member, member.email) == (member, "atual@example.com")


def test_seller_who_holds_a_quota_gains_the_member_profile_and_an_address(run_import):
    seller = SellerFactory(**ROW_IDENTITY, address=None)

    run_import(build_csv())

    assert (seller.roles, seller.address.value.city) == (["member", "seller"], "São Paulo")


def test_cpf_of_an_account_with_another_name_is_refused(run_import):
    MemberFactory(cpf=ROW_IDENTITY["cpf"])

    assert "line 2, column nome: the account with this cpf" in run_import(build_csv()).output


def test_dry_run_changes_nothing(run_import):
    result = run_import(build_csv(), "--dry-run")

    assert "Quotas to import: 1." in result.output
    assert list_rows(User) == []


def test_one_invalid_row_prevents_the_whole_import(run_import, monkeypatch):
    monkeypatch.setattr(portfolio_import, "ROW_BATCH_SIZE", 1)

    result = run_import(build_csv({}, {"cota": 99}))

    assert (result.exit_code, list_rows(User)) == (1, [])


@pytest.mark.parametrize(
    ("column", "cell"),
    [("grupo", "9999"), ("cota", 4), ("vendedor", "V-9"), ("parcelas_pagas", 61), ("valor_parcela", "588,30")],
)
def test_mismatch_with_the_database_names_its_line_and_column(run_import, column, cell):
    assert f"line 2, column {column}: " in run_import(build_csv({column: cell})).output


def test_every_invalid_row_is_reported(run_import):
    result = run_import(build_csv({"cota": 99}, {"cota": 2}, {"cota": 3, "uf": "XX"}))

    locations = [line.partition(":")[0] for line in result.output.splitlines()]
    assert locations == ["line 2, column cota", "line 4, column uf", "Error"]


def test_quota_of_another_member_is_refused(run_import, group):
    create_contract(group=group, number=4)

    assert "taken by another buyer" in run_import(build_csv({"cota": 4})).output


def test_quota_of_an_expired_reservation_stays_imported(run_import, group, seller, clock):
    create_reservation(seller, [QuotaFactory(group=group, number=4)])
    clock.shift(timedelta(hours=48))

    run_import(build_csv({"cota": 4}))
    expire_reservations()

    assert get_only_contract().quota.status == "active"


def test_reserved_quota_is_refused(run_import, group, seller):
    create_reservation(seller, [QuotaFactory(group=group, number=4)])

    assert "status=reserved" in run_import(build_csv({"cota": 4})).output


def test_repeated_import_adds_only_the_new_rows(run_import):
    run_import(build_csv())

    result = run_import(build_csv({}, {"cota": 2}))

    assert result.output == "Quotas imported: 1.\nQuotas imported earlier and left unchanged: 1.\n"


def test_repeated_import_keeps_later_payments(run_import):
    run_import(build_csv())
    pay_slip(create_open_slip(get_only_contract(), [19]))

    result = run_import(build_csv())

    assert (result.exit_code, list_schedule(get_only_contract())[18].status) == (0, "paid")


def test_repeated_import_does_not_restore_erased_contact_data(run_import):
    run_import(build_csv())
    member = get_only_contract().member
    member.email, member.erased_at = None, get_current_time()

    run_import(build_csv())

    assert member.email is None


@pytest.mark.parametrize(("column", "cell"), [("parcelas_pagas", 19), ("primeiro_vencimento", "21/07/2025")])
def test_repeated_import_refuses_a_changed_contract(run_import, column, cell):
    run_import(build_csv())

    assert f"column {column}: the value differs" in run_import(build_csv({column: cell})).output


def test_concurrent_imports_create_each_contract_once():
    def import_file():
        return portfolio_import.import_portfolio(StringIO(build_csv()), lambda *_: None, is_dry_run=False).new_count

    assert sorted(run_concurrently([import_file, import_file])) == [0, 1]


def test_sql_statement_count_is_the_same_for_one_row_and_two(run_import):
    two_rows = build_csv(
        {"cota": 2, "cpf": "345.678.912-28"}, {"cota": 3, "cpf": "456.789.123-64", "parcelas_pagas": 60}
    )

    assert count_statements(lambda: run_import(two_rows)) == count_statements(lambda: run_import(build_csv()))


def test_unknown_column_is_named(run_import):
    assert (
        "Ignored columns: 'contemplado'" in run_import(build_csv().replace("data_contemplacao", "contemplado")).output
    )


def test_undecodable_file_names_the_encoding_option(run_import):
    assert "--encoding cp1252" in run_import(build_csv(), file_encoding="cp1252").output


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_encoding_option_decodes_the_file(run_import, encoding):
    run_import(build_csv(), "--encoding", encoding, file_encoding=encoding)

    assert get_only_contract().member.name == "João D'Ávila"


def test_unknown_encoding_is_refused(run_import):
    assert run_import(build_csv(), "--encoding", "ansi-br").exit_code == 2
