from datetime import datetime
from uuid import UUID

from pydantic import Field

from otide.core.schema import Schema
from otide.domain.cards.models import BlockedReason, CardKind, CardStatus


class CardResponse(Schema):
    id: UUID
    child_id: UUID
    kind: CardKind
    status: CardStatus
    serial_suffix: str
    holder_name: str | None = Field(description="The guardian who holds a pickup card")
    blocked_reason: BlockedReason | None
    blocked_at: datetime | None
