from fastapi import APIRouter

from otide.core.schema import Schema
from otide.domain.notifications.preferences import get_alert_prefs, update_alert_prefs
from otide.http.dependencies import Database
from otide.parent_api.dependencies import Caller

router = APIRouter(tags=["Alert preferences"])


class AlertPrefsResponse(Schema):
    arrival: bool
    departure: bool
    dropoff: bool
    pickup: bool
    no_arrival: bool
    reply: bool
    wallet: bool
    announcement: bool


class AlertPrefsBody(Schema):
    arrival: bool | None = None
    departure: bool | None = None
    dropoff: bool | None = None
    pickup: bool | None = None
    no_arrival: bool | None = None
    reply: bool | None = None
    wallet: bool | None = None
    announcement: bool | None = None


@router.get("/prefs")
async def get_prefs(caller: Caller, database: Database) -> AlertPrefsResponse:
    return AlertPrefsResponse.from_row(await get_alert_prefs(database, caller=caller))


@router.put("/prefs")
async def put_prefs(body: AlertPrefsBody, caller: Caller, database: Database) -> AlertPrefsResponse:
    """Set alert preferences. An omitted one is left unchanged."""
    changes = body.model_dump(exclude_none=True)
    prefs = await update_alert_prefs(database, caller=caller, changes=changes)
    return AlertPrefsResponse.from_row(prefs)
