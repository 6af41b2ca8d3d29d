"""An article as the rules that describe a story read it."""

from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from uuid import UUID

from yelpaze.domain.categories import Category
from yelpaze.domain.vocabulary import extract_word_prefixes


@dataclass(frozen=True, eq=False)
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

    @cached_property
    def title_terms(self) -> frozenset[str]:
        return extract_word_prefixes(self.title)

    @cached_property
    def summary_terms(self) -> frozenset[str]:
        return extract_word_prefixes(self.summary or "")
