from uuid import UUID

from fastapi import APIRouter

from otide.core.schema import Schema
from otide.domain.announcements.service import NewAnnouncement, publish_announcement
from otide.http.dependencies import Database, Now
from otide.school_api.dependencies import CallingSchool

router = APIRouter(tags=["Announcements"])


class AnnouncementResponse(Schema):
    id: UUID
    external_id: str


@router.post("/announcements", status_code=201)
async def post_announcement(
    body: NewAnnouncement, school: CallingSchool, database: Database, now: Now
) -> AnnouncementResponse:
    """Send an announcement to the whole school, or to the class that `className` names."""
    announcement = await publish_announcement(
        database, school=school, new_announcement=body, now=now
    )
    return AnnouncementResponse.from_row(announcement)
