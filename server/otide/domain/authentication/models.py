from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from otide.core.database import Model, PrimaryKey


class SignInCode(Model):
    """A sent code. The row outlives the code, because the hourly send limit counts rows."""

    __tablename__ = "sign_in_codes"

    id: Mapped[PrimaryKey]
    phone: Mapped[str] = mapped_column(index=True)
    # The recipient, when the code was sent by email.
    email: Mapped[str | None]
    code_hash: Mapped[str]
    created_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    consumed: Mapped[bool] = mapped_column(default=False)
