"""Keyset pagination for lists that grow."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints
from sqlalchemy import tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from otide.core.database import AnyRow, AnySelect

PAGE_SIZE = 30
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

# The last row's instant in microseconds since the epoch, then its id.
Cursor = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,16}-[0-9a-f]{32}$")]


@dataclass(frozen=True)
class Page:
    items: Sequence[AnyRow]
    next_cursor: str | None


async def fetch_page(
    database: AsyncSession,
    *,
    statement: AnySelect,
    instant_column: QueryableAttribute[datetime],
    id_column: QueryableAttribute[UUID],
    cursor: str | None,
    parameters: dict[str, object] | None = None,
    page_size: int = PAGE_SIZE,
) -> Page:
    """Return the rows after `cursor`, newest first. `statement` must select both columns."""
    if cursor is not None:
        microseconds, row_id = cursor.split("-")
        position = (EPOCH + int(microseconds) * MICROSECOND, UUID(row_id))
        statement = statement.where(tuple_(instant_column, id_column) < position)
    statement = statement.order_by(instant_column.desc(), id_column.desc()).limit(page_size + 1)
    rows = (await database.execute(statement, parameters)).all()
    if len(rows) <= page_size:
        return Page(items=rows, next_cursor=None)
    last_instant = getattr(rows[page_size - 1], instant_column.key)
    last_id = getattr(rows[page_size - 1], id_column.key)
    return Page(
        items=rows[:page_size], next_cursor=f"{(last_instant - EPOCH) // MICROSECOND}-{last_id.hex}"
    )
