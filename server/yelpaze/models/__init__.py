"""The database tables. Importing this package registers all of them on `Base.metadata`."""

from yelpaze.models.analytics import AnalyticsCount, AnalyticsEventName
from yelpaze.models.article import Article
from yelpaze.models.base import Base
from yelpaze.models.library import SavedStory, ViewEvent
from yelpaze.models.notification import Notification, PushDelivery
from yelpaze.models.profile import EditorAccount, Profile, Role, ThemePreference
from yelpaze.models.rate_limit import RateLimitCounter
from yelpaze.models.source import RssFeed, Source
from yelpaze.models.story import Story, StoryStatus
from yelpaze.models.tag import Tag, TagPrefix

__all__ = [
    "AnalyticsCount",
    "AnalyticsEventName",
    "Article",
    "Base",
    "EditorAccount",
    "Notification",
    "Profile",
    "PushDelivery",
    "RateLimitCounter",
    "Role",
    "RssFeed",
    "SavedStory",
    "Source",
    "Story",
    "StoryStatus",
    "Tag",
    "TagPrefix",
    "ThemePreference",
    "ViewEvent",
]
