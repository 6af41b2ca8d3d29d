import pytest

from tests.rss_documents import build_item, build_rss, parse_document, parse_item


def parse_urls(*items):
    return [article.url for article in parse_document(build_rss(*items))]


@pytest.mark.parametrize(
    "element",
    [
        '<atom:link href="https://example.com/7"/>',
        '<atom:link rel="self" href="https://example.com/7"/>',
        '<guid>5f3a</guid><atom:link href="https://example.com/7"/>',
        "<guid>https://example.com/7</guid>",
        '<guid isPermaLink="false">https://example.com/7</guid>',
        "<link></link><guid>https://example.com/7</guid>",
    ],
)
def test_url_comes_from_atom_link_or_guid_without_link(element):
    assert parse_item(element, link=None).url == "https://example.com/7"


def test_opaque_guid_is_not_a_link():
    assert parse_urls(build_item("<guid>5f3a</guid>", link=None)) == []


@pytest.mark.parametrize(
    ("link", "expected_url"),
    [
        ("/kent/7", "https://example.com/kent/7"),
        ("../kent/7", "https://example.com/kent/7"),
        ("//m.example.com/7", "https://m.example.com/7"),
        ("www.example.com/7", "https://www.example.com/7"),
    ],
)
def test_relative_link_is_resolved(link, expected_url):
    assert parse_item(link=link).url == expected_url


@pytest.mark.parametrize(
    "suffix", ["?utm_source=rss&amp;UTM_MEDIUM=x", "?at_campaign=rss", "?maca=tur", "#yorumlar"]
)
def test_tracking_parameters_and_fragment_are_removed(suffix):
    assert parse_item(link=f"https://example.com/7{suffix}").url == "https://example.com/7"


def test_other_parameters_keep_their_order_and_spelling():
    article = parse_item(link="<![CDATA[/oku?no=7&utm_term=a&macaId=2&copy=a%2Fb+c&amp;amp]]>")

    assert article.url == "https://example.com/oku?no=7&macaId=2&copy=a%2Fb+c&amp"


@pytest.mark.parametrize(
    "link",
    [
        "https://example.com/kış",
        "https://example.com/k%c4%b1%c5%9f",
        "HTTPS://EXAMPLE.COM:443/kış",
        "https://reader:secret@example.com/kış",
        "\n  https://example.com/kış\n",
    ],
)
def test_spellings_of_one_url_are_normalized(link):
    assert parse_item(link=link).url == "https://example.com/k%C4%B1%C5%9F"


def test_items_that_share_a_guid_are_separate_articles():
    items = [build_item("<guid>https://example.com/</guid>", link=link) for link in ("/1", "/2")]

    assert parse_urls(*items) == ["https://example.com/1", "https://example.com/2"]


def test_items_that_share_a_url_are_one_article():
    items = [build_item(f"<guid>{guid}</guid>", link=f"/1?utm_id={guid}") for guid in "ab"]

    assert parse_urls(*items) == ["https://example.com/1"]


@pytest.mark.parametrize(
    "link",
    [
        "javascript:void(0)",
        "mailto:haber@example.com",
        "ftp://example.com/7",
        "https://[example.com/7",
        "https://example.com:port/7",
        "https://exa mple.com/7",
        "http://",
        "https://",
        "#",
    ],
)
def test_item_without_http_link_is_skipped(link):
    assert parse_urls(build_item(link=link), build_item(link="/2")) == ["https://example.com/2"]


def test_url_of_2000_bytes_is_kept():
    assert len(parse_item(link="/" + "a" * 1980).url) == 2000


def test_url_over_2000_bytes_after_encoding_is_skipped():
    assert parse_urls(build_item(link="/a" + "ş" * 330)) == []
