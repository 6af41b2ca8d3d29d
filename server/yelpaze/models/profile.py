"""Readers' profiles and editors' accounts."""

from datetime import time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from yelpaze.domain.categories import MIN_INTEREST_COUNT, Category
from yelpaze.models.base import Base, UuidPrimaryKey

DEFAULT_TIME_ZONE = "Europe/Istanbul"
MAX_FOLLOWED_TAG_COUNT = 100


class Role(StrEnum):
    READER = "reader"
    EDITOR = "editor"


class ThemePreference(StrEnum):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        # A new profile has no categories until the app sends its settings.
        CheckConstraint(
            f"cardinality(categories) = 0 OR cardinality(categories) >= {MIN_INTEREST_COUNT}",
            name="category_count",
        ),
        CheckConstraint(f"categories <@ '{{{','.join(Category)}}}'", name="known_categories"),
        CheckConstraint(f"cardinality(tags) <= {MAX_FOLLOWED_TAG_COUNT}", name="tag_count"),
        CheckConstraint("(quiet_start IS NULL) = (quiet_end IS NULL)", name="quiet_hours_pair"),
    )

    id: Mapped[UuidPrimaryKey]
    role: Mapped[Role] = mapped_column(default=Role.READER)
    categories: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    theme: Mapped[ThemePreference] = mapped_column(default=ThemePreference.SYSTEM)
    notify_important: Mapped[bool] = mapped_column(default=False)
    quiet_start: Mapped[time | None]
    quiet_end: Mapped[time | None]
    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    analytics_opt_out: Mapped[bool] = mapped_column(default=False)
    push_device_id: Mapped[str | None] = mapped_column(unique=True)

    @property
    def anonymous(self) -> bool:
        return self.role is Role.READER


class EditorAccount(Base):
    __tablename__ = "editor_accounts"

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), primary_key=True)
    username: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # Tokens carry it, so a password reset ends the earlier sessions.
    password_version: Mapped[int] = mapped_column(default=1)
    active: Mapped[bool] = mapped_column(default=True)
