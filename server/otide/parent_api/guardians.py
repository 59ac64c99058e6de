from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, UploadFile

from otide.domain.guardians import service
from otide.domain.guardians.lifecycle import NewGuardian
from otide.domain.guardians.photos import PhotoSize
from otide.http.api import JSON_ERROR_RESPONSES
from otide.http.dependencies import Database, Now
from otide.http.guardian_schemas import GuardianDetails, JpegResponse
from otide.parent_api.dependencies import Caller, IdempotencyKey

router = APIRouter(tags=["Guardians"])


class GuardianForm(NewGuardian):
    photo: UploadFile


class GuardianResponse(GuardianDetails):
    can_remove: bool


@router.get("/children/{child_id}/guardians")
async def get_guardians(
    child_id: UUID, caller: Caller, database: Database
) -> list[GuardianResponse]:
    """List the approved guardians, then the pending and the rejected applications."""
    rows = await service.list_child_guardians(database, caller=caller, child_id=child_id)
    return GuardianResponse.from_rows(rows)


@router.post("/children/{child_id}/guardians", status_code=201)
async def post_guardian(
    child_id: UUID,
    form: Annotated[GuardianForm, File()],
    caller: Caller,
    database: Database,
    now: Now,
    idempotency_key: IdempotencyKey = None,
) -> GuardianResponse:
    """Ask the school to approve a guardian. The photo is at most 5 MB and 25 megapixels."""
    guardian = await service.submit_guardian(
        database,
        caller=caller,
        child_id=child_id,
        new_guardian=form,
        photo_upload=await form.photo.read(),
        idempotency_key=idempotency_key,
        now=now,
    )
    return GuardianResponse.from_row(guardian)


@router.get(
    "/guardians/{guardian_id}/photo", response_class=JpegResponse, responses=JSON_ERROR_RESPONSES
)
async def get_guardian_photo(
    guardian_id: UUID, caller: Caller, database: Database, size: PhotoSize = PhotoSize.FULL
) -> JpegResponse:
    jpeg = await service.read_photo_for_parent(
        database, caller=caller, guardian_id=guardian_id, size=size
    )
    return JpegResponse(jpeg)


@router.delete("/guardians/{guardian_id}", status_code=204)
async def delete_guardian(guardian_id: UUID, caller: Caller, database: Database, now: Now) -> None:
    """Remove a guardian, or withdraw an application, that this parent submitted."""
    await service.withdraw_guardian(database, caller=caller, guardian_id=guardian_id, now=now)
