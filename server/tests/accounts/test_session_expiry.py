import pytest

from tests.support.clients import read_error


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
async def test_request_without_a_valid_token_is_refused(client, headers):
    response = await client.get("/children", headers=headers)

    assert read_error(response) == (401, "session_expired")


async def test_parent_token_is_not_a_school_key(mother):
    assert read_error(await mother.get("/school/students")) == (401, "api_key_invalid")


async def test_session_expires_after_180_idle_days(mother, clock):
    clock.advance(days=180)

    assert read_error(await mother.get("/children")) == (401, "session_expired")


async def test_use_extends_a_session(mother, clock):
    clock.advance(days=179)
    await mother.get_json("/children")
    clock.advance(days=179)

    assert (await mother.get("/children")).status_code == 200
