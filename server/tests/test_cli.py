from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from click.testing import CliRunner

from dev_database import build_database_url, drop_database
from tests.factories import EDITOR_PASSWORD, EDITOR_USERNAME
from tests.queries import count_rows, find_tables_containing
from yelpaze.cli import cli
from yelpaze.models import AnalyticsEventName, Source
from yelpaze.services.analytics import record_analytics_event

NEW_PASSWORD = uuid4().hex[:12]

pytestmark = pytest.mark.usefixtures("environment", "engine")


@pytest.fixture(scope="module")
def empty_database_url(shared_engine):
    database_name = f"{shared_engine.url.database}_empty"
    with shared_engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {database_name}")
    database_url = build_database_url(database_name)
    yield database_url
    drop_database(database_url)


def run_command(*arguments, password=NEW_PASSWORD):
    return CliRunner().invoke(cli, arguments, input=f"{password}\n" * 2, catch_exceptions=False)


def get_sign_in_status(client, password):
    credentials = {"username": EDITOR_USERNAME, "password": password}
    return client.post("/session/editor", json=credentials).status_code


def test_created_editor_can_sign_in(client):
    run_command("create-editor", EDITOR_USERNAME)

    assert get_sign_in_status(client, NEW_PASSWORD) == 201


def test_password_is_neither_printed_nor_stored(db_session):
    result = run_command("create-editor", EDITOR_USERNAME)

    assert result.exit_code == 0
    assert NEW_PASSWORD not in result.output
    assert find_tables_containing(db_session, NEW_PASSWORD) == set()


def test_password_of_11_characters_is_refused():
    result = run_command("create-editor", EDITOR_USERNAME, password=NEW_PASSWORD[:11])

    assert result.exit_code == 1
    assert "password must have at least 12 characters" in result.stderr


@pytest.mark.parametrize(
    ("command", "username", "expected_message"),
    [
        ("create-editor", "Editor", "Editor Editor already exists"),
        ("create-editor", " ", "username must not be blank"),
        ("reset-editor", "unknown", "Editor unknown does not exist"),
        ("disable-editor", "unknown", "Editor unknown does not exist"),
    ],
)
def test_invalid_username_is_reported(editor_account, command, username, expected_message):
    result = run_command(command, username)

    assert (result.exit_code, result.stderr) == (1, f"Error: {expected_message}\n")


def test_reset_replaces_password(client, editor_account):
    run_command("reset-editor", EDITOR_USERNAME)

    assert get_sign_in_status(client, EDITOR_PASSWORD) == 401
    assert get_sign_in_status(client, NEW_PASSWORD) == 201


def test_reset_ends_existing_sessions(editor_client):
    run_command("reset-editor", EDITOR_USERNAME)

    assert editor_client.get("/editor/sources").status_code == 401


def test_reset_enables_disabled_editor(client, editor_account):
    run_command("disable-editor", EDITOR_USERNAME)

    run_command("reset-editor", EDITOR_USERNAME)

    assert get_sign_in_status(client, NEW_PASSWORD) == 201


def test_disabling_forbids_existing_sessions(editor_client):
    run_command("disable-editor", EDITOR_USERNAME)

    assert editor_client.get("/editor/sources").status_code == 403


def test_catalogue_import_prints_number_of_added_sources(db_session):
    result = run_command("import-catalogue")

    source_count = count_rows(db_session, Source)
    assert source_count > 0
    assert result.output == f"Added {source_count} sources.\n"


def test_analytics_prints_daily_event_and_install_counts(db_session):
    now, install_id = datetime.now(ZoneInfo("Europe/Istanbul")), uuid4()
    for event_install_id in (install_id, install_id, uuid4()):
        record_analytics_event(db_session, event_install_id, AnalyticsEventName.APP_OPENED, now)
    earlier_time = now - timedelta(days=7)
    record_analytics_event(db_session, install_id, AnalyticsEventName.APP_OPENED, earlier_time)
    db_session.commit()

    lines = run_command("analytics", "--days", "7").output.splitlines()

    assert lines == ["day\tevent\tevents\tinstalls", f"{now.date()}\tapp_opened\t3\t2"]


def test_migrate_accepts_migrated_database():
    assert run_command("migrate").output == "The database is up to date.\n"


@pytest.mark.parametrize("command", ["migrate", "import-catalogue", "worker"])
def test_unreachable_database_gives_one_line(monkeypatch, closed_port, command):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://user:secret@127.0.0.1:{closed_port}/yelpaze")

    [line] = run_command(command).stderr.splitlines()

    assert line.startswith("Error: PostgreSQL at 127.0.0.1 is unavailable; check DATABASE_URL")
    assert "secret" not in line


@pytest.mark.parametrize("command", ["analytics", "worker"])
def test_unmigrated_database_names_migrate_command(monkeypatch, empty_database_url, command):
    monkeypatch.setenv("DATABASE_URL", empty_database_url)

    [line] = run_command(command).stderr.splitlines()

    assert "yelpaze migrate" in line
