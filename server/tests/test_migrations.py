from datetime import time
from io import StringIO

import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import inspect, text, update
from sqlalchemy.exc import IntegrityError

from tests.factories import create_story, create_subscriber
from yelpaze.database import ALEMBIC_CONFIG_PATH
from yelpaze.models import Article, Base, Profile, Source, Story


def list_check_constraints(connection, schema):
    inspector = inspect(connection)
    return {name: inspector.get_check_constraints(name, schema) for name in Base.metadata.tables}


def test_migrations_match_models(environment):
    output = StringIO()

    command.check(Config(ALEMBIC_CONFIG_PATH, stdout=output))

    assert output.getvalue() == "No new upgrade operations detected.\n"


def test_migrated_check_constraints_match_models(db_session):
    """Alembic's comparison ignores the expressions, which include each enum's values."""
    connection = db_session.connection()
    connection.execute(text("CREATE SCHEMA models; SET LOCAL search_path = models"))
    Base.metadata.create_all(connection)

    expected_constraints = list_check_constraints(connection, "models")

    assert list_check_constraints(connection, "public") == expected_constraints


@pytest.mark.parametrize(
    ("model", "values"),
    [
        (Source, {"leaning": 3}),
        (Source, {"domain": "example.com"}),
        (Article, {"url": "https://example.com/"}),
        (Article, {"url": "javascript:" + Article.url}),
        (Story, {"status": "merged"}),
        (Story, {"status": "merged", "merged_into": Story.id}),
        (Story, {"category": "weather"}),
        (Story, {"left_count": 3}),
        (Profile, {"categories": ["sports", "world"]}),
        (Profile, {"categories": ["sports", "world", "weather"]}),
        (Profile, {"quiet_start": time(22)}),
        (Profile, {"push_device_id": "ios:a"}),
    ],
)
def test_database_refuses_invalid_rows(db_session, model, values):
    create_story(db_session, leanings=(-1, 1))
    create_subscriber(db_session, "ios:a")
    create_subscriber(db_session, "ios:b")

    with pytest.raises(IntegrityError):
        db_session.execute(update(model).values(values))
