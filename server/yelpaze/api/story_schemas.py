"""Stories and articles as the API returns them."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from yelpaze.api.schemas import ResponseSchema
from yelpaze.domain.categories import Category
from yelpaze.models import StoryStatus


class ArticleSource(ResponseSchema):
    id: UUID
    name: str
    domain: str
    leaning: int | None = Field(description="From -2 (left) to 2 (right); null if unrated.")


class ArticlePreview(ResponseSchema):
    id: UUID
    url: str
    title: str
    published_at: datetime
    source: ArticleSource


class Article(ArticlePreview):
    story_id: UUID
    summary: str | None
    image_url: str | None


class StoryTag(ResponseSchema):
    slug: str
    label: str


class StoryCard(ResponseSchema):
    id: UUID
    status: StoryStatus
    headline: str
    summary: str | None
    summary_source_name: str | None
    image_url: str | None
    category: Category
    tags: list[StoryTag]
    first_seen_at: datetime
    last_updated_at: datetime
    article_count: int
    source_count: int = Field(description="Distinct sources, unrated ones included.")
    left_count: int
    centre_count: int
    right_count: int
    radar_score: float
    important: bool
    representative_articles: list[ArticlePreview] = Field(
        description="One article for each bucket that has any, from left to right."
    )


class StoryDetail(StoryCard):
    articles: list[Article] = Field(description="Newest first.")


class StoryList(ResponseSchema):
    items: list[StoryCard]


class StoryPage(StoryList):
    next_cursor: str | None = Field(description="Null on the last page.")
