import json
from uuid import uuid4

import pytest
from sqlalchemy import update

from tests.api_requests import DEFAULT_CATEGORIES, get_error
from tests.concurrency import map_concurrently
from tests.factories import EDITOR_PASSWORD, EDITOR_USERNAME, create_tag
from tests.queries import count_rows, find_tables_containing
from yelpaze.app import create_app
from yelpaze.models import Profile, RateLimitCounter

CLIENT_ADDRESS = "192.0.2.1"
OTHER_ADDRESS = "192.0.2.2"


def post_session(client, address=CLIENT_ADDRESS, headers=None):
    return client.post("/session/anonymous", headers=headers, environ_base={"REMOTE_ADDR": address})


def post_analytics(client, address=CLIENT_ADDRESS):
    body = {"installId": uuid4(), "name": "app_opened"}
    return client.post("/analytics", json=body, environ_base={"REMOTE_ADDR": address})


def post_sign_in(client, password="incorrect", username=EDITOR_USERNAME, address=CLIENT_ADDRESS):
    body = {"username": username, "password": password}
    return client.post("/session/editor", json=body, environ_base={"REMOTE_ADDR": address})


def set_request_counts(db_session, request_count):
    db_session.execute(update(RateLimitCounter).values(request_count=request_count))
    db_session.commit()


def put_padded_profile(client, byte_count):
    body = json.dumps({"categories": DEFAULT_CATEGORIES}).ljust(byte_count)
    return client.put("/profile", data=body, content_type="application/json")


def test_body_of_64_kb_is_accepted(reader_client):
    assert put_padded_profile(reader_client, 65_536).status_code == 200


def test_body_over_64_kb_is_refused(reader_client):
    response = put_padded_profile(reader_client, 65_537)

    assert get_error(response) == (413, "body_too_large")
    assert response.json["message"] == "The request body exceeds 64 KB"


def test_page_size_is_at_most_50(reader_client):
    accepted, refused = (reader_client.get(f"/feed?limit={limit}") for limit in (50, 51))

    assert (accepted.status_code, refused.status_code) == (200, 422)
    assert "50" in refused.json["details"]["limit"][0]


def test_101st_followed_tag_is_refused(db_session, reader_client):
    db_session.execute(update(Profile).values(tags=[f"tag-{index}" for index in range(99)]))
    tags = [create_tag(db_session, "van"), create_tag(db_session, "kars")]

    accepted, refused = (reader_client.post(f"/tags/{tag.slug}/follow") for tag in tags)

    assert accepted.status_code == 204
    assert get_error(refused) == (409, "tag_limit_reached")
    assert refused.json["message"] == "A profile follows at most 100 tags"


@pytest.mark.parametrize(
    ("send_request", "expected_message"),
    [
        (post_session, "At most 600 new sessions in 3600 seconds"),
        (post_analytics, "At most 600 analytics calls in 60 seconds"),
    ],
)
def test_601st_request_is_refused(db_session, client, send_request, expected_message):
    send_request(client)
    set_request_counts(db_session, 599)

    accepted, refused = send_request(client), send_request(client)

    assert accepted.status_code < 300
    assert get_error(refused) == (429, "rate_limited")
    assert refused.json["message"] == expected_message
    assert int(refused.headers["Retry-After"]) > 0


@pytest.mark.parametrize("send_request", [post_session, post_analytics])
def test_rate_limit_is_per_client_address(db_session, client, send_request):
    send_request(client)
    set_request_counts(db_session, 600)

    assert send_request(client, OTHER_ADDRESS).status_code < 300


def test_analytics_calls_do_not_count_towards_session_limit(db_session, client):
    post_analytics(client)
    set_request_counts(db_session, 600)

    assert post_session(client).status_code == 201


def test_counter_holds_no_client_address(db_session, client):
    post_session(client)

    assert count_rows(db_session, RateLimitCounter) == 1
    assert find_tables_containing(db_session, CLIENT_ADDRESS.encode().hex()) == set()


def test_correct_password_is_refused_after_10_failures(client, editor_account):
    statuses = [post_sign_in(client).status_code for _ in range(10)]

    response = post_sign_in(client, EDITOR_PASSWORD)

    assert (statuses, response.status_code) == ([401] * 10, 429)
    assert response.json["message"] == "At most 10 failed sign-ins in 900 seconds"


def test_successful_sign_ins_are_not_limited(client, editor_account):
    assert {post_sign_in(client, EDITOR_PASSWORD).status_code for _ in range(11)} == {201}


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [
        ({"address": OTHER_ADDRESS}, 401),
        ({"username": "other"}, 401),
        ({"username": "EDITOR"}, 429),
    ],
)
def test_sign_in_limit_is_per_address_and_normalized_username(
    db_session, client, editor_account, changes, expected_status
):
    post_sign_in(client)
    set_request_counts(db_session, 10)

    assert post_sign_in(client, **changes).status_code == expected_status


def test_concurrent_sign_ins_do_not_exceed_limit(db_session, client, editor_account):
    post_sign_in(client)
    set_request_counts(db_session, 9)

    responses = map_concurrently(post_sign_in, [client] * 4)

    assert sorted(response.status_code for response in responses) == [401, 429, 429, 429]


@pytest.mark.parametrize(
    ("trusted_proxy_count", "forwarded_for", "expected_status"),
    [
        (0, "192.0.2.30, 192.0.2.40", 429),
        (1, "192.0.2.30, 192.0.2.20", 429),
        (1, "192.0.2.10, 192.0.2.40", 201),
        (2, "192.0.2.10, 192.0.2.40", 429),
        (2, "192.0.2.30, 192.0.2.20", 201),
    ],
)
def test_only_trusted_proxies_name_client_address(
    db_session, settings, engine, trusted_proxy_count, forwarded_for, expected_status
):
    settings.trusted_proxy_count = trusted_proxy_count
    client = create_app(settings, None, engine).test_client()
    post_session(client, headers={"X-Forwarded-For": "192.0.2.10, 192.0.2.20"})
    set_request_counts(db_session, 600)

    response = post_session(client, headers={"X-Forwarded-For": forwarded_for})

    assert response.status_code == expected_status
