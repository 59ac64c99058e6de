"""Routes published updates to the streams that are open in this process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from otide.domain.accounts.caller import ParentCaller
from otide.domain.notifications.updates import (
    AlertEvent,
    ResourcesChangedEvent,
    SessionEndedEvent,
    Update,
)

MAX_QUEUED_EVENTS = 200
ALL_RESOURCES_CHANGED = ResourcesChangedEvent(paths=["*"])

StreamEvent = ResourcesChangedEvent | AlertEvent


class Subscription:
    def __init__(self, session_id: UUID) -> None:
        self.session_id = session_id
        self._queue: asyncio.Queue[StreamEvent | None] = asyncio.Queue()
        self._is_closed = False

    def put_event(self, event: StreamEvent | SessionEndedEvent) -> None:
        if self._is_closed:
            return
        # A stalled client is disconnected; it reloads everything when it reconnects.
        if isinstance(event, SessionEndedEvent) or self._queue.qsize() >= MAX_QUEUED_EVENTS:
            self._is_closed = True
            self._queue.put_nowait(None)
        else:
            self._queue.put_nowait(event)

    async def get_event(self) -> StreamEvent | None:
        """Wait for the next event. None ends the stream."""
        return await self._queue.get()


class SubscriptionRegistry:
    def __init__(self) -> None:
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def open_subscription(self, caller: ParentCaller) -> Iterator[Subscription]:
        subscription = Subscription(caller.session_id)
        parent_subscriptions = self._subscriptions[caller.parent_id]
        parent_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            parent_subscriptions.remove(subscription)
            if not parent_subscriptions:
                del self._subscriptions[caller.parent_id]

    def dispatch_payload(self, payload: str) -> None:
        update = Update.model_validate_json(payload)
        for subscription in self._subscriptions.get(update.parent_id, ()):
            if update.session_id in (None, subscription.session_id):
                subscription.put_event(update.event)

    def request_revalidation(self) -> None:
        """Tell every stream to reload, after an interval in which updates may have been lost."""
        for parent_subscriptions in self._subscriptions.values():
            for subscription in parent_subscriptions:
                subscription.put_event(ALL_RESOURCES_CHANGED)
