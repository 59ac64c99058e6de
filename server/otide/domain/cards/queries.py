"""Card rows as API clients see them."""

from uuid import UUID

from sqlalchemy import bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import AnyRow
from otide.core.pagination import SCHOOL_PAGE_SIZE, Page, PagedQuery
from otide.domain.cards.models import Card, CardKind, CardStatus
from otide.domain.guardians.models import Guardian, GuardianStatus
from otide.domain.schools.models import School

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


SCHOOL_CARD_PAGES = PagedQuery(
    CARD_ROWS.where(Card.school_id == bindparam("school_id")),
    instant_column=Card.issued_at,
    id_column=Card.id,
    page_size=SCHOOL_PAGE_SIZE,
)


async def list_school_cards(
    database: AsyncSession, *, school: School, status: CardStatus | None, cursor: str | None
) -> Page:
    query = SCHOOL_CARD_PAGES.filter_by_value(Card.status, status)
    return await query.fetch_page(database, cursor=cursor, school_id=school.id)


async def get_card_row(database: AsyncSession, *, card_id: UUID) -> AnyRow:
    return (await database.execute(CARD_ROWS.where(Card.id == card_id))).one()


def describe_card(*, kind: CardKind, child_name: str, serial_number: str) -> str:
    """Name a card in an alert, with only the end of its serial number."""
    return f"{kind} card for {child_name}, ending {serial_number[-SERIAL_SUFFIX_LENGTH:]}"
