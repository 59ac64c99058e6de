from datetime import datetime
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from otide.core.pagination import Cursor
from otide.core.schema import Schema
from otide.domain.notifications import inbox
from otide.domain.notifications.models import InboxCategory
from otide.http.dependencies import Database
from otide.parent_api.dependencies import Caller

router = APIRouter(tags=["Inbox"])


class InboxItemResponse(Schema):
    id: UUID
    child_id: UUID | None
    child_name: str | None
    school_name: str | None
    category: InboxCategory
    title: str
    body: str
    at: datetime
    read: bool
    deep_link: str


class InboxPageResponse(Schema):
    items: list[InboxItemResponse]
    next_cursor: str | None
    unread_count: int = Field(description="Across all categories")


@router.get("/inbox")
async def get_inbox(
    caller: Caller,
    database: Database,
    category: InboxCategory | None = None,
    cursor: Cursor | None = None,
) -> InboxPageResponse:
    """List the inbox, newest first."""
    page = await inbox.list_inbox_items(database, caller=caller, category=category, cursor=cursor)
    return InboxPageResponse.from_row(page)


@router.post("/inbox/read-all", status_code=204)
async def post_all_read(caller: Caller, database: Database) -> None:
    await inbox.mark_all_items_read(database, caller=caller)


@router.get("/inbox/{item_id}")
async def get_inbox_item(item_id: UUID, caller: Caller, database: Database) -> InboxItemResponse:
    item = await inbox.get_inbox_item(database, caller=caller, item_id=item_id)
    return InboxItemResponse.from_row(item)


@router.post("/inbox/{item_id}/read", status_code=204)
async def post_item_read(item_id: UUID, caller: Caller, database: Database) -> None:
    await inbox.mark_item_read(database, caller=caller, item_id=item_id)
