"""Finds a phone number on the schools' records, with a limit against enumeration."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.settings import Settings
from otide.domain.accounts.validity import select_agreed_email
from otide.domain.authentication.senders import CodeChannel, CodeSenders
from otide.domain.rate_limits.service import RateLimit, check_rate_limit, consume_rate_limit
from otide.domain.schools.models import ParentChildLink

PHONE_RECORD = select(
    exists().where(ParentChildLink.phone == bindparam("phone")),
    select_agreed_email(bindparam("phone")),
)


@dataclass(frozen=True)
class PhoneRecord:
    is_known: bool
    email: str | None

    def list_channels(self, senders: CodeSenders) -> list[CodeChannel]:
        return [
            channel
            for channel in CodeChannel
            if channel in senders and (channel != CodeChannel.EMAIL or self.email is not None)
        ]


async def get_phone_record(database: AsyncSession, *, phone: str) -> PhoneRecord:
    is_known, email = (await database.execute(PHONE_RECORD, {"phone": phone})).one()
    return PhoneRecord(is_known=is_known, email=email)


async def look_up_phone(
    database: AsyncSession, *, phone: str, client_address: str, settings: Settings, now: datetime
) -> PhoneRecord:
    """Return the record of `phone` to an unauthenticated client.

    Only unknown numbers count toward the limit, because carriers put many parents behind one
    address. Past the limit known numbers are refused too, or the answer would identify them.
    """
    limit = RateLimit(
        key=f"unknown-number:{client_address}",
        max_count=settings.unknown_number_limit_per_minute,
        window=timedelta(minutes=1),
    )
    record = await get_phone_record(database, phone=phone)
    if record.is_known:
        await check_rate_limit(database, limit=limit, now=now)
    else:
        await consume_rate_limit(database, limit=limit, now=now)
        # The count must survive the rollback that follows a number_not_found error.
        await database.commit()
    return record
