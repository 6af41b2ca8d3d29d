"""Adds the sample outlets as sources, and keeps what was stored from them current."""

from datetime import UTC
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from sample_outlets.content import ARTICLES_BY_PATH, OUTLETS, URL_PREFIX
from sample_outlets.site import SampleSite
from yelpaze.models import Article, RssFeed, Source, Story, StoryStatus
from yelpaze.services.sources import SourceValues, create_source
from yelpaze.services.story_lock import lock_stories
from yelpaze.services.story_recomputation import recompute_stories


def prepare_samples(db_session: Session, site: SampleSite) -> None:
    """Add the outlets to a database without sources; otherwise move stored samples to `site`.

    A stored sample is recognised by its URL's path. Its id stays, and so do saves and edits.
    """
    lock_stories(db_session)
    if db_session.scalar(select(func.count(Source.id))) == 0:
        _create_sources(db_session, site)
    else:
        _refresh_rss_feeds(db_session, site)
        _reopen_stories(db_session, _refresh_articles(db_session, site))


def _create_sources(db_session: Session, site: SampleSite) -> None:
    for outlet in OUTLETS:
        values = SourceValues(
            name=outlet.name,
            domain=outlet.domain,
            leaning=outlet.leaning,
            leaning_note=outlet.leaning_note,
            active=True,
            categories_by_rss_url={site.rss_base_url + outlet.rss_path: None},
        )
        create_source(db_session, values, site.started_at)


def _refresh_rss_feeds(db_session: Session, site: SampleSite) -> None:
    sample_paths = {outlet.rss_path for outlet in OUTLETS}
    for rss_feed in db_session.scalars(select(RssFeed)):
        path = urlsplit(rss_feed.url).path
        if path in sample_paths:
            rss_feed.url = site.rss_base_url + path
            rss_feed.next_poll_at = site.started_at


def _refresh_articles(db_session: Session, site: SampleSite) -> set[UUID]:
    """Update the sample articles' URLs and times, and return the ids of their stories."""
    story_ids = set()
    for article in db_session.scalars(select(Article).where(Article.url.contains(URL_PREFIX))):
        sample = ARTICLES_BY_PATH.get(urlsplit(article.url).path)
        if sample is None:
            continue
        article.url = site.get_article_url(sample)
        article.image_url = site.get_image_url(sample)
        article.published_at = site.get_publication_time(sample).astimezone(UTC)
        if article.story_id is not None:
            story_ids.add(article.story_id)
    return story_ids


def _reopen_stories(db_session: Session, story_ids: set[UUID]) -> None:
    db_session.execute(
        update(Story)
        .where(Story.id.in_(story_ids), Story.status == StoryStatus.ARCHIVED)
        .values(status=StoryStatus.OPEN)
    )
    recompute_stories(db_session, story_ids)
