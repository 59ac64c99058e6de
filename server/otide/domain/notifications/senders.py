"""The interface between the outbox worker and the push gateway adapter."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from typing import Protocol
from uuid import UUID

from otide.domain.accounts.models import DevicePlatform
from otide.domain.notifications.models import AlertKind

MAX_PUSH_BATCH_SIZE = 100


@dataclass(frozen=True)
class PushMessage:
    alert_id: UUID
    platform: DevicePlatform
    push_token: str
    # Also the id of the Android notification channel.
    kind: AlertKind
    child_id: UUID | None
    title: str
    body: str
    deep_link: str
    expires_at: datetime


class PushOutcome(Enum):
    ACCEPTED = auto()
    RETRYABLE_FAILURE = auto()
    PERMANENT_FAILURE = auto()
    INVALID_TOKEN = auto()


class PushSender(Protocol):
    async def send_pushes(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        """Send up to MAX_PUSH_BATCH_SIZE `messages` and return their outcomes, in order."""
        ...
