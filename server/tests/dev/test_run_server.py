import os
import re
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager

import pytest
import urllib3

import run_server
from dev_database import build_database_url, drop_database
from dev_editor import load_editor_login

TIMEOUT_SECONDS = 60


@pytest.fixture(scope="module")
def server_database_url():
    url = build_database_url(f"yelpaze_test_run_server_{os.getpid()}")
    yield url
    drop_database(url)


@pytest.fixture(scope="module")
def api_url(server_database_url):
    with start_process(DATABASE_URL=server_database_url) as process:
        yield read_api_url(process)


@contextmanager
def start_process(*python_options, **variables):
    with subprocess.Popen(
        [sys.executable, *python_options, run_server.__file__],
        env=os.environ | {"HOST": "127.0.0.1", "PORT": "0"} | variables,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.kill()


def run_process(*python_options, **variables):
    with start_process(*python_options, **variables) as process:
        output, _ = process.communicate(timeout=TIMEOUT_SECONDS)
    return process.returncode, output


def read_api_url(process):
    assert process.stdout.readline() == "The Yelpaze server is running.\n"
    return process.stdout.readline().split()[-1]


def test_editor_of_the_login_file_can_sign_in(api_url):
    login = load_editor_login().model_dump()

    assert urllib3.request("POST", f"{api_url}/session/editor", json=login).json()["token"]


def test_browser_preview_may_call_the_api(api_url):
    origin = "http://localhost:8081"

    response = urllib3.request("GET", f"{api_url}/health", headers={"Origin": origin})

    assert response.headers["Access-Control-Allow-Origin"] == origin


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_signal_stops_the_server_without_a_traceback(server_database_url, stop_signal):
    with start_process(DATABASE_URL=server_database_url) as process:
        read_api_url(process)

        process.send_signal(stop_signal)

        assert process.wait(TIMEOUT_SECONDS) == -stop_signal
        assert "Traceback" not in process.stdout.read()


def test_missing_packages_give_the_install_command():
    # -S starts Python without its site-packages directory.
    exit_code, output = run_process("-S")

    assert exit_code == 1
    assert output == "Python module flask is missing. Run: poetry --directory server install\n"


def test_port_in_use_is_named():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        exit_code, output = run_process(PORT=str(port))

    assert exit_code == 1
    assert output == f"Port {port} is in use. Stop the process that uses it, or set PORT.\n"


def test_unreachable_postgresql_is_named_with_its_variable(closed_port):
    address = f"127.0.0.1:{closed_port}"

    exit_code, output = run_process(DATABASE_URL=f"postgresql://{address}/yelpaze_dev")

    assert exit_code == 1
    assert re.fullmatch(f"Cannot connect to PostgreSQL at {address} .*DATABASE_URL.*\n", output)
