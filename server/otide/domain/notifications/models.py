from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from otide.core.database import Model, PrimaryKey


class AlertKind(StrEnum):
    """Every kind except SECURITY is also the name of an AlertPrefs column."""

    ARRIVAL = auto()
    DEPARTURE = auto()
    DROPOFF = auto()
    PICKUP = auto()
    NO_ARRIVAL = auto()
    REPLY = auto()
    WALLET = auto()
    ANNOUNCEMENT = auto()
    SECURITY = auto()


class InboxCategory(StrEnum):
    ANNOUNCEMENT = auto()
    REPLY = auto()
    WALLET = auto()
    SECURITY = auto()


class AlertPrefs(Model):
    __tablename__ = "alert_prefs"

    parent_id: Mapped[UUID] = mapped_column(
        ForeignKey("parents.id", ondelete="CASCADE"), primary_key=True
    )
    arrival: Mapped[bool] = mapped_column(default=True)
    departure: Mapped[bool] = mapped_column(default=True)
    dropoff: Mapped[bool] = mapped_column(default=True)
    pickup: Mapped[bool] = mapped_column(default=True)
    no_arrival: Mapped[bool] = mapped_column(default=True)
    reply: Mapped[bool] = mapped_column(default=True)
    wallet: Mapped[bool] = mapped_column(default=True)
    announcement: Mapped[bool] = mapped_column(default=True)


class InboxItem(Model):
    __tablename__ = "inbox_items"
    __table_args__ = (
        Index(None, "parent_id", "at", "id"),
        Index("ix_inbox_items_unread", "parent_id", postgresql_where=text("NOT read")),
    )

    id: Mapped[PrimaryKey]
    parent_id: Mapped[UUID] = mapped_column(ForeignKey("parents.id", ondelete="CASCADE"))
    school_id: Mapped[UUID | None] = mapped_column(ForeignKey("schools.id"))
    child_id: Mapped[UUID | None] = mapped_column(ForeignKey("children.id"))
    category: Mapped[InboxCategory]
    title: Mapped[str]
    body: Mapped[str]
    deep_link: Mapped[str]
    at: Mapped[datetime]
    read: Mapped[bool] = mapped_column(default=False)


class PushDelivery(Model):
    """An outbox row: one alert that has not reached one session's push gateway yet."""

    __tablename__ = "push_outbox"
    __table_args__ = (Index(None, "next_attempt_at", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # The same over SSE and in every attempt, so that the phone shows the alert once.
    alert_id: Mapped[UUID]
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    # The parent must still be linked to this child, or else to this school, at delivery.
    child_id: Mapped[UUID | None]
    school_id: Mapped[UUID | None]
    kind: Mapped[AlertKind]
    title: Mapped[str]
    body: Mapped[str]
    deep_link: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]
