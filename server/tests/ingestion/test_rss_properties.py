from datetime import UTC, datetime, timedelta, timezone
from email.utils import format_datetime
from xml.sax.saxutils import escape

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.rss_documents import FETCHED_AT, build_item, build_rss, parse_document, parse_item
from yelpaze.ingestion.rss_errors import RssFeedError
from yelpaze.ingestion.rss_text import extract_summary, extract_title, truncate_at_word
from yelpaze.ingestion.rss_times import parse_time
from yelpaze.ingestion.rss_urls import resolve_url

BASE_URL = "https://example.com/rss"

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=100)


def build_text_strategy(fragments):
    """Mix the space-separated `fragments` with any characters, NUL and surrogates included."""
    pieces = st.sampled_from([*fragments.split(), " ", "\x00", "\ud83d"])
    return st.lists(pieces | st.text(max_size=4), max_size=16).map("".join)


markups = build_text_strategy("<p> </p> <br> <img <!-- <![ ]]> &amp; &#0; &#xD800; & < > ş")
references = build_text_strategy("http: https:// // / ? # & utm_a= % %c4 .. : @ [ a.com ş")
time_texts = build_text_strategy("2026 03 31 99999999999 : . - + / T Z GMT Şub Salı PM")
words = st.text("abcçğıİöşü'\"&", min_size=1, max_size=12)
sentences = st.lists(words, min_size=1, max_size=20).map(" ".join)


def is_storable(text):
    return "\x00" not in text and text.encode(errors="ignore").decode() == text


@seeded
@given(markups)
def test_title_is_one_storable_line(markup):
    title = extract_title(markup)

    assert is_storable(title)
    assert title == " ".join(title.split())


@seeded
@given(markups)
def test_summary_is_storable_and_at_most_300_characters(markup):
    summary = extract_summary(f"Yol açık. {markup * 20}", title="Sis")

    assert is_storable(summary)
    assert len(summary) <= 300


@seeded
@given(sentences, st.integers(min_value=2, max_value=80))
def test_truncated_text_is_a_prefix_within_the_limit(text, max_length):
    truncated_text = truncate_at_word(text, max_length)

    assert len(truncated_text) <= max_length
    assert text.startswith(truncated_text.removesuffix("…"))


@seeded
@given(sentences)
def test_title_survives_double_escaping(title):
    assert parse_item(title=escape(escape(title))).title == title


@seeded
@given(references)
def test_resolved_url_is_printable_ascii_http(reference):
    url = resolve_url(reference, base_url=BASE_URL) or BASE_URL

    assert url.startswith(("http://", "https://"))
    assert all("!" <= character <= "~" and character != "#" for character in url)


@seeded
@given(time_texts)
def test_time_is_unreadable_or_not_after_fetch_time(text):
    parsed_time = parse_time(text, fetched_at=FETCHED_AT)

    assert parsed_time is None or parsed_time <= FETCHED_AT


@seeded
@given(
    st.integers(min_value=1_000_000_000, max_value=1_700_000_000),
    st.integers(min_value=-12, max_value=14),
    st.sampled_from([format_datetime, datetime.isoformat]),
)
def test_standard_time_formats_round_trip(timestamp, offset_hours, format_time):
    expected_time = datetime.fromtimestamp(timestamp, UTC)
    text = format_time(expected_time.astimezone(timezone(timedelta(hours=offset_hours))))

    assert parse_time(text, fetched_at=FETCHED_AT) == expected_time


@seeded
@given(markups, references)
def test_any_text_in_one_item_leaves_the_next_intact(markup, link):
    text = escape(markup)
    item = build_item(f"<description>{text}</description>", title=text, link=escape(link))
    ascii_item = item.encode("ascii", errors="xmlcharrefreplace").decode()

    article = parse_document(build_rss(ascii_item, build_item(title="Sis", link="/sis")))[-1]

    assert (article.title, article.url) == ("Sis", "https://example.com/sis")


@seeded
@given(st.data())
def test_every_proper_prefix_of_a_document_is_invalid(data):
    content = build_rss(build_item("<description><![CDATA[<p>Yol açık.</p>]]></description>"))
    byte_count = data.draw(st.integers(min_value=0, max_value=len(content) - 1))

    with pytest.raises(RssFeedError):
        parse_document(content[:byte_count])
