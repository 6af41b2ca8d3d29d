"""An article as the rules that describe a story read it."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from yelpaze.domain.categories import Category


@dataclass(frozen=True, slots=True)
class StoryArticle:
    """Has no leaning, so that no headline, summary or image can be chosen by it."""

    id: UUID
    source_id: UUID
    source_name: str
    url: str
    title: str
    summary: str | None
    image_url: str | None
    published_at: datetime
    rss_category: Category | None
