"""A parent's report of a lost, stolen or damaged card."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import AnyRow
from otide.core.errors import NotFoundError
from otide.domain.accounts.caller import ParentCaller
from otide.domain.cards.models import BlockedReason, Card, CardStatus
from otide.domain.cards.queries import describe_card, get_card_row
from otide.domain.notifications.audiences import ChildAudience
from otide.domain.notifications.deep_links import build_child_link
from otide.domain.notifications.models import AlertKind
from otide.domain.notifications.service import Alert, notify_parents
from otide.domain.notifications.updates import publish_child_changes
from otide.domain.schools.models import Child, ParentChildLink


async def block_card(
    database: AsyncSession,
    *,
    caller: ParentCaller,
    card_id: UUID,
    reason: BlockedReason,
    now: datetime,
) -> AnyRow:
    """Block an active card and tell the other parents. Any other card is returned unchanged."""
    card = await database.scalar(
        select(Card)
        .join(ParentChildLink, ParentChildLink.child_id == Card.child_id)
        .where(Card.id == card_id, ParentChildLink.phone == caller.phone)
        .with_for_update(of=Card)
    )
    if card is None:
        raise NotFoundError("Card", card_id)
    if card.status == CardStatus.ACTIVE:
        child = await database.get_one(Child, card.child_id)
        card.status = CardStatus.BLOCKED
        card.blocked_reason = reason
        card.blocked_at = now
        description = describe_card(
            kind=card.kind, child_name=child.full_name, serial_number=card.serial_number
        )
        alert = Alert(
            audience=ChildAudience(child.id),
            kind=AlertKind.SECURITY,
            title="Card blocked",
            body=(
                f"Another parent reported the {description}, as {reason}. "
                "The school has been asked to issue a new one."
            ),
            deep_link=build_child_link(child.id, "cards"),
            excluded_parent_id=caller.parent_id,
        )
        await notify_parents(database, alerts=[alert], now=now)
        await publish_child_changes(database, child_ids=[child.id])
    return await get_card_row(database, card_id=card_id)
