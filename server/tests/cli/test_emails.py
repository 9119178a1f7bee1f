import pytest

from cotalume.domain.emails import EmailStatus
from tests.factories.emails import FailedEmailFactory
from tests.support.commands import run_command

pytestmark = pytest.mark.usefixtures("app")


def test_list_shows_the_last_error():
    FailedEmailFactory()

    assert "SMTPDataError(451" in run_command("emails", "list").output


def test_retry_sends_only_the_named_email(smtp_sink):
    email, _ = FailedEmailFactory.create_batch(2)

    run_command("emails", "retry", email.id)

    assert len(smtp_sink.receive_messages()) == 1


def test_retry_all_sends_every_failed_email(smtp_sink):
    FailedEmailFactory.create_batch(2)

    run_command("emails", "retry", "--all")

    assert len(smtp_sink.receive_messages()) == 2


def test_retry_restarts_the_retry_schedule():
    email = FailedEmailFactory()

    run_command("emails", "retry", email.id)

    assert email.attempt_count == 0


def test_retry_refuses_a_sent_email():
    email = FailedEmailFactory(status=EmailStatus.SENT)

    result = run_command("emails", "retry", email.id)

    assert (result.exit_code, email.status) == (1, "sent")


def test_retry_requires_a_selection():
    assert run_command("emails", "retry").exit_code == 2
