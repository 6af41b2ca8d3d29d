import json
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler
from uuid import UUID

import pytest

from tests.local_http_server import LocalHttpServer
from yelpaze import push
from yelpaze.push import PushError, RelayPushGateway, UnregisteredDeviceError, create_push_gateway

STORY_ID = "00000000-0000-4000-8000-000000000001"
EXPIRES_AT = datetime(2026, 3, 1, tzinfo=UTC)
COMMON_FIELDS = {
    "notif_id": STORY_ID,
    "title": "Yelpaze",
    "message": "Yeni kütüphane açıldı",
    "data": {"body": {"storyId": STORY_ID}},
}


class RelayRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.notifications.extend(body["notifications"])
        self.server.responders_by_path[self.path](self)


class LocalRelay(LocalHttpServer):
    def __init__(self):
        super().__init__()
        self.RequestHandlerClass = RelayRequestHandler
        self.notifications = []
        self.url = self.set_result().removesuffix("api/push")

    def set_result(self, *, counts=1, error=None):
        """Answer as gorush does: 200 and "ok", with any failure only in `logs`."""
        logs = [{"type": "failed-push", "notif_id": STORY_ID, "error": error}] if error else []
        body = {"success": "ok", "counts": counts, "logs": logs}
        return self.add_response("/api/push", json.dumps(body).encode())


@pytest.fixture
def relay():
    with LocalRelay() as relay:
        yield relay


def send_push(relay_url, device_id="ios:device-token", expires_at=EXPIRES_AT):
    gateway = RelayPushGateway(relay_url, "app.yelpaze")
    gateway.send(device_id, "Yeni kütüphane açıldı", UUID(STORY_ID), expires_at=expires_at)


def get_retryable_failure(relay_url):
    """Send a push that must fail without unregistering the device, and return the message."""
    with pytest.raises(PushError) as error_info:
        send_push(relay_url)
    assert error_info.type is PushError
    return str(error_info.value)


def test_ios_push_has_topic_collapse_id_and_expiration(relay):
    send_push(relay.url, "ios:abc")

    assert relay.notifications == [
        {
            **COMMON_FIELDS,
            "platform": 1,
            "tokens": ["abc"],
            "topic": "app.yelpaze",
            "collapse_id": STORY_ID,
            "expiration": 1_772_323_200,
        }
    ]


def test_android_push_has_channel_and_tag_but_no_topic(relay):
    send_push(relay.url, "android:abc:def")

    assert relay.notifications == [
        {
            **COMMON_FIELDS,
            "platform": 2,
            "tokens": ["abc:def"],
            "android": {"ttl": "0s", "notification": {"channel_id": "important", "tag": STORY_ID}},
        }
    ]


def test_android_ttl_ends_at_expiry(relay):
    send_push(relay.url, "android:abc", datetime.now(UTC) + timedelta(hours=1))

    assert 3000 < int(relay.notifications[0]["android"]["ttl"].removesuffix("s")) <= 3600


@pytest.mark.parametrize(
    "error", ["Unregistered", "NotRegistered", "Requested entity was not found."]
)
def test_unregistered_failure_inside_200_is_reported(relay, error):
    relay.set_result(error=error)

    with pytest.raises(UnregisteredDeviceError):
        send_push(relay.url)


def test_bad_device_token_inside_200_is_retryable(relay):
    relay.set_result(error="BadDeviceToken")

    assert get_retryable_failure(relay.url) == "The relay reported: BadDeviceToken"


def test_failure_message_holds_no_device_token(relay):
    relay.set_result(error="Post /3/device/device-token: timeout")

    assert "device-token" not in get_retryable_failure(relay.url)


def test_disabled_platform_is_reported(relay):
    relay.set_result(counts=0)

    assert get_retryable_failure(relay.url) == "The relay has platform ios disabled"


def test_error_status_fails_after_one_request(relay):
    relay.add_response("/api/push", status=503)

    assert get_retryable_failure(relay.url) == "The relay answered with status 503"
    assert len(relay.notifications) == 1


def test_response_that_is_not_json_is_retryable(relay):
    relay.add_response("/api/push", b"<html></html>")

    assert "ValidationError" in get_retryable_failure(relay.url)


def test_unresponsive_relay_is_retryable(relay, monkeypatch):
    monkeypatch.setattr(push, "RELAY_TIMEOUT_SECONDS", 0.1)
    relay.add_unresponsive_path("/api/push")

    assert "TimeoutError" in get_retryable_failure(relay.url)


def test_unreachable_relay_is_retryable(closed_port):
    assert "NewConnectionError" in get_retryable_failure(f"http://127.0.0.1:{closed_port}")


@pytest.mark.parametrize("device_id", ["web:abc", "abc", "ios:", "android"])
def test_malformed_device_id_is_unregistered(relay, device_id):
    with pytest.raises(UnregisteredDeviceError):
        send_push(relay.url, device_id)

    assert relay.notifications == []


def test_gateway_uses_relay_url_and_bundle_id_of_settings(settings, relay):
    settings.push_relay_url, settings.ios_bundle_id = relay.url, "com.example.news"

    create_push_gateway(settings).send("ios:abc", "Başlık", UUID(STORY_ID), expires_at=EXPIRES_AT)

    assert relay.notifications[0]["topic"] == "com.example.news"


def test_no_gateway_without_relay_url(settings):
    settings.push_relay_url = None

    assert create_push_gateway(settings) is None
