from datetime import date
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from otide.core.schema import Schema
from otide.domain.overview.service import list_child_overviews
from otide.domain.roster.records import ExtraField
from otide.domain.schools.models import FeeStatus
from otide.http.dependencies import Database, Now
from otide.http.request_schemas import RequestSummaryResponse
from otide.parent_api.cards import CardResponse
from otide.parent_api.dependencies import Caller
from otide.parent_api.events import EventResponse
from otide.parent_api.wallets import WalletResponse

router = APIRouter(tags=["Children"])


class SchoolResponse(Schema):
    id: UUID
    name: str
    email: str | None
    phone: str | None
    has_store: bool
    has_pickup_cards: bool


class ChildResponse(Schema):
    id: UUID
    school_id: UUID
    full_name: str
    class_name: str
    student_number: str
    dob: date | None
    blood_group: str | None
    allergies: str | None
    fee_status: FeeStatus
    extra_fields: list[ExtraField]
    school: SchoolResponse
    cards: list[CardResponse]
    wallet: WalletResponse | None
    today_events: list[EventResponse]
    open_requests: list[RequestSummaryResponse]
    has_approved_absence: bool
    missed_arrival_deadline: str | None = Field(
        description="The deadline (HH:MM) that passed with no arrival recorded"
    )


@router.get("/children")
async def get_children(caller: Caller, database: Database, now: Now) -> list[ChildResponse]:
    """List the parent's children in every school, oldest first."""
    rows = await list_child_overviews(database, caller=caller, now=now)
    return ChildResponse.from_rows(rows)
