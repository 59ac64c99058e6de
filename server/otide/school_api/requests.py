from uuid import UUID

from fastapi import APIRouter

from otide.core.pagination import Cursor
from otide.core.schema import Schema
from otide.domain.requests.models import RequestStatus
from otide.domain.requests.replies import RequestReply, list_school_requests, reply_to_request
from otide.http.dependencies import Database, Now
from otide.http.request_schemas import RequestDetails
from otide.school_api.dependencies import CallingSchool

router = APIRouter(tags=["Requests"])


class RequestResponse(RequestDetails):
    student_number: str
    student_name: str


class RequestPageResponse(Schema):
    items: list[RequestResponse]
    next_cursor: str | None


@router.get("/requests")
async def get_requests(
    school: CallingSchool,
    database: Database,
    status: RequestStatus | None = None,
    cursor: Cursor | None = None,
) -> RequestPageResponse:
    """List the parents' requests, most recently sent first."""
    page = await list_school_requests(database, school=school, status=status, cursor=cursor)
    return RequestPageResponse.from_row(page)


@router.post("/requests/{request_id}/reply")
async def post_reply(
    request_id: UUID, body: RequestReply, school: CallingSchool, database: Database, now: Now
) -> RequestResponse:
    """Approve or decline a pending request."""
    request = await reply_to_request(
        database, school=school, request_id=request_id, reply=body, now=now
    )
    return RequestResponse.from_row(request)
