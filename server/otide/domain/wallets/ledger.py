"""The only code that changes a balance, always together with the entry that explains it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import acquire_advisory_lock
from otide.core.errors import DomainError, ErrorCode
from otide.domain.notifications.updates import publish_child_changes
from otide.domain.schools.models import School
from otide.domain.wallets.models import LedgerEntry, LedgerEntryKind, Wallet

BALANCE_SIGNS = {
    LedgerEntryKind.PURCHASE: -1,
    LedgerEntryKind.DECLINE: 0,
    LedgerEntryKind.TOP_UP: 1,
    LedgerEntryKind.REFUND: 1,
}


def check_store_enabled(school: School) -> None:
    if not school.has_store:
        raise DomainError(ErrorCode.STORE_NOT_ENABLED, f"School {school.id} has no store")


async def claim_external_id(
    database: AsyncSession, *, school: School, external_id: str
) -> LedgerEntry | None:
    """Lock `external_id` for this transaction, and return the entry that already has it."""
    await acquire_advisory_lock(database, key=f"ledger:{school.id}:{external_id}")
    statement = select(LedgerEntry).filter_by(school_id=school.id, external_id=external_id)
    return (await database.scalars(statement)).first()


async def lock_wallet(database: AsyncSession, *, child_id: UUID) -> Wallet:
    """Statements after this one see every entry of the wallet, and no other writer."""
    return await database.get_one(Wallet, child_id, with_for_update=True)


async def append_entry(database: AsyncSession, *, wallet: Wallet, entry: LedgerEntry) -> None:
    """Add `entry` to the ledger of the locked `wallet`."""
    entry.child_id = wallet.child_id
    database.add(entry)
    wallet.balance_kobo += BALANCE_SIGNS[entry.kind] * entry.amount_kobo
    await database.flush()
    await publish_child_changes(
        database, child_ids=[wallet.child_id], subresources=["wallet", "purchases"]
    )
