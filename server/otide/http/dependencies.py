"""FastAPI dependencies shared by both APIs."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from otide.adapters.registry import Adapters
from otide.core.clock import Clock
from otide.core.database import DatabasePool
from otide.core.settings import Settings
from otide.domain.notifications.subscriptions import SubscriptionRegistry


@dataclass(frozen=True)
class ServerContext:
    """The objects that live as long as the process."""

    settings: Settings
    adapters: Adapters
    clock: Clock
    pool: DatabasePool
    subscriptions: SubscriptionRegistry


# The dependencies are async because FastAPI runs a sync one in a thread.
async def get_context(request: Request) -> ServerContext:
    context: ServerContext = request.app.state.context
    return context


async def get_current_time(request: Request) -> datetime:
    return (await get_context(request)).clock.now()


async def open_database(request: Request) -> AsyncIterator[AsyncSession]:
    """Give a GET an autocommit session, and any other request one transaction."""
    pool = (await get_context(request)).pool
    create_session = pool.autocommit if request.method == "GET" else pool.transactional
    async with create_session() as database:
        yield database
        await database.commit()


Context = Annotated[ServerContext, Depends(get_context)]
Now = Annotated[datetime, Depends(get_current_time)]
# The function scope commits before the response is sent, and before a stream starts.
Database = Annotated[AsyncSession, Depends(open_database, scope="function")]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]
