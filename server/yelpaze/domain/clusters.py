"""Articles and stories as clustering reads them."""

import math
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from yelpaze.domain.terms import ArticleTerms

# Bounds the article pairs that one comparison of two clusters reads.
MAX_SAMPLE_SIZE = 30


@dataclass(eq=False, slots=True)
class ClusterArticle:
    id: UUID
    # Text, because every article pair compares it, and UUID compares in pure Python.
    source_id: str
    title: str
    published_at: datetime
    terms: ArticleTerms


@dataclass(eq=False, slots=True)
class Cluster:
    articles: tuple[ClusterArticle, ...]
    # The stored stories that the cluster contains, oldest first. Empty if all its articles are new.
    story_ids: tuple[UUID, ...] = ()
    is_curated: bool = False
    first_seen_at: datetime = field(init=False)
    last_updated_at: datetime = field(init=False)

    def __post_init__(self) -> None:
        times = [article.published_at for article in self.articles]
        self.first_seen_at, self.last_updated_at = min(times), max(times)

    @property
    def sampled_articles(self) -> tuple[ClusterArticle, ...]:
        return self.articles[:: math.ceil(len(self.articles) / MAX_SAMPLE_SIZE)]
