"""The connection pool, the declarative base and PostgreSQL statement helpers."""

import enum
from collections.abc import AsyncIterator, Iterable, Mapping, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

import asyncpg
from sqlalchemy import (
    JSON,
    ColumnElement,
    DateTime,
    Enum,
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
        # Parameters include phone numbers, which must not reach the logs through exceptions.
        hide_parameters=True,
    )
    try:
        yield DatabasePool(
            engine=engine,
            transactional=async_sessionmaker(engine, expire_on_commit=False),
            autocommit=async_sessionmaker(
                engine.execution_options(isolation_level="AUTOCOMMIT"), expire_on_commit=False
            ),
        )
    finally:
        await engine.dispose()


async def acquire_advisory_lock(database: AsyncSession, *, key: str) -> None:
    """Serialise the transactions that use the same `key`, until this one ends."""
    await database.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


async def insert_rows(
    database: AsyncSession, *, model: type[Model], rows: Sequence[Mapping[str, object]]
) -> None:
    """Insert any number of `rows`, which share their keys, with one statement."""
    if not rows:
        return
    table = Model.metadata.tables[model.__tablename__]
    names = list(rows[0])
    arrays = [
        bindparam(name, [row[name] for row in rows], ARRAY(table.c[name].type, dimensions=1))
        for name in names
    ]
    await database.execute(insert(table).from_select(names, select(*map(func.unnest, arrays))))


def match_any(column: QueryableAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Build `column = ANY(values)`. Unlike IN, it is one prepared statement for every length."""
    return column == any_(bindparam(None, list(values), ARRAY(column.type)))


def select_json_array(statement: AnySelect) -> ScalarSelect[Any]:
    """Nest the rows of the correlated `statement` in an outer query, as an array of objects."""
    rows = func.json_agg(statement.subquery().table_valued())
    return select(func.coalesce(rows, func.json_build_array(), type_=JSON)).scalar_subquery()


def select_json_object(statement: AnySelect) -> SQLColumnExpression[Any]:
    """Nest the only row of the correlated `statement` in an outer query; NULL without a row."""
    return select(func.to_json(statement.subquery().table_valued(), type_=JSON)).scalar_subquery()
