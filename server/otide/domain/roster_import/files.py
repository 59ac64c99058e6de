"""Reads a .csv or .xlsx file as rows of text."""

import csv
from collections.abc import Iterator
from contextlib import closing
from datetime import datetime
from itertools import islice
from pathlib import Path
from typing import cast
from zipfile import BadZipFile

import openpyxl
from openpyxl.worksheet._read_only import ReadOnlyWorksheet

from otide.domain.roster_import.columns import is_header_row
from otide.domain.roster_import.errors import RosterFileError

MAX_FILE_BYTES = 50_000_000
MAX_TITLE_ROWS = 50
CSV_DELIMITERS = ",;\t|"
# Excel rounds a number of more than 15 digits.
FIRST_INEXACT_NUMBER = 10**15


def read_rows(path: Path) -> Iterator[list[str]]:
    """Yield every row, empty ones included, so that positions match the spreadsheet's."""
    if path.stat().st_size > MAX_FILE_BYTES:
        raise RosterFileError(f"{path.name} is larger than {MAX_FILE_BYTES // 1_000_000} MB")
    match path.suffix.lower():
        case ".csv":
            return _read_csv_rows(path)
        case ".xlsx":
            return _read_xlsx_rows(path)
        case _:
            raise RosterFileError(f"{path.name} is not a .csv or .xlsx file; save it as one")


def _read_csv_rows(path: Path) -> Iterator[list[str]]:
    try:
        with path.open(encoding="utf-8-sig", newline="") as file:
            lines = file.readlines()
    except UnicodeDecodeError as error:
        raise RosterFileError(
            f'{path.name} is not UTF-8 text; save it as "CSV UTF-8" or as .xlsx'
        ) from error
    reader = csv.reader(lines, delimiter=_find_delimiter(lines), skipinitialspace=True, strict=True)
    try:
        yield from reader
    except csv.Error as error:
        raise RosterFileError(
            f"Line {reader.line_num}: {error}; check the quotation marks up to this line"
        ) from error


def _find_delimiter(lines: list[str]) -> str:
    """Return the delimiter of the header row."""
    for line in lines[:MAX_TITLE_ROWS]:
        for delimiter in CSV_DELIMITERS:
            if is_header_row(line.split(delimiter)):
                return delimiter
    return ","


def _read_xlsx_rows(path: Path) -> Iterator[list[str]]:
    try:
        with closing(openpyxl.load_workbook(path, read_only=True, data_only=True)) as workbook:
            sheets = [
                sheet
                for sheet in cast(list[ReadOnlyWorksheet], workbook.worksheets)
                if any(map(is_header_row, islice(_read_sheet_rows(sheet), MAX_TITLE_ROWS)))
            ]
            if len(sheets) > 1:
                titles = ", ".join(sheet.title for sheet in sheets)
                raise RosterFileError(f"Sheets {titles} each hold a roster; keep one per file")
            for sheet in sheets:
                yield from _read_sheet_rows(sheet)
    except (BadZipFile, KeyError, OSError, SyntaxError, ValueError) as error:
        raise RosterFileError(f"{path.name} is not a readable .xlsx workbook") from error


def _read_sheet_rows(sheet: ReadOnlyWorksheet) -> Iterator[list[str]]:
    # Some programs store a wrong sheet size, which would cut rows off.
    sheet.reset_dimensions()
    for row in sheet.iter_rows():
        yield [_format_cell(cell.value, cell.number_format or "") for cell in row]


def _format_cell(value: object, number_format: str) -> str:
    match value:
        case None:
            return ""
        case datetime():
            return value.date().isoformat()
        case bool():
            return str(value)
        case int() | float() if abs(value) >= FIRST_INEXACT_NUMBER:
            return f"{value:E}"
        case int() | float() if value == int(value):
            # A format such as 00000 displays leading zeros that the number does not have.
            width = len(number_format) if set(number_format) == {"0"} else 0
            return str(int(value)).zfill(width)
        case _:
            return str(value)
