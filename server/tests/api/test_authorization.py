import re
import secrets
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from pydantic import SecretStr

from tests.api_requests import DEFAULT_CATEGORIES, create_client, get_error
from tests.factories import TOKEN_KEY, get_past_time
from yelpaze.services.tokens import issue_editor_token, issue_reader_token, load_token_key

PUBLIC_ROUTES = [
    "GET /health",
    "POST /analytics",
    "POST /session/anonymous",
    "POST /session/editor",
]
EDITOR_ROUTES = [
    "GET /editor/sources",
    "GET /editor/stories",
    "GET /editor/stories/{story_id}/merge-candidates",
    "GET /editor/stories/{story_id}/merge-preview",
    "GET /editor/stories/{story_id}/notification-preview",
    "PATCH /stories/{story_id}",
    "POST /sources",
    "POST /stories/{story_id}/important",
    "POST /stories/{story_id}/merge",
    "POST /stories/{story_id}/split",
    "PUT /sources/{source_id}",
]
READER_ROUTES = [
    "DELETE /profile",
    "DELETE /saved/{story_id}",
    "DELETE /tags/{slug}/follow",
    "DELETE /views/recent",
    "GET /categories/{slug}/feed",
    "GET /feed",
    "GET /perspective",
    "GET /profile",
    "GET /radar",
    "GET /saved",
    "GET /sources",
    "GET /stories/{story_id}",
    "GET /tags",
    "GET /tags/popular",
    "GET /views/recent",
    "POST /tags/{slug}/follow",
    "POST /views",
    "PUT /profile",
    "PUT /saved/{story_id}",
]
TIMESTAMP = "2026-03-01T10:00:00Z"
# The input without which a write fails validation.
REQUIRED_INPUT_BY_ROUTE = {
    "DELETE /saved/{story_id}": {"query_string": {"changedAt": TIMESTAMP}},
    "POST /views": {"json": {"id": uuid4(), "storyId": uuid4(), "viewedAt": TIMESTAMP}},
    "PUT /profile": {"json": {"categories": DEFAULT_CATEGORIES}},
    "PUT /saved/{story_id}": {"query_string": {"changedAt": TIMESTAMP}},
}


@pytest.fixture
def expired_token_client(app, editor_account):
    issued_at = get_past_time(hours=13)
    return create_client(app, issue_editor_token(editor_account, TOKEN_KEY, issued_at))


@pytest.fixture
def forged_token_client(app, editor_account):
    other_key = load_token_key(SecretStr(secrets.token_hex()))
    return create_client(app, issue_editor_token(editor_account, other_key, datetime.now(UTC)))


@pytest.fixture
def disabled_editor_client(db_session, editor_account, editor_client):
    editor_account.active = False
    db_session.commit()
    return editor_client


@pytest.fixture
def deleted_reader_client(reader_client):
    reader_client.delete("/profile")
    return reader_client


def request_route(client, route):
    method, path_template = route.split()
    path = re.sub(r"\{\w+\}", str(uuid4()), path_template)
    return client.open(path, method=method, **REQUIRED_INPUT_BY_ROUTE.get(route, {}))


def test_route_lists_cover_every_operation(app):
    routes = [
        f"{method.upper()} {path}"
        for path, operations in app.spec["paths"].items()
        for method in operations
    ]

    assert sorted(routes) == sorted(PUBLIC_ROUTES + EDITOR_ROUTES + READER_ROUTES)


@pytest.mark.parametrize("route", EDITOR_ROUTES)
@pytest.mark.parametrize(
    ("client_fixture", "expected_error"),
    [
        ("client", (401, "unauthorized")),
        ("expired_token_client", (401, "unauthorized")),
        ("forged_token_client", (401, "unauthorized")),
        ("reader_client", (403, "forbidden")),
        ("disabled_editor_client", (403, "forbidden")),
    ],
)
def test_editor_route_requires_active_editor(request, route, client_fixture, expected_error):
    response = request_route(request.getfixturevalue(client_fixture), route)

    assert get_error(response) == expected_error


@pytest.mark.parametrize("route", [route for route in EDITOR_ROUTES if not route.startswith("GET")])
def test_editor_write_refuses_reader_token_of_editor_profile(app, editor_account, route):
    client = create_client(app, issue_reader_token(editor_account.profile_id, TOKEN_KEY))

    assert get_error(request_route(client, route)) == (403, "forbidden")


@pytest.mark.parametrize("route", READER_ROUTES)
def test_reader_route_requires_token(client, route):
    assert get_error(request_route(client, route)) == (401, "unauthorized")


@pytest.mark.parametrize("route", READER_ROUTES)
def test_reader_route_refuses_deleted_profile(deleted_reader_client, route):
    assert get_error(request_route(deleted_reader_client, route)) == (401, "unauthorized")


@pytest.mark.parametrize("route", READER_ROUTES)
def test_reader_route_refuses_disabled_editor(disabled_editor_client, route):
    assert get_error(request_route(disabled_editor_client, route)) == (403, "forbidden")


def test_refusal_of_deleted_profile_names_authentication_scheme(deleted_reader_client):
    assert deleted_reader_client.delete("/profile").www_authenticate.type == "bearer"


def test_editor_token_without_account_is_unauthorized(db_session, editor_account, editor_client):
    db_session.delete(editor_account)
    db_session.commit()

    assert get_error(editor_client.get("/editor/sources")) == (401, "unauthorized")


def test_head_request_is_authenticated_as_read(reader_client):
    assert reader_client.head("/feed").status_code == 200
