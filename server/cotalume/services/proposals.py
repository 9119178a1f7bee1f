"""The e-mail with a sale's proposal and first slips, inside a transaction that holds the quotas' locks."""

from datetime import date

from cotalume.config import get_settings
from cotalume.database.contracts import Contract
from cotalume.database.sales import Sale
from cotalume.database.slips import Slip
from cotalume.domain.clock import get_business_date
from cotalume.domain.events import Topic
from cotalume.domain.installments import calculate_due_dates
from cotalume.domain.sales import FIRST_INSTALLMENT_DELAY
from cotalume.domain.slips import NothingToPayError, SlipSelection, SlipType
from cotalume.mail.message import PdfAttachment
from cotalume.mail.sales import build_proposal_content
from cotalume.pdf.sales import ProposalDocument, render_proposal_pdf
from cotalume.services.emails import queue_email
from cotalume.services.events import publish_invalidation
from cotalume.services.pdf_rendering import render_pdf
from cotalume.services.portfolio_slips import get_registered_email
from cotalume.services.slip_documents import build_slip_attachment, build_slip_card
from cotalume.services.slip_issuance import get_or_add_slips, get_payer_cpf


def get_first_due_date(sale: Sale) -> date:
    return get_business_date(sale.created_at) + FIRST_INSTALLMENT_DELAY


def build_proposal_attachment(sale: Sale) -> PdfAttachment:
    document = ProposalDocument(
        administrator=get_settings().administrator,
        proposal_number=sale.proposal_number,
        client=sale.client,
        seller_name=sale.seller.name,
        seller_code=sale.seller.seller_code,
        group_code=sale.group.code,
        quota_numbers=[quota.number for quota in sale.quotas],
        plan=sale.group.plan,
        due_dates=calculate_due_dates(get_first_due_date(sale), sale.group.start_date, sale.group.term_months),
        accepted_at=sale.accepted_at,
        submitted_at=sale.created_at,
    )
    return PdfAttachment(f"proposta-{sale.proposal_number}.pdf", render_pdf(render_proposal_pdf, document))


def get_or_add_first_slips(contract: Contract) -> list[Slip]:
    """Return the payable slips of the first installment, or none once it is paid."""
    try:
        return get_or_add_slips(contract, SlipSelection(SlipType.FIRST))
    except NothingToPayError:
        return []


def get_recipient(sale: Sale) -> str:
    """After the approval, the account's address replaces the one that the seller typed."""
    member = sale.contracts[0].member
    return get_registered_email(member) if member else sale.client.email


def queue_proposal_email(sale: Sale) -> None:
    recipient = get_recipient(sale)
    slips = [slip for contract in sale.sorted_contracts for slip in get_or_add_first_slips(contract)]
    content = build_proposal_content(
        client_name=sale.client.name,
        quotas_label=sale.quotas_label,
        status=sale.status,
        slip_cards=[build_slip_card(slip) for slip in slips],
        attachments=[build_proposal_attachment(sale), *(build_slip_attachment(slip) for slip in slips)],
        covers_other_installments=any(len(slip.items) > 1 for slip in slips),
    )
    sale.email = queue_email(recipient, content, recipient_cpf=get_payer_cpf(sale.contracts[0]))
    publish_invalidation([sale.seller_id], [Topic.SALES])
