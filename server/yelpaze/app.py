"""The API's application factory."""

from datetime import timedelta
from importlib.metadata import version

from apiflask import APIFlask
from flask_compress import Compress
from sqlalchemy import Engine
from werkzeug.middleware.proxy_fix import ProxyFix

from yelpaze.api import (
    analytics,
    editor_sources,
    editor_stories,
    health,
    perspective,
    profile,
    saved,
    sessions,
    sources,
    stories,
    tags,
    views,
)
from yelpaze.api.cache_control import disable_caching
from yelpaze.api.context import ApiContext, close_db_session
from yelpaze.api.errors import MAX_BODY_BYTES, check_query_encoding, register_error_handlers
from yelpaze.api.json_provider import PydanticJsonProvider
from yelpaze.api.openapi import complete_openapi_document
from yelpaze.api.request_log import log_request, start_request_timer
from yelpaze.config import Settings, load_settings
from yelpaze.database import create_database_engine, create_session_factory
from yelpaze.logs import configure_logging
from yelpaze.push import PushGateway, create_push_gateway
from yelpaze.services.tokens import load_token_key

# Below the app's request timeout of 10 s, so that the app gets an answer.
STATEMENT_TIMEOUT = timedelta(seconds=8)
# Higher levels cost much more CPU time than they save in size.
GZIP_LEVEL = 3

BLUEPRINTS = (
    health.blueprint,
    sessions.blueprint,
    profile.blueprint,
    stories.blueprint,
    tags.blueprint,
    sources.blueprint,
    saved.blueprint,
    views.blueprint,
    perspective.blueprint,
    analytics.blueprint,
    editor_sources.blueprint,
    editor_stories.blueprint,
)


def create_app(
    settings: Settings, push_gateway: PushGateway | None, engine: Engine | None = None
) -> APIFlask:
    """Build the API on `engine`, or on its own connection pool to `settings.database_url`."""
    engine = engine or create_database_engine(settings.database_url, STATEMENT_TIMEOUT)
    app = APIFlask(__name__, title="Yelpaze", version=version("yelpaze"), docs_path=None)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        COMPRESS_LEVEL=GZIP_LEVEL,
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
    )
    app.json = PydanticJsonProvider(app)
    app.extensions["yelpaze"] = ApiContext(
        settings=settings,
        session_factory=create_session_factory(engine),
        autocommit_session_factory=create_session_factory(
            engine.execution_options(isolation_level="AUTOCOMMIT")
        ),
        token_key=load_token_key(settings.signing_key),
        is_push_configured=push_gateway is not None,
    )
    # Flask documents this assignment as the way to add WSGI middleware.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    app.before_request(start_request_timer)
    app.before_request(check_query_encoding)
    app.after_request(log_request)
    app.after_request(disable_caching)
    app.teardown_request(close_db_session)
    app.spec_processor(complete_openapi_document)
    Compress(app)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


def create_production_app() -> APIFlask:
    """The entry point for gunicorn."""
    settings = load_settings()
    configure_logging()
    return create_app(settings, create_push_gateway(settings))
