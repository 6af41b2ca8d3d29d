"""Assigns new articles to clusters, and merges clusters that grow alike."""

from collections.abc import Callable, Sequence
from datetime import timedelta
from itertools import islice
from operator import attrgetter

from yelpaze.domain.clusters import Cluster, ClusterArticle
from yelpaze.domain.similarity import SIMILARITY_THRESHOLD, calculate_similarity
from yelpaze.domain.term_index import TermIndex

CLUSTERING_WINDOW = timedelta(hours=48)
# Trades recall for speed: only the clusters of the articles that a search returns are scored.
SEARCH_RESULT_COUNT = 5

SimilarityFunction = Callable[[Cluster, Cluster, TermIndex], float]


class Clusterer:
    """One clustering run. It changes none of its arguments."""

    def __init__(
        self,
        open_clusters: Sequence[Cluster],
        new_articles: Sequence[ClusterArticle] = (),
        similarity_function: SimilarityFunction = calculate_similarity,
    ) -> None:
        self._new_articles = sorted(new_articles, key=attrgetter("published_at"))
        self._similarity_function = similarity_function
        self._clusters_by_article = {
            article: cluster for cluster in open_clusters for article in cluster.articles
        }
        # Ties in a search keep this order, so today's daily template precedes yesterday's.
        self._index = TermIndex(
            [*reversed(self._new_articles), *reversed(self._clusters_by_article)]
        )

    def assign_new_articles(self) -> list[Cluster]:
        """Return the clusters that contain the new articles. All others are unchanged."""
        for article in self._new_articles:
            cluster = Cluster((article,))
            self._register_cluster(cluster)
            while match := self._find_best_match(cluster):
                cluster = _merge_clusters(match, cluster)
                self._register_cluster(cluster)
        clusters = (self._clusters_by_article[article] for article in self._new_articles)
        return list(dict.fromkeys(clusters))

    def score_candidates(self, cluster: Cluster, search_result_count: int) -> dict[Cluster, float]:
        """Return the similarity to `cluster` of those that a search finds in the time window."""

        def is_in_candidate(article: ClusterArticle) -> bool:
            # A new article has no cluster until it is assigned.
            candidate = self._clusters_by_article.get(article)
            if candidate is None or candidate is cluster:
                return False
            return abs(candidate.last_updated_at - cluster.last_updated_at) <= CLUSTERING_WINDOW

        found_articles = self._index.search_articles(cluster.sampled_articles)
        articles = islice(filter(is_in_candidate, found_articles), search_result_count)
        candidates = dict.fromkeys(self._clusters_by_article[article] for article in articles)
        return {
            candidate: self._similarity_function(cluster, candidate, self._index)
            for candidate in candidates
        }

    def _find_best_match(self, cluster: Cluster) -> Cluster | None:
        similarities = self.score_candidates(cluster, SEARCH_RESULT_COUNT)
        matches = [
            candidate
            for candidate, similarity in similarities.items()
            if similarity >= SIMILARITY_THRESHOLD and _can_merge(cluster, candidate)
        ]
        return max(matches, key=similarities.__getitem__, default=None)

    def _register_cluster(self, cluster: Cluster) -> None:
        self._clusters_by_article.update(dict.fromkeys(cluster.articles, cluster))


def _can_merge(first: Cluster, second: Cluster) -> bool:
    """A curated story takes new articles, but is never merged with another stored story."""
    are_both_stored = bool(first.story_ids and second.story_ids)
    return not (are_both_stored and (first.is_curated or second.is_curated))


def _merge_clusters(first: Cluster, second: Cluster) -> Cluster:
    older, newer = sorted([first, second], key=attrgetter("first_seen_at"))
    return Cluster(
        articles=older.articles + newer.articles,
        story_ids=older.story_ids + newer.story_ids,
        is_curated=older.is_curated or newer.is_curated,
    )
