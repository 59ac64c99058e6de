"""The parent's side of a wallet."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import bindparam, case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.clock import get_day_bounds, get_lagos_date
from otide.core.database import AnyRow
from otide.core.errors import NotFoundError
from otide.core.schema import Schema
from otide.domain.accounts.caller import ParentCaller
from otide.domain.notifications.updates import publish_child_changes
from otide.domain.schools.scope import get_child_for_parent
from otide.domain.wallets.models import (
    MAX_AMOUNT_KOBO,
    MAX_DAILY_LIMIT_KOBO,
    LedgerEntry,
    LedgerEntryKind,
    Wallet,
)
from otide.domain.wallets.queries import IS_REFUNDED, get_wallet_row

# A refund is listed as the status of its purchase, not as an entry of its own.
IS_LISTED = (LedgerEntry.child_id == bindparam("child_id")) & (
    LedgerEntry.kind != LedgerEntryKind.REFUND
)
PURCHASE_STATUS = case(
    (LedgerEntry.kind == LedgerEntryKind.DECLINE, "declined"),
    (IS_REFUNDED, "refunded"),
    else_="approved",
)
DAY_ENTRY_ROWS = (
    select(
        LedgerEntry.id,
        LedgerEntry.child_id,
        LedgerEntry.kind,
        LedgerEntry.at,
        LedgerEntry.items,
        LedgerEntry.amount_kobo,
        LedgerEntry.amount_kobo.label("total_kobo"),
        LedgerEntry.decline_reason.label("reason"),
        PURCHASE_STATUS.label("status"),
    )
    .where(
        IS_LISTED, LedgerEntry.at >= bindparam("day_start"), LedgerEntry.at < bindparam("day_end")
    )
    .order_by(LedgerEntry.at.desc())
)
PREVIOUS_ENTRY_TIME = select(func.max(LedgerEntry.at)).where(
    IS_LISTED, LedgerEntry.at < bindparam("day_start")
)


class WalletLimits(Schema):
    """Null means no limit, or no alert."""

    daily_limit_kobo: Annotated[int, Field(strict=True, ge=0, le=MAX_DAILY_LIMIT_KOBO)] | None
    low_balance_kobo: Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_KOBO)] | None


@dataclass(frozen=True)
class WalletDay:
    day: date
    purchases: Sequence[AnyRow]
    top_ups: Sequence[AnyRow]
    previous_day: date | None


async def get_wallet_for_parent(
    database: AsyncSession, *, caller: ParentCaller, child_id: UUID, now: datetime
) -> AnyRow:
    await _check_wallet_access(database, caller=caller, child_id=child_id)
    return await get_wallet_row(database, child_id=child_id, now=now)


async def update_wallet_limits(
    database: AsyncSession,
    *,
    caller: ParentCaller,
    child_id: UUID,
    limits: WalletLimits,
    now: datetime,
) -> AnyRow:
    await _check_wallet_access(database, caller=caller, child_id=child_id)
    await database.execute(
        update(Wallet).where(Wallet.child_id == child_id).values(**limits.model_dump())
    )
    await publish_child_changes(database, child_ids=[child_id], subresources=["wallet"])
    return await get_wallet_row(database, child_id=child_id, now=now)


async def get_wallet_day(
    database: AsyncSession, *, caller: ParentCaller, child_id: UUID, day: date
) -> WalletDay:
    await _check_wallet_access(database, caller=caller, child_id=child_id)
    parameters = {"child_id": child_id, **get_day_bounds(day)}
    entries = (await database.execute(DAY_ENTRY_ROWS, parameters)).all()
    previous_time = await database.scalar(PREVIOUS_ENTRY_TIME, parameters)
    return WalletDay(
        day=day,
        purchases=[entry for entry in entries if entry.kind != LedgerEntryKind.TOP_UP],
        top_ups=[entry for entry in entries if entry.kind == LedgerEntryKind.TOP_UP],
        previous_day=None if previous_time is None else get_lagos_date(previous_time),
    )


async def _check_wallet_access(
    database: AsyncSession, *, caller: ParentCaller, child_id: UUID
) -> None:
    child = await get_child_for_parent(database, caller=caller, child_id=child_id)
    if not child.has_store:
        raise NotFoundError("The wallet of child", child_id)
