import pytest

from cotalume.services.slip_documents import build_slip_pdf
from tests.factories.contracts import create_contract, create_overdue_contract
from tests.factories.slips import create_balance_slip
from tests.factories.users import MemberFactory
from tests.support.pdf import extract_text, find_word_bottom, scan_barcode


@pytest.fixture
def slip(app):
    return create_balance_slip(create_overdue_contract(MemberFactory(name="D'Ávila & <Filhos>")))


@pytest.mark.parametrize("dpi", [150, 300])
def test_rasterized_barcode_decodes_to_the_44_digits(slip, dpi):
    assert scan_barcode(build_slip_pdf(slip), dpi) == slip.barcode


def test_pdf_prints_the_payer_name_literally(slip):
    assert "D'Ávila & <Filhos>" in extract_text(build_slip_pdf(slip))


def test_pdf_itemizes_an_overdue_installment(slip):
    expected_row = "Parcela 5, vencida em 15/11/2026 (54 dias) R$ 1.666,67 R$ 33,33 R$ 30,00 R$ 1.730,00"

    assert expected_row in extract_text(build_slip_pdf(slip))


def test_pdf_sums_the_upcoming_installments_in_one_row(slip):
    expected_row = "Parcelas 7 a 180, a vencer R$ 289.999,98 R$ 0,00 R$ 0,00 R$ 289.999,98"

    assert expected_row in extract_text(build_slip_pdf(slip))


def test_pdf_totals_each_column(slip):
    assert "Total R$ 293.333,32 R$ 66,66 R$ 43,33 R$ 293.443,31" in extract_text(build_slip_pdf(slip))


def test_clearing_form_lists_the_overdue_and_the_upcoming_installments(slip):
    assert "Parcelas 5 a 180" in extract_text(build_slip_pdf(slip))


def test_pdf_groups_the_overdue_installments_that_do_not_fit(app):
    slip = create_balance_slip(create_contract(paid_count=0))

    assert "Parcelas 9 a 18, em atraso R$ 19.666,70" in extract_text(build_slip_pdf(slip))


def test_longest_receipt_ends_above_the_cut_line(app):
    pdf = build_slip_pdf(create_balance_slip(create_contract(paid_count=0)))

    assert find_word_bottom(pdf, "Antes") < find_word_bottom(pdf, "Corte")
