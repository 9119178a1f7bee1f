"""The reminders that a quota with digital slips receives."""

from collections.abc import Sequence

from cotalume.domain.assemblies import parse_online_url
from cotalume.domain.formatting import format_currency, format_date, format_datetime
from cotalume.domain.reminders import AssemblyReminder, DueReminder
from cotalume.domain.users import get_first_name
from cotalume.mail.message import EmailCard, EmailContent, PdfAttachment
from cotalume.mail.slips import OTHER_INSTALLMENTS_PARAGRAPH, PAYMENT_INSTRUCTION, SLIP_NOTES

OPT_OUT_NOTE = (
    "Você recebe este lembrete porque ativou o boleto digital. "
    "Para desativar, abra Preferências de pagamento, na aba Conta do aplicativo."
)


def build_due_content(
    member_name: str,
    quota_label: str,
    reminder: DueReminder,
    *,
    cards: Sequence[EmailCard],
    attachments: Sequence[PdfAttachment],
    covers_other_installments: bool,
) -> EmailContent:
    heading = f"Sua parcela vence em {format_date(reminder.due_date)}"
    paragraphs = [f"Olá, {get_first_name(member_name)}. O vencimento da parcela {reminder.seq} está chegando."]
    if covers_other_installments:
        paragraphs.append(OTHER_INSTALLMENTS_PARAGRAPH)
    return EmailContent(
        subject=f"{heading}: {quota_label}",
        heading=heading,
        paragraphs=[*paragraphs, PAYMENT_INSTRUCTION],
        cards=cards,
        notes=[*SLIP_NOTES, OPT_OUT_NOTE],
        attachments=attachments,
    )


def build_debit_content(member_name: str, quota_label: str, reminder: DueReminder) -> EmailContent:
    due_date = format_date(reminder.due_date)
    heading = f"Sua parcela será debitada em {due_date}"
    rows = [("Vencimento", due_date), ("Parcela", str(reminder.seq)), ("Pagamento", "Débito automático")]
    return EmailContent(
        subject=f"{heading}: {quota_label}",
        heading=heading,
        paragraphs=[
            f"Olá, {get_first_name(member_name)}.",
            "Deixe saldo na conta cadastrada no dia do vencimento. Não é preciso pagar boleto.",
        ],
        cards=[EmailCard(quota_label, format_currency(reminder.amount_cents), rows)],
        notes=[OPT_OUT_NOTE],
    )


def build_assembly_content(member_name: str, quota_label: str, reminder: AssemblyReminder) -> EmailContent:
    day, time = format_datetime(reminder.date).split()
    online_url = parse_online_url(reminder.location)
    location = "Online" if online_url else reminder.location
    rows = [("Horário", time), ("Lances até", format_datetime(reminder.bid_cutoff)), ("Local", location)]
    return EmailContent(
        subject=f"Assembleia em {day}: {quota_label}",
        heading="A assembleia do seu grupo está chegando",
        paragraphs=[
            f"Olá, {get_first_name(member_name)}.",
            "Os lances e o resultado da assembleia ficam no aplicativo Cotalume, na aba Assembleias.",
        ],
        cards=[EmailCard(quota_label, day, rows, copyable_line=online_url)],
        notes=["Todos os horários são de Brasília.", OPT_OUT_NOTE],
    )
