"""The back office reviews and retries e-mail that ran out of delivery attempts."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, select

from cotalume.database.base import db
from cotalume.database.emails import OutgoingEmail
from cotalume.domain.clock import get_current_time
from cotalume.domain.emails import EmailStatus, FailedEmailNotFoundError


def select_failed_emails() -> Select[OutgoingEmail]:
    return select(OutgoingEmail).where(OutgoingEmail.status == EmailStatus.FAILED).order_by(OutgoingEmail.id)


def list_failed_emails() -> Sequence[OutgoingEmail]:
    return db.session.scalars(select_failed_emails()).all()


def retry_emails(email_ids: Collection[UUID] | None) -> int:
    """Restart the retry schedule of email_ids, or of every failed e-mail if it is None. Return their count."""
    emails = db.session.scalars(select_failed_emails().with_for_update()).all()
    if email_ids is not None:
        emails = [email for email in emails if email.id in email_ids]
        if missing_ids := set(email_ids) - {email.id for email in emails}:
            raise FailedEmailNotFoundError(email_id=min(missing_ids))

    for email in emails:
        email.status = EmailStatus.QUEUED
        email.attempt_count = 0
        email.next_attempt_at = get_current_time()
    db.session.commit()
    return len(emails)
