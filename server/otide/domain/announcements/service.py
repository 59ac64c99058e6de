from datetime import datetime
from typing import Annotated

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import acquire_advisory_lock
from otide.core.errors import ValidationFailedError
from otide.core.schema import Identifier, Schema, ShortText, constrain_text
from otide.domain.announcements.models import Announcement
from otide.domain.notifications.audiences import SchoolAudience
from otide.domain.notifications.models import AlertKind
from otide.domain.notifications.service import Alert, notify_parents
from otide.domain.schools.models import School


class NewAnnouncement(Schema):
    external_id: Identifier
    title: ShortText
    body: Annotated[str, constrain_text(max_length=5000)]
    class_name: ShortText | None = None


async def publish_announcement(
    database: AsyncSession, *, school: School, new_announcement: NewAnnouncement, now: datetime
) -> Announcement:
    """Notify the parents of a school or a class. A repeated `external_id` notifies nobody."""
    await acquire_advisory_lock(database, key=f"announcements:{school.id}")
    announcement = await database.scalar(
        select(Announcement).where(
            Announcement.school_id == school.id,
            Announcement.external_id == new_announcement.external_id,
        )
    )
    if announcement is not None:
        return announcement

    audience = SchoolAudience(school.id, new_announcement.class_name)
    if audience.class_name is not None and not await database.scalar(
        select(exists().where(audience.build_child_condition()))
    ):
        raise ValidationFailedError({"className": "matches no student of this school"})
    announcement = Announcement(
        school_id=school.id, created_at=now, **new_announcement.model_dump()
    )
    database.add(announcement)
    await database.flush()
    alert = Alert(
        audience=audience,
        kind=AlertKind.ANNOUNCEMENT,
        title=announcement.title,
        body=announcement.body,
    )
    await notify_parents(database, alerts=[alert], now=now)
    return announcement
