from datetime import UTC, date, datetime

import pytest

from otide.core.clock import format_lagos_time, get_lagos_date


def test_lagos_date_changes_at_23_utc():
    assert get_lagos_date(datetime(2027, 1, 14, 23, 0, tzinfo=UTC)) == date(2027, 1, 15)


@pytest.mark.parametrize(
    ("utc_hour", "expected"), [(6, "7:42 AM"), (11, "12:42 PM"), (23, "12:42 AM")]
)
def test_times_are_formatted_in_lagos_time(utc_hour, expected):
    assert format_lagos_time(datetime(2027, 1, 14, utc_hour, 42, tzinfo=UTC)) == expected
