from otide.core.clock import Clock
from otide.core.database import DatabasePool
from otide.domain.attendance.missed_arrivals import (
    alert_missed_arrivals,
    list_schools_past_deadline,
)


async def check_missed_arrivals(pool: DatabasePool, clock: Clock) -> None:
    """Check each school in its own transaction, so that its gates wait only for its own check."""
    async with pool.autocommit() as database:
        schools = await list_schools_past_deadline(database, now=clock.now())
    for school in schools:
        async with pool.transactional.begin() as database:
            await alert_missed_arrivals(database, school=school, now=clock.now())
