"""Attendance events as parents see them."""

from sqlalchemy import and_, bindparam, select

from otide.domain.attendance.models import AttendanceEvent

# Takes the `day_start` and `day_end` bind parameters.
IS_IN_DAY_RANGE = and_(
    AttendanceEvent.deleted_at.is_(None),
    AttendanceEvent.at >= bindparam("day_start"),
    AttendanceEvent.at < bindparam("day_end"),
)
EVENT_ROWS = (
    select(
        AttendanceEvent.id,
        AttendanceEvent.child_id,
        AttendanceEvent.type,
        AttendanceEvent.at,
        AttendanceEvent.guardian_id,
        AttendanceEvent.adult_name,
        AttendanceEvent.adult_relation,
    )
    .where(IS_IN_DAY_RANGE)
    .order_by(AttendanceEvent.at, AttendanceEvent.type)
)
