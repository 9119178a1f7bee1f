"""The application context and error reporting that every command shares."""

import click
from sqlalchemy.exc import IntegrityError, OperationalError

from cotalume.database.revision import check_schema_revision
from cotalume.domain.errors import ApplicationError


class AppCommand(click.Command):
    """Runs in the context of the application that the factory in ctx.obj creates. `--help` needs no settings."""

    def check_prerequisites(self) -> None:
        pass

    def invoke(self, ctx: click.Context) -> object:
        try:
            with ctx.obj().app_context():
                self.check_prerequisites()
                return super().invoke(ctx)
        except ApplicationError as error:
            raise click.ClickException(str(error)) from error
        except IntegrityError as error:
            raise click.ClickException(
                f"a concurrent write conflicted with this one; run it again: {error.orig}"
            ) from error
        except OperationalError as error:
            raise click.ClickException(f"the database at DATABASE_URL failed: {error.orig}") from error


class DataCommand(AppCommand):
    def check_prerequisites(self) -> None:
        check_schema_revision()


class CommandGroup(click.Group):
    """The commands for one noun. They refuse to run on an old schema."""

    command_class = DataCommand
