"""The columns of a roster file, and the record field that each one sets."""

STUDENT_NUMBER = "Student Number"
CARD_NUMBER = "Card Number"

STUDENT_COLUMNS = {
    "student_number": STUDENT_NUMBER,
    "full_name": "Full Name",
    "class_name": "Class",
    "dob": "Date of Birth",
    "blood_group": "Blood Group",
    "allergies": "Allergies",
    "fee_status": "Fee Status",
}
PARENT_COLUMNS = [
    {
        "phone": f"Parent {number} Phone",
        "relation": f"Parent {number} Relation",
        "full_name": f"Parent {number} Name",
        "email": f"Parent {number} Email",
        "can_collect": f"Parent {number} Can Collect",
    }
    for number in (1, 2)
]
STANDARD_COLUMNS = [
    *STUDENT_COLUMNS.values(),
    CARD_NUMBER,
    *(column for columns in PARENT_COLUMNS for column in columns.values()),
]


def normalize_heading(heading: str) -> str:
    """Drop case, spacing and punctuation, so that STUDENT_NUMBER matches Student Number."""
    return "".join(filter(str.isalnum, heading.casefold()))


def is_header_row(cells: list[str]) -> bool:
    return normalize_heading(STUDENT_NUMBER) in map(normalize_heading, cells)
