"""Commands for users' accounts."""

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.parameters import CPF, EMAIL, NAME
from cotalume.domain.formatting import format_cpf
from cotalume.services import account_recovery, user_corrections
from cotalume.services.users import get_user_by_cpf

commands = CommandGroup("users", help="Correct an account, or restore access to it.")


@commands.command("correct")
@click.argument("cpf", type=CPF)
@click.option("--new-name", type=NAME)
@click.option("--new-cpf", type=CPF)
def correct_user(cpf: str, new_name: str | None, new_cpf: str | None) -> None:
    """Correct the name or the CPF of an account. Issued slips and sales keep the previous ones."""
    if new_name is None and new_cpf is None:
        raise click.UsageError("give --new-name, --new-cpf or both")

    user = user_corrections.correct_user(cpf, new_name, new_cpf)
    click.echo(f"The account is now {user.name}, CPF {format_cpf(user.cpf)}.")


@commands.command("set-email")
@click.argument("cpf", type=CPF)
@click.argument("email", type=EMAIL)
@click.option("--yes", "is_confirmed", is_flag=True, help="Do not ask for confirmation.")
def set_email(cpf: str, email: str, is_confirmed: bool) -> None:
    """Replace a mistyped or lost e-mail address, clear the password and revoke the sessions."""
    if not is_confirmed:
        click.confirm(f"Give the owner of {email} access to the account of {get_user_by_cpf(cpf).name}?", abort=True)

    user = account_recovery.set_email(cpf, email)
    click.echo(f"{user.name} is signed out and has no password. Sign-in codes go to {email}.")
