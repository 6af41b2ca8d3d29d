from contextlib import ExitStack
from datetime import UTC, datetime
from threading import Thread

import pytest
from flask import Flask
from werkzeug.serving import make_server

from sample_outlets.site import SampleSite, create_outlets_blueprint
from sample_outlets.storage import prepare_samples
from tests.local_http_server import SHUTDOWN_POLL_SECONDS, is_loopback_address
from yelpaze.ingestion.polling import poll_rss_feeds
from yelpaze.ingestion.rss_fetcher import RssFetcher


@pytest.fixture
def start_samples(session_factory):
    """Return a function that serves the samples on a new port, stores them and polls once."""
    rss_fetcher = RssFetcher(is_address_allowed=is_loopback_address)

    def start_samples(base_url="http://laptop.example:8000", started_at=None):
        app = Flask(__name__)
        server = make_server("127.0.0.1", 0, app, threaded=True)
        rss_base_url = f"http://127.0.0.1:{server.port}"
        site = SampleSite(base_url, rss_base_url, started_at or datetime.now(UTC))
        app.register_blueprint(create_outlets_blueprint(site))
        Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_SECONDS]).start()
        exit_stack.callback(server.shutdown)
        with session_factory.begin() as db_session:
            prepare_samples(db_session, site)
        poll_rss_feeds(session_factory, rss_fetcher, site.started_at)
        return site

    with ExitStack() as exit_stack:
        yield start_samples
