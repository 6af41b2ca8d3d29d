import pytest

from tests.api_requests import get_error, put_profile, put_source
from tests.factories import create_source, create_story

MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"username": ',
    "array": b"[]",
    "null": b"null",
    "deep_arrays": b"[" * 30_000,
    "deep_objects": b'{"a":' * 10_000 + b"1" + b"}" * 10_000,
    "invalid_utf_8": b'{"username": "\xff", "password": "a"}',
    "nul_character": rb'{"username": "a\u0000b", "password": "a"}',
    "lone_surrogate": rb'{"username": "a", "password": "\ud800"}',
    "not_a_number": b'{"username": NaN, "password": "a"}',
    "long_integer": b'{"username": ' + b"9" * 10_000 + b"}",
}


@pytest.mark.parametrize("body_name", MALFORMED_BODIES)
def test_malformed_body_is_invalid_input(client, body_name):
    body = MALFORMED_BODIES[body_name]

    response = client.post("/session/editor", data=body, content_type="application/json")

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    "route",
    [
        "GET /tags?prefix=a%00b",
        "GET /feed?cursor=%00",
        "GET /editor/stories?search=a%00b",
        "GET /categories/a%00b/feed",
        "POST /tags/a%00b/follow",
        "POST /tags/%ED%A0%80/follow",
    ],
)
def test_unstorable_character_in_url_is_invalid_input(editor_client, route):
    method, path = route.split()

    assert get_error(editor_client.open(path, method=method)) == (422, "invalid_input")


def test_query_string_that_is_not_utf_8_is_invalid_input(reader_client):
    response = reader_client.get("/tags", environ_overrides={"QUERY_STRING": "prefix=\xfe\xff"})

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("field", ["name", "domain", "leaningNote"])
def test_nul_character_in_source_is_invalid_input(db_session, editor_client, field):
    response = put_source(editor_client, create_source(db_session), **{field: "a\0b.example"})

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("field", ["timeZone", "pushDeviceId"])
def test_nul_character_in_profile_is_invalid_input(reader_client, field):
    assert get_error(put_profile(reader_client, **{field: "a\0b"})) == (422, "invalid_input")


def test_nul_character_in_headline_is_invalid_input(db_session, editor_client):
    story = create_story(db_session)

    response = editor_client.patch(f"/stories/{story.id}", json={"headline": "a\0b"})

    assert get_error(response) == (422, "invalid_input")


def test_markup_and_placeholders_stay_text(db_session, editor_client):
    name = "<b>O'Hara</b> %(name)s {0} :id \\ 📰"

    assert put_source(editor_client, create_source(db_session), name=name).json["name"] == name


def test_unknown_path_has_error_body(client):
    assert client.get("/unknown").json == {
        "code": "not_found",
        "message": "The path does not exist",
        "details": {},
    }


def test_unsupported_method_names_allowed_methods(client):
    response = client.delete("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.allow
