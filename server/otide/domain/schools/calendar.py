"""A school's days and arrival deadline."""

from typing import Annotated

from pydantic import Field
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import acquire_advisory_lock, insert_rows
from otide.core.schema import CalendarDate, Schema, TimeOfDay
from otide.domain.schools.models import School, SchoolDay


class SchoolCalendar(Schema):
    arrival_deadline: TimeOfDay
    school_days: Annotated[list[CalendarDate], Field(max_length=1000)]


async def replace_calendar(
    database: AsyncSession, *, school: School, calendar: SchoolCalendar
) -> None:
    await acquire_advisory_lock(database, key=f"calendar:{school.id}")
    school.arrival_deadline = calendar.arrival_deadline
    await database.execute(delete(SchoolDay).where(SchoolDay.school_id == school.id))
    await insert_rows(
        database,
        model=SchoolDay,
        rows=[{"school_id": school.id, "day": day} for day in set(calendar.school_days)],
    )
