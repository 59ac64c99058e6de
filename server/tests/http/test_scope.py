"""Every route that takes an id answers 404 to a caller who does not own that resource."""

import pytest

from otide.main import create_parent_api, create_school_api
from tests.support.clients import TODAY, build_request, encode_image, read_error

GUARDIAN_FIELDS = {"fullName": "Musa Ibrahim", "relation": "Driver", "phone": "08095550177"}
PHOTO_FILES = {"photo": ("photo.jpg", encode_image())}

PARENT_CALLS = {
    "GET /children/{child_id}/events": {"params": {"from": TODAY}},
    "GET /children/{child_id}/guardians": {},
    "POST /children/{child_id}/guardians": {"data": GUARDIAN_FIELDS, "files": PHOTO_FILES},
    "GET /children/{child_id}/purchases": {},
    "GET /children/{child_id}/requests": {},
    "POST /children/{child_id}/requests": {"json": build_request()},
    "GET /children/{child_id}/wallet": {},
    "PUT /children/{child_id}/wallet": {"json": {"dailyLimitKobo": 0, "lowBalanceKobo": 0}},
    "POST /cards/{card_id}/block": {"json": {"reason": "lost"}},
    "GET /guardians/{guardian_id}/photo": {},
    "DELETE /guardians/{guardian_id}": {},
    "GET /inbox/{item_id}": {},
    "POST /inbox/{item_id}/read": {},
    "GET /requests/{request_id}": {},
    "POST /requests/{request_id}/cancel": {},
    "DELETE /sessions/{session_id}": {},
}
SCHOOL_CALLS = {
    "DELETE /events/{event_id}": {},
    "POST /guardians/{guardian_id}/decision": {"json": {"status": "removed"}},
    "GET /guardians/{guardian_id}/photo": {},
    "PUT /guardians/{guardian_id}/photo": {"files": PHOTO_FILES},
    "POST /purchases/{purchase_id}/refund": {},
    "POST /requests/{request_id}/reply": {"json": {"status": "approved"}},
    "DELETE /students/{child_id}": {},
    "POST /students/{child_id}/guardians": {"json": GUARDIAN_FIELDS},
}


@pytest.fixture
def send_call(resource_ids):
    async def send_call(client, call, options):
        method, path = call.split()
        return await client.request(method, path.format(**resource_ids), **options)

    return send_call


@pytest.mark.parametrize(
    ("create_api", "calls"), [(create_parent_api, PARENT_CALLS), (create_school_api, SCHOOL_CALLS)]
)
def test_every_route_with_an_id_is_listed_here(create_api, calls):
    paths = create_api().openapi()["paths"]

    routes = {f"{method.upper()} {path}" for path in paths if "{" in path for method in paths[path]}

    assert routes == set(calls)


@pytest.mark.parametrize("call", PARENT_CALLS)
async def test_only_the_owning_parent_finds_the_resource(send_call, mother, unrelated_parent, call):
    refused = await send_call(unrelated_parent, call, PARENT_CALLS[call])
    accepted = await send_call(mother, call, PARENT_CALLS[call])

    assert read_error(refused) == (404, "not_found")
    assert accepted.is_success


@pytest.mark.parametrize("call", SCHOOL_CALLS)
async def test_only_the_owning_school_finds_the_resource(send_call, school, other_school, call):
    refused = await send_call(other_school, call, SCHOOL_CALLS[call])
    accepted = await send_call(school, call, SCHOOL_CALLS[call])

    assert read_error(refused) == (404, "not_found")
    assert accepted.is_success


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/cards", {"kind": "student", "serialNumber": "1"}),
        ("/top-ups", {"externalId": "1", "amountKobo": 100}),
    ],
)
async def test_child_id_in_a_body_is_scoped_too(other_school, child_id, path, fields):
    response = await other_school.post(path, json={"childId": child_id, **fields})

    assert read_error(response) == (404, "not_found")
