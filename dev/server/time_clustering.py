"""Measures the CPU time of clustering, and the duration and memory of one worker run."""

import gc
import multiprocessing
import resource
import sys
import time
from collections.abc import Sequence
from multiprocessing.pool import Pool
from pathlib import Path
from uuid import UUID

import click

from dev_database import drop_database, recreate_database
from evaluation.corpus import CorpusArticle, corpus_argument, read_corpus, split_into_batches
from evaluation.database_replay import create_sources, ingest_batch, open_db_session
from evaluation.memory_replay import MemoryReplay

DATABASE_NAME = "yelpaze_clustering_timing"
RUN_ARTICLE_COUNT = 50
# ru_maxrss is in bytes on macOS and in kilobytes on Linux.
MAX_RSS_UNITS_PER_MEGABYTE = 1024**2 if sys.platform == "darwin" else 1024


@click.command()
@corpus_argument
def time_clustering(corpus_path: Path) -> None:
    """Time clustering of FILE without the database, then one worker run on each of its days."""
    # A child inherits its parent's peak memory, so it starts before the corpus is loaded.
    with multiprocessing.get_context("spawn").Pool(processes=1) as worker_pool:
        articles = read_corpus(corpus_path)
        # A worker does not hold the corpus, so garbage collections must not traverse it.
        gc.freeze()
        start_time = time.process_time()
        MemoryReplay(articles).cluster_articles()
        article_ms = 1000 * (time.process_time() - start_time) / len(articles)
        click.echo(f"Without the database: {article_ms:.2f} ms of CPU an article")

        database_url = recreate_database(DATABASE_NAME)
        try:
            _time_worker_runs(articles, database_url, worker_pool)
        finally:
            drop_database(database_url)


def _time_worker_runs(
    articles: Sequence[CorpusArticle], database_url: str, worker_pool: Pool
) -> None:
    measured_dates = set()
    with open_db_session(database_url) as db_session:
        source_ids_by_domain = create_sources(db_session, articles, articles[0].published_at)
        for batch_end, batch in split_into_batches(articles):
            if len(batch) >= RUN_ARTICLE_COUNT and batch_end.date() not in measured_dates:
                measured_dates.add(batch_end.date())
                arguments = (database_url, batch[:RUN_ARTICLE_COUNT], source_ids_by_domain)
                click.echo(f"{batch_end.date()}: {worker_pool.apply(_time_worker_run, arguments)}")
            ingest_batch(db_session, batch, source_ids_by_domain, batch_end)


def _time_worker_run(
    database_url: str, batch: Sequence[CorpusArticle], source_ids_by_domain: dict[str, UUID]
) -> str:
    start_time = time.perf_counter()
    with open_db_session(database_url) as db_session:
        ingest_batch(db_session, batch, source_ids_by_domain, batch[-1].published_at)
    duration_seconds = time.perf_counter() - start_time
    peak_megabytes = resource.getrusage(resource.RUSAGE_SELF).ru_maxrss / MAX_RSS_UNITS_PER_MEGABYTE
    return f"{len(batch)} articles in {duration_seconds:.2f} s, peak memory {peak_megabytes:.0f} MB"


if __name__ == "__main__":
    time_clustering()
