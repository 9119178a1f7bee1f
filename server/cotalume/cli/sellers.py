"""Commands for sellers."""

from functools import partial

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_table
from cotalume.cli.parameters import CPF, EMAIL, NAME, ParsedType
from cotalume.domain.business_codes import parse_code
from cotalume.domain.contacts import parse_phone
from cotalume.domain.formatting import format_cpf, format_phone
from cotalume.domain.sellers import MAX_SELLER_CODE_LENGTH
from cotalume.services import sellers

commands = CommandGroup("sellers", help="Accredit sellers.")


@commands.command("create")
@click.argument("code", type=ParsedType("code", partial(parse_code, max_length=MAX_SELLER_CODE_LENGTH)))
@click.option("--cpf", type=CPF, required=True, help="A member's CPF adds the seller profile to that account.")
@click.option("--name", type=NAME, required=True)
@click.option("--email", type=EMAIL, required=True, help="Receives the one-time code of the first sign-in.")
@click.option("--phone", type=ParsedType("phone", parse_phone), required=True, help="With the area code.")
def create_seller(code: str, cpf: str, name: str, email: str, phone: str) -> None:
    """Create the seller CODE."""
    creation = sellers.create_seller(code, cpf, name, email, phone)
    seller = creation.seller
    if creation.had_account:
        click.echo(f"The existing account of {seller.name} is now also seller {code}.")
    else:
        click.echo(f"Created seller {code}, {seller.name}.")
    click.echo(f"Sign-in codes go to {seller.email}.")


@commands.command("list")
def list_sellers() -> None:
    """List the sellers."""
    rows = [
        (
            seller.seller_code,
            seller.name,
            format_cpf(seller.cpf),
            seller.email,
            seller.phone and format_phone(seller.phone),
        )
        for seller in sellers.list_sellers()
    ]
    print_table(
        ["Code", "Name", "CPF", "E-mail", "Phone"], rows, "There are no sellers. Create one with `sellers create`."
    )
