"""Imports a roster table through the same function as the School API."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.clock import get_lagos_date
from otide.core.database import insert_rows, match_any
from otide.domain.cards.models import Card, CardKind
from otide.domain.cards.usability import find_presented_cards
from otide.domain.notifications.updates import publish_child_changes
from otide.domain.roster.records import StudentRecord
from otide.domain.roster.service import STUDENT_ROWS, lock_roster, upsert_students
from otide.domain.roster_import.columns import CARD_NUMBER, STUDENT_NUMBER
from otide.domain.roster_import.errors import CellProblem, RosterFileError
from otide.domain.roster_import.rows import RowReader
from otide.domain.roster_import.table import RosterRow, RosterTable
from otide.domain.schools.models import Child, School
from otide.domain.schools.service import get_school

CHUNK_SIZE = 1000


@dataclass
class ImportSummary:
    created_count: int = 0
    updated_count: int = 0
    issued_card_count: int = 0


@dataclass(frozen=True)
class _ImportedStudent:
    record: StudentRecord
    # None when the row has no card number, or names a card that the student already has.
    new_serial_number: str | None


@dataclass
class _Validation:
    """The state that spans the chunks of one file."""

    problems: list[CellProblem]
    first_row_numbers: dict[tuple[str, str], int] = field(default_factory=dict)

    def check_unique(self, reader: RowReader, column: str, value: str | None) -> None:
        if value is not None:
            first_row_number = self.first_row_numbers.setdefault((column, value), reader.row.number)
            if first_row_number != reader.row.number:
                reader.add_problem(column, f"is also in row {first_row_number}")


async def import_roster(
    database: AsyncSession,
    *,
    school_id: UUID,
    table: RosterTable,
    report_progress: Callable[[int], None],
    now: datetime,
) -> ImportSummary:
    """Apply `table`, or raise RosterFileError with every problem; the caller then rolls back."""
    school = await get_school(database, school_id=school_id)
    await lock_roster(database, school=school)
    validation = _Validation(problems=list(table.problems))
    summary = ImportSummary()
    for start in range(0, len(table.rows), CHUNK_SIZE):
        rows = table.rows[start : start + CHUNK_SIZE]
        students = await _read_students(
            database, school, rows, table.extra_columns, validation, now
        )
        if not validation.problems:
            await _store_students(database, school, students, summary, now)
        report_progress(start + len(rows))

    if validation.problems:
        lines = [f"Nothing was imported. Problems found: {len(validation.problems)}"]
        raise RosterFileError("\n".join([*lines, *map(str, sorted(validation.problems))]))
    return summary


async def _read_students(
    database: AsyncSession,
    school: School,
    rows: Sequence[RosterRow],
    extra_columns: Sequence[str],
    validation: _Validation,
    now: datetime,
) -> list[_ImportedStudent]:
    readers = [RowReader(row) for row in rows]
    student_numbers = [reader.read_student_number() for reader in readers]
    serial_numbers = [reader.read_serial_number() for reader in readers]
    stored_rows = await database.execute(
        STUDENT_ROWS.where(
            Child.school_id == school.id, match_any(Child.student_number, student_numbers)
        )
    )
    stored_students = {stored.student_number: stored for stored in stored_rows}
    stored_cards = await find_presented_cards(
        database, school=school, serial_numbers=list(filter(None, serial_numbers))
    )

    students = []
    for reader, number, serial_number in zip(readers, student_numbers, serial_numbers, strict=True):
        stored = stored_students.get(number)
        record = reader.read_student(
            stored=stored, extra_columns=extra_columns, today=get_lagos_date(now)
        )
        validation.check_unique(reader, STUDENT_NUMBER, number)
        validation.check_unique(reader, CARD_NUMBER, serial_number)
        card = stored_cards.get(serial_number) if serial_number else None
        if card and not (stored and card.child_id == stored.id and card.kind == CardKind.STUDENT):
            reader.add_problem(CARD_NUMBER, f"is already a {card.kind} card of {card.child_name}")
        validation.problems.extend(reader.problems)
        if record is not None:
            students.append(_ImportedStudent(record, None if card else serial_number))
    return students


async def _store_students(
    database: AsyncSession,
    school: School,
    students: Sequence[_ImportedStudent],
    summary: ImportSummary,
    now: datetime,
) -> None:
    result = await upsert_students(
        database, school=school, records=[student.record for student in students], now=now
    )
    new_serial_numbers = {
        child.id: student.new_serial_number
        for child, student in zip(result.children, students, strict=True)
        if student.new_serial_number is not None
    }
    card_rows = [
        {
            "id": uuid4(),
            "school_id": school.id,
            "child_id": child_id,
            "kind": CardKind.STUDENT,
            "serial_number": serial_number,
            "issued_at": now,
        }
        for child_id, serial_number in new_serial_numbers.items()
    ]
    await insert_rows(database, model=Card, rows=card_rows)
    await publish_child_changes(database, child_ids=new_serial_numbers)
    summary.created_count += result.created_count
    summary.updated_count += result.updated_count
    summary.issued_card_count += len(card_rows)
