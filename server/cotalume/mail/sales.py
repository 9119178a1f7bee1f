"""The e-mails that a sale's client receives."""

from collections.abc import Sequence

from cotalume.domain.formatting import format_currency
from cotalume.domain.sales import WITHDRAWAL_PERIOD, SaleStatus
from cotalume.domain.users import get_first_name
from cotalume.mail.message import EmailCard, EmailContent, PdfAttachment
from cotalume.mail.slips import OTHER_INSTALLMENTS_PARAGRAPH, PAYMENT_INSTRUCTION, SLIP_NOTES

PROPOSAL_NOTE = (
    f"Você pode desistir em até {WITHDRAWAL_PERIOD.days} dias a contar do aceite. "
    "A contemplação ocorre por sorteio ou lance, sem data garantida."
)
REVIEW_SENTENCES = {
    SaleStatus.SUBMITTED: "Agora ela passa pela análise da administradora.",
    SaleStatus.APPROVED: "Ela já foi aprovada pela administradora.",
}


def build_proposal_content(
    client_name: str,
    quotas_label: str,
    status: SaleStatus,
    *,
    slip_cards: Sequence[EmailCard],
    attachments: Sequence[PdfAttachment],
    covers_other_installments: bool,
) -> EmailContent:
    """slip_cards is empty once every first installment is paid."""
    paragraphs = [
        f"Olá, {get_first_name(client_name)}.",
        f"Sua proposta de adesão ({quotas_label}) está em anexo. {REVIEW_SENTENCES[status]}",
    ]
    if covers_other_installments:
        paragraphs += [f"A 1ª parcela está em aberto. {OTHER_INSTALLMENTS_PARAGRAPH}", PAYMENT_INSTRUCTION]
    elif slip_cards:
        introduction = "Cada cota tem o seu boleto" if len(slip_cards) > 1 else "Este é o boleto"
        paragraphs.append(f"{introduction} da 1ª parcela. {PAYMENT_INSTRUCTION}")
    return EmailContent(
        subject=f"Sua proposta de consórcio: {quotas_label}",
        heading="Sua proposta de consórcio",
        paragraphs=paragraphs,
        cards=slip_cards,
        notes=[*SLIP_NOTES, PROPOSAL_NOTE] if slip_cards else [PROPOSAL_NOTE],
        attachments=attachments,
    )


def build_welcome_content(member_name: str, quotas_label: str, credit_value_cents: int) -> EmailContent:
    return EmailContent(
        subject="Proposta aprovada: veja como acessar o Cotalume",
        heading="Sua proposta foi aprovada",
        paragraphs=[
            f"Olá, {get_first_name(member_name)}. Boas-vindas ao seu consórcio!",
            "No aplicativo Cotalume você acompanha o extrato, gera boletos e oferta lances. Para o primeiro acesso:",
            "1. Instale o Cotalume no celular e toque em “Primeiro acesso ou esqueci a senha”.",
            "2. Informe o seu CPF. Enviaremos um código de 6 dígitos para este e-mail.",
            "3. Digite o código e crie a sua senha.",
        ],
        cards=[EmailCard("Crédito contratado", format_currency(credit_value_cents), [("Consórcio", quotas_label)])],
        notes=["Não informe o código nem a senha a ninguém, nem mesmo ao vendedor."],
    )
