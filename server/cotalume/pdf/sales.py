"""A sale's proposal as a PDF."""

from dataclasses import dataclass
from datetime import date, datetime

from cotalume.domain.administrator import Administrator
from cotalume.domain.formatting import (
    format_cpf,
    format_currency,
    format_date,
    format_datetime,
    format_phone,
    format_quotas_label,
)
from cotalume.domain.plans import Plan
from cotalume.domain.sales import WITHDRAWAL_PERIOD, SaleClient
from cotalume.domain.users import MaritalStatus
from cotalume.pdf.sections import format_footer, write_plan_composition
from cotalume.pdf.writer import Column, Field, PageWriter, Row

MARITAL_STATUS_LABELS = {
    None: "Não informado",
    MaritalStatus.SINGLE: "Solteiro(a)",
    MaritalStatus.MARRIED: "Casado(a)",
    MaritalStatus.CIVIL_UNION: "União estável",
    MaritalStatus.DIVORCED: "Divorciado(a)",
    MaritalStatus.WIDOWED: "Viúvo(a)",
}
SCHEDULE_COLUMNS = [Column("Parcela", 0.2), Column("Vencimento", 0.6), Column("Valor", 0.2, "right")]


@dataclass(frozen=True)
class ProposalDocument:
    administrator: Administrator
    proposal_number: str
    client: SaleClient
    seller_name: str
    seller_code: str | None
    group_code: str
    quota_numbers: list[int]
    plan: Plan
    due_dates: list[date]
    accepted_at: datetime
    submitted_at: datetime


def write_summary(writer: PageWriter, document: ProposalDocument) -> None:
    plan = document.plan
    quota_count = len(document.quota_numbers)
    suffix = f" ({quota_count} cotas)" if quota_count > 1 else ""
    writer.write_figures(
        Field(f"Crédito{suffix}", format_currency(plan.credit_value_cents * quota_count), 0.38),
        Field(f"Parcela mensal{suffix}", format_currency(plan.installment.amount_cents * quota_count), 0.35),
        Field("Prazo", f"{plan.term_months} meses" if plan.term_months > 1 else "1 mês", 0.27),
    )
    writer.write_fields(
        Field("Objeto da proposta", format_quotas_label(document.group_code, document.quota_numbers), 0.75),
        Field("Carta de crédito por cota", format_currency(plan.credit_value_cents), 0.25),
    )


def write_client(writer: PageWriter, client: SaleClient) -> None:
    writer.write_heading("Proponente")
    writer.write_fields(
        Field("Nome", client.name, 0.5),
        Field("CPF", format_cpf(client.cpf), 0.25),
        Field("Estado civil", MARITAL_STATUS_LABELS[client.marital_status], 0.25),
    )
    writer.write_fields(Field("E-mail", client.email, 0.5), Field("Telefone", format_phone(client.phone), 0.5))
    writer.write_fields(Field("Endereço", client.address.street_line, 1))
    writer.write_fields(Field("Localidade", client.address.locality_line, 1))


def build_schedule_rows(plan: Plan, due_dates: list[date]) -> list[Row]:
    """Return the first installment, the regular ones in between as one row, and the last."""
    regular_amount = format_currency(plan.installment.amount_cents)
    rows = [Row(["1", format_date(due_dates[0]), regular_amount])]
    if plan.term_months == 3:
        rows.append(Row(["2", format_date(due_dates[1]), regular_amount]))
    elif plan.term_months > 3:
        period = f"Mensal, de {format_date(due_dates[1])} a {format_date(due_dates[-2])}"
        rows.append(Row([f"2 a {plan.term_months - 1}", period, regular_amount]))
    if plan.term_months > 1:
        last_amount = format_currency(plan.last_installment_cents)
        rows.append(Row([str(plan.term_months), format_date(due_dates[-1]), last_amount]))
    return rows


def write_terms(writer: PageWriter, administrator: Administrator) -> None:
    writer.write_heading("Condições")
    writer.write_paragraph("1. A adesão ao grupo depende da aprovação desta proposta pela administradora.")
    writer.write_paragraph(
        "2. A contemplação ocorre somente por sorteio ou lance, nas assembleias do grupo, sem promessa de data."
    )
    writer.write_paragraph(
        f"3. O proponente pode desistir em até {WITHDRAWAL_PERIOD.days} dias a contar do aceite, com devolução dos "
        f"valores pagos. Para isso, basta avisar a administradora pelo telefone {administrator.phone} "
        f"ou pelo e-mail {administrator.email}."
    )
    writer.write_paragraph("4. Parcelas em atraso têm multa de 2% e juros de 1% ao mês, proporcionais aos dias.")
    writer.write_paragraph(f"5. O beneficiário dos boletos é {administrator.name}; nenhum valor é pago ao vendedor.")


def write_acceptance(writer: PageWriter, document: ProposalDocument) -> None:
    writer.write_heading("Aceite")
    writer.write_fields(
        Field("Aceita no aplicativo do vendedor por", document.client.name, 0.5),
        Field("Aceite (horário de Brasília)", format_datetime(document.accepted_at), 0.25),
        Field("Envio (horário de Brasília)", format_datetime(document.submitted_at), 0.25),
    )
    writer.write_fields(
        Field("Vendedor", document.seller_name, 0.5), Field("Código do vendedor", document.seller_code or "–", 0.5)
    )


def render_proposal_pdf(document: ProposalDocument) -> bytes:
    writer = PageWriter("Proposta de adesão", f"Nº {document.proposal_number}", format_footer(document.administrator))
    write_summary(writer, document)
    write_client(writer, document.client)
    writer.write_heading("Plano por cota")
    write_plan_composition(writer, document.plan)
    writer.write_heading("Parcelas por cota")
    writer.write_table(SCHEDULE_COLUMNS, build_schedule_rows(document.plan, document.due_dates))
    write_terms(writer, document.administrator)
    write_acceptance(writer, document)
    return writer.get_pdf_bytes()
