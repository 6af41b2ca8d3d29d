"""Saved stories."""

from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint
from pydantic import Field

from yelpaze.api.auth import auth, get_principal
from yelpaze.api.context import get_db_session
from yelpaze.api.schemas import ClientTime, QuerySchema, ResponseSchema
from yelpaze.api.story_schemas import StoryCard
from yelpaze.services import saved_stories

blueprint = APIBlueprint("saved", __name__, url_prefix="/saved")


class SavedChangeQuery(QuerySchema):
    changed_at: ClientTime = Field(description="By the phone's clock; the latest change wins.")


class SavedStory(ResponseSchema):
    story: StoryCard
    saved_at: datetime


class SavedStoryList(ResponseSchema):
    items: list[SavedStory]


@blueprint.get("")
@blueprint.auth_required(auth)
@blueprint.output(SavedStoryList)
def list_saved_stories() -> SavedStoryList:
    cards = saved_stories.list_saved_stories(
        get_db_session(), get_principal().profile_id, datetime.now(UTC)
    )
    return SavedStoryList(items=[{"story": card, "saved_at": card["saved_at"]} for card in cards])


@blueprint.put("/<uuid:story_id>")
@blueprint.auth_required(auth)
@blueprint.input(SavedChangeQuery, location="query", arg_name="query")
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[409])
def save_story(story_id: UUID, query: SavedChangeQuery) -> None:
    _commit_change(story_id, query.changed_at, is_saved=True)


@blueprint.delete("/<uuid:story_id>")
@blueprint.auth_required(auth)
@blueprint.input(SavedChangeQuery, location="query", arg_name="query")
@blueprint.output({}, status_code=204)
def unsave_story(story_id: UUID, query: SavedChangeQuery) -> None:
    _commit_change(story_id, query.changed_at, is_saved=False)


def _commit_change(story_id: UUID, changed_at: datetime, *, is_saved: bool) -> None:
    db_session = get_db_session()
    saved_stories.set_story_saved(
        db_session,
        get_principal().profile_id,
        story_id,
        is_saved=is_saved,
        changed_at=changed_at,
        now=datetime.now(UTC),
    )
    db_session.commit()
