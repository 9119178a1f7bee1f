from datetime import date

import pytest
from hypothesis import given, settings, strategies

from cotalume.banking.rejections import explain_rejection
from cotalume.banking.returns import parse_return_file
from cotalume.domain.payments import PaymentReport
from cotalume.domain.remittances import MalformedReturnFileError
from tests.support.mutations import mutate_text
from tests.support.return_files import (
    build_entry,
    build_line,
    build_return_file,
    build_return_lines,
    encode_lines,
    overwrite_text,
)

PROVIDER_REF = "12345670000004821"
PAYMENT_ENTRY = build_entry(PROVIDER_REF, "06", 40_00)
LINES = build_return_lines(PAYMENT_ENTRY)


@pytest.mark.parametrize("movement", ["06", "17"])
def test_payment_movement_reports_the_amount_and_event_date(movement):
    [entry] = parse_return_file(build_return_file(build_entry(PROVIDER_REF, movement, 40_00)))

    assert entry.payment == PaymentReport(PROVIDER_REF, date(2027, 1, 8), 40_00)


def test_registration_with_a_paid_amount_is_not_a_payment():
    [entry] = parse_return_file(build_return_file(build_entry(PROVIDER_REF, "02", 40_00)))

    assert entry.payment is None


def test_payment_without_an_event_date_takes_the_credit_date():
    [entry] = parse_return_file(build_return_file(build_entry(PROVIDER_REF, "06", 40_00, event_date="00000000")))

    assert entry.payment.paid_at == date(2027, 1, 11)


def test_identical_payments_get_consecutive_ordinals():
    entries = parse_return_file(build_return_file(PAYMENT_ENTRY, build_entry(PROVIDER_REF, "06", 1), PAYMENT_ENTRY))

    assert [entry.payment.ordinal for entry in entries] == [1, 1, 2]


def test_reason_codes_omit_their_padding():
    [entry] = parse_return_file(build_return_file(build_entry(PROVIDER_REF, "03", reason_codes="48A400")))

    assert entry.reason_codes == ["48", "A4"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(encode_lines(LINES, "\n"), id="LF"),
        pytest.param(encode_lines(line.rstrip() for line in LINES), id="trimmed lines"),
        pytest.param(encode_lines(line + "  00" for line in LINES), id="overlong lines"),
        pytest.param(encode_lines(LINES) + b"\r\n\x1a", id="end-of-file mark"),
        pytest.param(build_return_file([*PAYMENT_ENTRY, build_line({4: "00013", 14: "Y"})]), id="segment Y"),
    ],
)
def test_file_variant_reads_like_the_clean_file(content):
    assert parse_return_file(content) == parse_return_file(encode_lines(LINES))


@pytest.mark.parametrize(
    ("line_number", "position", "text", "expected_message"),
    [
        (1, 1, "237", "expected bank_code='001'"),
        (1, 143, "1", "this is not a return file"),
        (3, 14, "P", "segment='P'"),
        (3, 38, "\x1b", "provider_ref="),
        (4, 16, "02", "expected segment U with movement=06"),
        (4, 90, "O", "amount_paid="),
        (4, 138, "31022027", "event_date='31022027'"),
        (4, 138, "0" * 16, "the payment has neither"),
        (6, 24, "000008", "record_count=8 differs from actual_count=6"),
    ],
)
def test_malformed_field_names_its_line(line_number, position, text, expected_message):
    lines = list(LINES)
    lines[line_number - 1] = overwrite_text(lines[line_number - 1], position, text)

    with pytest.raises(MalformedReturnFileError, match=f"^line {line_number}: {expected_message}"):
        parse_return_file(encode_lines(lines))


@pytest.mark.parametrize("line_count", range(len(LINES)))
def test_truncated_file_is_refused(line_count):
    with pytest.raises(MalformedReturnFileError, match="the file ends before"):
        parse_return_file(encode_lines(LINES[:line_count]))


def test_concatenated_files_are_refused():
    with pytest.raises(MalformedReturnFileError, match="line 7: a record follows the file trailer"):
        parse_return_file(encode_lines(LINES * 2))


@pytest.mark.parametrize(
    ("reason_codes", "expected"),
    [
        (["48", "51"], "O banco não aceitou o CEP do seu cadastro."),
        (["99"], "O banco apontou um erro nos dados do boleto (código 99)."),
        ([], "O banco não informou o motivo."),
    ],
)
def test_rejection_is_explained(reason_codes, expected):
    assert explain_rejection(reason_codes) == expected


@settings(max_examples=500)
@given(
    strategies.binary()
    | mutate_text("\n".join(LINES), strategies.characters(codec="latin-1")).map(lambda text: text.encode("latin-1"))
    | strategies.lists(strategies.sampled_from(LINES)).map(
        lambda lines: encode_lines([*LINES[:2], *lines, *LINES[-2:]])
    )
)
def test_any_content_is_parsed_or_refused_with_a_line_number(content):
    try:
        line_numbers = [entry.line_number for entry in parse_return_file(content)]
    except MalformedReturnFileError as error:
        line_numbers = [error.details["line_number"]]

    assert all(1 <= line_number <= max(len(content.splitlines()), 1) for line_number in line_numbers)
