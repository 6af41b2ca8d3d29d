"""The push gateway interface, and its implementation on a gorush relay."""

from datetime import UTC, datetime
from typing import Protocol
from uuid import UUID

import urllib3
from pydantic import BaseModel, ValidationError

from yelpaze.config import Settings

MAX_CONCURRENT_SEND_COUNT = 32
RELAY_TIMEOUT_SECONDS = 10
APP_NAME = "Yelpaze"
ANDROID_CHANNEL_ID = "important"
IOS_PLATFORM = 1
ANDROID_PLATFORM = 2
# BadDeviceToken is left out: a relay set to the wrong APNs environment gives it for valid tokens.
UNREGISTERED_ERRORS = ("Unregistered", "NotRegistered", "Requested entity was not found")


class PushError(Exception):
    """The push was not delivered. The message never holds the device id."""


class UnregisteredDeviceError(PushError):
    """The device id can never receive a push."""


class PushGateway(Protocol):
    def send(self, device_id: str, title: str, story_id: UUID, *, expires_at: datetime) -> None:
        """Deliver one push or raise PushError. Called from several threads at once."""


class RelayFailure(BaseModel):
    error: str


class RelayResponse(BaseModel):
    counts: int
    logs: list[RelayFailure] | None = None


class RelayPushGateway:
    def __init__(self, relay_url: str, ios_bundle_id: str) -> None:
        self._push_url = f"{relay_url.rstrip('/')}/api/push"
        self._ios_bundle_id = ios_bundle_id
        self._pool = urllib3.PoolManager(
            maxsize=MAX_CONCURRENT_SEND_COUNT, timeout=RELAY_TIMEOUT_SECONDS, retries=False
        )

    def send(self, device_id: str, title: str, story_id: UUID, *, expires_at: datetime) -> None:
        platform, _, token = device_id.partition(":")
        if platform not in ("ios", "android") or not token:
            raise UnregisteredDeviceError("device_id is neither ios:<token> nor android:<token>")
        response = self._post_notification(
            {
                "notif_id": str(story_id),
                "tokens": [token],
                "title": APP_NAME,
                "message": title,
                "data": {"body": {"storyId": str(story_id)}},
                **self._build_platform_fields(platform, story_id, expires_at),
            }
        )
        # The relay answers 200 whatever became of the push.
        if response.logs:
            reason = response.logs[0].error
            if any(error in reason for error in UNREGISTERED_ERRORS):
                raise UnregisteredDeviceError("The device is unregistered")
            raise PushError(f"The relay reported: {reason.replace(token, '<token>')}")
        if response.counts == 0:
            raise PushError(f"The relay has platform {platform} disabled")

    def _build_platform_fields(
        self, platform: str, story_id: UUID, expires_at: datetime
    ) -> dict[str, object]:
        """`collapse_id` and `tag` make a phone show a push once even if it is sent twice."""
        if platform == "ios":
            return {
                "platform": IOS_PLATFORM,
                "topic": self._ios_bundle_id,
                "collapse_id": str(story_id),
                "expiration": int(expires_at.timestamp()),
            }
        ttl_seconds = max(0, int((expires_at - datetime.now(UTC)).total_seconds()))
        return {
            "platform": ANDROID_PLATFORM,
            "android": {
                "ttl": f"{ttl_seconds}s",
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": str(story_id)},
            },
        }

    def _post_notification(self, notification: dict[str, object]) -> RelayResponse:
        try:
            response = self._pool.request(
                "POST", self._push_url, json={"notifications": [notification]}
            )
            if response.status != 200:
                raise PushError(f"The relay answered with status {response.status}")
            return RelayResponse.model_validate_json(response.data)
        except (urllib3.exceptions.HTTPError, ValidationError) as error:
            raise PushError(f"The relay request failed with {type(error).__name__}") from error


def create_push_gateway(settings: Settings) -> PushGateway | None:
    """Return None when PUSH_RELAY_URL is not set."""
    if settings.push_relay_url is None:
        return None
    return RelayPushGateway(str(settings.push_relay_url), settings.ios_bundle_id)
