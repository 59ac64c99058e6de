"""Reading and correcting recorded events."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.clock import format_lagos_time, get_day_bounds, get_lagos_date
from otide.core.database import AnyRow
from otide.core.errors import NotFoundError, ValidationFailedError
from otide.domain.accounts.caller import ParentCaller
from otide.domain.attendance.models import AttendanceEvent, EventType
from otide.domain.attendance.queries import EVENT_ROWS
from otide.domain.notifications.audiences import ChildAudience
from otide.domain.notifications.deep_links import build_child_link
from otide.domain.notifications.models import AlertKind
from otide.domain.notifications.service import Alert, notify_parents
from otide.domain.notifications.updates import publish_child_changes
from otide.domain.schools.models import Child, School
from otide.domain.schools.scope import get_child_for_parent

CHILD_EVENT_ROWS = EVENT_ROWS.where(AttendanceEvent.child_id == bindparam("child_id"))


def get_earliest_activity_date(today: date) -> date:
    """Return the same date 12 months before `today`; for 29 February, the 28th."""
    is_leap_day = (today.month, today.day) == (2, 29)
    return date(today.year - 1, today.month, 28 if is_leap_day else today.day)


async def list_events(
    database: AsyncSession,
    *,
    caller: ParentCaller,
    child_id: UUID,
    first_day: date,
    last_day: date | None,
    now: datetime,
) -> Sequence[AnyRow]:
    """Return the events from `first_day` through `last_day` (default today), oldest first."""
    await get_child_for_parent(database, caller=caller, child_id=child_id)
    if last_day is not None and last_day < first_day:
        raise ValidationFailedError({"to": "must not be before from"})
    today = get_lagos_date(now)
    bounds = get_day_bounds(max(first_day, get_earliest_activity_date(today)), last_day or today)
    return (await database.execute(CHILD_EVENT_ROWS, {"child_id": child_id, **bounds})).all()


async def retract_event(
    database: AsyncSession, *, school: School, event_id: UUID, now: datetime
) -> None:
    """Hide a wrong event. For one of today's, which was alerted, send a correction."""
    event = await database.get(AttendanceEvent, event_id, with_for_update=True)
    if event is None or event.school_id != school.id:
        raise NotFoundError("Event", event_id)
    if event.deleted_at is not None:
        return
    event.deleted_at = now
    await publish_child_changes(database, child_ids=[event.child_id], subresources=["events"])
    if get_lagos_date(event.at) >= get_lagos_date(now):
        child = await database.get_one(Child, event.child_id)
        event_name = "drop-off" if event.type == EventType.DROPOFF else event.type
        alert = Alert(
            audience=ChildAudience(child.id),
            kind=AlertKind(event.type),
            title=f"Correction for {child.full_name}",
            body=(
                f"The {event_name} at {format_lagos_time(event.at)} was recorded by mistake. "
                f"{school.name} has removed it."
            ),
            deep_link=build_child_link(child.id, "activity"),
        )
        await notify_parents(database, alerts=[alert], now=now)
