"""The editor console's stories."""

from dataclasses import asdict
from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint
from pydantic import Field

from yelpaze.api.auth import EDITOR_ROLES, auth
from yelpaze.api.context import get_api_context, get_db_session
from yelpaze.api.schemas import PageQuery, PlainText, RequestSchema, ResponseSchema
from yelpaze.api.story_schemas import StoryCard, StoryDetail, StoryList, StoryPage
from yelpaze.domain.categories import Category
from yelpaze.services import notifications, stories, story_editing, story_lists
from yelpaze.services.similar_stories import find_similar_story_ids

MERGE_CANDIDATE_COUNT = 20

blueprint = APIBlueprint("editor_stories", __name__)


class StorySearchQuery(PageQuery):
    search: PlainText = Field(default="", max_length=200, description="Words of the headline.")


class StoryEdit(RequestSchema):
    headline: PlainText | None = Field(default=None, min_length=1, max_length=300)
    category: Category | None = None


class StoryMerge(RequestSchema):
    target_story_id: UUID


class StorySplit(RequestSchema):
    article_ids: list[UUID] = Field(min_length=1)


class NotificationPreview(ResponseSchema):
    title: str
    audience_size: int = Field(description="Devices that a push would reach at this moment.")
    is_already_sent: bool
    is_push_configured: bool


@blueprint.get("/editor/stories")
@blueprint.auth_required(auth, roles=EDITOR_ROLES)
@blueprint.input(StorySearchQuery, location="query", arg_name="query")
@blueprint.output(StoryPage)
def search_stories(query: StorySearchQuery) -> StoryPage:
    page = story_lists.search_open_stories(
        get_db_session(), query.search, query.to_page_request(), datetime.now(UTC)
    )
    return StoryPage.model_validate(page)


@blueprint.get("/editor/stories/<uuid:story_id>/merge-candidates")
@blueprint.auth_required(auth, roles=EDITOR_ROLES)
@blueprint.output(StoryList)
def list_merge_candidates(story_id: UUID) -> StoryList:
    """List other open stories, the most similar first"""
    db_session = get_db_session()
    resolved_id = stories.resolve_story_id(db_session, story_id)
    story_ids = find_similar_story_ids(db_session, resolved_id, MERGE_CANDIDATE_COUNT)
    return StoryList(items=story_lists.list_stories_by_id(db_session, story_ids, datetime.now(UTC)))


@blueprint.get("/editor/stories/<uuid:story_id>/merge-preview")
@blueprint.auth_required(auth, roles=EDITOR_ROLES)
@blueprint.input(StoryMerge, location="query", arg_name="query")
@blueprint.output(StoryCard)
@blueprint.doc(responses=[409])
def preview_merge(story_id: UUID, query: StoryMerge) -> StoryCard:
    # The preview writes and rolls back, so it needs the transaction that a GET lacks.
    with get_api_context().session_factory() as db_session:
        card = story_editing.preview_merge(
            db_session, story_id, query.target_story_id, datetime.now(UTC)
        )
    return StoryCard.model_validate(card)


@blueprint.get("/editor/stories/<uuid:story_id>/notification-preview")
@blueprint.auth_required(auth, roles=EDITOR_ROLES)
@blueprint.output(NotificationPreview)
def preview_notification(story_id: UUID) -> NotificationPreview:
    plan = notifications.plan_notification(get_db_session(), story_id, datetime.now(UTC))
    return NotificationPreview(
        **asdict(plan), is_push_configured=get_api_context().is_push_configured
    )


@blueprint.patch("/stories/<uuid:story_id>")
@blueprint.auth_required(auth, roles=EDITOR_ROLES)
@blueprint.input(StoryEdit, arg_name="body")
@blueprint.output(StoryDetail)
@blueprint.doc(responses=[409])
def edit_story(story_id: UUID, body: StoryEdit) -> StoryDetail:
    story_editing.edit_story(get_db_session(), story_id, body.headline, body.category)
    return _commit_and_get_story(story_id)


@blueprint.post("/stories/<uuid:story_id>/merge")
@blueprint.auth_required(auth, roles=EDITOR_ROLES)
@blueprint.input(StoryMerge, arg_name="body")
@blueprint.output(StoryDetail)
@blueprint.doc(responses=[409])
def merge_story(story_id: UUID, body: StoryMerge) -> StoryDetail:
    """Merge the story into the target, and get the target"""
    story_editing.merge_stories_as_editor(get_db_session(), story_id, body.target_story_id)
    return _commit_and_get_story(body.target_story_id)


@blueprint.post("/stories/<uuid:story_id>/split")
@blueprint.auth_required(auth, roles=EDITOR_ROLES)
@blueprint.input(StorySplit, arg_name="body")
@blueprint.output(StoryDetail, status_code=201)
@blueprint.doc(responses=[409])
def split_story(story_id: UUID, body: StorySplit) -> StoryDetail:
    """Move the articles to a new story, and get that story"""
    new_story = story_editing.split_story(get_db_session(), story_id, set(body.article_ids))
    return _commit_and_get_story(new_story.id)


@blueprint.post("/stories/<uuid:story_id>/important")
@blueprint.auth_required(auth, roles=EDITOR_ROLES)
@blueprint.output(StoryDetail)
@blueprint.doc(responses=[409])
def mark_story_important(story_id: UUID) -> StoryDetail:
    notifications.mark_story_important(
        get_db_session(),
        story_id,
        datetime.now(UTC),
        is_push_configured=get_api_context().is_push_configured,
    )
    return _commit_and_get_story(story_id)


def _commit_and_get_story(story_id: UUID) -> StoryDetail:
    db_session = get_db_session()
    db_session.commit()
    story_detail = stories.get_story_detail(db_session, story_id, datetime.now(UTC))
    return StoryDetail.model_validate(story_detail)
