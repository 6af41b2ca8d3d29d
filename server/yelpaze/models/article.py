"""One item of an outlet's RSS feed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import Mapped, mapped_column, relationship

from yelpaze.domain.categories import Category
from yelpaze.domain.terms import ArticleTerms, analyze_article
from yelpaze.models.base import Base, UuidPrimaryKey
from yelpaze.models.source import Source


def _derive_terms(context: DefaultExecutionContext) -> ArticleTerms:
    columns = context.current_parameters or {}
    return analyze_article(columns["title"], columns.get("summary"))


class Article(Base):
    __tablename__ = "articles"
    __table_args__ = (
        CheckConstraint("url ~ '^https?://'", name="http_url"),
        Index(None, "source_id", "published_at"),
        # Readers' views join these columns without reading the wide rows.
        Index(None, "id", postgresql_include=["story_id", "source_id"]),
    )

    id: Mapped[UuidPrimaryKey]
    source_id: Mapped[UUID] = mapped_column(ForeignKey("sources.id"))
    # Null from storing until clustering.
    story_id: Mapped[UUID | None] = mapped_column(ForeignKey("stories.id"), index=True)
    url: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    summary: Mapped[str | None]
    image_url: Mapped[str | None]
    language: Mapped[str] = mapped_column(server_default="tr")
    published_at: Mapped[datetime]
    rss_category: Mapped[Category | None]
    tone: Mapped[float | None]
    # Derived at insert time, so that a clustering run need not tokenise two days of articles.
    terms: Mapped[ArticleTerms] = mapped_column(JSONB, default=_derive_terms, deferred=True)

    source: Mapped[Source] = relationship()
