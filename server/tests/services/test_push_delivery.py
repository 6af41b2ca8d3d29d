from datetime import UTC, datetime, time, timedelta
from unittest.mock import create_autospec

import pytest
from sqlalchemy import select

from tests.factories import create_profile, create_story, create_subscriber
from tests.push_jobs import pop_delivery_jobs, run_delivery_job, run_delivery_jobs
from tests.queries import list_job_names
from yelpaze.models import Notification, Profile
from yelpaze.push import MAX_CONCURRENT_SEND_COUNT, PushError, PushGateway, UnregisteredDeviceError
from yelpaze.services.notifications import mark_story_important
from yelpaze.services.push_delivery import deliver_notification

# 21:00 in Istanbul, one hour before QUIET_HOURS begin there.
NOW = datetime(2026, 3, 1, 18, tzinfo=UTC)
QUIET_START = NOW + timedelta(hours=1)
QUIET_HOURS = {"quiet_start": time(22), "quiet_end": time(7)}


@pytest.fixture
def gateway():
    return create_autospec(PushGateway, instance=True)


@pytest.fixture
def send_notification(db_session, session_factory, gateway):
    """Return a function that marks a new story and runs the first delivery attempt."""

    def mark_and_deliver(now=NOW):
        queue_notification(db_session, now)
        run_delivery_jobs(session_factory, gateway, now)

    return mark_and_deliver


def queue_notification(db_session, now=NOW):
    mark_story_important(db_session, create_story(db_session).id, now, is_push_configured=True)
    db_session.commit()


def list_attempted_device_ids(gateway):
    return sorted(call.args[0] for call in gateway.send.call_args_list)


def test_audience_is_every_subscribed_device(db_session, gateway, send_notification):
    create_subscriber(db_session, "ios:a")
    create_subscriber(db_session, "ios:b", categories=["sports", "health", "science"])
    create_subscriber(db_session, None)
    create_profile(db_session, notify_important=False, push_device_id="ios:unsubscribed")

    send_notification()

    assert list_attempted_device_ids(gateway) == ["ios:a", "ios:b"]


def test_audience_of_several_batches_gets_one_push_each(db_session, session_factory, push_gateway):
    device_ids = [f"ios:{index:03}" for index in range(501)]
    db_session.add_all(
        Profile(notify_important=True, push_device_id=device_id) for device_id in device_ids
    )
    queue_notification(db_session)

    run_delivery_jobs(session_factory, push_gateway, NOW)

    assert sorted(push.device_id for push in push_gateway.pushes) == device_ids


def test_quiet_hours_use_time_zone_of_device(db_session, gateway, send_notification):
    create_subscriber(db_session, "ios:istanbul", time_zone="Europe/Istanbul", **QUIET_HOURS)
    create_subscriber(db_session, "ios:berlin", time_zone="Europe/Berlin", **QUIET_HOURS)

    send_notification(QUIET_START)

    assert list_attempted_device_ids(gateway) == ["ios:berlin"]


def test_delivery_stops_when_quiet_hours_begin(db_session, session_factory, gateway):
    for index in range(MAX_CONCURRENT_SEND_COUNT + 1):
        create_subscriber(db_session, f"ios:{index}", **QUIET_HOURS)
    queue_notification(db_session)

    deliver_notification(
        session_factory,
        gateway,
        db_session.scalar(select(Notification.id)),
        attempt=1,
        get_now=lambda: QUIET_START if gateway.send.called else NOW,
    )

    assert 1 <= gateway.send.call_count <= MAX_CONCURRENT_SEND_COUNT


def test_push_expires_when_quiet_hours_begin(db_session, gateway, send_notification):
    create_subscriber(db_session, "ios:a", **QUIET_HOURS)

    send_notification()

    assert gateway.send.call_args.kwargs == {"expires_at": QUIET_START}


@pytest.mark.parametrize(
    ("delay", "expected_count"), [(timedelta(hours=24, seconds=-1), 3), (timedelta(hours=24), 4)]
)
def test_cap_is_3_in_rolling_24_hours(
    db_session, gateway, send_notification, delay, expected_count
):
    create_subscriber(db_session, "ios:a")
    for hour_count in range(3):
        send_notification(NOW + timedelta(hours=hour_count))

    send_notification(NOW + delay)

    assert gateway.send.call_count == expected_count


def test_delayed_push_counts_towards_cap_from_its_send_time(
    db_session, session_factory, gateway, push_gateway
):
    create_subscriber(db_session, "ios:a")
    gateway.send.side_effect = PushError()
    for _ in range(3):
        queue_notification(db_session)
    run_delivery_jobs(session_factory, gateway, NOW)
    run_delivery_jobs(session_factory, push_gateway, NOW + timedelta(hours=5))

    queue_notification(db_session, NOW + timedelta(hours=25))
    run_delivery_jobs(session_factory, push_gateway, NOW + timedelta(hours=25))

    assert len(push_gateway.pushes) == 3


