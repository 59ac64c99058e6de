import pytest
from starlette.responses import HTMLResponse, JSONResponse

from otide.adapters.whatsapp import WhatsAppCodeSender, WhatsAppSettings
from tests.support.clients import MOTHER_PHONE
from tests.support.senders import capture_delivery_error


@pytest.fixture
def sender(gateway, http_client):
    settings = WhatsAppSettings(
        api_url=f"{gateway.url}/v26.0", phone_number_id="1055", access_token="secret"
    )
    return WhatsAppCodeSender(settings, http_client)


async def test_request_follows_the_authentication_template_contract(sender, gateway):
    gateway.answer_with(JSONResponse({"messages": [{"id": "wamid.1"}]}))

    await sender.send_code(recipient=MOTHER_PHONE, code="048213")

    [request] = gateway.requests
    parameters = [{"type": "text", "text": "048213"}]
    assert request.path == "/v26.0/1055/messages"
    assert request.headers["authorization"] == "Bearer secret"
    assert request.json()["to"] == MOTHER_PHONE
    assert request.json()["template"]["components"] == [
        {"type": "body", "parameters": parameters},
        {"type": "button", "sub_type": "url", "index": "0", "parameters": parameters},
    ]


@pytest.mark.parametrize(
    ("error_code", "expected_retryable"),
    [(130429, True), (131016, True), (131026, False), (190, False), (132001, False)],
)
async def test_error_code_decides_the_retry(sender, gateway, error_code, expected_retryable):
    gateway.answer_with(JSONResponse({"error": {"message": "Failed", "code": error_code}}, 400))

    assert (await capture_delivery_error(sender)).retryable is expected_retryable


async def test_proxy_error_page_is_retryable(sender, gateway):
    gateway.answer_with(HTMLResponse("<h1>Bad Gateway</h1>", 502))

    assert (await capture_delivery_error(sender)).retryable is True
