"""Assembles the ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.types import Lifespan

from otide.adapters.registry import Adapters
from otide.core.clock import Clock, SystemClock
from otide.core.database import open_pool
from otide.core.listener import listen_to_channel
from otide.core.settings import Settings
from otide.domain.notifications.subscriptions import SubscriptionRegistry
from otide.domain.notifications.updates import UPDATES_CHANNEL
from otide.http.api import create_api
from otide.http.dependencies import ServerContext
from otide.parent_api.routers import PARENT_ROUTERS
from otide.school_api.routers import SCHOOL_ROUTERS

SCHOOL_API_PATH = "/school"


def create_parent_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    return create_api(title="Otide Parent API", routers=PARENT_ROUTERS, lifespan=lifespan)


def create_school_api() -> FastAPI:
    return create_api(title="Otide School API", routers=SCHOOL_ROUTERS, base_path=SCHOOL_API_PATH)


def create_app(settings: Settings, adapters: Adapters, clock: Clock) -> FastAPI:
    """Serve the Parent API at the root and the School API under SCHOOL_API_PATH."""
    school_api = create_school_api()

    @asynccontextmanager
    async def open_context(app: FastAPI) -> AsyncIterator[None]:
        subscriptions = SubscriptionRegistry()
        async with (
            open_pool(settings.database_url) as pool,
            listen_to_channel(
                database_url=settings.database_url,
                channel=UPDATES_CHANNEL,
                on_payload=subscriptions.dispatch_payload,
                on_connect=subscriptions.request_revalidation,
            ),
        ):
            context = ServerContext(settings, adapters, clock, pool, subscriptions)
            app.state.context = context
            school_api.state.context = context
            yield

    app = create_parent_api(lifespan=open_context)
    app.mount(SCHOOL_API_PATH, school_api)
    return app


def create_production_app() -> FastAPI:
    """The factory that each `otide serve` process calls."""
    return create_app(Settings(), Adapters(code_senders={}, push_sender=None), SystemClock())
