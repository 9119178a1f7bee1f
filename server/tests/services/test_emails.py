from datetime import timedelta

import pytest

from cotalume.database.base import db
from cotalume.domain.emails import RETRY_DELAYS
from cotalume.mail.message import EmailContent
from cotalume.services.emails import queue_email, send_due_emails
from tests.support.database import run_concurrently
from tests.support.smtp import get_body

CONTENT = EmailContent(subject="Olá", heading="D'Ávila & <Filhos>", paragraphs=["Texto."])


@pytest.fixture
def email(smtp_sink):
    queued_email = queue_email("marina@example.com", CONTENT, recipient_cpf="01234567890")
    db.session.commit()
    return queued_email


def test_html_body_escapes_text(smtp_sink, email):
    [message] = smtp_sink.receive_messages()

    assert "D&#39;Ávila &amp; &lt;Filhos&gt;" in get_body(message, "html")


def test_plain_body_keeps_text(smtp_sink, email):
    [message] = smtp_sink.receive_messages()

    assert "D'Ávila & <Filhos>" in get_body(message)


def test_sent_message_is_erased(email):
    send_due_emails()

    assert (email.status, email.message) == ("sent", None)


def test_rollback_sends_nothing(smtp_sink):
    queue_email("marina@example.com", CONTENT, recipient_cpf="01234567890")

    db.session.rollback()

    assert smtp_sink.receive_messages() == []


def test_concurrent_workers_send_an_email_once(smtp_sink, email):
    run_concurrently([send_due_emails] * 4)

    assert len(smtp_sink.messages) == 1


def test_refused_email_is_retried_after_a_delay(smtp_sink, email, clock):
    smtp_sink.reply = "451 Try again"
    send_due_emails()
    smtp_sink.reset_state()
    clock.shift(RETRY_DELAYS[0])

    assert len(smtp_sink.receive_messages()) == 1


def test_retries_are_bounded(smtp_sink, email, clock):
    smtp_sink.reply = "451 Try again"

    for _ in range(10):
        send_due_emails()
        clock.shift(timedelta(days=1))

    assert (email.status, email.attempt_count) == ("failed", 6)
