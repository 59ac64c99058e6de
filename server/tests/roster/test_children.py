from tests.support.clients import build_student


async def test_children_of_two_schools_are_in_one_account(mother, other_school):
    await other_school.put_student(fullName="Tobenna Okafor")

    children = await mother.get_json("/children")

    assert [(child["fullName"], child["school"]["name"]) for child in children] == [
        ("Adaeze Okafor", "Palmcrest College"),
        ("Tobenna Okafor", "Lagoon View School"),
    ]


async def test_parent_sees_only_their_own_children(child_id, unrelated_parent):
    assert (await unrelated_parent.get_only_child())["fullName"] == "Zainab Bello"


async def test_wallet_is_null_without_a_store(create_school, sign_in):
    await (await create_school(has_store=False)).put_student()
    parent = await sign_in()

    assert (await parent.get_only_child())["wallet"] is None


async def test_parent_sees_only_the_end_of_a_card_number(mother, card):
    response = await mother.get("/children")

    assert response.json()[0]["cards"][0]["serialSuffix"] == "4821"
    assert card["serialNumber"] not in response.text


async def test_today_starts_at_lagos_midnight(school, mother):
    await school.post_scan(type="departure", at="2027-01-13T22:59:00Z")
    await school.post_scan(type="arrival", at="2027-01-13T23:00:00Z")

    child = await mother.get_only_child()

    assert [event["type"] for event in child["todayEvents"]] == ["arrival"]


async def test_statement_count_is_the_same_for_one_child_and_ten(school, mother, record_statements):
    with record_statements() as statements_for_one:
        await mother.get_json("/children")
    await school.put_students([build_student(studentNumber=f"S{index}") for index in range(9)])

    with record_statements() as statements_for_ten:
        children = await mother.get_json("/children")

    assert len(children) == 10
    assert len(statements_for_one) == len(statements_for_ten) == 2
