from datetime import UTC, datetime

import pytest
from bs4 import BeautifulSoup
from flask import Flask

from sample_outlets.site import SampleSite, create_outlets_blueprint

FERRY_ARTICLE_PATH = "/outlets/emekpostasi/gundem/vapur-zammi-2"


@pytest.fixture
def site_client():
    site = SampleSite(
        base_url="http://laptop.example:8000",
        rss_base_url="http://127.0.0.1:8000",
        started_at=datetime(2027, 3, 1, 12, tzinfo=UTC),
    )
    app = Flask(__name__)
    app.register_blueprint(create_outlets_blueprint(site))
    return app.test_client()


def fetch_page(site_client, path):
    return BeautifulSoup(site_client.get(path).text, "html.parser")


def test_article_page_shows_its_outlet_title_time_and_illustration(site_client):
    page = fetch_page(site_client, FERRY_ARTICLE_PATH)

    assert page.header.strong.text == "Emek Postası"
    assert page.h1.text == "Emekçiye bir yük daha: Vapur biletine yüzde 18 zam"
    assert page.time.text.strip() == "01.03.2027 12:56"
    assert page.article.img["src"] == "http://laptop.example:8000/outlets/illustrations/ferry.svg"


def test_article_page_says_that_it_is_fictional(site_client):
    page = fetch_page(site_client, FERRY_ARTICLE_PATH)

    assert "kurgudur" in page.article.text


def test_article_page_of_an_event_without_illustration_has_no_image(site_client):
    page = fetch_page(site_client, "/outlets/kadranajans/gundem/ehliyet-sinavi-1")

    assert page.article.img is None


def test_article_page_links_to_other_events_of_its_outlet(site_client):
    page = fetch_page(site_client, FERRY_ARTICLE_PATH)

    assert [link["href"] for link in page.nav.find_all("a")] == [
        "/outlets/emekpostasi/siyaset/kira-teklifi-2",
        "/outlets/emekpostasi/ekonomi/buyume-verisi-3",
        "/outlets/emekpostasi/ekonomi/faiz-karari-3",
    ]


def test_illustration_is_served_as_svg(site_client):
    with site_client.get("/outlets/illustrations/ferry.svg") as response:
        assert response.mimetype == "image/svg+xml"


@pytest.mark.parametrize(
    "path", ["/outlets/unknown/rss.xml", "/outlets/emekpostasi/gundem/unknown-1"]
)
def test_unknown_path_is_not_found(site_client, path):
    assert site_client.get(path).status_code == 404
