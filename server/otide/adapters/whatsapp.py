"""Codes through an authentication template of the WhatsApp Cloud API."""

import httpx
from pydantic import AliasPath, BaseModel, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import SettingsConfigDict

from otide.adapters.gateway import send_code_request
from otide.core.settings import EnvironmentSettings
from otide.domain.authentication.senders import CodeDeliveryError

# Outages and rate limits. The API reports most of them with status 400.
RETRYABLE_ERROR_CODES = {1, 2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004, 2494100}


class WhatsAppSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="OTIDE_WHATSAPP_")

    phone_number_id: str = Field(pattern=r"^[0-9]+$")
    access_token: SecretStr
    template_name: str = "sign_in_code"
    template_language: str = "en"
    api_url: HttpUrl = HttpUrl("https://graph.facebook.com/v26.0")


class WhatsAppError(BaseModel):
    code: int = Field(validation_alias=AliasPath("error", "code"))


class WhatsAppCodeSender:
    def __init__(self, settings: WhatsAppSettings, client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._client = client

    async def send_code(self, *, recipient: str, code: str) -> None:
        settings = self._settings
        parameters = [{"type": "text", "text": code}]
        template = {
            "name": settings.template_name,
            "language": {"code": settings.template_language},
            "components": [
                {"type": "body", "parameters": parameters},
                {"type": "button", "sub_type": "url", "index": "0", "parameters": parameters},
            ],
        }
        request = self._client.build_request(
            "POST",
            f"{str(settings.api_url).rstrip('/')}/{settings.phone_number_id}/messages",
            headers={"Authorization": f"Bearer {settings.access_token.get_secret_value()}"},
            json={
                "messaging_product": "whatsapp",
                "recipient_type": "individual",
                "to": recipient,
                "type": "template",
                "template": template,
            },
        )
        response = await send_code_request(self._client, request)
        if not response.is_success:
            raise _classify_failure(response)


def _classify_failure(response: httpx.Response) -> CodeDeliveryError:
    try:
        error_code = WhatsAppError.model_validate_json(response.content).code
    except ValidationError:
        return CodeDeliveryError(
            f"WhatsApp answered {response.status_code}", retryable=response.is_server_error
        )
    return CodeDeliveryError(
        f"WhatsApp error {error_code}", retryable=error_code in RETRYABLE_ERROR_CODES
    )
