from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from otide.core.schema import Schema
from otide.http.dependencies import Database

router = APIRouter(tags=["Operation"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(database: Database) -> HealthResponse:
    """Answer 200 when the database answers, and 503 otherwise."""
    await database.execute(select(1))
    return HealthResponse(status="ok")
