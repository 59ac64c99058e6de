"""SQL conditions that decide whether a session may read data and receive alerts."""

from datetime import timedelta

from sqlalchemy import (
    DateTime,
    ScalarSelect,
    SQLColumnExpression,
    and_,
    bindparam,
    case,
    func,
    or_,
    select,
)
from sqlalchemy.orm import aliased

from otide.domain.accounts.models import DeviceSession, Parent
from otide.domain.schools.models import Child, ParentChildLink

SESSION_IDLE_TIMEOUT = timedelta(days=180)


def select_agreed_email(phone: SQLColumnExpression[str]) -> ScalarSelect[str | None]:
    """Select the one email address that every school holding `phone` has for it, or NULL.

    Without agreement, an address entered by one school would open another school's children.
    """
    link = aliased(ParentChildLink)
    child = aliased(Child)
    school_count = func.count(child.school_id.distinct())
    is_agreed = and_(
        func.count(link.email.distinct()) == 1,
        school_count.filter(link.email.is_not(None)) == school_count,
    )
    return (
        select(case((is_agreed, func.min(link.email))))
        .join_from(link, child)
        .where(link.phone == phone)
        .correlate(Parent)
        .scalar_subquery()
    )


# Both conditions need Parent in the FROM clause, and the `now` bind parameter.
SESSION_IS_UNEXPIRED = and_(
    DeviceSession.last_active_at + SESSION_IDLE_TIMEOUT
    > bindparam("now", type_=DateTime(timezone=True)),
    or_(
        DeviceSession.sign_in_email.is_(None),
        DeviceSession.sign_in_email.is_not_distinct_from(select_agreed_email(Parent.phone)),
    ),
)
SESSION_IS_ACTIVE = and_(~DeviceSession.revoked, SESSION_IS_UNEXPIRED)
