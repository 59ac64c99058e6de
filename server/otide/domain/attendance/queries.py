"""Attendance events as parents see them."""

from sqlalchemy import bindparam, select

from otide.domain.attendance.models import AttendanceEvent

# Takes the `day_start` and `day_end` bind parameters.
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
    .where(
        AttendanceEvent.deleted_at.is_(None),
        AttendanceEvent.at >= bindparam("day_start"),
        AttendanceEvent.at < bindparam("day_end"),
    )
    .order_by(AttendanceEvent.at, AttendanceEvent.type)
)
