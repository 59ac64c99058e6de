"""What a gate sends, and what it gets back."""

from enum import StrEnum, auto
from typing import Self
from uuid import UUID

from pydantic import AwareDatetime, model_validator

from otide.core.schema import Identifier, Schema, ShortText
from otide.domain.attendance.models import EventType


class Scan(Schema):
    external_id: Identifier
    type: EventType
    at: AwareDatetime
    card_serial_number: Identifier | None = None
    student_number: Identifier | None = None
    guardian_id: UUID | None = None
    adult_name: ShortText | None = None

    @model_validator(mode="after")
    def require_one_identifier(self) -> Self:
        if (self.card_serial_number is None) == (self.student_number is None):
            raise ValueError("exactly one of cardSerialNumber and studentNumber is required")
        return self


class ScanStatus(StrEnum):
    RECORDED = auto()
    DUPLICATE = auto()
    REJECTED = auto()


class RejectionReason(StrEnum):
    CARD_UNKNOWN = auto()
    STUDENT_UNKNOWN = auto()
    CARD_BLOCKED = auto()
    GUARDIAN_NOT_APPROVED = auto()
    TIME_OUT_OF_RANGE = auto()


class ScanResult(Schema):
    external_id: str
    status: ScanStatus
    reason: RejectionReason | None
    event_id: UUID | None
