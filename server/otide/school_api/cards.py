from datetime import datetime
from uuid import UUID

from fastapi import APIRouter

from otide.core.pagination import Cursor
from otide.core.schema import Schema
from otide.domain.cards.issuing import NewCard, issue_card
from otide.domain.cards.models import BlockedReason, CardKind, CardStatus
from otide.domain.cards.queries import list_school_cards
from otide.domain.cards.usability import list_denied_serial_numbers
from otide.http.dependencies import Database, Now
from otide.school_api.dependencies import CallingSchool

router = APIRouter(tags=["Cards"])


class CardResponse(Schema):
    id: UUID
    child_id: UUID
    guardian_id: UUID | None
    kind: CardKind
    serial_number: str
    status: CardStatus
    issued_at: datetime
    blocked_reason: BlockedReason | None
    blocked_at: datetime | None


class CardPageResponse(Schema):
    items: list[CardResponse]
    next_cursor: str | None


@router.get("/cards")
async def get_cards(
    school: CallingSchool,
    database: Database,
    status: CardStatus | None = None,
    cursor: Cursor | None = None,
) -> CardPageResponse:
    """List the cards, newest first. `status=blocked` gives those that await a replacement."""
    page = await list_school_cards(database, school=school, status=status, cursor=cursor)
    return CardPageResponse.from_row(page)


@router.post("/cards", status_code=201)
async def post_card(
    body: NewCard, school: CallingSchool, database: Database, now: Now
) -> CardResponse:
    """Issue a card. With `replacesCardId`, the old card stops and the parents are told."""
    card = await issue_card(database, school=school, new_card=body, now=now)
    return CardResponse.from_row(card)


@router.get("/card-denylist")
async def get_card_denylist(school: CallingSchool, database: Database) -> list[str]:
    """List the serial numbers that an offline gate must refuse."""
    return await list_denied_serial_numbers(database, school=school)
