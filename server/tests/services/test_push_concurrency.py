from datetime import UTC, datetime
from unittest.mock import Mock
from uuid import UUID

from sqlalchemy import select

from tests.api_requests import create_client, mark_important, put_profile
from tests.concurrency import map_concurrently, run_during_transaction
from tests.factories import TOKEN_KEY, create_story, create_subscriber
from tests.push_jobs import pop_delivery_jobs, run_delivery_job, run_delivery_jobs
from tests.queries import list_job_names
from yelpaze.database import create_session_factory
from yelpaze.models import Profile
from yelpaze.push import PushError, UnregisteredDeviceError
from yelpaze.services.notifications import mark_story_important
from yelpaze.services.profiles import lock_profile
from yelpaze.services.tokens import issue_reader_token

LOWER_ID, HIGHER_ID = UUID(int=1), UUID(int=2)


def run_during_reservation(db_session, function):
    """Call `function` while `db_session` is halfway through locking the profiles in id order."""
    lock_profile(db_session, LOWER_ID)
    lock_remaining_profiles = select(Profile.id).with_for_update(nowait=True)
    return run_during_transaction(db_session, function, last_statement=lock_remaining_profiles)


def test_simultaneous_marks_do_not_exceed_cap(
    db_session, session_factory, push_gateway, editor_client
):
    create_subscriber(db_session, "ios:a")
    stories = [create_story(db_session) for _ in range(5)]

    map_concurrently(lambda story: mark_important(editor_client, story), stories)
    jobs = pop_delivery_jobs(session_factory)
    map_concurrently(lambda job: run_delivery_job(session_factory, push_gateway, job), jobs)

    assert (len(jobs), len(push_gateway.pushes)) == (5, 3)


def test_cap_counts_deliveries_that_commit_during_reservation(
    db_session, session_factory, push_gateway, editor_client
):
    create_subscriber(db_session, "ios:a")
    for _ in range(4):
        mark_important(editor_client, create_story(db_session))
    *earlier_jobs, last_job = pop_delivery_jobs(session_factory)
    uncommitted_session_factory = create_session_factory(db_session.connection())
    for job in earlier_jobs:
        run_delivery_job(uncommitted_session_factory, push_gateway, job)

    run_during_transaction(
        db_session, lambda: run_delivery_job(session_factory, push_gateway, last_job)
    )

    assert len(push_gateway.pushes) == 3


def test_simultaneous_marks_of_one_story_queue_one_job(db_session, editor_client):
    story = create_story(db_session)
    mark_story_important(db_session, story.id, datetime.now(UTC), is_push_configured=True)

    response = run_during_transaction(db_session, lambda: mark_important(editor_client, story))

    assert response.status_code == 200
    assert list_job_names(db_session) == ["deliver_notification"]


def test_device_id_claim_does_not_deadlock_with_reservation(app, db_session):
    create_subscriber(db_session, "ios:a", id=HIGHER_ID)
    create_subscriber(db_session, None, id=LOWER_ID)
    client = create_client(app, issue_reader_token(LOWER_ID, TOKEN_KEY))

    response = run_during_reservation(db_session, lambda: put_profile(client, pushDeviceId="ios:a"))

    assert response.status_code == 200


def test_device_id_deletion_does_not_deadlock_with_reservation(
    db_session, session_factory, editor_client
):
    create_subscriber(db_session, "ios:a", id=HIGHER_ID)
    create_subscriber(db_session, "ios:b", id=LOWER_ID)
    mark_important(editor_client, create_story(db_session))
    run_delivery_jobs(session_factory, Mock(send=Mock(side_effect=PushError)))
    gateway = Mock(send=Mock(side_effect=UnregisteredDeviceError))

    run_during_reservation(db_session, lambda: run_delivery_jobs(session_factory, gateway))

    assert set(db_session.scalars(select(Profile.push_device_id))) == {None}
