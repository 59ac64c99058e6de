from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from otide.core.schema import Schema
from otide.domain.attendance.history import retract_event
from otide.domain.attendance.recording import record_scans
from otide.domain.attendance.scans import Scan, ScanResult
from otide.http.dependencies import Database, Now
from otide.school_api.dependencies import CallingSchool

router = APIRouter(tags=["Attendance"])


class ScansBody(Schema):
    scans: Annotated[list[Scan], Field(max_length=500)]


class ScanResultsResponse(Schema):
    results: list[ScanResult]


@router.post("/scans")
async def post_scans(
    body: ScansBody, school: CallingSchool, database: Database, now: Now
) -> ScanResultsResponse:
    """Record gate scans. Each has its own result, and resending one is safe."""
    results = await record_scans(database, school=school, scans=body.scans, now=now)
    return ScanResultsResponse(results=results)


@router.delete("/events/{event_id}", status_code=204)
async def delete_event(event_id: UUID, school: CallingSchool, database: Database, now: Now) -> None:
    """Remove a wrong scan. For one of today's, the parents get a correction."""
    await retract_event(database, school=school, event_id=event_id, now=now)
