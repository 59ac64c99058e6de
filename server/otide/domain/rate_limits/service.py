"""Sliding-window rate limits, shared by every process through the database."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import acquire_advisory_lock
from otide.core.errors import RateLimitedError
from otide.domain.rate_limits.models import RateLimitHit


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_count: int
    window: timedelta


async def check_rate_limit(database: AsyncSession, *, limit: RateLimit, now: datetime) -> None:
    """Raise RateLimitedError if `limit` is exhausted."""
    result = await database.execute(
        select(func.count(), func.min(RateLimitHit.expires_at)).where(
            RateLimitHit.key == limit.key, RateLimitHit.expires_at > now
        )
    )
    hit_count, first_expiry = result.one()
    if hit_count >= limit.max_count:
        raise RateLimitedError(first_expiry - now)


async def consume_rate_limit(database: AsyncSession, *, limit: RateLimit, now: datetime) -> None:
    """Count one action against `limit`, or raise RateLimitedError."""
    await acquire_advisory_lock(database, key=limit.key)
    await check_rate_limit(database, limit=limit, now=now)
    database.add(RateLimitHit(key=limit.key, expires_at=now + limit.window))
