"""Top-ups and refunds, which only the school posts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.errors import DomainError, ErrorCode, NotFoundError
from otide.core.idempotency import check_replay
from otide.core.schema import Identifier, Schema
from otide.domain.schools.models import Child, School
from otide.domain.schools.scope import get_child_for_school
from otide.domain.wallets.alerts import format_naira, send_wallet_alert
from otide.domain.wallets.ledger import (
    append_entry,
    check_store_enabled,
    claim_external_id,
    lock_wallet,
)
from otide.domain.wallets.models import AmountKobo, LedgerEntry, LedgerEntryKind, Wallet

CREDIT_TITLES = {
    LedgerEntryKind.TOP_UP: "Wallet topped up",
    LedgerEntryKind.REFUND: "Purchase refunded",
}


class NewTopUp(Schema):
    external_id: Identifier
    child_id: UUID
    amount_kobo: AmountKobo


class CreditResult(Schema):
    id: UUID
    balance_kobo: int


async def record_top_up(
    database: AsyncSession, *, school: School, top_up: NewTopUp, now: datetime
) -> CreditResult:
    child = await get_child_for_school(database, school=school, child_id=top_up.child_id)
    check_store_enabled(school)
    columns = {"kind": LedgerEntryKind.TOP_UP, **top_up.model_dump()}
    entry = await claim_external_id(database, school=school, external_id=top_up.external_id)
    wallet = await lock_wallet(database, child_id=child.id)
    if entry is not None:
        check_replay(entry, columns, key_name="externalId")
    else:
        entry = LedgerEntry(school_id=school.id, at=now, **columns)
        await _credit_wallet(database, wallet=wallet, entry=entry)
    return CreditResult(id=entry.id, balance_kobo=wallet.balance_kobo)


async def refund_purchase(
    database: AsyncSession, *, school: School, purchase_id: UUID, now: datetime
) -> CreditResult:
    """Refund an approved purchase in full. Repeating it returns the first refund."""
    purchase = await database.get(LedgerEntry, purchase_id)
    if purchase is None or purchase.school_id != school.id:
        raise NotFoundError("Purchase", purchase_id)
    if purchase.kind != LedgerEntryKind.PURCHASE or purchase.child_id is None:
        raise DomainError(
            ErrorCode.PURCHASE_NOT_REFUNDABLE, f"Entry {purchase_id} is not an approved purchase"
        )
    wallet = await lock_wallet(database, child_id=purchase.child_id)
    entry = await database.scalar(select(LedgerEntry).filter_by(purchase_id=purchase_id))
    if entry is None:
        entry = LedgerEntry(
            school_id=school.id,
            kind=LedgerEntryKind.REFUND,
            amount_kobo=purchase.amount_kobo,
            purchase_id=purchase_id,
            at=now,
        )
        await _credit_wallet(database, wallet=wallet, entry=entry)
    return CreditResult(id=entry.id, balance_kobo=wallet.balance_kobo)


async def _credit_wallet(database: AsyncSession, *, wallet: Wallet, entry: LedgerEntry) -> None:
    await append_entry(database, wallet=wallet, entry=entry)
    child = await database.get_one(Child, wallet.child_id)
    await send_wallet_alert(
        database,
        child_id=child.id,
        title=CREDIT_TITLES[entry.kind],
        body=(
            f"{format_naira(entry.amount_kobo)} was added for {child.full_name}. "
            f"The balance is {format_naira(wallet.balance_kobo)}."
        ),
        now=entry.at,
    )
