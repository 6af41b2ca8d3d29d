"""The 0–1 score of whether two clusters report one event."""

import math
from datetime import timedelta
from itertools import product

from yelpaze.domain.clusters import Cluster
from yelpaze.domain.term_index import TermIndex

SIMILARITY_THRESHOLD = 0.82


def calculate_similarity(first: Cluster, second: Cluster, index: TermIndex) -> float:
    vector_pairs = list(
        product(map(index.get_vector, first.articles), map(index.get_vector, second.articles))
    )
    cosine = sum(
        left[term] * right[term] for left, right in vector_pairs for term in left.keys() & right
    ) / len(vector_pairs)
    gap_hours = abs(first.first_seen_at - second.first_seen_at) / timedelta(hours=1)
    is_single_source = len(first.source_ids | second.source_ids) == 1
    logit = 14.1 * cosine - 0.6 * math.log1p(gap_hours) - 5.9 * is_single_source - 2.6
    return 1 / (1 + math.exp(0.4 * max(0, gap_hours - 18) - logit))
