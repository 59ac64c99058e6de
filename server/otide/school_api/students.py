from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field, field_validator

from otide.core.pagination import Cursor
from otide.core.schema import Schema
from otide.domain.roster.records import ExtraField, StudentRecord, find_duplicates
from otide.domain.roster.service import list_students, upsert_students, withdraw_student
from otide.domain.schools.models import FeeStatus
from otide.http.dependencies import Database, Now
from otide.school_api.dependencies import CallingSchool

router = APIRouter(tags=["Students"])


class StudentsBody(Schema):
    students: Annotated[list[StudentRecord], Field(max_length=1000)]

    @field_validator("students")
    @classmethod
    def reject_duplicate_numbers(cls, students: list[StudentRecord]) -> list[StudentRecord]:
        if duplicates := find_duplicates(student.student_number for student in students):
            raise ValueError(f"studentNumber {duplicates[0]} is listed more than once")
        return students


class StudentIdResponse(Schema):
    id: UUID
    student_number: str


class StudentIdsResponse(Schema):
    students: list[StudentIdResponse]


class StudentParentResponse(Schema):
    phone: str
    relation: str
    email: str | None
    full_name: str | None
    can_collect: bool


class StudentResponse(StudentIdResponse):
    full_name: str
    class_name: str
    dob: date | None
    blood_group: str | None
    allergies: str | None
    fee_status: FeeStatus
    extra_fields: list[ExtraField]
    parents: list[StudentParentResponse]


class StudentPageResponse(Schema):
    items: list[StudentResponse]
    next_cursor: str | None


@router.put("/students")
async def put_students(
    body: StudentsBody, school: CallingSchool, database: Database, now: Now
) -> StudentIdsResponse:
    """Create or update the listed students. An omitted optional field is left unchanged."""
    result = await upsert_students(database, school=school, records=body.students, now=now)
    return StudentIdsResponse(students=[StudentIdResponse.from_row(row) for row in result.children])


@router.get("/students")
async def get_students(
    school: CallingSchool, database: Database, cursor: Cursor | None = None
) -> StudentPageResponse:
    """List the enrolled students."""
    page = await list_students(database, school=school, cursor=cursor)
    return StudentPageResponse.from_row(page)


@router.delete("/students/{child_id}", status_code=204)
async def delete_student(
    child_id: UUID, school: CallingSchool, database: Database, now: Now
) -> None:
    """Withdraw a student: the records are kept, the cards stop and the parents lose access."""
    await withdraw_student(database, school=school, child_id=child_id, now=now)
