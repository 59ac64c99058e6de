"""A parent's children with everything that the Today screen shows, in one statement."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import AnyRow, select_json_array, select_json_object
from otide.domain.accounts.caller import ParentCaller
from otide.domain.attendance.missed_arrivals import (
    HAS_APPROVED_ABSENCE,
    MISSED_DEADLINE,
    get_deadline_parameters,
)
from otide.domain.attendance.models import AttendanceEvent
from otide.domain.attendance.queries import EVENT_ROWS
from otide.domain.cards.models import Card
from otide.domain.cards.queries import CURRENT_CARD_ROWS
from otide.domain.requests.models import ParentRequest
from otide.domain.requests.queries import OPEN_REQUEST_ROWS
from otide.domain.schools.models import Child, ParentChildLink, School
from otide.domain.wallets.models import Wallet
from otide.domain.wallets.queries import WALLET_ROWS

CHILD_SCHOOL = select(
    School.id, School.name, School.email, School.phone, School.has_store, School.has_pickup_cards
)
CHILD_WALLET = WALLET_ROWS.where(Wallet.child_id == Child.id, School.has_store)
CHILD_CARDS = CURRENT_CARD_ROWS.where(Card.child_id == Child.id)
CHILD_EVENTS = EVENT_ROWS.where(AttendanceEvent.child_id == Child.id)
CHILD_REQUESTS = OPEN_REQUEST_ROWS.where(ParentRequest.child_id == Child.id)

CHILD_OVERVIEW_ROWS = (
    select(
        Child.id,
        Child.school_id,
        Child.full_name,
        Child.class_name,
        Child.student_number,
        Child.dob,
        Child.blood_group,
        Child.allergies,
        Child.fee_status,
        Child.extra_fields,
        HAS_APPROVED_ABSENCE.label("has_approved_absence"),
        MISSED_DEADLINE.label("missed_arrival_deadline"),
        select_json_object(CHILD_SCHOOL.correlate(School)).label("school"),
        select_json_object(CHILD_WALLET.correlate(Child, School)).label("wallet"),
        select_json_array(CHILD_CARDS.correlate(Child)).label("cards"),
        select_json_array(CHILD_EVENTS.correlate(Child)).label("today_events"),
        select_json_array(CHILD_REQUESTS.correlate(Child)).label("open_requests"),
    )
    .join_from(ParentChildLink, Child)
    .join(School)
    .where(ParentChildLink.phone == bindparam("phone"))
    .order_by(Child.dob, Child.full_name, Child.id)
)


async def list_child_overviews(
    database: AsyncSession, *, caller: ParentCaller, now: datetime
) -> Sequence[AnyRow]:
    """Return the caller's children, oldest first."""
    parameters = {"phone": caller.phone, **get_deadline_parameters(now)}
    return (await database.execute(CHILD_OVERVIEW_ROWS, parameters)).all()
