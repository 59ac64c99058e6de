"""Requests as API clients see them."""

from sqlalchemy import func, select

from otide.domain.requests.models import ParentRequest, RequestStatus

OPEN_REQUEST_ROWS = (
    select(
        ParentRequest.id,
        ParentRequest.type,
        ParentRequest.date,
        ParentRequest.end_date,
        func.to_char(ParentRequest.time, "HH24:MI").label("time"),
        ParentRequest.status,
    )
    .where(ParentRequest.status == RequestStatus.PENDING)
    .order_by(ParentRequest.date, ParentRequest.created_at)
)
