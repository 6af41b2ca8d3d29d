"""The fictional outlets, events and articles, read from the TOML files in data/."""

import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from pydantic import BaseModel

from yelpaze.domain.categories import Category
from yelpaze.domain.turkish import create_slug

DATA_DIRECTORY = Path(__file__).with_name("data")
URL_PREFIX = "/outlets"
# An event's articles are published in file order, this far apart.
ARTICLE_INTERVAL = timedelta(minutes=8)
SECTION_NAMES = {
    Category.AGENDA: "Gündem",
    Category.POLITICS: "Siyaset",
    Category.ECONOMY: "Ekonomi",
    Category.WORLD: "Dünya",
    Category.TECHNOLOGY: "Teknoloji",
    Category.SPORTS: "Spor",
    Category.HEALTH: "Sağlık",
    Category.SCIENCE: "Bilim",
    Category.CULTURE: "Kültür",
}


class Outlet(BaseModel, extra="forbid"):
    slug: str
    name: str
    tagline: str
    color: str
    leaning: int | None = None
    leaning_note: str

    @property
    def domain(self) -> str:
        return f"{self.slug}.example"

    @property
    def rss_path(self) -> str:
        return f"{URL_PREFIX}/{self.slug}/rss.xml"


class ArticleEntry(BaseModel, extra="forbid"):
    outlet: str
    title: str
    summary: str


class Event(BaseModel, extra="forbid"):
    slug: str
    illustration: str | None = None
    age_hours: float
    paragraphs: list[str]
    articles: list[ArticleEntry]


@dataclass(frozen=True, slots=True)
class SampleArticle:
    path: str
    outlet: Outlet
    event: Event
    category: Category
    title: str
    summary: str
    age: timedelta

    @property
    def section_name(self) -> str:
        return SECTION_NAMES[self.category]


def _read_tables(file_stem: str, key: str) -> list[object]:
    with (DATA_DIRECTORY / f"{file_stem}.toml").open("rb") as file:
        return list(tomllib.load(file)[key])


def _load_articles(category: Category) -> Iterator[SampleArticle]:
    outlets_by_slug = {outlet.slug: outlet for outlet in OUTLETS}
    section_slug = create_slug(SECTION_NAMES[category])
    for event in map(Event.model_validate, _read_tables(category, "events")):
        for index, entry in enumerate(event.articles):
            yield SampleArticle(
                path=f"{URL_PREFIX}/{entry.outlet}/{section_slug}/{event.slug}-{index + 1}",
                outlet=outlets_by_slug[entry.outlet],
                event=event,
                category=category,
                title=entry.title,
                summary=entry.summary,
                age=timedelta(hours=event.age_hours) - index * ARTICLE_INTERVAL,
            )


OUTLETS = [Outlet.model_validate(table) for table in _read_tables("outlets", "outlets")]
ARTICLES_BY_PATH = {
    article.path: article for category in Category for article in _load_articles(category)
}


def list_outlet_articles(outlet_slug: str) -> list[SampleArticle]:
    """Return the articles of the outlet `outlet_slug`, newest first."""
    articles = ARTICLES_BY_PATH.values()
    return sorted(
        (article for article in articles if article.outlet.slug == outlet_slug),
        key=lambda article: article.age,
    )
