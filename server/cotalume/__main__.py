"""Entry point of the back-office command line."""

from cotalume.app import create_app
from cotalume.cli import cli

cli(prog_name="cotalume", obj=create_app)
