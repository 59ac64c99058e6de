"""The fields of a request that both APIs return."""

import datetime as dt
from uuid import UUID

from pydantic import Field

from otide.core.schema import Schema
from otide.domain.requests.models import RequestStatus, RequestType


class RequestSummaryResponse(Schema):
    id: UUID
    type: RequestType
    date: dt.date
    end_date: dt.date | None
    time: str | None = Field(description="Lagos time of day, as HH:MM")
    status: RequestStatus


class RequestDetails(RequestSummaryResponse):
    child_id: UUID
    parent_id: UUID | None = Field(description="The author; null after account deletion")
    reason: str
    guardian_id: UUID | None
    guardian_name: str | None
    guardian_removed: bool = Field(description="The named guardian may no longer collect")
    reply: str | None
    created_at: dt.datetime
    replied_at: dt.datetime | None
    cancelled_at: dt.datetime | None
