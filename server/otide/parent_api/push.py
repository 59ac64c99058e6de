from typing import Annotated

from fastapi import APIRouter
from pydantic import StringConstraints

from otide.core.schema import Schema
from otide.domain.notifications.push_tokens import register_push_token, send_test_alert
from otide.http.dependencies import Context, Database, Now
from otide.parent_api.dependencies import Caller

router = APIRouter(tags=["Push"])


class PushTokenBody(Schema):
    push_token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=2000)]


@router.put("/sessions/current/push-token", status_code=204)
async def put_push_token(body: PushTokenBody, caller: Caller, database: Database) -> None:
    """Save this phone's APNs or FCM token. Any other session loses it."""
    await register_push_token(database, caller=caller, push_token=body.push_token)


@router.post("/sessions/current/test-alert", status_code=204)
async def post_test_alert(caller: Caller, context: Context, database: Database, now: Now) -> None:
    """Queue a push to this phone, at most 3 times in 10 minutes."""
    has_push_gateway = context.adapters.push_sender is not None
    await send_test_alert(database, caller=caller, has_push_gateway=has_push_gateway, now=now)
