"""TF-IDF vectors and an inverted index over the articles of one clustering run."""

import heapq
import math
from collections import defaultdict
from collections.abc import Iterable, Sequence

from yelpaze.domain.clusters import ClusterArticle

QUERY_TERM_COUNT = 12
# Added to the article count, so that a term shared by the only two articles still has weight.
PRIOR_ARTICLE_COUNT = 500

Vector = dict[str, float]


class TermIndex:
    def __init__(self, articles: Sequence[ClusterArticle]) -> None:
        self._article_count = len(articles) + PRIOR_ARTICLE_COUNT
        self._vectors: dict[ClusterArticle, Vector] = {}
        self._postings: dict[str, list[ClusterArticle]] = defaultdict(list)
        for article in articles:
            for term in article.term_weights:
                self._postings[term].append(article)

    def get_vector(self, article: ClusterArticle) -> Vector:
        """Return the unit TF-IDF vector of `article`, calculated on first use."""
        if article not in self._vectors:
            vector = {
                term: weight * self._calculate_idf(term)
                for term, weight in article.term_weights.items()
            }
            norm = math.hypot(*vector.values())
            self._vectors[article] = {term: weight / norm for term, weight in vector.items()}
        return self._vectors[article]

    def search_articles(self, query_articles: Iterable[ClusterArticle]) -> list[ClusterArticle]:
        """Return the articles that have any of the heaviest terms of the query, best first."""
        query: Vector = defaultdict(float)
        for article in query_articles:
            for term, weight in self.get_vector(article).items():
                if len(self._postings[term]) > 1:
                    query[term] += weight
        scores: dict[ClusterArticle, float] = defaultdict(float)
        for term in heapq.nlargest(QUERY_TERM_COUNT, query, key=lambda term: (query[term], term)):
            term_score = query[term] * self._calculate_idf(term)
            for article in self._postings[term]:
                scores[article] += term_score
        return sorted(scores, key=scores.__getitem__, reverse=True)

    def _calculate_idf(self, term: str) -> float:
        return math.log(self._article_count / len(self._postings[term]))
