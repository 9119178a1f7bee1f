"""The ficha de compensação, laid out as in Banco do Brasil's boleto specification."""

import re
from collections.abc import Sequence
from dataclasses import replace

from barcode import ITF
from reportlab.lib.units import mm

from cotalume.banking.banco_do_brasil import (
    BANK_CODE_WITH_DIGIT,
    BANK_NAME,
    DOCUMENT_KIND,
    PAYMENT_LOCATION,
    get_document_number,
)
from cotalume.domain.formatting import format_cnpj, format_cpf, format_currency, format_date
from cotalume.pdf import theme
from cotalume.pdf.slip_document import SlipDocument, format_installments
from cotalume.pdf.text import TextCanvas, TextStyle

FORM_HEIGHT = 108 * mm
GRID_TOP = 97 * mm
ROW_HEIGHT = 8 * mm
PAYER_HEIGHT = 15 * mm
MAIN_WIDTH = 144 * mm
BARCODE_WIDTH = 103 * mm
BARCODE_HEIGHT = 13 * mm
BARCODE_BOTTOM = 10 * mm

LABEL_STYLE = TextStyle(5.5, color=theme.BLACK)
VALUE_STYLE = TextStyle(8.5, color=theme.BLACK)
EMPHASIS_STYLE = TextStyle(9, theme.BOLD_FONT, theme.BLACK, "right")


def draw_box(
    canvas: TextCanvas,
    label: str,
    lines: Sequence[str],
    *,
    x: float,
    top: float,
    width: float,
    height: float = ROW_HEIGHT,
    style: TextStyle = VALUE_STYLE,
) -> None:
    canvas.rect(x, top - height, width, height)
    canvas.draw_text(label, x + 1.2 * mm, top - 2.5 * mm, width - 2.4 * mm, LABEL_STYLE)
    for index, line in enumerate(lines):
        canvas.draw_text(line, x + 1.2 * mm, top - (6.3 + 3.7 * index) * mm, width - 2.4 * mm, style)


def draw_cut_line(canvas: TextCanvas) -> None:
    canvas.setDash(3, 3)
    canvas.line(theme.MARGIN, FORM_HEIGHT, theme.RIGHT_EDGE, FORM_HEIGHT)
    canvas.setDash()
    style = replace(LABEL_STYLE, alignment="right")
    canvas.draw_text("Corte na linha pontilhada", theme.MARGIN, FORM_HEIGHT + 1 * mm, theme.CONTENT_WIDTH, style)


def draw_bank_header(canvas: TextCanvas, document: SlipDocument) -> None:
    baseline = GRID_TOP + 2 * mm
    style = TextStyle(11.5, theme.BOLD_FONT, theme.BLACK)
    canvas.draw_text(BANK_NAME, theme.MARGIN, baseline, 34 * mm, style)
    canvas.draw_text(BANK_CODE_WITH_DIGIT, theme.MARGIN + 37 * mm, baseline, 19 * mm, replace(style, size=19))
    line_style = replace(style, alignment="right")
    canvas.draw_text(document.formatted_typeable_line, theme.MARGIN + 60 * mm, baseline, 130 * mm, line_style)
    for x in (theme.MARGIN + 35 * mm, theme.MARGIN + 58 * mm):
        canvas.line(x, GRID_TOP, x, GRID_TOP + 8 * mm)


def draw_main_column(canvas: TextCanvas, document: SlipDocument) -> None:
    beneficiary = document.beneficiary
    issue_date = format_date(document.issue_date)
    rows = [
        [("Local de pagamento", PAYMENT_LOCATION, 144)],
        [("Beneficiário", f"{beneficiary.name} · CNPJ {format_cnpj(beneficiary.cnpj)} · {beneficiary.address}", 144)],
        [
            ("Data do documento", issue_date, 30),
            ("Nº do documento", get_document_number(document.provider_ref), 42),
            ("Espécie doc.", DOCUMENT_KIND, 22),
            ("Aceite", "N", 16),
            ("Data do processamento", issue_date, 34),
        ],
        [
            ("Uso do banco", "", 30),
            ("Carteira", beneficiary.wallet, 21),
            ("Espécie", "R$", 21),
            ("Quantidade", "", 38),
            ("Valor", "", 34),
        ],
    ]
    top = GRID_TOP
    for row in rows:
        x = theme.MARGIN
        for label, value, width_mm in row:
            draw_box(canvas, label, [value], x=x, top=top, width=width_mm * mm)
            x += width_mm * mm
        top -= ROW_HEIGHT

    instructions = [
        f"{document.title} · {document.quota_label}",
        format_installments(document.seqs),
        "Não receber após o vencimento nem valor diferente do indicado.",
        "Após o vencimento, gere um novo boleto no aplicativo Cotalume.",
    ]
    label = "Informações de responsabilidade do beneficiário"
    draw_box(canvas, label, instructions, x=theme.MARGIN, top=top, width=MAIN_WIDTH, height=3 * ROW_HEIGHT)


def draw_amount_column(canvas: TextCanvas, document: SlipDocument) -> None:
    boxes = [
        ("Vencimento", format_date(document.due_date)),
        ("Agência / Código do beneficiário", document.beneficiary_code),
        ("Nosso número", document.provider_ref),
        ("(=) Valor do documento", format_currency(document.amount_cents)),
        ("(−) Desconto / Abatimento", ""),
        ("(+) Juros / Multa", ""),
        ("(=) Valor cobrado", ""),
    ]
    x = theme.MARGIN + MAIN_WIDTH
    for index, (label, value) in enumerate(boxes):
        top = GRID_TOP - index * ROW_HEIGHT
        draw_box(canvas, label, [value], x=x, top=top, width=theme.RIGHT_EDGE - x, style=EMPHASIS_STYLE)


def draw_payer(canvas: TextCanvas, document: SlipDocument) -> None:
    payer = document.payer
    lines = [f"{payer.name} · CPF {format_cpf(payer.cpf)}", payer.address.street_line, payer.address.locality_line]
    top = GRID_TOP - 7 * ROW_HEIGHT
    draw_box(canvas, "Pagador", lines, x=theme.MARGIN, top=top, width=theme.CONTENT_WIDTH, height=PAYER_HEIGHT)

    caption = "Autenticação Mecânica – Ficha de Compensação"
    style = replace(EMPHASIS_STYLE, size=7)
    canvas.draw_text(caption, theme.MARGIN, top - PAYER_HEIGHT - 3.5 * mm, theme.CONTENT_WIDTH, style)


def draw_barcode(canvas: TextCanvas, digits: str) -> None:
    """Draw vector bars, because python-barcode's own writers do not produce the size that banks require."""
    [modules] = ITF(digits, narrow=1, wide=3).build()
    module_width = BARCODE_WIDTH / len(modules)
    canvas.setFillColor(theme.BLACK)
    for bar in re.finditer("1+", modules):
        x = theme.MARGIN + bar.start() * module_width
        canvas.rect(x, BARCODE_BOTTOM, len(bar.group()) * module_width, BARCODE_HEIGHT, stroke=0, fill=1)


def draw_clearing_form(canvas: TextCanvas, document: SlipDocument) -> None:
    canvas.setStrokeColor(theme.BLACK)
    canvas.setLineWidth(0.4)
    draw_cut_line(canvas)
    draw_bank_header(canvas, document)
    draw_main_column(canvas, document)
    draw_amount_column(canvas, document)
    draw_payer(canvas, document)
    draw_barcode(canvas, document.barcode)
