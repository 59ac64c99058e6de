"""Keyset pagination for lists that grow."""

from copy import copy
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import StringConstraints
from sqlalchemy import ColumnElement, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from otide.core.database import AnyRow, AnySelect, convert_to_dicts

PARENT_PAGE_SIZE = 20
SCHOOL_PAGE_SIZE = 500
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

# The last row's instant in microseconds since the epoch, then its id.
Cursor = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,16}-[0-9a-f]{32}$")]
FIRST_PAGE_CURSOR = f"{'9' * 16}-{'f' * 32}"


@dataclass(frozen=True)
class Page:
    items: list[dict[str, Any]]
    next_cursor: str | None


class PagedQuery:
    """The rows of `statement`, newest first. It must select both of the ordering columns."""

    def __init__(
        self,
        statement: AnySelect,
        *,
        instant_column: QueryableAttribute[datetime],
        id_column: QueryableAttribute[UUID],
        page_size: int = PARENT_PAGE_SIZE,
    ) -> None:
        position = tuple_(
            bindparam("cursor_instant", type_=instant_column.type),
            bindparam("cursor_id", type_=id_column.type),
        )
        self._statement = (
            statement.where(tuple_(instant_column, id_column) < position)
            .order_by(instant_column.desc(), id_column.desc())
            .limit(page_size + 1)
        )
        self._instant_name = instant_column.key
        self._page_size = page_size

    def where(self, condition: ColumnElement[bool]) -> Self:
        """Return a copy that is limited to the rows matching `condition`."""
        query = copy(self)
        query._statement = self._statement.where(condition)
        return query

    def filter_by_value(self, column: QueryableAttribute[Any], value: object) -> Self:
        """Limit the rows to those whose `column` equals `value`. None leaves them unfiltered."""
        return self if value is None else self.where(column == value)

    async def fetch_page(
        self, database: AsyncSession, *, cursor: str | None, **parameters: object
    ) -> Page:
        microseconds, row_id = (cursor or FIRST_PAGE_CURSOR).split("-")
        parameters["cursor_instant"] = EPOCH + int(microseconds) * MICROSECOND
        parameters["cursor_id"] = UUID(row_id)
        rows = (await database.execute(self._statement, parameters)).all()
        items = rows[: self._page_size]
        has_next_page = len(rows) > len(items)
        next_cursor = self._encode_cursor(items[-1]) if has_next_page else None
        return Page(convert_to_dicts(items), next_cursor)

    def _encode_cursor(self, row: AnyRow) -> str:
        return f"{(getattr(row, self._instant_name) - EPOCH) // MICROSECOND}-{row.id.hex}"
