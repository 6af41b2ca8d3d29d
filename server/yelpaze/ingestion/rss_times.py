"""Publication times as Turkish outlets write them."""

import re
from datetime import UTC, datetime, time, timedelta, timezone, tzinfo
from zoneinfo import ZoneInfo

from dateutil import parser as date_parser

from yelpaze.domain.turkish import fold_text

DEFAULT_TIME_ZONE = ZoneInfo("Europe/Istanbul")
MAX_TIME_LENGTH = 100

UTC_OFFSET_HOURS_BY_ZONE_NAME = {
    "UT": 0,
    "BST": 1,
    "CET": 1,
    "CEST": 2,
    "EET": 2,
    "EST": -5,
    "EDT": -4,
    "CST": -6,
    "CDT": -5,
    "MST": -7,
    "MDT": -6,
    "PST": -8,
    "PDT": -7,
}
ENGLISH_MONTHS_BY_TURKISH_PREFIX = {
    "OCA": "JAN",
    "SUB": "FEB",
    "MAR": "MAR",
    "NIS": "APR",
    "MAY": "MAY",
    "HAZ": "JUN",
    "TEM": "JUL",
    "AGU": "AUG",
    "EYL": "SEP",
    "EKI": "OCT",
    "KAS": "NOV",
    "ARA": "DEC",
}

WORD_PATTERN = re.compile(r"[A-Z]{3,}")
TURKISH_WEEKDAY_PATTERN = re.compile(r"\b(?:PAZ|PZT|PTS|SAL|CAR|CRS|PER|PRS|CUM|CMT|CTS)[A-Z]*")
# dateutil reads GMT+3 as POSIX does, three hours behind UTC.
OFFSET_PREFIX_PATTERN = re.compile(r"(?:GMT|UTC) ?(?=[+-]\d)")
COMMENT_PATTERN = re.compile(r"\([^()]*\)")
# A dash before the time would be read as an offset, and a dot in it as a fraction.
TIME_AFTER_YEAR_PATTERN = re.compile(r"(?<=\d{4}) (?:[-|/] )?(\d{1,2})[.:](\d{2})")
YEAR_FIRST_PATTERN = re.compile(r"\D*\d{4}")
# Publishing systems write an unset time as year 1 or as the Unix epoch.
PLACEHOLDER_YEAR_PATTERN = re.compile(r"\b(?:0001|1970)\b")
# dateutil would complete a lone number or month name into a date.
TWO_NUMBERS_PATTERN = re.compile(r"\d\D+\d")


def parse_time(text: str, *, fetched_at: datetime) -> datetime | None:
    """Return `text` as a UTC time no later than `fetched_at`, or None if it is unreadable."""
    english_text = _translate_time(text[:MAX_TIME_LENGTH])
    if PLACEHOLDER_YEAR_PATTERN.search(text) or not TWO_NUMBERS_PATTERN.search(text):
        return None
    try:
        parsed_time = date_parser.parse(
            english_text,
            default=datetime.combine(fetched_at.astimezone(DEFAULT_TIME_ZONE), time.min),
            dayfirst=not YEAR_FIRST_PATTERN.match(english_text),
            tzinfos=_resolve_time_zone,
        ).astimezone(UTC)
    except (ValueError, ArithmeticError):
        return None
    return min(parsed_time, fetched_at)


def _translate_time(text: str) -> str:
    # dateutil recognises a zone name only in capitals.
    text = fold_text(text).upper()
    for pattern in (COMMENT_PATTERN, TURKISH_WEEKDAY_PATTERN, OFFSET_PREFIX_PATTERN):
        text = pattern.sub("", text)
    text = TIME_AFTER_YEAR_PATTERN.sub(r" \1:\2", text)
    return WORD_PATTERN.sub(
        lambda match: ENGLISH_MONTHS_BY_TURKISH_PREFIX.get(match[0][:3], match[0]), text
    )


def _resolve_time_zone(name: str | None, offset_seconds: int | None) -> tzinfo:
    if offset_seconds is not None:
        return timezone(timedelta(seconds=offset_seconds))
    if name in UTC_OFFSET_HOURS_BY_ZONE_NAME:
        return timezone(timedelta(hours=UTC_OFFSET_HOURS_BY_ZONE_NAME[name]))
    return DEFAULT_TIME_ZONE
