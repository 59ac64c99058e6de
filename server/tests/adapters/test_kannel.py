import pytest
from starlette.responses import PlainTextResponse

from otide.adapters.kannel import KannelCodeSender, SmsSettings
from tests.support.clients import MOTHER_PHONE
from tests.support.senders import capture_delivery_error


@pytest.fixture
def sender(gateway, http_client):
    settings = SmsSettings(
        gateway_url=f"{gateway.url}/cgi-bin/sendsms",
        username="otide",
        password="p&ss",
        sender="Otide",
    )
    return KannelCodeSender(settings, http_client)


async def test_request_follows_the_sendsms_contract(sender, gateway):
    await sender.send_code(recipient=MOTHER_PHONE, code="048213")

    [request] = gateway.requests
    assert request.text == "Your Otide code is 048213. It expires in 10 minutes. Do not share it."
    assert {name: value for name, value in request.headers.items() if "kannel" in name} == {
        "x-kannel-username": "otide",
        "x-kannel-password": "p&ss",
        "x-kannel-from": "Otide",
        "x-kannel-to": MOTHER_PHONE,
        "x-kannel-validity": "10",
    }


@pytest.mark.parametrize(
    ("status", "text", "expected_retryable"),
    [
        (400, "Sender missing and no global set, rejected", False),
        (403, "Authorization failed for sendsms", False),
        (404, "Unknown request.", False),
        (500, "Sending failed.", True),
        (503, "Temporal failure, try again later.", True),
    ],
)
async def test_status_decides_the_retry(sender, gateway, status, text, expected_retryable):
    gateway.answer_with(PlainTextResponse(text, status))

    assert (await capture_delivery_error(sender)).retryable is expected_retryable


async def test_timeout_is_retryable(sender, gateway, http_client):
    http_client.timeout = 0.05
    gateway.is_answering.clear()

    assert (await capture_delivery_error(sender)).retryable is True
