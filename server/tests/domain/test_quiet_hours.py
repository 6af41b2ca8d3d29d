from datetime import UTC, datetime, time

import pytest

from yelpaze.domain.quiet_hours import QuietHours, calculate_push_expiry, is_within_quiet_hours

AFTERNOON = QuietHours(time(13), time(15), "Europe/Istanbul")
NIGHT = QuietHours(time(22), time(7), "Europe/Istanbul")
UNSET = QuietHours(None, None, "Europe/Istanbul")
EMPTY = QuietHours(time(13), time(13), "Europe/Istanbul")


def parse_istanbul_time(local_time, day=1):
    return datetime.fromisoformat(f"2026-03-{day:02}T{local_time}+03:00").astimezone(UTC)


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [("12:59:59", False), ("13:00", True), ("14:59:59", True), ("15:00", False)],
)
def test_interval_includes_start_and_excludes_end(local_time, expected):
    assert is_within_quiet_hours(AFTERNOON, parse_istanbul_time(local_time)) is expected


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [("21:59:59", False), ("22:00", True), ("00:00", True), ("06:59:59", True), ("07:00", False)],
)
def test_interval_may_cross_midnight(local_time, expected):
    assert is_within_quiet_hours(NIGHT, parse_istanbul_time(local_time)) is expected


@pytest.mark.parametrize("quiet_hours", [UNSET, EMPTY])
def test_unset_or_empty_interval_is_never_quiet(quiet_hours):
    assert not is_within_quiet_hours(quiet_hours, parse_istanbul_time("13:00"))


@pytest.mark.parametrize("quiet_hours", [UNSET, EMPTY, NIGHT])
def test_push_expires_after_6_hours(quiet_hours):
    expires_at = calculate_push_expiry(quiet_hours, parse_istanbul_time("12:00"))

    assert expires_at == parse_istanbul_time("18:00")


def test_push_expires_when_quiet_hours_begin():
    expires_at = calculate_push_expiry(NIGHT, parse_istanbul_time("21:00"))

    assert expires_at == parse_istanbul_time("22:00")


def test_push_expires_when_quiet_hours_begin_on_next_day():
    quiet_hours = QuietHours(time(1), time(7), "Europe/Istanbul")

    expires_at = calculate_push_expiry(quiet_hours, parse_istanbul_time("23:00"))

    assert expires_at == parse_istanbul_time("01:00", day=2)


def test_push_expiry_follows_daylight_saving_change():
    # Berlin's UTC offset changes from 1 to 2 hours at 01:00 UTC on 29 March 2026.
    quiet_hours = QuietHours(time(4), time(9), "Europe/Berlin")

    expires_at = calculate_push_expiry(quiet_hours, datetime(2026, 3, 28, 22, tzinfo=UTC))

    assert expires_at == datetime(2026, 3, 29, 2, tzinfo=UTC)
