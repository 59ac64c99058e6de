"""Look-ups that start from the caller's scope. A child outside it is reported as not found."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import AnyRow
from otide.core.errors import NotFoundError
from otide.domain.accounts.caller import ParentCaller
from otide.domain.schools.models import Child, ParentChildLink, School

CHILD_FOR_PARENT = (
    select(Child.school_id, School.has_store, School.has_pickup_cards)
    .join_from(ParentChildLink, Child)
    .join(School)
    .where(Child.id == bindparam("child_id"), ParentChildLink.phone == bindparam("phone"))
)


async def get_child_for_parent(
    database: AsyncSession, *, caller: ParentCaller, child_id: UUID
) -> AnyRow:
    """Return the `school_id`, `has_store` and `has_pickup_cards` of the caller's child."""
    result = await database.execute(CHILD_FOR_PARENT, {"child_id": child_id, "phone": caller.phone})
    child = result.first()
    if child is None:
        raise NotFoundError("Child", child_id)
    return child


async def get_child_for_school(database: AsyncSession, *, school: School, child_id: UUID) -> Child:
    """Return a student of `school`, withdrawn or not."""
    child = await database.get(Child, child_id)
    if child is None or child.school_id != school.id:
        raise NotFoundError("Student", child_id)
    return child
