"""Anonymous usage counts."""

from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from yelpaze.models.base import Base


class AnalyticsEventName(StrEnum):
    APP_OPENED = "app_opened"
    ONBOARDING_COMPLETED = "onboarding_completed"
    STORY_OPENED = "story_opened"
    ARTICLE_OPENED = "article_opened"
    STORY_SAVED = "story_saved"
    STORY_SHARED = "story_shared"
    TAG_FOLLOWED = "tag_followed"
    NOTIFICATION_OPENED = "notification_opened"


class AnalyticsCount(Base):
    """Has no time of day, which could be matched with a view event's to find the profile."""

    __tablename__ = "analytics_counts"

    day: Mapped[date] = mapped_column(primary_key=True)
    name: Mapped[AnalyticsEventName] = mapped_column(primary_key=True)
    install_id: Mapped[UUID] = mapped_column(primary_key=True)
    event_count: Mapped[int]
