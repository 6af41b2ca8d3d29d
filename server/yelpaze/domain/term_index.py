"""Term frequencies and an inverted index over the articles of one clustering run."""

import math
from collections import Counter, defaultdict
from collections.abc import Callable, Sequence
from functools import cache, partial
from operator import mul

from yelpaze.domain.cluster_profile import build_profile
from yelpaze.domain.clusters import Cluster, ClusterArticle

# A search reads the heaviest terms first, and takes no further term after this many postings.
# A larger budget reaches common terms, which let long unrelated articles outrank short matches.
POSTING_BUDGET = 200
# Added to the article count, so that a term shared by the only two articles still has weight.
PRIOR_ARTICLE_COUNT = 50
# Counts are scaled to an index of this size, so that a score means the same in a new database.
REFERENCE_ARTICLE_COUNT = 1000


class TermIndex:
    def __init__(self, articles: Sequence[ClusterArticle]) -> None:
        postings: dict[str, list[ClusterArticle]] = defaultdict(list)
        for article in articles:
            for term in article.terms["weights"]:
                postings[term].append(article)
        self._postings = postings
        self._article_count = len(articles) + PRIOR_ARTICLE_COUNT
        # A run reads few of its terms, articles and clusters, so these are calculated on first
        # use. The caches are freed with the index.
        self._get_idf = cache(partial(_calculate_idf, postings, self._article_count))
        self._get_norm = cache(partial(_calculate_norm, self._get_idf))
        self.get_profile = cache(build_profile)

    def calculate_cosine(self, first: ClusterArticle, second: ClusterArticle) -> float:
        first_weights, second_weights = first.terms["weights"], second.terms["weights"]
        products = [
            first_weights[term] * second_weights[term] * self._get_idf(term) ** 2
            for term in first_weights.keys() & second_weights.keys()
        ]
        if not products:
            return 0
        return math.fsum(products) / (self._get_norm(first) * self._get_norm(second))

    def count_exclusive_terms(self, first: Cluster, second: Cluster) -> float:
        """Count the terms that an article of `first` shares with one of `second`, on average.

        Each term counts as the share of its articles that are in these two clusters.
        """
        first_counts = self.get_profile(first).term_counts
        second_counts = self.get_profile(second).term_counts
        count_scale = REFERENCE_ARTICLE_COUNT / self._article_count
        weighted_pair_counts = []
        for term in first_counts.keys() & second_counts.keys():
            first_count, second_count = first_counts[term], second_counts[term]
            inside_count = first_count + second_count
            outside_count = (len(self._postings[term]) - inside_count) * count_scale
            exclusivity = inside_count / (inside_count + outside_count)
            weighted_pair_counts.append(first_count * second_count * exclusivity)
        return math.fsum(weighted_pair_counts) / (len(first.articles) * len(second.articles))

    def search_articles(self, query_articles: Sequence[ClusterArticle]) -> list[ClusterArticle]:
        """Return articles by how many of the heaviest terms of `query_articles` they have."""
        query: dict[str, float] = defaultdict(float)
        for article in query_articles:
            norm = self._get_norm(article)
            for term, weight in article.terms["weights"].items():
                query[term] += weight * self._get_idf(term) / norm
        postings: list[ClusterArticle] = []
        for term in sorted(query, key=query.__getitem__, reverse=True):
            if len(postings) >= POSTING_BUDGET:
                break
            postings += self._postings[term]
        term_counts = Counter(postings)
        return sorted(term_counts, key=term_counts.__getitem__, reverse=True)


def _calculate_idf(
    postings: dict[str, list[ClusterArticle]], article_count: int, term: str
) -> float:
    return math.log(article_count / len(postings[term]))


def _calculate_norm(get_idf: Callable[[str], float], article: ClusterArticle) -> float:
    """Return the length of the TF-IDF vector of `article`."""
    weights = article.terms["weights"]
    return math.hypot(*map(mul, weights.values(), map(get_idf, weights)))
