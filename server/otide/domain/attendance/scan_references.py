"""Loads everything that a batch of scans refers to, with one statement per table."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import match_any, match_any_parameter
from otide.domain.attendance.models import AttendanceEvent, EventType
from otide.domain.attendance.scans import Scan
from otide.domain.cards.usability import PresentedCard, find_presented_cards
from otide.domain.guardians.models import Guardian
from otide.domain.schools.models import Child, School

# Two scans of one child and type within this interval are one event.
DUPLICATE_WINDOW = timedelta(seconds=60)

KNOWN_EVENTS = select(AttendanceEvent.external_id, AttendanceEvent.id).where(
    AttendanceEvent.school_id == bindparam("school_id"),
    match_any_parameter(AttendanceEvent.external_id, "external_ids"),
)
NEARBY_EVENTS = select(
    AttendanceEvent.child_id, AttendanceEvent.type, AttendanceEvent.id, AttendanceEvent.at
).where(
    match_any_parameter(AttendanceEvent.child_id, "child_ids"),
    AttendanceEvent.at.between(bindparam("earliest"), bindparam("latest")),
    AttendanceEvent.deleted_at.is_(None),
)

EventTimes = defaultdict[tuple[UUID, EventType], dict[UUID, datetime]]


@dataclass(frozen=True)
class ScannedChild:
    id: UUID
    full_name: str


@dataclass(frozen=True)
class ScanReferences:
    cards_by_serial_number: dict[str, PresentedCard]
    children_by_number: dict[str, ScannedChild]
    guardians_by_id: dict[UUID, Guardian]
    event_ids_by_external_id: dict[str, UUID]
    # For each child and type, the instants of the events near the batch, by event id.
    event_times: EventTimes


async def load_scan_references(
    database: AsyncSession, *, school: School, scans: Sequence[Scan]
) -> ScanReferences:
    serial_numbers = {scan.card_serial_number for scan in scans if scan.card_serial_number}
    cards = await find_presented_cards(database, school=school, serial_numbers=serial_numbers)
    student_numbers = {scan.student_number for scan in scans if scan.student_number}
    children = await _find_children(database, school=school, student_numbers=student_numbers)

    guardian_ids = {scan.guardian_id for scan in scans if scan.guardian_id}
    guardian_ids |= {card.guardian_id for card in cards.values() if card.guardian_id}
    child_ids = {child.id for child in children.values()}
    child_ids |= {card.child_id for card in cards.values()}
    known_events = await database.execute(
        KNOWN_EVENTS, {"school_id": school.id, "external_ids": [scan.external_id for scan in scans]}
    )
    return ScanReferences(
        cards_by_serial_number=cards,
        children_by_number=children,
        guardians_by_id=await _find_guardians(database, guardian_ids=guardian_ids),
        event_ids_by_external_id={row.external_id: row.id for row in known_events},
        event_times=await _find_event_times(database, child_ids=child_ids, scans=scans),
    )


async def _find_children(
    database: AsyncSession, *, school: School, student_numbers: Collection[str]
) -> dict[str, ScannedChild]:
    if not student_numbers:
        return {}
    rows = await database.execute(
        select(Child.student_number, Child.id, Child.full_name).where(
            Child.school_id == school.id,
            Child.withdrawn_at.is_(None),
            match_any(Child.student_number, student_numbers),
        )
    )
    return {row.student_number: ScannedChild(row.id, row.full_name) for row in rows}


async def _find_guardians(
    database: AsyncSession, *, guardian_ids: Collection[UUID]
) -> dict[UUID, Guardian]:
    if not guardian_ids:
        return {}
    guardians = await database.scalars(select(Guardian).where(match_any(Guardian.id, guardian_ids)))
    return {guardian.id: guardian for guardian in guardians}


async def _find_event_times(
    database: AsyncSession, *, child_ids: Collection[UUID], scans: Sequence[Scan]
) -> EventTimes:
    event_times: EventTimes = defaultdict(dict)
    if not child_ids:
        return event_times
    parameters = {
        "child_ids": list(child_ids),
        "earliest": min(scan.at for scan in scans) - DUPLICATE_WINDOW,
        "latest": max(scan.at for scan in scans) + DUPLICATE_WINDOW,
    }
    rows = await database.execute(NEARBY_EVENTS, parameters)
    for child_id, event_type, event_id, at in rows:
        event_times[child_id, event_type][event_id] = at
    return event_times
