"""Schools and their API keys."""

import hashlib
import secrets
from collections.abc import Mapping
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.errors import DomainError, ErrorCode, NotFoundError
from otide.core.phone import normalize_office_phone
from otide.core.schema import Email, Schema, ShortText
from otide.domain.schools.models import School

SCHOOL_BY_KEY = select(School).where(School.api_key_hash == bindparam("api_key_hash"))


class SchoolProfile(Schema):
    name: ShortText
    email: Email | None = None
    phone: Annotated[str, AfterValidator(normalize_office_phone)] | None = None
    has_store: bool = False
    has_pickup_cards: bool = False


def hash_api_key(api_key: str) -> str:
    # A key has 256 random bits, so a slow password hash would add no protection.
    return hashlib.sha256(api_key.encode()).hexdigest()


def assign_api_key(school: School) -> str:
    """Replace the API key of `school` and return it. Only its hash is stored."""
    api_key = f"otide_{secrets.token_urlsafe(32)}"
    school.api_key_hash = hash_api_key(api_key)
    return api_key


async def create_school(database: AsyncSession, *, profile: SchoolProfile) -> tuple[School, str]:
    """Return the new school and its API key."""
    school = School(**profile.model_dump())
    api_key = assign_api_key(school)
    database.add(school)
    await database.flush()
    return school, api_key


async def get_school(database: AsyncSession, *, school_id: UUID) -> School:
    school = await database.get(School, school_id)
    if school is None:
        raise NotFoundError("School", school_id)
    return school


async def update_school(
    database: AsyncSession, *, school_id: UUID, changes: Mapping[str, object]
) -> SchoolProfile:
    school = await get_school(database, school_id=school_id)
    stored_values = SchoolProfile.model_validate(school).model_dump()
    profile = SchoolProfile.model_validate({**stored_values, **changes})
    for name, value in profile:
        setattr(school, name, value)
    return profile


async def rotate_api_key(database: AsyncSession, *, school_id: UUID) -> str:
    return assign_api_key(await get_school(database, school_id=school_id))


async def authenticate_school(database: AsyncSession, *, api_key: str) -> School:
    school = await database.scalar(SCHOOL_BY_KEY, {"api_key_hash": hash_api_key(api_key)})
    if school is None:
        raise DomainError(ErrorCode.API_KEY_INVALID, "The bearer token is not a school's API key")
    return school
