"""The starter catalogue of real outlets."""

from datetime import datetime
from importlib.resources import files

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from yelpaze.domain.categories import Category
from yelpaze.models import Source
from yelpaze.services.sources import SourceValues, create_source

CATALOGUE_PATH = files("yelpaze") / "data" / "catalogue.json"


class CatalogueRssFeed(BaseModel):
    url: str
    category: Category | None


class CatalogueEntry(BaseModel):
    name: str
    domain: str
    leaning: int | None
    leaning_note: str = Field(alias="leaningNote")
    rss_feeds: list[CatalogueRssFeed] = Field(alias="rssFeeds")


def load_catalogue() -> list[SourceValues]:
    entries = TypeAdapter(list[CatalogueEntry]).validate_json(CATALOGUE_PATH.read_bytes())
    return [
        SourceValues(
            name=entry.name,
            domain=entry.domain,
            leaning=entry.leaning,
            leaning_note=entry.leaning_note,
            active=True,
            categories_by_rss_url={rss_feed.url: rss_feed.category for rss_feed in entry.rss_feeds},
        )
        for entry in entries
    ]


def import_catalogue(db_session: Session, now: datetime) -> int:
    """Add the outlets that are not stored yet, and return their number. Change no other source."""
    known_domains = {
        *db_session.scalars(select(Source.domain)),
        *db_session.scalars(select(Source.catalogue_domain)),
    }
    new_outlets = [outlet for outlet in load_catalogue() if outlet.domain not in known_domains]
    for outlet in new_outlets:
        create_source(db_session, outlet, now).catalogue_domain = outlet.domain
    return len(new_outlets)
