"""Which kinds of alert a parent receives."""

from collections.abc import Mapping

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import AnyRow
from otide.domain.accounts.caller import ParentCaller
from otide.domain.notifications.models import AlertPrefs
from otide.domain.notifications.updates import publish_parent_changes

PREFS_ROW = select(AlertPrefs.__table__).where(AlertPrefs.parent_id == bindparam("parent_id"))


async def get_alert_prefs(database: AsyncSession, *, caller: ParentCaller) -> AnyRow:
    return (await database.execute(PREFS_ROW, {"parent_id": caller.parent_id})).one()


async def update_alert_prefs(
    database: AsyncSession, *, caller: ParentCaller, changes: Mapping[str, bool]
) -> AnyRow:
    if changes:
        await database.execute(
            update(AlertPrefs).where(AlertPrefs.parent_id == caller.parent_id).values(**changes)
        )
        await publish_parent_changes(database, parent_ids=[caller.parent_id], paths=["/prefs"])
    return await get_alert_prefs(database, caller=caller)
