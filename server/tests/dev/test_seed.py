from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.seed.families import CHIOMA
from dev.seed.run import seed_database
from otide.domain.attendance.models import AttendanceEvent
from tests.support.fakes import START_TIME


async def get_event_range(pool):
    async with pool.autocommit() as database:
        statement = select(func.min(AttendanceEvent.at), func.max(AttendanceEvent.at))
        return (await database.execute(statement)).one()


async def test_first_login_has_three_children_in_two_schools(database_url, sign_in):
    await seed_database(database_url, now=START_TIME)

    children = await (await sign_in(CHIOMA.phone)).get_json("/children")

    assert [child["school"]["hasStore"] for child in children] == [True, False, False]


@pytest.mark.parametrize("hour_offset", [-7, 5, 72])
async def test_history_covers_13_months_and_ends_before_now(database_url, pool, hour_offset):
    now = START_TIME + timedelta(hours=hour_offset)

    await seed_database(database_url, now=now)

    first_instant, last_instant = await get_event_range(pool)
    assert now - first_instant > timedelta(days=390)
    assert last_instant <= now


async def test_later_run_extends_the_history(database_url, pool):
    await seed_database(database_url, now=START_TIME - timedelta(days=7))

    await seed_database(database_url, now=START_TIME)

    _, last_instant = await get_event_range(pool)
    assert last_instant.date() == START_TIME.date()
