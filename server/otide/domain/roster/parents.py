"""Applies the parents of student records: their access, and their right to collect."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import match_any
from otide.domain.accounts.models import Parent
from otide.domain.guardians.models import Guardian, GuardianStatus
from otide.domain.notifications.audiences import build_access_condition
from otide.domain.notifications.models import InboxItem
from otide.domain.notifications.updates import publish_parent_changes
from otide.domain.requests.transitions import flag_early_pickups
from otide.domain.roster.records import ParentRecord
from otide.domain.schools.models import ParentChildLink


async def sync_parents(
    database: AsyncSession,
    *,
    parents_by_child_id: Mapping[UUID, Mapping[int, ParentRecord]],
    now: datetime,
) -> set[UUID]:
    """Make each child's links match its records, and return the ids of the changed children."""
    stored_links = await database.scalars(
        select(ParentChildLink).where(match_any(ParentChildLink.child_id, parents_by_child_id))
    )
    unlisted_links = {(link.child_id, link.phone): link for link in stored_links}

    links: list[ParentChildLink] = []
    for child_id, records in parents_by_child_id.items():
        for parent_index, record in records.items():
            link = unlisted_links.pop((child_id, record.phone), None)
            if link is None:
                link = ParentChildLink(child_id=child_id)
                database.add(link)
            link.parent_index = parent_index
            for name, value in record.model_dump(exclude_unset=True).items():
                setattr(link, name, value)
            links.append(link)
    changed_ids = {link.child_id for link in links if database.is_modified(link)}

    for link in unlisted_links.values():
        await database.delete(link)
        changed_ids.add(link.child_id)
    await _sync_guardians(database, child_ids=parents_by_child_id, links=links, now=now)
    await database.flush()
    if unlisted_links:
        await _purge_inboxes(database, phones={phone for _, phone in unlisted_links})
    return changed_ids


async def _sync_guardians(
    database: AsyncSession,
    *,
    child_ids: Collection[UUID],
    links: Sequence[ParentChildLink],
    now: datetime,
) -> None:
    """Keep one approved guardian for each named parent in `links` who can collect."""
    stored_guardians = await database.scalars(
        select(Guardian).where(
            match_any(Guardian.child_id, child_ids),
            Guardian.is_from_roster,
            Guardian.status == GuardianStatus.APPROVED,
        )
    )
    unlisted_guardians = {
        (guardian.child_id, guardian.phone): guardian for guardian in stored_guardians
    }
    for link in links:
        if not link.can_collect or link.full_name is None:
            continue
        guardian = unlisted_guardians.pop((link.child_id, link.phone), None)
        if guardian is None:
            guardian = Guardian(
                child_id=link.child_id,
                phone=link.phone,
                status=GuardianStatus.APPROVED,
                is_from_roster=True,
                created_at=now,
                approved_at=now,
            )
            database.add(guardian)
        guardian.full_name = link.full_name
        guardian.relation = link.relation
    for guardian in unlisted_guardians.values():
        guardian.status = GuardianStatus.REMOVED
        guardian.removed_at = now
    removed_ids = [guardian.id for guardian in unlisted_guardians.values()]
    await flag_early_pickups(database, removed_guardian_ids=removed_ids, now=now)


async def _purge_inboxes(database: AsyncSession, *, phones: Collection[str]) -> None:
    """Delete the inbox items about children and schools that `phones` are no longer linked to."""
    parent_ids = list(
        await database.scalars(select(Parent.id).where(match_any(Parent.phone, phones)))
    )
    await database.execute(
        delete(InboxItem).where(
            match_any(InboxItem.parent_id, parent_ids),
            Parent.id == InboxItem.parent_id,
            ~build_access_condition(InboxItem),
        )
    )
    await publish_parent_changes(database, parent_ids=parent_ids, paths=["/children", "/inbox"])
