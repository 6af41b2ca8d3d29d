"""The 0–1 score of whether two clusters report one event. docs/clustering.md has the method."""

import math
import operator
from datetime import timedelta
from itertools import product
from statistics import fmean
from typing import NamedTuple

from yelpaze.domain.clusters import Cluster
from yelpaze.domain.term_index import TermIndex

SIMILARITY_THRESHOLD = 0.82
ONE_HOUR = timedelta(hours=1)

# Gold prices, weather and lottery results recur daily in the same words, so beyond this gap
# matching text is weak evidence and each further hour lowers the logit.
SAME_DAY_GAP_HOURS = 16
NEXT_DAY_PENALTY_PER_HOUR = 0.5
# At this maximum, a verbatim title from a further source still joins.
MAX_NEXT_DAY_PENALTY = 2.5
# Within this gap, another source's identical title joins whatever the summaries say.
IDENTICAL_TITLE_GAP_HOURS = 20


class Features(NamedTuple):
    # The square root of the mean cosine of the smaller cluster's articles with their nearest.
    text_cosine: float
    # ln(1 + shared terms that few other articles have). A template's terms recur elsewhere.
    exclusive_terms: float
    # The share of a cluster's names that the other never mentions, on the side where it is lower.
    # A short text omits names, but only another event also has names of its own.
    conflicting_names: float
    # The same share for key terms.
    conflicting_key_terms: float
    # The share of a cluster's speakers that the other never mentions, averaged over both sides.
    missing_speakers: float
    # The share of the article pairs in which both titles have a speaker. Outlets quote different
    # passages of one speech, so its reports have few words in common.
    both_statements: float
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
        text_cosine=7.27,
        exclusive_terms=1.86,
        conflicting_names=-2.55,
        conflicting_key_terms=-2.24,
        missing_speakers=-2.85,
        both_statements=1.39,
        time_gap=-0.63,
        repeated_sources=-2.29,
        single_source=-1.76,
    ),
    intercept=-4.0,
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
    first_profile, second_profile = index.get_profile(first), index.get_profile(second)
    is_single_source = len(first_profile.source_ids | second_profile.source_ids) == 1
    first_missing = first_profile.calculate_missing_shares(second_profile)
    second_missing = second_profile.calculate_missing_shares(first_profile)
    return Features(
        text_cosine=math.sqrt(_calculate_nearest_cosine(first, second, index, is_single_source)),
        exclusive_terms=math.log1p(index.count_exclusive_terms(first, second)),
        conflicting_names=min(first_missing.names, second_missing.names),
        conflicting_key_terms=min(first_missing.key_terms, second_missing.key_terms),
        missing_speakers=(first_missing.speakers + second_missing.speakers) / 2,
        both_statements=first_profile.statement_share * second_profile.statement_share,
        time_gap=math.log1p(_calculate_gap_hours(first, second)),
        repeated_sources=math.log1p(len(first_profile.source_ids & second_profile.source_ids)),
        single_source=is_single_source,
    )


def calculate_sigmoid(logit: float) -> float:
    # Equals 1 / (1 + exp(-logit)), which overflows for a very negative logit.
    return (1 + math.tanh(logit / 2)) / 2


def _calculate_gap_hours(first: Cluster, second: Cluster) -> float:
    """Measured between first articles, so that joining does not extend a story's reach."""
    return abs(first.first_seen_at - second.first_seen_at) / ONE_HOUR


def _calculate_nearest_cosine(
    first: Cluster, second: Cluster, index: TermIndex, is_single_source: bool
) -> float:
    """Compare only articles of different sources, unless `is_single_source`."""
    smaller_sample, larger_sample = sorted(
        [first.sampled_articles, second.sampled_articles], key=len
    )
    nearest_cosines = []
    for article in smaller_sample:
        cosines = [
            index.calculate_cosine(article, other)
            for other in larger_sample
            if is_single_source or other.source_id != article.source_id
        ]
        if cosines:
            nearest_cosines.append(max(cosines))
    return fmean(nearest_cosines or [0])


def _has_identical_title(first: Cluster, second: Cluster) -> bool:
    return any(
        article.terms["folded_title"] == other.terms["folded_title"]
        and article.source_id != other.source_id
        for article, other in product(first.sampled_articles, second.sampled_articles)
    )
