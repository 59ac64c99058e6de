import asyncio
from datetime import datetime

import pytest

from otide.jobs.missed_arrivals import check_missed_arrivals
from tests.support.clients import TODAY, TOMORROW


@pytest.fixture(autouse=True)
async def half_scanned_school_day(school, child_id):
    await school.put_json("/calendar", arrivalDeadline="08:30", schoolDays=[TODAY])
    await school.put_student(studentNumber="PC-002", parents=[])
    await school.post_scan(studentNumber="PC-002")


@pytest.fixture
def run_check(pool, clock, deliver_pushes):
    """Runs the job at a Lagos time, and returns the titles of all no-arrival pushes so far."""

    async def run_check(lagos_time, *, day=TODAY, worker_count=1):
        clock.current_time = datetime.fromisoformat(f"{day}T{lagos_time}+01:00")
        await asyncio.gather(*(check_missed_arrivals(pool, clock) for _ in range(worker_count)))
        return [push.title for push in await deliver_pushes() if push.kind == "no_arrival"]

    return run_check


@pytest.mark.parametrize(
    ("lagos_time", "expected_count"), [("08:29", 0), ("08:31", 1), ("11:30", 1), ("11:31", 0)]
)
async def test_alert_is_sent_within_three_hours_after_the_deadline(
    run_check, lagos_time, expected_count
):
    assert await run_check(lagos_time) == ["No arrival recorded by 8:30 AM"] * expected_count


async def test_alert_is_sent_once_with_several_workers(run_check):
    await run_check("08:31", worker_count=4)

    assert len(await run_check("08:32", worker_count=4)) == 1


@pytest.mark.parametrize("event_type", ["arrival", "dropoff"])
async def test_child_at_school_causes_no_alert(school, run_check, event_type):
    await school.post_scan(type=event_type)

    assert await run_check("08:31") == []


async def test_holiday_causes_no_alert(school, run_check):
    await school.put_json("/calendar", arrivalDeadline="08:30", schoolDays=[TOMORROW])

    assert await run_check("08:31") == []


async def test_nothing_is_sent_while_under_half_are_scanned(school, run_check):
    await school.put_student(studentNumber="PC-003", parents=[])

    assert await run_check("08:31") == []


async def test_pending_absence_covers_each_of_its_days(school, child_id, mother, clock, run_check):
    await mother.post_request(child_id, date=TODAY, endDate=TOMORROW)
    await school.put_json("/calendar", arrivalDeadline="08:30", schoolDays=[TOMORROW])
    clock.advance(days=1)
    await school.post_scan(studentNumber="PC-002")

    assert await run_check("08:31", day=TOMORROW) == []


async def test_declined_absence_does_not_prevent_the_alert(school, child_id, mother, run_check):
    request = await mother.post_request(child_id, date=TODAY)
    await school.post_json(f"/requests/{request['id']}/reply", status="declined")

    assert len(await run_check("08:31")) == 1


async def test_late_arrival_moves_the_deadline(child_id, mother, run_check):
    await mother.post_request(child_id, type="late_arrival", date=TODAY, time="11:30")

    assert await run_check("11:59") == []
    assert await run_check("12:01") == ["No arrival recorded by 12:00 PM"]


async def test_today_shows_the_missed_deadline_with_the_push_turned_off(mother, run_check):
    await mother.put_json("/prefs", noArrival=False)

    assert await run_check("08:31") == []
    assert (await mother.get_only_child())["missedArrivalDeadline"] == "08:30"


async def test_arrival_clears_the_missed_deadline(school, mother, run_check):
    await run_check("08:31")

    await school.post_scan()

    assert (await mother.get_only_child())["missedArrivalDeadline"] is None


async def test_today_shows_an_approved_absence(school, child_id, mother):
    request = await mother.post_request(child_id, date=TODAY)

    await school.post_json(f"/requests/{request['id']}/reply", status="approved")

    assert (await mother.get_only_child())["hasApprovedAbsence"] is True
