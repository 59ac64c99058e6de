from datetime import date, datetime
from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from otide.core.clock import get_lagos_date
from otide.core.schema import CalendarDate, Schema
from otide.domain.wallets import service
from otide.domain.wallets.models import DeclineReason
from otide.domain.wallets.purchases import PurchaseItem
from otide.domain.wallets.service import WalletLimits
from otide.http.dependencies import Database, Now
from otide.parent_api.dependencies import Caller

router = APIRouter(tags=["Wallet"])


class WalletResponse(Schema):
    child_id: UUID
    balance_kobo: int
    daily_limit_kobo: int | None
    low_balance_kobo: int | None
    spent_today_kobo: int


class PurchaseResponse(Schema):
    id: UUID
    child_id: UUID
    at: datetime
    items: list[PurchaseItem]
    total_kobo: int
    status: Literal["approved", "declined", "refunded"]
    reason: DeclineReason | None


class TopUpResponse(Schema):
    id: UUID
    at: datetime
    amount_kobo: int


class WalletDayResponse(Schema):
    day: date
    purchases: list[PurchaseResponse]
    top_ups: list[TopUpResponse]
    previous_day: date | None = Field(description="The nearest earlier day with an entry")


@router.get("/children/{child_id}/wallet")
async def get_wallet(
    child_id: UUID, caller: Caller, database: Database, now: Now
) -> WalletResponse:
    """Answer 404 when the child's school has no store."""
    wallet = await service.get_wallet_for_parent(
        database, caller=caller, child_id=child_id, now=now
    )
    return WalletResponse.from_row(wallet)


@router.put("/children/{child_id}/wallet")
async def put_wallet(
    child_id: UUID, body: WalletLimits, caller: Caller, database: Database, now: Now
) -> WalletResponse:
    wallet = await service.update_wallet_limits(
        database, caller=caller, child_id=child_id, limits=body, now=now
    )
    return WalletResponse.from_row(wallet)


@router.get("/children/{child_id}/purchases")
async def get_purchases(
    child_id: UUID, caller: Caller, database: Database, now: Now, day: CalendarDate | None = None
) -> WalletDayResponse:
    """List the purchases and top-ups of one Lagos date (default today), newest first."""
    wallet_day = await service.get_wallet_day(
        database, caller=caller, child_id=child_id, day=day or get_lagos_date(now)
    )
    return WalletDayResponse.from_row(wallet_day)
