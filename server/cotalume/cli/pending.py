"""The overview of what is waiting for the back office."""

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_table
from cotalume.services.pending import count_pending_work

commands = CommandGroup("pending", help="See what is waiting for the back office.")


@commands.command("list")
def list_pending_work() -> None:
    """Count everything that is waiting, with the command that handles it."""
    work = count_pending_work()
    rows = [
        ("Sales to review", work.sale_count, "sales list"),
        ("Profile changes", work.profile_change_count, "details list"),
        ("Direct debit requests", work.debit_request_count, "debits list"),
        ("Direct debits to stop", work.debit_cancellation_count, "debits list --status cancelled"),
        ("Deletion requests", work.deletion_request_count, "deletions list"),
        ("Assemblies without a result", work.assembly_result_count, "assemblies list"),
        ("Unpaid winning bids", work.bid_payment_count, "bids list"),
        ("Payment exceptions", work.payment_exception_count, "exceptions list"),
        ("Failed e-mails", work.failed_email_count, "emails list"),
        ("Slips to register", work.slip_registration_count, "remittances export"),
        ("Slips to write off", work.slip_write_off_count, "remittances export"),
    ]
    print_table(
        ["Waiting", "Count", "Command"],
        [(label, count, command) for label, count, command in rows if count],
        "Nothing is waiting.",
    )
