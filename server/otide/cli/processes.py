"""The commands that a deployment runs: migrate, serve and worker."""

import asyncio
import signal
from contextlib import suppress

import click
import structlog
import uvicorn

from otide.adapters.registry import load_adapters, load_push_sender
from otide.core.clock import SystemClock
from otide.core.logs import configure_logging
from otide.core.migrate import check_schema_version, migrate_database
from otide.core.settings import DatabaseSettings, Settings
from otide.jobs.worker import run_worker

GRACEFUL_SHUTDOWN_SECONDS = 20

logger = structlog.get_logger()


@click.command("migrate")
def run_migrate() -> None:
    """Create or upgrade the database schema."""
    migrate_database(DatabaseSettings.load_required().database_url)
    click.echo("The database schema is up to date.")


@click.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True, type=click.IntRange(1, 65535))
@click.option("--workers", default=1, show_default=True, type=click.IntRange(1))
def run_serve(host: str, port: int, workers: int) -> None:
    """Serve the Parent API and the School API."""
    settings = Settings.load_required()
    # Each server process loads its own adapters; this call reports bad settings once, up front.
    load_adapters(SystemClock())
    asyncio.run(check_schema_version(settings.database_url))
    configure_logging()
    uvicorn.run(
        "otide.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        log_config=None,
        access_log=False,
        server_header=False,
    )


@click.command("worker")
def run_worker_process() -> None:
    """Deliver pushes, send no-arrival alerts and delete expired rows."""
    database_url = DatabaseSettings.load_required().database_url
    clock = SystemClock()
    sender = load_push_sender(clock)
    configure_logging()

    async def run_until_signalled() -> None:
        await check_schema_version(database_url)
        task = asyncio.create_task(
            run_worker(database_url=database_url, sender=sender, clock=clock)
        )
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, task.cancel)
        logger.info("worker_started", has_push_gateway=sender is not None)
        with suppress(asyncio.CancelledError):
            await task

    asyncio.run(run_until_signalled())
