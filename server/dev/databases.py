"""Creates the development and test databases on the server that DATABASE_URL names."""

import asyncio
import os
import sys
from contextlib import suppress

import asyncpg
from sqlalchemy import make_url

from otide.core.database import open_connection
from otide.core.migrate import migrate_database

DEFAULT_DATABASE_URL = "postgresql:///otide_dev"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL, or the URL of `database_name` on the same server."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name).render_as_string(hide_password=False)


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    with suppress(asyncpg.DuplicateDatabaseError):
        asyncio.run(_execute_on_server("CREATE DATABASE {}", database_url))
    migrate_database(database_url)


def drop_database(database_url: str) -> None:
    asyncio.run(_execute_on_server("DROP DATABASE IF EXISTS {} WITH (FORCE)", database_url))


async def _execute_on_server(template: str, database_url: str) -> None:
    try:
        connection = await open_connection(get_database_url("postgres"))
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(
            f"Cannot connect to PostgreSQL ({error}). Start it, or set DATABASE_URL "
            f"(default {DEFAULT_DATABASE_URL})."
        )
    try:
        name = await connection.fetchval("SELECT quote_ident($1)", make_url(database_url).database)
        await connection.execute(template.format(name))
    finally:
        await connection.close()
