from tests.support.clients import FATHER_PHONE, build_parent, read_invalid_fields


async def test_pages_list_every_item_newest_first(school, mother, clock):
    for index in range(25):
        clock.advance(seconds=1)
        await school.post_announcement(title=str(index))

    first_page = await mother.get_json("/inbox")
    second_page = await mother.get_json("/inbox", cursor=first_page["nextCursor"])

    items = first_page["items"] + second_page["items"]
    assert [int(item["title"]) for item in items] == list(reversed(range(25)))


async def test_malformed_cursor_is_rejected(mother):
    assert read_invalid_fields(await mother.get("/inbox?cursor=abc")) == ["cursor"]


async def test_category_filters_the_items(school, child_id, mother):
    await school.post_announcement()
    await school.post_top_up(child_id, 100_000)

    assert await mother.list_inbox_titles(category="wallet") == ["Wallet topped up"]


async def test_reading_an_item_lowers_the_unread_count(school, mother):
    await school.post_announcement()
    await school.post_announcement()
    item, _ = await mother.list_inbox_items()

    await mother.post_json(f"/inbox/{item['id']}/read")

    assert (await mother.get_json("/inbox"))["unreadCount"] == 1


async def test_mark_all_read_affects_only_the_caller(school, mother, father):
    await school.post_announcement()

    await mother.post_json("/inbox/read-all")

    assert (await mother.get_json("/inbox"))["unreadCount"] == 0
    assert (await father.get_json("/inbox"))["unreadCount"] == 1


async def test_removed_number_loses_the_items_of_that_child_only(school, child_id, mother):
    sibling_id = await school.put_student(studentNumber="PC-002")
    await school.post_top_up(child_id, 100_000)
    await school.post_top_up(sibling_id, 100_000)
    await school.post_announcement()

    await school.put_student(parents=[build_parent(FATHER_PHONE)])

    assert {item["childId"] for item in await mother.list_inbox_items()} == {sibling_id, None}


async def test_announcements_go_with_the_last_child_in_the_school(school, child_id, mother):
    await school.post_announcement()

    await school.delete(f"/students/{child_id}")

    assert await mother.list_inbox_items() == []
