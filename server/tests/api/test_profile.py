from uuid import UUID

import pytest

from tests.api_requests import get_error, get_profile_id, post_view, put_profile, save_story
from tests.concurrency import map_concurrently, run_during_transaction
from tests.factories import create_story
from tests.queries import find_tables_containing
from yelpaze.services.profiles import delete_profile


def get_device_id(client):
    return client.get("/profile").json["pushDeviceId"]


def test_new_profile_is_anonymous_reader_without_notifications(reader_client):
    assert reader_client.get("/profile").json == {
        "id": get_profile_id(reader_client),
        "anonymous": True,
        "role": "reader",
        "categories": [],
        "tags": [],
        "theme": "system",
        "notifyImportant": False,
        "quietStart": None,
        "quietEnd": None,
        "timeZone": "Europe/Istanbul",
        "analyticsOptOut": False,
        "pushDeviceId": None,
    }


def test_update_stores_and_returns_every_setting(reader_client):
    fields = {
        "categories": ["sports", "science", "world"],
        "theme": "dark",
        "notifyImportant": True,
        "quietStart": "22:30",
        "quietEnd": "07:00",
        "timeZone": "Europe/Berlin",
        "analyticsOptOut": True,
        "pushDeviceId": "android:abc:DEF_1-2",
    }

    response = put_profile(reader_client, **fields)

    assert {name: response.json[name] for name in fields} == fields
    assert reader_client.get("/profile").json == response.json


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"categories": ["sports", "world"]}, "categories"),
        ({"categories": ["sports", "world", "world"]}, "categories"),
        ({"categories": ["sports", "world", "weather"]}, "categories.2"),
        ({"role": "editor"}, "role"),
        ({"theme": "sepia"}, "theme"),
        ({"timeZone": "Europe/Atlantis"}, "timeZone"),
        ({"quietStart": "22:00"}, "_schema"),
        ({"quietStart": "24:30", "quietEnd": "07:00"}, "quietStart"),
        ({"quietStart": "22:00+03:00", "quietEnd": "07:00"}, "quietStart"),
        ({"pushDeviceId": ""}, "pushDeviceId"),
        ({"pushDeviceId": "a" * 1025}, "pushDeviceId"),
    ],
)
def test_invalid_setting_is_reported_by_field(reader_client, fields, expected_field):
    response = put_profile(reader_client, **fields)

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json["details"]) == [expected_field]


def test_device_id_moves_to_latest_profile(create_reader_client):
    clients = [create_reader_client(), create_reader_client()]

    for client in clients:
        put_profile(client, pushDeviceId="ios:a")

    assert [get_device_id(client) for client in clients] == [None, "ios:a"]


def test_concurrent_claims_leave_device_id_on_one_profile(create_reader_client):
    clients = [create_reader_client() for _ in range(4)]

    responses = map_concurrently(lambda client: put_profile(client, pushDeviceId="ios:a"), clients)

    assert [response.status_code for response in responses] == [200] * 4
    assert [get_device_id(client) for client in clients].count("ios:a") == 1


def test_reset_leaves_no_row_of_profile(db_session, reader_client):
    story = create_story(db_session)
    profile_id = get_profile_id(reader_client)
    save_story(reader_client, story)
    post_view(reader_client, story)
    tables_before_reset = find_tables_containing(db_session, profile_id)

    reader_client.delete("/profile")

    assert tables_before_reset == {"profiles", "saved_stories", "view_events"}
    assert find_tables_containing(db_session, profile_id) == set()


def test_reset_keeps_other_profiles(reader_client, create_reader_client):
    create_reader_client().delete("/profile")

    assert reader_client.get("/profile").status_code == 200


def test_token_of_deleted_profile_is_unauthorized(reader_client):
    assert reader_client.delete("/profile").status_code == 204
    assert get_error(reader_client.get("/feed")) == (401, "unauthorized")


def test_deleted_profile_cannot_take_device_id(reader_client, create_reader_client):
    put_profile(reader_client, pushDeviceId="ios:a")
    deleted_client = create_reader_client()
    deleted_client.delete("/profile")

    put_profile(deleted_client, pushDeviceId="ios:a")

    assert get_device_id(reader_client) == "ios:a"


@pytest.mark.parametrize("send_write", [save_story, post_view])
def test_write_during_reset_is_unauthorized(db_session, reader_client, send_write):
    story = create_story(db_session)
    delete_profile(db_session, UUID(get_profile_id(reader_client)))

    response = run_during_transaction(db_session, lambda: send_write(reader_client, story))

    assert get_error(response) == (401, "unauthorized")


def test_editor_profile_cannot_be_deleted(editor_client):
    assert get_error(editor_client.delete("/profile")) == (403, "forbidden")
