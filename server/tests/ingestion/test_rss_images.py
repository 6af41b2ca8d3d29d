import pytest

from tests.rss_documents import build_item, build_rss, parse_document, parse_item

IMAGE_URL = "https://example.com/vapur.jpg"


@pytest.mark.parametrize(
    "element",
    [
        '<media:content url="/vapur.jpg"/>',
        '<media:group><media:content url="/vapur.jpg" medium="image"/></media:group>',
        '<media:thumbnail url="//example.com/vapur.jpg"/>',
        '<enclosure url="/vapur.jpg" type="image/jpeg"/>',
        '<description><![CDATA[<img src="/vapur.jpg">İlk sefer yapıldı.]]></description>',
        '<description><img src="/vapur.jpg"/>İlk sefer yapıldı.</description>',
        '<description>&lt;img src="data:," data-src="/vapur.jpg"&gt;</description>',
        '<content:encoded><![CDATA[<p><img src="/vapur.jpg"></p>]]></content:encoded>',
        "<image>\n https://example.com/vapur.jpg\n</image>",
        "<image><![CDATA[https://example.com/vapur.jpg]]></image>",
        "<image><url>https://example.com/vapur.jpg</url></image>",
        "<image><title>İskele</title><url>https://example.com/vapur.jpg</url></image>",
        '<image url="https://example.com/vapur.jpg"/>',
        "<imageUrl>https://example.com/vapur.jpg</imageUrl>",
        "<resim>/vapur.jpg</resim>",
        '<thumbnail url="/vapur.jpg"/>',
    ],
)
def test_image_is_read_from_element(element):
    assert parse_item(element).image_url == IMAGE_URL


@pytest.mark.parametrize(
    "element",
    [
        '<enclosure url="/bulten" type="audio/mpeg"/>',
        '<media:content url="/vapur" medium="video"/>',
        '<media:content url="/vapur.mp4"/>',
        '<media:content url="javascript:void(0)"/>',
        '<enclosure type="image/jpeg"/>',
        "<imageCredit>Liman Gazetesi</imageCredit>",
        "<image></image>",
    ],
)
def test_element_without_usable_image_gives_none(element):
    assert parse_item(element).image_url is None


def test_item_takes_neither_channel_logo_nor_previous_image():
    content = build_rss(build_item(f"<image>{IMAGE_URL}</image>"), build_item(link="/2"))

    assert [article.image_url for article in parse_document(content)] == [IMAGE_URL, None]


def test_title_and_link_of_image_do_not_replace_those_of_item():
    item = (
        "<item><title>Sefer başladı</title><link>/7</link>"
        "<image><url>/vapur.jpg</url><title>İskele</title><link>/galeri</link></image></item>"
    )

    [article] = parse_document(build_rss(item))

    assert (article.title, article.url) == ("Sefer başladı", "https://example.com/7")


def test_media_content_is_preferred_to_malformed_enclosure():
    article = parse_item(
        '<enclosure url="https://example.comvapur.jpg" type="image/jpeg"/>'
        '<media:content url="/vapur.jpg"/>'
    )

    assert article.image_url == IMAGE_URL


@pytest.mark.parametrize(
    "elements",
    [
        '<media:content url="/s.jpg" width="90"/><media:content url="/vapur.jpg" width="1200"/>',
        "<smallimage>/s.jpg</smallimage><img800x450>/vapur.jpg</img800x450>",
    ],
)
def test_widest_image_is_preferred(elements):
    assert parse_item(elements).image_url == IMAGE_URL


@pytest.mark.parametrize(
    "pixel",
    ['<img src="/count" width="1" height="1">', '<img src="//stats.example.com/__utm.gif?n=1">'],
)
def test_tracking_pixel_is_skipped(pixel):
    article = parse_item(f'<description><![CDATA[{pixel}<img src="/vapur.jpg">]]></description>')

    assert article.image_url == IMAGE_URL


def test_image_at_the_end_of_a_long_body_is_found():
    body = "<p>Yol açık.</p>" * 3000 + '<img src="/vapur.jpg">'

    article = parse_item(f"<content:encoded><![CDATA[{body}]]></content:encoded>")

    assert article.image_url == IMAGE_URL
