"""Creates committed rows for tests. Keyword arguments override the columns."""

import secrets
from datetime import UTC, datetime, timedelta
from itertools import count

from yelpaze.domain.categories import Category
from yelpaze.models import Article, Profile, RssFeed, Source, Story
from yelpaze.services.story_recomputation import recompute_stories

SIGNING_KEY = secrets.token_hex()
EDITOR_USERNAME = "editor"
EDITOR_PASSWORD = secrets.token_urlsafe()

_sequence = count(1)


def get_past_time(**age):
    """Return the current time minus `age`, given as timedelta's arguments."""
    return datetime.now(UTC) - timedelta(**age)


def create_source(db_session, **columns):
    number = next(_sequence)
    defaults = {
        "name": f"Kaynak {number}",
        "domain": f"kaynak{number}.example",
        "leaning": 0,
        "updated_at": datetime.now(UTC),
    }
    return _commit_row(db_session, Source(**defaults | columns))


def create_rss_feed(db_session, source, **columns):
    defaults = {
        "url": f"https://{source.domain}/rss/{next(_sequence)}",
        "next_poll_at": datetime(2000, 1, 1, tzinfo=UTC),
    }
    return _commit_row(db_session, RssFeed(source_id=source.id, **defaults | columns))


def create_article(db_session, source, **columns):
    defaults = {
        "url": f"https://{source.domain}/haber/{next(_sequence)}",
        "title": "Vapur seferleri yeniden başladı",
        "published_at": get_past_time(hours=1),
    }
    return _commit_row(db_session, Article(source_id=source.id, **defaults | columns))


def create_story(
    db_session,
    *,
    title="Vapur seferleri yeniden başladı",
    leanings=(-1, 1),
    sources=None,
    category=Category.AGENDA,
    published_at=None,
    **columns,
):
    """Create a story with one article per item of `sources`, or per new source of `leanings`.

    `category=None` leaves the category to the classifier.
    """
    published_at = published_at or get_past_time(hours=1)
    story = Story(
        headline=title,
        category=category,
        is_category_locked=category is not None,
        first_seen_at=published_at,
        last_updated_at=published_at,
        **columns,
    )
    _commit_row(db_session, story)
    for source in sources or [create_source(db_session, leaning=leaning) for leaning in leanings]:
        create_article(
            db_session, source, story_id=story.id, title=title, published_at=published_at
        )
    recompute_stories(db_session, [story.id])
    db_session.commit()
    return story


def create_profile(db_session, **columns):
    return _commit_row(db_session, Profile(**columns))


def _commit_row(db_session, row):
    db_session.add(row)
    db_session.commit()
    return row
