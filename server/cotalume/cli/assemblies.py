"""Commands for assemblies."""

from datetime import date, datetime
from functools import partial

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_fields, print_table
from cotalume.cli.parameters import DATE, ParsedType
from cotalume.database.assemblies import Assembly
from cotalume.domain.assemblies import MAX_LOCATION_LENGTH
from cotalume.domain.formatting import format_datetime, format_number_ranges
from cotalume.domain.parsing import parse_datetime, parse_text
from cotalume.services import assemblies, assembly_results

DATETIME = ParsedType("datetime", parse_datetime)
LOCATION = ParsedType("location", partial(parse_text, max_length=MAX_LOCATION_LENGTH))

commands = CommandGroup("assemblies", help="Schedule assemblies and record their results, in Brasília time.")


def print_schedule(assembly: Assembly) -> None:
    print_fields(
        {
            "Group": assembly.group.code,
            "Assembly": f"{format_datetime(assembly.date)}, Brasília time",
            "Bid cutoff": f"{format_datetime(assembly.bid_cutoff)}, Brasília time",
            "Link" if assembly.online_url else "Address": assembly.location,
        }
    )


@commands.command("schedule")
@click.argument("group_code")
@click.option("--date", "start_time", type=DATETIME, required=True, help='Start, such as "26/01/2027 19:00".')
@click.option("--bid-cutoff", type=DATETIME, required=True, help="Last instant to submit or cancel a bid.")
@click.option("--location", type=LOCATION, required=True, help="A postal address, or an http(s) link alone.")
def schedule_assembly(group_code: str, start_time: datetime, bid_cutoff: datetime, location: str) -> None:
    """Schedule an assembly. A group has at most one a day."""
    print_schedule(assemblies.schedule_assembly(group_code, start_time, bid_cutoff, location))


@commands.command("reschedule")
@click.argument("group_code")
@click.argument("day", type=DATE)
@click.option("--date", "start_time", type=DATETIME, help='New start, such as "27/01/2027 19:00".')
@click.option("--bid-cutoff", type=DATETIME, help="New bid cutoff.")
@click.option("--location", type=LOCATION, help="New address or link.")
def reschedule_assembly(
    group_code: str, day: date, start_time: datetime | None, bid_cutoff: datetime | None, location: str | None
) -> None:
    """Change the assembly scheduled on DAY. Its bids stay submitted."""
    if not (start_time or bid_cutoff or location):
        raise click.UsageError("at least one of --date, --bid-cutoff and --location is required")
    print_schedule(assemblies.reschedule_assembly(group_code, day, start_time, bid_cutoff, location))


@commands.command("list")
@click.argument("group_code", required=False)
@click.option("--all", "includes_held", is_flag=True, help="Also list the held assemblies.")
def list_assemblies(group_code: str | None, includes_held: bool) -> None:
    """List the assemblies that have no result yet, earliest first."""
    rows = [
        (
            assembly.group.code,
            format_datetime(assembly.date),
            format_datetime(assembly.bid_cutoff),
            assembly.location,
            assembly.status,
            assembly.result_text,
        )
        for assembly in assemblies.list_assemblies(group_code, includes_held=includes_held)
    ]
    print_table(["Group", "Date", "Bid cutoff", "Location", "Status", "Result"], rows, "No assembly matches.")


@commands.command("record-result")
@click.argument("group_code")
@click.argument("day", type=DATE)
@click.option("--draw", "drawn_numbers", type=int, multiple=True, help="Number of a drawn quota. Repeatable.")
@click.option("--bid", "winner_numbers", type=int, multiple=True, help="Number of a quota whose bid won. Repeatable.")
@click.option("--no-awards", "has_no_awards", is_flag=True, help="The assembly awarded no quota.")
@click.option("--yes", "is_confirmed", is_flag=True, help="Do not ask for confirmation.")
def record_result(
    group_code: str,
    day: date,
    drawn_numbers: tuple[int, ...],
    winner_numbers: tuple[int, ...],
    has_no_awards: bool,
    is_confirmed: bool,
) -> None:
    """Publish the result of the assembly held on DAY. Every other submitted bid becomes lost."""
    if has_no_awards == bool(drawn_numbers or winner_numbers):
        raise click.UsageError("pass either --no-awards or at least one --draw or --bid")
    if not is_confirmed:
        print_fields(
            {
                "Awarded by draw": format_number_ranges(drawn_numbers) or "none",
                "Awarded by bid": format_number_ranges(winner_numbers) or "none",
            }
        )
        click.confirm("Publish this result? This cannot be undone.", abort=True)
    assembly = assembly_results.record_result(group_code, day, drawn_numbers, winner_numbers)
    click.echo(f"The result is published: {assembly.result_text}")
