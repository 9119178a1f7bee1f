"""Parts that more than one document prints."""

from cotalume.domain.administrator import Administrator
from cotalume.domain.formatting import format_cnpj, format_currency, format_percent
from cotalume.domain.plans import Composition, Plan
from cotalume.pdf.writer import Column, PageWriter, Row


def format_footer(administrator: Administrator) -> str:
    return " · ".join(
        [administrator.name, f"CNPJ {format_cnpj(administrator.cnpj)}", administrator.phone, administrator.email]
    )


def build_composition_row(label: str, composition: Composition) -> Row:
    amounts = (
        composition.common_fund_cents,
        composition.admin_fee_cents,
        composition.reserve_fund_cents,
        composition.amount_cents,
    )
    return Row([label, *(format_currency(amount_cents) for amount_cents in amounts)])


def write_plan_composition(writer: PageWriter, plan: Plan) -> None:
    columns = [
        Column("Composição", 0.16),
        Column("Fundo comum", 0.16, "right"),
        Column(f"Taxa de administração ({format_percent(plan.admin_fee_pct)})", 0.28, "right"),
        Column(f"Fundo de reserva ({format_percent(plan.reserve_fund_pct)})", 0.23, "right"),
        Column("Total", 0.17, "right"),
    ]
    rows = [build_composition_row("Parcela", plan.installment), build_composition_row("Plano", plan.total)]
    writer.write_table(columns, rows)
