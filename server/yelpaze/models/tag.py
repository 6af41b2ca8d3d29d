"""The stories' tags, and their search index."""

from typing import Annotated

from sqlalchemy import ForeignKey, Index, Text, desc
from sqlalchemy.orm import Mapped, mapped_column

from yelpaze.models.base import TURKISH_COLLATION, Base

TurkishText = Annotated[str, mapped_column(Text(collation=TURKISH_COLLATION))]


class Tag(Base):
    __tablename__ = "tags"
    __table_args__ = (Index("ix_tags_popularity", desc("story_count"), "label"),)

    slug: Mapped[str] = mapped_column(primary_key=True)
    label: Mapped[TurkishText]
    story_count: Mapped[int] = mapped_column(default=0)


class TagPrefix(Base):
    """A copy of a tag under the start of one of its words, so a search needs no sort."""

    __tablename__ = "tag_prefixes"
    __table_args__ = (
        Index("ix_tag_prefixes_search", "prefix", desc("story_count"), "label", "slug"),
    )

    slug: Mapped[str] = mapped_column(ForeignKey("tags.slug", ondelete="CASCADE"), primary_key=True)
    prefix: Mapped[str] = mapped_column(primary_key=True)
    label: Mapped[TurkishText]
    story_count: Mapped[int] = mapped_column(default=0)
