"""The operator's commands."""

import asyncpg
import click
from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.exc import DBAPIError

from otide.cli import processes, roster, schools
from otide.core.errors import DomainError
from otide.core.migrate import SchemaVersionError
from otide.core.settings import SettingsError
from otide.domain.roster_import.errors import RosterFileError


class OperatorCommands(click.Group):
    """Reports the errors that an operator can correct as a message instead of a traceback."""

    def invoke(self, ctx: click.Context) -> object:
        try:
            return super().invoke(ctx)
        except (DomainError, RosterFileError, SchemaVersionError, SettingsError) as error:
            raise click.ClickException(str(error)) from error
        except ValidationError as error:
            detail = error.errors()[0]
            option = to_snake(str(detail["loc"][0])).replace("_", "-")
            raise click.ClickException(f"--{option}: {detail['msg']}") from error
        except (OSError, asyncpg.PostgresError, DBAPIError) as error:
            raise click.ClickException(
                f"Cannot use the database at DATABASE_URL: {error}"
            ) from error


cli = OperatorCommands(
    "otide",
    help="Operate an Otide server. Settings come from environment variables.",
    commands=[
        processes.run_migrate,
        processes.run_serve,
        processes.run_worker_process,
        schools.run_create_school,
        schools.run_update_school,
        schools.run_rotate_school_key,
        roster.run_import_roster,
    ],
)
