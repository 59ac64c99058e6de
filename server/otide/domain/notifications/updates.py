"""Publishes live updates to open apps. PostgreSQL delivers them when the transaction commits."""

from collections.abc import Collection, Sequence
from typing import Literal, NamedTuple
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import match_any_parameter
from otide.core.schema import Schema
from otide.domain.accounts.models import Parent
from otide.domain.notifications.models import AlertKind
from otide.domain.schools.models import ParentChildLink

UPDATES_CHANNEL = "parent_updates"
ALL_SESSIONS = "*"

ChildSubresource = Literal["events", "guardians", "purchases", "requests", "wallet"]

LINKED_PARENT_IDS = (
    select(Parent.id, ParentChildLink.child_id)
    .join(ParentChildLink, ParentChildLink.phone == Parent.phone)
    .where(match_any_parameter(ParentChildLink.child_id, "child_ids"))
)
NOTIFY_UPDATES = select(
    func.pg_notify(UPDATES_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


class ResourcesChangedEvent(Schema):
    """The Parent API paths, without query strings, whose responses have changed."""

    type: Literal["resources_changed"] = "resources_changed"
    paths: list[str]


class AlertEvent(Schema):
    type: Literal["alert"] = "alert"
    id: UUID
    kind: AlertKind
    title: str
    body: str
    deep_link: str


class SessionEndedEvent(Schema):
    """Closes the session's streams. The reconnection gets the 401 that gives the reason."""

    type: Literal["session_ended"] = "session_ended"


StreamEvent = ResourcesChangedEvent | AlertEvent


class Update(NamedTuple):
    parent_id: UUID
    event: StreamEvent | SessionEndedEvent
    # None addresses every session of the parent.
    session_id: UUID | None = None


class EncodedEvent(NamedTuple):
    type: str
    json: str


def encode_event(event: StreamEvent | SessionEndedEvent) -> EncodedEvent:
    return EncodedEvent(event.type, event.model_dump_json(by_alias=True))


def encode_payload(update: Update) -> str:
    """Put the recipient before the JSON, since every process receives every payload.

    PostgreSQL limits a payload to 8,000 bytes.
    """
    event = encode_event(update.event)
    return f"{update.parent_id} {update.session_id or ALL_SESSIONS} {event.type} {event.json}"


def decode_payload(payload: str) -> tuple[str, str, EncodedEvent]:
    """Return the parent id, the session id or ALL_SESSIONS, and the event."""
    parent_id, session_id, event_type, event_json = payload.split(" ", maxsplit=3)
    return parent_id, session_id, EncodedEvent(event_type, event_json)


async def publish_updates(database: AsyncSession, *, updates: Sequence[Update]) -> None:
    if updates:
        payloads = [encode_payload(update) for update in updates]
        await database.execute(NOTIFY_UPDATES, {"payloads": payloads})


async def publish_parent_changes(
    database: AsyncSession, *, parent_ids: Collection[UUID], paths: list[str]
) -> None:
    event = ResourcesChangedEvent(paths=paths)
    await publish_updates(
        database, updates=[Update(parent_id=parent_id, event=event) for parent_id in parent_ids]
    )


async def publish_child_changes(
    database: AsyncSession,
    *,
    child_ids: Collection[UUID],
    subresources: Sequence[ChildSubresource] = (),
    extra_paths: Sequence[str] = (),
) -> None:
    """Tell the children's parents to reload /children, its `subresources` and `extra_paths`."""
    if not child_ids:
        return
    links = await database.execute(LINKED_PARENT_IDS, {"child_ids": list(child_ids)})
    updates = []
    for parent_id, child_id in links:
        child_paths = [f"/children/{child_id}/{subresource}" for subresource in subresources]
        event = ResourcesChangedEvent(paths=["/children", *child_paths, *extra_paths])
        updates.append(Update(parent_id=parent_id, event=event))
    await publish_updates(database, updates=updates)
