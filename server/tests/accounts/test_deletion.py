from tests.support.clients import read_error


async def test_deletion_signs_out_every_phone(mother, sign_in):
    other_phone = await sign_in()

    await mother.delete("/account")

    assert read_error(await other_phone.get("/children")) == (401, "session_expired")


async def test_deletion_drops_queued_pushes(school, mother, deliver_pushes):
    await school.post_scan()

    await mother.delete("/account")

    assert await deliver_pushes() == []


async def test_next_sign_in_is_a_new_account_with_the_same_children(
    school, child_id, mother, sign_in
):
    await school.post_announcement()
    await mother.put_json("/prefs", arrival=False)
    await mother.delete("/account")

    parent = await sign_in()

    assert (await parent.get_only_child())["id"] == child_id
    assert await parent.list_inbox_items() == []
    assert (await parent.get_json("/prefs"))["arrival"] is True


async def test_school_keeps_requests_and_guardians(school, child_id, mother, guardian):
    request = await mother.post_request(child_id)

    await mother.delete("/account")

    [kept_request] = (await school.get_json("/requests"))["items"]
    [kept_guardian] = (await school.get_json("/guardians"))["items"]
    assert (kept_request["id"], kept_request["parentId"]) == (request["id"], None)
    assert (kept_guardian["id"], kept_guardian["submittedBy"]) == (guardian["id"], None)


async def test_other_parent_keeps_their_inbox(school, mother, father):
    await school.post_announcement()

    await mother.delete("/account")

    assert await father.list_inbox_titles() == ["Sports day"]
