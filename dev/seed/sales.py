"""A sale in each status, and one whose e-mail failed, made through the real services."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update

from cotalume.database.base import db
from cotalume.database.emails import OutgoingEmail
from cotalume.database.sales import Sale
from cotalume.domain.clock import get_current_time
from cotalume.domain.contacts import PostalAddress
from cotalume.domain.emails import RETRY_DELAYS, EmailStatus
from cotalume.domain.payments import PaymentReport
from cotalume.domain.sales import SaleClient, SaleSubmission
from cotalume.domain.users import MaritalStatus
from cotalume.services.payments import add_payment
from cotalume.services.sale_decisions import approve_sale, reject_sale
from cotalume.services.sales import add_sale, get_sale
from dev.seed.builders import rewind_clock
from dev.seed.documents import create_documents
from dev.seed.reservations import FORMING_GROUP_CODE, create_reservation

ADDRESS = PostalAddress("75901020", "Rua dos Ipês", "310", "", "Setor Central", "Rio Verde", "GO")


def build_client(name: str, cpf: str, email: str) -> SaleClient:
    return SaleClient(email, "64988887777", MaritalStatus.SINGLE, ADDRESS, name, cpf)


def mark_emails_sent(recipient: str) -> None:
    db.session.execute(
        update(OutgoingEmail)
        .where(OutgoingEmail.recipient == recipient, OutgoingEmail.status == EmailStatus.QUEUED)
        .values(status=EmailStatus.SENT, attempt_count=1, sent_at=get_current_time(), message=None)
    )


def mark_email_failed(email: OutgoingEmail) -> None:
    email.status = EmailStatus.FAILED
    email.attempt_count = len(RETRY_DELAYS) + 1
    email.last_error = "SMTPDataError(552, b'Mailbox full')"


def create_sale(client: SaleClient, group_code: str, numbers: list[int], *, is_email_sent: bool = True) -> Sale:
    reservation = create_reservation(group_code, numbers)
    document_ids = {document.id for document in create_documents(reservation.seller_id)}
    submission = SaleSubmission(
        uuid4(), reservation.id, reservation.quota_ids, document_ids, client, get_current_time()
    )
    add_sale(reservation, submission)

    sale = get_sale(submission.id)
    if is_email_sent:
        mark_emails_sent(client.email)
    else:
        mark_email_failed(sale.email)
    return sale


def seed_submitted_sales() -> None:
    with rewind_clock(timedelta(minutes=40)):
        create_sale(build_client("Helena Vilaça", "70548445052", "vilaca@example.com"), FORMING_GROUP_CODE, [3, 4])
    with rewind_clock(timedelta(hours=26)):
        client = build_client("Sebastião Rezende", "28625587887", "sebastiao@example.com")
        create_sale(client, "2087", [415], is_email_sent=False)


def seed_approved_sale() -> None:
    with rewind_clock(timedelta(days=5)):
        sale = create_sale(
            build_client("Valéria Antunes", "16899535009", "valeria@example.com"), FORMING_GROUP_CODE, [1]
        )
    with rewind_clock(timedelta(days=2)):
        [slip] = sale.first_slips
        add_payment(PaymentReport(slip.provider_ref, slip.due_date, slip.amount_cents))
        approve_sale(sale.id)
        mark_emails_sent(sale.client.email)


def seed_rejected_sale() -> None:
    with rewind_clock(timedelta(days=4)):
        sale = create_sale(build_client("Wagner Tavares", "45317828791", "wagner@example.com"), FORMING_GROUP_CODE, [2])
    with rewind_clock(timedelta(days=3)):
        reject_sale(sale.id, "O comprovante de residência está ilegível.")


def seed_sales() -> None:
    seed_approved_sale()
    seed_rejected_sale()
    seed_submitted_sales()
