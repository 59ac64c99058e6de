import asyncio
from collections import Counter
from contextlib import suppress

import httpx
import pytest
from sqlalchemy import func, select, text

from otide.domain.attendance.models import AttendanceEvent
from otide.domain.notifications.models import PushDelivery
from otide.domain.wallets.models import LedgerEntry
from tests.support.clients import build_purchase, build_student
from tests.support.servers import open_update_stream, wait_until

TERMINATE_NEWER_CONNECTIONS = text("""
    SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
    WHERE datname = current_database() AND pid != pg_backend_pid() AND backend_start > :start_time
""")


@pytest.fixture
async def scans(school, mother):
    """One arrival for each of 200 children of `mother`, who has a push token."""
    await mother.register_push_token("mother-token")
    numbers = [f"S{index}" for index in range(200)]
    await school.put_students([build_student(studentNumber=number) for number in numbers])
    return [school.build_scan(studentNumber=number) for number in numbers]


async def list_values(pool, statement):
    async with pool.autocommit() as database:
        return list(await database.scalars(statement))


async def list_external_ids(pool):
    purchases = select(LedgerEntry.external_id).where(LedgerEntry.kind == "purchase")
    return await list_values(pool, purchases.union_all(select(AttendanceEvent.external_id)))


async def test_writes_exist_once_after_the_api_is_killed_and_they_are_retried(
    start_api, pool, school, child_id, card, mother, scans
):
    await school.post_top_up(child_id, 10_000)
    purchases = [build_purchase(100) for _ in range(40)]
    calls = []
    for index, purchase in enumerate(purchases):
        calls += [("/school/purchases", purchase), ("/school/scans", {"scans": scans[index::40]})]
    server, client = await start_api()
    acknowledged_ids = set()

    async def send_until_killed(path, body):
        with suppress(httpx.TransportError, ProcessLookupError):
            (await client.post(path, json=body, headers=school.headers)).raise_for_status()
            acknowledged_ids.update(write["externalId"] for write in body.get("scans", [body]))
            if len(acknowledged_ids) > 30:
                server.process.kill()

    await asyncio.gather(*(send_until_killed(path, body) for path, body in calls))
    ids_after_kill = set(await list_external_ids(pool))
    _, client = await start_api()
    for path, body in calls:
        await client.post(path, json=body, headers=school.headers)

    all_ids = [write["externalId"] for write in scans + purchases]
    assert acknowledged_ids <= ids_after_kill < set(all_ids)
    assert sorted(await list_external_ids(pool)) == sorted(all_ids)
    assert (await mother.get_json(f"/children/{child_id}/wallet"))["balanceKobo"] == 6_000


async def test_second_worker_repeats_a_killed_workers_pushes_with_the_same_ids(
    start_worker, pool, gateway, school, scans, log_path
):
    gateway.is_answering.clear()
    first_worker = await start_worker()
    await school.post_scans(scans)
    await wait_until(lambda: len(gateway.list_notifications()) == len(scans))
    await start_worker()
    await wait_until(lambda: log_path.read_text().count("worker_started") == 2)

    first_worker.kill()
    await first_worker.wait()
    gateway.is_answering.set()

    async def is_outbox_empty():
        return await list_values(pool, select(func.count(PushDelivery.id))) == [0]

    await wait_until(is_outbox_empty)
    counts = Counter(entry["data"]["body"]["id"] for entry in gateway.list_notifications())
    assert list(counts.values()) == [2] * len(scans)


@pytest.fixture
async def terminate_connections(pool, clock, mother):
    """Terminates the connections of the processes that the test starts."""
    start_time = clock.now()

    async def terminate_connections():
        async with pool.autocommit() as database:
            assert await database.scalar(TERMINATE_NEWER_CONNECTIONS, {"start_time": start_time})

    return terminate_connections


async def test_lost_connections_give_503_and_then_recover(start_api, mother, terminate_connections):
    _, client = await start_api()
    statuses = []

    async def send_requests():
        for _ in range(30):
            statuses.append((await client.get("/children", headers=mother.headers)).status_code)
            response = await client.post("/inbox/read-all", headers=mother.headers)
            statuses.append(response.status_code)

    async with asyncio.TaskGroup() as tasks:
        for _ in range(8):
            tasks.create_task(send_requests())
        await wait_until(lambda: len(statuses) > 20)
        await terminate_connections()

    assert set(statuses) == {200, 204, 503}
    assert 503 not in statuses[-20:]


async def test_lost_connections_make_open_streams_revalidate(
    start_api, school, mother, terminate_connections
):
    server, _ = await start_api()

    async with open_update_stream(server.url, mother) as stream:
        await terminate_connections()
        assert (await stream.read_event())["paths"] == ["*"]

        await school.post_scan()
        assert (await stream.read_event("alert"))["kind"] == "arrival"


async def test_worker_delivers_again_after_losing_its_connections(
    start_worker, gateway, school, mother, terminate_connections
):
    await mother.register_push_token("mother-token")
    await start_worker()
    await school.post_scan(type="arrival")
    await wait_until(gateway.list_notifications)

    await terminate_connections()
    await school.post_scan(type="departure")

    def list_kinds():
        return {entry["data"]["channelId"] for entry in gateway.list_notifications()}

    await wait_until(lambda: len(list_kinds()) == 2)
    assert list_kinds() == {"arrival", "departure"}
