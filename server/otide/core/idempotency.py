from collections.abc import Mapping

from otide.core.errors import DomainError, ErrorCode


def check_replay(stored_row: object, values: Mapping[str, object], *, key_name: str) -> None:
    """Refuse a call that reuses the key of `stored_row` with other attribute `values`."""
    if any(getattr(stored_row, name) != value for name, value in values.items()):
        raise DomainError(
            ErrorCode.IDEMPOTENCY_CONFLICT, f"{key_name} was already used with different values"
        )
