"""A parent's inbox."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import AnyRow
from otide.core.errors import NotFoundError
from otide.core.pagination import Page, PagedQuery
from otide.domain.accounts.caller import ParentCaller
from otide.domain.notifications.models import InboxCategory, InboxItem
from otide.domain.notifications.updates import publish_parent_changes
from otide.domain.schools.models import Child, School

INBOX_ROWS = select(
    InboxItem.id,
    InboxItem.child_id,
    InboxItem.category,
    InboxItem.title,
    InboxItem.body,
    InboxItem.at,
    InboxItem.read,
    InboxItem.deep_link,
    select(Child.full_name).where(Child.id == InboxItem.child_id).label("child_name"),
    select(School.name).where(School.id == InboxItem.school_id).label("school_name"),
).where(InboxItem.parent_id == bindparam("parent_id"))
INBOX_ROW = INBOX_ROWS.where(InboxItem.id == bindparam("item_id"))
INBOX_PAGES = PagedQuery(INBOX_ROWS, instant_column=InboxItem.at, id_column=InboxItem.id)
CATEGORY_PAGES = INBOX_PAGES.where(InboxItem.category == bindparam("category"))
UNREAD_COUNT = select(func.count()).where(
    InboxItem.parent_id == bindparam("parent_id"), ~InboxItem.read
)


@dataclass(frozen=True)
class InboxPage(Page):
    unread_count: int


async def list_inbox_items(
    database: AsyncSession,
    *,
    caller: ParentCaller,
    category: InboxCategory | None,
    cursor: str | None,
) -> InboxPage:
    query = INBOX_PAGES if category is None else CATEGORY_PAGES
    page = await query.fetch_page(
        database, cursor=cursor, parent_id=caller.parent_id, category=category
    )
    unread = await database.execute(UNREAD_COUNT, {"parent_id": caller.parent_id})
    return InboxPage(page.items, page.next_cursor, unread_count=unread.scalar_one())


async def get_inbox_item(database: AsyncSession, *, caller: ParentCaller, item_id: UUID) -> AnyRow:
    result = await database.execute(INBOX_ROW, {"parent_id": caller.parent_id, "item_id": item_id})
    item = result.first()
    if item is None:
        raise NotFoundError("Inbox item", item_id)
    return item


async def mark_item_read(database: AsyncSession, *, caller: ParentCaller, item_id: UUID) -> None:
    item = await get_inbox_item(database, caller=caller, item_id=item_id)
    if not item.read:
        await database.execute(update(InboxItem).where(InboxItem.id == item_id).values(read=True))
        await publish_parent_changes(database, parent_ids=[caller.parent_id], paths=["/inbox"])


async def mark_all_items_read(database: AsyncSession, *, caller: ParentCaller) -> None:
    await database.execute(
        update(InboxItem)
        .where(InboxItem.parent_id == caller.parent_id, ~InboxItem.read)
        .values(read=True)
    )
    await publish_parent_changes(database, parent_ids=[caller.parent_id], paths=["/inbox"])
