from fastapi import APIRouter

from otide.domain.schools.calendar import SchoolCalendar, replace_calendar
from otide.http.dependencies import Database
from otide.school_api.dependencies import CallingSchool

router = APIRouter(tags=["Attendance"])


@router.put("/calendar", status_code=204)
async def put_calendar(body: SchoolCalendar, school: CallingSchool, database: Database) -> None:
    """Replace the days on which no-arrival alerts are sent. An empty list turns them off."""
    await replace_calendar(database, school=school, calendar=body)
