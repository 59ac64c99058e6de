"""API clients with one method per common step. Those methods fail on an error status."""

from uuid import uuid4

import httpx

MOTHER_PHONE = "+2348035550142"
FATHER_PHONE = "+2348055550119"
UNRELATED_PHONE = "+2348095550163"
UNKNOWN_PHONE = "+2347015550100"
STUDENT_NUMBER = "PC-001"
CARD_SERIAL_NUMBER = "73004821"
TODAY = "2027-01-14"
TOMORROW = "2027-01-15"


def read_json(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def read_error(response):
    return response.status_code, response.json()["code"]


def read_invalid_fields(response):
    assert read_error(response) == (422, "validation_failed")
    return list(response.json()["fields"])


def build_parent(phone=MOTHER_PHONE, **fields):
    return {"phone": phone, "relation": "Parent", **fields}


def build_student(**fields):
    return {
        "studentNumber": STUDENT_NUMBER,
        "fullName": "Adaeze Okafor",
        "className": "JSS 2",
        "parents": [build_parent(MOTHER_PHONE), build_parent(FATHER_PHONE)],
        **fields,
    }


class ApiClient(httpx.AsyncClient):
    async def get_json(self, path, **params):
        return read_json(await self.get(path, params=params))

    async def post_json(self, path, **body):
        return read_json(await self.post(path, json=body))


class SchoolClient(ApiClient):
    def __init__(self, *, school_id, clock, **options):
        super().__init__(**options)
        self.school_id = school_id
        self.clock = clock

    async def put_students(self, students):
        return read_json(await self.put("/students", json={"students": students}))["students"]

    async def put_student(self, **fields):
        """Return the child's id."""
        [student] = await self.put_students([build_student(**fields)])
        return student["id"]

    async def issue_card(self, child_id, **fields):
        defaults = {"childId": child_id, "kind": "student", "serialNumber": CARD_SERIAL_NUMBER}
        return await self.post_json("/cards", **defaults | fields)

    def build_scan(self, **fields):
        scan = {"externalId": str(uuid4()), "type": "arrival", "at": self.clock.now().isoformat()}
        if "cardSerialNumber" not in fields:
            scan["studentNumber"] = STUDENT_NUMBER
        return scan | fields

    async def post_scans(self, scans):
        return (await self.post_json("/scans", scans=scans))["results"]

    async def post_scan(self, **fields):
        [result] = await self.post_scans([self.build_scan(**fields)])
        return result


class ParentClient(ApiClient):
    def __init__(self, *, session_id, **options):
        super().__init__(**options)
        self.session_id = session_id

    async def get_only_child(self):
        [child] = await self.get_json("/children")
        return child
