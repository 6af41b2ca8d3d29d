from datetime import UTC, datetime

import pytest

from tests.api_requests import create_client, mark_important, merge_story, put_profile
from tests.factories import (
    TOKEN_KEY,
    create_profile,
    create_story,
    create_subscriber,
    get_past_time,
)
from tests.push_jobs import run_delivery_jobs
from tests.queries import count_rows, list_job_names
from yelpaze.app import create_app
from yelpaze.models import Notification
from yelpaze.services.tokens import issue_editor_token


@pytest.fixture
def client_without_gateway(settings, engine, editor_account):
    token = issue_editor_token(editor_account, TOKEN_KEY, datetime.now(UTC))
    return create_client(create_app(settings, None, engine), token)


def get_preview(client, story):
    return client.get(f"/editor/stories/{story.id}/notification-preview").json


def subscribe_within_quiet_hours(client, device_id):
    response = put_profile(
        client,
        notifyImportant=True,
        pushDeviceId=device_id,
        quietStart=f"{get_past_time(hours=1):%H:%M}",
        quietEnd=f"{get_past_time(hours=-1):%H:%M}",
        timeZone="UTC",
    )
    assert response.status_code == 200


def test_marking_pushes_story_to_subscribed_device(
    db_session, session_factory, push_gateway, reader_client, editor_client
):
    story = create_story(db_session, title="Yeni kütüphane açıldı")
    put_profile(reader_client, notifyImportant=True, pushDeviceId="ios:a")

    mark_important(editor_client, story)
    run_delivery_jobs(session_factory, push_gateway)

    [push] = push_gateway.pushes
    assert (push.device_id, push.story_id) == ("ios:a", story.id)
    assert push.title == "Yeni kütüphane açıldı"


def test_marking_pushes_nothing_during_quiet_hours(
    db_session, session_factory, push_gateway, reader_client, editor_client
):
    subscribe_within_quiet_hours(reader_client, "ios:quiet")
    create_subscriber(db_session, "ios:a")

    mark_important(editor_client, create_story(db_session))
    run_delivery_jobs(session_factory, push_gateway)

    assert [push.device_id for push in push_gateway.pushes] == ["ios:a"]
    assert list_job_names(db_session) == []


def test_marking_only_queues_push(db_session, push_gateway, editor_client):
    create_subscriber(db_session, "ios:a")

    mark_important(editor_client, create_story(db_session))

    assert push_gateway.pushes == []
    assert list_job_names(db_session) == ["deliver_notification"]


def test_marking_adds_10_to_radar_score(db_session, editor_client):
    story = create_story(db_session, leanings=(-1, 1), published_at=datetime.now(UTC))

    body = mark_important(editor_client, story).json

    assert body["important"] is True
    assert body["radarScore"] == pytest.approx(16, abs=0.05)


def test_marking_twice_creates_one_notification(db_session, editor_client):
    story = create_story(db_session)

    statuses = [mark_important(editor_client, story).status_code for _ in range(2)]

    assert statuses == [200, 200]
    assert list_job_names(db_session) == ["deliver_notification"]


def test_story_has_one_notification_across_merges(db_session, editor_client):
    first, second, third = (create_story(db_session) for _ in range(3))
    mark_important(editor_client, first)
    merge_story(editor_client, first, second)
    merge_story(editor_client, second, third)

    mark_important(editor_client, third)

    assert count_rows(db_session, Notification) == 1
    assert get_preview(editor_client, third)["isAlreadySent"] is True


def test_preview_counts_only_reachable_devices(db_session, reader_client, editor_client):
    story = create_story(db_session, title="Yeni kütüphane açıldı")
    create_subscriber(db_session, "ios:a")
    create_subscriber(db_session, "android:b")
    create_subscriber(db_session, None)
    create_profile(db_session, notify_important=False, push_device_id="ios:unsubscribed")
    subscribe_within_quiet_hours(reader_client, "ios:quiet")

    assert get_preview(editor_client, story) == {
        "title": "Yeni kütüphane açıldı",
        "audienceSize": 2,
        "isAlreadySent": False,
        "isPushConfigured": True,
    }


def test_preview_excludes_device_at_daily_cap(
    db_session, session_factory, push_gateway, editor_client
):
    create_subscriber(db_session, "ios:a")
    for _ in range(3):
        mark_important(editor_client, create_story(db_session))
    run_delivery_jobs(session_factory, push_gateway)

    assert get_preview(editor_client, create_story(db_session))["audienceSize"] == 0


def test_preview_reports_missing_gateway(db_session, client_without_gateway):
    preview = get_preview(client_without_gateway, create_story(db_session))

    assert preview["isPushConfigured"] is False


def test_marking_without_gateway_records_no_notification(db_session, client_without_gateway):
    response = mark_important(client_without_gateway, create_story(db_session))

    assert response.json["important"] is True
    assert (count_rows(db_session, Notification), list_job_names(db_session)) == (0, [])
