"""What the gateway adapters have in common."""

import httpx

from otide.domain.authentication.senders import CodeDeliveryError

# Two attempts at a code must end before the app's 15 s request timeout.
GATEWAY_TIMEOUT_SECONDS = 6


def format_code_message(code: str) -> str:
    # Phones offer autofill when "code" and the digits are in the first sentence.
    return f"Your Otide code is {code}. It expires in 10 minutes. Do not share it."


def create_http_client() -> httpx.AsyncClient:
    return httpx.AsyncClient(timeout=GATEWAY_TIMEOUT_SECONDS)


async def send_code_request(client: httpx.AsyncClient, request: httpx.Request) -> httpx.Response:
    """Send `request`. A network failure or timeout raises a retryable CodeDeliveryError."""
    try:
        return await client.send(request)
    except httpx.RequestError as error:
        raise CodeDeliveryError(type(error).__name__, retryable=True) from error
