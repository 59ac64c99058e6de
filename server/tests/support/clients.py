"""API clients with one method per common step. Those methods fail on an error status."""

from io import BytesIO
from uuid import uuid4

import httpx
from PIL import Image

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


def build_request(**fields):
    return {"type": "absence", "date": TOMORROW, "reason": "Clinic visit", **fields}


def build_early_pickup(guardian, **fields):
    return build_request(type="early_pickup", time="12:30", guardianId=guardian["id"]) | fields


def build_purchase(amount_kobo, **fields):
    return {
        "externalId": str(uuid4()),
        "cardSerialNumber": CARD_SERIAL_NUMBER,
        "items": [{"name": "Meat pie", "qty": 1, "amountKobo": amount_kobo}],
        **fields,
    }


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (400, 300), "teal")).save(output, image_format, **options)
    return output.getvalue()


class ApiClient(httpx.AsyncClient):
    async def get_json(self, path, **params):
        return read_json(await self.get(path, params=params))

    async def post_json(self, path, **body):
        return read_json(await self.post(path, json=body))

    async def put_json(self, path, **body):
        return read_json(await self.put(path, json=body))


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

    async def post_purchase(self, amount_kobo, **fields):
        return await self.post_json("/purchases", **build_purchase(amount_kobo, **fields))

    async def post_top_up(self, child_id, amount_kobo, **fields):
        defaults = {"externalId": str(uuid4()), "childId": child_id, "amountKobo": amount_kobo}
        return await self.post_json("/top-ups", **defaults | fields)

    async def post_announcement(self, **fields):
        defaults = {
            "externalId": str(uuid4()),
            "title": "Sports day",
            "body": "Wear house colours.",
        }
        return await self.post_json("/announcements", **defaults | fields)

    async def decide_guardian(self, guardian, status, **fields):
        return await self.post_json(
            f"/guardians/{guardian['id']}/decision", status=status, **fields
        )


class ParentClient(ApiClient):
    def __init__(self, *, session_id, **options):
        super().__init__(**options)
        self.session_id = session_id

    async def get_only_child(self):
        [child] = await self.get_json("/children")
        return child

    async def list_inbox_items(self, **params):
        return (await self.get_json("/inbox", **params))["items"]

    async def list_inbox_titles(self, **params):
        return [item["title"] for item in await self.list_inbox_items(**params)]

    async def register_push_token(self, push_token):
        await self.put_json("/sessions/current/push-token", pushToken=push_token)

    async def post_request(self, child_id, **fields):
        return await self.post_json(f"/children/{child_id}/requests", **build_request(**fields))

    async def upload_guardian(self, child_id, *, photo=None, headers=None, **fields):
        """Return the response, whatever its status."""
        return await self.post(
            f"/children/{child_id}/guardians",
            data={"fullName": "Ngozi Eze", "relation": "Aunt", "phone": "0802 555 0131"} | fields,
            files={"photo": ("photo.jpg", photo or encode_image(), "image/jpeg")},
            headers=headers,
        )
