"""Builds the inputs of clustering."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from yelpaze.domain.clusters import Cluster, ClusterArticle
from yelpaze.domain.terms import analyze_article

START_TIME = datetime(2026, 3, 2, 6, tzinfo=UTC)


def build_article(title, summary=None, *, source=None, hour=0):
    """Build an article published `hour` hours after START_TIME, by default from a new source."""
    return ClusterArticle(
        id=uuid4(),
        source_id=source or str(uuid4()),
        title=title,
        published_at=START_TIME + timedelta(hours=hour),
        terms=analyze_article(title, summary),
    )


def build_stored_cluster(*articles, is_curated=False):
    return Cluster(articles, story_ids=(uuid4(),), is_curated=is_curated)
