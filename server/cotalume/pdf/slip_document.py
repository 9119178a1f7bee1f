"""What a slip's PDF prints."""

from dataclasses import dataclass
from datetime import date

from cotalume.domain.formatting import format_number_ranges
from cotalume.domain.slip_barcode import build_typeable_line, format_typeable_line
from cotalume.domain.slips import Beneficiary, LineItem, Payer, SlipBreakdown, SlipType

TITLES = {
    SlipType.OPEN: "Boleto de parcelas",
    SlipType.BALANCE: "Boleto de quitação",
    SlipType.ANTICIPATION: "Boleto de antecipação",
    SlipType.FIRST: "Boleto da 1ª parcela",
}


@dataclass(frozen=True)
class SlipDocument:
    type: SlipType
    quota_label: str
    amount_cents: int
    issue_date: date
    due_date: date
    provider_ref: str
    barcode: str
    overdue_items: list[LineItem]
    upcoming_seqs: list[int]
    breakdown: SlipBreakdown
    payer: Payer
    beneficiary: Beneficiary

    @property
    def title(self) -> str:
        return TITLES[self.type]

    @property
    def seqs(self) -> list[int]:
        return [item.seq for item in self.overdue_items] + self.upcoming_seqs

    @property
    def formatted_typeable_line(self) -> str:
        return format_typeable_line(build_typeable_line(self.barcode))

    @property
    def beneficiary_code(self) -> str:
        beneficiary = self.beneficiary
        return f"{beneficiary.branch}-{beneficiary.branch_digit} / {beneficiary.account}-{beneficiary.account_digit}"


def format_installments(seqs: list[int]) -> str:
    label = "Parcelas" if len(seqs) > 1 else "Parcela"
    return f"{label} {format_number_ranges(seqs)}"
