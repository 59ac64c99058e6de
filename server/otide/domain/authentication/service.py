"""Sign-in with one-time codes."""

from collections.abc import Sequence
from datetime import datetime, timedelta

import structlog
from pydantic import SecretStr
from sqlalchemy import and_, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import acquire_advisory_lock
from otide.core.errors import DomainError, ErrorCode, RateLimitedError
from otide.core.settings import Settings
from otide.domain.accounts.models import DevicePlatform, DeviceSession
from otide.domain.accounts.sessions import open_session
from otide.domain.authentication.credentials import generate_code, hash_code, verify_code_hash
from otide.domain.authentication.lookup import get_phone_record, look_up_phone
from otide.domain.authentication.models import SignInCode
from otide.domain.authentication.senders import (
    CodeChannel,
    CodeDeliveryError,
    CodeSender,
    CodeSenders,
)

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
SEND_WINDOW = timedelta(hours=1)
MAX_SENDS_PER_WINDOW = 5

logger = structlog.get_logger()


async def send_sign_in_code(
    database: AsyncSession,
    *,
    phone: str,
    channel: CodeChannel,
    client_address: str,
    senders: CodeSenders,
    settings: Settings,
    now: datetime,
) -> None:
    record = await look_up_phone(
        database, phone=phone, client_address=client_address, settings=settings, now=now
    )
    if not record.is_known:
        raise DomainError(ErrorCode.NUMBER_NOT_FOUND, "phone is not on any school record")
    if channel not in record.list_channels(senders):
        raise DomainError(
            ErrorCode.CHANNEL_UNAVAILABLE, f"channel {channel} is not available for this phone"
        )
    await _lock_phone(database, phone=phone)
    await _check_send_limit(database, phone=phone, now=now)

    code = generate_code()
    stored_code = SignInCode(
        phone=phone,
        email=record.email if channel == CodeChannel.EMAIL else None,
        code_hash=await hash_code(code=code, secret_key=settings.secret_key),
        created_at=now,
    )
    database.add(stored_code)
    # Committing first frees the connection and the lock while the gateway answers.
    await database.commit()
    try:
        await _send_with_retry(senders[channel], recipient=stored_code.email or phone, code=code)
    except CodeDeliveryError as error:
        logger.warning("code_delivery_failed", channel=channel.value, reason=str(error))
        await database.delete(stored_code)
        await database.commit()
        raise DomainError(
            ErrorCode.DELIVERY_FAILED, f"The {channel} gateway did not accept the code"
        ) from error


async def verify_sign_in_code(
    database: AsyncSession,
    *,
    phone: str,
    code: str,
    device_name: str,
    platform: DevicePlatform,
    secret_key: SecretStr,
    now: datetime,
) -> DeviceSession:
    """Open a session if `code` matches any live code of `phone`."""
    live_codes = await _count_attempt(database, phone=phone, now=now)
    for live_code in live_codes:
        if await verify_code_hash(code=code, code_hash=live_code.code_hash, secret_key=secret_key):
            await _consume_codes(database, matched_code=live_code)
            return await open_session(
                database,
                phone=phone,
                sign_in_email=live_code.email,
                device_name=device_name,
                platform=platform,
                now=now,
            )
    if all(live_code.attempt_count >= MAX_CODE_ATTEMPTS for live_code in live_codes):
        raise _create_attempts_error()
    raise DomainError(ErrorCode.CODE_INVALID, "code does not match")


async def _lock_phone(database: AsyncSession, *, phone: str) -> None:
    await acquire_advisory_lock(database, key=f"sign-in:{phone}")


async def _check_send_limit(database: AsyncSession, *, phone: str, now: datetime) -> None:
    send_times = list(
        await database.scalars(
            select(SignInCode.created_at).where(
                SignInCode.phone == phone, SignInCode.created_at > now - SEND_WINDOW
            )
        )
    )
    if len(send_times) >= MAX_SENDS_PER_WINDOW:
        raise RateLimitedError(min(send_times) + SEND_WINDOW - now)


async def _send_with_retry(sender: CodeSender, *, recipient: str, code: str) -> None:
    """Retry once with the same code, since a timed-out send may still be delivered."""
    try:
        await sender.send_code(recipient=recipient, code=code)
    except CodeDeliveryError as error:
        if not error.retryable:
            raise
        await sender.send_code(recipient=recipient, code=code)


async def _count_attempt(
    database: AsyncSession, *, phone: str, now: datetime
) -> Sequence[SignInCode]:
    """Count one attempt against every live code of `phone`, commit it and return those codes."""
    await _lock_phone(database, phone=phone)
    is_unexpired = and_(
        SignInCode.phone == phone, ~SignInCode.consumed, SignInCode.created_at > now - CODE_LIFETIME
    )
    live_codes = list(
        await database.scalars(
            update(SignInCode)
            .where(is_unexpired, SignInCode.attempt_count < MAX_CODE_ATTEMPTS)
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode)
        )
    )
    await database.commit()
    if live_codes:
        return live_codes
    if await database.scalar(select(exists().where(is_unexpired))):
        raise _create_attempts_error()
    raise DomainError(ErrorCode.CODE_EXPIRED, "phone has no unexpired code")


async def _consume_codes(database: AsyncSession, *, matched_code: SignInCode) -> None:
    await _lock_phone(database, phone=matched_code.phone)
    consumed_ids = await database.scalars(
        update(SignInCode)
        .where(SignInCode.phone == matched_code.phone, ~SignInCode.consumed)
        .values(consumed=True)
        .returning(SignInCode.id)
    )
    if matched_code.id not in consumed_ids:
        raise DomainError(ErrorCode.CODE_EXPIRED, "code was consumed by a concurrent request")
    record = await get_phone_record(database, phone=matched_code.phone)
    if not record.is_known or matched_code.email not in (None, record.email):
        raise DomainError(ErrorCode.CODE_EXPIRED, "The school record changed after code was sent")


def _create_attempts_error() -> DomainError:
    return DomainError(
        ErrorCode.CODE_ATTEMPTS_EXCEEDED, f"code was attempted {MAX_CODE_ATTEMPTS} times"
    )
