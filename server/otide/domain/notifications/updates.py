"""Publishes live updates to open apps. PostgreSQL delivers them when the transaction commits."""

from collections.abc import Collection, Sequence
from typing import Literal
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import match_any
from otide.core.schema import Schema
from otide.domain.accounts.models import Parent
from otide.domain.notifications.models import AlertKind
from otide.domain.schools.models import ParentChildLink

UPDATES_CHANNEL = "parent_updates"

ChildSubresource = Literal["events", "guardians", "purchases", "requests", "wallet"]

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


class Update(Schema):
    """An event and its recipient. PostgreSQL limits its JSON to 8,000 bytes."""

    parent_id: UUID
    # None addresses every session of the parent.
    session_id: UUID | None = None
    event: ResourcesChangedEvent | AlertEvent | SessionEndedEvent


async def publish_updates(database: AsyncSession, *, updates: Sequence[Update]) -> None:
    if updates:
        payloads = [update.model_dump_json() for update in updates]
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
    links = await database.execute(
        select(Parent.id, ParentChildLink.child_id)
        .join(ParentChildLink, ParentChildLink.phone == Parent.phone)
        .where(match_any(ParentChildLink.child_id, child_ids))
    )
    updates = []
    for parent_id, child_id in links:
        child_paths = [f"/children/{child_id}/{subresource}" for subresource in subresources]
        event = ResourcesChangedEvent(paths=["/children", *child_paths, *extra_paths])
        updates.append(Update(parent_id=parent_id, event=event))
    await publish_updates(database, updates=updates)
