"""The parent's side of guardians."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import AnyRow, acquire_advisory_lock
from otide.core.errors import DomainError, ErrorCode, NotFoundError
from otide.core.idempotency import check_replay
from otide.domain.accounts.caller import ParentCaller
from otide.domain.guardians.lifecycle import (
    NewGuardian,
    add_guardian,
    lock_guardian,
    remove_guardian,
)
from otide.domain.guardians.models import Guardian, GuardianStatus
from otide.domain.guardians.photos import PhotoSize, read_photo, store_photo
from otide.domain.guardians.queries import select_guardian_rows
from otide.domain.schools.models import ParentChildLink
from otide.domain.schools.scope import get_child_for_parent

GUARDIAN_ROWS = select_guardian_rows(base_path="").add_columns(
    Guardian.submitted_by.is_not_distinct_from(bindparam("parent_id")).label("can_remove")
)
CHILD_GUARDIAN_ROWS = GUARDIAN_ROWS.where(
    Guardian.child_id == bindparam("child_id"), Guardian.status != GuardianStatus.REMOVED
).order_by(
    Guardian.status != GuardianStatus.APPROVED,
    Guardian.status,
    Guardian.created_at,
    Guardian.full_name,
)
GUARDIAN_ROW = GUARDIAN_ROWS.join(
    ParentChildLink, ParentChildLink.child_id == Guardian.child_id
).where(Guardian.id == bindparam("guardian_id"), ParentChildLink.phone == bindparam("phone"))


async def list_child_guardians(
    database: AsyncSession, *, caller: ParentCaller, child_id: UUID
) -> Sequence[AnyRow]:
    """Return the approved guardians, then the pending, then the rejected."""
    await get_child_for_parent(database, caller=caller, child_id=child_id)
    parameters = {"child_id": child_id, "parent_id": caller.parent_id}
    return (await database.execute(CHILD_GUARDIAN_ROWS, parameters)).all()


async def submit_guardian(
    database: AsyncSession,
    *,
    caller: ParentCaller,
    child_id: UUID,
    new_guardian: NewGuardian,
    photo_upload: bytes,
    idempotency_key: str | None,
    now: datetime,
) -> AnyRow:
    """Create a pending guardian. A repeated `idempotency_key` returns the first one."""
    child = await get_child_for_parent(database, caller=caller, child_id=child_id)
    if not child.has_pickup_cards:
        raise DomainError(
            ErrorCode.PICKUP_CARDS_NOT_ENABLED, "The child's school does not use pickup cards"
        )
    await acquire_advisory_lock(database, key=f"guardian-submissions:{caller.parent_id}")
    columns = {
        "child_id": child_id,
        "full_name": new_guardian.full_name,
        "relation": new_guardian.relation,
        "phone": new_guardian.phone,
    }

    guardian = await _find_by_key(database, caller=caller, idempotency_key=idempotency_key)
    if guardian is not None:
        check_replay(guardian, columns, key_name="Idempotency-Key")
    else:
        guardian = Guardian(
            status=GuardianStatus.PENDING,
            submitted_by=caller.parent_id,
            idempotency_key=idempotency_key,
            created_at=now,
            **columns,
        )
        await add_guardian(database, guardian=guardian)
        await store_photo(database, guardian=guardian, upload=photo_upload)
    return await _get_guardian_for_parent(database, caller=caller, guardian_id=guardian.id)


async def withdraw_guardian(
    database: AsyncSession, *, caller: ParentCaller, guardian_id: UUID, now: datetime
) -> None:
    """Remove a guardian whom the caller submitted. Repeating it changes nothing."""
    row = await _get_guardian_for_parent(database, caller=caller, guardian_id=guardian_id)
    if not row.can_remove:
        raise DomainError(ErrorCode.NOT_AUTHOR, f"Guardian {guardian_id} has another submitter")
    guardian = await lock_guardian(database, guardian_id=guardian_id)
    await remove_guardian(database, guardian=guardian, parent_id=caller.parent_id, now=now)


async def read_photo_for_parent(
    database: AsyncSession, *, caller: ParentCaller, guardian_id: UUID, size: PhotoSize
) -> bytes:
    row = await _get_guardian_for_parent(database, caller=caller, guardian_id=guardian_id)
    if row.status == GuardianStatus.REMOVED:
        raise NotFoundError("Guardian", guardian_id)
    return await read_photo(database, guardian_id=guardian_id, size=size)


async def _find_by_key(
    database: AsyncSession, *, caller: ParentCaller, idempotency_key: str | None
) -> Guardian | None:
    if idempotency_key is None:
        return None
    statement = select(Guardian).filter_by(
        submitted_by=caller.parent_id, idempotency_key=idempotency_key
    )
    return (await database.scalars(statement)).first()


async def _get_guardian_for_parent(
    database: AsyncSession, *, caller: ParentCaller, guardian_id: UUID
) -> AnyRow:
    parameters = {"guardian_id": guardian_id, "parent_id": caller.parent_id, "phone": caller.phone}
    row = (await database.execute(GUARDIAN_ROW, parameters)).first()
    if row is None:
        raise NotFoundError("Guardian", guardian_id)
    return row
