from datetime import date
from io import StringIO
from itertools import chain, repeat

import pytest
from hypothesis import given, settings, strategies

from cotalume.domain.csv_tables import HeaderNotFoundError, MalformedCsvError
from cotalume.domain.portfolio_import import (
    MAX_ROW_COUNT,
    NoRowsError,
    PortfolioReader,
    TooManyRowsError,
    read_metadata,
)
from tests.support.mutations import mutate_text
from tests.support.portfolio_files import build_csv

CLEAN_CSV = build_csv()
HEADER_LINE, ROW_LINE = CLEAN_CSV.splitlines(keepends=True)


def read_csv(text):
    problems = []
    rows = list(PortfolioReader(date(2027, 1, 8), problems).read_rows(StringIO(text, newline="")))
    return rows, problems


def read_values(text):
    rows, problems = read_csv(text)
    return [{**dict(row), "line_number": None} for row in rows], problems


def list_problem_locations(text):
    _, problems = read_csv(text)
    return [(problem.line_number, problem.column) for problem in problems]


def test_row_is_read_in_its_stored_form():
    [row], _ = read_csv(CLEAN_CSV)

    assert (row.cpf, row.first_due_date, row.installment_cents) == ("01234567890", date(2025, 7, 20), 1_966_67)


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(build_csv(delimiter=","), id="commas"),
        pytest.param(build_csv(delimiter="\t"), id="tabs"),
        pytest.param("\ufeff" + CLEAN_CSV, id="byte-order mark"),
        pytest.param(CLEAN_CSV.replace("\n", "\r\n"), id="CRLF"),
        pytest.param("Carteira, janeiro de 2027;;\n\n" + CLEAN_CSV, id="title row"),
        pytest.param(CLEAN_CSV.replace("\n", "\n\n;;;\n"), id="empty rows"),
        pytest.param(CLEAN_CSV.replace("\n", ";;\n"), id="empty columns"),
        pytest.param(CLEAN_CSV.replace(";", " ; "), id="padded cells"),
        pytest.param(CLEAN_CSV + HEADER_LINE, id="repeated header"),
        pytest.param(HEADER_LINE.upper().replace("_", " ") + ROW_LINE, id="upper-case header"),
        pytest.param(CLEAN_CSV.replace("numero", "Número").replace("email", "E-mail"), id="accented header"),
        pytest.param(CLEAN_CSV.replace("valor_parcela", "Valor da parcela"), id="header with a preposition"),
    ],
)
def test_file_variant_reads_like_the_clean_file(text):
    assert read_values(text) == read_values(CLEAN_CSV)


@pytest.mark.parametrize(
    ("column", "cell"),
    [
        ("cpf", "1234567890"),
        ("cpf", "1234567890,00"),
        ("cep", "4022020"),
        ("telefone", "+55 11 93333-4444"),
        ("email", "Joao@Example.com"),
        ("uf", "sp"),
        ("parcelas_pagas", "18,00"),
        ("parcelas_pagas", "18.0"),
        ("valor_parcela", "R$ 1.966,67"),
        ("valor_parcela", "1966.67"),
        ("primeiro_vencimento", "2025-07-20"),
        ("primeiro_vencimento", "20/7/25"),
        ("primeiro_vencimento", "20-Jul-25"),
        ("primeiro_vencimento", "20 de julho de 2025"),
        ("primeiro_vencimento", "20/07/2025 00:00:00"),
    ],
)
def test_cell_variant_reads_like_the_clean_cell(column, cell):
    assert read_values(build_csv({column: cell})) == read_values(CLEAN_CSV)


@pytest.mark.parametrize(
    ("column", "cell", "expected_message"),
    [
        ("cpf", "111.111.111-11", "check digits"),
        ("cpf", "1,23457E+09", "scientific notation"),
        ("nome", "", "the cell is empty"),
        ("nome", "Jo\x1b[31mão", "control character"),
        ("cota", "1.000", "thousands separator"),
        ("parcelas_pagas", "18,5", "whole number"),
        ("valor_parcela", "1.966", "1.234,56"),
        ("primeiro_vencimento", "07/20/2025", "dd/mm/yyyy"),
        ("primeiro_vencimento", "25-07-20", "dd/mm/yyyy"),
        ("primeiro_vencimento", "2025-07-20T00:00:00Z", "dd/mm/yyyy"),
        ("primeiro_vencimento", "20/07/9999", "outside the years"),
        ("primeiro_vencimento", "20/07/2052", "more than a year after"),
        ("data_contemplacao", "09/01/2027", "after today"),
    ],
)
def test_invalid_cell_is_reported_with_its_line_and_column(column, cell, expected_message):
    _, [problem] = read_csv(build_csv({column: cell}))

    assert str(problem).startswith(f"line 2, column {column}: ")
    assert expected_message in problem.message


def test_seven_digit_cep_outside_sao_paulo_is_refused():
    assert list_problem_locations(build_csv({"cep": "8001000", "uf": "PR"})) == [(2, "cep")]


def test_line_numbers_count_titles_empty_rows_and_multiline_cells():
    text = "Carteira\n\n" + build_csv({"complemento": "Bloco B\napto. 72"}, {"uf": "XX", "cep": "1"})

    assert list_problem_locations(text) == [(6, "cep"), (6, "uf")]


def test_repeated_quota_is_refused():
    assert list_problem_locations(build_csv({}, {"grupo": "510"})) == [(3, "cota")]


def test_rows_of_one_member_must_agree():
    assert list_problem_locations(build_csv({}, {"cota": "2", "email": "outro@example.com"})) == [(3, "email")]


def test_row_with_extra_cells_is_refused():
    assert list_problem_locations(CLEAN_CSV.removesuffix("\n") + ";67\n") == [(2, None)]


def test_unclosed_quote_names_its_line():
    with pytest.raises(MalformedCsvError, match="line 3: check the row's quotes"):
        read_csv(CLEAN_CSV + '"' + ROW_LINE + ROW_LINE)


def test_missing_column_is_named():
    with pytest.raises(MalformedCsvError, match="line 1: the header lacks the columns bairro"):
        read_csv(CLEAN_CSV.replace("bairro", "distrito"))


def test_repeated_column_is_named():
    with pytest.raises(MalformedCsvError, match="repeats the columns cota"):
        read_csv(CLEAN_CSV.replace("vendedor", "Cota"))


def test_empty_file_has_no_header():
    with pytest.raises(HeaderNotFoundError):
        read_metadata(iter([]))


def test_file_without_rows_is_refused():
    with pytest.raises(NoRowsError):
        read_metadata(iter([HEADER_LINE]))


def test_file_at_the_row_limit_is_accepted():
    assert read_metadata(chain([HEADER_LINE], repeat("1\n", MAX_ROW_COUNT))).row_count == MAX_ROW_COUNT


def test_reading_stops_past_the_row_limit():
    with pytest.raises(TooManyRowsError):
        read_metadata(chain([HEADER_LINE], repeat("1\n")))


@settings(max_examples=500)
@given(strategies.text() | mutate_text(CLEAN_CSV, strategies.characters()) | mutate_text(CLEAN_CSV, '09;,."/\r\n\0 '))
def test_any_text_is_accounted_for_row_by_row_or_refused(text):
    try:
        metadata = read_metadata(StringIO(text, newline=""))
    except (HeaderNotFoundError, MalformedCsvError, NoRowsError):
        return

    rows, problems = read_csv(text)

    assert len({item.line_number for item in [*rows, *problems]}) == metadata.row_count
