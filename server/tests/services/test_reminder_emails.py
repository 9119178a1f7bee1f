from datetime import datetime, timedelta

import pytest

from cotalume.database.base import db
from cotalume.database.emails import OutgoingEmail
from cotalume.database.slips import Slip
from cotalume.domain.clock import get_current_time
from cotalume.domain.preferences import DebitStatus
from cotalume.domain.quotas import QuotaStatus
from cotalume.domain.slip_barcode import format_typeable_line
from cotalume.services import reminder_emails
from cotalume.services.reminder_emails import queue_contract_reminders, queue_reminder_emails
from tests.factories.assemblies import AssemblyFactory
from tests.factories.contracts import create_contract
from tests.factories.preferences import DigitalSlipFactory
from tests.factories.slips import create_balance_slip, create_open_slip, pay_slip
from tests.factories.users import MemberFactory
from tests.support.database import count_statements, list_rows, run_concurrently
from tests.support.smtp import get_body

# Installment 19 is due on 2027-01-20.
FIRE_AT = datetime.fromisoformat("2027-01-17T09:00-03:00")


@pytest.fixture(autouse=True)
def move_to_fire_time(app, clock):
    clock.move_to(FIRE_AT)


def run_task():
    run_concurrently([queue_reminder_emails])


def list_recipients():
    return sorted(email.recipient for email in list_rows(OutgoingEmail))


def create_assembly(time_to_cutoff, **attributes):
    """The assembly's group has one quota, with digital slips and no installment due."""
    contract = DigitalSlipFactory(contract=create_contract(paid_count=19)).contract
    bid_cutoff = get_current_time() + time_to_cutoff
    assembly_date = bid_cutoff + timedelta(days=1)
    return AssemblyFactory(group=contract.quota.group, date=assembly_date, bid_cutoff=bid_cutoff, **attributes)


def test_due_reminder_carries_the_installments_slip(smtp_sink):
    DigitalSlipFactory()

    run_task()

    [slip] = list_rows(Slip)
    [message] = smtp_sink.receive_messages()
    assert message["To"] == "boletos@example.com"
    assert format_typeable_line(slip.typeable_line) in get_body(message)
    assert [part.get_filename() for part in message.iter_attachments()] == [f"boleto-{slip.provider_ref}.pdf"]


def test_slip_of_an_overdue_quota_covers_only_the_reminded_installment():
    DigitalSlipFactory(contract=create_contract(paid_count=16))

    run_task()

    [slip] = list_rows(Slip)
    assert ([item.seq for item in slip.items], slip.amount_cents, str(slip.due_date)) == ([19], 1_966_67, "2027-01-20")


@pytest.mark.parametrize(
    ("instant", "expected_count"),
    [
        ("2027-01-17T08:59:59-03:00", 0),
        ("2027-01-17T09:00:00-03:00", 1),
        ("2027-01-20T23:59:59-03:00", 1),
        ("2027-01-21T00:00:00-03:00", 0),
    ],
)
def test_due_reminder_is_sent_from_its_fire_time_to_the_end_of_the_due_date(clock, instant, expected_count):
    DigitalSlipFactory()
    clock.move_to(datetime.fromisoformat(instant))

    run_task()

    assert len(list_recipients()) == expected_count


def test_second_run_sends_nothing():
    DigitalSlipFactory()
    run_task()

    run_task()

    assert len(list_recipients()) == 1


def test_next_installment_gets_its_own_reminder(clock):
    DigitalSlipFactory()
    run_task()
    clock.shift(timedelta(days=31))

    run_task()

    assert len(list_recipients()) == 2


def test_overlapping_workers_send_each_reminder_once(caplog):
    DigitalSlipFactory.create_batch(4)

    run_concurrently([queue_reminder_emails, queue_reminder_emails])

    assert (len(list_recipients()), len(list_rows(Slip)), caplog.messages) == (4, 4, [])


def test_quota_without_digital_slips_gets_no_email():
    create_contract()
    DigitalSlipFactory(digital_slip=False)

    run_task()

    assert list_recipients() == []


def test_cancelled_quota_gets_no_email():
    DigitalSlipFactory(contract=create_contract(status=QuotaStatus.CANCELLED))

    run_task()

    assert list_recipients() == []


def test_payment_after_the_scan_prevents_the_email():
    contract = DigitalSlipFactory().contract
    [contract_id] = reminder_emails.find_contract_ids_to_remind()
    pay_slip(create_open_slip(contract, [19]))

    queue_contract_reminders(contract_id)

    assert list_recipients() == []


def test_active_direct_debit_gets_a_reminder_without_a_slip(smtp_sink):
    DigitalSlipFactory(debit_status=DebitStatus.ACTIVE)

    run_task()

    [message] = smtp_sink.receive_messages()
    assert message["Subject"].startswith("Sua parcela será debitada em 20/01/2027")
    assert list_rows(Slip) == []


def test_members_own_slip_is_sent_and_not_replaced(smtp_sink):
    slip = create_balance_slip(DigitalSlipFactory().contract)

    run_task()

    [message] = smtp_sink.receive_messages()
    assert list_rows(Slip) == [slip]
    assert "inclui outras parcelas" in get_body(message)


def test_failing_contract_does_not_stop_the_others(caplog):
    failing_contract = DigitalSlipFactory(contract=create_contract(MemberFactory(address=None))).contract
    DigitalSlipFactory(slip_email="outro@example.com")

    run_task()

    assert list_recipients() == ["outro@example.com"]
    assert f"contract_id={failing_contract.id} failed" in caplog.text


def test_every_batch_is_processed(monkeypatch):
    monkeypatch.setattr(reminder_emails, "CONTRACT_BATCH_SIZE", 2)
    DigitalSlipFactory.create_batch(5)

    run_task()

    assert len(list_recipients()) == 5


def test_run_stops_at_its_timeout(monkeypatch):
    monkeypatch.setattr(reminder_emails, "RUN_TIMEOUT", timedelta(0))
    DigitalSlipFactory()

    run_task()

    assert list_recipients() == []


def test_reminded_contracts_add_no_sql_statements():
    DigitalSlipFactory()
    run_task()
    expected_count = count_statements(run_task)
    DigitalSlipFactory.create_batch(3)
    run_task()

    assert count_statements(run_task) == expected_count


@pytest.mark.parametrize(("extra_seconds", "expected_count"), [(0, 1), (1, 0)])
def test_assembly_reminder_is_sent_two_days_before_the_cutoff(extra_seconds, expected_count):
    create_assembly(timedelta(days=2, seconds=extra_seconds))

    run_task()

    assert len(list_recipients()) == expected_count


def test_changed_cutoff_is_reminded_again():
    assembly = create_assembly(timedelta(days=1))
    run_task()
    assembly.bid_cutoff += timedelta(hours=6)
    db.session.commit()

    run_task()

    assert len(list_recipients()) == 2


def test_assembly_location_stays_text(smtp_sink):
    create_assembly(timedelta(days=1), location="D'Ávila & <Filhos>")

    run_task()

    [message] = smtp_sink.receive_messages()
    assert "D&#39;Ávila &amp; &lt;Filhos&gt;" in get_body(message, "html")
