"""The background worker: its jobs and their schedule."""

import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from procrastinate import App, JobContext, PsycopgConnector, RetryStrategy
from sqlalchemy.orm import Session, sessionmaker

from yelpaze.config import Settings
from yelpaze.database import create_database_engine, create_session_factory
from yelpaze.ingestion import polling
from yelpaze.ingestion.rss_fetcher import RssFetcher
from yelpaze.push import PushGateway
from yelpaze.services import push_delivery, retention, source_stories
from yelpaze.services.jobs import JobName, JobQueue
from yelpaze.services.sources import request_poll

STATEMENT_TIMEOUT = timedelta(minutes=2)
CONCURRENT_JOBS_PER_QUEUE = 3
# For jobs that no schedule repeats soon. The delays add up to about half an hour.
JOB_RETRY = RetryStrategy(max_attempts=20, linear_wait=10)
# A worker that starts this long after a job's scheduled time still runs it, once.
MAX_SCHEDULE_DELAY = timedelta(days=1)

# Holds the task definitions; `run_worker` gives it the database's address.
job_queue = App(
    connector=PsycopgConnector(),
    periodic_defaults={"max_delay": MAX_SCHEDULE_DELAY.total_seconds()},
)


@dataclass(frozen=True)
class WorkerContext:
    session_factory: sessionmaker[Session]
    rss_fetcher: RssFetcher
    push_gateway: PushGateway | None


def get_worker_context(job_context: JobContext) -> WorkerContext:
    worker_context: WorkerContext = job_context.additional_context["worker_context"]
    return worker_context


@job_queue.periodic(cron="* * * * *")
@job_queue.task(name=JobName.POLL_RSS_FEEDS, pass_context=True)
def poll_rss_feeds(job_context: JobContext, timestamp: int | None = None) -> None:
    context = get_worker_context(job_context)
    polling.poll_rss_feeds(context.session_factory, context.rss_fetcher, datetime.now(UTC))


@job_queue.task(name=JobName.RECOMPUTE_SOURCE_STORIES, pass_context=True, retry=JOB_RETRY)
def recompute_source_stories(job_context: JobContext, source_id: str) -> None:
    session_factory = get_worker_context(job_context).session_factory
    source_stories.recompute_source_stories(session_factory, UUID(source_id))


@job_queue.task(name=JobName.DELIVER_NOTIFICATION, pass_context=True, retry=JOB_RETRY)
def deliver_notification(job_context: JobContext, notification_id: str, attempt: int) -> None:
    context = get_worker_context(job_context)
    if context.push_gateway is None:
        raise RuntimeError("PUSH_RELAY_URL is set for the API but not for the worker")
    push_delivery.deliver_notification(
        context.session_factory,
        context.push_gateway,
        UUID(notification_id),
        attempt,
        get_now=lambda: datetime.now(UTC),
    )


@job_queue.periodic(cron="0 1 * * *")
@job_queue.task(name=JobName.APPLY_RETENTION, pass_context=True, retry=JOB_RETRY)
def apply_retention(job_context: JobContext, timestamp: int) -> None:
    session_factory = get_worker_context(job_context).session_factory
    with session_factory.begin() as db_session:
        retention.archive_old_stories(db_session, datetime.now(UTC))
    with session_factory.begin() as db_session:
        retention.delete_expired_data(db_session, datetime.now(UTC))


@job_queue.periodic(cron="* * * * * */15")
@job_queue.task(name="retry_stalled_jobs", queue=JobQueue.URGENT, pass_context=True)
async def retry_stalled_jobs(job_context: JobContext, timestamp: int) -> None:
    """Requeue the jobs of workers that have stopped sending heartbeats. Runs every 15 seconds."""
    job_manager = job_context.app.job_manager
    for job in await job_manager.get_stalled_jobs():
        await job_manager.retry_job(job)


def run_worker(
    settings: Settings,
    rss_fetcher: RssFetcher,
    push_gateway: PushGateway | None,
    *,
    install_signal_handlers: bool = True,
) -> None:
    """Run jobs, starting with a poll, until a signal arrives or PostgreSQL disconnects."""
    engine = create_database_engine(settings.database_url, STATEMENT_TIMEOUT)
    context = WorkerContext(create_session_factory(engine), rss_fetcher, push_gateway)
    with context.session_factory.begin() as db_session:
        request_poll(db_session)
    connector = PsycopgConnector(conninfo=settings.database_url, min_size=1, max_size=2)
    with job_queue.replace_connector(connector):
        asyncio.run(_consume_queues(context, install_signal_handlers))


async def _consume_queues(context: WorkerContext, install_signal_handlers: bool) -> None:
    """Run one consumer per queue. When one stops, the others finish their jobs and stop too."""
    async with job_queue.open_async():
        consumers = [
            asyncio.create_task(
                job_queue.run_worker_async(
                    queues=[queue],
                    concurrency=CONCURRENT_JOBS_PER_QUEUE,
                    delete_jobs="always",
                    additional_context={"worker_context": context},
                    # A signal can have only one handler.
                    install_signal_handlers=install_signal_handlers and queue is JobQueue.DEFAULT,
                )
            )
            for queue in JobQueue
        ]
        stopped, running = await asyncio.wait(consumers, return_when=asyncio.FIRST_COMPLETED)
        for consumer in running:
            consumer.cancel()
        await asyncio.gather(*running, return_exceptions=True)
        await asyncio.gather(*stopped)
