from tests.support.servers import open_update_stream


async def test_scan_names_the_changed_resources(server_url, school, child_id, mother):
    async with open_update_stream(server_url, mother) as stream:
        await school.post_scan()

        event = await stream.read_event("resources_changed")

    assert event["paths"] == ["/children", f"/children/{child_id}/events"]


async def test_open_app_gets_alerts_without_a_push_token(server_url, school, mother):
    async with open_update_stream(server_url, mother) as stream:
        await school.post_scan()

        alert = await stream.read_event("alert")

    assert alert["title"] == "Adaeze Okafor arrived"


async def test_stream_carries_nothing_about_other_families(
    server_url, school, mother, unrelated_parent
):
    async with open_update_stream(server_url, unrelated_parent) as stream:
        await school.post_scan()
        await school.post_scan(studentNumber="PC-900")

        first_alert = await stream.read_event("alert")

    assert first_alert["title"] == "Zainab Bello arrived"


async def test_open_stream_holds_no_pooled_connection(server_url, mother, pool):
    async with open_update_stream(server_url, mother):
        assert pool.engine.pool.checkedout() == 0


async def test_revocation_closes_the_stream(server_url, mother, sign_in):
    other_phone = await sign_in()

    async with open_update_stream(server_url, other_phone) as stream:
        await mother.delete(f"/sessions/{other_phone.session_id}")

        assert await stream.read_event() is None


async def test_account_deletion_closes_the_stream(server_url, mother):
    async with open_update_stream(server_url, mother) as stream:
        await mother.delete("/account")

        assert await stream.read_event() is None


async def test_disabled_alert_is_not_streamed(server_url, school, mother):
    await mother.put_json("/prefs", arrival=False)

    async with open_update_stream(server_url, mother) as stream:
        await school.post_scan(type="arrival")
        await school.post_scan(type="departure")

        first_alert = await stream.read_event("alert")

    assert first_alert["kind"] == "departure"
