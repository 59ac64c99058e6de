"""A parent's management of their sessions and account."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import AnyRow
from otide.core.errors import NotFoundError
from otide.domain.accounts.caller import ParentCaller
from otide.domain.accounts.models import DeviceSession, Parent
from otide.domain.accounts.validity import SESSION_IS_ACTIVE
from otide.domain.notifications.updates import (
    SessionEndedEvent,
    Update,
    publish_parent_changes,
    publish_updates,
)

SESSION_ROWS = (
    select(
        DeviceSession.id,
        DeviceSession.device_name,
        DeviceSession.platform,
        DeviceSession.created_at,
        DeviceSession.last_active_at,
        (DeviceSession.id == bindparam("session_id")).label("is_current"),
    )
    .join(Parent)
    .where(Parent.id == bindparam("parent_id"), SESSION_IS_ACTIVE)
    .order_by(DeviceSession.last_active_at.desc(), DeviceSession.device_name)
)


async def list_sessions(
    database: AsyncSession, *, caller: ParentCaller, now: datetime
) -> Sequence[AnyRow]:
    parameters = {"parent_id": caller.parent_id, "session_id": caller.session_id, "now": now}
    return (await database.execute(SESSION_ROWS, parameters)).all()


async def end_session(database: AsyncSession, *, caller: ParentCaller, session_id: UUID) -> None:
    session = await database.get(DeviceSession, session_id, with_for_update=True)
    if session is None or session.parent_id != caller.parent_id:
        raise NotFoundError("Session", session_id)
    if session_id == caller.session_id:
        await database.delete(session)
    else:
        # The row stays, so that the phone can learn that it was signed out from elsewhere.
        session.revoked = True
        session.push_token = None
    await publish_updates(
        database,
        updates=[
            Update(parent_id=caller.parent_id, session_id=session_id, event=SessionEndedEvent())
        ],
    )
    await publish_parent_changes(database, parent_ids=[caller.parent_id], paths=["/sessions"])


async def erase_account(database: AsyncSession, *, caller: ParentCaller) -> None:
    """Delete the parent. Foreign keys cascade to the sessions, preferences and inbox only."""
    await database.execute(delete(Parent).where(Parent.id == caller.parent_id))
    await publish_updates(
        database, updates=[Update(parent_id=caller.parent_id, event=SessionEndedEvent())]
    )
