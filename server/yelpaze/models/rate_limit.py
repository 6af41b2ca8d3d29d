"""Request counters that all API processes share."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from yelpaze.models.base import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
