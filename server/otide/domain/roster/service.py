"""Enrolment and withdrawal of students."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import acquire_advisory_lock, insert_rows, match_any, select_json_array
from otide.core.pagination import SCHOOL_PAGE_SIZE, Page, PagedQuery
from otide.domain.notifications.updates import publish_child_changes
from otide.domain.roster.parents import sync_parents
from otide.domain.roster.records import StudentRecord
from otide.domain.schools.models import Child, ParentChildLink, School
from otide.domain.schools.scope import get_child_for_school
from otide.domain.wallets.models import Wallet

STUDENT_ROWS = select(
    *Child.__table__.columns,
    select_json_array(
        select(ParentChildLink)
        .where(ParentChildLink.child_id == Child.id)
        .order_by(ParentChildLink.parent_index)
        .correlate(Child)
    ).label("parents"),
)
STUDENT_PAGES = PagedQuery(
    STUDENT_ROWS.where(Child.school_id == bindparam("school_id"), Child.withdrawn_at.is_(None)),
    instant_column=Child.created_at,
    id_column=Child.id,
    page_size=SCHOOL_PAGE_SIZE,
)


@dataclass(frozen=True)
class RosterResult:
    # In the order of the submitted records.
    children: list[Child]
    created_count: int
    updated_count: int


async def lock_roster(database: AsyncSession, *, school: School) -> None:
    """Serialise changes to the students and cards of `school`."""
    await acquire_advisory_lock(database, key=f"roster:{school.id}")


async def upsert_students(
    database: AsyncSession, *, school: School, records: Sequence[StudentRecord], now: datetime
) -> RosterResult:
    """Create or update the students in `records`, whose student numbers must be distinct.

    A withdrawn student is enrolled again.
    """
    await lock_roster(database, school=school)
    stored_children = await database.scalars(
        select(Child).where(
            Child.school_id == school.id,
            match_any(Child.student_number, (record.student_number for record in records)),
        )
    )
    children_by_number = {child.student_number: child for child in stored_children}

    children: list[Child] = []
    created_ids: set[UUID] = set()
    changed_ids: set[UUID] = set()
    for record in records:
        child = children_by_number.get(record.student_number)
        if child is None:
            child = Child(id=uuid4(), school_id=school.id, created_at=now)
            database.add(child)
            created_ids.add(child.id)
        child.withdrawn_at = None
        for name, value in record.model_dump(exclude_unset=True, exclude={"parents"}).items():
            setattr(child, name, value)
        if database.is_modified(child):
            changed_ids.add(child.id)
        children.append(child)
    await database.flush()

    await insert_rows(
        database, model=Wallet, rows=[{"child_id": child_id} for child_id in created_ids]
    )
    parents_by_child_id = {
        child.id: record.get_parents_by_index()
        for child, record in zip(children, records, strict=True)
    }
    changed_ids |= await sync_parents(database, parents_by_child_id=parents_by_child_id, now=now)
    await publish_child_changes(database, child_ids=changed_ids, subresources=["guardians"])
    return RosterResult(
        children=children,
        created_count=len(created_ids),
        updated_count=len(changed_ids - created_ids),
    )


async def list_students(database: AsyncSession, *, school: School, cursor: str | None) -> Page:
    return await STUDENT_PAGES.fetch_page(database, cursor=cursor, school_id=school.id)


async def withdraw_student(
    database: AsyncSession, *, school: School, child_id: UUID, now: datetime
) -> None:
    """Keep the student's records, stop their cards and remove their parents' access."""
    await lock_roster(database, school=school)
    child = await get_child_for_school(database, school=school, child_id=child_id)
    child.withdrawn_at = child.withdrawn_at or now
    await sync_parents(database, parents_by_child_id={child.id: {}}, now=now)
