"""The parent's side of requests."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.clock import get_lagos_date
from otide.core.database import AnyRow, acquire_advisory_lock
from otide.core.errors import DomainError, ErrorCode, NotFoundError, ValidationFailedError
from otide.core.idempotency import check_replay
from otide.core.pagination import Page, PagedQuery
from otide.domain.accounts.caller import ParentCaller
from otide.domain.guardians.models import Guardian, GuardianStatus
from otide.domain.requests.models import ParentRequest, RequestStatus
from otide.domain.requests.queries import IS_PENDING, REQUEST_ROWS
from otide.domain.requests.rules import NewRequest, validate_request
from otide.domain.requests.transitions import close_request, publish_request_change
from otide.domain.schools.models import ParentChildLink
from otide.domain.schools.scope import get_child_for_parent

MAX_UPCOMING_PENDING_REQUESTS = 60

CAN_CANCEL = and_(IS_PENDING, ParentRequest.parent_id.is_not_distinct_from(bindparam("parent_id")))
PARENT_REQUEST_ROWS = REQUEST_ROWS.add_columns(CAN_CANCEL.label("can_cancel"))
PARENT_REQUEST_ROW = PARENT_REQUEST_ROWS.join(
    ParentChildLink, ParentChildLink.child_id == ParentRequest.child_id
).where(ParentRequest.id == bindparam("request_id"), ParentChildLink.phone == bindparam("phone"))
CHILD_REQUEST_PAGES = PagedQuery(
    PARENT_REQUEST_ROWS.where(ParentRequest.child_id == bindparam("child_id")),
    instant_column=ParentRequest.created_at,
    id_column=ParentRequest.id,
)


async def list_child_requests(
    database: AsyncSession, *, caller: ParentCaller, child_id: UUID, cursor: str | None
) -> Page:
    await get_child_for_parent(database, caller=caller, child_id=child_id)
    return await CHILD_REQUEST_PAGES.fetch_page(
        database, cursor=cursor, child_id=child_id, parent_id=caller.parent_id
    )


async def get_request_for_parent(
    database: AsyncSession, *, caller: ParentCaller, request_id: UUID
) -> AnyRow:
    parameters = {"request_id": request_id, "parent_id": caller.parent_id, "phone": caller.phone}
    row = (await database.execute(PARENT_REQUEST_ROW, parameters)).first()
    if row is None:
        raise NotFoundError("Request", request_id)
    return row


async def submit_request(
    database: AsyncSession,
    *,
    caller: ParentCaller,
    child_id: UUID,
    new_request: NewRequest,
    idempotency_key: str | None,
    now: datetime,
) -> AnyRow:
    """Create a pending request. A repeated `idempotency_key` returns the first one."""
    child = await get_child_for_parent(database, caller=caller, child_id=child_id)
    await acquire_advisory_lock(database, key=f"requests:{caller.parent_id}")
    columns = {"child_id": child_id, **new_request.model_dump()}

    request = await _find_by_key(database, caller=caller, idempotency_key=idempotency_key)
    if request is not None:
        check_replay(request, columns, key_name="Idempotency-Key")
    else:
        validate_request(new_request, now=now)
        await _check_guardian(database, child_id=child_id, guardian_id=new_request.guardian_id)
        await _check_pending_count(database, child_id=child_id, now=now)
        request = ParentRequest(
            school_id=child.school_id,
            parent_id=caller.parent_id,
            idempotency_key=idempotency_key,
            created_at=now,
            **columns,
        )
        database.add(request)
        await database.flush()
        await publish_request_change(database, request=request)
    return await get_request_for_parent(database, caller=caller, request_id=request.id)


async def cancel_request(
    database: AsyncSession, *, caller: ParentCaller, request_id: UUID, now: datetime
) -> AnyRow:
    row = await get_request_for_parent(database, caller=caller, request_id=request_id)
    if row.parent_id != caller.parent_id:
        raise DomainError(ErrorCode.NOT_AUTHOR, f"Request {request_id} has another author")
    request = await close_request(database, request_id=request_id, status=RequestStatus.CANCELLED)
    request.cancelled_at = now
    return await get_request_for_parent(database, caller=caller, request_id=request_id)


async def _find_by_key(
    database: AsyncSession, *, caller: ParentCaller, idempotency_key: str | None
) -> ParentRequest | None:
    if idempotency_key is None:
        return None
    statement = select(ParentRequest).filter_by(
        parent_id=caller.parent_id, idempotency_key=idempotency_key
    )
    return (await database.scalars(statement)).first()


async def _check_guardian(
    database: AsyncSession, *, child_id: UUID, guardian_id: UUID | None
) -> None:
    if guardian_id is None:
        return
    statement = select(Guardian.id).filter_by(
        id=guardian_id, child_id=child_id, status=GuardianStatus.APPROVED
    )
    if await database.scalar(statement) is None:
        raise ValidationFailedError({"guardianId": "must be an approved guardian of this child"})


async def _check_pending_count(database: AsyncSession, *, child_id: UUID, now: datetime) -> None:
    result = await database.execute(
        select(func.count()).where(
            ParentRequest.child_id == child_id,
            IS_PENDING,
            ParentRequest.date >= get_lagos_date(now),
        )
    )
    if result.scalar_one() >= MAX_UPCOMING_PENDING_REQUESTS:
        raise DomainError(
            ErrorCode.REQUEST_LIMIT_REACHED,
            f"Child {child_id} has {MAX_UPCOMING_PENDING_REQUESTS} upcoming pending requests",
        )
