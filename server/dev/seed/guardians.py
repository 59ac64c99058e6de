"""Guardians whom a parent submitted, in each status."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.portraits import draw_portrait
from otide.domain.accounts.models import Parent
from otide.domain.cards.issuing import NewCard, issue_card
from otide.domain.cards.models import CardKind
from otide.domain.guardians.models import Guardian, GuardianStatus
from otide.domain.guardians.photos import store_photo
from otide.domain.schools.models import Child, School

PICKUP_CARD_SERIAL_NUMBER = "74009035"


def add_aunt(database: AsyncSession, *, child: Child, now: datetime) -> Guardian:
    aunt = Guardian(
        child_id=child.id,
        full_name="Ngozi Eze",
        relation="Aunt",
        phone="+2348025550131",
        status=GuardianStatus.APPROVED,
        created_at=now - timedelta(days=400),
        approved_at=now - timedelta(days=399),
    )
    database.add(aunt)
    return aunt


async def add_applications(
    database: AsyncSession, *, child: Child, parent: Parent, now: datetime
) -> Guardian:
    """Add an approved, a pending and a rejected application, and return the approved one."""
    aunt = add_aunt(database, child=child, now=now)
    aunt.submitted_by = parent.id
    driver = Guardian(
        child_id=child.id,
        full_name="Musa Ibrahim",
        relation="Driver",
        phone="+2348095550177",
        status=GuardianStatus.PENDING,
        submitted_by=parent.id,
        created_at=now - timedelta(days=1),
    )
    nanny = Guardian(
        child_id=child.id,
        full_name="Bisi Adeyemi",
        relation="Nanny",
        phone="+2347035550154",
        status=GuardianStatus.REJECTED,
        note="The photo is too dark to verify.",
        submitted_by=parent.id,
        created_at=now - timedelta(days=12),
    )
    database.add_all([driver, nanny])
    await database.flush()
    await issue_card(
        database,
        school=await database.get_one(School, child.school_id),
        new_card=NewCard(
            child_id=child.id,
            kind=CardKind.PICKUP,
            serial_number=PICKUP_CARD_SERIAL_NUMBER,
            guardian_id=aunt.id,
        ),
        now=now,
    )
    return aunt


async def add_missing_photos(database: AsyncSession) -> None:
    guardians = await database.scalars(select(Guardian).where(Guardian.photo_version.is_(None)))
    for guardian in guardians:
        await store_photo(database, guardian=guardian, upload=draw_portrait(guardian.full_name))
