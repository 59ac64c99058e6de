from uuid import UUID

from fastapi import APIRouter

from otide.core.pagination import Cursor
from otide.core.schema import Schema
from otide.domain.requests import service
from otide.domain.requests.rules import NewRequest
from otide.http.dependencies import Database, Now
from otide.http.request_schemas import RequestDetails
from otide.parent_api.dependencies import Caller, IdempotencyKey

router = APIRouter(tags=["Requests"])


class RequestResponse(RequestDetails):
    can_cancel: bool


class RequestPageResponse(Schema):
    items: list[RequestResponse]
    next_cursor: str | None


@router.get("/children/{child_id}/requests")
async def get_requests(
    child_id: UUID, caller: Caller, database: Database, cursor: Cursor | None = None
) -> RequestPageResponse:
    """List the requests of all of the child's parents, most recently sent first."""
    page = await service.list_child_requests(
        database, caller=caller, child_id=child_id, cursor=cursor
    )
    return RequestPageResponse.from_row(page)


@router.post("/children/{child_id}/requests", status_code=201)
async def post_request(
    child_id: UUID,
    body: NewRequest,
    caller: Caller,
    database: Database,
    now: Now,
    idempotency_key: IdempotencyKey = None,
) -> RequestResponse:
    request = await service.submit_request(
        database,
        caller=caller,
        child_id=child_id,
        new_request=body,
        idempotency_key=idempotency_key,
        now=now,
    )
    return RequestResponse.from_row(request)


@router.get("/requests/{request_id}")
async def get_request(request_id: UUID, caller: Caller, database: Database) -> RequestResponse:
    request = await service.get_request_for_parent(database, caller=caller, request_id=request_id)
    return RequestResponse.from_row(request)


@router.post("/requests/{request_id}/cancel")
async def post_cancellation(
    request_id: UUID, caller: Caller, database: Database, now: Now
) -> RequestResponse:
    """Cancel a pending request. Only its author can."""
    request = await service.cancel_request(database, caller=caller, request_id=request_id, now=now)
    return RequestResponse.from_row(request)
