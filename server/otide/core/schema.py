"""The base model and field types shared by the APIs and the roster import."""

from datetime import date
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, Field, StringConstraints
from pydantic.alias_generators import to_camel

from otide.core.phone import normalize_phone


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def constrain_text(*, max_length: int, min_length: int = 1) -> StringConstraints:
    """Trim a string, bound its code points and reject NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


Identifier = Annotated[str, constrain_text(max_length=100)]
ShortText = Annotated[str, constrain_text(max_length=120)]
LongText = Annotated[str, constrain_text(max_length=500)]
Phone = Annotated[str, constrain_text(max_length=40), AfterValidator(normalize_phone)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
# The bounds keep date arithmetic clear of overflow.
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 1, 1))]
