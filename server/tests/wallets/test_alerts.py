import pytest


async def list_bodies(parent, title):
    return [item["body"] for item in await parent.list_inbox_items() if item["title"] == title]


async def test_low_balance_alerts_only_on_the_first_drop(school, mother, prepare_wallet):
    await prepare_wallet(120_000, low_balance_kobo=100_000)

    await school.post_purchase(30_000)
    await school.post_purchase(30_000)

    assert await list_bodies(mother, "Low wallet balance") == ["Adaeze Okafor has ₦900.00 left."]


async def test_balance_equal_to_the_threshold_is_not_low(school, mother, prepare_wallet):
    await prepare_wallet(120_000, low_balance_kobo=100_000)

    await school.post_purchase(20_000)

    assert await list_bodies(mother, "Low wallet balance") == []


async def test_recovered_balance_alerts_again(school, child_id, mother, prepare_wallet):
    await prepare_wallet(120_000, low_balance_kobo=100_000)
    await school.post_purchase(30_000)
    await school.post_top_up(child_id, 10_000)

    await school.post_purchase(5_000)

    assert len(await list_bodies(mother, "Low wallet balance")) == 2


async def test_raising_the_threshold_above_the_balance_sends_nothing(mother, prepare_wallet):
    await prepare_wallet(120_000, low_balance_kobo=200_000)

    assert await mother.list_inbox_titles() == ["Wallet topped up"]


async def test_retried_top_up_alerts_once(school, child_id, mother):
    await school.post_top_up(child_id, 500_000, externalId="receipt-1")
    await school.post_top_up(child_id, 500_000, externalId="receipt-1")

    assert await list_bodies(mother, "Wallet topped up") == [
        "₦5,000.00 was added for Adaeze Okafor. The balance is ₦5,000.00."
    ]


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (60, 2)])
async def test_declines_alert_once_per_hour(school, card, mother, clock, minutes, expected_count):
    await school.post_purchase(30_000)
    clock.advance(minutes=minutes)

    await school.post_purchase(30_000)

    assert len(await list_bodies(mother, "Purchase declined")) == expected_count
