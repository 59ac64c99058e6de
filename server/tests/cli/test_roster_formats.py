from datetime import date

import openpyxl
import pytest

from tests.support.clients import CARD_SERIAL_NUMBER, MOTHER_PHONE

HEADER = "Student Number,Full Name,Class,Date of Birth,Parent 1 Phone"
EXPECTED_VALUES = ("0042", "Ada Obi", "2014-05-03", MOTHER_PHONE)


def read_values(student):
    phone = student["parents"][0]["phone"]
    return student["studentNumber"], student["fullName"], student["dob"], phone


@pytest.mark.parametrize(
    "text",
    [
        f"\ufeff{HEADER.upper()}\r\n0042,Ada Obi,JSS 1,03/05/2014,8035550142\r\n",
        f"Roster, first term\n\n{HEADER.replace(',', ';')}\n;;;;\n"
        "0042;Ada Obi;JSS 1;3.5.14;'08035550142",
        f'{HEADER}\n"=""0042""", Ada\u00a0 Obi ,JSS 1,3rd May 2014,8035550142.0',
        f"{HEADER.replace(' ', '_')}\n0042,Ada Obi,JSS 1,2014-05-03 00:00:00,+234 (0) 803 555 0142",
    ],
    ids=["BOM and lost zero", "title and semicolons", "typed by hand", "database export"],
)
async def test_office_csv_gives_the_clean_result(import_csv, list_students, text):
    await import_csv(text)

    assert list(map(read_values, await list_students())) == [EXPECTED_VALUES]


async def test_xlsx_with_typed_cells_gives_the_clean_result(import_file, list_students, tmp_path):
    workbook = openpyxl.Workbook()
    sheet = workbook.create_sheet("Roster")
    sheet.append(["First term"])
    sheet.append(HEADER.split(","))
    sheet.append([42, "Ada Obi", "JSS 1", date(2014, 5, 3), 2348035550142])
    sheet["A3"].number_format = "0000"
    workbook.save(tmp_path / "roster.xlsx")

    await import_file(tmp_path / "roster.xlsx")

    assert list(map(read_values, await list_students())) == [EXPECTED_VALUES]


async def test_every_problem_names_its_row_and_column(import_csv, card):
    result = await import_csv(
        f"Title\n{HEADER},Card Number\n"
        "1,Ada,JSS 1,05/23/2014,2.34803E+12,\n\n"
        f"1,,JSS 1,01/01/2099,803555014.0,{CARD_SERIAL_NUMBER}\n"
    )

    locations = [
        line.split(":")[0] for line in result.stderr.splitlines() if line.startswith("Row")
    ]
    assert locations == [
        "Row 3, Date of Birth",
        "Row 3, Parent 1 Phone",
        "Row 5, Card Number",
        "Row 5, Date of Birth",
        "Row 5, Full Name",
        "Row 5, Parent 1 Phone",
        "Row 5, Student Number",
    ]


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Name,Class\nAda,JSS 1", 'No header with a "Student Number" column'),
        ("Student Number,Class,CLASS\n1,A,B", 'more than one "Class" column'),
        ('Student Number,Class\n1,"JSS 1\n2,JSS 2', "check the quotation marks"),
        ("Student Number,Full Name,Class\n1,Obi, Ada,JSS 1", "more cells than the header"),
        ("Student Number\n" + "1\n" * 50_001, "more than 50,000 rows"),
    ],
    ids=["no header", "repeated column", "open quote", "unquoted comma", "too many rows"],
)
async def test_unusable_file_is_refused_with_the_cause(import_csv, text, expected_text):
    result = await import_csv(text)

    assert result.exit_code == 1
    assert expected_text in result.stderr


async def test_other_encoding_asks_for_utf8(import_csv):
    result = await import_csv("Student Number,Full Name\n1,Adé", encoding="cp1252")

    assert 'save it as "CSV UTF-8"' in result.stderr


async def test_corrupt_workbook_is_refused(import_file, tmp_path):
    (tmp_path / "roster.xlsx").write_text(HEADER)

    result = await import_file(tmp_path / "roster.xlsx")

    assert "not a readable .xlsx workbook" in result.stderr
