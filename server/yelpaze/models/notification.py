"""Notifications and their deliveries to devices."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from yelpaze.domain.categories import Category
from yelpaze.models.base import Base, UuidPrimaryKey


class Notification(Base):
    __tablename__ = "notifications"

    id: Mapped[UuidPrimaryKey]
    story_id: Mapped[UUID] = mapped_column(ForeignKey("stories.id"), unique=True)
    title: Mapped[str]
    audience_category: Mapped[Category | None]
    sent_at: Mapped[datetime]


class PushDelivery(Base):
    """A reservation of one push of the daily cap. Sending renews it, and dropping deletes it."""

    __tablename__ = "push_deliveries"
    __table_args__ = (Index(None, "device_id", "reserved_at"),)

    notification_id: Mapped[UUID] = mapped_column(ForeignKey("notifications.id"), primary_key=True)
    device_id: Mapped[str] = mapped_column(primary_key=True)
    reserved_at: Mapped[datetime]
    is_sent: Mapped[bool] = mapped_column(default=False)
