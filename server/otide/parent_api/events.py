from datetime import datetime
from uuid import UUID

from otide.core.schema import Schema
from otide.domain.attendance.models import EventType


class EventResponse(Schema):
    id: UUID
    child_id: UUID
    type: EventType
    at: datetime
    guardian_id: UUID | None
    adult_name: str | None
    adult_relation: str | None
