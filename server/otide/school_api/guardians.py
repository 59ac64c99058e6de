from uuid import UUID

from fastapi import APIRouter, UploadFile

from otide.core.pagination import Cursor
from otide.core.schema import Schema
from otide.domain.guardians import decisions
from otide.domain.guardians.decisions import GuardianDecision
from otide.domain.guardians.lifecycle import NewGuardian
from otide.domain.guardians.models import GuardianStatus
from otide.domain.guardians.photos import PhotoSize
from otide.http.api import JSON_ERROR_RESPONSES
from otide.http.dependencies import Database, Now
from otide.http.guardian_schemas import GuardianDetails, JpegResponse
from otide.school_api.dependencies import CallingSchool

router = APIRouter(tags=["Guardians"])


class GuardianResponse(GuardianDetails):
    student_number: str
    student_name: str


class GuardianPageResponse(Schema):
    items: list[GuardianResponse]
    next_cursor: str | None


@router.get("/guardians")
async def get_guardians(
    school: CallingSchool,
    database: Database,
    status: GuardianStatus | None = None,
    cursor: Cursor | None = None,
) -> GuardianPageResponse:
    """List the guardians and applications, newest first."""
    page = await decisions.list_school_guardians(
        database, school=school, status=status, cursor=cursor
    )
    return GuardianPageResponse.from_row(page)


@router.post("/students/{child_id}/guardians", status_code=201)
async def post_guardian(
    child_id: UUID, body: NewGuardian, school: CallingSchool, database: Database, now: Now
) -> GuardianResponse:
    """Add a guardian whom the school has already verified."""
    guardian = await decisions.add_approved_guardian(
        database, school=school, child_id=child_id, new_guardian=body, now=now
    )
    return GuardianResponse.from_row(guardian)


@router.post("/guardians/{guardian_id}/decision")
async def post_decision(
    guardian_id: UUID, body: GuardianDecision, school: CallingSchool, database: Database, now: Now
) -> GuardianResponse:
    """Approve or reject a pending guardian, or remove any guardian."""
    guardian = await decisions.decide_guardian(
        database, school=school, guardian_id=guardian_id, decision=body, now=now
    )
    return GuardianResponse.from_row(guardian)


@router.get(
    "/guardians/{guardian_id}/photo", response_class=JpegResponse, responses=JSON_ERROR_RESPONSES
)
async def get_guardian_photo(
    guardian_id: UUID, school: CallingSchool, database: Database, size: PhotoSize = PhotoSize.FULL
) -> JpegResponse:
    jpeg = await decisions.read_photo_for_school(
        database, school=school, guardian_id=guardian_id, size=size
    )
    return JpegResponse(jpeg)


@router.put("/guardians/{guardian_id}/photo", status_code=204)
async def put_guardian_photo(
    guardian_id: UUID, photo: UploadFile, school: CallingSchool, database: Database
) -> None:
    """Set the photo from the multipart field `photo`, of at most 5 MB and 25 megapixels."""
    await decisions.replace_photo(
        database, school=school, guardian_id=guardian_id, upload=await photo.read()
    )
