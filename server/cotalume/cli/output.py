"""Tables for the terminal."""

from collections.abc import Mapping, Sequence

import click
from rich import box
from rich.console import Console
from rich.table import Column, Table

REDIRECTED_OUTPUT_WIDTH = 240


def print_table(headers: Sequence[str], rows: Sequence[Sequence[object]], empty_message: str) -> None:
    if not rows:
        click.echo(empty_message)
        return

    table = Table(*(Column(header, overflow="fold") for header in headers), box=box.SIMPLE_HEAD, show_edge=False)
    for row in rows:
        table.add_row(*("" if cell is None else str(cell) for cell in row))

    # Cells hold users' text, which must not be read as console markup.
    console = Console(markup=False, emoji=False, highlight=False)
    if not console.is_terminal:
        console.width = REDIRECTED_OUTPUT_WIDTH
    console.print(table)


def print_fields(values_by_label: Mapping[str, object]) -> None:
    """Print one aligned line per value, omitting those that are None."""
    label_width = max(len(label) for label in values_by_label)
    for label, value in values_by_label.items():
        if value is not None:
            click.echo(f"{label:<{label_width}}  {value}")
