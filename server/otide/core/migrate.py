"""Runs the Alembic migrations that ship inside the package."""

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from otide.core.database import open_pool


class SchemaVersionError(Exception):
    """The database is not at the newest migration of this release."""


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "otide:migrations")
    return config


def migrate_database(database_url: str) -> None:
    """Upgrade to the newest revision. It starts an event loop, so call it outside one."""
    command.upgrade(create_alembic_config(database_url), "head")


async def check_schema_version(database_url: str) -> None:
    expected = ScriptDirectory.from_config(create_alembic_config(database_url)).get_current_head()
    async with open_pool(database_url) as pool, pool.engine.connect() as connection:
        actual = await connection.run_sync(
            lambda connection: MigrationContext.configure(connection).get_current_revision()
        )
    if actual != expected:
        raise SchemaVersionError(
            f"The database is at revision {actual or 'none'}, and this release needs {expected}; "
            "run `otide migrate`"
        )
