"""Storage of guardians' photos. The caller has checked its access to the guardian."""

import asyncio
import hashlib
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.errors import NotFoundError
from otide.domain.guardians.images import encode_photo
from otide.domain.guardians.models import Guardian, GuardianPhoto


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


IS_GUARDIANS_PHOTO = GuardianPhoto.guardian_id == bindparam("guardian_id")
JPEG_BY_SIZE = {
    PhotoSize.FULL: select(GuardianPhoto.full_jpeg).where(IS_GUARDIANS_PHOTO),
    PhotoSize.THUMBNAIL: select(GuardianPhoto.thumbnail_jpeg).where(IS_GUARDIANS_PHOTO),
}


async def store_photo(database: AsyncSession, *, guardian: Guardian, upload: bytes) -> None:
    photo = await asyncio.to_thread(encode_photo, upload)
    guardian.photo_version = hashlib.sha256(photo.full_jpeg).hexdigest()[:12]
    await database.flush()
    await database.merge(
        GuardianPhoto(
            guardian_id=guardian.id, full_jpeg=photo.full_jpeg, thumbnail_jpeg=photo.thumbnail_jpeg
        )
    )


async def read_photo(database: AsyncSession, *, guardian_id: UUID, size: PhotoSize) -> bytes:
    jpeg = await database.scalar(JPEG_BY_SIZE[size], {"guardian_id": guardian_id})
    if jpeg is None:
        raise NotFoundError("The photo of guardian", guardian_id)
    return jpeg
