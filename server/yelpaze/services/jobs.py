"""Queues background jobs in the caller's transaction."""

from datetime import datetime
from enum import StrEnum

import procrastinate
from sqlalchemy.orm import Session

# Never opened: every job is written through the connection of the caller's db_session.
_job_queue = procrastinate.App(connector=procrastinate.SyncPsycopgConnector())


class JobName(StrEnum):
    POLL_RSS_FEEDS = "poll_rss_feeds"
    RECOMPUTE_SOURCE_STORIES = "recompute_source_stories"
    DELIVER_NOTIFICATION = "deliver_notification"
    APPLY_RETENTION = "apply_retention"


class JobQueue(StrEnum):
    """The worker has separate threads for each, so an urgent job never waits for a poll."""

    DEFAULT = "default"
    URGENT = "urgent"


def enqueue_job(
    db_session: Session, name: JobName, *, run_at: datetime | None = None, **arguments: str | int
) -> None:
    """The job is committed or rolled back together with `db_session`."""
    connection = db_session.connection().connection.driver_connection
    queue = JobQueue.URGENT if name is JobName.DELIVER_NOTIFICATION else JobQueue.DEFAULT
    task = _job_queue.configure_task(name, queue=queue, connection=connection, schedule_at=run_at)
    task.defer(**arguments)
