"""Real gunicorn and worker processes, which each test's end stops."""

from contextlib import ExitStack

import pytest

from benchmarks import processes
from benchmarks.local_server import serve_locally
from tests.faults.recording_relay import RecordingRelay
from tests.local_http_server import LocalHttpServer


@pytest.fixture
def log_path(tmp_path):
    path = tmp_path / "processes.log"
    path.touch()
    yield path
    # pytest shows this output if the test has failed.
    print(path.read_text())


@pytest.fixture
def exit_stack(db_session, log_path):
    with ExitStack() as stack:
        yield stack
        # A stopping process would wait for the locks that the test holds.
        db_session.rollback()


@pytest.fixture
def relay(exit_stack, settings):
    recording_relay = RecordingRelay()
    settings.push_relay_url = exit_stack.enter_context(serve_locally(recording_relay.receive_push))
    yield recording_relay
    recording_relay.resume_responses()


@pytest.fixture
def outlet(exit_stack):
    """Depends on `exit_stack`, so that no stopping worker waits for a hanging response."""
    with LocalHttpServer() as server:
        yield server


@pytest.fixture
def start_worker(exit_stack, settings, relay, log_path):
    return lambda: exit_stack.enter_context(processes.start_worker(settings, log_path))


@pytest.fixture
def api(exit_stack, settings, log_path):
    return exit_stack.enter_context(processes.start_api(settings, log_path))
