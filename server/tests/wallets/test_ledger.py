import asyncio
from random import Random
from uuid import uuid4

import pytest
from sqlalchemy import select, update
from sqlalchemy.exc import DBAPIError

from otide.domain.wallets.models import LedgerEntry
from tests.support.clients import build_purchase

SIGNS = {"top_up": 1, "refund": 1, "purchase": -1, "decline": 0}


def generate_call(random, child_id, sent_calls, entry_ids):
    """Return the path and body of a purchase, a top-up, a retry or a refund."""
    amount_kobo = random.randint(1, 60_000)
    top_up = {"externalId": str(uuid4()), "childId": child_id, "amountKobo": amount_kobo}
    calls = [("/purchases", build_purchase(amount_kobo))] * 2 + [("/top-ups", top_up)]
    if entry_ids:
        calls += [random.choice(sent_calls), (f"/purchases/{random.choice(entry_ids)}/refund", {})]
    return random.choice(calls)


async def sum_ledger(pool):
    async with pool.autocommit() as database:
        entries = await database.scalars(select(LedgerEntry))
        return sum(SIGNS[entry.kind] * entry.amount_kobo for entry in entries)


@pytest.mark.parametrize("seed", range(5))
async def test_balance_equals_the_ledger_after_any_sequence(
    pool, school, child_id, card, mother, seed
):
    random = Random(seed)
    sent_calls, entry_ids = [], []

    for _round in range(15):
        calls = [generate_call(random, child_id, sent_calls, entry_ids) for _ in range(4)]
        responses = await asyncio.gather(*(school.post(path, json=body) for path, body in calls))
        sent_calls += calls
        entry_ids += [response.json()["id"] for response in responses if response.is_success]

        wallet = await mother.get_json(f"/children/{child_id}/wallet")
        assert wallet["balanceKobo"] == await sum_ledger(pool) >= 0


async def test_concurrent_refunds_credit_once(school, prepare_wallet):
    await prepare_wallet(100_000)
    path = f"/purchases/{(await school.post_purchase(30_000))['id']}/refund"

    results = await asyncio.gather(*(school.post_json(path) for _ in range(4)))

    assert {result["balanceKobo"] for result in results} == {100_000}


async def test_database_refuses_to_change_an_entry(pool, school, child_id):
    await school.post_top_up(child_id, 100_000)

    async with pool.autocommit() as database:
        with pytest.raises(DBAPIError, match="append-only"):
            await database.execute(update(LedgerEntry).values(amount_kobo=1))
