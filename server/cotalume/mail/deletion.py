"""The e-mail that acknowledges a deletion request."""

from datetime import datetime

from cotalume.domain.formatting import format_datetime
from cotalume.domain.users import get_first_name
from cotalume.mail.message import EmailCard, EmailContent


def build_deletion_receipt_content(user_name: str, protocol_number: str, created_at: datetime) -> EmailContent:
    return EmailContent(
        subject="Recebemos seu pedido de exclusão de dados",
        heading="Pedido de exclusão recebido",
        paragraphs=[
            f"Olá, {get_first_name(user_name)}.",
            "Quando a administradora concluir o pedido, seu acesso ao Cotalume, seus dados de contato e suas "
            "preferências de pagamento serão apagados. Guarde o número do protocolo.",
        ],
        cards=[EmailCard("Protocolo", protocol_number, [("Recebido em", format_datetime(created_at))])],
        notes=[
            "Contratos, dívidas e registros exigidos por lei são mantidos. As parcelas continuam vencendo.",
            "Se você não fez este pedido, fale com a administradora.",
        ],
    )
