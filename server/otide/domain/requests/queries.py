"""Requests as API clients see them."""

from sqlalchemy import func, or_, select

from otide.domain.guardians.models import Guardian
from otide.domain.requests.models import ParentRequest, RequestStatus

IS_PENDING = ParentRequest.status == RequestStatus.PENDING
IS_PENDING_OR_APPROVED = or_(IS_PENDING, ParentRequest.status == RequestStatus.APPROVED)

REQUEST_SUMMARY_ROWS = select(
    ParentRequest.id,
    ParentRequest.type,
    ParentRequest.date,
    ParentRequest.end_date,
    func.to_char(ParentRequest.time, "HH24:MI").label("time"),
    ParentRequest.status,
)
OPEN_REQUEST_ROWS = REQUEST_SUMMARY_ROWS.where(IS_PENDING).order_by(
    ParentRequest.date, ParentRequest.created_at
)
REQUEST_ROWS = REQUEST_SUMMARY_ROWS.add_columns(
    ParentRequest.child_id,
    ParentRequest.parent_id,
    ParentRequest.reason,
    ParentRequest.reply,
    ParentRequest.created_at,
    ParentRequest.replied_at,
    ParentRequest.cancelled_at,
    ParentRequest.guardian_id,
    Guardian.full_name.label("guardian_name"),
    Guardian.removed_at.is_not(None).label("guardian_removed"),
).outerjoin_from(ParentRequest, Guardian)
