"""Creation and removal of guardians, by a parent or by the school."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import acquire_advisory_lock
from otide.core.errors import DomainError, ErrorCode
from otide.core.schema import Phone, Schema, ShortText
from otide.domain.guardians.models import Guardian, GuardianStatus
from otide.domain.notifications.audiences import ChildAudience
from otide.domain.notifications.deep_links import build_child_link
from otide.domain.notifications.models import AlertKind
from otide.domain.notifications.service import Alert, notify_parents
from otide.domain.notifications.updates import publish_child_changes
from otide.domain.requests.transitions import flag_early_pickups
from otide.domain.schools.models import Child

CURRENT_STATUSES = [GuardianStatus.PENDING, GuardianStatus.APPROVED]
MAX_CURRENT_GUARDIANS = 20


class NewGuardian(Schema):
    full_name: ShortText
    relation: ShortText
    phone: Phone


async def publish_guardian_change(database: AsyncSession, *, guardian: Guardian) -> None:
    await publish_child_changes(database, child_ids=[guardian.child_id], subresources=["guardians"])


async def lock_guardian(database: AsyncSession, *, guardian_id: UUID) -> Guardian:
    # FOR NO KEY UPDATE does not block the insert of a scan that references the guardian.
    return await database.get_one(Guardian, guardian_id, with_for_update={"key_share": True})


async def add_guardian(database: AsyncSession, *, guardian: Guardian) -> None:
    """Store `guardian`, unless the child already has that person or too many guardians."""
    await acquire_advisory_lock(database, key=f"guardians:{guardian.child_id}")
    result = await database.execute(
        select(Guardian.phone, Guardian.full_name).where(
            Guardian.child_id == guardian.child_id,
            Guardian.status.in_(CURRENT_STATUSES),
        )
    )
    # Two adults of one household may share a phone.
    identities = [(phone, full_name.casefold()) for phone, full_name in result]
    if (guardian.phone, guardian.full_name.casefold()) in identities:
        raise DomainError(
            ErrorCode.GUARDIAN_DUPLICATE,
            "The child has a pending or approved guardian with this fullName and phone",
        )
    if len(identities) >= MAX_CURRENT_GUARDIANS:
        raise DomainError(
            ErrorCode.GUARDIAN_LIMIT_REACHED,
            f"The child has {MAX_CURRENT_GUARDIANS} pending or approved guardians",
        )
    database.add(guardian)
    await database.flush()
    await publish_guardian_change(database, guardian=guardian)


async def remove_guardian(
    database: AsyncSession, *, guardian: Guardian, parent_id: UUID | None, now: datetime
) -> None:
    """Remove the locked `guardian`, for the parent `parent_id` or, with None, for the school."""
    was_current = guardian.status in CURRENT_STATUSES
    guardian.status = GuardianStatus.REMOVED
    guardian.removed_at = guardian.removed_at or now
    await publish_guardian_change(database, guardian=guardian)
    if not was_current:
        return

    child = await database.get_one(Child, guardian.child_id)
    actor = "The school" if parent_id is None else "Another parent"
    alert = Alert(
        audience=ChildAudience(child.id),
        kind=AlertKind.SECURITY,
        title="Guardian removed",
        body=f"{actor} removed {guardian.full_name}, who cannot collect {child.full_name} now.",
        deep_link=build_child_link(child.id, "pickup"),
        excluded_parent_id=parent_id,
    )
    await notify_parents(database, alerts=[alert], now=now)
    await flag_early_pickups(database, removed_guardian_ids=[guardian.id], now=now)
