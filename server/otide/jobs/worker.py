"""The worker process. Any number of them can share one database."""

import asyncio
from datetime import UTC, datetime

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from otide.core.clock import Clock
from otide.core.database import DatabasePool, open_pool
from otide.core.listener import listen_to_channel
from otide.domain.notifications.outbox import deliver_push_batch
from otide.domain.notifications.senders import PushSender
from otide.domain.notifications.service import OUTBOX_CHANNEL
from otide.jobs.cleanup import delete_expired_rows
from otide.jobs.missed_arrivals import check_missed_arrivals

# The number of batches in flight, which hides the gateway's latency.
DELIVERY_CONCURRENCY = 4
RETRY_POLL_SECONDS = 2

logger = structlog.get_logger()


async def run_worker(*, database_url: str, sender: PushSender | None, clock: Clock) -> None:
    """Deliver pushes and run the scheduled jobs until cancelled."""
    outbox_changed = asyncio.Event()

    async def poll_outbox() -> None:
        outbox_changed.set()

    async with (
        open_pool(database_url) as pool,
        listen_to_channel(
            database_url=database_url,
            channel=OUTBOX_CHANNEL,
            on_payload=lambda _payload: outbox_changed.set(),
            on_connect=outbox_changed.set,
        ),
        asyncio.TaskGroup() as tasks,
    ):
        if sender is not None:
            for _ in range(DELIVERY_CONCURRENCY):
                tasks.create_task(_deliver_forever(pool, sender, clock, outbox_changed))

        scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
        scheduler.add_job(poll_outbox, "interval", seconds=RETRY_POLL_SECONDS)
        for job, minutes in [(check_missed_arrivals, 1), (delete_expired_rows, 10)]:
            scheduler.add_job(
                job, "interval", (pool, clock), minutes=minutes, next_run_time=datetime.now(UTC)
            )
        scheduler.start()
        try:
            await asyncio.Future()
        finally:
            scheduler.shutdown()


async def _deliver_forever(
    pool: DatabasePool, sender: PushSender, clock: Clock, outbox_changed: asyncio.Event
) -> None:
    while True:
        await outbox_changed.wait()
        outbox_changed.clear()
        try:
            while await deliver_push_batch(pool, sender=sender, clock=clock):
                pass
        except Exception:
            # The batch was rolled back, so the next poll attempts it again.
            logger.exception("push_batch_failed")
