import asyncio
from unittest.mock import AsyncMock

import pytest

from otide.domain.authentication import service
from otide.domain.authentication.senders import CodeDeliveryError
from tests.support.clients import MOTHER_PHONE, read_error


@pytest.fixture
def send_code(client, code_senders, child_id):
    async def send_code():
        await client.post("/auth/code", json={"phone": MOTHER_PHONE, "channel": "sms"})
        return code_senders["sms"].codes[-1]

    return send_code


@pytest.fixture
def verify_code(client):
    async def verify_code(code):
        body = {"phone": MOTHER_PHONE, "code": code, "deviceName": "Pixel", "platform": "android"}
        return await client.post("/auth/verify", json=body)

    return verify_code


@pytest.fixture
def verify_wrong_codes(verify_code, code_senders):
    async def verify_wrong_codes(count):
        wrong_code = min({"000000", "111111", "222222"} - set(code_senders["sms"].codes))
        return await asyncio.gather(*(verify_code(wrong_code) for _ in range(count)))

    return verify_wrong_codes


async def test_correct_code_opens_a_session(send_code, verify_code):
    response = await verify_code(await send_code())

    assert response.json().keys() == {"token", "sessionId"}


async def test_wrong_code_is_refused(send_code, verify_wrong_codes):
    await send_code()

    [response] = await verify_wrong_codes(1)

    assert read_error(response) == (400, "code_invalid")


async def test_fifth_attempt_can_succeed(send_code, verify_code, verify_wrong_codes):
    code = await send_code()
    await verify_wrong_codes(4)

    assert (await verify_code(code)).status_code == 200


async def test_fifth_wrong_attempt_reports_the_limit(send_code, verify_wrong_codes):
    await send_code()
    await verify_wrong_codes(4)

    [response] = await verify_wrong_codes(1)

    assert read_error(response) == (400, "code_attempts_exceeded")


async def test_wrong_attempts_invalidate_every_live_code(
    send_code, verify_code, verify_wrong_codes
):
    codes = [await send_code(), await send_code()]
    await verify_wrong_codes(5)

    errors = [read_error(await verify_code(code)) for code in codes]

    assert errors == [(400, "code_attempts_exceeded")] * 2


async def test_only_five_of_twenty_concurrent_attempts_are_checked(
    send_code, verify_wrong_codes, monkeypatch
):
    await send_code()
    verify_code_hash = AsyncMock(wraps=service.verify_code_hash)
    monkeypatch.setattr(service, "verify_code_hash", verify_code_hash)

    await verify_wrong_codes(20)

    assert verify_code_hash.await_count == 5


async def test_code_expires_after_ten_minutes(send_code, verify_code, clock):
    code = await send_code()
    clock.advance(minutes=10)

    assert read_error(await verify_code(code)) == (400, "code_expired")


async def test_first_code_still_works_after_a_resend(send_code, verify_code):
    first_code = await send_code()
    await send_code()

    assert (await verify_code(first_code)).status_code == 200


async def test_sign_in_consumes_every_code(send_code, verify_code):
    first_code, second_code = await send_code(), await send_code()
    await verify_code(first_code)

    assert read_error(await verify_code(second_code)) == (400, "code_expired")


async def test_concurrent_uses_of_one_code_open_one_session(send_code, verify_code):
    code = await send_code()

    responses = await asyncio.gather(verify_code(code), verify_code(code))

    assert sorted(response.status_code for response in responses) == [200, 400]


async def test_code_of_a_failed_delivery_is_deleted(send_code, verify_code, code_senders):
    code_senders["sms"].errors = [CodeDeliveryError("refused", retryable=False)]

    assert read_error(await verify_code(await send_code())) == (400, "code_expired")


async def test_code_stops_when_the_school_removes_the_number(send_code, verify_code, school):
    code = await send_code()
    await school.put_student(parents=[])

    assert read_error(await verify_code(code)) == (400, "code_expired")
