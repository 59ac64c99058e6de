from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class ParentCaller:
    """The authenticated parent and session of a Parent API request."""

    parent_id: UUID
    session_id: UUID
    phone: str
