"""The story lists and the story that readers open."""

from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from yelpaze.api.auth import auth, get_current_profile
from yelpaze.api.context import get_db_session
from yelpaze.api.schemas import PageQuery, QuerySchema, RequestSchema
from yelpaze.api.story_schemas import StoryDetail, StoryList, StoryPage
from yelpaze.domain.categories import Category
from yelpaze.services import stories, story_lists

blueprint = APIBlueprint("stories", __name__)


class CategoryPath(RequestSchema):
    slug: Category


class RadarQuery(QuerySchema):
    category: Category | None = None


@blueprint.get("/feed")
@blueprint.auth_required(auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(StoryPage)
def get_feed(query: PageQuery) -> StoryPage:
    page = story_lists.get_feed_page(
        get_db_session(), get_current_profile(), query.to_page_request(), datetime.now(UTC)
    )
    return StoryPage.model_validate(page)


@blueprint.get("/categories/<slug>/feed")
@blueprint.auth_required(auth)
@blueprint.input(CategoryPath, location="path", arg_name="path")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(StoryPage)
def get_category_feed(path: CategoryPath, query: PageQuery, **_raw_path: str) -> StoryPage:
    page = story_lists.get_category_page(
        get_db_session(), path.slug, query.to_page_request(), datetime.now(UTC)
    )
    return StoryPage.model_validate(page)


@blueprint.get("/radar")
@blueprint.auth_required(auth)
@blueprint.input(RadarQuery, location="query", arg_name="query")
@blueprint.output(StoryList)
def get_radar(query: RadarQuery) -> StoryList:
    cards = story_lists.list_radar_stories(get_db_session(), query.category, datetime.now(UTC))
    return StoryList(items=cards)


@blueprint.get("/stories/<uuid:story_id>")
@blueprint.auth_required(auth)
@blueprint.output(StoryDetail)
def get_story(story_id: UUID) -> StoryDetail:
    """Get a story, or the story that it was merged into"""
    story_detail = stories.get_story_detail(get_db_session(), story_id, datetime.now(UTC))
    return StoryDetail.model_validate(story_detail)
