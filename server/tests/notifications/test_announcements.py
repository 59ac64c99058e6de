from uuid import uuid4

from sqlalchemy import func, select

from otide.core.database import insert_rows
from otide.domain.accounts.models import DeviceSession, Parent
from otide.domain.notifications.models import AlertPrefs, PushDelivery
from tests.support.clients import build_parent, build_student, read_invalid_fields
from tests.support.fakes import START_TIME


async def add_signed_in_parents(pool, school, parent_count):
    phones = [f"+234810{index:07}" for index in range(parent_count)]
    await school.put_students(
        [
            build_student(
                studentNumber=f"S{start}",
                parents=list(map(build_parent, phones[start : start + 5])),
            )
            for start in range(0, parent_count, 5)
        ]
    )
    parents = [{"id": uuid4(), "phone": phone, "created_at": START_TIME} for phone in phones]
    prefs = [{"parent_id": parent["id"]} for parent in parents]
    sessions = [
        {
            "id": uuid4(),
            "parent_id": parent["id"],
            "device_name": "Pixel",
            "platform": "android",
            "push_token": str(parent["id"]),
            "created_at": START_TIME,
            "last_active_at": START_TIME,
        }
        for parent in parents
    ]
    async with pool.transactional.begin() as database:
        for model, rows in [(Parent, parents), (AlertPrefs, prefs), (DeviceSession, sessions)]:
            await insert_rows(database, model=model, rows=rows)


async def test_parent_of_siblings_gets_one_item_naming_the_school(school, mother):
    await school.put_student(studentNumber="PC-002")

    await school.post_announcement()

    [item] = await mother.list_inbox_items()
    assert (item["schoolName"], item["childId"]) == ("Palmcrest College", None)


async def test_class_announcement_reaches_only_that_class(school, mother, unrelated_parent):
    await school.post_announcement(className="jss 2")

    assert await mother.list_inbox_titles() == ["Sports day"]
    assert await unrelated_parent.list_inbox_titles() == []


async def test_announcement_stays_within_its_school(other_school, mother):
    await other_school.post_announcement()

    assert await mother.list_inbox_titles() == []


async def test_unknown_class_is_rejected(school, child_id):
    body = {"externalId": "1", "title": "Trip", "body": "On Friday.", "className": "JSS 9"}

    assert read_invalid_fields(await school.post("/announcements", json=body)) == ["className"]


async def test_retry_notifies_nobody_again(school, mother):
    await school.post_announcement(externalId="sports")

    await school.post_announcement(externalId="sports")

    assert await mother.list_inbox_titles() == ["Sports day"]


async def test_long_text_is_whole_in_the_inbox_and_cut_in_the_push(school, mother, deliver_pushes):
    await school.post_announcement(body="🎉" * 5000)

    [item], [push] = await mother.list_inbox_items(), await deliver_pushes()

    assert (len(item["body"]), len(push.body)) == (5000, 240)


async def test_push_opens_its_inbox_item(school, mother, deliver_pushes):
    await school.post_announcement()

    [item], [push] = await mother.list_inbox_items(), await deliver_pushes()

    assert push.deep_link == f"otide://inbox/{item['id']}"


async def test_statement_count_is_the_same_for_5000_parents(
    pool, school, deliver_pushes, record_statements
):
    with record_statements() as statements_for_one:
        await school.post_announcement()
    await deliver_pushes()
    await add_signed_in_parents(pool, school, 5000)

    with record_statements() as statements_for_all:
        await school.post_announcement()

    async with pool.autocommit() as database:
        assert await database.scalar(select(func.count(PushDelivery.id))) == 5001
    assert len(statements_for_all) == len(statements_for_one)
