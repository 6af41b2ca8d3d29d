"""My Perspective: the analysis of the reader's own article opens."""

from datetime import UTC, datetime

from apiflask import APIBlueprint
from pydantic import Field

from yelpaze.api.auth import auth, get_principal
from yelpaze.api.context import get_db_session
from yelpaze.api.schemas import ResponseSchema
from yelpaze.api.story_schemas import Article
from yelpaze.domain.categories import Category
from yelpaze.domain.leaning import Balance
from yelpaze.services.perspective import summarize_reading

blueprint = APIBlueprint("perspective", __name__)


class CategoryCount(ResponseSchema):
    category: Category
    open_count: int


class PerspectiveAnalysis(ResponseSchema):
    left_count: int
    centre_count: int
    right_count: int
    unrated_count: int
    balance_index: float | None = Field(description="From -2 to 2; null if no source is rated.")
    balance: Balance | None
    categories: list[CategoryCount] = Field(description="Most read first.")
    suggestions: list[Article] = Field(description="Unread articles of the least-read bucket.")


class Perspective(ResponseSchema):
    open_count: int = Field(description="Article opens in the last 30 days.")
    analysis: PerspectiveAnalysis | None = Field(description="Null below 10 opens.")


@blueprint.get("/perspective")
@blueprint.auth_required(auth)
@blueprint.output(Perspective)
def get_perspective() -> Perspective:
    summary = summarize_reading(get_db_session(), get_principal().profile_id, datetime.now(UTC))
    return Perspective.model_validate(summary)
