"""The e-mail that reports a new password."""

from datetime import datetime

from cotalume.domain.formatting import format_datetime
from cotalume.domain.users import get_first_name
from cotalume.mail.message import EmailCard, EmailContent


def build_password_changed_content(user_name: str, device_name: str, changed_at: datetime) -> EmailContent:
    return EmailContent(
        subject="Sua senha do Cotalume foi alterada",
        heading="Sua senha foi alterada",
        paragraphs=[
            f"Olá, {get_first_name(user_name)}.",
            "A nova senha já está valendo, e os outros aparelhos foram desconectados da sua conta.",
        ],
        cards=[EmailCard("Horário de Brasília", format_datetime(changed_at), [("Aparelho", device_name)])],
        notes=[
            "Se não foi você, abra o aplicativo, toque em “Primeiro acesso ou esqueci a senha” "
            "e fale com a administradora."
        ],
    )
