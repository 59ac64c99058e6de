"""The links that alerts carry. The app's navigation resolves the same paths."""

from typing import Literal
from uuid import UUID

ChildScreen = Literal["activity", "cards", "pickup", "requests", "wallet"]

SETTINGS_LINK = "otide://settings"
SESSIONS_LINK = "otide://settings/sessions"


def build_child_link(child_id: UUID, screen: ChildScreen | None = None) -> str:
    """Link to one of a child's screens, or to the child's hub without `screen`."""
    hub_link = f"otide://children/{child_id}"
    return hub_link if screen is None else f"{hub_link}/{screen}"


def build_request_link(*, child_id: UUID, request_id: UUID) -> str:
    return f"{build_child_link(child_id, 'requests')}/{request_id}"


def build_inbox_item_link(item_id: UUID) -> str:
    return f"otide://inbox/{item_id}"
