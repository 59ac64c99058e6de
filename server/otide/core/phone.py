"""Nigerian phone numbers."""

import re

# Whitespace, punctuation, dashes and the invisible marks that contact apps add on copy.
SEPARATOR_PATTERN = re.compile(r"[\s()\-\u200b-\u2015\u202a-\u202e\u2060-\u2069\ufeff]")
DIALLING_PREFIX = r"(?:(?:\+|00|009)?234)?0?"
PHONE_PATTERN = re.compile(DIALLING_PREFIX + r"([789][0-9]{9})")
OFFICE_PHONE_PATTERN = re.compile(DIALLING_PREFIX + r"([789][0-9]{9}|20[0-9]{8}|[1-9][0-9]{7})")


def normalize_phone(text: str) -> str:
    """Return `text` in E.164 form, or raise ValueError."""
    match = PHONE_PATTERN.fullmatch(SEPARATOR_PATTERN.sub("", text))
    if match is None:
        raise ValueError("must be one Nigerian mobile number, such as 0803 123 4567")
    return f"+234{match[1]}"


def normalize_office_phone(text: str) -> str:
    """Like normalize_phone, but a fixed line is accepted too."""
    match = OFFICE_PHONE_PATTERN.fullmatch(SEPARATOR_PATTERN.sub("", text))
    if match is None:
        raise ValueError("must be one Nigerian phone number, such as 0201 234 5678")
    return f"+234{match[1]}"
