"""Finds the header of a roster file, and labels each row's cells with their columns."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path

from otide.domain.roster.records import find_duplicates
from otide.domain.roster_import.columns import (
    STANDARD_COLUMNS,
    STUDENT_NUMBER,
    is_header_row,
    normalize_heading,
)
from otide.domain.roster_import.errors import CellProblem, RosterFileError
from otide.domain.roster_import.files import MAX_TITLE_ROWS, read_rows

MAX_ROW_COUNT = 50_000

INVISIBLE_MARK_PATTERN = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# The two ways to make a spreadsheet keep a leading zero: ="0803" and '0803.
TEXT_GUARD_PATTERN = re.compile(r"^=\"(.*)\"$|^'([+0-9].*)$")


@dataclass(frozen=True, slots=True)
class RosterRow:
    number: int
    # By column name. A column that the file lacks is absent; an empty cell is "".
    cells: dict[str, str]


@dataclass(frozen=True)
class RosterTable:
    extra_columns: Sequence[str]
    skipped_columns: list[str]
    rows: list[RosterRow] = field(default_factory=list)
    problems: list[CellProblem] = field(default_factory=list)


def read_roster_table(path: Path, *, extra_columns: Sequence[str]) -> RosterTable:
    rows = enumerate(([_clean_cell(cell) for cell in row] for row in read_rows(path)), start=1)
    headings = next((row for _, row in islice(rows, MAX_TITLE_ROWS) if is_header_row(row)), None)
    if headings is None:
        raise RosterFileError(
            f'No header with a "{STUDENT_NUMBER}" column is in the first {MAX_TITLE_ROWS} rows'
        )
    columns = _match_columns(headings, extra_columns)
    table = RosterTable(
        extra_columns=extra_columns,
        skipped_columns=[
            heading for index, heading in enumerate(headings) if heading and index not in columns
        ],
    )
    for row_number, cells in rows:
        if not any(cells) or cells == headings:
            continue
        if len(table.rows) == MAX_ROW_COUNT:
            raise RosterFileError(f"The file has more than {MAX_ROW_COUNT:,} rows; split it")
        if any(cells[len(headings) :]):
            reason = "the row has more cells than the header; quote text that holds the delimiter"
            table.problems.append(CellProblem(row_number, f"column {len(cells)}", reason))
        cells.extend([""] * (len(headings) - len(cells)))
        table.rows.append(
            RosterRow(row_number, {column: cells[index] for index, column in columns.items()})
        )
    if not table.rows:
        raise RosterFileError("The file has a header but no students")
    return table


def _clean_cell(text: str) -> str:
    visible_text = INVISIBLE_MARK_PATTERN.sub("", unicodedata.normalize("NFC", text))
    return TEXT_GUARD_PATTERN.sub(
        lambda match: match[1] or match[2] or "", " ".join(visible_text.split())
    )


def _match_columns(headings: list[str], extra_columns: Sequence[str]) -> dict[int, str]:
    """Return the name of each imported column, by its index in `headings`."""
    names = {normalize_heading(name): name for name in [*extra_columns, *STANDARD_COLUMNS]}
    columns = {
        index: names[heading]
        for index, heading in enumerate(map(normalize_heading, headings))
        if heading in names
    }
    if duplicates := find_duplicates(columns.values()):
        raise RosterFileError(f'The header has more than one "{duplicates[0]}" column')
    for name in extra_columns:
        if name in STANDARD_COLUMNS or name not in columns.values():
            raise RosterFileError(f'--extra-column "{name}" is not an extra column of the file')
    return columns
