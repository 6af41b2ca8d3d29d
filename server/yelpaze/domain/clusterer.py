"""Assigns new articles to clusters, and merges clusters that grow alike."""

from collections.abc import Callable, Iterable, Sequence
from datetime import timedelta
from itertools import islice
from operator import attrgetter

from yelpaze.domain.clusters import Cluster, ClusterArticle
from yelpaze.domain.similarity import SIMILARITY_THRESHOLD, calculate_similarity
from yelpaze.domain.term_index import TermIndex

CLUSTERING_WINDOW = timedelta(hours=48)
# Trades recall for speed: only the clusters of the articles that a search returns are scored.
SEARCH_RESULT_COUNT = 5
# A search result below this cosine with the new article almost never leads to a match.
MIN_SEARCH_RESULT_COSINE = 0.15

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
            self._assign_article(article)
        clusters = (self._clusters_by_article[article] for article in self._new_articles)
        return list(dict.fromkeys(clusters))

    def score_candidates(self, cluster: Cluster, search_result_count: int) -> dict[Cluster, float]:
        """Return the similarity to `cluster` of those that a search finds in the time window."""
        search_results = self._index.search_articles(cluster.sampled_articles)
        articles = self._select_search_results(cluster, search_results, search_result_count)
        return self._score_clusters(cluster, articles)

    def _assign_article(self, article: ClusterArticle) -> None:
        """Join `article` to its best match, then merge the grown cluster with further matches."""
        cluster = Cluster((article,))
        self._register_cluster(cluster)
        search_results = self._index.search_articles([article])
        while match := self._find_best_match(cluster, article, search_results):
            cluster = _merge_clusters(match, cluster)
            self._register_cluster(cluster)

    def _find_best_match(
        self, cluster: Cluster, new_article: ClusterArticle, search_results: list[ClusterArticle]
    ) -> Cluster | None:
        articles = [
            article
            for article in self._select_search_results(cluster, search_results, SEARCH_RESULT_COUNT)
            if self._index.calculate_cosine(new_article, article) >= MIN_SEARCH_RESULT_COSINE
        ]
        similarities = self._score_clusters(cluster, articles)
        matches = [
            candidate
            for candidate, similarity in similarities.items()
            if similarity >= SIMILARITY_THRESHOLD and _can_merge(cluster, candidate)
        ]
        return max(matches, key=similarities.__getitem__, default=None)

    def _select_search_results(
        self, cluster: Cluster, search_results: list[ClusterArticle], result_count: int
    ) -> Iterable[ClusterArticle]:
        """Return the first `result_count` results that are in other clusters in the time window."""

        def is_in_candidate(article: ClusterArticle) -> bool:
            # A new article has no cluster until it is assigned.
            candidate = self._clusters_by_article.get(article)
            if candidate is None or candidate is cluster:
                return False
            return abs(candidate.last_updated_at - cluster.last_updated_at) <= CLUSTERING_WINDOW

        return islice(filter(is_in_candidate, search_results), result_count)

    def _score_clusters(
        self, cluster: Cluster, articles: Iterable[ClusterArticle]
    ) -> dict[Cluster, float]:
        candidates = dict.fromkeys(self._clusters_by_article[article] for article in articles)
        return {
            candidate: self._similarity_function(cluster, candidate, self._index)
            for candidate in candidates
        }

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
