"""Stores a gate's scans and alerts the parents."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.clock import format_lagos_time, get_lagos_date
from otide.core.database import acquire_advisory_lock, insert_rows
from otide.domain.attendance.models import AttendanceEvent, EventType
from otide.domain.attendance.scan_batch import NewEvent, ScanBatch, is_in_time_range
from otide.domain.attendance.scan_references import load_scan_references
from otide.domain.attendance.scans import Scan, ScanResult
from otide.domain.cards.usability import report_card_misuses
from otide.domain.notifications.audiences import ChildAudience
from otide.domain.notifications.deep_links import build_child_link
from otide.domain.notifications.models import AlertKind
from otide.domain.notifications.service import Alert, notify_parents
from otide.domain.notifications.updates import publish_child_changes
from otide.domain.schools.models import School

EVENT_PHRASES = {
    EventType.DROPOFF: "was dropped off",
    EventType.ARRIVAL: "arrived",
    EventType.DEPARTURE: "left school",
    EventType.PICKUP: "was picked up",
}


async def lock_attendance(database: AsyncSession, *, school: School) -> None:
    """Serialise the writes that depend on which events `school` already has."""
    await acquire_advisory_lock(database, key=f"attendance:{school.id}")


async def record_scans(
    database: AsyncSession, *, school: School, scans: Sequence[Scan], now: datetime
) -> list[ScanResult]:
    """Return one result per scan, in order. The statement count is bounded for any batch size."""
    await lock_attendance(database, school=school)
    references = await load_scan_references(
        database, school=school, scans=[scan for scan in scans if is_in_time_range(scan, now)]
    )
    batch = ScanBatch(school=school, references=references, now=now)
    results = [batch.add_scan(scan) for scan in scans]

    events = sorted(batch.new_events, key=lambda event: event.scan.at)
    await insert_rows(
        database, model=AttendanceEvent, rows=[_build_row(event, school) for event in events]
    )
    await publish_child_changes(
        database, child_ids={event.child.id for event in events}, subresources=["events"]
    )
    today = get_lagos_date(now)
    alerts = [
        _build_alert(event, school) for event in events if get_lagos_date(event.scan.at) >= today
    ]
    await notify_parents(database, alerts=alerts, now=now)
    await report_card_misuses(database, misuses=batch.misuses, now=now)
    return results


def _build_row(event: NewEvent, school: School) -> dict[str, object]:
    return {
        "id": event.id,
        "school_id": school.id,
        "external_id": event.scan.external_id,
        "child_id": event.child.id,
        "type": event.scan.type,
        "at": event.scan.at,
        "guardian_id": event.guardian.id if event.guardian else None,
        "adult_name": event.adult_name,
        "adult_relation": event.guardian.relation if event.guardian else None,
    }


def _build_alert(event: NewEvent, school: School) -> Alert:
    event_time = format_lagos_time(event.scan.at)
    if event.adult_name is None:
        summary = f"At {event_time}"
    elif event.scan.type in (EventType.DROPOFF, EventType.PICKUP):
        summary = f"By {event.adult_name} at {event_time}"
    else:
        summary = f"With {event.adult_name} at {event_time}"
    return Alert(
        audience=ChildAudience(event.child.id),
        kind=AlertKind(event.scan.type),
        title=f"{event.child.full_name} {EVENT_PHRASES[event.scan.type]}",
        body=f"{summary} · {school.name}",
        deep_link=build_child_link(event.child.id, "activity"),
    )
