"""The school's side of guardians."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import AnyRow
from otide.core.errors import DomainError, ErrorCode, NotFoundError
from otide.core.pagination import SCHOOL_PAGE_SIZE, Page, PagedQuery
from otide.core.schema import OptionalNote, Schema
from otide.domain.guardians.lifecycle import (
    NewGuardian,
    add_guardian,
    lock_guardian,
    publish_guardian_change,
    remove_guardian,
)
from otide.domain.guardians.models import Guardian, GuardianStatus
from otide.domain.guardians.photos import PhotoSize, read_photo, store_photo
from otide.domain.guardians.queries import select_guardian_rows
from otide.domain.notifications.audiences import ChildAudience
from otide.domain.notifications.deep_links import build_child_link
from otide.domain.notifications.models import AlertKind
from otide.domain.notifications.service import Alert, notify_parents
from otide.domain.schools.models import Child, School
from otide.domain.schools.scope import get_child_for_school

SCHOOL_GUARDIAN_ROWS = (
    select_guardian_rows(base_path="/school")
    .add_columns(Child.student_number, Child.full_name.label("student_name"))
    .join_from(Guardian, Child)
    .where(Child.school_id == bindparam("school_id"))
)
SCHOOL_GUARDIAN_PAGES = PagedQuery(
    SCHOOL_GUARDIAN_ROWS,
    instant_column=Guardian.created_at,
    id_column=Guardian.id,
    page_size=SCHOOL_PAGE_SIZE,
)


class GuardianDecision(Schema):
    status: Literal["approved", "rejected", "removed"]
    note: OptionalNote = None


async def list_school_guardians(
    database: AsyncSession, *, school: School, status: GuardianStatus | None, cursor: str | None
) -> Page:
    query = SCHOOL_GUARDIAN_PAGES.filter_by_value(Guardian.status, status)
    return await query.fetch_page(database, cursor=cursor, school_id=school.id)


async def add_approved_guardian(
    database: AsyncSession,
    *,
    school: School,
    child_id: UUID,
    new_guardian: NewGuardian,
    now: datetime,
) -> AnyRow:
    await get_child_for_school(database, school=school, child_id=child_id)
    guardian = Guardian(
        child_id=child_id,
        status=GuardianStatus.APPROVED,
        created_at=now,
        approved_at=now,
        **new_guardian.model_dump(),
    )
    await add_guardian(database, guardian=guardian)
    return await _get_guardian_for_school(database, school=school, guardian_id=guardian.id)


async def decide_guardian(
    database: AsyncSession,
    *,
    school: School,
    guardian_id: UUID,
    decision: GuardianDecision,
    now: datetime,
) -> AnyRow:
    """Approve or reject a pending guardian, or remove any. Repeating it changes nothing."""
    row = await _get_guardian_for_school(database, school=school, guardian_id=guardian_id)
    guardian = await lock_guardian(database, guardian_id=guardian_id)
    status = GuardianStatus(decision.status)
    if guardian.status == status:
        return await _get_guardian_for_school(database, school=school, guardian_id=guardian_id)

    guardian.note = decision.note
    if status == GuardianStatus.REMOVED:
        await remove_guardian(database, guardian=guardian, parent_id=None, now=now)
    elif guardian.status == GuardianStatus.PENDING:
        guardian.status = status
        guardian.approved_at = now if status == GuardianStatus.APPROVED else None
        alert = _build_decision_alert(guardian, student_name=row.student_name)
        await notify_parents(database, alerts=[alert], now=now)
        await publish_guardian_change(database, guardian=guardian)
    else:
        raise DomainError(
            ErrorCode.GUARDIAN_STATUS_CONFLICT,
            f"Guardian {guardian_id} is {guardian.status}; only a pending one can be {status}",
        )
    return await _get_guardian_for_school(database, school=school, guardian_id=guardian_id)


async def read_photo_for_school(
    database: AsyncSession, *, school: School, guardian_id: UUID, size: PhotoSize
) -> bytes:
    await _get_guardian_for_school(database, school=school, guardian_id=guardian_id)
    return await read_photo(database, guardian_id=guardian_id, size=size)


async def replace_photo(
    database: AsyncSession, *, school: School, guardian_id: UUID, upload: bytes
) -> None:
    await _get_guardian_for_school(database, school=school, guardian_id=guardian_id)
    guardian = await lock_guardian(database, guardian_id=guardian_id)
    await store_photo(database, guardian=guardian, upload=upload)
    await publish_guardian_change(database, guardian=guardian)


async def _get_guardian_for_school(
    database: AsyncSession, *, school: School, guardian_id: UUID
) -> AnyRow:
    statement = SCHOOL_GUARDIAN_ROWS.where(Guardian.id == guardian_id)
    row = (await database.execute(statement, {"school_id": school.id})).first()
    if row is None:
        raise NotFoundError("Guardian", guardian_id)
    return row


def _build_decision_alert(guardian: Guardian, *, student_name: str) -> Alert:
    is_approved = guardian.status == GuardianStatus.APPROVED
    outcome = "can now collect" if is_approved else "cannot collect"
    return Alert(
        audience=ChildAudience(guardian.child_id),
        kind=AlertKind.REPLY,
        title="Guardian approved" if is_approved else "Guardian not approved",
        body=f"{guardian.full_name} {outcome} {student_name}. {guardian.note or ''}".strip(),
        deep_link=build_child_link(guardian.child_id, "pickup"),
    )
