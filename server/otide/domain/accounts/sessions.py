"""Opening and authenticating sessions."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.errors import DomainError, ErrorCode
from otide.domain.accounts.caller import ParentCaller
from otide.domain.accounts.models import DevicePlatform, DeviceSession, Parent
from otide.domain.accounts.service import list_sessions
from otide.domain.accounts.validity import SESSION_IS_UNEXPIRED
from otide.domain.notifications.audiences import AccountAudience
from otide.domain.notifications.deep_links import SESSIONS_LINK
from otide.domain.notifications.models import AlertKind, AlertPrefs
from otide.domain.notifications.service import Alert, notify_parents
from otide.domain.notifications.updates import publish_parent_changes

# Bounds the writes that read requests cause.
LAST_ACTIVE_RESOLUTION = timedelta(minutes=5)

SESSION_STATE = (
    select(
        DeviceSession.parent_id,
        DeviceSession.revoked,
        DeviceSession.last_active_at,
        Parent.phone,
        SESSION_IS_UNEXPIRED.label("is_unexpired"),
    )
    .join_from(DeviceSession, Parent)
    .where(DeviceSession.id == bindparam("session_id"))
)


async def open_session(
    database: AsyncSession,
    *,
    phone: str,
    sign_in_email: str | None,
    device_name: str,
    platform: DevicePlatform,
    now: datetime,
) -> DeviceSession:
    """Create a session, and the account if `phone` has none. The caller holds the phone's lock."""
    parent = await database.scalar(select(Parent).where(Parent.phone == phone))
    if parent is None:
        parent = Parent(phone=phone, created_at=now)
        database.add(parent)
        await database.flush()
        database.add(AlertPrefs(parent_id=parent.id))
    session = DeviceSession(
        parent_id=parent.id,
        device_name=device_name,
        platform=platform,
        sign_in_email=sign_in_email,
        created_at=now,
        last_active_at=now,
    )
    database.add(session)
    await database.flush()
    await _alert_other_sessions(database, session=session, phone=phone, now=now)
    return session


async def authenticate_session(
    database: AsyncSession, *, session_id: UUID, now: datetime
) -> ParentCaller:
    state = (await database.execute(SESSION_STATE, {"session_id": session_id, "now": now})).first()
    if state is not None and state.revoked:
        raise DomainError(ErrorCode.SESSION_REVOKED, f"Session {session_id} was revoked")
    if state is None or not state.is_unexpired:
        raise DomainError(ErrorCode.SESSION_EXPIRED, f"Session {session_id} has expired")
    if now - state.last_active_at >= LAST_ACTIVE_RESOLUTION:
        await database.execute(
            update(DeviceSession).where(DeviceSession.id == session_id).values(last_active_at=now)
        )
        # Releases the row lock, which would deadlock two sessions that revoke each other.
        await database.commit()
    return ParentCaller(parent_id=state.parent_id, session_id=session_id, phone=state.phone)


async def _alert_other_sessions(
    database: AsyncSession, *, session: DeviceSession, phone: str, now: datetime
) -> None:
    caller = ParentCaller(parent_id=session.parent_id, session_id=session.id, phone=phone)
    if all(row.is_current for row in await list_sessions(database, caller=caller, now=now)):
        return
    alert = Alert(
        audience=AccountAudience(session.parent_id),
        kind=AlertKind.SECURITY,
        title="New sign-in",
        body=f"{session.device_name} signed in to your account.",
        deep_link=SESSIONS_LINK,
        excluded_session_id=session.id,
    )
    await notify_parents(database, alerts=[alert], now=now)
    await publish_parent_changes(database, parent_ids=[session.parent_id], paths=["/sessions"])
