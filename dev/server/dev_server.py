"""Assembles the development server from the product's factories and the stand-ins."""

import logging
import os
import time
from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, datetime
from threading import Thread

from flask import Blueprint, Flask
from flask_cors import CORS
from procrastinate.exceptions import ConnectorException
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError
from werkzeug.serving import make_server

from dev_database import build_database_url, prepare_database
from dev_editor import EditorLogin, load_editor_login, store_editor
from dev_network import ListenAddress, open_listener
from fake_push_gateway import FakePushGateway, create_pushes_blueprint
from sample_outlets.content import ARTICLES_BY_PATH
from sample_outlets.site import SampleSite, create_outlets_blueprint
from sample_outlets.storage import prepare_samples
from yelpaze.app import create_app
from yelpaze.config import Settings, load_settings
from yelpaze.database import create_database_engine, create_session_factory
from yelpaze.ingestion.ip_addresses import is_public_address
from yelpaze.ingestion.rss_fetcher import RssFetcher
from yelpaze.services.catalogue import import_catalogue
from yelpaze.worker import STATEMENT_TIMEOUT, run_worker

# Constant, so that the app's tokens stay valid across restarts.
DEV_SIGNING_KEY = "yelpaze-development-only-signing-key"
WORKER_RESTART_DELAY_SECONDS = 5

logger = logging.getLogger(__name__)


def run_dev_server(*, is_live: bool, extra_blueprints: Sequence[Blueprint] = ()) -> None:
    _configure_logging()
    settings = load_dev_settings(is_live=is_live)
    # The port comes first, so that a second start changes nothing under the running server.
    listener = open_listener()
    address = ListenAddress(*listener.getsockname())
    site = SampleSite(address.find_public_url(), address.local_url, datetime.now(UTC))
    editor_login = load_editor_login()

    prepare_database(settings.database_url)
    _store_initial_data(settings, editor_login, site, is_live=is_live)

    push_gateway = FakePushGateway()
    app = _create_dev_app(settings, push_gateway, site)
    for blueprint in extra_blueprints:
        app.register_blueprint(blueprint)
    server = make_server(address.host, address.port, app, threaded=True, fd=listener.fileno())
    rss_fetcher = RssFetcher() if is_live else _create_dev_fetcher(address)
    Thread(
        target=_supervise_worker, args=(settings, rss_fetcher, push_gateway), daemon=True
    ).start()
    _print_summary(settings, editor_login, site, is_live=is_live)
    server.serve_forever()


def load_dev_settings(*, is_live: bool) -> Settings:
    if is_live:
        # In DATABASE_URL's own database, the real outlets would mix with the sample ones.
        os.environ["DATABASE_URL"] = build_database_url("yelpaze_live")
    elif not os.environ.get("DATABASE_URL"):
        os.environ["DATABASE_URL"] = build_database_url("yelpaze_dev")
    os.environ.setdefault("SIGNING_KEY", DEV_SIGNING_KEY)
    return load_settings()


def _configure_logging() -> None:
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s")
    # Werkzeug logs every request unless its logger has a level of its own.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)


def _store_initial_data(
    settings: Settings, editor_login: EditorLogin, site: SampleSite, *, is_live: bool
) -> None:
    engine = create_database_engine(settings.database_url, STATEMENT_TIMEOUT)
    with create_session_factory(engine).begin() as db_session:
        store_editor(db_session, editor_login)
        if is_live:
            import_catalogue(db_session, site.started_at)
        else:
            prepare_samples(db_session, site)
    engine.dispose()


def _create_dev_app(settings: Settings, push_gateway: FakePushGateway, site: SampleSite) -> Flask:
    app = create_app(settings, push_gateway)
    app.register_blueprint(create_outlets_blueprint(site))
    app.register_blueprint(create_pushes_blueprint(push_gateway))
    CORS(app, expose_headers=["Retry-After"])
    return app


def _create_dev_fetcher(own_address: ListenAddress) -> RssFetcher:
    """Allow this machine, which serves the sample outlets, in addition to public addresses."""
    return RssFetcher(
        is_address_allowed=lambda address: (
            address.is_loopback or str(address) == own_address.host or is_public_address(address)
        )
    )


def _supervise_worker(
    settings: Settings, rss_fetcher: RssFetcher, push_gateway: FakePushGateway
) -> None:
    """The worker stops whenever PostgreSQL disconnects, so restart it as production does."""
    while True:
        with suppress(OperationalError, ConnectorException):
            run_worker(settings, rss_fetcher, push_gateway, install_signal_handlers=False)
        logger.warning("The worker lost PostgreSQL; retrying in %d s", WORKER_RESTART_DELAY_SECONDS)
        time.sleep(WORKER_RESTART_DELAY_SECONDS)


def _print_summary(
    settings: Settings, editor_login: EditorLogin, site: SampleSite, *, is_live: bool
) -> None:
    lines = [
        "The Yelpaze server is running.",
        f"  API             {site.base_url}",
        f"  OpenAPI         {site.base_url}/openapi.json",
        f"  Database        {make_url(settings.database_url).database}",
        f"  Editor login    {editor_login.username} / {editor_login.password}"
        " (in the app, long-press the version row in Ayarlar)",
    ]
    if not is_live:
        lines.append(f"  Sample article  {site.base_url}{next(iter(ARTICLES_BY_PATH))}")
    print("\n".join(lines), flush=True)
