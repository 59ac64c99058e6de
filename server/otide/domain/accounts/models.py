from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from otide.core.database import Model, PrimaryKey


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class Parent(Model):
    """An account, created by a phone number's first sign-in."""

    __tablename__ = "parents"

    id: Mapped[PrimaryKey]
    phone: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]


class DeviceSession(Model):
    __tablename__ = "sessions"

    id: Mapped[PrimaryKey]
    parent_id: Mapped[UUID] = mapped_column(
        ForeignKey("parents.id", ondelete="CASCADE"), index=True
    )
    device_name: Mapped[str]
    platform: Mapped[DevicePlatform]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    # The address that received the code, when the session was opened by email.
    sign_in_email: Mapped[str | None]
    created_at: Mapped[datetime]
    last_active_at: Mapped[datetime]
    revoked: Mapped[bool] = mapped_column(default=False)
