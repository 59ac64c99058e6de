"""Changes to stored requests, whoever causes them."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.clock import format_day, get_lagos_date
from otide.core.database import match_any
from otide.core.errors import DomainError, ErrorCode
from otide.domain.guardians.models import Guardian
from otide.domain.notifications.audiences import ChildAudience
from otide.domain.notifications.deep_links import build_request_link
from otide.domain.notifications.models import AlertKind
from otide.domain.notifications.service import Alert, notify_parents
from otide.domain.notifications.updates import publish_child_changes
from otide.domain.requests.models import ParentRequest, RequestStatus
from otide.domain.requests.queries import IS_PENDING_OR_APPROVED
from otide.domain.schools.models import Child


async def publish_request_change(database: AsyncSession, *, request: ParentRequest) -> None:
    await publish_child_changes(
        database,
        child_ids=[request.child_id],
        subresources=["requests"],
        extra_paths=[f"/requests/{request.id}"],
    )


async def close_request(
    database: AsyncSession, *, request_id: UUID, status: RequestStatus
) -> ParentRequest:
    """Move a pending request to `status`. Of a racing cancellation and reply, one is refused."""
    request = await database.get_one(ParentRequest, request_id, with_for_update=True)
    if request.status != RequestStatus.PENDING:
        raise DomainError(
            ErrorCode.REQUEST_NOT_PENDING, f"Request {request_id} is already {request.status}"
        )
    request.status = status
    await publish_request_change(database, request=request)
    return request


async def flag_early_pickups(
    database: AsyncSession, *, removed_guardian_ids: Collection[UUID], now: datetime
) -> None:
    """Alert the parents to each upcoming early pickup that names a removed guardian."""
    if not removed_guardian_ids:
        return
    rows = await database.execute(
        select(ParentRequest, Guardian.full_name, Child.full_name)
        .join_from(ParentRequest, Guardian)
        .join(Child, Child.id == ParentRequest.child_id)
        .where(
            match_any(Guardian.id, removed_guardian_ids),
            ParentRequest.child_id == Guardian.child_id,
            ParentRequest.date >= get_lagos_date(now),
            IS_PENDING_OR_APPROVED,
        )
    )
    for request, guardian_name, child_name in rows.all():
        alert = Alert(
            audience=ChildAudience(request.child_id),
            kind=AlertKind.SECURITY,
            title="Early pickup needs another adult",
            body=(
                f"{guardian_name} can no longer collect {child_name} on "
                f"{format_day(request.date)}. Send the school a new request."
            ),
            deep_link=build_request_link(child_id=request.child_id, request_id=request.id),
        )
        await notify_parents(database, alerts=[alert], now=now)
        await publish_request_change(database, request=request)
