from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from otide.core.database import Model, PrimaryKey


class EventType(StrEnum):
    """Declared in the order of a school day, which breaks ties between equal instants."""

    DROPOFF = auto()
    ARRIVAL = auto()
    DEPARTURE = auto()
    PICKUP = auto()


class AttendanceEvent(Model):
    __tablename__ = "attendance_events"
    __table_args__ = (UniqueConstraint("school_id", "external_id"), Index(None, "child_id", "at"))

    id: Mapped[PrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    external_id: Mapped[str]
    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id"))
    type: Mapped[EventType]
    at: Mapped[datetime]
    guardian_id: Mapped[UUID | None] = mapped_column(ForeignKey("guardians.id"))
    adult_name: Mapped[str | None]
    adult_relation: Mapped[str | None]
    # A deleted event keeps its row, so that a gate's resend does not record it again.
    deleted_at: Mapped[datetime | None]


class MissedArrival(Model):
    """The record that a child's parents were told of no arrival on `day`."""

    __tablename__ = "missed_arrivals"

    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id"), primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
