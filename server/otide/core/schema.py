"""The base model and field types shared by the APIs and the roster import."""

import re
from collections.abc import Sequence
from datetime import date, time
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainValidator,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from otide.core.database import AnyRow, convert_to_dicts
from otide.core.phone import normalize_phone

TIME_OF_DAY_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9](:00)?$"


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)

    @classmethod
    def from_row(cls, row: object) -> Self:
        """Read snake_case attributes only. Trying each camelCase alias first is far slower."""
        return cls.model_validate(row, by_alias=False, by_name=True)

    @classmethod
    def from_rows(cls, rows: Sequence[AnyRow]) -> list[Self]:
        return [cls.from_row(values) for values in convert_to_dicts(rows)]


def constrain_text(*, max_length: int, min_length: int = 1) -> StringConstraints:
    """Trim a string, bound its code points and reject NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def parse_time_of_day(value: object) -> time:
    if not isinstance(value, str) or not re.fullmatch(TIME_OF_DAY_PATTERN, value):
        raise ValueError("must be a 24-hour Lagos time, such as 08:30")
    return time.fromisoformat(value)


Identifier = Annotated[str, constrain_text(max_length=100)]
ShortText = Annotated[str, constrain_text(max_length=120)]
LongText = Annotated[str, constrain_text(max_length=500)]
OptionalNote = Annotated[
    Annotated[str, constrain_text(min_length=0, max_length=1000)] | None,
    AfterValidator(lambda text: text or None),
]
Phone = Annotated[str, constrain_text(max_length=40), AfterValidator(normalize_phone)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
# The bounds keep date arithmetic clear of overflow.
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 1, 1))]
TimeOfDay = Annotated[
    time,
    PlainValidator(
        parse_time_of_day,
        json_schema_input_type=Annotated[str, Field(pattern=TIME_OF_DAY_PATTERN)],
    ),
]
