"""The fictional schools and families of the development database."""

from dataclasses import dataclass
from datetime import date

from otide.domain.roster.records import ExtraField, ParentRecord, StudentRecord
from otide.domain.schools.models import FeeStatus
from otide.domain.schools.service import SchoolProfile


@dataclass(frozen=True)
class SeedSchool:
    profile: SchoolProfile
    api_key: str
    students: list[StudentRecord]


TEST_LOGINS = {
    "803 555 0142": "Chioma Okafor: three children in two schools",
    "805 555 0119": "Emeka Okafor: the same children's second parent",
    "809 555 0163": "Halima Bello: an unrelated family",
}

CHIOMA = ParentRecord(
    phone="+2348035550142",
    relation="Mother",
    email="chioma.okafor@example.com",
    full_name="Chioma Okafor",
    can_collect=True,
)
EMEKA = ParentRecord(
    phone="+2348055550119", relation="Father", full_name="Emeka Okafor", can_collect=True
)
HALIMA = ParentRecord(
    phone="+2348095550163", relation="Mother", full_name="Halima Bello", can_collect=True
)

ADAEZE = StudentRecord(
    student_number="PC/2025/0418",
    full_name="Adaeze Okafor",
    class_name="JSS 2 Gold",
    dob=date(2014, 5, 3),
    blood_group="O+",
    allergies="Groundnuts",
    fee_status=FeeStatus.PARTIAL,
    extra_fields=[ExtraField(label="House", value="Blue House")],
    parents=[CHIOMA, EMEKA],
)
TOBENNA = StudentRecord(
    student_number="LV-1187",
    full_name="Tobenna Okafor",
    class_name="Primary 4",
    dob=date(2017, 9, 21),
    blood_group="A+",
    fee_status=FeeStatus.PAID,
    parents=[CHIOMA, EMEKA],
)
KAMSI = StudentRecord(
    student_number="LV-1432",
    full_name="Kamsi Okafor",
    class_name="Nursery 2",
    dob=date(2022, 2, 11),
    parents=[CHIOMA, EMEKA],
)
ZAINAB = StudentRecord(
    student_number="PC/2024/0207",
    full_name="Zainab Bello",
    class_name="JSS 3 Silver",
    dob=date(2013, 11, 30),
    fee_status=FeeStatus.OWING,
    parents=[HALIMA],
)

PALMCREST = SeedSchool(
    profile=SchoolProfile(
        name="Palmcrest College",
        email="office@palmcrest.example.com",
        phone="+2342015550100",
        has_store=True,
        has_pickup_cards=True,
    ),
    api_key="dev-palmcrest-key",
    students=[ADAEZE, ZAINAB],
)
LAGOON_VIEW = SeedSchool(
    profile=SchoolProfile(name="Lagoon View School", phone="+2342015550188"),
    api_key="dev-lagoon-view-key",
    students=[TOBENNA, KAMSI],
)
SEED_SCHOOLS = [PALMCREST, LAGOON_VIEW]


def get_card_serial_number(student: StudentRecord) -> str:
    """Return the serial number of the student's first card."""
    return f"7300{student.student_number[-4:]}"
