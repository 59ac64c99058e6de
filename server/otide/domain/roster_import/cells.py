"""Converts the text of one cell. Each parser raises ValueError with the reason."""

import re
from collections.abc import Callable
from contextlib import suppress
from datetime import date, datetime

from otide.core.phone import normalize_phone
from otide.domain.schools.models import FeeStatus

SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]([.,][0-9]+[eE]\+?|[eE]\+)[0-9]+")
INTEGRAL_DECIMAL_PATTERN = re.compile(r"([0-9]+)[.,]00?")
FORMULA_ERROR_PATTERN = re.compile(r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|#+)")
TIME_SUFFIX_PATTERN = re.compile(r"[ T][0-9]{1,2}:[0-9]{2}.*$")
ORDINAL_SUFFIX_PATTERN = re.compile(r"(?<=[0-9])(st|nd|rd|th)\b", re.IGNORECASE)
DATE_SEPARATOR_PATTERN = re.compile(r"[-/., ]+")
DATE_FORMATS = [
    "%d %m %Y",
    "%Y %m %d",
    "%d %b %Y",
    "%d %B %Y",
    "%b %d %Y",
    "%B %d %Y",
    "%d %m %y",
    "%d %b %y",
]

# "None" and "Nil" are not listed: under Allergies they are an answer.
EMPTY_MARKERS = {"", "-", "--", "\u2013", "\u2014", "n/a", "na", "null"}
FEE_STATUSES = {
    **{status.value: status for status in FeeStatus},
    "fully paid": FeeStatus.PAID,
    "part paid": FeeStatus.PARTIAL,
    "part payment": FeeStatus.PARTIAL,
    "partly paid": FeeStatus.PARTIAL,
    "unpaid": FeeStatus.OWING,
}
BOOLEANS = {
    **dict.fromkeys(["yes", "y", "true", "1"], True),
    **dict.fromkeys(["no", "n", "false", "0"], False),
}


def parse_digits(text: str) -> str:
    """Undo a spreadsheet's number formatting of an identifier, where no digit was lost."""
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise ValueError("has lost digits; format the column as Text and type the number again")
    integral_decimal = INTEGRAL_DECIMAL_PATTERN.fullmatch(text)
    return integral_decimal[1] if integral_decimal else text


def parse_date(text: str) -> date:
    date_text = ORDINAL_SUFFIX_PATTERN.sub("", TIME_SUFFIX_PATTERN.sub("", text))
    date_text = DATE_SEPARATOR_PATTERN.sub(" ", date_text)
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            return datetime.strptime(date_text, date_format).date()  # noqa: DTZ007
    raise ValueError("is not a day-first date, such as 31/01/2015")


def parse_fee_status(text: str) -> FeeStatus:
    if text.casefold() not in FEE_STATUSES:
        raise ValueError("must be Paid, Partial, Owing or Unknown")
    return FEE_STATUSES[text.casefold()]


def parse_boolean(text: str) -> bool:
    if text.casefold() not in BOOLEANS:
        raise ValueError("must be Yes or No")
    return BOOLEANS[text.casefold()]


FIELD_PARSERS: dict[str, Callable[[str], object]] = {
    "student_number": parse_digits,
    "serial_number": parse_digits,
    "phone": lambda text: normalize_phone(parse_digits(text)),
    "dob": parse_date,
    "fee_status": parse_fee_status,
    "can_collect": parse_boolean,
}
EMPTY_VALUES: dict[str, object] = {
    "fee_status": FeeStatus.UNKNOWN,
    "can_collect": False,
    "relation": "Parent",
}


def parse_cell(field_name: str, text: str) -> object:
    """Return the value of the record field `field_name`. An empty cell clears the field."""
    if text.casefold() in EMPTY_MARKERS:
        return EMPTY_VALUES.get(field_name)
    if "\x00" in text:
        raise ValueError("contains a NUL character")
    if FORMULA_ERROR_PATTERN.fullmatch(text):
        raise ValueError("is a spreadsheet error, not a value")
    return FIELD_PARSERS.get(field_name, str)(text)
