"""Wallets as parents see them. The statements take `day_start` and `day_end` bind parameters."""

from sqlalchemy import BigInteger, bindparam, exists, func, select
from sqlalchemy.orm import aliased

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
