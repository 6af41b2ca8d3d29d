"""The 0–1 score of whether two clusters report one event. docs/clustering.md has the method."""

import math
import operator
from datetime import timedelta
from itertools import product
from statistics import fmean
from typing import NamedTuple

from yelpaze.domain.clusters import Cluster, ClusterArticle
from yelpaze.domain.term_index import TermIndex

SIMILARITY_THRESHOLD = 0.82
ONE_HOUR = timedelta(hours=1)

# Gold prices, weather and lottery results recur daily in the same words, so beyond this gap
# matching text is weak evidence and each further hour lowers the logit.
SAME_DAY_GAP_HOURS = 16
NEXT_DAY_PENALTY_PER_HOUR = 0.5
# At this maximum, only a verbatim copy from a further source still joins.
MAX_NEXT_DAY_PENALTY = 3.6
# Within this gap, another source's identical title joins whatever the summaries say.
IDENTICAL_TITLE_GAP_HOURS = 20


class Features(NamedTuple):
    # The cosine of each article of the smaller cluster with its nearest in the other, averaged.
    text_cosine: float
    # The share of a title's names that the other article lacks, averaged over the article pairs.
    missing_names: float
    # The share of the article pairs whose titles attribute a statement to the same speaker.
    same_speaker: float
    # ln(1 + hours between the first articles of the two clusters).
    time_gap: float
    # ln(1 + sources in both clusters). An outlet that publishes again often has a new event.
    repeated_sources: float
    # 1 if one source wrote every article. Its boilerplate makes unrelated articles alike.
    single_source: float


class SimilarityModel(NamedTuple):
    weights: Features
    intercept: float

    def calculate_logit(self, features: Features) -> float:
        return self.intercept + sum(map(operator.mul, self.weights, features))


# Fitted with `npm run clustering:fit`.
FITTED_MODEL = SimilarityModel(
    weights=Features(
        text_cosine=9.5,
        missing_names=-2.9,
        same_speaker=1.1,
        time_gap=-0.8,
        repeated_sources=-1.1,
        single_source=-4.3,
    ),
    intercept=-1.21,
)


def calculate_similarity(
    first: Cluster, second: Cluster, index: TermIndex, model: SimilarityModel = FITTED_MODEL
) -> float:
    gap_hours = _calculate_gap_hours(first, second)
    logit = model.calculate_logit(extract_features(first, second, index))
    excess_hours = max(0, gap_hours - SAME_DAY_GAP_HOURS)
    logit -= min(NEXT_DAY_PENALTY_PER_HOUR * excess_hours, MAX_NEXT_DAY_PENALTY)
    similarity = calculate_sigmoid(logit)
    if gap_hours <= IDENTICAL_TITLE_GAP_HOURS and _has_identical_title(first, second):
        return max(similarity, SIMILARITY_THRESHOLD)
    return similarity


def extract_features(first: Cluster, second: Cluster, index: TermIndex) -> Features:
    smaller, larger = sorted([first, second], key=lambda cluster: len(cluster.articles))
    all_pairs = list(product(smaller.sampled_articles, larger.sampled_articles))
    cross_source_pairs = [pair for pair in all_pairs if pair[0].source_id != pair[1].source_id]
    pairs = cross_source_pairs or all_pairs
    nearest_cosines: dict[ClusterArticle, float] = {}
    for article, other in pairs:
        cosine = index.calculate_cosine(article, other)
        nearest_cosines[article] = max(cosine, nearest_cosines.get(article, 0))
    return Features(
        text_cosine=fmean(nearest_cosines.values()),
        missing_names=fmean([_calculate_missing_name_share(*pair) for pair in pairs]),
        same_speaker=fmean([_has_same_speaker(*pair) for pair in pairs]),
        time_gap=math.log1p(_calculate_gap_hours(first, second)),
        repeated_sources=math.log1p(len(first.source_ids & second.source_ids)),
        single_source=not cross_source_pairs,
    )


def calculate_sigmoid(logit: float) -> float:
    # Equals 1 / (1 + exp(-logit)), which overflows for a very negative logit.
    return (1 + math.tanh(logit / 2)) / 2


def _calculate_gap_hours(first: Cluster, second: Cluster) -> float:
    """Measured between first articles, so that joining does not extend a story's reach."""
    return abs(first.first_seen_at - second.first_seen_at) / ONE_HOUR


def _calculate_missing_name_share(first: ClusterArticle, second: ClusterArticle) -> float:
    share = 0.0
    for article, other in ((first, second), (second, first)):
        names = article.terms["title_names"]
        for name in names:
            if name not in other.terms["weights"]:
                share += 0.5 / len(names)
    return share


def _has_same_speaker(first: ClusterArticle, second: ClusterArticle) -> bool:
    return not set(first.terms["speakers"]).isdisjoint(second.terms["speakers"])


def _has_identical_title(first: Cluster, second: Cluster) -> bool:
    return any(
        article.terms["folded_title"] == other.terms["folded_title"]
        and article.source_id != other.source_id
        for article, other in product(first.sampled_articles, second.sampled_articles)
    )
