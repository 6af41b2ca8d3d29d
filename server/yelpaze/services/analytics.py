"""Anonymous usage counts per day."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from yelpaze.models import AnalyticsCount, AnalyticsEventName
from yelpaze.models.profile import DEFAULT_TIME_ZONE


def get_analytics_day(instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(DEFAULT_TIME_ZONE)).date()


def record_analytics_event(
    db_session: Session, install_id: UUID, name: AnalyticsEventName, now: datetime
) -> None:
    db_session.execute(
        insert(AnalyticsCount)
        .values(day=get_analytics_day(now), name=name, install_id=install_id, event_count=1)
        .on_conflict_do_update(
            index_elements=["day", "name", "install_id"],
            set_={"event_count": AnalyticsCount.event_count + 1},
        )
    )


def count_daily_events(
    db_session: Session, first_day: date
) -> Sequence[Row[date, AnalyticsEventName, int, int]]:
    """Return (day, name, event count, install count) from `first_day` on, newest first."""
    return db_session.execute(
        select(
            AnalyticsCount.day,
            AnalyticsCount.name,
            func.sum(AnalyticsCount.event_count),
            func.count(),
        )
        .where(AnalyticsCount.day >= first_day)
        .group_by(AnalyticsCount.day, AnalyticsCount.name)
        .order_by(AnalyticsCount.day.desc(), AnalyticsCount.name)
    ).all()
