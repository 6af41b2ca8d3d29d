"""Which devices get a notification: subscribed, outside quiet hours and under the daily cap."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from yelpaze.domain.quiet_hours import QuietHours, is_within_quiet_hours
from yelpaze.models import Profile, PushDelivery
from yelpaze.services.profiles import lock_profiles

MAX_DAILY_PUSH_COUNT = 3
PUSH_CAP_WINDOW = timedelta(hours=24)
# Readers' writes wait while their profile is locked, so each transaction takes few profiles.
RESERVATION_BATCH_SIZE = 500

IS_SUBSCRIBED = Profile.notify_important & Profile.push_device_id.is_not(None)
QUIET_HOURS_COLUMNS = (Profile.quiet_start, Profile.quiet_end, Profile.time_zone)


def count_audience(db_session: Session, now: datetime) -> int:
    groups = db_session.execute(
        select(func.count(), *QUIET_HOURS_COLUMNS)
        .where(IS_SUBSCRIBED, _is_under_cap(now))
        .group_by(*QUIET_HOURS_COLUMNS)
    )
    return sum(
        device_count
        for device_count, start, end, time_zone in groups
        if not is_within_quiet_hours(QuietHours(start, end, time_zone), now)
    )


def find_reachable_devices(
    db_session: Session, condition: ColumnElement[bool], now: datetime
) -> dict[str, QuietHours]:
    """Return quiet hours by device id, for the subscribers in `condition` who are outside them."""
    rows = db_session.execute(
        select(Profile.push_device_id, *QUIET_HOURS_COLUMNS).where(IS_SUBSCRIBED, condition)
    )
    quiet_hours_by_device_id = {row.push_device_id: QuietHours(*row[1:]) for row in rows}
    return {
        device_id: quiet_hours
        for device_id, quiet_hours in quiet_hours_by_device_id.items()
        if not is_within_quiet_hours(quiet_hours, now)
    }


def reserve_deliveries(
    session_factory: sessionmaker[Session], notification_id: UUID, now: datetime
) -> None:
    """Store one pending delivery per device of the audience. Running it again adds no duplicate."""
    with session_factory() as db_session:
        profile_ids = db_session.scalars(select(Profile.id).where(IS_SUBSCRIBED))
        batches = list(profile_ids.partitions(RESERVATION_BATCH_SIZE))
    for batch in batches:
        with session_factory.begin() as db_session:
            _reserve_batch(db_session, notification_id, batch, now)


def _reserve_batch(
    db_session: Session, notification_id: UUID, profile_ids: Sequence[UUID], now: datetime
) -> None:
    is_in_batch = Profile.id.in_(profile_ids)
    # The cap is counted in a later statement, which sees what the previous lock holder committed.
    lock_profiles(db_session, is_in_batch)
    rows = [
        {"notification_id": notification_id, "device_id": device_id, "reserved_at": now}
        for device_id in find_reachable_devices(db_session, is_in_batch & _is_under_cap(now), now)
    ]
    if rows:
        db_session.execute(insert(PushDelivery).on_conflict_do_nothing(), rows)


def _is_under_cap(now: datetime) -> ColumnElement[bool]:
    push_count = select(func.count()).where(
        PushDelivery.device_id == Profile.push_device_id,
        PushDelivery.reserved_at > now - PUSH_CAP_WINDOW,
    )
    return push_count.scalar_subquery() < MAX_DAILY_PUSH_COUNT
