"""SMS through Kannel's sendsms interface."""

import httpx
from pydantic import HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from otide.adapters.gateway import format_code_message, send_code_request
from otide.core.settings import EnvironmentSettings
from otide.domain.authentication.senders import CodeDeliveryError
from otide.domain.authentication.service import CODE_LIFETIME


class SmsSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="OTIDE_SMS_")

    gateway_url: HttpUrl
    username: str
    password: SecretStr
    sender: str


class KannelCodeSender:
    def __init__(self, settings: SmsSettings, client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._client = client

    async def send_code(self, *, recipient: str, code: str) -> None:
        # The POST form keeps the password and the code out of URLs, which proxies log.
        request = self._client.build_request(
            "POST",
            str(self._settings.gateway_url),
            headers={
                "Content-Type": "text/plain",
                "X-Kannel-Username": self._settings.username,
                "X-Kannel-Password": self._settings.password.get_secret_value(),
                "X-Kannel-From": self._settings.sender,
                "X-Kannel-To": recipient,
                "X-Kannel-Validity": str(CODE_LIFETIME.seconds // 60),
            },
            content=format_code_message(code),
        )
        response = await send_code_request(self._client, request)
        if not response.is_success:
            raise CodeDeliveryError(
                f"Kannel answered {response.status_code}", retryable=response.is_server_error
            )
