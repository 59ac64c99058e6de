from collections.abc import AsyncIterator

from fastapi import APIRouter
from sse_starlette import EventSourceResponse, ServerSentEvent

from otide.domain.notifications.subscriptions import ALL_RESOURCES_CHANGED
from otide.domain.notifications.updates import StreamEvent
from otide.http.api import JSON_ERROR_RESPONSES
from otide.http.dependencies import Context
from otide.parent_api.dependencies import Caller

# Shorter than the idle timeouts of proxies and carrier NAT. The app reconnects without pings.
PING_INTERVAL_SECONDS = 20

router = APIRouter(tags=["Updates"])


class UpdateStreamResponse(EventSourceResponse):
    # FastAPI reads the OpenAPI media type from the class.
    media_type = "text/event-stream"


@router.get(
    "/updates",
    response_class=UpdateStreamResponse,
    responses={200: {"model": StreamEvent}, **JSON_ERROR_RESPONSES},
)
async def get_updates(caller: Caller, context: Context) -> UpdateStreamResponse:
    """Stream `resources_changed` and `alert` events.

    The path `*` stands for every resource. It opens each stream, because events are not replayed.
    """

    async def generate_events() -> AsyncIterator[bytes]:
        with context.subscriptions.open_subscription(caller) as subscription:
            subscription.put_event(ALL_RESOURCES_CHANGED)
            while events := await subscription.take_events():
                yield b"".join(
                    ServerSentEvent(event.json, event=event.type).encode() for event in events
                )

    return UpdateStreamResponse(generate_events(), ping=PING_INTERVAL_SECONDS)
