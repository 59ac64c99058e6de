"""A School API client for one seeded student."""

import os
from typing import Any
from uuid import uuid4

import click
import httpx

from dev.seed.families import SEED_SCHOOLS

JsonObject = dict[str, Any]

STUDENTS_BY_NAME = {
    student.full_name.split()[0].lower(): (school, student)
    for school in SEED_SCHOOLS
    for student in school.students
}


class StudentClient:
    def __init__(self, first_name: str) -> None:
        self._school, self.student = STUDENTS_BY_NAME[first_name]

    def send_request(self, method: str, path: str, **body: object) -> JsonObject:
        server_url = os.environ.get("EXPO_PUBLIC_SERVER_URL", "http://127.0.0.1:8000")
        try:
            response = httpx.request(
                method,
                f"{server_url}/school{path}",
                headers={"Authorization": f"Bearer {self._school.api_key}"},
                json=body or None,
            )
        except httpx.RequestError as error:
            raise click.ClickException(f"Cannot reach {server_url}; run `npm run dev`") from error
        if response.is_error:
            raise click.ClickException(f"{method} /school{path}: {response.text}")
        if method != "GET":
            click.echo(f"{method} /school{path} -> {response.status_code} {response.text}")
        result: JsonObject = response.json() if response.content else {}
        return result

    def post_once(self, path: str, **body: object) -> None:
        self.send_request("POST", path, externalId=str(uuid4()), **body)

    def find_item(self, path: str, **fields: object) -> JsonObject:
        """Return the newest item of the list at `path` that has the values in `fields`."""
        items: list[JsonObject] = self.send_request("GET", path)["items"]
        for item in items:
            if fields.items() <= item.items():
                return item
        raise click.ClickException(f"GET /school{path} has no item with {fields}")

    def find_own_item(self, path: str, **fields: object) -> JsonObject:
        return self.find_item(path, childId=self.get_child_id(), **fields)

    def get_child_id(self) -> str:
        return str(self.find_item("/students", studentNumber=self.student.student_number)["id"])

    def get_card_serial_number(self) -> str:
        return str(self.find_own_item("/cards", kind="student")["serialNumber"])
