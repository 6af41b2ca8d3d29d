from concurrent.futures import ThreadPoolExecutor
from tempfile import TemporaryDirectory

import pytest

from benchmarks.processes import TIMEOUT_SECONDS, wait_until
from tests.factories import SIGNING_KEY, create_empty_stories, create_profile
from tests.faults.temporary_postgres import TemporaryPostgres
from tests.faults.workloads import (
    advance_five_minutes,
    count_committed_rows,
    queue_notification,
    send_save,
    wait_for_jobs,
)
from yelpaze.app import STATEMENT_TIMEOUT
from yelpaze.config import Settings
from yelpaze.database import create_database_engine, migrate_database
from yelpaze.services.jobs import JobName


@pytest.fixture(scope="module")
def postgres():
    # Not under tmp_path, which only pytest's own user can enter.
    with TemporaryDirectory() as data_directory:
        server = TemporaryPostgres(data_directory)
        server.initialize_cluster()
        server.start_server()
        yield server
        server.crash_server()


@pytest.fixture(scope="module")
def shared_engine(postgres):
    migrate_database(postgres.url)
    engine = create_database_engine(postgres.url, STATEMENT_TIMEOUT)
    yield engine
    engine.dispose()


@pytest.fixture
def settings(postgres):
    return Settings(database_url=postgres.url, signing_key=SIGNING_KEY)


def test_restart_under_load_stores_each_retried_save_once(postgres, engine, db_session, api):
    profile = create_profile(db_session)
    stories = create_empty_stories(db_session, 200)
    statuses = []

    def attempt_save(story):
        status = send_save(api, profile, story)
        statuses.append(status)
        return status != 503

    with ThreadPoolExecutor(8) as executor:
        results = executor.map(lambda story: wait_until(lambda: attempt_save(story)), stories)
        wait_until(lambda: len(statuses) >= 20)
        postgres.crash_server()
        attempt_save(stories[0])
        postgres.start_server()
        list(results)

    assert set(statuses) == {204, 503}
    assert count_committed_rows(engine, "saved_stories") == 200


def test_restart_during_push_ends_worker_and_next_worker_delivers(
    postgres, engine, db_session, relay, start_worker, log_path
):
    expected_tokens = queue_notification(db_session, device_count=20)
    relay.block_responses_after(10)
    worker = start_worker()
    wait_until(lambda: relay.is_blocked)

    postgres.crash_server()
    wait_until(lambda: "stopping worker" in log_path.read_text())
    relay.resume_responses()
    postgres.start_server()
    worker.wait(TIMEOUT_SECONDS)
    advance_five_minutes(engine)
    start_worker()

    wait_for_jobs(engine, JobName.DELIVER_NOTIFICATION)
    assert sorted(set(relay.tokens)) == expected_tokens
    assert count_committed_rows(engine, "push_deliveries WHERE is_sent") == 20
