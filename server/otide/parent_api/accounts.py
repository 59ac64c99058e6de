from datetime import datetime
from uuid import UUID

from fastapi import APIRouter

from otide.core.schema import Schema
from otide.domain.accounts.models import DevicePlatform
from otide.domain.accounts.service import end_session, erase_account, list_sessions
from otide.http.dependencies import Database, Now
from otide.parent_api.dependencies import Caller

router = APIRouter(tags=["Account"])


class SessionResponse(Schema):
    id: UUID
    device_name: str
    platform: DevicePlatform
    created_at: datetime
    last_active_at: datetime
    is_current: bool


@router.get("/sessions")
async def get_sessions(caller: Caller, database: Database, now: Now) -> list[SessionResponse]:
    """List the signed-in phones, most recently active first."""
    rows = await list_sessions(database, caller=caller, now=now)
    return SessionResponse.from_rows(rows)


@router.delete("/sessions/{session_id}", status_code=204)
async def delete_session(session_id: UUID, caller: Caller, database: Database) -> None:
    """Sign out this phone, or revoke another."""
    await end_session(database, caller=caller, session_id=session_id)


@router.delete("/account", status_code=204)
async def delete_account(caller: Caller, database: Database) -> None:
    """Delete the account, sessions, preferences and inbox. The school's records are kept."""
    await erase_account(database, caller=caller)
