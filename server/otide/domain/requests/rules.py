"""What makes a new request valid."""

from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

from pydantic import model_validator

from otide.core.clock import get_lagos_date, get_lagos_instant
from otide.core.errors import ValidationFailedError
from otide.core.schema import CalendarDate, LongText, Schema, TimeOfDay
from otide.domain.requests.models import RequestType

MAX_DAYS_AHEAD = 365
MAX_ABSENCE_DAYS = 30


class NewRequest(Schema):
    type: RequestType
    date: CalendarDate
    end_date: CalendarDate | None = None
    time: TimeOfDay | None = None
    reason: LongText
    guardian_id: UUID | None = None

    @model_validator(mode="after")
    def drop_redundant_end_date(self) -> Self:
        if self.end_date == self.date:
            self.end_date = None
        return self


def validate_request(request: NewRequest, *, now: datetime) -> None:
    """Raise ValidationFailedError with every field that breaks a rule."""
    errors = {
        "date": _check_date(request, now),
        "endDate": _check_end_date(request),
        "time": _check_time(request, now),
        "guardianId": _check_guardian_id(request),
    }
    if fields := {name: reason for name, reason in errors.items() if reason is not None}:
        raise ValidationFailedError(fields)


def _check_date(request: NewRequest, now: datetime) -> str | None:
    today = get_lagos_date(now)
    if request.date < today:
        return "must not be in the past"
    if request.date > today + timedelta(days=MAX_DAYS_AHEAD):
        return f"must be within {MAX_DAYS_AHEAD} days"
    return None


def _check_end_date(request: NewRequest) -> str | None:
    if request.end_date is None:
        return None
    if request.type != RequestType.ABSENCE:
        return "is allowed only for an absence"
    if request.end_date < request.date:
        return "must not be before date"
    if (request.end_date - request.date).days + 1 > MAX_ABSENCE_DAYS:
        return f"must give an absence of at most {MAX_ABSENCE_DAYS} days"
    return None


def _check_time(request: NewRequest, now: datetime) -> str | None:
    if request.type == RequestType.ABSENCE:
        return None if request.time is None else "is not allowed for an absence"
    if request.time is None:
        return f"is required for type {request.type}"
    is_today = request.date == get_lagos_date(now)
    if is_today and get_lagos_instant(request.date, request.time) <= now:
        return "must be later than the current time in Lagos"
    return None


def _check_guardian_id(request: NewRequest) -> str | None:
    if (request.type == RequestType.EARLY_PICKUP) != (request.guardian_id is not None):
        return "must be set if and only if type is early_pickup"
    return None
