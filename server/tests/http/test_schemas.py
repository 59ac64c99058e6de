"""Seeded fuzzing of both OpenAPI files: no 5xx, and no response outside the schema."""

import asyncio
import json
import sys
from pathlib import Path

import pytest

from tests.support.clients import build_purchase, build_request, build_student

SERVER_DIRECTORY = Path(__file__).parents[2]
CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
EXTREME_VALUES = [
    "a\x00b",
    "\ud800",
    10**30,
    -(10**30),
    "0001-01-01",
    "9999-12-31",
    "9999-12-31T23:59:59-23:59",
]


@pytest.mark.parametrize("file_name", ["openapi.json", "openapi.school.json"])
async def test_generated_requests_get_documented_responses(
    server_url, school, mother, resource_ids, tmp_path, file_name
):
    client = mother if file_name == "openapi.json" else school
    # Real ids let the generated bodies get past the 404 checks. The session must stay signed in.
    ids = [
        f'"path.{name}" = "{value}"' for name, value in resource_ids.items() if name != "session_id"
    ]
    (tmp_path / "schemathesis.toml").write_text("\n".join(["[parameters]", *ids]))

    process = await asyncio.create_subprocess_exec(
        Path(sys.executable).with_name("schemathesis"),
        "run",
        SERVER_DIRECTORY / file_name,
        f"--url={server_url}{client.base_url.path}",
        f"--header=Authorization: {client.headers['Authorization']}",
        f"--checks={','.join(CHECKS)}",
        "--exclude-path=/updates",
        "--exclude-path=/account",
        "--phases=coverage,fuzzing",
        "--max-examples=15",
        "--seed=1",
        cwd=tmp_path,
        stdout=asyncio.subprocess.PIPE,
    )
    report, _ = await process.communicate()

    assert process.returncode == 0, report.decode()


def replace_each_leaf(value, replacement):
    """Yield one copy of `value` per scalar in it, with that scalar replaced."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: variant} for variant in replace_each_leaf(item, replacement))
    elif isinstance(value, list):
        yield from ([variant] for variant in replace_each_leaf(value[0], replacement))
    else:
        yield replacement


@pytest.mark.parametrize("extreme_value", EXTREME_VALUES, ids=ascii)
async def test_extreme_value_in_any_field_is_no_server_error(
    school, child_id, card, mother, extreme_value
):
    calls = [
        (
            school,
            "PUT",
            "/students",
            {"students": [build_student(studentNumber="2", dob="2014-05-03")]},
        ),
        (school, "POST", "/scans", {"scans": [school.build_scan(adultName="Ngozi")]}),
        (school, "POST", "/purchases", build_purchase(100)),
        (school, "POST", "/announcements", {"externalId": "1", "title": "A", "body": "B"}),
        (school, "PUT", "/calendar", {"arrivalDeadline": "08:30", "schoolDays": ["2027-01-14"]}),
        (mother, "POST", f"/children/{child_id}/requests", build_request(endDate="2027-01-16")),
        (mother, "PUT", f"/children/{child_id}/wallet", {"dailyLimitKobo": 1, "lowBalanceKobo": 1}),
    ]

    statuses = set()
    for client, method, path, body in calls:
        for variant in replace_each_leaf(body, extreme_value):
            headers = {"Content-Type": "application/json"}
            response = await client.request(
                method, path, content=json.dumps(variant), headers=headers
            )
            statuses.add(response.status_code)

    assert max(statuses) < 500
