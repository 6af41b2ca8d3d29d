import codecs
from datetime import UTC, datetime

import pytest

from tests.rss_documents import build_item, build_rss, parse_document
from yelpaze.ingestion.rss_errors import RssFeedError
from yelpaze.ingestion.rss_parser import ParsedArticle

TURKISH_TITLE = "Işıklı çarşı öğlen İskele'de açıldı"
EXPECTED_ARTICLE = ParsedArticle(
    title="Sis dağıldı",
    url="https://example.com/7",
    summary="Yol açık.",
    image_url=None,
    published_at=datetime(2026, 11, 4, 7, tzinfo=UTC),
)
ATOM_DOCUMENT = """<feed xmlns="http://www.w3.org/2005/Atom"><entry>
  <id>tag:example.com,2026:7</id><title>Sis dağıldı</title><summary>Yol açık.</summary>
  <link rel="replies" href="/7/yorumlar"/><link href="/7"/><updated>2026-11-04T07:00:00Z</updated>
</entry></feed>""".encode()
RDF_DOCUMENT = """<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
  xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel/><item>
  <title>Sis dağıldı</title><link>/7</link><description>Yol açık.</description>
  <dc:date>2026-11-04T07:00:00Z</dc:date>
</item></rdf:RDF>""".encode()
RSS_DOCUMENT = build_rss(
    build_item(
        "<description>Yol açık.</description><pubDate>Wed, 04 Nov 2026 07:00:00 GMT</pubDate>",
        title="Sis dağıldı",
        link="/7",
    )
)

for_each_format = pytest.mark.parametrize(
    "content", [RSS_DOCUMENT, ATOM_DOCUMENT, RDF_DOCUMENT], ids=["rss", "atom", "rdf"]
)


def parse_titles(content, **options):
    return [article.title for article in parse_document(content, **options)]


@for_each_format
def test_format_is_detected_from_content(content):
    assert parse_document(content) == [EXPECTED_ARTICLE]


@for_each_format
def test_text_after_the_root_element_is_ignored(content):
    assert parse_document(content + b"\ncached in 0.2 s") == [EXPECTED_ARTICLE]


@for_each_format
def test_truncated_document_is_invalid(content):
    with pytest.raises(RssFeedError, match="truncated") as error_info:
        parse_document(content[:-20])

    assert error_info.value.cause == "invalid_document"


@pytest.mark.parametrize(
    "content", [b"", b" \n", b"<!DOCTYPE html><html><h1>502</h1></html>", b'{"error": true}']
)
def test_content_that_is_not_rss_is_invalid(content):
    with pytest.raises(RssFeedError, match="not RSS or Atom") as error_info:
        parse_document(content)

    assert error_info.value.cause == "invalid_document"


def test_content_is_not_opened_as_a_file_name(tmp_path):
    path = tmp_path / "rss.xml"
    path.write_bytes(RSS_DOCUMENT)

    with pytest.raises(RssFeedError, match="not RSS or Atom"):
        parse_document(bytes(path))


def test_declared_entity_is_not_expanded():
    doctype = b'<!DOCTYPE rss [\n<!ENTITY large "expanded">\n]>\n'
    content = build_rss(build_item(title="&large;")).replace(b"<rss", doctype + b"<rss")

    assert parse_titles(content) == ["&large;"]


def test_document_without_items_is_valid():
    assert parse_document(build_rss()) == []


@pytest.mark.parametrize(
    ("prefix", "encoding"),
    [(codecs.BOM_UTF8, "utf-8"), (codecs.BOM_UTF8 + b"\n", "utf-8"), (b"\r\n", "windows-1254")],
)
def test_byte_order_mark_and_blank_first_line_are_ignored(prefix, encoding):
    content = prefix + build_rss(build_item(title=TURKISH_TITLE), encoding=encoding)

    assert parse_titles(content) == [TURKISH_TITLE]


@pytest.mark.parametrize(
    ("encoding", "content_type"),
    [
        ("utf-8", None),
        ("utf-8", "text/xml"),
        ("utf-8", "text/html; charset=iso-8859-1"),
        ("utf-16", "text/xml"),
        ("iso-8859-9", "text/xml; charset=utf-8"),
        ("windows-1254", "text/xml"),
    ],
)
def test_wrong_or_missing_charset_keeps_turkish_letters(encoding, content_type):
    content = build_rss(build_item(title=TURKISH_TITLE), encoding=encoding)

    assert parse_titles(content, content_type=content_type) == [TURKISH_TITLE]


def test_old_and_unordered_items_are_all_returned():
    items = [
        build_item(f"<pubDate>{year}-05-20 10:00</pubDate>", link=f"/{year}")
        for year in (2025, 2011, 2026)
    ]

    articles = parse_document(build_rss(*items))

    assert [article.published_at.year for article in articles] == [2025, 2011, 2026]


@pytest.mark.parametrize(
    "element",
    ["<authors><author>A</author></authors><dc:creator>B</dc:creator>", "<links>3</links>"],
)
def test_custom_element_named_like_a_feedparser_list_is_ignored(element):
    assert parse_titles(build_rss(build_item(element, title="Sis"))) == ["Sis"]


def test_item_without_title_is_skipped():
    assert parse_titles(build_rss(build_item(title=" "))) == []


@pytest.mark.parametrize(
    "markup",
    [
        "<description>Kar & buz</description>",
        "<description><p>Kar</description>",
        "<description>&lt;p&gt;&lt;![kar[&lt;/p&gt;</description>",
        pytest.param(f"<description>&#{'9' * 5000};</description>", id="long-reference"),
        pytest.param(f"<description>&lt;p&gt;&amp;#{'9' * 5000};</description>", id="escaped"),
        "<width>geniş</width><media:content/>",
    ],
)
def test_malformed_item_does_not_stop_the_next(markup):
    content = build_rss(build_item(markup), build_item(title="Sis dağıldı", link="/2"))

    assert parse_titles(content)[-1] == "Sis dağıldı"
