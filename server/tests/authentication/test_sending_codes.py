import asyncio

import pytest

from otide.domain.authentication.senders import CodeDeliveryError
from tests.support.clients import MOTHER_PHONE, UNKNOWN_PHONE, read_error, read_invalid_fields

pytestmark = pytest.mark.usefixtures("child_id")


async def request_code(client, phone=MOTHER_PHONE, channel="sms"):
    return await client.post("/auth/code", json={"phone": phone, "channel": channel})


async def request_codes(client, count, phone=MOTHER_PHONE):
    return await asyncio.gather(*(request_code(client, phone) for _ in range(count)))


async def test_code_goes_to_the_normalised_number_by_the_chosen_channel(client, code_senders):
    response = await request_code(client, "0803 555 0142", "whatsapp")

    assert response.status_code == 204
    assert code_senders["whatsapp"].recipients == [MOTHER_PHONE]


async def test_unknown_number_gets_no_code(client, code_senders):
    response = await request_code(client, UNKNOWN_PHONE)

    assert read_error(response) == (404, "number_not_found")
    assert code_senders["sms"].codes == []


async def test_foreign_number_is_rejected(client):
    assert read_invalid_fields(await request_code(client, "+14155550142")) == ["phone"]


async def test_channel_without_a_sender_is_refused(client, code_senders):
    del code_senders["whatsapp"]

    response = await request_code(client, channel="whatsapp")

    assert read_error(response) == (400, "channel_unavailable")


async def test_concurrent_sends_stop_at_five(client, code_senders):
    responses = await request_codes(client, 12)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 7
    assert len(code_senders["sms"].codes) == 5


async def test_refused_send_says_when_to_retry(client, clock):
    await request_codes(client, 5)
    clock.advance(minutes=45)

    response = await request_code(client)

    assert response.headers["Retry-After"] == "900"


async def test_send_limit_ends_after_an_hour(client, clock):
    await request_codes(client, 5)
    clock.advance(hours=1)

    assert (await request_code(client)).status_code == 204


async def test_failed_delivery_is_reported(client, code_senders):
    code_senders["sms"].errors = [CodeDeliveryError("refused", retryable=False)]

    assert read_error(await request_code(client)) == (502, "delivery_failed")


async def test_failed_deliveries_do_not_count_toward_the_limit(client, code_senders):
    code_senders["sms"].errors = [CodeDeliveryError("refused", retryable=False)] * 5
    await request_codes(client, 5)

    assert (await request_code(client)).status_code == 204


async def test_retryable_failure_is_retried_with_the_same_code(client, code_senders):
    code_senders["sms"].errors = [CodeDeliveryError("timeout", retryable=True)]

    response = await request_code(client)

    first_code, second_code = code_senders["sms"].codes
    assert response.status_code == 204
    assert first_code == second_code


async def test_many_unknown_numbers_block_every_lookup_from_the_address(client):
    await request_codes(client, 20, UNKNOWN_PHONE)

    response = await client.post("/auth/channels", json={"phone": MOTHER_PHONE})

    assert read_error(response) == (429, "rate_limited")


async def test_unknown_number_limit_ends_after_a_minute(client, clock):
    await request_codes(client, 20, UNKNOWN_PHONE)
    clock.advance(minutes=1)

    assert (await request_code(client)).status_code == 204


async def test_known_numbers_do_not_count_toward_the_address_limit(client):
    for _ in range(25):
        await client.post_json("/auth/channels", phone=MOTHER_PHONE)

    assert read_error(await request_code(client, UNKNOWN_PHONE)) == (404, "number_not_found")
