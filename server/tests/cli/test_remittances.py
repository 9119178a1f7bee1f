from contextlib import suppress
from datetime import timedelta

import pytest

from cotalume.domain.remittances import RemittanceNumberUsedError, RemittanceWriteError
from cotalume.services.remittances import export_remittance
from cotalume.services.returns import import_return
from tests.factories.contracts import create_overdue_contract
from tests.factories.slips import create_open_slip, pay_slip
from tests.support.commands import run_command
from tests.support.database import run_concurrently
from tests.support.return_files import build_entry, build_return_file


@pytest.fixture
def slip(app):
    return create_open_slip(create_overdue_contract(), [5])


@pytest.fixture
def exported_slip(slip, tmp_path):
    export_remittance(tmp_path)
    return slip


def list_filenames(directory):
    return sorted(path.name for path in directory.iterdir())


def export_instructions(directory):
    """Return the movement and nosso número of each slip in the next remittance."""
    earlier_paths = set(directory.iterdir())
    assert run_command("remittances", "export", directory).exit_code == 0
    records = [record for path in set(directory.iterdir()) - earlier_paths for record in path.read_text().splitlines()]
    return [(record[15:17], record[37:54]) for record in records if record[13] == "P"]


def test_new_slip_is_registered(slip, tmp_path):
    assert export_instructions(tmp_path) == [("01", slip.provider_ref)]


def test_export_with_nothing_to_send_writes_no_file(exported_slip, tmp_path):
    run_command("remittances", "export", tmp_path)

    assert list_filenames(tmp_path) == ["remessa-000001.rem"]


def test_replaced_slip_is_written_off(exported_slip, tmp_path):
    new_slip = create_open_slip(exported_slip.contract, [5])

    assert export_instructions(tmp_path) == [("01", new_slip.provider_ref), ("02", exported_slip.provider_ref)]


def test_slip_replaced_before_its_export_is_never_sent(slip, tmp_path):
    new_slip = create_open_slip(slip.contract, [5])

    assert export_instructions(tmp_path) == [("01", new_slip.provider_ref)]


@pytest.mark.parametrize(("elapsed_days", "expected_movements"), [(3, []), (4, ["02"])])
def test_slip_is_written_off_after_its_due_date(exported_slip, tmp_path, clock, elapsed_days, expected_movements):
    clock.shift(timedelta(days=elapsed_days))

    assert [movement for movement, _ in export_instructions(tmp_path)] == expected_movements


def test_slip_is_written_off_once(exported_slip, tmp_path, clock):
    clock.shift(timedelta(days=4))
    export_remittance(tmp_path)

    assert export_instructions(tmp_path) == []


def test_manually_paid_slip_is_written_off(exported_slip, tmp_path):
    pay_slip(exported_slip)

    assert export_instructions(tmp_path) == [("02", exported_slip.provider_ref)]


@pytest.mark.parametrize("movement", ["03", "06", "09"])
def test_slip_that_the_bank_closed_is_not_written_off(exported_slip, tmp_path, movement):
    import_return(build_return_file(build_entry(exported_slip.provider_ref, movement, exported_slip.amount_cents)))

    assert export_instructions(tmp_path) == []


def test_slip_that_the_bank_already_registered_is_not_sent(slip, tmp_path):
    import_return(build_return_file(build_entry(slip.provider_ref, "02")))

    assert export_instructions(tmp_path) == []


def test_numbering_continues_from_the_number_option(slip, tmp_path):
    run_command("remittances", "export", tmp_path, "--number", 41)
    create_open_slip(slip.contract, [6])

    run_command("remittances", "export", tmp_path)

    assert list_filenames(tmp_path) == ["remessa-000041.rem", "remessa-000042.rem"]


def test_used_number_is_refused(exported_slip, tmp_path):
    assert "remittance_number=1 was used" in run_command("remittances", "export", tmp_path, "--number", 1).output


def test_existing_file_leaves_the_slip_waiting(slip, tmp_path):
    (tmp_path / "remessa-000001.rem").touch()

    result = run_command("remittances", "export", tmp_path)

    assert result.exit_code == 1
    assert "Slips to register" in run_command("pending", "list").output


def test_failed_write_can_be_reproduced(slip, tmp_path):
    with pytest.raises(RemittanceWriteError):
        export_remittance(tmp_path / "missing")

    run_command("remittances", "reproduce", 1, tmp_path)

    assert slip.provider_ref in (tmp_path / "remessa-000001.rem").read_text()


def test_reproduced_file_is_identical_after_later_changes(exported_slip, tmp_path, clock, settings, monkeypatch):
    original_path = (tmp_path / "remessa-000001.rem").rename(tmp_path / "original.rem")
    monkeypatch.setattr(settings, "bank_account", "999")
    exported_slip.contract.member.name = "Outro Nome"
    clock.shift(timedelta(days=4))
    export_remittance(tmp_path)

    run_command("remittances", "reproduce", 1, tmp_path)

    assert (tmp_path / "remessa-000001.rem").read_bytes() == original_path.read_bytes()


def test_reproduce_of_an_unknown_number_fails(app, tmp_path):
    assert "remittance_number=7 was not found" in run_command("remittances", "reproduce", 7, tmp_path).output


def test_concurrent_exports_write_one_file(slip, tmp_path):
    def export_unless_number_is_used():
        with suppress(RemittanceNumberUsedError):
            export_remittance(tmp_path)

    run_concurrently([export_unless_number_is_used] * 2)

    assert list_filenames(tmp_path) == ["remessa-000001.rem"]


def test_list_counts_the_slips_that_the_bank_has_not_answered(exported_slip):
    last_line = run_command("remittances", "list").output.splitlines()[-1]

    assert last_line.split() == ["1", "08/01/2027", "12:00", "1", "0", "1"]
