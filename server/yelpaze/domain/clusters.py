"""Articles and stories as clustering reads them."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID


@dataclass(eq=False)
class ClusterArticle:
    id: UUID
    source_id: UUID
    title: str
    summary: str | None
    published_at: datetime
    term_weights: dict[str, float]


@dataclass(eq=False, slots=True)
class Cluster:
    articles: list[ClusterArticle]
    # The stored stories that the cluster contains, oldest first. Empty if all its articles are new.
    story_ids: list[UUID] = field(default_factory=list)
    is_curated: bool = False

    @property
    def first_seen_at(self) -> datetime:
        return min(article.published_at for article in self.articles)

    @property
    def last_updated_at(self) -> datetime:
        return max(article.published_at for article in self.articles)

    @property
    def source_ids(self) -> set[UUID]:
        return {article.source_id for article in self.articles}
