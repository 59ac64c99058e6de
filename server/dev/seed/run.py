"""Seeds an empty database, and brings the history of a seeded one up to the present."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed import families
from dev.seed.correspondence import add_inbox_items, add_requests, get_office_time
from dev.seed.guardians import add_applications, add_aunt, add_missing_photos
from dev.seed.history import HISTORY_LENGTH, extend_attendance, extend_ledger
from otide.core.clock import get_day_bounds, get_lagos_date
from otide.core.database import open_pool
from otide.domain.accounts.models import DevicePlatform, Parent
from otide.domain.accounts.sessions import open_session
from otide.domain.cards.issuing import NewCard, issue_card
from otide.domain.cards.models import CardKind
from otide.domain.roster.records import StudentRecord
from otide.domain.roster.service import upsert_students
from otide.domain.schools.models import Child, School
from otide.domain.schools.service import create_school, hash_api_key
from otide.domain.wallets.models import Wallet


async def seed_database(database_url: str, *, now: datetime) -> None:
    async with open_pool(database_url) as pool, pool.transactional.begin() as database:
        key_hash = hash_api_key(families.PALMCREST.api_key)
        if await database.scalar(select(School).where(School.api_key_hash == key_hash)) is None:
            for seed_school in families.SEED_SCHOOLS:
                enrolled_at = now - HISTORY_LENGTH - timedelta(days=30)
                await _add_school(database, seed_school=seed_school, now=enrolled_at)
            await _add_okafor_account(database, now=now)
            await add_missing_photos(database)
        await _extend_history(database, now=now)


async def _get_child(database: AsyncSession, student: StudentRecord) -> Child:
    statement = select(Child).where(Child.student_number == student.student_number)
    return (await database.scalars(statement.order_by(Child.created_at).limit(1))).one()


async def _add_school(
    database: AsyncSession, *, seed_school: families.SeedSchool, now: datetime
) -> None:
    school, _ = await create_school(database, profile=seed_school.profile)
    school.api_key_hash = hash_api_key(seed_school.api_key)
    roster = await upsert_students(database, school=school, records=seed_school.students, now=now)
    for child, student in zip(roster.children, seed_school.students, strict=True):
        new_card = NewCard(
            child_id=child.id,
            kind=CardKind.STUDENT,
            serial_number=families.get_card_serial_number(student),
        )
        await issue_card(database, school=school, new_card=new_card, now=now)


async def _add_okafor_account(database: AsyncSession, *, now: datetime) -> None:
    session = await open_session(
        database,
        phone=families.CHIOMA.phone,
        sign_in_email=None,
        device_name="TECNO Spark 20",
        platform=DevicePlatform.ANDROID,
        now=get_office_time(now, -5),
    )
    session.last_active_at = now - timedelta(hours=2)
    parent = await database.get_one(Parent, session.parent_id)
    adaeze = await _get_child(database, families.ADAEZE)
    tobenna = await _get_child(database, families.TOBENNA)

    wallet = await database.get_one(Wallet, adaeze.id)
    wallet.daily_limit_kobo = 250_000
    wallet.low_balance_kobo = 100_000
    add_aunt(database, child=tobenna, now=now)
    aunt = await add_applications(database, child=adaeze, parent=parent, now=now)
    request = await add_requests(database, child=adaeze, parent=parent, guardian=aunt, now=now)
    await add_inbox_items(
        database, parent=parent, child=adaeze, sibling=tobenna, request=request, now=now
    )


async def _extend_history(database: AsyncSession, *, now: datetime) -> None:
    start_of_today = get_day_bounds(get_lagos_date(now))["day_start"]
    for seed_school in families.SEED_SCHOOLS:
        for student in seed_school.students:
            child = await _get_child(database, student)
            # One child has no events today, so that the simulator has an arrival to record.
            until = start_of_today if student is families.KAMSI else now
            await extend_attendance(database, child=child, until=until)
            if seed_school.profile.has_store:
                await extend_ledger(database, child=child, until=now)
