"""The terms and sources of a cluster's articles, aggregated once for all its comparisons."""

from collections import Counter
from itertools import chain
from typing import NamedTuple, Self

from yelpaze.domain.clusters import Cluster


class MissingShares(NamedTuple):
    names: float
    key_terms: float
    speakers: float


class ClusterProfile(NamedTuple):
    source_ids: set[str]
    # The number of articles that contain each term.
    term_counts: Counter[str]
    names: set[str]
    key_terms: set[str]
    speakers: set[str]
    # The share of the articles whose title has a speaker.
    statement_share: float

    def calculate_missing_shares(self, other: Self) -> MissingShares:
        """Return the share of each kind of this cluster's terms that `other` never mentions."""

        def calculate_share(terms: set[str]) -> float:
            return 1 - len(other.term_counts.keys() & terms) / len(terms) if terms else 0

        return MissingShares(*map(calculate_share, [self.names, self.key_terms, self.speakers]))


def build_profile(cluster: Cluster) -> ClusterProfile:
    article_terms = [article.terms for article in cluster.articles]
    statement_count = len([terms for terms in article_terms if terms["speakers"]])
    return ClusterProfile(
        source_ids={article.source_id for article in cluster.articles},
        term_counts=Counter(chain.from_iterable(terms["weights"] for terms in article_terms)),
        names={name for terms in article_terms for name in terms["names"]},
        key_terms={term for terms in article_terms for term in terms["key_terms"]},
        speakers={speaker for terms in article_terms for speaker in terms["speakers"]},
        statement_share=statement_count / len(article_terms),
    )
