from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from otide.core.database import Model, PrimaryKey


class RateLimitHit(Model):
    """One counted action. It counts against `key` until `expires_at`."""

    __tablename__ = "rate_limit_hits"
    __table_args__ = (Index(None, "key", "expires_at"),)

    id: Mapped[PrimaryKey]
    key: Mapped[str]
    expires_at: Mapped[datetime]