def test_cap_follows_device_to_new_profile(db_session, gateway, send_notification):
    profile = create_subscriber(db_session, "ios:a")
    for _ in range(3):
        send_notification()
    profile.push_device_id = "ios:b"
    db_session.commit()
    create_subscriber(db_session, "ios:a")

    send_notification()

    assert list_attempted_device_ids(gateway) == ["ios:a", "ios:a", "ios:a", "ios:b"]


def test_failed_send_is_retried_twice_then_dropped_and_logged(
    db_session, session_factory, gateway, send_notification, caplog
):
    create_subscriber(db_session, "ios:a")
    gateway.send.side_effect = PushError("The relay answered with status 502")

    send_notification()
    run_delivery_jobs(session_factory, gateway, NOW)
    run_delivery_jobs(session_factory, gateway, NOW)

    assert (gateway.send.call_count, list_job_names(db_session)) == (3, [])
    assert caplog.messages[-1].startswith("Dropped 1 pushes")
    assert "ios:a" not in caplog.text


def test_retry_is_delayed(db_session, session_factory, gateway, send_notification):
    create_subscriber(db_session, "ios:a")
    gateway.send.side_effect = PushError()

    send_notification()

    [job] = pop_delivery_jobs(session_factory)
    assert job.scheduled_at == NOW + timedelta(seconds=15)


def test_retry_reaches_only_failed_devices(
    db_session, session_factory, gateway, push_gateway, send_notification
):
    def fail_one_device(device_id, *_arguments, **_options):
        if device_id == "ios:failing":
            raise PushError

    create_subscriber(db_session, "ios:a")
    create_subscriber(db_session, "ios:failing")
    gateway.send.side_effect = fail_one_device
    send_notification()

    run_delivery_jobs(session_factory, push_gateway, NOW)

    assert [push.device_id for push in push_gateway.pushes] == ["ios:failing"]
    assert list_job_names(db_session) == []


def test_retry_within_quiet_hours_is_dropped(
    db_session, session_factory, gateway, send_notification
):
    create_subscriber(db_session, "ios:a", **QUIET_HOURS)
    gateway.send.side_effect = PushError()
    send_notification()

    run_delivery_jobs(session_factory, gateway, QUIET_START)

    assert (gateway.send.call_count, list_job_names(db_session)) == (1, [])


def test_retry_after_unsubscribing_is_dropped(
    db_session, session_factory, gateway, send_notification
):
    profile = create_subscriber(db_session, "ios:a")
    gateway.send.side_effect = PushError()
    send_notification()
    profile.notify_important = False
    db_session.commit()

    run_delivery_jobs(session_factory, gateway, NOW)

    assert (gateway.send.call_count, list_job_names(db_session)) == (1, [])


def test_dropped_pushes_do_not_count_towards_cap(
    db_session, session_factory, gateway, send_notification
):
    create_subscriber(db_session, "ios:a")
    gateway.send.side_effect = PushError()
    for _ in range(3):
        queue_notification(db_session)
    for _ in range(3):
        run_delivery_jobs(session_factory, gateway, NOW)
    gateway.send.reset_mock()

    send_notification()

    assert gateway.send.call_count == 1


@pytest.mark.parametrize(
    ("error", "expected_device_id"), [(UnregisteredDeviceError(), None), (PushError(), "ios:a")]
)
def test_only_unregistered_device_id_is_deleted(
    db_session, gateway, send_notification, error, expected_device_id
):
    profile = create_subscriber(db_session, "ios:a")
    gateway.send.side_effect = error

    send_notification()

    db_session.refresh(profile)
    assert profile.push_device_id == expected_device_id


def test_unregistered_device_is_not_retried(db_session, gateway, send_notification):
    create_subscriber(db_session, "ios:a")
    gateway.send.side_effect = UnregisteredDeviceError()

    send_notification()

    assert list_job_names(db_session) == []


def test_job_that_runs_twice_sends_once(db_session, session_factory, gateway):
    create_subscriber(db_session, "ios:a")
    queue_notification(db_session)

    for job in pop_delivery_jobs(session_factory) * 2:
        run_delivery_job(session_factory, gateway, job, NOW)

    assert gateway.send.call_count == 1


@pytest.mark.parametrize(
    ("delay", "expected_count"), [(timedelta(hours=6, seconds=-1), 1), (timedelta(hours=6), 0)]
)
def test_notification_delayed_by_6_hours_is_dropped(
    db_session, session_factory, gateway, delay, expected_count
):
    create_subscriber(db_session, "ios:a")
    queue_notification(db_session)

    run_delivery_jobs(session_factory, gateway, NOW + delay)

    assert gateway.send.call_count == expected_count


def test_retries_delayed_by_outage_do_not_exceed_cap(
    db_session, session_factory, gateway, push_gateway, send_notification
):
    create_subscriber(db_session, "ios:a")
    gateway.send.side_effect = PushError()
    send_notification()
    next_day = NOW + timedelta(days=1)
    for _ in range(3):
        queue_notification(db_session, next_day)

    run_delivery_jobs(session_factory, push_gateway, next_day)

    assert len(push_gateway.pushes) == 3
