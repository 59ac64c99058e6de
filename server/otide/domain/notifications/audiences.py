"""Who an alert is for, and the look-up of those parents' preferences and active sessions."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, null, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import AnyRow, match_any_parameter
from otide.domain.accounts.models import DeviceSession, Parent
from otide.domain.accounts.validity import SESSION_IS_ACTIVE
from otide.domain.notifications.models import AlertPrefs, InboxItem, PushDelivery
from otide.domain.schools.models import Child, ParentChildLink


@dataclass(frozen=True)
class ChildAudience:
    """The parents of one child."""

    child_id: UUID


@dataclass(frozen=True)
class SchoolAudience:
    """The parents of a school, or of one of its classes, each once."""

    school_id: UUID
    class_name: str | None = None

    def build_child_condition(self) -> ColumnElement[bool]:
        is_in_school = Child.school_id == self.school_id
        if self.class_name is None:
            return is_in_school
        return is_in_school & (func.lower(Child.class_name) == func.lower(self.class_name))


@dataclass(frozen=True)
class AccountAudience:
    parent_id: UUID


Audience = ChildAudience | SchoolAudience | AccountAudience

ACTIVE_SESSION_IDS = (
    select(DeviceSession.id)
    .where(DeviceSession.parent_id == Parent.id, SESSION_IS_ACTIVE)
    .correlate(Parent)
)
# FOR KEY SHARE keeps a concurrent sign-out from deleting a session before its outbox row exists.
PUSH_SESSION_IDS = ACTIVE_SESSION_IDS.where(DeviceSession.push_token.is_not(None)).with_for_update(
    read=True, key_share=True
)
RECIPIENT_ROWS = select(
    *AlertPrefs.__table__.columns,
    func.array(ACTIVE_SESSION_IDS.scalar_subquery()).label("session_ids"),
    func.array(PUSH_SESSION_IDS.scalar_subquery()).label("push_session_ids"),
).join_from(Parent, AlertPrefs)
LINKED_RECIPIENT_ROWS = (
    RECIPIENT_ROWS.add_columns(Child.school_id, ParentChildLink.child_id)
    .join(ParentChildLink, ParentChildLink.phone == Parent.phone)
    .join(Child)
)
CHILD_RECIPIENT_ROWS = LINKED_RECIPIENT_ROWS.where(
    match_any_parameter(ParentChildLink.child_id, "child_ids")
)


def build_access_condition(model: type[InboxItem | PushDelivery]) -> ColumnElement[bool]:
    """Match the rows whose child, or else whose school, the outer query's Parent is linked to."""
    is_linked = (
        select(ParentChildLink.child_id)
        .join(Child)
        .where(
            ParentChildLink.phone == Parent.phone,
            Child.school_id == model.school_id,
            or_(model.child_id.is_(None), model.child_id == Child.id),
        )
        .correlate(Parent, model)
        .exists()
    )
    return or_(model.school_id.is_(None), is_linked)


async def find_recipients(
    database: AsyncSession, *, audiences: Collection[Audience], now: datetime
) -> defaultdict[Audience, dict[UUID, AnyRow]]:
    """Return the recipient rows of each audience, by parent id.

    One statement resolves all the child audiences, since a batch of scans has hundreds.
    """
    recipients: defaultdict[Audience, dict[UUID, AnyRow]] = defaultdict(dict)
    child_ids = []
    for audience in audiences:
        match audience:
            case ChildAudience(child_id):
                child_ids.append(child_id)
                continue
            case SchoolAudience():
                statement = LINKED_RECIPIENT_ROWS.where(audience.build_child_condition())
            case AccountAudience(parent_id):
                statement = RECIPIENT_ROWS.add_columns(null().label("school_id")).where(
                    Parent.id == parent_id
                )
        for row in await database.execute(statement, {"now": now}):
            recipients[audience][row.parent_id] = row
    if child_ids:
        rows = await database.execute(CHILD_RECIPIENT_ROWS, {"child_ids": child_ids, "now": now})
        for row in rows:
            recipients[ChildAudience(row.child_id)][row.parent_id] = row
    return recipients
