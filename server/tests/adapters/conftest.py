import pytest

from otide.adapters.gateway import create_http_client


@pytest.fixture
async def http_client():
    async with create_http_client() as client:
        yield client
