"""Outgoing e-mail: a row written in the caller's transaction and sent by the worker."""

import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from cotalume.config import get_settings
from cotalume.database.base import db
from cotalume.database.emails import MAX_ERROR_LENGTH, OutgoingEmail
from cotalume.database.hooks import run_after_commit
from cotalume.domain.clock import get_current_time
from cotalume.domain.emails import EmailStatus, get_retry_delay
from cotalume.extensions import get_celery
from cotalume.mail.message import EmailContent, build_message
from cotalume.mail.smtp import send_message
from cotalume.services.events import publish_email_change

SEND_TASK_NAME = "send_due_emails"

logger = logging.getLogger(__name__)


def queue_email(recipient: str, content: EmailContent, *, recipient_cpf: str, is_bulk: bool = False) -> OutgoingEmail:
    """With is_bulk, the e-mail waits for the periodic run, so that a burst does not fill the task queue."""
    settings = get_settings()
    message = build_message(content, recipient, settings.smtp_sender, settings.administrator)
    email = OutgoingEmail(
        recipient=recipient,
        recipient_cpf=recipient_cpf,
        subject=content.subject,
        message=message.as_bytes(),
        is_bulk=is_bulk,
    )
    db.session.add(email)
    db.session.flush()
    if not is_bulk:
        run_after_commit(lambda: get_celery().send_task(SEND_TASK_NAME))
    return email


def lock_idle_emails(email_ids: Sequence[UUID]) -> Sequence[UUID]:
    """Return the locked ids. An e-mail that a worker is sending is skipped, without waiting for the SMTP server."""
    query = select(OutgoingEmail.id).where(OutgoingEmail.id.in_(email_ids)).with_for_update(skip_locked=True)
    return db.session.scalars(query).all()


def try_lock_email(email: OutgoingEmail) -> bool:
    return email.id in lock_idle_emails([email.id])


def cancel_unsent_emails(condition: ColumnElement[bool]) -> None:
    db.session.execute(
        update(OutgoingEmail)
        .where(condition, OutgoingEmail.status != EmailStatus.SENT)
        .values(status=EmailStatus.CANCELLED, message=None)
    )


def cancel_unsent_email(email: OutgoingEmail) -> None:
    cancel_unsent_emails(OutgoingEmail.id == email.id)


def cancel_user_emails(cpf: str) -> None:
    cancel_unsent_emails(OutgoingEmail.recipient_cpf == cpf)


def erase_user_emails(cpf: str) -> None:
    """The rows remain, with only their status and times, because sales refer to them."""
    cancel_user_emails(cpf)
    db.session.execute(
        update(OutgoingEmail)
        .where(OutgoingEmail.recipient_cpf == cpf)
        .values(recipient="", recipient_cpf=None, subject="", last_error=None)
    )


def lock_next_due_email() -> OutgoingEmail | None:
    """SKIP LOCKED gives each row to one worker; a killed worker's row becomes available again."""
    return db.session.scalar(
        select(OutgoingEmail)
        .where(OutgoingEmail.status == EmailStatus.QUEUED, OutgoingEmail.next_attempt_at <= get_current_time())
        .order_by(OutgoingEmail.is_bulk, OutgoingEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )


def record_failed_attempt(email: OutgoingEmail, error: OSError) -> None:
    logger.warning("email_id=%s attempt_count=%d failed with %s", email.id, email.attempt_count, type(error).__name__)
    email.last_error = repr(error)[:MAX_ERROR_LENGTH]
    retry_delay = get_retry_delay(email.attempt_count)
    if retry_delay is None:
        email.status = EmailStatus.FAILED
    else:
        email.next_attempt_at = get_current_time() + retry_delay


def attempt_delivery(email: OutgoingEmail) -> None:
    assert email.message is not None, "a queued e-mail has its message"
    email.attempt_count += 1
    try:
        send_message(email.message, email.recipient, get_settings())
    except OSError as error:
        record_failed_attempt(email, error)
    else:
        email.status = EmailStatus.SENT
        email.sent_at = get_current_time()
        email.message = None


def send_due_emails() -> None:
    while email := lock_next_due_email():
        attempt_delivery(email)
        publish_email_change(email)
        db.session.commit()
