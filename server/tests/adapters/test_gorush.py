from datetime import timedelta
from uuid import UUID

import pytest
from starlette.responses import JSONResponse

from dev.processes import find_free_port
from otide.adapters.gorush import GorushPushSender, PushSettings
from otide.domain.notifications.senders import PushMessage, PushOutcome
from tests.support.fakes import START_TIME

ALERT_ID = UUID(int=7)
APP_DATA = {"id": str(ALERT_ID), "kind": "arrival", "deepLink": "otide://settings"}


def build_message(platform="android"):
    return PushMessage(
        alert_id=ALERT_ID,
        platform=platform,
        push_token="device-token",
        kind="arrival",
        child_id=None,
        title="Ada arrived",
        body="At 7:42 AM",
        deep_link="otide://settings",
        expires_at=START_TIME + timedelta(hours=1),
    )


@pytest.fixture
def sender(gateway, http_client, clock):
    return GorushPushSender(PushSettings(gateway_url=gateway.url), http_client, clock)


async def test_android_gets_a_data_only_message(sender, gateway):
    await sender.send_pushes([build_message("android")])

    assert gateway.list_notifications() == [
        {
            "notif_id": "0",
            "platform": 2,
            "tokens": ["device-token"],
            "android": {"priority": "high", "ttl": "3600s"},
            "data": {
                "title": "Ada arrived",
                "message": "At 7:42 AM",
                "channelId": "arrival",
                "tag": str(ALERT_ID),
                "body": APP_DATA,
            },
        }
    ]


async def test_ios_gets_an_alert_that_a_repeat_replaces(sender, gateway):
    await sender.send_pushes([build_message("ios")])

    [notification] = gateway.list_notifications()
    assert (notification["platform"], notification["topic"]) == (1, "ng.otide.app")
    assert notification["collapse_id"] == str(ALERT_ID)
    assert notification["data"] == {"body": APP_DATA}


@pytest.mark.parametrize(
    ("error", "expected_outcome"),
    [
        ("Unregistered", PushOutcome.INVALID_TOKEN),
        ("Requested entity was not found.", PushOutcome.INVALID_TOKEN),
        ("BadDeviceToken", PushOutcome.PERMANENT_FAILURE),
        ("TooManyRequests", PushOutcome.RETRYABLE_FAILURE),
        ("max capacity reached", PushOutcome.RETRYABLE_FAILURE),
    ],
)
async def test_logged_failure_affects_only_its_message(sender, gateway, error, expected_outcome):
    log = {"notif_id": "1", "type": "failed-push", "token": "****", "error": error}
    gateway.answer_with(JSONResponse({"success": "ok", "counts": 2, "logs": [log]}))

    outcomes = await sender.send_pushes([build_message(), build_message()])

    assert outcomes == [PushOutcome.ACCEPTED, expected_outcome]


async def test_only_the_disabled_platform_is_retried(sender, gateway):
    def count_android_only(request):
        platforms = [entry["platform"] for entry in request.json()["notifications"]]
        return JSONResponse({"success": "ok", "counts": platforms.count(2), "logs": []})

    gateway.create_response = count_android_only

    outcomes = await sender.send_pushes([build_message("ios"), build_message("android")])

    assert outcomes == [PushOutcome.RETRYABLE_FAILURE, PushOutcome.ACCEPTED]


@pytest.mark.parametrize(
    ("status", "expected_outcome"),
    [(400, PushOutcome.PERMANENT_FAILURE), (503, PushOutcome.RETRYABLE_FAILURE)],
)
async def test_status_decides_the_retry(sender, gateway, status, expected_outcome):
    gateway.answer_with(JSONResponse({"code": status, "message": "Failed"}, status))

    assert await sender.send_pushes([build_message()]) == [expected_outcome]


async def test_unreachable_gateway_is_retryable(http_client, clock):
    settings = PushSettings(gateway_url=f"http://127.0.0.1:{find_free_port()}")

    outcomes = await GorushPushSender(settings, http_client, clock).send_pushes([build_message()])

    assert outcomes == [PushOutcome.RETRYABLE_FAILURE]
