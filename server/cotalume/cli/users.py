"""Commands for users' accounts."""

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.parameters import CPF, EMAIL
from cotalume.services import account_recovery
from cotalume.services.users import get_user_by_cpf

commands = CommandGroup("users", help="Restore a user's access.")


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
