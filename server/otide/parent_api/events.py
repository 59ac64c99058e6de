from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otide.core.schema import CalendarDate, Schema
from otide.domain.attendance.history import list_events
from otide.domain.attendance.models import EventType
from otide.http.dependencies import Database, Now
from otide.parent_api.dependencies import Caller

router = APIRouter(tags=["Activity"])


class EventResponse(Schema):
    id: UUID
    child_id: UUID
    type: EventType
    at: datetime
    guardian_id: UUID | None
    adult_name: str | None
    adult_relation: str | None


@router.get("/children/{child_id}/events")
async def get_events(
    child_id: UUID,
    caller: Caller,
    database: Database,
    now: Now,
    first_day: Annotated[CalendarDate, Query(alias="from")],
    last_day: Annotated[CalendarDate | None, Query(alias="to")] = None,
) -> list[EventResponse]:
    """List the events between two Lagos dates, inclusive, within the last 12 months."""
    rows = await list_events(
        database, caller=caller, child_id=child_id, first_day=first_day, last_day=last_day, now=now
    )
    return EventResponse.from_rows(rows)
