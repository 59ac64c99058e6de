from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from otide.core.database import Model, PrimaryKey

MAX_DAILY_LIMIT_KOBO = 5_000_000
MAX_AMOUNT_KOBO = 1_000_000_000

AmountKobo = Annotated[int, Field(strict=True, ge=1, le=MAX_AMOUNT_KOBO)]


class LedgerEntryKind(StrEnum):
    PURCHASE = auto()
    DECLINE = auto()
    TOP_UP = auto()
    REFUND = auto()


class DeclineReason(StrEnum):
    CARD_UNKNOWN = auto()
    CARD_BLOCKED = auto()
    INSUFFICIENT_BALANCE = auto()
    DAILY_LIMIT_EXCEEDED = auto()


class Wallet(Model):
    """Every child has one. Parents see it only while the school has a store."""

    __tablename__ = "wallets"
    __table_args__ = (
        CheckConstraint("balance_kobo >= 0", name="balance_range"),
        CheckConstraint(
            f"daily_limit_kobo BETWEEN 0 AND {MAX_DAILY_LIMIT_KOBO}", name="daily_limit_range"
        ),
        CheckConstraint("low_balance_kobo >= 0", name="low_balance_range"),
    )

    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id"), primary_key=True)
    balance_kobo: Mapped[int] = mapped_column(BigInteger, default=0)
    daily_limit_kobo: Mapped[int | None] = mapped_column(BigInteger)
    low_balance_kobo: Mapped[int | None] = mapped_column(BigInteger)
    decline_alerted_at: Mapped[datetime | None]


class LedgerEntry(Model):
    """An append-only record of a wallet. A refund is a new entry that names its purchase."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        UniqueConstraint("school_id", "external_id"),
        Index(None, "child_id", "at"),
        CheckConstraint("amount_kobo > 0", name="amount_range"),
        CheckConstraint("(kind = 'decline') = (decline_reason IS NOT NULL)", name="decline_reason"),
        CheckConstraint("(kind = 'refund') = (purchase_id IS NOT NULL)", name="refund_purchase"),
    )

    id: Mapped[PrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    # NULL for a refund, which purchase_id makes unique.
    external_id: Mapped[str | None]
    # NULL for the decline of an unknown card.
    child_id: Mapped[UUID | None] = mapped_column(ForeignKey("children.id"))
    kind: Mapped[LedgerEntryKind]
    amount_kobo: Mapped[int] = mapped_column(BigInteger)
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    decline_reason: Mapped[DeclineReason | None]
    purchase_id: Mapped[UUID | None] = mapped_column(ForeignKey("ledger_entries.id"), unique=True)
    at: Mapped[datetime]
