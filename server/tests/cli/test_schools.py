import json
from uuid import uuid4

from tests.support.clients import ApiClient, read_error


async def test_created_school_can_use_its_key(run_command, open_client):
    result = await run_command("create-school", "--name", "Greenhill")

    client = await open_client(ApiClient, token=json.loads(result.stdout)["apiKey"])
    assert (await client.get("/school/students")).status_code == 200


async def test_invalid_option_is_named(run_command):
    result = await run_command("create-school", "--name", "Greenhill", "--email", "office")

    assert (result.exit_code, result.stderr[:15]) == (1, "Error: --email:")


async def test_update_changes_only_the_given_details(run_command, school, mother):
    await run_command(
        "update-school", "--school-id", school.school_id, "--phone", "0201 555 0100", "--no-store"
    )

    assert (await mother.get_only_child())["school"] == {
        "id": str(school.school_id),
        "name": "Palmcrest College",
        "email": None,
        "phone": "+2342015550100",
        "hasStore": False,
        "hasPickupCards": True,
    }


async def test_rotation_stops_the_old_key(run_command, school):
    await run_command("rotate-school-key", "--school-id", school.school_id)

    assert read_error(await school.get("/students")) == (401, "api_key_invalid")


async def test_unknown_school_is_reported(run_command):
    school_id = uuid4()

    result = await run_command("rotate-school-key", "--school-id", school_id)

    assert result.stderr == f"Error: School {school_id} was not found\n"
