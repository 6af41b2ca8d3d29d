"""The sample outlets over HTTP: RSS documents, article pages and illustrations."""

from dataclasses import dataclass
from datetime import datetime
from email.utils import format_datetime
from zoneinfo import ZoneInfo

from flask import Blueprint, Response, abort, render_template

from sample_outlets.content import ARTICLES_BY_PATH, URL_PREFIX, SampleArticle, list_outlet_articles

OUTLET_TIME_ZONE = ZoneInfo("Europe/Istanbul")
OTHER_ARTICLE_COUNT = 3


@dataclass(frozen=True, slots=True)
class SampleSite:
    """The samples' URLs and times, which depend on the server's address and start time."""

    base_url: str
    rss_base_url: str
    started_at: datetime

    def get_article_url(self, article: SampleArticle) -> str:
        return self.base_url + article.path

    def get_image_url(self, article: SampleArticle) -> str | None:
        if article.event.illustration is None:
            return None
        return f"{self.base_url}{URL_PREFIX}/illustrations/{article.event.illustration}.svg"

    def get_publication_time(self, article: SampleArticle) -> datetime:
        return (self.started_at - article.age).astimezone(OUTLET_TIME_ZONE)


def create_outlets_blueprint(site: SampleSite) -> Blueprint:
    blueprint = Blueprint(
        "sample_outlets",
        __name__,
        url_prefix=URL_PREFIX,
        static_folder="illustrations",
        template_folder="templates",
    )
    blueprint.add_app_template_filter(format_datetime, "rfc_2822")

    @blueprint.get("/<outlet_slug>/rss.xml")
    def get_rss_document(outlet_slug: str) -> Response:
        articles = list_outlet_articles(outlet_slug) or abort(404)
        rss = render_template("rss.xml", site=site, outlet=articles[0].outlet, articles=articles)
        return Response(rss, mimetype="application/rss+xml")

    @blueprint.get("/<path:article_path>")
    def get_article_page(article_path: str) -> str:
        article = ARTICLES_BY_PATH.get(f"{URL_PREFIX}/{article_path}") or abort(404)
        return render_template(
            "article.html",
            site=site,
            outlet=article.outlet,
            article=article,
            other_articles=_list_other_articles(article),
        )

    return blueprint


def _list_other_articles(article: SampleArticle) -> list[SampleArticle]:
    """Return the outlet's newest articles about other events, one for each event."""
    articles_by_event_slug: dict[str, SampleArticle] = {}
    for other_article in list_outlet_articles(article.outlet.slug):
        articles_by_event_slug.setdefault(other_article.event.slug, other_article)
    del articles_by_event_slug[article.event.slug]
    return list(articles_by_event_slug.values())[:OTHER_ARTICLE_COUNT]
