"""The guardian responses that both APIs return."""

from datetime import datetime
from uuid import UUID

from fastapi import Response
from pydantic import Field

from otide.core.schema import Schema
from otide.domain.guardians.models import GuardianStatus


class GuardianDetails(Schema):
    id: UUID
    child_id: UUID
    full_name: str
    relation: str
    phone: str
    photo_url: str | None = Field(description="A path on this server; it needs the bearer token")
    status: GuardianStatus
    note: str | None = Field(description="The school's note on its decision")
    submitted_by: UUID | None
    created_at: datetime


class JpegResponse(Response):
    media_type = "image/jpeg"
