import pytest

from cotalume.domain.slip_barcode import format_typeable_line
from tests.factories.contracts import create_overdue_contract
from tests.factories.slips import create_open_slip
from tests.support.commands import run_command


@pytest.fixture
def slip(app):
    return create_open_slip(create_overdue_contract(), [5])


def test_list_shows_the_status_at_the_bank(slip):
    quota = slip.contract.quota

    assert "not sent" in run_command("slips", "list", quota.group.code, quota.number).output


@pytest.mark.parametrize("attribute", ["provider_ref", "barcode", "typeable_line"])
def test_show_finds_the_slip(slip, attribute):
    assert slip.contract.quota.label in run_command("slips", "show", getattr(slip, attribute)).output


def test_show_omits_the_line_of_a_cancelled_slip(slip):
    create_open_slip(slip.contract, [5])

    result = run_command("slips", "show", format_typeable_line(slip.typeable_line))

    assert result.exit_code == 0
    assert "Typeable line" not in result.output


def test_show_refuses_a_mistyped_line(app):
    result = run_command("slips", "show", "00190.00009 01234.567004 00004.831179 9 16880029344331")

    assert "check digit" in result.output


def test_show_of_an_unknown_slip_fails(app):
    assert "no slip has provider_ref=12345679999999999" in run_command("slips", "show", "12345679999999999").output


def test_skipped_numbers_are_not_issued(slip):
    run_command("slips", "skip-numbers", 1000)

    assert int(create_open_slip(slip.contract, [6]).provider_ref) == int(slip.provider_ref) + 1001
