from datetime import UTC, datetime
from uuid import uuid4

from yelpaze.domain.articles import StoryArticle


def build_story_article(title, summary=None, **overrides):
    """Build an article from a source of its own, unless `source_id` is given."""
    fields = {
        "id": uuid4(),
        "source_id": uuid4(),
        "source_name": "Örnek Gazete",
        "url": "https://example.com/haber",
        "image_url": None,
        "published_at": datetime(2026, 3, 2, 9, tzinfo=UTC),
        "rss_category": None,
    }
    return StoryArticle(title=title, summary=summary, **fields | overrides)
