from base64 import urlsafe_b64encode
from datetime import UTC, datetime

import jwt
import pytest

from tests.api_requests import create_client, get_error
from tests.factories import EDITOR_PASSWORD, EDITOR_USERNAME, TOKEN_KEY, get_past_time
from yelpaze.services.editors import disable_editor
from yelpaze.services.tokens import issue_editor_token, issue_reader_token


def sign_in_editor(client, username=EDITOR_USERNAME, password=EDITOR_PASSWORD):
    return client.post("/session/editor", json={"username": username, "password": password})


def decode_token(response):
    return jwt.decode(response.json["token"], TOKEN_KEY, algorithms=["HS256"])


def test_reader_token_carries_profile_id_and_role_and_no_expiry(client):
    response = client.post("/session/anonymous")

    assert response.status_code == 201
    assert decode_token(response) == {"sub": response.json["profileId"], "role": "reader"}


def test_each_anonymous_session_has_its_own_profile(client):
    profile_ids = {client.post("/session/anonymous").json["profileId"] for _ in range(2)}

    assert len(profile_ids) == 2


def test_editor_token_carries_editor_role(client, editor_account):
    assert decode_token(sign_in_editor(client))["role"] == "editor"


def test_editor_sign_in_opens_console(app, client, editor_account):
    editor_client = create_client(app, sign_in_editor(client).json["token"])

    assert editor_client.get("/editor/sources").status_code == 200


@pytest.mark.parametrize("username", ["Editor", "EDİTOR", "EDITOR", " editor "])
def test_username_ignores_case_and_surrounding_spaces(client, editor_account, username):
    assert sign_in_editor(client, username).status_code == 201


@pytest.mark.parametrize("credentials", [{"password": "incorrect"}, {"username": "unknown"}])
def test_incorrect_credentials_are_refused(client, editor_account, credentials):
    assert get_error(sign_in_editor(client, **credentials)) == (401, "invalid_credentials")


def test_disabled_editor_cannot_sign_in(client, db_session, editor_account):
    disable_editor(db_session, EDITOR_USERNAME)
    db_session.commit()

    assert get_error(sign_in_editor(client)) == (401, "invalid_credentials")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(715, 200), (720, 401)])
def test_editor_token_lasts_12_hours(app, editor_account, age_minutes, expected_status):
    token = issue_editor_token(editor_account, TOKEN_KEY, get_past_time(minutes=age_minutes))

    assert create_client(app, token).get("/editor/sources").status_code == expected_status


def test_reader_token_for_editor_profile_is_refused(app, editor_account):
    token = issue_reader_token(editor_account.profile_id, TOKEN_KEY)

    assert create_client(app, token).get("/editor/sources").status_code == 401


def test_token_without_signature_is_refused(app, editor_account):
    payload = issue_editor_token(editor_account, TOKEN_KEY, datetime.now(UTC)).split(".")[1]
    header = urlsafe_b64encode(b'{"alg": "none"}').decode()

    assert create_client(app, f"{header}.{payload}.").get("/editor/sources").status_code == 401


@pytest.mark.parametrize(
    "authorization",
    ["", "Bearer", "Bearer ", "Bearer a.b.c", "Bearer a=b", "Bearer ü", "Basic YTpi"],
)
def test_malformed_authorization_header_is_unauthorized(client, authorization):
    response = client.get("/profile", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")
