from datetime import date, timedelta

import pytest

from cotalume.services.quota_management import cancel_quota
from cotalume.services.user_corrections import correct_user
from tests.factories.contracts import GroupFactory, create_contract, create_overdue_contract
from tests.factories.slips import create_open_slip, pay_slip
from tests.factories.users import MemberFactory, SellerFactory
from tests.support.database import count_statements


def list_client_names(client, **query):
    return [item["name"] for item in client.get("/portfolio", query_string=query).json["items"]]


@pytest.fixture
def portfolio(seller, clock):
    create_contract(
        MemberFactory(name="João da Silva", cpf="01234567890"), seller, group=GroupFactory(code="1042"), number=117
    )
    clock.shift(timedelta(seconds=1))
    create_overdue_contract(MemberFactory(name="Otávio Teixeira"), seller, number=12)
    clock.shift(timedelta(seconds=1))
    create_contract(MemberFactory(name="Bruno Sá"), seller, number=211, contemplated_at=date(2026, 12, 1))


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("overdue", ["Otávio Teixeira", "Bruno Sá", "João da Silva"]),
        ("name", ["Bruno Sá", "João da Silva", "Otávio Teixeira"]),
        ("newest", ["Bruno Sá", "Otávio Teixeira", "João da Silva"]),
    ],
)
def test_clients_are_sorted(seller_client, portfolio, sort, expected_names):
    assert list_client_names(seller_client, sort=sort) == expected_names


@pytest.mark.parametrize(
    "search", ["joao", "SILVA joão", "012.345.678-90", "01234", "117", "1042/117", "Grupo 1042 · Cota 117"]
)
def test_search_matches_name_cpf_or_quota(seller_client, portfolio, search):
    assert list_client_names(seller_client, search=search) == ["João da Silva"]


def test_search_matches_a_group_code_with_letters(seller, seller_client, portfolio):
    create_contract(MemberFactory(name="Helena Prado"), seller, group=GroupFactory(code="AUTO-7"))

    assert list_client_names(seller_client, search="auto-7") == ["Helena Prado"]


def test_search_treats_wildcards_as_text(seller_client, portfolio):
    assert list_client_names(seller_client, search="%") == []


@pytest.mark.parametrize(
    ("client_filter", "expected_name"), [("overdue", "Otávio Teixeira"), ("contemplated", "Bruno Sá")]
)
def test_clients_are_filtered(seller_client, portfolio, client_filter, expected_name):
    assert list_client_names(seller_client, filter=client_filter) == [expected_name]


def test_counts_cover_every_filter(seller_client, portfolio):
    counts = seller_client.get("/portfolio?filter=overdue").json["counts"]

    assert counts == {"all": 3, "overdue": 1, "contemplated": 1}


@pytest.mark.parametrize(("page", "expected_item_count", "expected_next_page"), [(1, 2, 2), (2, 1, None)])
def test_clients_are_paged(seller_client, portfolio, page, expected_item_count, expected_next_page):
    body = seller_client.get(f"/portfolio?pageSize=2&page={page}").json

    assert (len(body["items"]), body["nextPage"]) == (expected_item_count, expected_next_page)


@pytest.mark.parametrize("sort", ["overdue", "name", "newest"])
@pytest.mark.parametrize("search", ["", "o"])
def test_pages_continue_the_order_of_the_whole_list(seller_client, portfolio, sort, search):
    pages = [list_client_names(seller_client, sort=sort, search=search, pageSize=1, page=page) for page in (1, 2, 3)]

    assert pages == [[name] for name in list_client_names(seller_client, sort=sort)]


def test_last_page_that_is_full_has_no_next_page(seller_client, portfolio):
    assert seller_client.get("/portfolio?pageSize=3").json["nextPage"] is None


def test_list_shows_a_corrected_name(seller, seller_client):
    member = create_contract(MemberFactory(name="Joao da Silva"), seller).member

    correct_user(member.cpf, new_name="João da Silva", new_cpf=None)

    assert list_client_names(seller_client) == ["João da Silva"]


def test_page_past_the_end_keeps_the_counts(seller_client, portfolio):
    body = seller_client.get("/portfolio?page=2").json

    assert (body["items"], body["counts"]["all"]) == ([], 3)


def test_client_with_two_quotas_is_one_row_with_the_overdue_total(member, seller, seller_client):
    create_contract(member, seller)
    create_overdue_contract(member, seller)

    [client] = seller_client.get("/portfolio").json["items"]

    assert (len(client["quotas"]), client["isOverdue"], client["overdueTotal"]) == (2, True, 3_443_33)


def test_payment_clears_the_overdue_flag(seller, seller_client):
    pay_slip(create_open_slip(create_overdue_contract(seller=seller), [5, 6]))

    assert list_client_names(seller_client, filter="overdue") == []


@pytest.mark.parametrize(("due_day", "expected_count"), [(8, 0), (7, 1)])
def test_client_is_overdue_from_the_day_after_the_due_date(seller, seller_client, due_day, expected_count):
    create_contract(seller=seller, group=GroupFactory(start_date=date(2025, 7, due_day)))

    assert seller_client.get("/portfolio").json["counts"]["overdue"] == expected_count


def test_cancelled_quota_is_not_overdue(seller, seller_client):
    quota = create_overdue_contract(seller=seller).quota
    cancel_quota(quota.group.code, quota.number)

    body = seller_client.get("/portfolio").json

    assert (body["counts"]["overdue"], body["items"][0]["isOverdue"]) == (0, False)


def test_list_omits_a_quota_sold_by_another_seller(member, seller, seller_client):
    create_contract(member, seller)
    create_overdue_contract(member, SellerFactory())

    [client] = seller_client.get("/portfolio").json["items"]

    assert (len(client["quotas"]), client["isOverdue"]) == (1, False)


def test_list_omits_the_clients_of_another_seller(seller_client):
    create_contract(seller=SellerFactory())

    assert list_client_names(seller_client) == []


def test_client_statement_has_only_the_quotas_that_the_seller_sold(member, seller, seller_client):
    contract = create_contract(member, seller)
    create_contract(member, SellerFactory())

    [quota] = seller_client.get(f"/portfolio/{member.id}").json["statement"]["quotas"]

    assert quota["id"] == str(contract.quota_id)


def test_client_of_another_seller_returns_404(member, seller_client):
    create_contract(member, SellerFactory())

    response = seller_client.get(f"/portfolio/{member.id}")

    assert (response.status_code, response.json["code"]) == (404, "client_not_found")


def test_sql_statement_count_does_not_grow_with_the_client_count(seller, seller_client):
    create_overdue_contract(seller=seller)
    expected_count = count_statements(lambda: seller_client.get("/portfolio"))
    for _ in range(3):
        create_overdue_contract(seller=seller)

    assert count_statements(lambda: seller_client.get("/portfolio")) == expected_count
