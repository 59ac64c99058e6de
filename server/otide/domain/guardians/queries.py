"""Guardians as API clients see them."""

from sqlalchemy import Text, literal, select

from otide.core.database import AnySelect
from otide.domain.guardians.models import Guardian


def select_guardian_rows(*, base_path: str) -> AnySelect:
    """Select guardians, with the photo's URL under `base_path`, or NULL without a photo."""
    photo_path = literal(f"{base_path}/guardians/") + Guardian.id.cast(Text) + "/photo"
    return select(
        Guardian.id,
        Guardian.child_id,
        Guardian.full_name,
        Guardian.relation,
        Guardian.phone,
        Guardian.status,
        Guardian.note,
        Guardian.submitted_by,
        Guardian.created_at,
        (photo_path + "?version=" + Guardian.photo_version).label("photo_url"),
    )
