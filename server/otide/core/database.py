"""The connection pool, the declarative base and PostgreSQL statement helpers."""

import enum
from collections.abc import AsyncIterator, Iterable, Mapping, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

import asyncpg
from pydantic_core import from_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    DateTime,
    Enum,
    Insert,
    MetaData,
    Row,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    func,
    insert,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, QueryableAttribute, mapped_column

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5

ADVISORY_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0)))

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]


def get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(enum.StrEnum, values_callable=get_enum_values),
    }


@dataclass(frozen=True)
class DatabasePool:
    engine: AsyncEngine
    transactional: async_sessionmaker[AsyncSession]
    # Reads skip the BEGIN and COMMIT round trips.
    autocommit: async_sessionmaker[AsyncSession]


async def open_connection(database_url: str) -> "asyncpg.Connection[asyncpg.Record]":
    """Connect through asyncpg's URL parser, which accepts libpq options such as `sslmode`."""
    # JIT compilation takes longer than any of the server's statements.
    return await asyncpg.connect(
        database_url, timeout=CONNECT_TIMEOUT_SECONDS, server_settings={"jit": "off"}
    )


@asynccontextmanager
async def open_pool(database_url: str) -> AsyncIterator[DatabasePool]:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: open_connection(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=10,
        json_deserializer=from_json,
        # Parameters include phone numbers, which must not reach the logs through exceptions.
        hide_parameters=True,
    )
    try:
        yield DatabasePool(
            engine=engine,
            transactional=async_sessionmaker(engine, expire_on_commit=False),
            autocommit=async_sessionmaker(
                engine.execution_options(isolation_level="AUTOCOMMIT"),
                expire_on_commit=False,
                autoflush=False,
            ),
        )
    finally:
        await engine.dispose()


async def acquire_advisory_lock(database: AsyncSession, *, key: str) -> None:
    """Serialise the transactions that use the same `key`, until this one ends."""
    await database.execute(ADVISORY_LOCK, {"key": key})


async def insert_rows(
    database: AsyncSession, *, model: type[Model], rows: Sequence[Mapping[str, object]]
) -> None:
    """Insert any number of `rows`, which share their keys, with one statement."""
    if rows:
        arrays = {f"{name}_array": [row[name] for row in rows] for name in rows[0]}
        await database.execute(_build_array_insert(model.__tablename__, tuple(rows[0])), arrays)


@cache
def _build_array_insert(table_name: str, names: tuple[str, ...]) -> Insert:
    table = Model.metadata.tables[table_name]
    arrays = [
        bindparam(f"{name}_array", type_=ARRAY(table.c[name].type, dimensions=1)) for name in names
    ]
    return insert(table).from_select(names, select(*map(func.unnest, arrays)))


def convert_to_dicts(rows: Sequence[AnyRow]) -> list[dict[str, Any]]:
    """Pydantic reads the keys of a dict several times faster than the attributes of a Row."""
    names = rows[0]._fields if rows else ()
    return [dict(zip(names, row, strict=True)) for row in rows]


def match_any(column: QueryableAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Build `column = ANY(values)`. Unlike IN, it is one prepared statement for every length."""
    return column == any_(bindparam(None, list(values), ARRAY(column.type)))


def match_any_parameter(column: QueryableAttribute[Any], name: str) -> ColumnElement[bool]:
    """Like match_any, for a statement that is built once and gets its list as parameter `name`."""
    return column == any_(bindparam(name, type_=ARRAY(column.type)))


def select_json_array(statement: AnySelect) -> ScalarSelect[Any]:
    """Nest the rows of the correlated `statement` in an outer query, as an array of objects."""
    rows = func.json_agg(statement.subquery().table_valued())
    return select(func.coalesce(rows, func.json_build_array(), type_=JSON)).scalar_subquery()


def select_json_object(statement: AnySelect) -> SQLColumnExpression[Any]:
    """Nest the only row of the correlated `statement` in an outer query; NULL without a row."""
    return select(func.to_json(statement.subquery().table_valued(), type_=JSON)).scalar_subquery()
