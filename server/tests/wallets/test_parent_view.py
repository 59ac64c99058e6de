import pytest

from tests.support.clients import TODAY, read_error, read_invalid_fields


@pytest.mark.parametrize(
    "fields", [{"dailyLimitKobo": 5_000_001}, {"dailyLimitKobo": -1}, {"lowBalanceKobo": -1}]
)
async def test_limit_out_of_range_is_rejected(mother, child_id, fields):
    body = {"dailyLimitKobo": None, "lowBalanceKobo": None} | fields

    response = await mother.put(f"/children/{child_id}/wallet", json=body)

    assert read_invalid_fields(response) == list(fields)


async def test_school_without_a_store_has_no_wallet(create_school, sign_in):
    child_id = await (await create_school(has_store=False)).put_student()

    response = await (await sign_in()).get(f"/children/{child_id}/wallet")

    assert read_error(response) == (404, "not_found")


async def test_day_lists_each_purchase_with_its_status(school, child_id, mother, prepare_wallet):
    await prepare_wallet(100_000)
    await school.post_purchase(10_000)
    await school.post_purchase(900_000)
    await school.post_json(f"/purchases/{(await school.post_purchase(20_000))['id']}/refund")

    day = await mother.get_json(f"/children/{child_id}/purchases", day=TODAY)

    statuses = {purchase["totalKobo"]: purchase["status"] for purchase in day["purchases"]}
    assert statuses == {10_000: "approved", 900_000: "declined", 20_000: "refunded"}


async def test_previous_day_skips_days_without_entries(school, child_id, mother, clock):
    await school.post_top_up(child_id, 100_000)
    clock.advance(days=9)

    day = await mother.get_json(f"/children/{child_id}/purchases")

    assert (day["topUps"], day["previousDay"]) == ([], TODAY)


async def test_earliest_day_has_no_previous_day(school, child_id, mother):
    await school.post_top_up(child_id, 100_000)

    day = await mother.get_json(f"/children/{child_id}/purchases", day=TODAY)

    assert (len(day["topUps"]), day["previousDay"]) == (1, None)
