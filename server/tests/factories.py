"""Creates committed rows for tests. Keyword arguments override the columns."""

import secrets
from datetime import UTC, datetime, timedelta
from itertools import count

from pydantic import SecretStr
from sqlalchemy import update
from werkzeug.security import generate_password_hash

from yelpaze.domain.categories import Category
from yelpaze.models import (
    Article,
    EditorAccount,
    Profile,
    Role,
    RssFeed,
    Source,
    Story,
    Tag,
    TagPrefix,
)
from yelpaze.services.story_recomputation import build_new_story, recompute_stories
from yelpaze.services.tags import create_missing_tags
from yelpaze.services.tokens import load_token_key

SIGNING_KEY = secrets.token_hex()
TOKEN_KEY = load_token_key(SecretStr(SIGNING_KEY))
EDITOR_USERNAME = "editor"
EDITOR_PASSWORD = secrets.token_urlsafe()
# One iteration keeps the sign-ins of tests fast.
EDITOR_PASSWORD_HASH = generate_password_hash(EDITOR_PASSWORD, "pbkdf2:sha256:1")
DEFAULT_TITLE = "Vapur seferleri yeniden başladı"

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
        "title": DEFAULT_TITLE,
        "published_at": get_past_time(hours=1),
    }
    return _commit_row(db_session, Article(source_id=source.id, **defaults | columns))


def create_story(
    db_session,
    *,
    title=DEFAULT_TITLE,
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


def create_empty_stories(db_session, story_count):
    """Create stories without articles, for tests that need only many ids."""
    stories = [build_new_story(DEFAULT_TITLE, get_past_time(hours=1)) for _ in range(story_count)]
    db_session.add_all(stories)
    db_session.commit()
    return stories


def create_tag(db_session, slug, label=None, story_count=1):
    create_missing_tags(db_session, {slug: label or slug})
    for model in (Tag, TagPrefix):
        db_session.execute(update(model).where(model.slug == slug).values(story_count=story_count))
    db_session.commit()
    return db_session.get_one(Tag, slug)


def create_profile(db_session, **columns):
    return _commit_row(db_session, Profile(**columns))


def create_subscriber(db_session, device_id, **columns):
    return create_profile(db_session, notify_important=True, push_device_id=device_id, **columns)


def create_editor_account(db_session):
    account = EditorAccount(
        profile_id=create_profile(db_session, role=Role.EDITOR).id,
        username=EDITOR_USERNAME,
        password_hash=EDITOR_PASSWORD_HASH,
    )
    return _commit_row(db_session, account)


def _commit_row(db_session, row):
    db_session.add(row)
    db_session.commit()
    return row
