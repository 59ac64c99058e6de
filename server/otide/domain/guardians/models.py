from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from otide.core.database import Model, PrimaryKey


class GuardianStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    REMOVED = auto()


class Guardian(Model):
    """An adult who may collect one child. Only a PENDING guardian can become APPROVED."""

    __tablename__ = "guardians"
    __table_args__ = (
        UniqueConstraint("submitted_by", "idempotency_key"),
        CheckConstraint("status != 'approved' OR approved_at IS NOT NULL", name="approval_time"),
        CheckConstraint("(status = 'removed') = (removed_at IS NOT NULL)", name="removal_time"),
    )

    id: Mapped[PrimaryKey]
    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id"), index=True)
    full_name: Mapped[str]
    relation: Mapped[str]
    phone: Mapped[str]
    status: Mapped[GuardianStatus]
    # The school's note on its decision.
    note: Mapped[str | None]
    # True for a parent whom the student record allows to collect.
    is_from_roster: Mapped[bool] = mapped_column(default=False)
    submitted_by: Mapped[UUID | None] = mapped_column(ForeignKey("parents.id", ondelete="SET NULL"))
    idempotency_key: Mapped[str | None]
    # Changes with the photo, so that clients can cache by URL. NULL without a photo.
    photo_version: Mapped[str | None]
    created_at: Mapped[datetime]
    approved_at: Mapped[datetime | None]
    removed_at: Mapped[datetime | None]

    def can_collect_at(self, instant: datetime) -> bool:
        """A pickup from before the removal is valid, since gates can upload scans late."""
        return self.approved_at is not None and (
            self.removed_at is None or instant < self.removed_at
        )


class GuardianPhoto(Model):
    __tablename__ = "guardian_photos"

    guardian_id: Mapped[UUID] = mapped_column(ForeignKey("guardians.id"), primary_key=True)
    full_jpeg: Mapped[bytes]
    thumbnail_jpeg: Mapped[bytes]
