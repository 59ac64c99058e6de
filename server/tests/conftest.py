import os
from contextlib import AsyncExitStack, contextmanager
from dataclasses import replace

import httpx
import pytest
from sqlalchemy import event, text

from dev.databases import drop_database, get_database_url, prepare_database
from otide.adapters.registry import Adapters
from otide.core.database import Model
from otide.core.settings import Settings
from otide.domain.authentication.senders import CodeChannel
from otide.domain.notifications.outbox import deliver_push_batch
from otide.domain.schools import service as schools
from otide.main import create_app
from tests.support.clients import (
    FATHER_PHONE,
    MOTHER_PHONE,
    UNRELATED_PHONE,
    ApiClient,
    ParentClient,
    SchoolClient,
    build_parent,
    read_json,
)
from tests.support.fakes import SECRET_KEY, FakeClock, FakeCodeSender, FakePushSender
from tests.support.gateway import Gateway
from tests.support.servers import serve_asgi_app


@pytest.fixture(scope="session")
def database_url():
    url = get_database_url(f"otide_test_{os.getpid()}")
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
async def started_app(database_url):
    settings = Settings(database_url=database_url, secret_key=SECRET_KEY)
    app = create_app(settings, Adapters({}, None), FakeClock())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def code_senders():
    return {channel: FakeCodeSender() for channel in CodeChannel}


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
async def app(started_app, clock, code_senders, push_sender):
    """The application with this test's fakes, on empty tables."""
    state = started_app.state
    state.context = replace(
        state.context, adapters=Adapters(code_senders, push_sender), clock=clock
    )
    async with state.context.pool.engine.begin() as connection:
        # The ledger refuses DELETE.
        await connection.execute(text("TRUNCATE ledger_entries"))
        for table in reversed(Model.metadata.sorted_tables):
            await connection.execute(table.delete())
    return started_app


@pytest.fixture
def pool(app):
    return app.state.context.pool


@pytest.fixture
async def server_url(app):
    """The application on a real socket, since the in-process transport cannot stream."""
    async with serve_asgi_app(app) as url:
        yield url


@pytest.fixture
async def gateway():
    gateway = Gateway()
    async with serve_asgi_app(gateway) as url:
        gateway.url = url
        gateway.is_answering.set()
        yield gateway
        gateway.is_answering.set()


@pytest.fixture
async def open_client(app):
    async with AsyncExitStack() as stack:

        async def open_client(client_class, *, token=None, base_path="", **options):
            client = client_class(
                transport=httpx.ASGITransport(app),
                base_url=f"http://otide.test{base_path}",
                headers={"Authorization": f"Bearer {token}"} if token else {},
                **options,
            )
            return await stack.enter_async_context(client)

        yield open_client


@pytest.fixture
async def client(open_client):
    """An unauthenticated client."""
    return await open_client(ApiClient)


@pytest.fixture
def create_school(pool, clock, open_client):
    async def create_school(**fields):
        defaults = {"name": "Palmcrest College", "has_store": True, "has_pickup_cards": True}
        profile = schools.SchoolProfile(**defaults | fields)
        async with pool.transactional.begin() as database:
            school, api_key = await schools.create_school(database, profile=profile)
        return await open_client(
            SchoolClient, token=api_key, base_path="/school", school_id=school.id, clock=clock
        )

    return create_school


@pytest.fixture
def sign_in(client, code_senders, open_client):
    async def sign_in(phone=MOTHER_PHONE, *, channel="sms", device_name="Galaxy A15"):
        await client.post_json("/auth/code", phone=phone, channel=channel)
        session = await client.post_json(
            "/auth/verify",
            phone=phone,
            code=code_senders[channel].codes[-1],
            deviceName=device_name,
            platform="android",
        )
        return await open_client(
            ParentClient, token=session["token"], session_id=session["sessionId"]
        )

    return sign_in


@pytest.fixture
async def school(create_school):
    """A school with a store and pickup cards."""
    return await create_school()


@pytest.fixture
async def other_school(create_school):
    return await create_school(name="Lagoon View School")


@pytest.fixture
async def child_id(school):
    """A student of `school`, and the child of `mother` and `father`."""
    return await school.put_student()


@pytest.fixture
async def card(school, child_id):
    return await school.issue_card(child_id)


@pytest.fixture
async def mother(sign_in, child_id):
    return await sign_in(MOTHER_PHONE)


@pytest.fixture
async def father(sign_in, child_id):
    return await sign_in(FATHER_PHONE)


@pytest.fixture
async def unrelated_parent(sign_in, school):
    """The parent of another student of `school`."""
    await school.put_student(
        studentNumber="PC-900",
        fullName="Zainab Bello",
        className="JSS 3",
        parents=[build_parent(UNRELATED_PHONE)],
    )
    return await sign_in(UNRELATED_PHONE)


@pytest.fixture
async def pending_guardian(mother, child_id):
    """An application that `mother` submitted."""
    return read_json(await mother.upload_guardian(child_id))


@pytest.fixture
async def guardian(school, pending_guardian):
    """An approved guardian whom `mother` submitted."""
    return await school.decide_guardian(pending_guardian, "approved")


@pytest.fixture
async def pickup_card(school, child_id, guardian):
    return await school.issue_card(
        child_id, kind="pickup", serialNumber="74009035", guardianId=guardian["id"]
    )


@pytest.fixture
async def deliver_pushes(pool, push_sender, clock, mother):
    """Gives `mother` a push token. A call drains the outbox and returns every push so far."""
    await mother.register_push_token("mother-token")

    async def deliver_pushes():
        while await deliver_push_batch(pool, sender=push_sender, clock=clock):
            pass
        return push_sender.delivered

    return deliver_pushes


@pytest.fixture
def record_statements(pool):
    """A context manager that collects the executed SQL, once per set of parameters."""

    @contextmanager
    def record_statements():
        statements = []

        def record_statement(_connection, _cursor, statement, parameters, _context, is_many):
            statements.extend([statement] * (len(parameters) if is_many else 1))

        event.listen(pool.engine.sync_engine, "before_cursor_execute", record_statement)
        yield statements
        event.remove(pool.engine.sync_engine, "before_cursor_execute", record_statement)

    return record_statements
