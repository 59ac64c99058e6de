"""The no-arrival alert. The SQL expressions take the parameters of get_deadline_parameters."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import Date, DateTime, and_, bindparam, case, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.clock import LAGOS, format_time_of_day, get_day_bounds, get_lagos_date
from otide.core.database import insert_rows
from otide.domain.attendance.models import AttendanceEvent, EventType, MissedArrival
from otide.domain.attendance.queries import IS_IN_DAY_RANGE
from otide.domain.attendance.recording import lock_attendance
from otide.domain.notifications.audiences import ChildAudience
from otide.domain.notifications.deep_links import build_child_link
from otide.domain.notifications.models import AlertKind
from otide.domain.notifications.service import Alert, notify_parents
from otide.domain.notifications.updates import publish_child_changes
from otide.domain.requests.models import ParentRequest, RequestStatus, RequestType
from otide.domain.requests.queries import IS_PENDING_OR_APPROVED
from otide.domain.schools.models import Child, School, SchoolDay

LATE_ARRIVAL_GRACE = timedelta(minutes=30)
MAX_ALERT_DELAY = timedelta(hours=3)

DAY = bindparam("day", type_=Date)
LAGOS_NOW = bindparam("lagos_now", type_=DateTime)

HAS_EVENT = exists().where(AttendanceEvent.child_id == Child.id, IS_IN_DAY_RANGE)
HAS_ARRIVED = HAS_EVENT.where(
    or_(AttendanceEvent.type == EventType.ARRIVAL, AttendanceEvent.type == EventType.DROPOFF)
)
ABSENCE_EXISTS = exists().where(
    ParentRequest.child_id == Child.id,
    ParentRequest.type == RequestType.ABSENCE,
    DAY.between(ParentRequest.date, func.coalesce(ParentRequest.end_date, ParentRequest.date)),
)
HAS_APPROVED_ABSENCE = ABSENCE_EXISTS.where(ParentRequest.status == RequestStatus.APPROVED)
LATE_ARRIVAL_DEADLINE = (
    select(func.max(ParentRequest.date + ParentRequest.time) + LATE_ARRIVAL_GRACE)
    .where(
        ParentRequest.child_id == Child.id,
        ParentRequest.type == RequestType.LATE_ARRIVAL,
        ParentRequest.date == DAY,
        IS_PENDING_OR_APPROVED,
    )
    .scalar_subquery()
)
CHILD_DEADLINE = func.greatest(DAY + School.arrival_deadline, LATE_ARRIVAL_DEADLINE, type_=DateTime)
IS_OVERDUE = and_(
    ~HAS_ARRIVED, ~ABSENCE_EXISTS.where(IS_PENDING_OR_APPROVED), CHILD_DEADLINE < LAGOS_NOW
)
WAS_ALERTED = exists().where(MissedArrival.child_id == Child.id, MissedArrival.day == DAY)
# NULL again once the child arrives, or a parent reports an absence or a later arrival.
MISSED_DEADLINE = case((WAS_ALERTED & IS_OVERDUE, func.to_char(CHILD_DEADLINE, "HH24:MI")))


def get_deadline_parameters(now: datetime) -> dict[str, object]:
    today = get_lagos_date(now)
    lagos_now = now.astimezone(LAGOS).replace(tzinfo=None)
    return {"day": today, "lagos_now": lagos_now, **get_day_bounds(today)}


async def list_schools_past_deadline(database: AsyncSession, *, now: datetime) -> Sequence[School]:
    schools = await database.scalars(
        select(School)
        .join(SchoolDay)
        .where(SchoolDay.day == DAY, DAY + School.arrival_deadline < LAGOS_NOW),
        get_deadline_parameters(now),
    )
    return schools.all()


async def alert_missed_arrivals(database: AsyncSession, *, school: School, now: datetime) -> None:
    """Alert the parents of each overdue child of `school`, once per child per day."""
    await lock_attendance(database, school=school)
    parameters = get_deadline_parameters(now)
    is_enrolled = and_(Child.school_id == school.id, Child.withdrawn_at.is_(None))

    counts = await database.execute(
        select(func.count(Child.id), func.count().filter(HAS_EVENT)).where(is_enrolled), parameters
    )
    student_count, scanned_count = counts.one()
    if scanned_count * 2 < student_count:
        # With so few scans, a gate outage is more likely than absence.
        return

    result = await database.execute(
        select(Child.id, Child.full_name, CHILD_DEADLINE.label("deadline"))
        .join_from(Child, School)
        .where(
            is_enrolled, ~WAS_ALERTED, IS_OVERDUE, CHILD_DEADLINE + MAX_ALERT_DELAY >= LAGOS_NOW
        ),
        parameters,
    )
    children = result.all()
    await insert_rows(
        database,
        model=MissedArrival,
        rows=[{"child_id": child.id, "day": get_lagos_date(now)} for child in children],
    )
    await publish_child_changes(database, child_ids=[child.id for child in children])
    alerts = [
        Alert(
            audience=ChildAudience(child.id),
            kind=AlertKind.NO_ARRIVAL,
            title=f"No arrival recorded by {format_time_of_day(child.deadline.time())}",
            body=f"{child.full_name} has not been scanned in at {school.name} today.",
            deep_link=build_child_link(child.id),
        )
        for child in children
    ]
    await notify_parents(database, alerts=alerts, now=now)
