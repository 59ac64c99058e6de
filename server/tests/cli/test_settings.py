import pytest

from dev.databases import get_database_url
from dev.processes import find_free_port

SECRET_KEY = {"OTIDE_SECRET_KEY": "s" * 32}


@pytest.mark.parametrize(
    ("variables", "expected_text"),
    [
        ({}, "OTIDE_SECRET_KEY: Field required"),
        ({"DATABASE_URL": "mysql://localhost/otide"}, "DATABASE_URL: String should match"),
        (SECRET_KEY, "No channel for sign-in codes is configured"),
        (SECRET_KEY | {"OTIDE_SMS_USERNAME": "otide"}, "OTIDE_SMS_GATEWAY_URL: Field required"),
    ],
)
async def test_serve_names_the_bad_setting(run_command, variables, expected_text):
    result = await run_command("serve", **variables)

    assert result.exit_code == 1
    assert expected_text in result.stderr


async def test_short_secret_key_is_refused_without_being_printed(run_command):
    result = await run_command("serve", OTIDE_SECRET_KEY="hunter2")

    assert "OTIDE_SECRET_KEY" in result.stderr
    assert "hunter2" not in result.output


async def test_unreachable_database_names_the_variable(run_command):
    url = f"postgresql://127.0.0.1:{find_free_port()}/otide"

    result = await run_command("migrate", DATABASE_URL=url)

    assert result.stderr.startswith("Error: Cannot use the database at DATABASE_URL")


async def test_unmigrated_database_asks_for_migrate(run_command):
    result = await run_command(
        "create-school", "--name", "A", DATABASE_URL=get_database_url("postgres")
    )

    assert "run `otide migrate`" in result.stderr
