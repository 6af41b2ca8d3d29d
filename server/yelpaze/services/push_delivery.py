"""Sends a notification to its audience, with retries."""

import logging
from collections import Counter
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select, update
from sqlalchemy.orm import Session, sessionmaker

from yelpaze.domain.quiet_hours import (
    PUSH_LIFETIME,
    QuietHours,
    calculate_push_expiry,
    is_within_quiet_hours,
)
from yelpaze.models import Notification, Profile, PushDelivery
from yelpaze.push import MAX_CONCURRENT_SEND_COUNT, PushError, PushGateway, UnregisteredDeviceError
from yelpaze.services.jobs import JobName, enqueue_job
from yelpaze.services.profiles import delete_device_ids
from yelpaze.services.push_audience import find_reachable_devices, reserve_deliveries

MAX_ATTEMPT_COUNT = 3
RETRY_DELAY = timedelta(seconds=15)
# Results are committed per batch, so a killed worker repeats at most this many sends.
SEND_BATCH_SIZE = 250

logger = logging.getLogger(__name__)


def enqueue_delivery(
    db_session: Session, notification_id: UUID, attempt: int, run_at: datetime | None = None
) -> None:
    enqueue_job(
        db_session,
        JobName.DELIVER_NOTIFICATION,
        run_at=run_at,
        notification_id=str(notification_id),
        attempt=attempt,
    )


def deliver_notification(
    session_factory: sessionmaker[Session],
    gateway: PushGateway,
    notification_id: UUID,
    attempt: int,
    get_now: Callable[[], datetime],
) -> None:
    """Run attempt number `attempt`, counted from 1, and queue the next if a send failed.

    It takes a clock and not an instant because quiet hours can begin during a long delivery.
    """
    with session_factory.begin() as db_session:
        notification = db_session.get_one(Notification, notification_id)
        # After a long outage the news is stale, and the cap may have stopped counting these pushes.
        if get_now() >= notification.sent_at + PUSH_LIFETIME:
            _drop_pending_pushes(db_session, notification_id, "the notification expired")
            return
    if attempt == 1:
        reserve_deliveries(session_factory, notification_id, get_now())
    _send_pending_pushes(session_factory, gateway, notification, get_now)
    with session_factory.begin() as db_session:
        if not db_session.scalar(select(exists().where(_is_pending(notification_id)))):
            return
        if attempt < MAX_ATTEMPT_COUNT:
            run_at = get_now() + RETRY_DELAY * attempt
            enqueue_delivery(db_session, notification_id, attempt + 1, run_at)
        else:
            _drop_pending_pushes(db_session, notification_id, f"{attempt} attempts failed")


def _is_pending(notification_id: UUID) -> ColumnElement[bool]:
    return (PushDelivery.notification_id == notification_id) & ~PushDelivery.is_sent


def _drop_pending_pushes(db_session: Session, notification_id: UUID, reason: str) -> None:
    statement = delete(PushDelivery).where(_is_pending(notification_id))
    push_count = len(db_session.scalars(statement.returning(PushDelivery.device_id)).all())
    logger.error("Dropped %d pushes of notification %s: %s", push_count, notification_id, reason)


def _send_pending_pushes(
    session_factory: sessionmaker[Session],
    gateway: PushGateway,
    notification: Notification,
    get_now: Callable[[], datetime],
) -> None:
    with session_factory() as db_session:
        statement = select(PushDelivery.device_id).where(_is_pending(notification.id))
        batches = list(db_session.scalars(statement).partitions(SEND_BATCH_SIZE))
    for batch in batches:
        with session_factory() as db_session:
            is_in_batch = Profile.push_device_id.in_(batch)
            devices = find_reachable_devices(db_session, is_in_batch, get_now())
        results = _send_batch(gateway, notification, devices, get_now)
        with session_factory.begin() as db_session:
            _record_results(db_session, notification.id, batch, results, get_now())


def _send_batch(
    gateway: PushGateway,
    notification: Notification,
    quiet_hours_by_device_id: dict[str, QuietHours],
    get_now: Callable[[], datetime],
) -> dict[str, PushError | None]:
    """Map each device id to its error, or to None if the push was sent."""

    def send_push(device_id: str) -> tuple[str, PushError | None]:
        quiet_hours, now = quiet_hours_by_device_id[device_id], get_now()
        if is_within_quiet_hours(quiet_hours, now):
            return device_id, PushError("Quiet hours began during the delivery")
        expires_at = calculate_push_expiry(quiet_hours, now)
        try:
            gateway.send(
                device_id, notification.title, notification.story_id, expires_at=expires_at
            )
        except PushError as error:
            return device_id, error
        return device_id, None

    with ThreadPoolExecutor(MAX_CONCURRENT_SEND_COUNT) as executor:
        return dict(executor.map(send_push, quiet_hours_by_device_id))


def _record_results(
    db_session: Session,
    notification_id: UUID,
    device_ids: Sequence[str],
    results: dict[str, PushError | None],
    now: datetime,
) -> None:
    """Leave pending only the failures that a retry can fix."""
    errors = {device_id: error for device_id, error in results.items() if error is not None}
    sent_ids = results.keys() - errors.keys()
    unreachable_ids = set(device_ids) - results.keys()
    unregistered_ids = {
        device_id
        for device_id, error in errors.items()
        if isinstance(error, UnregisteredDeviceError)
    }
    # Profiles are locked before deliveries, in the same order as in `reserve_deliveries`.
    delete_device_ids(db_session, unregistered_ids)
    is_of_notification = PushDelivery.notification_id == notification_id
    db_session.execute(
        update(PushDelivery)
        .where(is_of_notification, PushDelivery.device_id.in_(sent_ids))
        # The cap counts a delayed push for 24 hours from its send time.
        .values(is_sent=True, reserved_at=now)
    )
    db_session.execute(
        delete(PushDelivery).where(
            is_of_notification, PushDelivery.device_id.in_(unreachable_ids | unregistered_ids)
        )
    )
    for reason, failure_count in Counter(map(str, errors.values())).items():
        logger.warning("%d pushes failed: %s", failure_count, reason)
