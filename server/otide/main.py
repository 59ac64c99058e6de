"""Assembles the ASGI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import Lifespan

from otide.adapters.registry import Adapters, load_adapters
from otide.core.clock import Clock, SystemClock
from otide.core.database import open_pool
from otide.core.listener import listen_to_channel
from otide.core.logs import configure_logging
from otide.core.settings import Settings
from otide.domain.notifications.subscriptions import SubscriptionRegistry
from otide.domain.notifications.updates import UPDATES_CHANNEL
from otide.http.api import create_api
from otide.http.body_limit import BodyLimitMiddleware
from otide.http.dependencies import ServerContext
from otide.http.request_log import RequestLogMiddleware
from otide.parent_api.routers import PARENT_ROUTERS
from otide.school_api.routers import SCHOOL_ROUTERS

SCHOOL_API_PATH = "/school"
GC_ALLOCATION_THRESHOLD = 10_000


def create_parent_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    return create_api(title="Otide Parent API", routers=PARENT_ROUTERS, lifespan=lifespan)


def create_school_api() -> FastAPI:
    return create_api(title="Otide School API", routers=SCHOOL_ROUTERS, base_path=SCHOOL_API_PATH)


def create_app(settings: Settings, adapters: Adapters, clock: Clock) -> FastAPI:
    """Serve the Parent API at the root and the School API under SCHOOL_API_PATH."""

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
            app.state.context = ServerContext(settings, adapters, clock, pool, subscriptions)
            yield

    app = create_parent_api(lifespan=open_context)
    school_api = create_school_api()
    school_api.state = app.state
    app.mount(SCHOOL_API_PATH, school_api)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_production_app() -> FastAPI:
    """The factory that each `otide serve` process calls."""
    configure_logging()
    clock = SystemClock()
    app = create_app(Settings.load_required(), load_adapters(clock), clock)
    # A full collection scans every open stream and stalls delivery, so it is made rare.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
