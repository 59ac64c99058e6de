from datetime import date, datetime, time
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from otide.core.database import Model, PrimaryKey


class FeeStatus(StrEnum):
    PAID = auto()
    PARTIAL = auto()
    OWING = auto()
    UNKNOWN = auto()


class School(Model):
    __tablename__ = "schools"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    has_store: Mapped[bool]
    has_pickup_cards: Mapped[bool]
    api_key_hash: Mapped[str] = mapped_column(unique=True)
    arrival_deadline: Mapped[time | None]


class SchoolDay(Model):
    __tablename__ = "school_days"

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"), primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)


class Child(Model):
    __tablename__ = "children"
    __table_args__ = (UniqueConstraint("school_id", "student_number"),)

    id: Mapped[PrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    student_number: Mapped[str]
    full_name: Mapped[str]
    class_name: Mapped[str]
    dob: Mapped[date | None]
    blood_group: Mapped[str | None]
    allergies: Mapped[str | None]
    fee_status: Mapped[FeeStatus] = mapped_column(default=FeeStatus.UNKNOWN)
    extra_fields: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    created_at: Mapped[datetime]
    withdrawn_at: Mapped[datetime | None]


class ParentChildLink(Model):
    """A parent on a child's school record, and the only source of access to that child.

    It holds a phone number instead of a parent id, because the school's record exists before
    the first sign-in and outlives account deletion.
    """

    __tablename__ = "parent_child_links"
    __table_args__ = (CheckConstraint("phone ~ '^[+]234[789][0-9]{9}$'", name="phone_format"),)

    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id"), primary_key=True)
    phone: Mapped[str] = mapped_column(primary_key=True, index=True)
    # Zero-based index in the student's list of parents.
    parent_index: Mapped[int]
    relation: Mapped[str]
    full_name: Mapped[str | None]
    email: Mapped[str | None]
    can_collect: Mapped[bool] = mapped_column(default=False)
