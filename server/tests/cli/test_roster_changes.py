from pathlib import Path

from tests.support.clients import (
    CARD_SERIAL_NUMBER,
    FATHER_PHONE,
    MOTHER_PHONE,
    UNRELATED_PHONE,
    build_parent,
)

SAMPLE_PATH = Path(__file__).parents[2] / "samples" / "roster.csv"


def list_phones(student):
    return [parent["phone"] for parent in student["parents"]]


async def test_sample_file_creates_students_and_cards(import_file):
    result = await import_file(SAMPLE_PATH)

    assert "Students: 3 created, 0 updated, 0 unchanged. Cards issued: 3." in result.stdout


async def test_second_run_changes_nothing(import_file):
    await import_file(SAMPLE_PATH, "--extra-column", "House")

    result = await import_file(SAMPLE_PATH, "--extra-column", "House")

    assert "Students: 0 created, 0 updated, 3 unchanged. Cards issued: 0." in result.stdout


async def test_dry_run_counts_without_saving(import_file, list_students):
    result = await import_file(SAMPLE_PATH, "--dry-run")

    assert "3 created" in result.stdout
    assert await list_students() == []


async def test_unknown_column_is_listed_and_hidden_from_parents(import_file, list_students):
    result = await import_file(SAMPLE_PATH)

    assert "Skipped columns: House" in result.stdout
    assert (await list_students())[0]["extraFields"] == []


async def test_extra_column_joins_the_stored_extra_fields(school, import_csv, list_students):
    await school.put_student(extraFields=[{"label": "Bus", "value": "Route 4"}])

    await import_csv("Student Number,HOUSE\nPC-001,Blue", "--extra-column", "House")

    assert (await list_students())[0]["extraFields"] == [
        {"label": "Bus", "value": "Route 4"},
        {"label": "House", "value": "Blue"},
    ]


async def test_absent_columns_change_nothing(import_file, import_csv, list_students):
    await import_file(SAMPLE_PATH, "--extra-column", "House")
    student_before = (await list_students())[0]

    await import_csv("Student Number,Class\nGH/2025/001,JSS 2")

    assert (await list_students())[0] == student_before | {"className": "JSS 2"}


async def test_empty_cell_clears_the_value(school, import_csv, list_students):
    await school.put_student(allergies="Groundnuts")

    await import_csv("Student Number,Allergies\nPC-001,")

    assert (await list_students())[0]["allergies"] is None


async def test_new_first_parent_keeps_the_second(child_id, import_csv, list_students):
    await import_csv(f"Student Number,Parent 1 Phone\nPC-001,{UNRELATED_PHONE}")

    assert list_phones((await list_students())[0]) == [UNRELATED_PHONE, FATHER_PHONE]


async def test_empty_phone_removes_that_parent(child_id, import_csv, list_students):
    await import_csv("Student Number,Parent 2 Phone\nPC-001,")

    assert list_phones((await list_students())[0]) == [MOTHER_PHONE]


async def test_removing_a_parent_twice_keeps_the_others(school, import_csv, list_students):
    phones = [MOTHER_PHONE, FATHER_PHONE, UNRELATED_PHONE]
    await school.put_student(parents=[build_parent(phone) for phone in phones])

    await import_csv("Student Number,Parent 1 Phone\nPC-001,")
    await import_csv("Student Number,Parent 1 Phone\nPC-001,")

    assert list_phones((await list_students())[0]) == phones[1:]


async def test_import_does_not_unblock_a_card(school, mother, card, import_csv):
    await mother.post_json(f"/cards/{card['id']}/block", reason="stolen")

    result = await import_csv(f"Student Number,Card Number\nPC-001,{CARD_SERIAL_NUMBER}")

    assert result.exit_code == 0
    assert await school.get_json("/card-denylist") == [CARD_SERIAL_NUMBER]


async def test_error_in_a_later_chunk_undoes_the_earlier_ones(import_csv, list_students):
    rows = "".join(f"S{index},Ada,JSS 1\n" for index in range(1000))

    result = await import_csv(f"Student Number,Full Name,Class\n{rows}S1000,,JSS 1")

    assert "Row 1002, Full Name: is required" in result.stderr
    assert await list_students() == []
