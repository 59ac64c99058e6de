from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from pydantic import StringConstraints

from otide.core.schema import Phone, Schema, ShortText
from otide.domain.accounts.models import DevicePlatform
from otide.domain.authentication.credentials import encode_session_token
from otide.domain.authentication.lookup import look_up_phone
from otide.domain.authentication.senders import CodeChannel
from otide.domain.authentication.service import send_sign_in_code, verify_sign_in_code
from otide.http.dependencies import Context, Database, Now
from otide.parent_api.dependencies import ClientAddress

router = APIRouter(tags=["Sign-in"])


class ChannelsBody(Schema):
    phone: Phone


class ChannelsResponse(Schema):
    channels: list[CodeChannel]


class SendCodeBody(Schema):
    phone: Phone
    channel: CodeChannel


class VerifyCodeBody(Schema):
    phone: Phone
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]
    device_name: ShortText
    platform: DevicePlatform


class SignInResponse(Schema):
    token: str
    session_id: UUID


@router.post("/auth/channels")
async def post_channels(
    body: ChannelsBody,
    client_address: ClientAddress,
    context: Context,
    database: Database,
    now: Now,
) -> ChannelsResponse:
    """List the ways to send a code. An unknown number gets the configured phone channels."""
    record = await look_up_phone(
        database,
        phone=body.phone,
        client_address=client_address,
        settings=context.settings,
        now=now,
    )
    return ChannelsResponse(channels=record.list_channels(context.adapters.code_senders))


@router.post("/auth/code", status_code=204)
async def post_code(
    body: SendCodeBody,
    client_address: ClientAddress,
    context: Context,
    database: Database,
    now: Now,
) -> None:
    """Send a sign-in code, at most 5 times an hour per number."""
    await send_sign_in_code(
        database,
        phone=body.phone,
        channel=body.channel,
        client_address=client_address,
        senders=context.adapters.code_senders,
        settings=context.settings,
        now=now,
    )


@router.post("/auth/verify")
async def post_verification(
    body: VerifyCodeBody, context: Context, database: Database, now: Now
) -> SignInResponse:
    """Exchange a code for a session. A code lasts 10 minutes and allows 5 attempts."""
    session = await verify_sign_in_code(
        database,
        phone=body.phone,
        code=body.code,
        device_name=body.device_name,
        platform=body.platform,
        secret_key=context.settings.secret_key,
        now=now,
    )
    token = encode_session_token(session_id=session.id, secret_key=context.settings.secret_key)
    return SignInResponse(token=token, session_id=session.id)
