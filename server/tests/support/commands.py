"""Runs back-office commands in the test process."""

from click.testing import CliRunner
from flask import current_app

from cotalume.cli import cli
from cotalume.database.base import db


def run_command(*arguments, standard_input=None):
    db.session.commit()
    result = CliRunner().invoke(
        cli,
        [str(argument) for argument in arguments],
        input=standard_input,
        obj=lambda: current_app,
        catch_exceptions=False,
    )
    db.session.expire_all()
    return result


def list_pending_rows():
    return [" ".join(line.split()) for line in run_command("pending", "list").output.splitlines()[2:]]
