from tests.support.clients import read_error


async def test_list_marks_the_calling_phone(mother, sign_in):
    await sign_in(device_name="TECNO Spark 20")

    sessions = await mother.get_json("/sessions")

    assert {session["deviceName"]: session["isCurrent"] for session in sessions} == {
        "Galaxy A15": True,
        "TECNO Spark 20": False,
    }


async def test_first_sign_in_creates_no_alert(mother):
    assert await mother.list_inbox_items() == []


async def test_new_sign_in_alerts_the_other_sessions(mother, sign_in, deliver_pushes):
    await sign_in(device_name="TECNO Spark 20")

    [push], [item] = await deliver_pushes(), await mother.list_inbox_items(category="security")

    assert (push.title, push.deep_link) == ("New sign-in", "otide://settings/sessions")
    assert item["body"] == "TECNO Spark 20 signed in to your account."


async def test_revoked_phone_learns_why_on_its_next_request(mother, sign_in):
    other_phone = await sign_in()

    await mother.delete(f"/sessions/{other_phone.session_id}")

    assert read_error(await other_phone.get("/children")) == (401, "session_revoked")


async def test_revoked_phone_leaves_the_list(mother, sign_in):
    other_phone = await sign_in()

    await mother.delete(f"/sessions/{other_phone.session_id}")

    assert [session["id"] for session in await mother.get_json("/sessions")] == [mother.session_id]


async def test_own_sign_out_is_not_reported_as_a_revocation(mother):
    await mother.delete(f"/sessions/{mother.session_id}")

    assert read_error(await mother.get("/children")) == (401, "session_expired")
