from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import pytest

from cotalume.extensions import get_celery
from cotalume.services.one_time_codes import request_code
from cotalume.services.reminder_emails import queue_reminder_emails
from tests.factories.preferences import DigitalSlipFactory
from tests.factories.sales import create_sale


@pytest.fixture
def reminder_recipients(app, clock):
    clock.move_to(datetime(2027, 1, 19, 15, tzinfo=UTC))
    return [preferences.slip_email for preferences in DigitalSlipFactory.create_batch(2)]


def receive_recipients(smtp_sink):
    return [message["To"] for message in smtp_sink.receive_messages()]


def test_code_is_sent_before_older_reminders(reminder_recipients, member, smtp_sink, clock):
    queue_reminder_emails()
    clock.shift(timedelta(seconds=1))

    request_code(member.cpf)

    assert receive_recipients(smtp_sink) == [member.email, *reminder_recipients]


def test_proposal_is_sent_before_older_reminders(reminder_recipients, seller, smtp_sink, clock):
    queue_reminder_emails()
    clock.shift(timedelta(seconds=1))

    sale = create_sale(seller)

    assert receive_recipients(smtp_sink) == [sale.client.email, *reminder_recipients]


def test_reminders_add_no_message_to_the_task_queue(reminder_recipients, monkeypatch):
    send_task = Mock()
    monkeypatch.setattr(get_celery(), "send_task", send_task)

    queue_reminder_emails()

    send_task.assert_not_called()
