"""Card rows as API clients see them."""

from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import AnyRow
from otide.domain.cards.models import Card, CardStatus
from otide.domain.guardians.models import Guardian, GuardianStatus

SERIAL_SUFFIX_LENGTH = 4

CARD_ROWS = select(
    Card.id,
    Card.child_id,
    Card.guardian_id,
    Card.kind,
    Card.status,
    Card.serial_number,
    func.right(Card.serial_number, SERIAL_SUFFIX_LENGTH).label("serial_suffix"),
    Card.issued_at,
    Card.blocked_reason,
    Card.blocked_at,
    Guardian.full_name.label("holder_name"),
).outerjoin_from(Card, Guardian)

# The cards that are in use, or blocked and awaiting a replacement.
CURRENT_CARD_ROWS = CARD_ROWS.where(
    Card.status != CardStatus.REPLACED,
    or_(Card.guardian_id.is_(None), Guardian.status == GuardianStatus.APPROVED),
).order_by(Card.kind, Card.issued_at, Card.serial_number)


async def get_card_row(database: AsyncSession, *, card_id: UUID) -> AnyRow:
    return (await database.execute(CARD_ROWS.where(Card.id == card_id))).one()
