import json
import socket
from concurrent.futures import ThreadPoolExecutor

from urllib3.util import parse_url

from benchmarks.processes import TIMEOUT_SECONDS, wait_until
from tests.factories import create_profile, create_story
from tests.faults.workloads import send_save, wait_for_blocked_statement
from yelpaze.services.profiles import lock_profile


def test_malformed_request_is_logged_as_json_without_client_details(api, log_path):
    url = parse_url(api.url)

    with socket.create_connection((url.host, url.port)) as connection:
        connection.sendall(b"GET /tags/deprem/follow\r\n\r\n")
        connection.recv(1)

    records = [json.loads(line) for line in log_path.read_text().splitlines()]
    warnings = [record["message"] for record in records if record["levelname"] == "WARNING"]
    assert warnings == ["Invalid request"]


def test_sigterm_lets_running_request_finish(engine, db_session, api, log_path):
    profile, story = create_profile(db_session), create_story(db_session)
    lock_profile(db_session, profile.id)

    with ThreadPoolExecutor() as executor:
        status_future = executor.submit(send_save, api, profile, story)
        wait_for_blocked_statement(engine)
        api.process.terminate()
        wait_until(lambda: "Handling signal: term" in log_path.read_text())
        db_session.rollback()

    assert status_future.result() == 204
    assert api.process.wait(TIMEOUT_SECONDS) == 0
