"""Errors that callers of the APIs and the CLI can act on."""

import math
from datetime import timedelta
from enum import StrEnum, auto


class ErrorCode(StrEnum):
    API_KEY_INVALID = auto()
    CARD_ALREADY_REPLACED = auto()
    CHANNEL_UNAVAILABLE = auto()
    CODE_ATTEMPTS_EXCEEDED = auto()
    CODE_EXPIRED = auto()
    CODE_INVALID = auto()
    DELIVERY_FAILED = auto()
    GUARDIAN_DUPLICATE = auto()
    GUARDIAN_LIMIT_REACHED = auto()
    GUARDIAN_STATUS_CONFLICT = auto()
    IDEMPOTENCY_CONFLICT = auto()
    INTERNAL_ERROR = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_AUTHOR = auto()
    NOT_FOUND = auto()
    NUMBER_NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    PICKUP_CARDS_NOT_ENABLED = auto()
    PURCHASE_NOT_REFUNDABLE = auto()
    PUSH_UNAVAILABLE = auto()
    RATE_LIMITED = auto()
    REQUEST_LIMIT_REACHED = auto()
    REQUEST_NOT_PENDING = auto()
    SERIAL_NUMBER_IN_USE = auto()
    SERVICE_UNAVAILABLE = auto()
    SESSION_EXPIRED = auto()
    SESSION_REVOKED = auto()
    STORE_NOT_ENABLED = auto()
    VALIDATION_FAILED = auto()


class DomainError(Exception):
    """A refused operation. `message` is technical; clients select their wording by `code`."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class NotFoundError(DomainError):
    """The resource does not exist, or is outside the caller's scope."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} was not found")


class ValidationFailedError(DomainError):
    """`fields` maps each invalid field's API name to the reason."""

    def __init__(self, fields: dict[str, str]) -> None:
        message = "; ".join(f"{name}: {reason}" for name, reason in fields.items())
        super().__init__(ErrorCode.VALIDATION_FAILED, message)
        self.fields = fields


class RateLimitedError(DomainError):
    def __init__(self, retry_after: timedelta) -> None:
        self.retry_after_seconds = max(1, math.ceil(retry_after.total_seconds()))
        super().__init__(
            ErrorCode.RATE_LIMITED, f"Rate limit exceeded; retry in {self.retry_after_seconds} s"
        )
