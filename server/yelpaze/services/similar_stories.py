"""Suggests the stories that an editor may want to merge with another."""

import heapq
from uuid import UUID

from sqlalchemy import extract, func, select
from sqlalchemy.orm import Session

from yelpaze.domain.clusterer import Clusterer
from yelpaze.models import Story
from yelpaze.services.stories import resolve_story
from yelpaze.services.story_clusters import build_window_condition, load_clusters

# A search returns articles, several of which belong to one story.
SEARCH_RESULTS_PER_STORY = 5
# Bounds the time and the memory of a request on a day with many articles.
MAX_COMPARED_STORY_COUNT = 2_000


def find_similar_story_ids(db_session: Session, story_id: UUID, limit: int) -> list[UUID]:
    """Return other open stories within the clustering window, the most similar first."""
    story = resolve_story(db_session, story_id)
    nearest_story_ids = (
        select(Story.id)
        .where(build_window_condition(story.last_updated_at, story.last_updated_at))
        .order_by(func.abs(extract("epoch", Story.first_seen_at - story.first_seen_at)))
        .limit(MAX_COMPARED_STORY_COUNT)
        .correlate(None)
    )
    clusters = load_clusters(db_session, Story.id.in_(nearest_story_ids))
    own_cluster = next((cluster for cluster in clusters if story.id in cluster.story_ids), None)
    if own_cluster is None:
        return []
    similarities = Clusterer(clusters).score_candidates(
        own_cluster, limit * SEARCH_RESULTS_PER_STORY
    )
    best_clusters = heapq.nlargest(
        limit,
        (cluster for cluster in clusters if cluster is not own_cluster),
        key=lambda cluster: (similarities.get(cluster, 0), len(cluster.articles)),
    )
    return [cluster.story_ids[0] for cluster in best_clusters]
