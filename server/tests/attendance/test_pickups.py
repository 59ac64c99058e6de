async def test_pickup_card_names_its_guardian(school, mother, pickup_card):
    await school.post_scan(type="pickup", cardSerialNumber=pickup_card["serialNumber"])

    [event] = (await mother.get_only_child())["todayEvents"]

    assert (event["adultName"], event["adultRelation"]) == ("Ngozi Eze", "Aunt")


async def test_pending_guardian_cannot_collect(school, pending_guardian):
    result = await school.post_scan(type="pickup", guardianId=pending_guardian["id"])

    assert result["reason"] == "guardian_not_approved"


async def test_guardian_cannot_collect_another_child(school, guardian, unrelated_parent):
    result = await school.post_scan(
        type="pickup", studentNumber="PC-900", guardianId=guardian["id"]
    )

    assert result["reason"] == "guardian_not_approved"


async def test_school_with_pickup_cards_must_identify_the_guardian(school, child_id):
    result = await school.post_scan(type="pickup", adultName="Ngozi Eze")

    assert result["reason"] == "guardian_not_approved"


async def test_school_without_pickup_cards_may_give_only_a_name(create_school):
    school = await create_school(has_pickup_cards=False)
    await school.put_student()

    result = await school.post_scan(type="pickup", adultName="Ngozi Eze")

    assert result["status"] == "recorded"
