from datetime import date

from otide.domain.attendance.history import get_earliest_activity_date
from tests.support.clients import TODAY, read_invalid_fields


async def list_event_ids(parent, child_id, query):
    response = await parent.get(f"/children/{child_id}/events?{query}")
    return [event["id"] for event in response.json()]


async def test_range_includes_both_lagos_dates(school, child_id, mother):
    instants = ["10T23:59", "11T00:01", "12T23:58", "13T00:00"]
    results = [await school.post_scan(at=f"2027-01-{at}:00+01:00") for at in instants]

    event_ids = await list_event_ids(mother, child_id, "from=2027-01-11&to=2027-01-12")

    assert event_ids == [results[1]["eventId"], results[2]["eventId"]]


async def test_history_is_capped_at_twelve_months(school, child_id, sign_in, clock):
    await school.post_scan(at="2027-01-13T07:00:00Z")
    oldest_visible = await school.post_scan()
    clock.advance(days=365)

    event_ids = await list_event_ids(await sign_in(), child_id, "from=2020-01-01")

    assert event_ids == [oldest_visible["eventId"]]


def test_cap_of_a_leap_day_is_the_28th():
    assert get_earliest_activity_date(date(2028, 2, 29)) == date(2027, 2, 28)


async def test_reversed_range_is_rejected(child_id, mother):
    response = await mother.get(f"/children/{child_id}/events?from=2027-01-12&to=2027-01-11")

    assert read_invalid_fields(response) == ["to"]


async def test_removed_event_does_not_return_when_the_gate_resends_it(school, child_id, mother):
    scan = school.build_scan()
    [result] = await school.post_scans([scan])
    await school.delete(f"/events/{result['eventId']}")

    await school.post_scans([scan])

    assert await list_event_ids(mother, child_id, f"from={TODAY}") == []
