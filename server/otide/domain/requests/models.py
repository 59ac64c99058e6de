import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from otide.core.database import Model, PrimaryKey


class RequestType(StrEnum):
    ABSENCE = auto()
    LATE_ARRIVAL = auto()
    EARLY_PICKUP = auto()


class RequestStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    DECLINED = auto()
    CANCELLED = auto()


class ParentRequest(Model):
    __tablename__ = "requests"
    __table_args__ = (
        Index(None, "child_id", "created_at", "id"),
        Index(None, "school_id", "status", "created_at"),
        UniqueConstraint("parent_id", "idempotency_key"),
        CheckConstraint("(type = 'absence') = (time IS NULL)", name="time_by_type"),
        CheckConstraint(
            "(type = 'early_pickup') = (guardian_id IS NOT NULL)", name="guardian_by_type"
        ),
        CheckConstraint(
            "end_date IS NULL OR (type = 'absence' AND end_date > date)", name="date_range"
        ),
    )

    id: Mapped[PrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id"))
    # The school keeps a request when its author deletes their account.
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("parents.id", ondelete="SET NULL"))
    idempotency_key: Mapped[str | None]
    type: Mapped[RequestType]
    date: Mapped[dt.date]
    end_date: Mapped[dt.date | None]
    time: Mapped[dt.time | None]
    reason: Mapped[str]
    guardian_id: Mapped[UUID | None] = mapped_column(ForeignKey("guardians.id"))
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.PENDING)
    reply: Mapped[str | None]
    created_at: Mapped[dt.datetime]
    replied_at: Mapped[dt.datetime | None]
    cancelled_at: Mapped[dt.datetime | None]
