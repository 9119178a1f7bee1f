"""A slip's PDF: the recibo do pagador above the ficha de compensação, on one page."""

from dataclasses import replace

from cotalume.banking.banco_do_brasil import get_document_number
from cotalume.domain.formatting import format_cnpj, format_cpf, format_currency, format_date
from cotalume.domain.slips import LineItem, calculate_breakdown
from cotalume.pdf import theme
from cotalume.pdf.clearing_form import draw_clearing_form
from cotalume.pdf.slip_document import SlipDocument, format_installments
from cotalume.pdf.writer import Column, Field, PageWriter, Row

# More rows would run into the clearing form, so further overdue installments share one row.
MAX_ITEMIZED_ROW_COUNT = 8

BREAKDOWN_COLUMNS = [
    Column("Descrição", 0.38),
    Column("Valor", 0.16, "right"),
    Column("Multa (2%)", 0.14, "right"),
    Column("Juros (1% a.m.)", 0.16, "right"),
    Column("Total", 0.16, "right"),
]


def build_amount_row(description: str, amount_cents: int, fee_cents: int = 0, interest_cents: int = 0) -> Row:
    amounts = (amount_cents, fee_cents, interest_cents)
    return Row([description, *map(format_currency, amounts), format_currency(sum(amounts))])


def build_overdue_row(description: str, items: list[LineItem]) -> Row:
    breakdown = calculate_breakdown(items)
    return build_amount_row(description, breakdown.principal_cents, breakdown.fee_cents, breakdown.interest_cents)


def describe_overdue_item(item: LineItem) -> str:
    unit = "dias" if item.days_overdue > 1 else "dia"
    return f"Parcela {item.seq}, vencida em {format_date(item.due_date)} ({item.days_overdue} {unit})"


def build_breakdown_rows(document: SlipDocument) -> list[Row]:
    breakdown = document.breakdown
    itemized_items = document.overdue_items[:MAX_ITEMIZED_ROW_COUNT]
    grouped_items = document.overdue_items[MAX_ITEMIZED_ROW_COUNT:]

    rows = [build_overdue_row(describe_overdue_item(item), [item]) for item in itemized_items]
    if grouped_items:
        description = f"{format_installments([item.seq for item in grouped_items])}, em atraso"
        rows.append(build_overdue_row(description, grouped_items))
    if document.upcoming_seqs:
        description = f"{format_installments(document.upcoming_seqs)}, a vencer"
        rows.append(build_amount_row(description, breakdown.upcoming_amount_cents))
    total_row = build_amount_row("Total", breakdown.principal_cents, breakdown.fee_cents, breakdown.interest_cents)
    return [*rows, replace(total_row, font=theme.BOLD_FONT)]


def write_payer_receipt(writer: PageWriter, document: SlipDocument) -> None:
    beneficiary = document.beneficiary
    writer.write_figures(
        Field("Valor do documento", format_currency(document.amount_cents), 0.33),
        Field("Vencimento", format_date(document.due_date), 0.27),
        Field("Cota", document.quota_label, 0.4),
    )
    writer.write_fields(Field("Pagador", document.payer.name, 0.72), Field("CPF", format_cpf(document.payer.cpf), 0.28))
    writer.write_fields(
        Field("Beneficiário", beneficiary.name, 0.72), Field("CNPJ", format_cnpj(beneficiary.cnpj), 0.28)
    )
    writer.write_fields(
        Field("Endereço do beneficiário", beneficiary.address, 0.72),
        Field("Agência / Código do beneficiário", document.beneficiary_code, 0.28),
    )
    writer.write_fields(
        Field("Nosso número", document.provider_ref, 0.36),
        Field("Nº do documento", get_document_number(document.provider_ref), 0.36),
        Field("Emissão", format_date(document.issue_date), 0.28),
    )
    writer.write_fields(Field("Linha digitável", document.formatted_typeable_line, 1))
    writer.write_heading("Composição do valor")
    writer.write_table(BREAKDOWN_COLUMNS, build_breakdown_rows(document))
    writer.write_paragraph("Antes de pagar, confira no seu banco o nome e o CNPJ do beneficiário.")


def render_slip_pdf(document: SlipDocument) -> bytes:
    writer = PageWriter(document.title, "Recibo do Pagador")
    write_payer_receipt(writer, document)
    draw_clearing_form(writer.canvas, document)
    return writer.get_pdf_bytes()
