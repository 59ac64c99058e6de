"""A session's push token, and the test alert that checks it."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import acquire_advisory_lock
from otide.core.errors import DomainError, ErrorCode
from otide.domain.accounts.caller import ParentCaller
from otide.domain.accounts.models import DeviceSession
from otide.domain.notifications.deep_links import SETTINGS_LINK
from otide.domain.notifications.models import AlertKind, PushDelivery
from otide.domain.notifications.service import NOTIFY_WORKERS
from otide.domain.rate_limits.service import RateLimit, consume_rate_limit

MAX_TEST_ALERTS = 3
TEST_ALERT_WINDOW = timedelta(minutes=10)


async def register_push_token(
    database: AsyncSession, *, caller: ParentCaller, push_token: str
) -> None:
    """Move `push_token` to the caller's session: a phone gets the alerts of one account only."""
    await acquire_advisory_lock(database, key=f"push-token:{push_token}")
    await database.execute(
        update(DeviceSession).where(DeviceSession.push_token == push_token).values(push_token=None)
    )
    await database.execute(
        update(DeviceSession)
        .where(DeviceSession.id == caller.session_id)
        .values(push_token=push_token)
    )


async def send_test_alert(
    database: AsyncSession, *, caller: ParentCaller, has_push_gateway: bool, now: datetime
) -> None:
    """Queue a push to the caller's phone. It skips the update stream, which would mask a fault."""
    push_token = await database.scalar(
        select(DeviceSession.push_token).where(DeviceSession.id == caller.session_id)
    )
    if push_token is None or not has_push_gateway:
        raise DomainError(
            ErrorCode.PUSH_UNAVAILABLE, "The session has no push token, or no gateway is configured"
        )
    limit = RateLimit(f"test-alert:{caller.session_id}", MAX_TEST_ALERTS, TEST_ALERT_WINDOW)
    await consume_rate_limit(database, limit=limit, now=now)
    database.add(
        PushDelivery(
            alert_id=uuid4(),
            session_id=caller.session_id,
            # The arrival channel is the one whose silence would matter most.
            kind=AlertKind.ARRIVAL,
            title="Test alert",
            body="Alerts from Otide reach this phone.",
            deep_link=SETTINGS_LINK,
            next_attempt_at=now,
            expires_at=now + TEST_ALERT_WINDOW,
        )
    )
    await database.execute(NOTIFY_WORKERS)
