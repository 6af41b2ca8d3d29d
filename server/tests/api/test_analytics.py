from uuid import uuid4

import pytest

from tests.api_requests import get_error, get_profile_id
from tests.queries import find_tables_containing

EVENT = {"installId": str(uuid4()), "name": "story_opened"}


def test_event_is_stored_without_token(db_session, client):
    assert client.post("/analytics", json=EVENT).status_code == 204
    assert find_tables_containing(db_session, EVENT["installId"]) == {"analytics_counts"}


def test_event_sent_with_token_is_not_linked_to_profile(db_session, reader_client):
    assert reader_client.post("/analytics", json=EVENT).status_code == 204
    assert find_tables_containing(db_session, get_profile_id(reader_client)) == {"profiles"}


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "free text"},
        {"installId": "free text"},
        {"storyId": uuid4()},
        {"profileId": uuid4()},
    ],
)
def test_event_takes_only_install_id_and_listed_name(client, fields):
    assert get_error(client.post("/analytics", json=EVENT | fields)) == (422, "invalid_input")
