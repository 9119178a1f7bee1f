import pytest

from cotalume.domain.contacts import parse_cep, parse_cpf, parse_email, parse_phone
from cotalume.domain.parsing import parse_text


@pytest.mark.parametrize("text", ["012.345.678-90", "01234567890", " 012.345.678-90 ", " 01234567890 "])
def test_cpf_keeps_its_leading_zero(text):
    assert parse_cpf(text) == "01234567890"


@pytest.mark.parametrize("text", ["111.111.111-11", "012.345.678-91", "1234567890", ""])
def test_invalid_cpf_is_refused(text):
    with pytest.raises(ValueError, match="cpf"):
        parse_cpf(text)


def test_email_ignores_case_and_surrounding_spaces():
    assert parse_email("Marina@Example.com ") == "marina@example.com"


def test_email_with_a_line_break_is_refused():
    with pytest.raises(ValueError, match="email"):
        parse_email("marina@example.com\r\nBcc: other@example.com")


def test_cep_is_stored_without_its_hyphen():
    assert parse_cep("04022-020") == "04022020"


def test_cep_with_seven_digits_is_refused():
    with pytest.raises(ValueError, match="8 digits"):
        parse_cep("0402202")


@pytest.mark.parametrize(
    ("text", "expected_digits"),
    [
        ("1133334444", "1133334444"),
        ("11933334444", "11933334444"),
        ("+55 11 93333-4444", "11933334444"),
        ("(55) 99333-4444", "55993334444"),
    ],
)
def test_phone_is_stored_as_area_code_and_number(text, expected_digits):
    assert parse_phone(text) == expected_digits


def test_text_becomes_one_line():
    assert parse_text(" Rua  das\nAcácias ", max_length=20) == "Rua das Acácias"
