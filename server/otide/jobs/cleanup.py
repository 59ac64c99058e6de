"""Deletes the rows that no longer have an effect."""

from sqlalchemy import delete

from otide.core.clock import Clock
from otide.core.database import DatabasePool
from otide.domain.accounts.models import DeviceSession
from otide.domain.accounts.validity import SESSION_IDLE_TIMEOUT
from otide.domain.authentication.models import SignInCode
from otide.domain.authentication.service import SEND_WINDOW
from otide.domain.notifications.models import PushDelivery
from otide.domain.rate_limits.models import RateLimitHit


async def delete_expired_rows(pool: DatabasePool, clock: Clock) -> None:
    now = clock.now()
    async with pool.autocommit() as database:
        await database.execute(delete(PushDelivery).where(PushDelivery.expires_at <= now))
        await database.execute(delete(RateLimitHit).where(RateLimitHit.expires_at <= now))
        await database.execute(delete(SignInCode).where(SignInCode.created_at <= now - SEND_WINDOW))
        await database.execute(
            delete(DeviceSession).where(DeviceSession.last_active_at <= now - SESSION_IDLE_TIMEOUT)
        )
