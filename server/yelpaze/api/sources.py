"""The sources and their ratings, as readers see them."""

from datetime import datetime

from apiflask import APIBlueprint

from yelpaze.api.auth import auth
from yelpaze.api.context import get_db_session
from yelpaze.api.schemas import ResponseSchema
from yelpaze.api.story_schemas import ArticleSource
from yelpaze.services.sources import list_active_sources

blueprint = APIBlueprint("sources", __name__)


class Source(ArticleSource):
    leaning_note: str | None
    active: bool
    updated_at: datetime


class SourceList(ResponseSchema):
    items: list[Source]


@blueprint.get("/sources")
@blueprint.auth_required(auth)
@blueprint.output(SourceList)
def list_sources() -> SourceList:
    """List the active sources"""
    return SourceList(items=list_active_sources(get_db_session()))
