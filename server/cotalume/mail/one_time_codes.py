"""The e-mail that delivers a sign-in code."""

from datetime import timedelta

from cotalume.domain.one_time_codes import CODE_LIFETIME
from cotalume.domain.users import get_first_name
from cotalume.mail.message import EmailCard, EmailContent


def build_code_content(user_name: str, code: str) -> EmailContent:
    """The subject omits the code, because it shows on a locked phone and stays in the database."""
    return EmailContent(
        subject="Seu código de acesso ao Cotalume",
        heading="Seu código de acesso",
        paragraphs=[
            f"Olá, {get_first_name(user_name)}.",
            f"Digite este código no aplicativo Cotalume. Ele vale por {CODE_LIFETIME // timedelta(minutes=1)} minutos "
            "e só pode ser usado uma vez.",
        ],
        cards=[EmailCard("Código", code)],
        notes=[
            "Não informe o código a ninguém. A administradora e os vendedores nunca o pedem.",
            "Se você não pediu este código, ignore esta mensagem. Nada muda na sua conta.",
        ],
    )
