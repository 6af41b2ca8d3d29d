"""Builders of small RSS documents. Arguments are inserted as markup, without escaping."""

from datetime import UTC, datetime

from yelpaze.ingestion.rss_parser import parse_rss

FETCHED_AT = datetime(2026, 11, 4, 12, 0, tzinfo=UTC)
NAMESPACES = (
    'xmlns:atom="http://www.w3.org/2005/Atom" '
    'xmlns:content="http://purl.org/rss/1.0/modules/content/" '
    'xmlns:dc="http://purl.org/dc/elements/1.1/" '
    'xmlns:media="http://search.yahoo.com/mrss/"'
)


def build_item(elements="", *, title="Vapur seferleri başladı", link="https://example.com/1"):
    link_element = f"<link>{link}</link>" if link else ""
    return f"<item>{elements}<title>{title}</title>{link_element}</item>"


def build_rss(*items, encoding="utf-8"):
    return (
        f'<?xml version="1.0" encoding="{encoding}"?>\n<rss version="2.0" {NAMESPACES}>'
        "<channel><title>Liman Gazetesi</title>"
        "<image><url>https://example.com/logo.png</url></image>"
        f"{''.join(items)}</channel></rss>"
    ).encode(encoding)


def parse_document(content, *, content_type="application/rss+xml"):
    return parse_rss(
        content,
        rss_url="https://example.com/rss/all.xml",
        content_type=content_type,
        fetched_at=FETCHED_AT,
    )


def parse_item(elements="", **fields):
    [article] = parse_document(build_rss(build_item(elements, **fields)))
    return article
