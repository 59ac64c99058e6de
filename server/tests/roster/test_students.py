import pytest

from tests.support.clients import (
    CARD_SERIAL_NUMBER,
    FATHER_PHONE,
    MOTHER_PHONE,
    build_parent,
    build_student,
    read_invalid_fields,
)


async def get_only_student(school):
    [student] = (await school.get_json("/students"))["items"]
    return student


async def test_student_number_identifies_a_student(school, child_id):
    assert await school.put_student(className="JSS 3") == child_id


async def test_omitted_field_is_unchanged(school):
    await school.put_student(allergies="Groundnuts")

    await school.put_student()

    assert (await get_only_student(school))["allergies"] == "Groundnuts"


async def test_null_clears_a_field(school):
    await school.put_student(allergies="Groundnuts")

    await school.put_student(allergies=None)

    assert (await get_only_student(school))["allergies"] is None


async def test_omitted_parent_field_is_unchanged(school):
    await school.put_student(parents=[build_parent(email="chioma@example.com")])

    await school.put_student(parents=[build_parent()])

    assert (await get_only_student(school))["parents"][0]["email"] == "chioma@example.com"


async def test_parent_phone_is_normalised(school):
    await school.put_student(parents=[build_parent("+234 (0) 803 555 0142")])

    assert (await get_only_student(school))["parents"][0]["phone"] == MOTHER_PHONE


@pytest.mark.parametrize(
    ("students", "expected_field"),
    [
        ([build_student(parents=[build_parent("12345")])], "students.0.parents.0.phone"),
        ([build_student(parents=[build_parent(), build_parent()])], "students.0.parents"),
        ([build_student(fullName="Ada\x00")], "students.0.fullName"),
        ([build_student(), build_student()], "students"),
    ],
)
async def test_invalid_record_is_reported_by_its_path(school, students, expected_field):
    response = await school.put("/students", json={"students": students})

    assert read_invalid_fields(response) == [expected_field]


async def test_pages_list_every_student_once(school):
    await school.put_students([build_student(studentNumber=f"S{index}") for index in range(501)])

    first_page = await school.get_json("/students")
    second_page = await school.get_json("/students", cursor=first_page["nextCursor"])

    assert len({student["id"] for student in first_page["items"] + second_page["items"]}) == 501
    assert second_page["nextCursor"] is None


async def test_school_lists_only_its_own_students(child_id, other_school):
    assert (await other_school.get_json("/students"))["items"] == []


async def test_removed_number_loses_the_child(school, mother):
    await school.put_student(parents=[build_parent(FATHER_PHONE)])

    assert await mother.get_json("/children") == []


async def test_withdrawal_removes_the_parents_access(school, child_id, mother):
    await school.delete(f"/students/{child_id}")

    assert await mother.get_json("/children") == []


async def test_withdrawal_stops_the_cards(school, child_id, card):
    await school.delete(f"/students/{child_id}")

    assert await school.get_json("/card-denylist") == [CARD_SERIAL_NUMBER]


async def test_enrolling_again_restores_the_history(school, child_id, mother):
    await school.post_scan()
    await school.delete(f"/students/{child_id}")

    await school.put_student()

    assert len((await mother.get_only_child())["todayEvents"]) == 1
