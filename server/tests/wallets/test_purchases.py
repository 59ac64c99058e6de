import asyncio

import pytest

from tests.support.clients import build_purchase, read_error, read_invalid_fields


@pytest.mark.parametrize(
    ("daily_limit_kobo", "expected_reason"),
    [(0, "daily_limit_exceeded"), (29_999, "daily_limit_exceeded"), (30_000, None), (None, None)],
)
async def test_daily_limit_allows_spending_up_to_it(
    school, prepare_wallet, daily_limit_kobo, expected_reason
):
    await prepare_wallet(100_000, daily_limit_kobo=daily_limit_kobo)

    assert (await school.post_purchase(30_000))["reason"] == expected_reason


async def test_daily_limit_resets_at_lagos_midnight(school, clock, prepare_wallet):
    await prepare_wallet(100_000, daily_limit_kobo=30_000)
    await school.post_purchase(30_000)
    clock.advance(hours=16)

    assert (await school.post_purchase(30_000))["status"] == "approved"


async def test_item_amount_is_the_line_total(school, prepare_wallet):
    await prepare_wallet(100_000)
    items = [{"name": "Water", "qty": 2, "amountKobo": 30_000}] * 2

    assert (await school.post_purchase(None, items=items))["balanceKobo"] == 40_000


async def test_concurrent_purchases_cannot_overdraw(school, prepare_wallet):
    await prepare_wallet(50_000)

    results = await asyncio.gather(school.post_purchase(40_000), school.post_purchase(40_000))

    assert {result["reason"] for result in results} == {None, "insufficient_balance"}


async def test_concurrent_purchases_respect_the_daily_limit(school, prepare_wallet):
    await prepare_wallet(1_000_000, daily_limit_kobo=100_000)

    results = await asyncio.gather(*(school.post_purchase(40_000) for _ in range(8)))

    assert [result["status"] for result in results].count("approved") == 2


async def test_concurrent_retries_charge_once(school, prepare_wallet):
    await prepare_wallet(100_000)

    results = await asyncio.gather(
        *(school.post_purchase(30_000, externalId="1") for _ in range(4))
    )

    assert {(result["status"], result["balanceKobo"]) for result in results} == {
        ("approved", 70_000)
    }


async def test_retry_of_a_decline_stays_declined_after_a_top_up(school, child_id, card):
    await school.post_purchase(30_000, externalId="1")
    await school.post_top_up(child_id, 100_000)

    assert (await school.post_purchase(30_000, externalId="1"))["status"] == "declined"


async def test_external_id_reused_for_another_purchase_is_refused(school, card):
    await school.post_purchase(30_000, externalId="1")

    response = await school.post("/purchases", json=build_purchase(40_000, externalId="1"))

    assert read_error(response) == (409, "idempotency_conflict")


async def test_pickup_card_cannot_pay(school, pickup_card, prepare_wallet):
    await prepare_wallet(100_000)

    result = await school.post_purchase(30_000, cardSerialNumber=pickup_card["serialNumber"])

    assert (result["reason"], result["balanceKobo"]) == ("card_unknown", None)


@pytest.mark.parametrize("amount_kobo", [0, -100, 19.99, 10**20])
async def test_amount_must_be_a_bounded_positive_integer(school, amount_kobo):
    response = await school.post("/purchases", json=build_purchase(amount_kobo))

    assert read_invalid_fields(response) == ["items.0.amountKobo"]


async def test_school_without_a_store_cannot_charge(create_school):
    school = await create_school(has_store=False)

    response = await school.post("/purchases", json=build_purchase(30_000))

    assert read_error(response) == (403, "store_not_enabled")


async def test_refund_no_longer_counts_toward_the_day(school, mother, prepare_wallet):
    await prepare_wallet(100_000)
    purchase = await school.post_purchase(30_000)

    await school.post_json(f"/purchases/{purchase['id']}/refund")

    wallet = (await mother.get_only_child())["wallet"]
    assert (wallet["balanceKobo"], wallet["spentTodayKobo"]) == (100_000, 0)


async def test_declined_purchase_cannot_be_refunded(school, card):
    purchase = await school.post_purchase(30_000)

    response = await school.post(f"/purchases/{purchase['id']}/refund")

    assert read_error(response) == (409, "purchase_not_refundable")
