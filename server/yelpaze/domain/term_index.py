"""TF-IDF vectors and an inverted index over the articles of one clustering run."""

import math
from collections import Counter, defaultdict
from collections.abc import Sequence

from yelpaze.domain.clusters import ClusterArticle

# A search reads the heaviest terms first, and takes no further term after this many postings.
POSTING_BUDGET = 700
# Added to the article count, so that a term shared by the only two articles still has weight.
PRIOR_ARTICLE_COUNT = 50

Vector = dict[str, float]


class TermIndex:
    def __init__(self, articles: Sequence[ClusterArticle]) -> None:
        postings: dict[str, list[ClusterArticle]] = defaultdict(list)
        for article in articles:
            for term in article.terms["weights"]:
                postings[term].append(article)
        self._postings = postings
        self._article_count = len(articles) + PRIOR_ARTICLE_COUNT
        self._vectors: dict[ClusterArticle, Vector] = {}

    def calculate_cosine(self, first: ClusterArticle, second: ClusterArticle) -> float:
        first_vector, second_vector = self._get_vector(first), self._get_vector(second)
        shared_terms = first_vector.keys() & second_vector.keys()
        return math.fsum([first_vector[term] * second_vector[term] for term in shared_terms])

    def search_articles(self, query_articles: Sequence[ClusterArticle]) -> list[ClusterArticle]:
        """Return articles by how many of the heaviest terms of `query_articles` they have."""
        query: Vector = defaultdict(float)
        for article in query_articles:
            for term, weight in self._get_vector(article).items():
                query[term] += weight
        postings: list[ClusterArticle] = []
        for term in sorted(query, key=query.__getitem__, reverse=True):
            if len(postings) >= POSTING_BUDGET:
                break
            postings += self._postings[term]
        term_counts = Counter(postings)
        return sorted(term_counts, key=term_counts.__getitem__, reverse=True)

    def _get_vector(self, article: ClusterArticle) -> Vector:
        """Return the unit TF-IDF vector of `article`, calculated on first use."""
        if article not in self._vectors:
            vector = {
                term: weight * math.log(self._article_count / len(self._postings[term]))
                for term, weight in article.terms["weights"].items()
            }
            norm = math.hypot(*vector.values())
            self._vectors[article] = {term: weight / norm for term, weight in vector.items()}
        return self._vectors[article]
