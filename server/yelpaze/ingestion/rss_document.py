"""The entries of a complete RSS or Atom document, read with feedparser."""

import io
import re
import sys
from xml.sax import SAXException

import feedparser
from feedparser import FeedParserDict

from yelpaze.domain.rss_failures import RssFailureCause
from yelpaze.ingestion.rss_errors import RssFeedError

SURROGATE_CODE_POINTS = range(0xD800, 0xE000)

IMAGE_ELEMENT_PATTERN = re.compile(
    rb"""
    <image(?:\s[^<>]*)?>
    (?:(?:(?!</?image).){0,1000}?<url>)?  # The URL is in a <url> child, or else the text.
    \s*(<!\[CDATA\[[^<>]*\]\]>|[^<>\s][^<>]*)
    """,
    re.IGNORECASE | re.DOTALL | re.VERBOSE,
)
SELF_CLOSING_IMAGE_PATTERN = re.compile(rb"<image(?=\s[^<>]*/>)")
MEDIA_CAPTION_TAG_PATTERN = re.compile(rb"<(/?)media:(?:description|title)\b")
LIST_NAME_TAG_PATTERN = re.compile(rb"<(/?)(?:authors|contributors|links|tags)(?=[\s/>])", re.I)
LONG_CHARACTER_REFERENCE_PATTERN = re.compile(rb"&#(?:([0-9]{5,})|[xX]([0-9a-fA-F]{4,}));")
ROOT_END_TAG_PATTERN = re.compile(r"</(?:\w+:)?(?:rss|feed|rdf)\s*>", re.I)


def read_entries(content: bytes, *, content_type: str | None) -> list[FeedParserDict]:
    """Return the entries of `content`, with their markup unsanitised and their URLs unresolved."""
    try:
        document = feedparser.parse(
            # feedparser would try plain bytes as a file name.
            io.BytesIO(_prepare_content(content)),
            response_headers={"content-type": content_type or "application/xml"},
            # Both passes rewrite HTML that is then reduced to plain text anyway.
            sanitize_html=False,
            resolve_relative_uris=False,
        )
    except Exception as error:
        # feedparser has no error type of its own for markup that it cannot recover from.
        raise RssFeedError(
            RssFailureCause.INVALID_DOCUMENT, f"Document is malformed: {error!r}"
        ) from error

    if not document.get("version"):
        raise RssFeedError(
            RssFailureCause.INVALID_DOCUMENT,
            f"Document is not RSS or Atom: content_type={content_type!r}, {len(content)} bytes",
        )
    # An XML error alone is no reason to refuse: a bare ampersand causes one too.
    if isinstance(document.get("bozo_exception"), SAXException):
        text = content.decode(document.encoding, errors="replace")
        if not ROOT_END_TAG_PATTERN.search(text):
            raise RssFeedError(
                RssFailureCause.INVALID_DOCUMENT,
                f"Document is truncated: no root end tag in {len(content)} bytes",
            )
    return list(document.entries)


def _prepare_content(content: bytes) -> bytes:
    """Rewrite the markup that feedparser misreads."""
    # It finds the encoding declaration only at the first byte.
    content = content.lstrip()
    # It discards an item's <image>, but keeps an element that it does not know.
    content = SELF_CLOSING_IMAGE_PATTERN.sub(b"<imageurl", content)
    content = IMAGE_ELEMENT_PATTERN.sub(rb"<imageurl>\1</imageurl>\g<0>", content)
    # It takes a photo's caption for the item's own description or title.
    content = MEDIA_CAPTION_TAG_PATTERN.sub(rb"<\1media:caption", content)
    # It overwrites its own lists with custom elements of the same name, and then fails.
    content = LIST_NAME_TAG_PATTERN.sub(rb"<\1ignored", content)
    # It expands declared entities without a size limit.
    content = content.replace(b"<!ENTITY", b"")
    # It fails the whole document on a reference to a code point that UTF-8 cannot encode.
    return LONG_CHARACTER_REFERENCE_PATTERN.sub(_remove_invalid_reference, content)


def _remove_invalid_reference(match: re.Match[bytes]) -> bytes:
    decimal_digits, hexadecimal_digits = match.groups()
    try:
        code_point = int(decimal_digits) if decimal_digits else int(hexadecimal_digits, 16)
    except ValueError:
        return b""
    is_valid = code_point <= sys.maxunicode and code_point not in SURROGATE_CODE_POINTS
    return match[0] if is_valid else b""
