import pytest


@pytest.fixture
def prepare_wallet(school, child_id, card, mother):
    async def prepare_wallet(balance_kobo, *, daily_limit_kobo=None, low_balance_kobo=None):
        await school.post_top_up(child_id, balance_kobo)
        await mother.put_json(
            f"/children/{child_id}/wallet",
            dailyLimitKobo=daily_limit_kobo,
            lowBalanceKobo=low_balance_kobo,
        )

    return prepare_wallet
