from tests.support.clients import read_error

PATH = "/sessions/current/test-alert"


async def test_alert_goes_to_the_calling_phone_only(sign_in, deliver_pushes):
    second_phone = await sign_in()
    await second_phone.register_push_token("second-token")

    await second_phone.post_json(PATH)

    pushes = await deliver_pushes()
    assert [push.push_token for push in pushes if push.title == "Test alert"] == ["second-token"]


async def test_phone_without_a_token_is_told_so(mother):
    assert read_error(await mother.post(PATH)) == (409, "push_unavailable")


async def test_fourth_alert_in_ten_minutes_is_refused(mother):
    await mother.register_push_token("mother-token")
    for _ in range(3):
        await mother.post_json(PATH)

    assert read_error(await mother.post(PATH)) == (429, "rate_limited")
