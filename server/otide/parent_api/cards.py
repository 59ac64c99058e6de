from datetime import datetime
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from otide.core.schema import Schema
from otide.domain.cards.blocking import block_card
from otide.domain.cards.models import BlockedReason, CardKind, CardStatus
from otide.http.dependencies import Database, Now
from otide.parent_api.dependencies import Caller

router = APIRouter(tags=["Cards"])


class BlockCardBody(Schema):
    reason: BlockedReason


class CardResponse(Schema):
    id: UUID
    child_id: UUID
    kind: CardKind
    status: CardStatus
    serial_suffix: str
    holder_name: str | None = Field(description="The guardian who holds a pickup card")
    blocked_reason: BlockedReason | None
    blocked_at: datetime | None


@router.post("/cards/{card_id}/block")
async def post_card_block(
    card_id: UUID, body: BlockCardBody, caller: Caller, database: Database, now: Now
) -> CardResponse:
    """Block a card at the gate and the store. Repeating it changes nothing."""
    card = await block_card(database, caller=caller, card_id=card_id, reason=body.reason, now=now)
    return CardResponse.from_row(card)
