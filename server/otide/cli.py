"""The operator's commands."""

import asyncio
import json

import click
import uvicorn

from otide.core.database import open_pool
from otide.core.migrate import migrate_database
from otide.core.settings import DatabaseSettings
from otide.domain.schools.service import SchoolProfile, create_school


@click.group()
def cli() -> None:
    """Operate an Otide server. Settings come from environment variables."""


@cli.command("migrate")
def run_migrate() -> None:
    """Create or upgrade the database schema."""
    migrate_database(DatabaseSettings().database_url)


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", default=1, show_default=True)
def run_serve(host: str, port: int, workers: int) -> None:
    """Serve the Parent API and the School API."""
    uvicorn.run(
        "otide.main:create_production_app", factory=True, host=host, port=port, workers=workers
    )


@cli.command("create-school")
@click.option("--name", required=True)
@click.option("--email")
@click.option("--phone")
@click.option("--has-store", is_flag=True)
@click.option("--has-pickup-cards", is_flag=True)
def run_create_school(**options: object) -> None:
    """Create a school, and print its id and API key."""
    profile = SchoolProfile.model_validate(options)

    async def store_school() -> dict[str, str]:
        async with (
            open_pool(DatabaseSettings().database_url) as pool,
            pool.transactional.begin() as database,
        ):
            school, api_key = await create_school(database, profile=profile)
        return {"id": str(school.id), "apiKey": api_key}

    click.echo(json.dumps(asyncio.run(store_school())))
