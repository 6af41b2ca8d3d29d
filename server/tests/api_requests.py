"""Requests and response readers that several test files use."""

from datetime import UTC, datetime
from uuid import uuid4

DEFAULT_CATEGORIES = ["agenda", "politics", "economy"]


def create_client(app, token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def sign_in_reader(app):
    return create_client(app, app.test_client().post("/session/anonymous").json["token"])


def put_profile(client, **fields):
    return client.put("/profile", json={"categories": DEFAULT_CATEGORIES} | fields)


def get_profile_id(client):
    return client.get("/profile").json["id"]


def get_story(client, story):
    return client.get(f"/stories/{story.id}").json


def get_article_ids(client, story):
    return [article["id"] for article in get_story(client, story)["articles"]]


def save_story(client, story, changed_at="2026-03-01T10:00:00Z"):
    return client.put(f"/saved/{story.id}", query_string={"changedAt": changed_at})


def unsave_story(client, story, changed_at):
    return client.delete(f"/saved/{story.id}", query_string={"changedAt": changed_at})


def post_view(client, story, *, article_id=None, viewed_at=None, view_id=None):
    body = {
        "id": view_id or uuid4(),
        "storyId": story.id,
        "articleId": article_id,
        "viewedAt": viewed_at or datetime.now(UTC),
    }
    return client.post("/views", json=body)


def merge_story(client, story, target):
    return client.post(f"/stories/{story.id}/merge", json={"targetStoryId": target.id})


def mark_important(client, story):
    return client.post(f"/stories/{story.id}/important")


def put_source(client, source, **fields):
    body = {"name": source.name, "domain": source.domain, "leaning": source.leaning} | fields
    return client.put(f"/sources/{source.id}", json=body)


def list_values(client, path, key):
    """Return `key` of each item of the list at `path`."""
    return [item[key] for item in client.get(path).json["items"]]


def list_story_ids(client, path):
    """Return the story ids of a list of cards, or of Saved or Recent, which nest their cards."""
    return [item.get("story", item)["id"] for item in client.get(path).json["items"]]


def format_ids(*rows):
    return [str(row.id) for row in rows]


def get_error(response):
    return response.status_code, response.json["code"]


def get_bucket_counts(body):
    return body["leftCount"], body["centreCount"], body["rightCount"]
