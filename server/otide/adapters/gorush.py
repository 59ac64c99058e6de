"""Push through gorush 1.23 or later, in sync mode."""

import asyncio
import re
from collections import ChainMap, defaultdict
from collections.abc import Sequence

import httpx
import structlog
from pydantic import BaseModel, HttpUrl, SecretStr, ValidationError
from pydantic_settings import SettingsConfigDict

from otide.core.clock import Clock
from otide.core.settings import EnvironmentSettings
from otide.domain.accounts.models import DevicePlatform
from otide.domain.notifications.senders import PushMessage, PushOutcome

# gorush answers after APNs and FCM have.
PUSH_TIMEOUT_SECONDS = 20

# BadDeviceToken and DeviceTokenNotForTopic also result from a misconfigured gateway, which must
# not cost every phone its token.
INVALID_TOKEN_PATTERN = re.compile(
    "unregistered|NotRegistered|ExpiredToken|Requested entity was not found", re.IGNORECASE
)
PERMANENT_FAILURE_PATTERN = re.compile(
    "BadDeviceToken|DeviceTokenNotForTopic|PayloadTooLarge|SenderId mismatch|invalid argument"
    "|not a valid FCM registration token",
    re.IGNORECASE,
)

logger = structlog.get_logger()


class PushSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="OTIDE_PUSH_")

    gateway_url: HttpUrl
    ios_bundle_id: str = "ng.otide.app"
    gateway_token: SecretStr | None = None


class GorushFailure(BaseModel):
    notif_id: str
    error: str


class GorushResponse(BaseModel):
    counts: int
    logs: list[GorushFailure] | None = None


class GorushPushSender:
    def __init__(self, settings: PushSettings, client: httpx.AsyncClient, clock: Clock) -> None:
        self._settings = settings
        self._client = client
        self._clock = clock

    async def send_pushes(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        # gorush reveals a disabled platform only through its count, so each has its own request.
        batches: defaultdict[DevicePlatform, dict[str, PushMessage]] = defaultdict(dict)
        for index, message in enumerate(messages):
            batches[message.platform][str(index)] = message
        outcomes = ChainMap(*await asyncio.gather(*map(self._send_batch, batches.values())))
        return [outcomes[str(index)] for index in range(len(messages))]

    async def _send_batch(self, batch: dict[str, PushMessage]) -> dict[str, PushOutcome]:
        """Return the outcomes under the keys of `batch`, which serve as gorush's notif_id."""
        try:
            result = await self._post_batch(batch)
        except httpx.HTTPStatusError as error:
            logger.error("push_gateway_refused", status=error.response.status_code)
            if error.response.status_code == httpx.codes.BAD_REQUEST:
                return dict.fromkeys(batch, PushOutcome.PERMANENT_FAILURE)
            return dict.fromkeys(batch, PushOutcome.RETRYABLE_FAILURE)
        except (httpx.RequestError, ValidationError) as error:
            logger.warning("push_gateway_unavailable", error=type(error).__name__)
            return dict.fromkeys(batch, PushOutcome.RETRYABLE_FAILURE)

        if result.counts < len(batch):
            logger.error("push_platform_disabled", platform=next(iter(batch.values())).platform)
            return dict.fromkeys(batch, PushOutcome.RETRYABLE_FAILURE)
        failures = {log.notif_id: _classify_failure(log.error) for log in result.logs or []}
        return {notif_id: failures.get(notif_id, PushOutcome.ACCEPTED) for notif_id in batch}

    async def _post_batch(self, batch: dict[str, PushMessage]) -> GorushResponse:
        token = self._settings.gateway_token
        notifications = [
            {"notif_id": notif_id, "tokens": [message.push_token], **self._build_fields(message)}
            for notif_id, message in batch.items()
        ]
        response = await self._client.post(
            f"{str(self._settings.gateway_url).rstrip('/')}/api/push",
            headers={"Authorization": f"Bearer {token.get_secret_value()}"} if token else None,
            json={"notifications": notifications},
            timeout=PUSH_TIMEOUT_SECONDS,
        )
        return GorushResponse.model_validate_json(response.raise_for_status().content)

    def _build_fields(self, message: PushMessage) -> dict[str, object]:
        alert_id = str(message.alert_id)
        # expo-notifications passes the app only the object under the `body` key.
        app_data = {"body": {"id": alert_id, "kind": message.kind, "deepLink": message.deep_link}}
        if message.platform == DevicePlatform.IOS:
            return {
                "platform": 1,
                "topic": self._settings.ios_bundle_id,
                "title": message.title,
                "message": message.body,
                "sound": "default",
                "priority": "high",
                "push_type": "alert",
                "expiration": int(message.expires_at.timestamp()),
                "collapse_id": alert_id,
                "thread-id": str(message.child_id or message.kind),
                "data": app_data,
            }
        # A data-only message, because FCM keeps just the newest notification message for an
        # offline phone: one child's arrival would replace another's.
        ttl_seconds = max(0, int((message.expires_at - self._clock.now()).total_seconds()))
        return {
            "platform": 2,
            "android": {"priority": "high", "ttl": f"{ttl_seconds}s"},
            "data": {
                "title": message.title,
                "message": message.body,
                "channelId": message.kind,
                "tag": alert_id,
                **app_data,
            },
        }


def _classify_failure(error: str) -> PushOutcome:
    if INVALID_TOKEN_PATTERN.search(error):
        return PushOutcome.INVALID_TOKEN
    if permanent_failure := PERMANENT_FAILURE_PATTERN.search(error):
        # The rest of the provider's text can include the token.
        logger.warning("push_refused", reason=permanent_failure[0])
        return PushOutcome.PERMANENT_FAILURE
    return PushOutcome.RETRYABLE_FAILURE
