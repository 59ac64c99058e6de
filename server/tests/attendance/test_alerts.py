import pytest


@pytest.mark.parametrize(
    ("event_type", "adult_name", "expected_title", "expected_summary"),
    [
        ("arrival", None, "Adaeze Okafor arrived", "At 7:42 AM"),
        ("departure", None, "Adaeze Okafor left school", "At 7:42 AM"),
        ("dropoff", "Emeka Okafor", "Adaeze Okafor was dropped off", "By Emeka Okafor at 7:42 AM"),
    ],
)
async def test_alert_names_the_child_the_adult_and_the_time_of_the_scan(
    school, deliver_pushes, event_type, adult_name, expected_title, expected_summary
):
    await school.post_scan(type=event_type, adultName=adult_name, at="2027-01-14T06:42:00Z")

    [push] = await deliver_pushes()

    assert (push.title, push.body) == (expected_title, f"{expected_summary} · Palmcrest College")


async def test_pickup_alert_names_the_guardian_on_record(school, guardian, deliver_pushes):
    await school.post_scan(type="pickup", guardianId=guardian["id"], adultName="Someone Else")

    [push] = await deliver_pushes()

    assert push.body.startswith("By Ngozi Eze at 8:00 AM")


async def test_resent_scan_pushes_once_per_session(school, father, deliver_pushes):
    await father.register_push_token("father-token")
    scan = school.build_scan()

    await school.post_scans([scan])
    await school.post_scans([scan])

    tokens = sorted(push.push_token for push in await deliver_pushes())
    assert tokens == ["father-token", "mother-token"]


async def test_scan_of_an_earlier_day_sends_no_push(school, deliver_pushes):
    await school.post_scan(at="2027-01-13T06:42:00Z")

    assert await deliver_pushes() == []


async def test_attendance_is_not_in_the_inbox(school, mother):
    await school.post_scan()

    assert await mother.list_inbox_items() == []


async def test_removing_an_event_of_today_sends_one_correction(school, deliver_pushes):
    result = await school.post_scan()

    await school.delete(f"/events/{result['eventId']}")
    await school.delete(f"/events/{result['eventId']}")

    _arrival, correction = await deliver_pushes()
    assert correction.body.startswith("The arrival at 8:00 AM was recorded by mistake.")
