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
