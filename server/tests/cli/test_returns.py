from datetime import date
from functools import partial

import pytest

from cotalume.database.base import db
from cotalume.database.emails import OutgoingEmail
from cotalume.database.payments import Payment, PaymentException
from cotalume.database.remittances import SlipRegistration
from cotalume.services import returns
from cotalume.services.remittances import export_remittance
from tests.factories.contracts import create_overdue_contract
from tests.factories.sales import create_sale
from tests.factories.slips import create_open_slip, pay_slip
from tests.support.commands import run_command
from tests.support.database import list_rows, run_concurrently
from tests.support.return_files import build_entry, build_return_file
from tests.support.smtp import get_body


@pytest.fixture
def slip(member, tmp_path):
    slip = create_open_slip(create_overdue_contract(member), [5])
    export_remittance(tmp_path)
    return slip


@pytest.fixture
def run_import(app, tmp_path):
    def run_import_command(*entries):
        path = tmp_path / "return.ret"
        path.write_bytes(build_return_file(*entries))
        return run_command("returns", "import", path)

    return run_import_command


def build_payment(slip, **fields):
    return build_entry(slip.provider_ref, "06", slip.amount_cents, **fields)


def build_rejection(slip):
    return build_entry(slip.provider_ref, "03", reason_codes="48")


@pytest.mark.parametrize(
    ("movements", "expected_status"),
    [
        (["02"], "registered"),
        (["03"], "rejected"),
        (["02", "09"], "written_off"),
        (["02", "26"], "write_off_rejected"),
        (["02", "09", "17"], "paid"),
        (["06", "02"], "paid"),
        (["03", "02"], "registered"),
        (["03", "26"], "rejected"),
        (["03", "26", "02"], "write_off_rejected"),
        (["28"], "sent"),
    ],
)
def test_movements_set_the_registration_status(run_import, slip, movements, expected_status):
    run_import(*(build_entry(slip.provider_ref, movement, slip.amount_cents) for movement in movements))

    assert db.session.get(SlipRegistration, slip.id).status == expected_status


def test_payment_settles_the_slip_on_the_banks_date(run_import, slip):
    run_import(build_payment(slip, event_date="07012027"))

    assert slip.paid_at == date(2027, 1, 7)


def test_repeated_file_records_no_second_payment(run_import, slip):
    run_import(build_payment(slip))

    result = run_import(build_payment(slip))

    assert (result.exit_code, len(list_rows(Payment))) == (0, 1)


def test_payment_entered_manually_is_not_recorded_again(run_import, slip):
    pay_slip(slip)

    run_import(build_payment(slip))

    assert len(list_rows(Payment)) == 1


def test_slip_paid_twice_in_one_file_creates_a_surplus(run_import, slip):
    run_import(build_payment(slip), build_payment(slip))

    assert [exception.reason for exception in list_rows(PaymentException)] == ["surplus"]


def test_payment_of_an_unknown_slip_is_recorded(run_import):
    run_import(build_entry("12345679999999999", "17", 40_00))

    assert [exception.reason for exception in list_rows(PaymentException)] == ["unknown_reference"]


def test_malformed_file_changes_nothing(run_import, slip):
    result = run_import(build_payment(slip), build_payment(slip, event_date="99999999"))

    assert result.output.startswith("Error: line 6: ")
    assert list_rows(Payment) == []


def test_failure_after_a_payment_rolls_back_its_batch(run_import, slip, monkeypatch):
    other_slip = create_open_slip(slip.contract, [6])
    monkeypatch.setattr(returns, "queue_email", lambda *arguments, **options: 1 / 0)

    with pytest.raises(ZeroDivisionError):
        run_import(build_payment(slip), build_rejection(other_slip))

    assert (slip.status, other_slip.status) == ("issued", "issued")


def test_concurrent_files_in_opposite_orders_record_each_payment_once(slip):
    entries = [build_payment(slip), build_payment(create_open_slip(create_overdue_contract(), [5]))]
    contents = [build_return_file(*entries), build_return_file(*reversed(entries))]

    run_concurrently([partial(returns.import_return, content) for content in contents])

    assert len(list_rows(Payment)) == 2


