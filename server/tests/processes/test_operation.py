import asyncio
import json
import re

import pytest

from tests.support.clients import MOTHER_PHONE, UNKNOWN_PHONE
from tests.support.servers import TIMEOUT_SECONDS, open_update_stream, wait_until


async def sign_in_by_sms(client, gateway):
    """Return the code and the session token."""
    await client.post_json("/auth/code", phone=MOTHER_PHONE, channel="sms")
    code = re.search("[0-9]{6}", gateway.requests[-1].text)[0]
    session = await client.post_json(
        "/auth/verify", phone=MOTHER_PHONE, code=code, deviceName="iPhone 12", platform="ios"
    )
    client.headers["Authorization"] = f"Bearer {session['token']}"
    await client.put_json("/sessions/current/push-token", pushToken="apns-token")
    return code, session["token"]


async def test_parent_who_signed_in_by_sms_gets_an_arrival_push(
    start_api, start_worker, gateway, school, child_id
):
    await start_worker()
    _, client = await start_api()
    await sign_in_by_sms(client, gateway)

    await school.post_scan()

    [notification] = await wait_until(gateway.list_notifications)
    assert (notification["tokens"], notification["title"]) == (
        ["apns-token"],
        "Adaeze Okafor arrived",
    )


async def test_log_holds_no_code_token_or_phone_number(start_api, gateway, child_id, log_path):
    server, client = await start_api()
    code, token = await sign_in_by_sms(client, gateway)
    server.process.terminate()
    await server.process.wait()

    secrets = [code, token, "apns-token", "sms-password", MOTHER_PHONE[4:]]
    assert [secret for secret in secrets if secret in log_path.read_text()] == []


async def test_request_id_finds_the_json_log_entry(start_api, log_path):
    _, client = await start_api()

    request_id = (await client.get("/children")).headers["X-Request-Id"]

    await wait_until(lambda: request_id in log_path.read_text())
    entries = [json.loads(line) for line in log_path.read_text().splitlines()]
    assert (entries[-1]["request_id"], entries[-1]["status"]) == (request_id, 401)


@pytest.mark.parametrize(
    ("trusted_proxy", "expected_status"), [("127.0.0.1", 200), ("127.0.0.2", 429)]
)
async def test_forwarded_address_is_believed_only_from_a_trusted_proxy(
    start_api, trusted_proxy, expected_status
):
    _, client = await start_api(
        OTIDE_TRUSTED_PROXIES=trusted_proxy, OTIDE_UNKNOWN_NUMBER_LIMIT_PER_MINUTE="1"
    )

    for address in ("192.0.2.1", "192.0.2.2"):
        response = await client.post(
            "/auth/channels", json={"phone": UNKNOWN_PHONE}, headers={"X-Forwarded-For": address}
        )

    assert response.status_code == expected_status


async def test_sigterm_ends_open_streams_cleanly(start_api, mother):
    server, _ = await start_api()

    async with open_update_stream(server.url, mother) as stream:
        server.process.terminate()

        assert await stream.read_event() is None


async def test_worker_exits_cleanly_on_sigterm(start_worker, log_path):
    worker = await start_worker()
    await wait_until(lambda: "worker_started" in log_path.read_text())

    worker.terminate()

    assert await asyncio.wait_for(worker.wait(), TIMEOUT_SECONDS) == 0
