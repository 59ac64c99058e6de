"""Routes published updates to the streams that are open in this process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

from otide.domain.accounts.caller import ParentCaller
from otide.domain.notifications.updates import (
    ALL_SESSIONS,
    EncodedEvent,
    ResourcesChangedEvent,
    decode_payload,
    encode_event,
)

MAX_QUEUED_EVENTS = 200
ALL_RESOURCES_CHANGED = encode_event(ResourcesChangedEvent(paths=["*"]))


class Subscription:
    def __init__(self, session_id: str) -> None:
        self.session_id = session_id
        self._events: list[EncodedEvent] = []
        self._is_readable = asyncio.Event()
        self._is_closed = False

    def put_event(self, event: EncodedEvent) -> None:
        # A stalled client is disconnected; it reloads everything when it reconnects.
        if event.type == "session_ended" or len(self._events) >= MAX_QUEUED_EVENTS:
            self._is_closed = True
        else:
            self._events.append(event)
        self._is_readable.set()

    async def take_events(self) -> list[EncodedEvent]:
        """Wait for events, and return all that are queued. An empty list ends the stream."""
        await self._is_readable.wait()
        self._is_readable.clear()
        events, self._events = self._events, []
        return [] if self._is_closed else events


class SubscriptionRegistry:
    def __init__(self) -> None:
        self._subscriptions: defaultdict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def open_subscription(self, caller: ParentCaller) -> Iterator[Subscription]:
        parent_id = str(caller.parent_id)
        subscription = Subscription(str(caller.session_id))
        self._subscriptions[parent_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[parent_id].remove(subscription)
            if not self._subscriptions[parent_id]:
                del self._subscriptions[parent_id]

    def dispatch_payload(self, payload: str) -> None:
        parent_id, session_id, event = decode_payload(payload)
        for subscription in self._subscriptions.get(parent_id, ()):
            if session_id in (ALL_SESSIONS, subscription.session_id):
                subscription.put_event(event)

    def request_revalidation(self) -> None:
        """Tell every stream to reload, after an interval in which updates may have been lost."""
        for parent_subscriptions in self._subscriptions.values():
            for subscription in parent_subscriptions:
                subscription.put_event(ALL_RESOURCES_CHANGED)
