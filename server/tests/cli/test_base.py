from cotalume.database import revision
from cotalume.services import payments
from tests.support.commands import run_command

RECORD_ARGUMENTS = ("payments", "record", "12345679999999999", "--amount", "100")


def test_command_that_loses_a_race_for_a_unique_key_asks_for_a_retry(app, monkeypatch):
    run_command(*RECORD_ARGUMENTS)
    monkeypatch.setattr(payments, "is_payment_recorded", lambda report: False)

    result = run_command(*RECORD_ARGUMENTS)

    assert result.exit_code == 1
    assert "run it again" in result.output


def test_command_refuses_an_old_schema(app, monkeypatch):
    monkeypatch.setattr(revision, "HEAD_REVISION", "9999")

    result = run_command(*RECORD_ARGUMENTS)

    assert result.exit_code == 1
    assert "database upgrade" in result.output
