"""Decides whether the gate and the store accept a card, and reports refused attempts."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.clock import format_day, format_lagos_time, get_lagos_date
from otide.core.database import match_any, match_any_parameter
from otide.domain.cards.models import Card, CardKind
from otide.domain.cards.queries import describe_card
from otide.domain.guardians.models import Guardian, GuardianStatus
from otide.domain.notifications.audiences import ChildAudience
from otide.domain.notifications.deep_links import build_child_link
from otide.domain.notifications.models import AlertKind
from otide.domain.notifications.service import Alert, notify_parents
from otide.domain.schools.models import Child, School

MISUSE_ALERT_INTERVAL = timedelta(hours=1)

# LEAST ignores NULLs, so it is NULL only for a card that still works.
UNUSABLE_SINCE = func.least(
    Card.blocked_at, Card.replaced_at, Guardian.removed_at, Child.withdrawn_at
)
PRESENTED_CARD_ROWS = (
    select(
        Card.id,
        Card.kind,
        Card.serial_number,
        Card.child_id,
        Child.full_name.label("child_name"),
        Card.guardian_id,
        UNUSABLE_SINCE.label("unusable_since"),
    )
    .join_from(Card, Child)
    .outerjoin(Guardian, Guardian.id == Card.guardian_id)
)
CARDS_BY_SERIAL_NUMBER = PRESENTED_CARD_ROWS.where(
    Card.school_id == bindparam("school_id"),
    match_any_parameter(Card.serial_number, "serial_numbers"),
)


@dataclass(frozen=True)
class PresentedCard:
    id: UUID
    kind: CardKind
    serial_number: str
    child_id: UUID
    child_name: str
    guardian_id: UUID | None
    unusable_since: datetime | None

    def is_blocked_at(self, instant: datetime) -> bool:
        return self.unusable_since is not None and self.unusable_since <= instant


@dataclass(frozen=True)
class CardMisuse:
    """A refused attempt to use a blocked card."""

    card: PresentedCard
    location: Literal["gate", "store"]
    at: datetime


async def find_presented_cards(
    database: AsyncSession, *, school: School, serial_numbers: Collection[str]
) -> dict[str, PresentedCard]:
    """Return the cards of `school` by serial number. Unknown numbers are absent."""
    if not serial_numbers:
        return {}
    rows = await database.execute(
        CARDS_BY_SERIAL_NUMBER, {"school_id": school.id, "serial_numbers": list(serial_numbers)}
    )
    return {row.serial_number: PresentedCard(*row) for row in rows}


async def list_denied_serial_numbers(database: AsyncSession, *, school: School) -> list[str]:
    """List the cards that an offline gate must refuse, unapproved guardians' cards included."""
    serial_numbers = await database.scalars(
        PRESENTED_CARD_ROWS.with_only_columns(Card.serial_number)
        .where(
            Card.school_id == school.id,
            or_(UNUSABLE_SINCE.is_not(None), Guardian.status != GuardianStatus.APPROVED),
        )
        .order_by(Card.serial_number)
    )
    return list(serial_numbers)


async def report_card_misuses(
    database: AsyncSession, *, misuses: Sequence[CardMisuse], now: datetime
) -> None:
    """Send the parents a security alert, at most once per card per MISUSE_ALERT_INTERVAL."""
    if not misuses:
        return
    latest_misuses = {
        misuse.card.id: misuse for misuse in sorted(misuses, key=lambda misuse: misuse.at)
    }
    due_card_ids = await database.scalars(
        update(Card)
        .where(
            match_any(Card.id, latest_misuses),
            or_(
                Card.misuse_alerted_at.is_(None),
                Card.misuse_alerted_at <= now - MISUSE_ALERT_INTERVAL,
            ),
        )
        .values(misuse_alerted_at=now)
        .returning(Card.id)
    )
    alerts = [_build_misuse_alert(latest_misuses[card_id]) for card_id in due_card_ids]
    await notify_parents(database, alerts=alerts, now=now)


def _build_misuse_alert(misuse: CardMisuse) -> Alert:
    card = misuse.card
    description = describe_card(
        kind=card.kind, child_name=card.child_name, serial_number=card.serial_number
    )
    return Alert(
        audience=ChildAudience(card.child_id),
        kind=AlertKind.SECURITY,
        title="Someone tried a blocked card",
        body=(
            f"The blocked {description}, was tried at the school "
            f"{misuse.location} at {format_lagos_time(misuse.at)} on "
            f"{format_day(get_lagos_date(misuse.at))}."
        ),
        deep_link=build_child_link(card.child_id, "cards"),
    )
