"""A push gateway that records sends in memory, and the route from which the app reads them."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from flask import Blueprint, request


@dataclass(frozen=True, slots=True)
class RecordedPush:
    device_id: str
    title: str
    story_id: UUID
    id: UUID = field(default_factory=uuid4)


class FakePushGateway:
    def __init__(self) -> None:
        self.pushes: list[RecordedPush] = []

    def send(self, device_id: str, title: str, story_id: UUID, *, expires_at: datetime) -> None:
        self.pushes.append(RecordedPush(device_id, title, story_id))


def create_pushes_blueprint(push_gateway: FakePushGateway) -> Blueprint:
    blueprint = Blueprint("dev_pushes", __name__)

    @blueprint.get("/dev/pushes")
    def list_pushes() -> dict[str, list[dict[str, str]]]:
        """List the pushes to `deviceId`, or to every device without it, oldest first."""
        device_id = request.args.get("deviceId")
        pushes = [push for push in push_gateway.pushes if device_id in (None, push.device_id)]
        return {"items": [_serialize_push(push) for push in pushes]}

    return blueprint


def _serialize_push(push: RecordedPush) -> dict[str, str]:
    return {
        "id": str(push.id),
        "deviceId": push.device_id,
        "title": push.title,
        "storyId": str(push.story_id),
    }
