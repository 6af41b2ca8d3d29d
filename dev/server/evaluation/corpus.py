"""Reads a JSON Lines file of articles, and divides it into hourly batches."""

import gzip
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from itertools import groupby
from pathlib import Path

import click
from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, ValidationError

from yelpaze.domain.categories import Category

BATCH_DURATION = timedelta(hours=1)
# PostgreSQL cannot store NUL in text.
TEXT_PATTERN = r"^[^\x00]*$"

corpus_argument = click.argument("corpus_path", metavar="FILE", type=click.Path(path_type=Path))


class CorpusArticle(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    source: str = Field(min_length=1, pattern=TEXT_PATTERN)
    url: str = Field(pattern=r"^https?://[^\x00]+$")
    title: str = Field(min_length=1, pattern=TEXT_PATTERN)
    summary: str | None = Field(default=None, pattern=TEXT_PATTERN)
    published_at: AwareDatetime
    story_label: str | None = None
    category_label: Category | None = None


def read_corpus(path: Path) -> list[CorpusArticle]:
    """Return the articles of `path` in file order. A name that ends in .gz is decompressed."""
    try:
        content = gzip.decompress(path.read_bytes()) if path.suffix == ".gz" else path.read_bytes()
    except (OSError, EOFError) as error:
        raise click.ClickException(f"Cannot read {path}: {error}") from error
    articles = [
        _parse_line(line, f"{path}, line {line_number}")
        for line_number, line in enumerate(content.splitlines(), start=1)
        if line.strip()
    ]
    if not articles:
        raise click.ClickException(f"{path} has no articles")
    return articles


def split_into_batches(
    articles: Sequence[CorpusArticle],
) -> Iterator[tuple[datetime, list[CorpusArticle]]]:
    """Yield each hour's end time and articles. The last hour ends with the last article."""
    ordered_articles = sorted(articles, key=lambda article: (article.published_at, article.url))
    end_time = ordered_articles[-1].published_at
    for remaining_batch_count, batch in groupby(
        ordered_articles, key=lambda article: (end_time - article.published_at) // BATCH_DURATION
    ):
        yield end_time - remaining_batch_count * BATCH_DURATION, list(batch)


def _parse_line(line: bytes, location: str) -> CorpusArticle:
    try:
        return CorpusArticle.model_validate_json(line)
    except ValidationError as error:
        first_error = error.errors()[0]
        message = ": ".join([location, *map(str, first_error["loc"]), first_error["msg"]])
        raise click.ClickException(message) from error
