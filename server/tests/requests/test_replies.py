import asyncio

import pytest

from tests.support.clients import read_error


@pytest.fixture
async def path(mother, child_id):
    """The path of a pending absence from 15 to 18 January that `mother` sent."""
    request = await mother.post_request(child_id, endDate="2027-01-18")
    return f"/requests/{request['id']}"


async def test_school_lists_requests_by_status(school, child_id, mother, path):
    await mother.post_json(f"{path}/cancel")
    pending_request = await mother.post_request(child_id)

    page = await school.get_json("/requests", status="pending")

    assert [request["id"] for request in page["items"]] == [pending_request["id"]]


async def test_other_parent_sees_the_reply(school, child_id, father, path):
    await school.post_json(f"{path}/reply", status="approved", reply="Get well soon.")

    [request] = (await father.get_json(f"/children/{child_id}/requests"))["items"]

    assert (request["status"], request["reply"]) == ("approved", "Get well soon.")


async def test_reply_sends_one_alert_that_opens_the_request(school, child_id, path, deliver_pushes):
    await school.post_json(f"{path}/reply", status="approved", reply="Get well soon.")

    [push] = await deliver_pushes()

    assert push.title == "Absence approved"
    assert push.body == "Adaeze Okafor, Fri 15 Jan to Mon 18 Jan: Get well soon."
    assert push.deep_link == f"otide://children/{child_id}{path}"


async def test_only_the_author_can_cancel(father, path):
    assert (await father.get_json(path))["canCancel"] is False
    assert read_error(await father.post(f"{path}/cancel")) == (403, "not_author")


async def test_answered_request_cannot_be_cancelled(school, mother, path):
    await school.post_json(f"{path}/reply", status="declined")

    assert read_error(await mother.post(f"{path}/cancel")) == (409, "request_not_pending")


async def test_one_of_a_racing_cancellation_and_reply_wins(school, mother, path):
    responses = await asyncio.gather(
        mother.post(f"{path}/cancel"), school.post(f"{path}/reply", json={"status": "approved"})
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert read_error(refused) == (409, "request_not_pending")
    assert (await mother.get_json(path))["status"] == accepted.json()["status"]
