"""The operator's commands."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

import click
import psycopg
from procrastinate.exceptions import ConnectorException
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.orm import Session

from yelpaze.config import Settings, load_settings
from yelpaze.database import create_database_engine, create_session_factory, migrate_database
from yelpaze.errors import YelpazeError
from yelpaze.ingestion.rss_fetcher import RssFetcher
from yelpaze.logs import configure_logging
from yelpaze.push import create_push_gateway
from yelpaze.services import analytics, catalogue, editors
from yelpaze.worker import STATEMENT_TIMEOUT, run_worker


@contextmanager
def report_errors() -> Iterator[Settings]:
    """Yield the settings, and turn a refusal or a database failure into a one-line error."""
    settings = load_settings()
    try:
        yield settings
    except YelpazeError as error:
        raise click.ClickException(error.message) from error
    except (OperationalError, ProgrammingError, ConnectorException) as error:
        reason = str(error.__cause__).splitlines()[0]
        if isinstance(error.__cause__, psycopg.OperationalError):
            host = make_url(settings.database_url).host
            message = f"PostgreSQL at {host} is unavailable; check DATABASE_URL ({reason})"
        else:
            message = (
                f"A query failed ({reason}); run `yelpaze migrate` if the schema is out of date"
            )
        raise click.ClickException(message) from error


@contextmanager
def begin_transaction() -> Iterator[Session]:
    with report_errors() as settings:
        engine = create_database_engine(settings.database_url, STATEMENT_TIMEOUT)
        try:
            with create_session_factory(engine).begin() as db_session:
                yield db_session
        finally:
            engine.dispose()


@click.group()
def cli() -> None:
    """Operate the Yelpaze server. Settings come from the environment."""


@cli.command("migrate")
def apply_migrations() -> None:
    """Bring the database schema up to date."""
    with report_errors() as settings:
        migrate_database(settings.database_url)
    click.echo("The database is up to date.")


@cli.command("worker")
def start_worker() -> None:
    """Poll RSS feeds, send pushes and apply retention."""
    configure_logging()
    with report_errors() as settings:
        run_worker(settings, RssFetcher(), create_push_gateway(settings))


@cli.command("import-catalogue")
def import_catalogue() -> None:
    """Add the starter outlets that are missing."""
    with begin_transaction() as db_session:
        added_count = catalogue.import_catalogue(db_session, datetime.now(UTC))
    click.echo(f"Added {added_count} sources.")


@cli.command("create-editor")
@click.argument("username")
@click.password_option()
def create_editor(username: str, password: str) -> None:
    """Create an editor account."""
    with begin_transaction() as db_session:
        editors.create_editor(db_session, username, password)
    click.echo(f"Created editor {username}.")


@cli.command("reset-editor")
@click.argument("username")
@click.password_option()
def reset_editor(username: str, password: str) -> None:
    """Set a new password, end the editor's sessions and enable the account."""
    with begin_transaction() as db_session:
        editors.reset_editor(db_session, username, password)
    click.echo(f"Reset editor {username}.")


@cli.command("disable-editor")
@click.argument("username")
def disable_editor(username: str) -> None:
    """Refuse the editor's sign-ins and current sessions."""
    with begin_transaction() as db_session:
        editors.disable_editor(db_session, username)
    click.echo(f"Disabled editor {username}.")


@cli.command("analytics")
@click.option("--days", "day_count", type=click.IntRange(1, 90), default=7, show_default=True)
def print_analytics(day_count: int) -> None:
    """Print the daily event counts as tab-separated values."""
    first_day = analytics.get_analytics_day(datetime.now(UTC) - timedelta(days=day_count - 1))
    with begin_transaction() as db_session:
        rows = analytics.count_daily_events(db_session, first_day)
    click.echo("day\tevent\tevents\tinstalls")
    for row in rows:
        click.echo("\t".join(map(str, row)))
