"""The validated form of a school's student records.

An optional field that is omitted leaves the stored value unchanged; null clears it.
"""

from collections import Counter
from collections.abc import Iterable
from typing import Annotated

from pydantic import Field, field_validator

from otide.core.schema import CalendarDate, Email, Identifier, LongText, Phone, Schema, ShortText
from otide.domain.schools.models import FeeStatus


def find_duplicates(values: Iterable[str]) -> list[str]:
    return [value for value, count in Counter(values).items() if count > 1]


class ExtraField(Schema):
    label: ShortText
    value: LongText


class ParentRecord(Schema):
    phone: Phone
    relation: ShortText
    email: Email | None = None
    full_name: ShortText | None = None
    can_collect: bool = False


class StudentRecord(Schema):
    student_number: Identifier
    full_name: ShortText
    class_name: ShortText
    dob: CalendarDate | None = None
    blood_group: ShortText | None = None
    allergies: LongText | None = None
    fee_status: FeeStatus = FeeStatus.UNKNOWN
    extra_fields: list[ExtraField] = Field(default_factory=list, max_length=30)
    parents: Annotated[list[ParentRecord], Field(max_length=6)]

    @field_validator("parents")
    @classmethod
    def reject_duplicate_phones(cls, parents: list[ParentRecord]) -> list[ParentRecord]:
        if find_duplicates(parent.phone for parent in parents):
            raise ValueError("two parents of one student have the same phone number")
        return parents

    def get_parents_by_index(self) -> dict[int, ParentRecord]:
        return dict(enumerate(self.parents))
