"""What a view needs from the application: its dependencies and the request's db_session."""

from dataclasses import dataclass

import jwt
from flask import current_app, g, request
from sqlalchemy.orm import Session, sessionmaker

from yelpaze.config import Settings


@dataclass(frozen=True)
class ApiContext:
    settings: Settings
    session_factory: sessionmaker[Session]
    autocommit_session_factory: sessionmaker[Session]
    token_key: jwt.Key
    is_push_configured: bool


def get_api_context() -> ApiContext:
    api_context: ApiContext = current_app.extensions["yelpaze"]
    return api_context


def is_read_request() -> bool:
    return request.method in ("GET", "HEAD")


def get_db_session() -> Session:
    """Return the request's db_session. Whatever the view does not commit is rolled back.

    A read request has no transaction. That saves two round trips, and keeps the prepared
    statements, which psycopg discards on a rollback.
    """
    if "db_session" not in g:
        context = get_api_context()
        session_factory = (
            context.autocommit_session_factory if is_read_request() else context.session_factory
        )
        g.db_session = session_factory()
    db_session: Session = g.db_session
    return db_session


def close_db_session(_error: BaseException | None) -> None:
    if "db_session" in g:
        g.pop("db_session").close()
