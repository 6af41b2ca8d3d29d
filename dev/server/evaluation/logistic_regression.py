"""Weighted logistic regression, for the few features of the similarity model."""

from collections.abc import Sequence
from statistics import fmean
from typing import NamedTuple

from yelpaze.domain.similarity import Features, SimilarityModel, calculate_sigmoid

ITERATION_COUNT = 50
# Shrinks the weights that few examples support.
L2_PENALTY = 1.0


class Example(NamedTuple):
    features: Features
    is_same_story: bool
    weight: float


def fit_logistic_regression(examples: Sequence[Example]) -> SimilarityModel:
    """Minimise the log loss by Newton steps on one coefficient at a time."""
    columns = list(zip(*(example.features for example in examples), strict=True))
    # Centred columns are nearly independent of the intercept, so the steps converge sooner.
    means = [fmean(column) for column in columns]
    centred_columns = [
        [value - means[index] for value in column] for index, column in enumerate(columns)
    ]
    design_columns = [[1.0] * len(examples), *centred_columns]
    coefficients = [0.0] * len(design_columns)
    logits = [0.0] * len(examples)
    for _ in range(ITERATION_COUNT):
        for index, column in enumerate(design_columns):
            gradient, curvature = L2_PENALTY * coefficients[index], L2_PENALTY
            for example, value, logit in zip(examples, column, logits, strict=True):
                probability = calculate_sigmoid(logit)
                gradient += example.weight * (probability - example.is_same_story) * value
                curvature += example.weight * probability * (1 - probability) * value**2
            step = -gradient / curvature
            coefficients[index] += step
            logits = [logit + step * value for logit, value in zip(logits, column, strict=True)]
    centred_model = SimilarityModel(Features(*coefficients[1:]), intercept=coefficients[0])
    origin = Features(*(-mean for mean in means))
    return centred_model._replace(intercept=centred_model.calculate_logit(origin))
