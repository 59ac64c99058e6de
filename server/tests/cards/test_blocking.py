import pytest

from tests.support.clients import CARD_SERIAL_NUMBER

MISUSE_TITLE = "Someone tried a blocked card"


@pytest.fixture
def block_card(mother, card):
    async def block_card(card=card, reason="stolen"):
        return await mother.post_json(f"/cards/{card['id']}/block", reason=reason)

    return block_card


async def test_school_lists_the_blocked_card_for_replacement(school, card, pickup_card, block_card):
    await block_card()

    [listed_card] = (await school.get_json("/cards", status="blocked"))["items"]

    assert (listed_card["id"], listed_card["blockedReason"]) == (card["id"], "stolen")


async def test_repeated_block_changes_nothing(block_card, clock):
    blocked_card = await block_card()
    clock.advance(minutes=1)

    assert await block_card(reason="lost") == blocked_card


async def test_only_the_other_parents_are_told(mother, father, block_card):
    await block_card()

    assert await father.list_inbox_titles() == ["Card blocked"]
    assert await mother.list_inbox_titles() == []


async def test_store_refuses_a_blocked_card(school, child_id, block_card):
    await school.post_top_up(child_id, 100_000)
    await block_card()

    result = await school.post_purchase(30_000)

    assert (result["reason"], result["balanceKobo"]) == ("card_blocked", 100_000)


async def test_pickup_with_a_blocked_card_is_refused(school, pickup_card, block_card):
    await block_card(pickup_card)

    result = await school.post_scan(type="pickup", cardSerialNumber=pickup_card["serialNumber"])

    assert result["reason"] == "card_blocked"


async def test_block_is_checked_before_duplicates(school, clock, block_card):
    await school.post_scan(cardSerialNumber=CARD_SERIAL_NUMBER)
    clock.advance(seconds=10)
    await block_card()

    result = await school.post_scan(cardSerialNumber=CARD_SERIAL_NUMBER)

    assert (result["status"], result["reason"]) == ("rejected", "card_blocked")


async def test_scan_from_before_the_block_is_recorded(school, block_card):
    await block_card()

    result = await school.post_scan(cardSerialNumber=CARD_SERIAL_NUMBER, at="2027-01-14T06:42:00Z")

    assert result["status"] == "recorded"


async def test_late_upload_alerts_with_the_time_of_the_scan(school, mother, clock, block_card):
    await block_card()
    clock.advance(days=1)

    await school.post_scan(cardSerialNumber=CARD_SERIAL_NUMBER, at="2027-01-14T13:05:00Z")

    [item] = await mother.list_inbox_items(category="security")
    assert item["body"].endswith("at the school gate at 2:05 PM on Thu 14 Jan.")


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (60, 2)])
async def test_misuse_alerts_once_per_hour(
    school, mother, clock, block_card, minutes, expected_count
):
    await block_card()
    await school.post_scan(cardSerialNumber=CARD_SERIAL_NUMBER)
    clock.advance(minutes=minutes)

    await school.post_purchase(30_000)

    assert await mother.list_inbox_titles() == [MISUSE_TITLE] * expected_count
