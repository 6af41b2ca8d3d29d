"""Ingests recorded articles as the worker would, into a separate database."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime
from pathlib import Path
from typing import BinaryIO

import click
from pydantic_core import to_json
from sqlalchemy import select

from dev_database import recreate_database
from evaluation.corpus import CorpusArticle, corpus_argument, read_corpus, split_into_batches
from evaluation.database_replay import create_sources, ingest_batch, open_db_session
from evaluation.measures import is_listed, measure_categories, measure_grouping
from yelpaze.models import Article, Story


@click.command()
@corpus_argument
@click.option("--output", type=click.File("wb"), help="Gets one JSON line for each input line.")
@click.option("--database", default="yelpaze_replay", help="Is dropped and created again.")
def replay_corpus(corpus_path: Path, output: BinaryIO | None, database: str) -> None:
    """Cluster the articles of FILE in hourly batches, shifted in time so that the file ends now."""
    now = datetime.now(UTC)
    articles = read_corpus(corpus_path)
    time_shift = now - max(article.published_at for article in articles)
    for article in articles:
        article.published_at += time_shift

    with open_db_session(recreate_database(database)) as db_session:
        source_ids_by_domain = create_sources(db_session, articles, now)
        for batch_end, batch in split_into_batches(articles):
            ingest_batch(db_session, batch, source_ids_by_domain, batch_end)
        rows = db_session.execute(select(Article.url, Story).join_from(Article, Story))
        stories_by_url = dict(rows.all())

    if output:
        output.writelines(_serialize_story(stories_by_url.get(article.url)) for article in articles)
    _print_report(articles, stories_by_url)


def _serialize_story(story: Story | None) -> bytes:
    result = {
        "story_id": story and story.id,
        "category": story and story.category,
        "headline": story and story.headline,
        "tags": story and [tag["label"] for tag in story.tags],
    }
    return to_json(result) + b"\n"


def _print_report(articles: Sequence[CorpusArticle], stories_by_url: dict[str, Story]) -> None:
    articles_by_story = defaultdict(list)
    for article in articles:
        articles_by_story[stories_by_url[article.url]].append(article)
    groups = articles_by_story.values()
    click.echo(
        f"{len(articles)} articles, {len(groups)} stories, "
        f"{sum(map(is_listed, groups))} with two or more sources"
    )
    if all(article.story_label for article in articles):
        click.echo(measure_grouping(groups))
    if all(article.category_label for article in articles):
        click.echo(
            measure_categories(
                (story.category, group) for story, group in articles_by_story.items()
            )
        )


if __name__ == "__main__":
    replay_corpus()
