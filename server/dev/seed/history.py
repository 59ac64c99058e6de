"""Attendance and store history. Each run continues from where the stored history ends."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.clock import get_lagos_date, get_lagos_instant
from otide.domain.attendance.models import AttendanceEvent, EventType
from otide.domain.guardians.models import Guardian, GuardianStatus
from otide.domain.requests.models import ParentRequest, RequestStatus, RequestType
from otide.domain.schools.models import Child
from otide.domain.wallets.models import LedgerEntry, LedgerEntryKind, Wallet

HISTORY_LENGTH = timedelta(days=397)
SATURDAY = 5
TOP_UP_KOBO = 500_000
SNACKS = [("Bottled water", 2, 30_000), ("Chin chin", 1, 25_000), ("Zobo drink", 1, 20_000)]
MEALS = [("Meat pie", 1, 55_000), ("Jollof rice and chicken", 1, 120_000), ("Moi moi", 2, 60_000)]
STORE_VISITS = [(time(10, 5), SNACKS), (time(12, 25), MEALS)]


def is_school_day(child: Child, day: date) -> bool:
    """Secondary classes also have lessons on Saturdays."""
    last_weekday = SATURDAY if child.class_name.startswith("JSS") else SATURDAY - 1
    return day.weekday() <= last_weekday


async def extend_attendance(database: AsyncSession, *, child: Child, until: datetime) -> None:
    latest = await database.scalar(
        select(func.max(AttendanceEvent.at)).where(AttendanceEvent.child_id == child.id)
    )
    start = latest or until - HISTORY_LENGTH
    guardians = list(
        await database.scalars(
            select(Guardian)
            .where(Guardian.child_id == child.id, Guardian.status == GuardianStatus.APPROVED)
            .order_by(Guardian.full_name)
        )
    )
    for day in await _list_attended_days(database, child=child, start=start, end=until):
        events = _generate_events(child, day, guardians)
        database.add_all(event for event in events if start < event.at <= until)


async def extend_ledger(database: AsyncSession, *, child: Child, until: datetime) -> None:
    latest = await database.scalar(
        select(func.max(LedgerEntry.at)).where(LedgerEntry.child_id == child.id)
    )
    start = latest or until - HISTORY_LENGTH
    wallet = await database.get_one(Wallet, child.id)
    for day in await _list_attended_days(database, child=child, start=start, end=until):
        for purchase in _generate_purchases(child, day):
            if not start < purchase.at <= until:
                continue
            if wallet.balance_kobo < purchase.amount_kobo + TOP_UP_KOBO // 5:
                top_up_time = purchase.at - timedelta(minutes=3)
                database.add(_build_entry(child, LedgerEntryKind.TOP_UP, TOP_UP_KOBO, top_up_time))
                wallet.balance_kobo += TOP_UP_KOBO
            database.add(purchase)
            wallet.balance_kobo -= purchase.amount_kobo


async def _list_attended_days(
    database: AsyncSession, *, child: Child, start: datetime, end: datetime
) -> list[date]:
    absent_days = set(
        await database.scalars(
            select(ParentRequest.date).where(
                ParentRequest.child_id == child.id,
                ParentRequest.type == RequestType.ABSENCE,
                ParentRequest.status == RequestStatus.APPROVED,
            )
        )
    )
    first_day = get_lagos_date(start)
    day_count = (get_lagos_date(end) - first_day).days + 1
    days = (first_day + timedelta(days=offset) for offset in range(day_count))
    return [day for day in days if is_school_day(child, day) and day not in absent_days]


def _generate_events(
    child: Child, day: date, guardians: list[Guardian]
) -> Iterator[AttendanceEvent]:
    random = Random(f"events:{child.student_number}:{day}")
    morning = get_lagos_instant(day, time(7, 20)) + timedelta(minutes=random.randrange(30))
    afternoon = get_lagos_instant(day, time(14, 0)) + timedelta(minutes=random.randrange(75))
    for event_type, at, guardian in [
        (EventType.DROPOFF, morning, random.choice(guardians)),
        (EventType.ARRIVAL, morning + timedelta(minutes=2), None),
        (EventType.DEPARTURE, afternoon, None),
        (EventType.PICKUP, afternoon + timedelta(minutes=3), random.choice(guardians)),
    ]:
        is_unaccompanied = child.class_name.startswith("JSS") and random.random() < 0.4
        if guardian is not None and is_unaccompanied:
            continue
        yield AttendanceEvent(
            school_id=child.school_id,
            external_id=str(uuid4()),
            child_id=child.id,
            type=event_type,
            at=at,
            guardian_id=guardian and guardian.id,
            adult_name=guardian and guardian.full_name,
            adult_relation=guardian and guardian.relation,
        )


def _generate_purchases(child: Child, day: date) -> Iterator[LedgerEntry]:
    random = Random(f"purchases:{child.student_number}:{day}")
    for opening_time, menu in STORE_VISITS:
        name, quantity, amount_kobo = random.choice(menu)
        at = get_lagos_instant(day, opening_time) + timedelta(minutes=random.randrange(20))
        purchase = _build_entry(child, LedgerEntryKind.PURCHASE, amount_kobo, at)
        purchase.items = [{"name": name, "qty": quantity, "amount_kobo": amount_kobo}]
        yield purchase


def _build_entry(
    child: Child, kind: LedgerEntryKind, amount_kobo: int, at: datetime
) -> LedgerEntry:
    return LedgerEntry(
        school_id=child.school_id,
        external_id=str(uuid4()),
        child_id=child.id,
        kind=kind,
        amount_kobo=amount_kobo,
        at=at,
    )
