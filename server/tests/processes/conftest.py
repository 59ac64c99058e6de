"""Fixtures that run the production commands as real processes, against loopback gateways."""

from contextlib import AsyncExitStack

import pytest

from dev.processes import start_process, start_server
from otide.core.clock import SystemClock
from tests.support.clients import ApiClient
from tests.support.fakes import SECRET_KEY


@pytest.fixture
def clock():
    """The processes use the real time, so the in-process application must too."""
    return SystemClock()


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "processes.log"


@pytest.fixture
def variables(app, database_url, gateway):
    return {
        "DATABASE_URL": database_url,
        "OTIDE_SECRET_KEY": SECRET_KEY,
        "OTIDE_SMS_GATEWAY_URL": f"{gateway.url}/cgi-bin/sendsms",
        "OTIDE_SMS_USERNAME": "otide",
        "OTIDE_SMS_PASSWORD": "sms-password",
        "OTIDE_SMS_SENDER": "Otide",
        "OTIDE_PUSH_GATEWAY_URL": gateway.url,
    }


@pytest.fixture
async def exit_stack(variables):
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def start_api(exit_stack, variables, log_path):
    """Returns the server, and a client of it."""

    async def start_api(**extra_variables):
        server = await exit_stack.enter_async_context(
            start_server("otide", "serve", variables=variables | extra_variables, log_path=log_path)
        )
        return server, await exit_stack.enter_async_context(
            ApiClient(base_url=server.url, timeout=30)
        )

    return start_api


@pytest.fixture
def start_worker(exit_stack, variables, log_path):
    async def start_worker():
        return await exit_stack.enter_async_context(
            start_process("otide", "worker", variables=variables, log_path=log_path)
        )

    return start_worker