def test_rejection_cancels_the_slip_with_its_reason(run_import, slip):
    run_import(build_rejection(slip))

    assert (slip.cancel_reason, slip.bank_rejection) == ("bank_rejected", "O banco não aceitou o CEP do seu cadastro.")


def test_rejection_is_emailed_to_the_member_once(run_import, slip, member, smtp_sink):
    run_import(build_rejection(slip))
    run_import(build_rejection(slip))

    assert [message["To"] for message in smtp_sink.receive_messages()] == [member.email]


def test_rejection_email_has_the_reason_and_no_typeable_line(run_import, slip, smtp_sink):
    run_import(build_rejection(slip))

    [message] = smtp_sink.receive_messages()
    assert "não aceitou o CEP" in get_body(message)
    assert slip.typeable_line[-14:] not in get_body(message)


def test_rejection_email_is_linked_to_the_payer_for_data_deletion(run_import, slip, member):
    run_import(build_rejection(slip))

    assert [email.recipient_cpf for email in list_rows(OutgoingEmail)] == [member.cpf]


def test_rejection_email_is_linked_to_a_corrected_cpf(run_import, slip, member):
    run_command("users", "correct", member.cpf, "--new-cpf", "01234567890")

    run_import(build_rejection(slip))

    assert [email.recipient_cpf for email in list_rows(OutgoingEmail)] == ["01234567890"]


def test_rejection_publishes_a_live_update(run_import, slip, member_client, published_events):
    run_import(build_rejection(slip))

    assert "slips" in published_events[0]["topics"]


def test_registration_publishes_no_live_update(run_import, slip, member_client, published_events):
    run_import(build_entry(slip.provider_ref, "02"))

    assert published_events == []


def test_rejected_first_slip_is_emailed_to_the_sales_client(run_import, seller, smtp_sink):
    sale = create_sale(seller)
    smtp_sink.receive_messages()

    run_import(build_rejection(sale.first_slips[0]))

    _, message = smtp_sink.receive_messages()
    assert (message["To"], "ao seu vendedor" in get_body(message)) == (sale.client.email, True)


def test_rejection_for_a_member_without_an_email_cancels_the_slip(run_import, slip, member):
    member.email = None

    run_import(build_rejection(slip))

    assert slip.status == "cancelled"


def test_rejection_of_a_replaced_slip_sends_no_email(run_import, slip, smtp_sink):
    create_open_slip(slip.contract, [5])

    run_import(build_rejection(slip))

    assert smtp_sink.receive_messages() == []


def test_duplicate_upload_does_not_cancel_a_registered_slip(run_import, slip):
    run_import(build_entry(slip.provider_ref, "02"))

    run_import(build_entry(slip.provider_ref, "03", reason_codes="09"))

    assert slip.status == "issued"


def test_unrequested_write_off_cancels_the_slip(run_import, slip):
    run_import(build_entry(slip.provider_ref, "09"))

    assert slip.cancel_reason == "bank_rejected"


@pytest.mark.parametrize(("movement", "expected"), [("26", "may still be payable"), ("44", "is not processed")])
def test_entry_that_needs_attention_is_reported(run_import, slip, movement, expected):
    assert expected in run_import(build_entry(slip.provider_ref, movement)).output


@pytest.mark.parametrize(("movement", "expected"), [("03", "Rejected"), ("09", "wrote off"), ("26", "may still be")])
def test_repeated_import_reports_the_warning_again(run_import, slip, movement, expected):
    run_import(build_entry(slip.provider_ref, movement))

    assert expected in run_import(build_entry(slip.provider_ref, movement)).output


def test_rejected_write_off_of_a_paid_slip_needs_no_attention(run_import, slip):
    assert "No entry needs attention." in run_import(build_entry(slip.provider_ref, "26"), build_payment(slip)).output


def test_file_without_entries_prints_a_message(run_import):
    assert run_import().output == "The return file has no entries.\n"
