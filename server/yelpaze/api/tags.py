"""Tag search and following."""

from apiflask import APIBlueprint
from pydantic import Field

from yelpaze.api.auth import auth, get_principal
from yelpaze.api.context import get_db_session
from yelpaze.api.schemas import PlainText, QuerySchema, RequestSchema, ResponseSchema
from yelpaze.api.story_schemas import StoryTag
from yelpaze.services import profiles, tags

blueprint = APIBlueprint("tags", __name__, url_prefix="/tags")


class TagQuery(QuerySchema):
    prefix: PlainText = Field(min_length=2, max_length=100)


class TagPath(RequestSchema):
    slug: str = Field(max_length=100, pattern="^[a-z0-9-]+$")


class Tag(StoryTag):
    story_count: int


class TagList(ResponseSchema):
    items: list[Tag]


@blueprint.get("")
@blueprint.auth_required(auth)
@blueprint.input(TagQuery, location="query", arg_name="query")
@blueprint.output(TagList)
def search_tags(query: TagQuery) -> TagList:
    return TagList(items=tags.search_tags(get_db_session(), query.prefix))


@blueprint.get("/popular")
@blueprint.auth_required(auth)
@blueprint.output(TagList)
def list_popular_tags() -> TagList:
    return TagList(items=tags.list_popular_tags(get_db_session()))


@blueprint.post("/<slug>/follow")
@blueprint.auth_required(auth)
@blueprint.input(TagPath, location="path", arg_name="path")
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[409])
def follow_tag(path: TagPath, **_raw_path: str) -> None:
    db_session = get_db_session()
    profiles.follow_tag(db_session, get_principal().profile_id, path.slug)
    db_session.commit()


@blueprint.delete("/<slug>/follow")
@blueprint.auth_required(auth)
@blueprint.input(TagPath, location="path", arg_name="path")
@blueprint.output({}, status_code=204)
def unfollow_tag(path: TagPath, **_raw_path: str) -> None:
    db_session = get_db_session()
    profiles.unfollow_tag(db_session, get_principal().profile_id, path.slug)
    db_session.commit()
