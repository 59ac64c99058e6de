"""The one way for a feature to notify parents."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import AnyRow, insert_rows
from otide.domain.notifications.audiences import Audience, ChildAudience, find_recipients
from otide.domain.notifications.deep_links import build_inbox_item_link
from otide.domain.notifications.models import AlertKind, InboxCategory, InboxItem, PushDelivery
from otide.domain.notifications.updates import (
    AlertEvent,
    ResourcesChangedEvent,
    Update,
    publish_updates,
)

OUTBOX_CHANNEL = "push_outbox"
PUSH_LIFETIME = timedelta(hours=12)
# Keeps a push under the 4 KB limit of APNs and FCM. The inbox item has the whole text.
MAX_PUSH_BODY_LENGTH = 240

INBOX_CATEGORIES = {AlertKind(category): category for category in InboxCategory}
INBOX_CHANGED = ResourcesChangedEvent(paths=["/inbox"])
NOTIFY_WORKERS = select(func.pg_notify(OUTBOX_CHANNEL, ""))


@dataclass(frozen=True, kw_only=True)
class Alert:
    audience: Audience
    kind: AlertKind
    title: str
    body: str
    # None links to the alert's own inbox item.
    deep_link: str | None = None
    # The parent or session whose own action caused the alert.
    excluded_parent_id: UUID | None = None
    excluded_session_id: UUID | None = None


@dataclass
class _PendingWrites:
    inbox_rows: list[dict[str, object]] = field(default_factory=list)
    outbox_rows: list[dict[str, object]] = field(default_factory=list)
    updates: list[Update] = field(default_factory=list)


async def notify_parents(database: AsyncSession, *, alerts: Sequence[Alert], now: datetime) -> None:
    """Write the inbox items, outbox rows and live updates of `alerts` in the caller's transaction.

    A kind that is an inbox category always gets its item. Pushes and live alerts follow
    AlertPrefs, except for security alerts. The statement count does not depend on the number of
    parents or children.
    """
    audiences = {alert.audience for alert in alerts}
    recipients = await find_recipients(database, audiences=audiences, now=now)
    writes = _PendingWrites()
    for alert in alerts:
        for parent_id, recipient in recipients[alert.audience].items():
            if parent_id != alert.excluded_parent_id:
                _add_writes(writes, alert=alert, recipient=recipient, now=now)

    await insert_rows(database, model=InboxItem, rows=writes.inbox_rows)
    await insert_rows(database, model=PushDelivery, rows=writes.outbox_rows)
    await publish_updates(database, updates=writes.updates)
    if writes.outbox_rows:
        await database.execute(NOTIFY_WORKERS)


def _add_writes(writes: _PendingWrites, *, alert: Alert, recipient: AnyRow, now: datetime) -> None:
    alert_id = uuid4()
    event = AlertEvent(
        id=alert_id,
        kind=alert.kind,
        title=alert.title,
        body=_truncate_body(alert.body),
        deep_link=alert.deep_link or build_inbox_item_link(alert_id),
    )
    shared_columns = {
        "school_id": recipient.school_id,
        "child_id": alert.audience.child_id if isinstance(alert.audience, ChildAudience) else None,
        "title": event.title,
        "deep_link": event.deep_link,
    }

    if alert.kind in INBOX_CATEGORIES:
        writes.inbox_rows.append(
            {
                **shared_columns,
                "id": alert_id,
                "parent_id": recipient.parent_id,
                "category": INBOX_CATEGORIES[alert.kind],
                "body": alert.body,
                "at": now,
            }
        )
        writes.updates.append(Update(parent_id=recipient.parent_id, event=INBOX_CHANGED))

    if alert.kind != AlertKind.SECURITY and not getattr(recipient, alert.kind):
        return
    for session_id in recipient.session_ids:
        if session_id == alert.excluded_session_id:
            continue
        writes.updates.append(
            Update(parent_id=recipient.parent_id, session_id=session_id, event=event)
        )
        if session_id in recipient.push_session_ids:
            writes.outbox_rows.append(
                {
                    **shared_columns,
                    "alert_id": alert_id,
                    "session_id": session_id,
                    "kind": alert.kind,
                    "body": event.body,
                    "next_attempt_at": now,
                    "expires_at": now + PUSH_LIFETIME,
                }
            )


def _truncate_body(body: str) -> str:
    return body if len(body) <= MAX_PUSH_BODY_LENGTH else f"{body[: MAX_PUSH_BODY_LENGTH - 1]}…"
