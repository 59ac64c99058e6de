import asyncio

import pytest

from tests.support.clients import (
    TODAY,
    TOMORROW,
    build_early_pickup,
    build_request,
    read_error,
    read_invalid_fields,
)


@pytest.fixture
def submit_request(mother, child_id):
    async def submit_request(body, idempotency_key=None):
        headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
        return await mother.post(f"/children/{child_id}/requests", json=body, headers=headers)

    return submit_request


@pytest.mark.parametrize(
    "fields",
    [
        {"date": TODAY},
        {"type": "late_arrival", "date": TODAY, "time": "08:01"},
        {"reason": "🤒" * 500},
        {"endDate": TOMORROW},
        {"endDate": "2027-02-13"},
    ],
    ids=["absence today", "time ahead", "500 code points", "one-day range", "30 days"],
)
async def test_valid_request_is_pending(submit_request, fields):
    response = await submit_request(build_request(**fields))

    assert (response.status_code, response.json()["status"]) == (201, "pending")


@pytest.mark.parametrize(
    ("fields", "expected_fields"),
    [
        ({"date": "2027-01-13"}, ["date"]),
        ({"date": "2029-01-01"}, ["date"]),
        ({"time": "09:00"}, ["time"]),
        ({"type": "late_arrival"}, ["time"]),
        ({"type": "late_arrival", "time": "9.30am"}, ["time"]),
        ({"type": "late_arrival", "date": TODAY, "time": "08:00"}, ["time"]),
        ({"type": "late_arrival", "time": "09:00", "endDate": "2027-01-16"}, ["endDate"]),
        ({"type": "early_pickup"}, ["time", "guardianId"]),
        ({"endDate": TODAY}, ["endDate"]),
        ({"endDate": "2027-02-14"}, ["endDate"]),
        ({"reason": "  "}, ["reason"]),
        ({"reason": "🤒" * 501}, ["reason"]),
    ],
)
async def test_invalid_request_names_its_fields(submit_request, fields, expected_fields):
    assert read_invalid_fields(await submit_request(build_request(**fields))) == expected_fields


async def test_early_pickup_needs_an_approved_guardian(submit_request, pending_guardian):
    response = await submit_request(build_early_pickup(pending_guardian))

    assert read_invalid_fields(response) == ["guardianId"]


async def test_early_pickup_refuses_the_guardian_of_a_sibling(school, mother, guardian):
    sibling_id = await school.put_student(studentNumber="PC-002")

    response = await mother.post(
        f"/children/{sibling_id}/requests", json=build_early_pickup(guardian)
    )

    assert read_invalid_fields(response) == ["guardianId"]


async def test_late_arrival_and_early_pickup_can_share_a_day(submit_request, mother, guardian):
    await submit_request(build_request(type="late_arrival", time="09:30"))
    await submit_request(build_early_pickup(guardian))

    child = await mother.get_only_child()

    assert {request["time"] for request in child["openRequests"]} == {"09:30", "12:30"}


async def test_double_tap_creates_one_request(submit_request):
    responses = await asyncio.gather(*(submit_request(build_request(), "key") for _ in range(3)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_retry_succeeds_after_the_requested_time_has_passed(submit_request, clock):
    body = build_request(type="late_arrival", date=TODAY, time="08:01")
    first_response = await submit_request(body, "key")
    clock.advance(minutes=2)

    assert (await submit_request(body, "key")).json() == first_response.json()


async def test_key_reused_with_other_values_is_refused(submit_request):
    await submit_request(build_request(), "key")

    response = await submit_request(build_request(reason="Travel"), "key")

    assert read_error(response) == (409, "idempotency_conflict")


async def test_upcoming_pending_requests_are_bounded(submit_request):
    for _ in range(60):
        await submit_request(build_request())

    assert read_error(await submit_request(build_request())) == (409, "request_limit_reached")
