"""Real HTTP servers on loopback, and readers of their event streams."""

import asyncio
from contextlib import asynccontextmanager

import httpx
import uvicorn
from httpx_sse import aconnect_sse

from dev.processes import find_free_port

TIMEOUT_SECONDS = 30


async def wait_until(get_result):
    """Poll the sync or async `get_result` until it is truthy, and return that result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = get_result()
            if asyncio.iscoroutine(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(0.02)


@asynccontextmanager
async def serve_asgi_app(app):
    """Yield the base URL of `app`. Its lifespan is the caller's to run."""
    port = find_free_port()
    server = uvicorn.Server(
        uvicorn.Config(app, port=port, lifespan="off", ws="none", log_config=None)
    )
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{port}"
    finally:
        # Setting should_exit would make sse-starlette end the streams of later tests too.
        task.cancel()
        await server.shutdown()


class UpdateStream:
    def __init__(self, events):
        self._events = events

    async def read_event(self, event_type=None):
        """Return the data of the next event of `event_type`, or None when the stream ends."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            async for event in self._events:
                if event.data and event_type in (None, event.event):
                    return event.json()
        return None


@asynccontextmanager
async def open_update_stream(base_url, parent):
    """Yield the stream of `parent`, after its opening event."""
    async with (
        httpx.AsyncClient(headers=parent.headers, timeout=TIMEOUT_SECONDS) as client,
        aconnect_sse(client, "GET", f"{base_url}/updates") as source,
    ):
        stream = UpdateStream(source.aiter_sse())
        assert (await stream.read_event())["paths"] == ["*"]
        yield stream
