"""Approves or declines a purchase at the school store."""

from datetime import datetime, timedelta
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.idempotency import check_replay
from otide.core.schema import Identifier, Schema, ShortText
from otide.domain.cards.models import CardKind
from otide.domain.cards.usability import (
    CardMisuse,
    PresentedCard,
    find_presented_cards,
    report_card_misuses,
)
from otide.domain.schools.models import School
from otide.domain.wallets.alerts import format_naira, send_wallet_alert
from otide.domain.wallets.ledger import (
    append_entry,
    check_store_enabled,
    claim_external_id,
    lock_wallet,
)
from otide.domain.wallets.models import (
    AmountKobo,
    DeclineReason,
    LedgerEntry,
    LedgerEntryKind,
    Wallet,
)
from otide.domain.wallets.queries import get_wallet_row

DECLINE_ALERT_INTERVAL = timedelta(hours=1)
DECLINE_EXPLANATIONS = {
    DeclineReason.INSUFFICIENT_BALANCE: "the balance is too low",
    DeclineReason.DAILY_LIMIT_EXCEEDED: "it would pass the daily limit",
}


class PurchaseItem(Schema):
    name: ShortText
    qty: Annotated[int, Field(strict=True, ge=1, le=1000)]
    amount_kobo: AmountKobo = Field(description="The line total")


class NewPurchase(Schema):
    external_id: Identifier
    card_serial_number: Identifier
    items: Annotated[list[PurchaseItem], Field(min_length=1, max_length=100)]


class PurchaseResult(Schema):
    id: UUID
    status: Literal["approved", "declined"]
    reason: DeclineReason | None
    balance_kobo: int | None = Field(description="The current balance; null for an unknown card")


async def record_purchase(
    database: AsyncSession, *, school: School, purchase: NewPurchase, now: datetime
) -> PurchaseResult:
    """Charge the card's wallet or record a decline. A retry returns the first decision."""
    check_store_enabled(school)
    entry = await claim_external_id(database, school=school, external_id=purchase.external_id)
    card = await _find_card(database, school=school, serial_number=purchase.card_serial_number)
    columns = {
        "child_id": None if card is None else card.child_id,
        "items": [item.model_dump() for item in purchase.items],
    }
    if entry is not None:
        check_replay(entry, columns, key_name="externalId")
        return await _build_result(database, entry=entry)

    entry = LedgerEntry(
        school_id=school.id,
        external_id=purchase.external_id,
        amount_kobo=sum(item.amount_kobo for item in purchase.items),
        at=now,
        **columns,
    )
    if card is None:
        entry.kind = LedgerEntryKind.DECLINE
        entry.decline_reason = DeclineReason.CARD_UNKNOWN
        database.add(entry)
        await database.flush()
    else:
        await _charge_card(database, card=card, entry=entry)
    return await _build_result(database, entry=entry)


async def _find_card(
    database: AsyncSession, *, school: School, serial_number: str
) -> PresentedCard | None:
    """A working pickup card is unknown to the store; a blocked one is reported as blocked."""
    cards = await find_presented_cards(database, school=school, serial_numbers=[serial_number])
    card = cards.get(serial_number)
    if card is not None and card.kind == CardKind.PICKUP and card.unusable_since is None:
        return None
    return card


async def _charge_card(database: AsyncSession, *, card: PresentedCard, entry: LedgerEntry) -> None:
    wallet = await lock_wallet(database, child_id=card.child_id)
    reason = await _find_decline_reason(database, card=card, entry=entry)
    entry.kind = LedgerEntryKind.PURCHASE if reason is None else LedgerEntryKind.DECLINE
    entry.decline_reason = reason
    previous_balance_kobo = wallet.balance_kobo
    await append_entry(database, wallet=wallet, entry=entry)

    if reason == DeclineReason.CARD_BLOCKED:
        misuse = CardMisuse(card=card, location="store", at=entry.at)
        await report_card_misuses(database, misuses=[misuse], now=entry.at)
    elif reason is not None and _is_decline_alert_due(wallet, now=entry.at):
        wallet.decline_alerted_at = entry.at
        await send_wallet_alert(
            database,
            child_id=card.child_id,
            title="Purchase declined",
            body=(
                f"{card.child_name} could not pay {format_naira(entry.amount_kobo)} because "
                f"{DECLINE_EXPLANATIONS[reason]}."
            ),
            now=entry.at,
        )
    elif wallet.balance_kobo < (wallet.low_balance_kobo or 0) <= previous_balance_kobo:
        await send_wallet_alert(
            database,
            child_id=card.child_id,
            title="Low wallet balance",
            body=f"{card.child_name} has {format_naira(wallet.balance_kobo)} left.",
            now=entry.at,
        )


async def _find_decline_reason(
    database: AsyncSession, *, card: PresentedCard, entry: LedgerEntry
) -> DeclineReason | None:
    if card.unusable_since is not None:
        return DeclineReason.CARD_BLOCKED
    wallet = await get_wallet_row(database, child_id=card.child_id, now=entry.at)
    if entry.amount_kobo > wallet.balance_kobo:
        return DeclineReason.INSUFFICIENT_BALANCE
    limit_kobo = wallet.daily_limit_kobo
    if limit_kobo is not None and wallet.spent_today_kobo + entry.amount_kobo > limit_kobo:
        return DeclineReason.DAILY_LIMIT_EXCEEDED
    return None


def _is_decline_alert_due(wallet: Wallet, *, now: datetime) -> bool:
    alerted_at = wallet.decline_alerted_at
    return alerted_at is None or now - alerted_at >= DECLINE_ALERT_INTERVAL


async def _build_result(database: AsyncSession, *, entry: LedgerEntry) -> PurchaseResult:
    wallet = None if entry.child_id is None else await database.get(Wallet, entry.child_id)
    return PurchaseResult(
        id=entry.id,
        status="approved" if entry.kind == LedgerEntryKind.PURCHASE else "declined",
        reason=entry.decline_reason,
        balance_kobo=None if wallet is None else wallet.balance_kobo,
    )
