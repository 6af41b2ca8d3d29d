"""The routes through which an end-to-end test sets up its data. Only run_e2e_server adds them."""

from datetime import datetime
from uuid import UUID, uuid4

from flask import Blueprint, request, url_for
from pydantic import AwareDatetime
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from yelpaze.api.context import get_db_session
from yelpaze.api.schemas import RequestSchema
from yelpaze.domain.categories import Category
from yelpaze.domain.turkish import create_slug
from yelpaze.ingestion.pipeline import cluster_pending_articles, store_articles
from yelpaze.ingestion.rss_parser import ParsedArticle
from yelpaze.models import Article, Base, EditorAccount, Profile, Role, Source
from yelpaze.services.sources import SourceValues, create_source
from yelpaze.services.story_lock import lock_stories

blueprint = Blueprint("e2e", __name__, url_prefix="/e2e")


class ArticleInput(RequestSchema):
    source: str
    leaning: int | None
    title: str


class ArticleBatch(RequestSchema):
    now: AwareDatetime
    category: Category
    articles: list[ArticleInput]


@blueprint.post("/articles")
def ingest_articles() -> dict[str, list[str]]:
    """Store and cluster the articles as a poll at `now` would, and return their stories' ids."""
    batch = ArticleBatch.model_validate_json(request.get_data())
    db_session = get_db_session()
    lock_stories(db_session)
    urls = [_store_article(db_session, article, batch) for article in batch.articles]
    cluster_pending_articles(db_session, batch.now)
    db_session.commit()
    story_ids = db_session.scalars(select(Article.story_id).where(Article.url.in_(urls)).distinct())
    return {"storyIds": [str(story_id) for story_id in story_ids]}


@blueprint.get("/articles/<uuid:page_id>")
def get_article_page(page_id: UUID) -> str:
    return "<!doctype html><title>Haber</title><p>Haberin tam metni</p>"


@blueprint.delete("/data")
def delete_data() -> tuple[str, int]:
    """Delete every row except the editor's account and profile."""
    db_session = get_db_session()
    lock_stories(db_session)
    # A poll that is in progress stores nothing for an inactive source.
    db_session.execute(update(Source).values(active=False))
    db_session.execute(delete(Profile).where(Profile.role == Role.READER))
    for table in reversed(Base.metadata.sorted_tables):
        if table.name not in (EditorAccount.__tablename__, Profile.__tablename__):
            db_session.execute(delete(table))
    db_session.commit()
    return "", 204


def _store_article(db_session: Session, article: ArticleInput, batch: ArticleBatch) -> str:
    """Return the URL that the article was given."""
    url = url_for(".get_article_page", page_id=uuid4(), _external=True)
    parsed_article = ParsedArticle(
        title=article.title, url=url, summary=None, image_url=None, published_at=batch.now
    )
    store_articles(
        db_session,
        source_id=_find_or_create_source(db_session, article, batch.now).id,
        rss_category=batch.category,
        articles=[parsed_article],
        now=batch.now,
    )
    return url


def _find_or_create_source(db_session: Session, article: ArticleInput, now: datetime) -> Source:
    source = db_session.scalar(select(Source).where(Source.name == article.source))
    if source is not None:
        return source
    values = SourceValues(
        name=article.source,
        domain=f"{create_slug(article.source)}.example",
        leaning=article.leaning,
        leaning_note=None,
        active=True,
        categories_by_rss_url={},
    )
    return create_source(db_session, values, now)
