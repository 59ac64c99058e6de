from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from otide.core.database import Model, PrimaryKey


class CardKind(StrEnum):
    STUDENT = auto()
    PICKUP = auto()


class CardStatus(StrEnum):
    ACTIVE = auto()
    BLOCKED = auto()
    REPLACED = auto()


class BlockedReason(StrEnum):
    LOST = auto()
    STOLEN = auto()
    DAMAGED = auto()


class Card(Model):
    __tablename__ = "cards"
    __table_args__ = (
        UniqueConstraint("school_id", "serial_number"),
        CheckConstraint("(kind = 'pickup') = (guardian_id IS NOT NULL)", name="pickup_guardian"),
        CheckConstraint("(blocked_at IS NULL) = (blocked_reason IS NULL)", name="block_reason"),
        CheckConstraint(
            "status = 'replaced' OR (status = 'blocked') = (blocked_at IS NOT NULL)",
            name="block_time",
        ),
        CheckConstraint(
            "(status = 'replaced') = (replaced_at IS NOT NULL)", name="replacement_time"
        ),
    )

    id: Mapped[PrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id"), index=True)
    guardian_id: Mapped[UUID | None] = mapped_column(ForeignKey("guardians.id"))
    kind: Mapped[CardKind]
    serial_number: Mapped[str]
    status: Mapped[CardStatus] = mapped_column(default=CardStatus.ACTIVE)
    issued_at: Mapped[datetime]
    blocked_reason: Mapped[BlockedReason | None]
    blocked_at: Mapped[datetime | None]
    replaced_at: Mapped[datetime | None]
    # When the parents were last told of an attempt to use the card after it stopped working.
    misuse_alerted_at: Mapped[datetime | None]
