"""Passes a corpus through the worker's storing and clustering code."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from evaluation.corpus import CorpusArticle
from yelpaze.database import create_database_engine, create_session_factory
from yelpaze.ingestion.pipeline import cluster_pending_articles, store_articles
from yelpaze.ingestion.rss_parser import ParsedArticle
from yelpaze.models import Source
from yelpaze.services.catalogue import load_catalogue

STATEMENT_TIMEOUT = timedelta(minutes=1)


@contextmanager
def open_db_session(database_url: str) -> Iterator[Session]:
    engine = create_database_engine(database_url, STATEMENT_TIMEOUT)
    try:
        with create_session_factory(engine)() as db_session:
            yield db_session
    finally:
        engine.dispose()


def create_sources(
    db_session: Session, articles: Sequence[CorpusArticle], now: datetime
) -> dict[str, UUID]:
    """Create a source without RSS feeds for each domain, and return the ids by domain."""
    sources_by_domain = {
        domain: Source(name=domain, domain=domain, updated_at=now)
        for domain in {article.source for article in articles}
    }
    for outlet in load_catalogue():
        if source := sources_by_domain.get(outlet.domain):
            source.name = outlet.name
            source.leaning = outlet.leaning
            source.leaning_note = outlet.leaning_note
    db_session.add_all(sources_by_domain.values())
    db_session.commit()
    return {domain: source.id for domain, source in sources_by_domain.items()}


def ingest_batch(
    db_session: Session,
    batch: Sequence[CorpusArticle],
    source_ids_by_domain: dict[str, UUID],
    now: datetime,
) -> None:
    """Store and cluster `batch` as one worker run at `now`."""
    articles_by_source_id = defaultdict(list)
    for article in batch:
        articles_by_source_id[source_ids_by_domain[article.source]].append(
            ParsedArticle(
                title=article.title,
                url=article.url,
                summary=article.summary or None,
                image_url=None,
                published_at=article.published_at,
            )
        )
    for source_id, articles in articles_by_source_id.items():
        store_articles(
            db_session, source_id=source_id, rss_category=None, articles=articles, now=now
        )
    cluster_pending_articles(db_session, now)
    db_session.commit()
