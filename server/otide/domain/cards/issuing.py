"""The school's issue of new and replacement cards."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import AnyRow
from otide.core.errors import DomainError, ErrorCode, NotFoundError, ValidationFailedError
from otide.core.schema import Identifier, Schema
from otide.domain.cards.models import Card, CardKind, CardStatus
from otide.domain.cards.queries import describe_card, get_card_row
from otide.domain.guardians.models import Guardian
from otide.domain.notifications.audiences import ChildAudience
from otide.domain.notifications.deep_links import build_child_link
from otide.domain.notifications.models import AlertKind
from otide.domain.notifications.service import Alert, notify_parents
from otide.domain.notifications.updates import publish_child_changes
from otide.domain.roster.service import lock_roster
from otide.domain.schools.models import Child, School
from otide.domain.schools.scope import get_child_for_school


class NewCard(Schema):
    child_id: UUID
    kind: CardKind
    serial_number: Identifier
    guardian_id: UUID | None = None
    replaces_card_id: UUID | None = None


async def issue_card(
    database: AsyncSession, *, school: School, new_card: NewCard, now: datetime
) -> AnyRow:
    """Issue `new_card`. A retry returns the card that the first call issued."""
    await lock_roster(database, school=school)
    child = await get_child_for_school(database, school=school, child_id=new_card.child_id)
    await _check_holder(database, new_card=new_card)

    stored_card = await database.scalar(
        select(Card).where(
            Card.school_id == school.id, Card.serial_number == new_card.serial_number
        )
    )
    if stored_card is not None:
        if stored_card.status != CardStatus.ACTIVE or not _has_same_holder(stored_card, new_card):
            raise DomainError(
                ErrorCode.SERIAL_NUMBER_IN_USE,
                f"serialNumber {new_card.serial_number} belongs to card {stored_card.id}",
            )
        return await get_card_row(database, card_id=stored_card.id)

    card = Card(
        school_id=school.id, issued_at=now, **new_card.model_dump(exclude={"replaces_card_id"})
    )
    database.add(card)
    if new_card.replaces_card_id is not None:
        await _mark_replaced(database, new_card=new_card, now=now)
        await notify_parents(database, alerts=[_build_replacement_alert(child, card)], now=now)
    await database.flush()
    await publish_child_changes(database, child_ids=[child.id])
    return await get_card_row(database, card_id=card.id)


def _has_same_holder(card: Card, new_card: NewCard) -> bool:
    return card.child_id == new_card.child_id and card.guardian_id == new_card.guardian_id


async def _check_holder(database: AsyncSession, *, new_card: NewCard) -> None:
    if (new_card.kind == CardKind.PICKUP) != (new_card.guardian_id is not None):
        raise ValidationFailedError({"guardianId": "must be set if and only if kind is pickup"})
    if new_card.guardian_id is not None:
        guardian = await database.get(Guardian, new_card.guardian_id)
        if guardian is None or guardian.child_id != new_card.child_id:
            raise NotFoundError("Guardian", new_card.guardian_id)


async def _mark_replaced(database: AsyncSession, *, new_card: NewCard, now: datetime) -> None:
    old_card = await database.get(Card, new_card.replaces_card_id, with_for_update=True)
    if old_card is None or not _has_same_holder(old_card, new_card):
        raise NotFoundError("The holder's card", new_card.replaces_card_id)
    if old_card.status == CardStatus.REPLACED:
        raise DomainError(
            ErrorCode.CARD_ALREADY_REPLACED, f"Card {old_card.id} already has a replacement"
        )
    old_card.status = CardStatus.REPLACED
    old_card.replaced_at = now


def _build_replacement_alert(child: Child, card: Card) -> Alert:
    description = describe_card(
        kind=card.kind, child_name=child.full_name, serial_number=card.serial_number
    )
    return Alert(
        audience=ChildAudience(child.id),
        kind=AlertKind.SECURITY,
        title="New card issued",
        body=f"The school has issued a new {description}. The old card no longer works.",
        deep_link=build_child_link(child.id, "cards"),
    )
