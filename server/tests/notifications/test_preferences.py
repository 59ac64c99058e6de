async def test_every_alert_is_on_by_default(mother):
    assert set((await mother.get_json("/prefs")).values()) == {True}


async def test_omitted_preference_is_unchanged(mother):
    await mother.put_json("/prefs", arrival=False)

    prefs = await mother.put_json("/prefs", noArrival=False)

    assert [name for name, is_on in prefs.items() if not is_on] == ["arrival", "noArrival"]


async def test_disabled_alert_fills_the_inbox_without_a_push(school, mother, deliver_pushes):
    await mother.put_json("/prefs", announcement=False)

    await school.post_announcement()

    assert await mother.list_inbox_titles() == ["Sports day"]
    assert await deliver_pushes() == []


async def test_security_alert_ignores_the_preferences(mother, sign_in, deliver_pushes):
    await mother.put_json("/prefs", **dict.fromkeys(await mother.get_json("/prefs"), False))

    await sign_in()

    assert [push.kind for push in await deliver_pushes()] == ["security"]
