"""The e-mail about a slip that the bank refused."""

from dataclasses import replace

from cotalume.domain.users import get_first_name
from cotalume.mail.message import EmailCard, EmailContent


def build_rejection_content(payer_name: str, explanation: str, card: EmailCard, *, has_account: bool) -> EmailContent:
    next_step = "Gere um novo boleto no aplicativo Cotalume." if has_account else "Peça um novo boleto ao seu vendedor."
    return EmailContent(
        subject=f"Boleto cancelado: {card.caption}",
        heading="Seu boleto foi cancelado",
        paragraphs=[
            f"Olá, {get_first_name(payer_name)}.",
            f"O boleto abaixo não pode mais ser pago. {explanation}",
            f"{next_step} Se o motivo for um dado do seu cadastro, peça a correção antes.",
        ],
        cards=[replace(card, copyable_line=None)],
        notes=["Se precisar de ajuda, responda a este e-mail."],
    )
