"""Weighted logistic regression, for the few features of the similarity model."""

import math
from collections.abc import Sequence
from operator import mul
from typing import NamedTuple

from yelpaze.domain.similarity import Features, SimilarityModel, calculate_sigmoid

ITERATION_COUNT = 12
# Shrinks the weights that few examples support.
L2_PENALTY = 0.3


class Example(NamedTuple):
    features: Features
    is_same_story: bool
    weight: float


def fit_logistic_regression(examples: Sequence[Example]) -> SimilarityModel:
    """Minimise the log loss by Newton's method."""
    # The constant first column gives the intercept.
    rows = [(1.0, *example.features) for example in examples]
    columns = list(zip(*rows, strict=True))
    coefficients = [0.0] * len(columns)
    for _ in range(ITERATION_COUNT):
        residuals, variances = [], []
        for example, row in zip(examples, rows, strict=True):
            probability = calculate_sigmoid(_calculate_dot_product(coefficients, row))
            residuals.append(example.weight * (probability - example.is_same_story))
            variances.append(example.weight * probability * (1 - probability))
        gradient, hessian = [], []
        for index, column in enumerate(columns):
            penalty = L2_PENALTY * coefficients[index]
            gradient.append(_calculate_dot_product(column, residuals) + penalty)
            weighted_column = list(map(mul, column, variances))
            hessian.append([_calculate_dot_product(weighted_column, other) for other in columns])
            hessian[index][index] += L2_PENALTY
        for index, step in enumerate(_solve_linear_system(hessian, gradient)):
            coefficients[index] -= step
    return SimilarityModel(Features(*coefficients[1:]), intercept=coefficients[0])


def _calculate_dot_product(first: Sequence[float], second: Sequence[float]) -> float:
    return math.fsum(map(mul, first, second))


def _solve_linear_system(matrix: list[list[float]], vector: list[float]) -> list[float]:
    """Gauss-Jordan elimination. `matrix` is positive definite, so no pivot is zero."""
    rows = [[*row, value] for row, value in zip(matrix, vector, strict=True)]
    for index in range(len(rows)):
        pivot_row = [value / rows[index][index] for value in rows[index]]
        rows = [
            [value - row[index] * pivot for value, pivot in zip(row, pivot_row, strict=True)]
            for row in rows
        ]
        rows[index] = pivot_row
    return [row[-1] for row in rows]
