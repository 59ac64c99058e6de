"""The school's side of requests."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.clock import format_day
from otide.core.database import AnyRow
from otide.core.errors import NotFoundError
from otide.core.pagination import SCHOOL_PAGE_SIZE, Page, PagedQuery
from otide.core.schema import OptionalNote, Schema
from otide.domain.notifications.audiences import ChildAudience
from otide.domain.notifications.deep_links import build_request_link
from otide.domain.notifications.models import AlertKind
from otide.domain.notifications.service import Alert, notify_parents
from otide.domain.requests.models import ParentRequest, RequestStatus
from otide.domain.requests.queries import REQUEST_ROWS
from otide.domain.requests.transitions import close_request
from otide.domain.schools.models import Child, School

SCHOOL_REQUEST_ROWS = (
    REQUEST_ROWS.add_columns(Child.student_number, Child.full_name.label("student_name"))
    .join(Child, Child.id == ParentRequest.child_id)
    .where(ParentRequest.school_id == bindparam("school_id"))
)
SCHOOL_REQUEST_PAGES = PagedQuery(
    SCHOOL_REQUEST_ROWS,
    instant_column=ParentRequest.created_at,
    id_column=ParentRequest.id,
    page_size=SCHOOL_PAGE_SIZE,
)


class RequestReply(Schema):
    status: Literal["approved", "declined"]
    reply: OptionalNote = None


async def list_school_requests(
    database: AsyncSession, *, school: School, status: RequestStatus | None, cursor: str | None
) -> Page:
    query = SCHOOL_REQUEST_PAGES.filter_by_value(ParentRequest.status, status)
    return await query.fetch_page(database, cursor=cursor, school_id=school.id)


async def reply_to_request(
    database: AsyncSession, *, school: School, request_id: UUID, reply: RequestReply, now: datetime
) -> AnyRow:
    row = await _get_request_for_school(database, school=school, request_id=request_id)
    request = await close_request(
        database, request_id=request_id, status=RequestStatus(reply.status)
    )
    request.reply = reply.reply
    request.replied_at = now

    subject = f"{row.student_name}, {format_day(request.date)}"
    if request.end_date is not None:
        subject += f" to {format_day(request.end_date)}"
    alert = Alert(
        audience=ChildAudience(request.child_id),
        kind=AlertKind.REPLY,
        title=f"{request.type.replace('_', ' ').capitalize()} {request.status}",
        body=subject if reply.reply is None else f"{subject}: {reply.reply}",
        deep_link=build_request_link(child_id=request.child_id, request_id=request.id),
    )
    await notify_parents(database, alerts=[alert], now=now)
    return await _get_request_for_school(database, school=school, request_id=request_id)


async def _get_request_for_school(
    database: AsyncSession, *, school: School, request_id: UUID
) -> AnyRow:
    statement = SCHOOL_REQUEST_ROWS.where(ParentRequest.id == request_id)
    row = (await database.execute(statement, {"school_id": school.id})).first()
    if row is None:
        raise NotFoundError("Request", request_id)
    return row
