import asyncio

import pytest

from tests.support.clients import build_parent, read_error, read_invalid_fields, read_json


async def list_guardian_names(parent, child_id):
    guardians = await parent.get_json(f"/children/{child_id}/guardians")
    return [guardian["fullName"] for guardian in guardians]


async def test_application_awaits_the_school(school, pending_guardian):
    [guardian] = (await school.get_json("/guardians", status="pending"))["items"]

    assert (guardian["id"], guardian["phone"]) == (pending_guardian["id"], "+2348025550131")


async def test_application_needs_pickup_cards(create_school, sign_in):
    child_id = await (await create_school(has_pickup_cards=False)).put_student()

    response = await (await sign_in()).upload_guardian(child_id)

    assert read_error(response) == (403, "pickup_cards_not_enabled")


@pytest.mark.parametrize("fields", [{"fullName": " "}, {"relation": " "}, {"phone": "0123"}])
async def test_invalid_field_is_named(mother, child_id, fields):
    assert read_invalid_fields(await mother.upload_guardian(child_id, **fields)) == list(fields)


async def test_photo_is_required(mother, child_id):
    form = {"fullName": "Ngozi Eze", "relation": "Aunt", "phone": "08025550131"}

    response = await mother.post(f"/children/{child_id}/guardians", data=form)

    assert read_invalid_fields(response) == ["photo"]


async def test_retried_upload_creates_one_guardian(mother, child_id):
    uploads = [
        mother.upload_guardian(child_id, headers={"Idempotency-Key": "key"}) for _ in range(2)
    ]

    first_response, second_response = await asyncio.gather(*uploads)

    assert read_json(first_response) == read_json(second_response)


async def test_same_person_cannot_be_added_twice(father, child_id, pending_guardian):
    assert read_error(await father.upload_guardian(child_id)) == (409, "guardian_duplicate")


async def test_list_is_ordered_approved_pending_rejected(school, child_id, mother):
    rejected = read_json(await mother.upload_guardian(child_id, fullName="Bisi"))
    await school.decide_guardian(rejected, "rejected")
    await mother.upload_guardian(child_id, fullName="Musa")
    await school.post_json(
        f"/students/{child_id}/guardians", fullName="Uche", relation="Uncle", phone="08025550199"
    )

    assert await list_guardian_names(mother, child_id) == ["Uche", "Musa", "Bisi"]


async def test_rejection_is_a_reply_with_the_note(school, mother, pending_guardian, deliver_pushes):
    await school.decide_guardian(pending_guardian, "rejected", note="The photo is too dark.")

    [item], [push] = await mother.list_inbox_items(category="reply"), await deliver_pushes()

    expected_body = "Ngozi Eze cannot collect Adaeze Okafor. The photo is too dark."
    assert item["body"] == push.body == expected_body


async def test_repeated_decision_alerts_once(school, mother, guardian):
    await school.decide_guardian(guardian, "approved")

    assert await mother.list_inbox_titles() == ["Guardian approved"]


async def test_named_parent_who_can_collect_is_a_guardian(school, child_id, mother):
    await school.put_student(parents=[build_parent(fullName="Chioma Okafor", canCollect=True)])

    assert await list_guardian_names(mother, child_id) == ["Chioma Okafor"]


async def test_parent_stops_being_a_guardian_when_that_is_withdrawn(school, child_id, mother):
    await school.put_student(parents=[build_parent(fullName="Chioma Okafor", canCollect=True)])

    await school.put_student(parents=[build_parent(canCollect=False)])

    assert await list_guardian_names(mother, child_id) == []
