import asyncio
import importlib
import pkgutil

from alembic import context
from sqlalchemy import Connection, func, select

from otide import domain
from otide.core.database import Model, open_pool
from otide.core.settings import DatabaseSettings


def import_models() -> None:
    """Register every feature's tables in Model.metadata."""
    for module in pkgutil.walk_packages(domain.__path__, f"{domain.__name__}."):
        if module.name.endswith(".models"):
            importlib.import_module(module.name)


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        # Several hosts may run `otide migrate` during one deployment.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrations"))))
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = (
        context.config.attributes.get("database_url")
        or DatabaseSettings.load_required().database_url
    )
    async with open_pool(database_url) as pool, pool.engine.connect() as connection:
        await connection.run_sync(run_migrations)


import_models()
asyncio.run(connect_and_migrate())
