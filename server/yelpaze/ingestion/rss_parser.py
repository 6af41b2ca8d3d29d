"""Articles that are safe to store, from an outlet's RSS or Atom document."""

import logging
from dataclasses import dataclass
from datetime import datetime

from feedparser import FeedParserDict

from yelpaze.ingestion.rss_document import read_entries
from yelpaze.ingestion.rss_images import find_image_url
from yelpaze.ingestion.rss_text import extract_summary, extract_title
from yelpaze.ingestion.rss_times import parse_time
from yelpaze.ingestion.rss_urls import is_url_reference, resolve_url

logger = logging.getLogger(__name__)

# feedparser reports pubDate as published, and dc:date as updated.
TIME_FIELDS = ("published", "updated", "created")


@dataclass(frozen=True, slots=True)
class ParsedArticle:
    title: str
    url: str
    summary: str | None
    image_url: str | None
    published_at: datetime


def parse_rss(
    content: bytes, *, rss_url: str, content_type: str | None, fetched_at: datetime
) -> list[ParsedArticle]:
    """Return one article per URL, in document order, skipping items without a title or a link.

    Raises RssFeedError if `content` is not a complete RSS or Atom document.
    """
    articles_by_url: dict[str, ParsedArticle] = {}
    for index, entry in enumerate(read_entries(content, content_type=content_type)):
        try:
            article = _parse_entry(entry, rss_url=rss_url, fetched_at=fetched_at)
        except Exception:
            logger.exception("Skipped the item at index %d of %s", index, rss_url)
            continue
        if article:
            articles_by_url.setdefault(article.url, article)
    return list(articles_by_url.values())


def _parse_entry(
    entry: FeedParserDict, *, rss_url: str, fetched_at: datetime
) -> ParsedArticle | None:
    title = extract_title(entry.get("title", ""))
    url = _find_article_url(entry, rss_url)
    if not title or not url:
        return None
    markups = [entry.get("summary") or "", *(body.value for body in entry.get("content", []))]
    summaries = (extract_summary(markup, title=title) for markup in markups)
    times = (parse_time(entry[key], fetched_at=fetched_at) for key in TIME_FIELDS if key in entry)
    return ParsedArticle(
        title=title,
        url=url,
        summary=next(filter(None, summaries), None),
        image_url=find_image_url(entry, markups, base_url=url),
        published_at=next(filter(None, times), fetched_at),
    )


def _find_article_url(entry: FeedParserDict, rss_url: str) -> str | None:
    # entry.link is not used: feedparser fills it with the guid even if that is an opaque id.
    references = _list_link_references(entry, "alternate")
    if is_url_reference(entry.get("id", "")):
        references.append(entry.id)
    references += _list_link_references(entry, "self")
    urls = (resolve_url(reference, base_url=rss_url) for reference in references)
    return next(filter(None, urls), None)


def _list_link_references(entry: FeedParserDict, relation: str) -> list[str]:
    return [link.get("href", "") for link in entry.get("links", []) if link.rel == relation]
