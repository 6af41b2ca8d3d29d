"""Runs the queued delivery jobs at a time that the test chooses."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import text

from yelpaze.services.push_delivery import deliver_notification


def pop_delivery_jobs(session_factory):
    statement = text(
        "DELETE FROM procrastinate_jobs WHERE task_name = 'deliver_notification'"
        " RETURNING id, args, scheduled_at"
    )
    with session_factory.begin() as db_session:
        return sorted(db_session.execute(statement), key=lambda job: job.id)


def run_delivery_job(session_factory, gateway, job, now=None):
    deliver_notification(
        session_factory,
        gateway,
        UUID(job.args["notification_id"]),
        job.args["attempt"],
        get_now=lambda: now or datetime.now(UTC),
    )


def run_delivery_jobs(session_factory, gateway, now=None):
    """Run each queued job once. The retries that they queue wait for the next call."""
    for job in pop_delivery_jobs(session_factory):
        run_delivery_job(session_factory, gateway, job, now)
