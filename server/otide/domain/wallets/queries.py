"""Wallets as parents see them. The statements take `day_start` and `day_end` bind parameters."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from otide.core.clock import get_day_bounds, get_lagos_date
from otide.core.database import AnyRow
from otide.domain.wallets.models import LedgerEntry, LedgerEntryKind, Wallet

Refund = aliased(LedgerEntry)

IS_REFUNDED = exists().where(Refund.purchase_id == LedgerEntry.id)
SPENT_TODAY_KOBO = (
    select(func.coalesce(func.sum(LedgerEntry.amount_kobo), 0).cast(BigInteger))
    .where(
        LedgerEntry.child_id == Wallet.child_id,
        LedgerEntry.kind == LedgerEntryKind.PURCHASE,
        LedgerEntry.at >= bindparam("day_start"),
        LedgerEntry.at < bindparam("day_end"),
        ~IS_REFUNDED,
    )
    .scalar_subquery()
)
WALLET_ROWS = select(
    Wallet.child_id,
    Wallet.balance_kobo,
    Wallet.daily_limit_kobo,
    Wallet.low_balance_kobo,
    SPENT_TODAY_KOBO.label("spent_today_kobo"),
)
WALLET_ROW = WALLET_ROWS.where(Wallet.child_id == bindparam("child_id"))


async def get_wallet_row(database: AsyncSession, *, child_id: UUID, now: datetime) -> AnyRow:
    parameters = {"child_id": child_id, **get_day_bounds(get_lagos_date(now))}
    return (await database.execute(WALLET_ROW, parameters)).one()
