from datetime import UTC, datetime
from unittest.mock import ANY
from uuid import UUID

import pytest
from flask import Flask

from fake_push_gateway import create_pushes_blueprint

STORY_ID = "6f1c1f0e-3b0a-4a57-9d0c-0a1b2c3d4e5f"


@pytest.fixture
def pushes_client(push_gateway):
    app = Flask(__name__)
    app.register_blueprint(create_pushes_blueprint(push_gateway))
    return app.test_client()


def send_push(push_gateway, device_id, title):
    push_gateway.send(device_id, title, UUID(STORY_ID), expires_at=datetime.now(UTC))


def test_pushes_to_a_device_are_listed_oldest_first(push_gateway, pushes_client):
    send_push(push_gateway, "android:a", "Birinci")
    send_push(push_gateway, "android:b", "Başka cihaz")
    send_push(push_gateway, "android:a", "İkinci")

    assert pushes_client.get("/dev/pushes?deviceId=android:a").json["items"] == [
        {"id": ANY, "deviceId": "android:a", "title": "Birinci", "storyId": STORY_ID},
        {"id": ANY, "deviceId": "android:a", "title": "İkinci", "storyId": STORY_ID},
    ]


def test_identical_pushes_have_different_ids(push_gateway, pushes_client):
    send_push(push_gateway, "android:a", "Aynı başlık")
    send_push(push_gateway, "android:a", "Aynı başlık")

    first_push, second_push = pushes_client.get("/dev/pushes?deviceId=android:a").json["items"]
    assert UUID(first_push["id"]) != UUID(second_push["id"])
