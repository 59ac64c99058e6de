import asyncio

import pytest

from tests.support.clients import CARD_SERIAL_NUMBER, build_student, read_invalid_fields

pytestmark = pytest.mark.usefixtures("child_id")


def list_statuses(results):
    return [result["status"] for result in results]


async def test_card_scan_becomes_an_event_for_the_parent(school, card, mother):
    result = await school.post_scan(cardSerialNumber=CARD_SERIAL_NUMBER)

    [event] = (await mother.get_only_child())["todayEvents"]
    assert (event["id"], event["type"]) == (result["eventId"], "arrival")


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [({"cardSerialNumber": CARD_SERIAL_NUMBER}, "card_unknown"), ({}, "student_unknown")],
)
async def test_another_school_cannot_scan_the_student(other_school, card, fields, expected_reason):
    assert (await other_school.post_scan(**fields))["reason"] == expected_reason


async def test_resent_batch_records_only_the_new_scan(school):
    known_scans = [school.build_scan(at=f"2027-01-13T{hour:02}:00:00Z") for hour in range(20)]
    await school.post_scans(known_scans)

    results = await school.post_scans([*known_scans, school.build_scan()])

    assert list_statuses(results) == ["duplicate"] * 20 + ["recorded"]


@pytest.mark.parametrize(("seconds", "expected_status"), [(60, "duplicate"), (61, "recorded")])
async def test_repeat_within_sixty_seconds_is_a_duplicate(school, clock, seconds, expected_status):
    await school.post_scan()
    clock.advance(seconds=seconds)

    assert (await school.post_scan())["status"] == expected_status


async def test_repeat_within_one_batch_is_a_duplicate(school):
    results = await school.post_scans([school.build_scan(), school.build_scan()])

    assert list_statuses(results) == ["recorded", "duplicate"]


async def test_concurrent_repeats_record_one_event(school):
    results = await asyncio.gather(*(school.post_scan() for _ in range(5)))

    assert sorted(list_statuses(results)) == ["duplicate"] * 4 + ["recorded"]


async def test_scans_with_wrong_clocks_do_not_fail_the_batch(school):
    instants = ["0001-01-01T00:00:00+14:00", "2000-01-01T00:00:00Z", "2035-01-01T00:00:00Z"]
    scans = [school.build_scan(at=at) for at in instants]

    results = await school.post_scans([*scans, school.build_scan()])

    assert [result["reason"] for result in results] == ["time_out_of_range"] * 3 + [None]


async def test_late_scans_are_ordered_by_their_time(school, mother):
    await school.post_scan(type="arrival", at="2027-01-14T07:42:00+01:00")
    await school.post_scan(type="dropoff", at="2027-01-14T07:40:00+01:00")

    child = await mother.get_only_child()

    assert [event["type"] for event in child["todayEvents"]] == ["dropoff", "arrival"]


async def test_instant_without_an_offset_is_rejected(school):
    scan = school.build_scan(at="2027-01-14T07:42:00")

    response = await school.post("/scans", json={"scans": [scan]})

    assert read_invalid_fields(response) == ["scans.0.at"]


async def test_statement_count_does_not_grow_with_the_batch(school, mother, record_statements):
    numbers = [f"S{index}" for index in range(50)]
    await school.put_students([build_student(studentNumber=number) for number in numbers])
    with record_statements() as statements_for_one:
        await school.post_scan()

    with record_statements() as statements_for_fifty:
        await school.post_scans([school.build_scan(studentNumber=number) for number in numbers])

    assert len(statements_for_fifty) == len(statements_for_one)
