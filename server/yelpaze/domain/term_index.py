"""TF-IDF vectors and an inverted index over the articles of one clustering run."""

import math
from collections import defaultdict
from collections.abc import Iterable, Sequence

from yelpaze.domain.clusters import ClusterArticle

# A search reads the heaviest terms first, and takes no further term after this many postings.
POSTING_BUDGET = 250
# Relative to the best match, which is usually an article of the query itself.
MIN_RELATIVE_SCORE = 0.18
# Added to the article count, so that a term shared by the only two articles still has weight.
PRIOR_ARTICLE_COUNT = 50

Vector = dict[str, float]


class TermIndex:
    def __init__(self, articles: Sequence[ClusterArticle]) -> None:
        self._article_count = len(articles) + PRIOR_ARTICLE_COUNT
        self._vectors: dict[ClusterArticle, Vector] = {}
        self._postings: dict[str, list[ClusterArticle]] = defaultdict(list)
        for article in articles:
            for term in article.terms["weights"]:
                self._postings[term].append(article)

    def calculate_cosine(self, first: ClusterArticle, second: ClusterArticle) -> float:
        first_vector, second_vector = self._get_vector(first), self._get_vector(second)
        return math.fsum(
            first_vector[term] * second_vector[term]
            for term in first_vector.keys() & second_vector.keys()
        )

    def search_articles(self, query_articles: Iterable[ClusterArticle]) -> list[ClusterArticle]:
        """Return the articles that share the heaviest terms of the query, best first."""
        query: Vector = defaultdict(float)
        for article in query_articles:
            for term, weight in self._get_vector(article).items():
                query[term] += weight
        scores: dict[ClusterArticle, float] = defaultdict(float)
        posting_count = 0
        for term in sorted(query, key=lambda term: (-query[term], term)):
            term_score = query[term] * self._calculate_idf(term)
            for article in self._postings[term]:
                scores[article] += term_score
            posting_count += len(self._postings[term])
            if posting_count >= POSTING_BUDGET:
                break
        min_score = MIN_RELATIVE_SCORE * max(scores.values(), default=0)
        matches = [article for article, score in scores.items() if score >= min_score]
        return sorted(matches, key=scores.__getitem__, reverse=True)

    def _get_vector(self, article: ClusterArticle) -> Vector:
        """Return the unit TF-IDF vector of `article`, calculated on first use."""
        if article not in self._vectors:
            vector = {
                term: weight * self._calculate_idf(term)
                for term, weight in article.terms["weights"].items()
            }
            norm = math.hypot(*vector.values())
            self._vectors[article] = {term: weight / norm for term, weight in vector.items()}
        return self._vectors[article]

    def _calculate_idf(self, term: str) -> float:
        return math.log(self._article_count / len(self._postings[term]))
