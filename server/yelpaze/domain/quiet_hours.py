"""The daily period in which a device gets no push."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

PUSH_LIFETIME = timedelta(hours=6)


@dataclass(frozen=True, slots=True)
class QuietHours:
    """The interval [start, end) in `time_zone`; it may cross midnight. Unset or equal: empty."""

    start: time | None
    end: time | None
    time_zone: str


def is_within_quiet_hours(quiet_hours: QuietHours, now: datetime) -> bool:
    start, end = quiet_hours.start, quiet_hours.end
    if start is None or end is None:
        return False
    local_time = now.astimezone(ZoneInfo(quiet_hours.time_zone)).time()
    if start <= end:
        return start <= local_time < end
    return local_time >= start or local_time < end


def calculate_push_expiry(quiet_hours: QuietHours, now: datetime) -> datetime:
    """Return when a push sent at `now` expires, so that a late delivery cannot wake the reader."""
    if quiet_hours.start is None or quiet_hours.start == quiet_hours.end:
        return now + PUSH_LIFETIME
    local_now = now.astimezone(ZoneInfo(quiet_hours.time_zone))
    next_start = datetime.combine(local_now.date(), quiet_hours.start, local_now.tzinfo)
    if next_start <= local_now:
        next_start += timedelta(days=1)
    return min(now + PUSH_LIFETIME, next_start.astimezone(UTC))
