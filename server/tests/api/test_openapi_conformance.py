"""Sends generated valid and invalid requests for every operation of openapi.json.

SCHEMATHESIS_EXAMPLES raises the number of requests per operation for a longer run.
"""

import os
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.api_requests import format_ids, get_article_ids, post_view, put_profile, save_story
from tests.factories import create_rss_feed, create_source, create_story

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "20"))
# Every request carries a valid token; test_authorization.py covers the invalid ones.
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json", config=CONFIG)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture
def stored_values(db_session, reader_client):
    """Fill the reader's lists, and map parameter names to values that exist in the database."""
    sources = [create_source(db_session, leaning=leaning) for leaning in (-1, 0, 2, None)]
    create_rss_feed(db_session, sources[0])
    story, target = (
        create_story(db_session, title="İzmir'de yeni iskele açıldı", sources=sources)
        for _ in range(2)
    )
    article_ids = get_article_ids(reader_client, story)
    put_profile(reader_client, quietStart="22:00", quietEnd="07:00")
    save_story(reader_client, story)
    for article_id in [None] + article_ids[:1] * 10:
        post_view(reader_client, story, article_id=article_id)
    story_id, target_id, source_id = format_ids(story, target, sources[0])
    return {
        "story_id": [story_id, target_id],
        "storyId": [story_id],
        "targetStoryId": [target_id],
        "source_id": [source_id],
        "articleId": article_ids,
        "articleIds": [article_ids[:1]],
        "domain": ["example.com", sources[0].domain],
        "slug": ["agenda", "izmir"],
        "prefix": ["iz"],
        "categories": [["agenda", "sports", "world"]],
        "timeZone": ["Europe/Berlin"],
    }


def replace_with_stored_values(data, case, stored_values):
    """Without this, a generated id would never get past the 404."""
    for parameters in (case.path_parameters, case.query, case.body):
        if isinstance(parameters, dict):
            for name in sorted(parameters.keys() & stored_values.keys()):
                parameters[name] = data.draw(strategies.sampled_from(stored_values[name]))


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@hypothesis.given(data=strategies.data())
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    # Requests change the database, so a failing one cannot be replayed for shrinking.
    phases=[hypothesis.Phase.generate],
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_response_conforms_to_schema(
    app, reader_client, editor_client, stored_values, operation, data
):
    generation_mode = data.draw(strategies.sampled_from(schemathesis.GenerationMode))
    case = data.draw(operation.as_strategy(generation_mode=generation_mode))
    if data.draw(strategies.booleans()):
        replace_with_stored_values(data, case, stored_values)

    for client in (reader_client, editor_client):
        headers = {
            "Authorization": client.environ_base["HTTP_AUTHORIZATION"],
            # The WSGI transport does not decompress responses.
            "Accept-Encoding": "identity",
        }
        case.validate_response(case.call(app=app, headers=headers), checks=CHECKS)
