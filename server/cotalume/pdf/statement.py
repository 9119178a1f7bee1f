"""A quota's statement as a PDF."""

from dataclasses import dataclass
from datetime import datetime

from cotalume.domain.administrator import Administrator
from cotalume.domain.formatting import (
    format_cpf,
    format_currency,
    format_date,
    format_datetime,
    format_percent,
    format_quota_label,
)
from cotalume.domain.installments import InstallmentStatus
from cotalume.domain.quotas import QuotaStatus
from cotalume.domain.statement import QuotaStatement, StatementInstallment
from cotalume.pdf import theme
from cotalume.pdf.sections import format_footer, write_plan_composition
from cotalume.pdf.writer import Column, Field, PageWriter, Row

QUOTA_STATUS_LABELS = {
    QuotaStatus.ACTIVE: "Ativa",
    QuotaStatus.CONTEMPLATED: "Contemplada",
    QuotaStatus.PAID_OFF: "Quitada",
    QuotaStatus.CANCELLED: "Cancelada",
}
INSTALLMENT_STATUS_LABELS = {
    InstallmentStatus.OPEN: "A vencer",
    InstallmentStatus.OVERDUE: "Em atraso",
    InstallmentStatus.PAID: "Paga",
    InstallmentStatus.ANTICIPATED: "Antecipada",
}
INSTALLMENT_COLUMNS = [
    Column("Parcela", 0.14),
    Column("Vencimento", 0.22),
    Column("Pagamento", 0.22),
    Column("Situação", 0.2),
    Column("Valor", 0.22, "right"),
]


@dataclass(frozen=True)
class StatementDocument:
    administrator: Administrator
    member_name: str
    member_cpf: str
    quota: QuotaStatement
    installments: list[StatementInstallment]
    issued_at: datetime


def write_position(writer: PageWriter, document: StatementDocument) -> None:
    quota = document.quota
    is_cancelled = quota.status == QuotaStatus.CANCELLED
    writer.write_figures(
        Field("Saldo devedor", "–" if is_cancelled else format_currency(quota.outstanding_balance_cents), 0.34),
        Field(f"Já pago ({format_percent(quota.percent_paid)})", format_currency(quota.paid_amount_cents), 0.33),
        Field("Carta de crédito", format_currency(quota.plan.credit_value_cents), 0.33),
    )
    writer.write_fields(
        Field("Consorciado", document.member_name, 0.5),
        Field("CPF", format_cpf(document.member_cpf), 0.25),
        Field("Emissão (horário de Brasília)", format_datetime(document.issued_at), 0.25),
    )
    writer.write_fields(
        Field("Situação", QUOTA_STATUS_LABELS[quota.status], 0.25),
        Field("Contemplação", format_date(quota.contemplated_at) if quota.contemplated_at else "Não contemplada", 0.25),
        Field("Parcelas pagas", f"{quota.paid_count} de {quota.plan.term_months}", 0.25),
        Field("Término", "–" if is_cancelled else format_date(quota.end_date), 0.25),
    )


def write_notices(writer: PageWriter, quota: QuotaStatement) -> None:
    if quota.overdue_count:
        writer.write_paragraph(
            f"Em atraso: {format_percent(quota.percent_overdue)} do plano. "
            f"Com multa e juros até hoje, o valor é de {format_currency(quota.overdue_total_cents)}."
        )
    if quota.bid_credit_cents:
        writer.write_paragraph(
            f"O valor já pago inclui {format_currency(quota.bid_credit_cents)} do lance, abatidos de uma parcela."
        )
    if quota.payment_under_review_cents:
        writer.write_paragraph(
            f"Pagamento em análise: {format_currency(quota.payment_under_review_cents)}, ainda não abatido do saldo."
        )


def build_installment_row(installment: StatementInstallment) -> Row:
    cells = [
        str(installment.seq),
        format_date(installment.due_date),
        format_date(installment.paid_at) if installment.paid_at else "–",
        INSTALLMENT_STATUS_LABELS[installment.status],
        format_currency(installment.amount_cents),
    ]
    return Row(cells, theme.ERROR if installment.status == InstallmentStatus.OVERDUE else theme.TEXT)


def render_statement_pdf(document: StatementDocument) -> bytes:
    quota = document.quota
    quota_label = format_quota_label(quota.group_code, quota.number)
    writer = PageWriter("Extrato da cota", quota_label, format_footer(document.administrator))
    write_position(writer, document)
    write_notices(writer, quota)
    writer.write_heading("Plano")
    write_plan_composition(writer, quota.plan)
    writer.write_heading("Parcelas")
    writer.write_table(
        INSTALLMENT_COLUMNS, [build_installment_row(installment) for installment in document.installments]
    )
    return writer.get_pdf_bytes()
