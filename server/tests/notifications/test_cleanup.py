import pytest
from sqlalchemy import func, select

from otide.domain.accounts.models import DeviceSession
from otide.domain.authentication.models import SignInCode
from otide.domain.notifications.models import PushDelivery
from otide.domain.rate_limits.models import RateLimitHit
from otide.jobs.cleanup import delete_expired_rows


@pytest.mark.parametrize(
    ("model", "lifetime_minutes"),
    [(PushDelivery, 10), (RateLimitHit, 10), (SignInCode, 60), (DeviceSession, 180 * 24 * 60)],
)
async def test_row_is_deleted_when_its_lifetime_ends(pool, clock, mother, model, lifetime_minutes):
    await mother.register_push_token("mother-token")
    await mother.post_json("/sessions/current/test-alert")

    row_counts = []
    for minutes in (lifetime_minutes - 1, 1):
        clock.advance(minutes=minutes)
        await delete_expired_rows(pool, clock)
        async with pool.autocommit() as database:
            row_counts.append(await database.scalar(select(func.count(model.id))))

    assert row_counts == [1, 0]
