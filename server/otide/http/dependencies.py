"""FastAPI dependencies shared by both APIs."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.openapi.models import HTTPBearer
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param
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


class BearerAuthentication(SecurityBase):
    """The base of a dependency that authenticates a bearer token and declares it in OpenAPI."""

    def __init__(self, scheme_name: str) -> None:
        self.model = HTTPBearer()
        self.scheme_name = scheme_name

    def read_token(self, request: Request) -> str:
        """Return an empty token, which no caller has, when the header is missing."""
        scheme, token = get_authorization_scheme_param(request.headers.get("Authorization"))
        return token if scheme.lower() == "bearer" else ""


# The dependencies are async because FastAPI runs a sync one in a thread.
async def get_context(request: Request) -> ServerContext:
    context: ServerContext = request.app.state.context
    return context


async def get_current_time(request: Request) -> datetime:
    return (await get_context(request)).clock.now()


async def open_database(request: Request) -> AsyncIterator[AsyncSession]:
    """Give a GET an autocommit session, and any other request one transaction."""
    pool = (await get_context(request)).pool
    if request.method == "GET":
        async with pool.autocommit() as database:
            yield database
    else:
        async with pool.transactional() as database:
            yield database
            await database.commit()


Context = Annotated[ServerContext, Depends(get_context)]
Now = Annotated[datetime, Depends(get_current_time)]
# The function scope commits before the response is sent, and before a stream starts.
Database = Annotated[AsyncSession, Depends(open_database, scope="function")]
