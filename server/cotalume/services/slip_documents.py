"""A slip as a PDF and as part of an e-mail."""

from collections.abc import Sequence

from cotalume.database.contracts import Contract
from cotalume.database.slips import Slip
from cotalume.domain.clock import get_business_date
from cotalume.domain.formatting import format_currency, format_date, format_number_ranges
from cotalume.domain.slip_barcode import format_typeable_line
from cotalume.mail.message import EmailCard, EmailContent, PdfAttachment
from cotalume.mail.slips import build_slip_content
from cotalume.pdf.slip_document import SlipDocument
from cotalume.pdf.slips import render_slip_pdf
from cotalume.services.pdf_rendering import render_pdf


def build_slip_pdf(slip: Slip) -> bytes:
    document = SlipDocument(
        type=slip.type,
        quota_label=slip.contract.quota.label,
        amount_cents=slip.amount_cents,
        issue_date=get_business_date(slip.issued_at),
        due_date=slip.due_date,
        provider_ref=slip.provider_ref,
        barcode=slip.barcode,
        overdue_items=[item for item in slip.items if item.days_overdue],
        upcoming_seqs=[item.seq for item in slip.items if not item.days_overdue],
        breakdown=slip.breakdown,
        payer=slip.payer,
        beneficiary=slip.beneficiary,
    )
    return render_pdf(render_slip_pdf, document)


def build_slip_attachment(slip: Slip) -> PdfAttachment:
    return PdfAttachment(f"boleto-{slip.provider_ref}.pdf", build_slip_pdf(slip))


def build_slip_card(slip: Slip) -> EmailCard:
    installments_label = "Parcelas" if len(slip.items) > 1 else "Parcela"
    return EmailCard(
        caption=slip.contract.quota.label,
        figure=format_currency(slip.amount_cents),
        rows=[
            ("Vencimento", format_date(slip.due_date)),
            (installments_label, format_number_ranges(item.seq for item in slip.items)),
            ("Beneficiário", slip.beneficiary.name),
        ],
        copyable_line=format_typeable_line(slip.typeable_line),
    )


def build_slip_email(contract: Contract, slips: Sequence[Slip]) -> EmailContent:
    return build_slip_content(
        member_name=contract.approved_member.name,
        quota_label=contract.quota.label,
        cards=[build_slip_card(slip) for slip in slips],
        attachments=[build_slip_attachment(slip) for slip in slips],
    )
