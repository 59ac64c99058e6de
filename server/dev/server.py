"""The dev entry: migrates, seeds and serves with logging gateways."""

import asyncio
from contextlib import suppress

import click
import structlog
import uvicorn
from pydantic import SecretStr
from starlette.middleware.cors import CORSMiddleware

from dev.databases import drop_database, get_database_url, prepare_database
from dev.fakes import create_logging_adapters
from dev.seed.families import TEST_LOGINS
from dev.seed.run import seed_database
from otide.core.clock import SystemClock
from otide.core.settings import Settings
from otide.jobs.worker import run_worker
from otide.main import create_app

DEV_SECRET_KEY = SecretStr("development-only-secret-key-0123456789")


async def run_server(settings: Settings, *, host: str, port: int) -> None:
    clock = SystemClock()
    adapters = create_logging_adapters()
    await seed_database(settings.database_url, now=clock.now())
    print("Test logins (each sign-in code is printed here):")
    for phone, description in TEST_LOGINS.items():
        print(f"  {phone}  {description}", flush=True)

    # The browser preview runs on another origin; a phone needs no CORS.
    app = CORSMiddleware(
        create_app(settings, adapters, clock),
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    async with asyncio.TaskGroup() as tasks:
        worker = tasks.create_task(
            run_worker(database_url=settings.database_url, sender=adapters.push_sender, clock=clock)
        )
        await uvicorn.Server(uvicorn.Config(app, host=host, port=port, log_level="warning")).serve()
        worker.cancel()


@click.command()
@click.option("--host", default="127.0.0.1", envvar="OTIDE_DEV_HOST")
@click.option("--port", default=8000)
@click.option("--scratch-database", help="Recreate and use this database instead of the default.")
def main(host: str, port: int, scratch_database: str | None) -> None:
    database_url = get_database_url(scratch_database)
    if scratch_database is not None:
        drop_database(database_url)
    prepare_database(database_url)
    settings = Settings(database_url=database_url, secret_key=DEV_SECRET_KEY)
    # Request logs would bury the sign-in codes.
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))
    with suppress(KeyboardInterrupt):
        asyncio.run(run_server(settings, host=host, port=port))


if __name__ == "__main__":
    main()
