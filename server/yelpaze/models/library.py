"""What a reader has saved and opened."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from yelpaze.models.base import Base

ProfileKey = Annotated[
    UUID, mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True)
]


class SavedStory(Base):
    """A save or, when `is_saved` is false, the tombstone that outranks an older save."""

    __tablename__ = "saved_stories"
    __table_args__ = (Index(None, "received_at", postgresql_where="NOT is_saved"),)

    profile_id: Mapped[ProfileKey]
    story_id: Mapped[UUID] = mapped_column(ForeignKey("stories.id"), primary_key=True)
    is_saved: Mapped[bool]
    # By the phone's clock, which orders the changes.
    changed_at: Mapped[datetime]
    # By the server's clock, which expires the tombstones.
    received_at: Mapped[datetime]


class ViewEvent(Base):
    """An opened story or, with `article_id`, an opened article."""

    __tablename__ = "view_events"
    # One reader's events are spread over the table, so the index holds every column that is read.
    __table_args__ = (
        Index(None, "profile_id", "viewed_at", postgresql_include=["story_id", "article_id"]),
    )

    profile_id: Mapped[ProfileKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    story_id: Mapped[UUID] = mapped_column(ForeignKey("stories.id"))
    article_id: Mapped[UUID | None] = mapped_column(ForeignKey("articles.id"))
    viewed_at: Mapped[datetime] = mapped_column(index=True)
