"""Delivery of the push outbox, at least once per row."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta

import structlog
from sqlalchemy import and_, bindparam, delete, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.clock import Clock
from otide.core.database import AnyRow, DatabasePool, match_any
from otide.domain.accounts.models import DeviceSession, Parent
from otide.domain.accounts.validity import SESSION_IS_ACTIVE
from otide.domain.notifications.audiences import build_access_condition
from otide.domain.notifications.models import PushDelivery
from otide.domain.notifications.senders import (
    MAX_PUSH_BATCH_SIZE,
    PushMessage,
    PushOutcome,
    PushSender,
)

FIRST_RETRY_DELAY = timedelta(seconds=2)
# The delay doubles up to 2 s * 2**6, about two minutes.
MAX_BACKOFF_EXPONENT = 6

IS_DELIVERABLE = and_(
    PushDelivery.expires_at > bindparam("now"),
    DeviceSession.push_token.is_not(None),
    SESSION_IS_ACTIVE,
    build_access_condition(PushDelivery),
)
DUE_DELIVERIES = (
    select(
        *PushDelivery.__table__.columns,
        DeviceSession.platform,
        DeviceSession.push_token,
        IS_DELIVERABLE.label("is_deliverable"),
    )
    .join_from(PushDelivery, DeviceSession)
    .join(Parent)
    .where(PushDelivery.next_attempt_at <= bindparam("now"))
    .order_by(PushDelivery.next_attempt_at, PushDelivery.id)
    .limit(MAX_PUSH_BATCH_SIZE)
    .with_for_update(of=PushDelivery, skip_locked=True)
)

logger = structlog.get_logger()


async def deliver_push_batch(pool: DatabasePool, *, sender: PushSender, clock: Clock) -> int:
    """Attempt one batch of due rows, and return how many were claimed.

    The rows stay locked while the gateway answers. If the process dies, PostgreSQL releases
    them to the other workers.
    """
    async with pool.transactional.begin() as database:
        claimed_rows = (await database.execute(DUE_DELIVERIES, {"now": clock.now()})).all()
        if not claimed_rows:
            return 0
        rows_by_outcome = await _send_rows(
            sender, [row for row in claimed_rows if row.is_deliverable]
        )
        retry_ids = {row.id for row in rows_by_outcome[PushOutcome.RETRYABLE_FAILURE]}
        finished_ids = {row.id for row in claimed_rows} - retry_ids
        await database.execute(delete(PushDelivery).where(match_any(PushDelivery.id, finished_ids)))
        if retry_ids:
            await _schedule_retries(database, delivery_ids=retry_ids, now=clock.now())

    # In a second transaction, because sign-out locks the session before its outbox rows.
    if invalid_tokens := {row.push_token for row in rows_by_outcome[PushOutcome.INVALID_TOKEN]}:
        async with pool.transactional.begin() as database:
            await database.execute(
                update(DeviceSession)
                .where(match_any(DeviceSession.push_token, invalid_tokens))
                .values(push_token=None)
            )
    return len(claimed_rows)


async def _send_rows(sender: PushSender, rows: Sequence[AnyRow]) -> dict[PushOutcome, list[AnyRow]]:
    rows_by_outcome: dict[PushOutcome, list[AnyRow]] = {outcome: [] for outcome in PushOutcome}
    if rows:
        outcomes = await sender.send_pushes([_build_message(row) for row in rows])
        for row, outcome in zip(rows, outcomes, strict=True):
            rows_by_outcome[outcome].append(row)
        logger.info("pushes_attempted", **Counter(outcome.name.lower() for outcome in outcomes))
    return rows_by_outcome


def _build_message(row: AnyRow) -> PushMessage:
    return PushMessage(
        alert_id=row.alert_id,
        platform=row.platform,
        push_token=row.push_token,
        kind=row.kind,
        child_id=row.child_id,
        title=row.title,
        body=row.body,
        deep_link=row.deep_link,
        expires_at=row.expires_at,
    )


async def _schedule_retries(
    database: AsyncSession, *, delivery_ids: set[int], now: datetime
) -> None:
    multiplier = func.power(2, func.least(PushDelivery.attempt_count, MAX_BACKOFF_EXPONENT))
    await database.execute(
        update(PushDelivery)
        .where(match_any(PushDelivery.id, delivery_ids))
        .values(
            attempt_count=PushDelivery.attempt_count + 1,
            next_attempt_at=literal(now) + multiplier * literal(FIRST_RETRY_DELAY),
        )
    )
