from tests.support.clients import CARD_SERIAL_NUMBER, read_error, read_invalid_fields


async def replace_card(school, card, serial_number="73005000"):
    body = {"childId": card["childId"], "kind": "student", "serialNumber": serial_number}
    return await school.post("/cards", json=body | {"replacesCardId": card["id"]})


async def test_retry_returns_the_same_card(school, child_id, card):
    assert await school.issue_card(child_id) == card


async def test_serial_number_of_another_student_is_refused(school, card):
    sibling_id = await school.put_student(studentNumber="PC-002")
    body = {"childId": sibling_id, "kind": "student", "serialNumber": CARD_SERIAL_NUMBER}

    assert read_error(await school.post("/cards", json=body)) == (409, "serial_number_in_use")


async def test_pickup_card_must_name_a_guardian(school, child_id):
    body = {"childId": child_id, "kind": "pickup", "serialNumber": "1"}

    assert read_invalid_fields(await school.post("/cards", json=body)) == ["guardianId"]


async def test_parent_sees_the_holder_of_a_pickup_card(mother, card, pickup_card):
    cards = (await mother.get_only_child())["cards"]

    assert [card["holderName"] for card in cards] == [None, "Ngozi Eze"]


async def test_replacement_stops_the_old_card(school, card):
    await replace_card(school, card)

    assert await school.get_json("/card-denylist") == [CARD_SERIAL_NUMBER]


async def test_replacement_takes_the_place_of_the_blocked_card(school, mother, card):
    await mother.post_json(f"/cards/{card['id']}/block", reason="lost")

    await replace_card(school, card)

    [current_card] = (await mother.get_only_child())["cards"]
    assert (current_card["serialSuffix"], current_card["status"]) == ("5000", "active")
    assert await mother.list_inbox_titles() == ["New card issued"]


async def test_replacement_spends_the_same_balance(school, child_id, card):
    await school.post_top_up(child_id, 100_000)
    await replace_card(school, card)

    result = await school.post_purchase(30_000, cardSerialNumber="73005000")

    assert result["balanceKobo"] == 70_000


async def test_card_is_replaced_only_once(school, card):
    await replace_card(school, card)

    response = await replace_card(school, card, "73006000")

    assert read_error(response) == (409, "card_already_replaced")
