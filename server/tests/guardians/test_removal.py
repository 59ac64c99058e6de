from tests.support.clients import build_early_pickup, read_error


async def test_removal_stops_the_pickup_card_at_once(school, mother, guardian, pickup_card):
    await mother.delete(f"/guardians/{guardian['id']}")

    result = await school.post_scan(type="pickup", cardSerialNumber=pickup_card["serialNumber"])

    assert result["reason"] == "card_blocked"
    assert await school.get_json("/card-denylist") == [pickup_card["serialNumber"]]


async def test_removed_guardian_cannot_collect_by_id(school, mother, guardian):
    await mother.delete(f"/guardians/{guardian['id']}")

    result = await school.post_scan(type="pickup", guardianId=guardian["id"])

    assert result["reason"] == "guardian_not_approved"


async def test_other_parent_is_told_once(mother, father, guardian):
    await mother.delete(f"/guardians/{guardian['id']}")
    await mother.delete(f"/guardians/{guardian['id']}")

    assert await father.list_inbox_titles(category="security") == ["Guardian removed"]
    assert await mother.list_inbox_titles(category="security") == []


async def test_early_pickup_is_flagged_to_the_parent_and_the_school(
    school, child_id, mother, guardian
):
    await mother.post_request(child_id, **build_early_pickup(guardian))

    await mother.delete(f"/guardians/{guardian['id']}")

    [request] = (await school.get_json("/requests"))["items"]
    assert request["guardianRemoved"] is True
    assert "Early pickup needs another adult" in await mother.list_inbox_titles()


async def test_only_the_submitter_can_remove(father, guardian):
    assert read_error(await father.delete(f"/guardians/{guardian['id']}")) == (403, "not_author")


async def test_withdrawn_application_cannot_be_approved(school, mother, pending_guardian):
    path = f"/guardians/{pending_guardian['id']}"
    await mother.delete(path)

    response = await school.post(f"{path}/decision", json={"status": "approved"})

    assert read_error(response) == (409, "guardian_status_conflict")


async def test_guardian_removed_by_the_school_leaves_the_list(school, child_id, mother, guardian):
    await school.decide_guardian(guardian, "removed")

    assert await mother.get_json(f"/children/{child_id}/guardians") == []
