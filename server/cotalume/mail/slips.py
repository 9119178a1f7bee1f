"""The e-mail that delivers a quota's slips."""

from collections.abc import Sequence

from cotalume.domain.users import get_first_name
from cotalume.mail.message import EmailCard, EmailContent, PdfAttachment

PAYMENT_INSTRUCTION = "Para pagar, copie a linha digitável no aplicativo do seu banco ou abra o PDF em anexo."
OTHER_INSTALLMENTS_PARAGRAPH = (
    "Ela faz parte de um boleto já gerado, que inclui outras parcelas. "
    "Para pagar só esta parcela, gere um novo boleto no aplicativo."
)
SLIP_NOTES = (
    "Antes de pagar, confira no seu banco o nome e o CNPJ do beneficiário.",
    "Um boleto novo pode levar até 1 dia útil para aparecer nos bancos. Se você já pagou, não pague de novo.",
)


def build_slip_content(
    member_name: str, quota_label: str, cards: Sequence[EmailCard], attachments: Sequence[PdfAttachment]
) -> EmailContent:
    heading = "Seus boletos chegaram" if len(cards) > 1 else "Seu boleto chegou"
    return EmailContent(
        subject=f"{heading}: {quota_label}",
        heading=heading,
        paragraphs=[f"Olá, {get_first_name(member_name)}.", PAYMENT_INSTRUCTION],
        cards=cards,
        notes=SLIP_NOTES,
        attachments=attachments,
    )
