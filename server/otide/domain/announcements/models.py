from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from otide.core.database import Model, PrimaryKey


class Announcement(Model):
    __tablename__ = "announcements"
    __table_args__ = (UniqueConstraint("school_id", "external_id"),)

    id: Mapped[PrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    external_id: Mapped[str]
    # NULL addresses the whole school.
    class_name: Mapped[str | None]
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime]
