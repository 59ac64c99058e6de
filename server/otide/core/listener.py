"""A PostgreSQL LISTEN connection that reconnects."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress

import asyncpg
import structlog

from otide.core.database import CONNECT_TIMEOUT_SECONDS, open_connection

RECONNECT_DELAY_SECONDS = 0.5
HEARTBEAT_INTERVAL_SECONDS = 15

logger = structlog.get_logger()


@asynccontextmanager
async def listen_to_channel(
    *,
    database_url: str,
    channel: str,
    on_payload: Callable[[str], None],
    on_connect: Callable[[], None],
) -> AsyncIterator[None]:
    """Pass each payload of `channel` to `on_payload` while the context is open.

    PostgreSQL does not queue notifications for a disconnected listener, so `on_connect` runs
    after every connection to let the caller catch up.
    """
    first_attempt_ended = asyncio.Event()

    async def listen_until_disconnected() -> None:
        connection = await open_connection(database_url)
        try:
            await connection.add_listener(
                channel, lambda _connection, _pid, _channel, payload: on_payload(str(payload))
            )
            on_connect()
            first_attempt_ended.set()
            await _wait_for_disconnection(connection)
        finally:
            connection.terminate()

    async def listen_forever() -> None:
        while True:
            try:
                await listen_until_disconnected()
            except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
                logger.warning("listen_failed", channel=channel, error=type(error).__name__)
            first_attempt_ended.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    task = asyncio.create_task(listen_forever())
    task.add_done_callback(lambda _task: first_attempt_ended.set())
    try:
        await first_attempt_ended.wait()
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def _wait_for_disconnection(connection: "asyncpg.Connection[asyncpg.Record]") -> None:
    terminated = asyncio.Event()
    connection.add_termination_listener(lambda _connection: terminated.set())
    while not connection.is_closed():
        try:
            await asyncio.wait_for(terminated.wait(), HEARTBEAT_INTERVAL_SECONDS)
        except TimeoutError:
            # A half-open socket reports nothing until it is written to.
            await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
