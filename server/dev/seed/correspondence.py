"""Requests in each status, and an inbox with each category."""

from datetime import date, datetime, time, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.history import SATURDAY
from otide.core.clock import get_lagos_date, get_lagos_instant
from otide.domain.accounts.models import Parent
from otide.domain.guardians.models import Guardian
from otide.domain.notifications.audiences import (
    AccountAudience,
    ChildAudience,
    SchoolAudience,
)
from otide.domain.notifications.deep_links import (
    SESSIONS_LINK,
    build_child_link,
    build_request_link,
)
from otide.domain.notifications.models import AlertKind, InboxItem
from otide.domain.notifications.service import Alert, notify_parents
from otide.domain.requests.models import ParentRequest, RequestStatus, RequestType
from otide.domain.schools.models import Child

APPROVAL_REPLY = "Thank you for letting us know. Please sign in at the office when you arrive."


def get_weekday(now: datetime, day_offset: int) -> date:
    """Return the day `day_offset` days from today, moved away from today to skip a weekend."""
    day = get_lagos_date(now) + timedelta(days=day_offset)
    while day.weekday() >= SATURDAY:
        day += timedelta(days=1 if day_offset > 0 else -1)
    return day


def get_office_time(now: datetime, day_offset: int) -> datetime:
    return get_lagos_instant(get_weekday(now, day_offset), time(11, abs(day_offset * 7) % 60))


async def add_requests(
    database: AsyncSession, *, child: Child, parent: Parent, guardian: Guardian, now: datetime
) -> ParentRequest:
    """Return the approved late arrival, which the inbox links to."""

    def add_request(day_offset: int, sent_day_offset: int, **columns: object) -> ParentRequest:
        request = ParentRequest(
            school_id=child.school_id,
            child_id=child.id,
            parent_id=parent.id,
            date=get_weekday(now, day_offset),
            created_at=get_office_time(now, sent_day_offset) - timedelta(hours=2),
            **columns,
        )
        if request.reply is not None:
            request.replied_at = get_office_time(now, sent_day_offset)
        if request.status == RequestStatus.CANCELLED:
            request.cancelled_at = get_office_time(now, sent_day_offset)
        database.add(request)
        return request

    add_request(
        -50,
        -53,
        type=RequestType.ABSENCE,
        reason="Travelling to Enugu for a family wedding.",
        status=RequestStatus.CANCELLED,
    )
    add_request(
        -31,
        -34,
        type=RequestType.EARLY_PICKUP,
        time=time(11),
        guardian_id=guardian.id,
        reason="Choir rehearsal at church.",
        status=RequestStatus.DECLINED,
        reply="The mathematics test runs until noon. She can leave at 12:15 PM.",
    )
    add_request(
        -6,
        -6,
        type=RequestType.ABSENCE,
        reason="She has a fever and is seeing the doctor.",
        status=RequestStatus.APPROVED,
        reply="We wish her a quick recovery.",
    )
    add_request(
        1,
        -1,
        type=RequestType.EARLY_PICKUP,
        time=time(12, 30),
        guardian_id=guardian.id,
        reason="Dental appointment in Ikeja at 1:30 PM.",
    )
    late_arrival = add_request(
        4,
        -1,
        type=RequestType.LATE_ARRIVAL,
        time=time(9, 30),
        reason="Passport photo capture first thing in the morning.",
        status=RequestStatus.APPROVED,
        reply=APPROVAL_REPLY,
    )
    await database.flush()
    return late_arrival


async def add_inbox_items(
    database: AsyncSession,
    *,
    parent: Parent,
    child: Child,
    sibling: Child,
    request: ParentRequest,
    now: datetime,
) -> None:
    alerts_by_day_offset = {
        -9: Alert(
            audience=SchoolAudience(child.school_id),
            kind=AlertKind.ANNOUNCEMENT,
            title="New gate hours",
            body=(
                "Gates now open at 7:00 AM and close at 8:00 AM.\n\nStudents who come later "
                "should sign in at the office with their card. Thank you for helping us start "
                "assembly on time."
            ),
        ),
        -5: Alert(
            audience=AccountAudience(parent.id),
            kind=AlertKind.SECURITY,
            title="New sign-in",
            body="TECNO Spark 20 signed in to your account.",
            deep_link=SESSIONS_LINK,
        ),
        -4: Alert(
            audience=ChildAudience(child.id),
            kind=AlertKind.WALLET,
            title="Wallet topped up",
            body=f"₦5,000.00 was added for {child.full_name}.",
            deep_link=build_child_link(child.id, "wallet"),
        ),
        -2: Alert(
            audience=SchoolAudience(sibling.school_id),
            kind=AlertKind.ANNOUNCEMENT,
            title="Inter-house sports",
            body="Pupils should come in their house colours next Friday, with a water bottle.",
        ),
        -1: Alert(
            audience=ChildAudience(child.id),
            kind=AlertKind.REPLY,
            title="Late arrival approved",
            body=APPROVAL_REPLY,
            deep_link=build_request_link(child_id=child.id, request_id=request.id),
        ),
    }
    for day_offset, alert in alerts_by_day_offset.items():
        await notify_parents(database, alerts=[alert], now=get_office_time(now, day_offset))
    await database.execute(
        update(InboxItem).where(InboxItem.at <= get_office_time(now, -4)).values(read=True)
    )
