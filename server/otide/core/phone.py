"""Nigerian mobile numbers."""

import re

# Whitespace, punctuation, dashes and the invisible marks that contact apps add on copy.
SEPARATOR_PATTERN = re.compile(r"[\s()\-\u200b-\u2015\u202a-\u202e\u2060-\u2069\ufeff]")
PHONE_PATTERN = re.compile(r"(?:(?:\+|00|009)?234)?0?([789][0-9]{9})")


def normalize_phone(text: str) -> str:
    """Return `text` in E.164 form, or raise ValueError."""
    match = PHONE_PATTERN.fullmatch(SEPARATOR_PATTERN.sub("", text))
    if match is None:
        raise ValueError("must be one Nigerian mobile number, such as 0803 123 4567")
    return f"+234{match[1]}"
