"""Leaning buckets and the balance index."""

from collections import Counter
from collections.abc import Iterable
from enum import StrEnum
from statistics import fmean

MIN_LEANING = -2
MAX_LEANING = 2


class Bucket(StrEnum):
    LEFT = "left"
    CENTRE = "centre"
    RIGHT = "right"


class Balance(StrEnum):
    LEFT = "left"
    CENTRE_LEFT = "centreLeft"
    BALANCED = "balanced"
    CENTRE_RIGHT = "centreRight"
    RIGHT = "right"


LEANINGS_BY_BUCKET = {Bucket.LEFT: (-2, -1), Bucket.CENTRE: (0,), Bucket.RIGHT: (1, 2)}


def get_bucket(leaning: int | None) -> Bucket | None:
    """Return None for an unrated source."""
    for bucket, leanings in LEANINGS_BY_BUCKET.items():
        if leaning in leanings:
            return bucket
    return None


def count_by_bucket(leanings: Iterable[int | None]) -> Counter[Bucket | None]:
    return Counter(map(get_bucket, leanings))


def calculate_balance_index(leanings: Iterable[int | None]) -> float | None:
    """Return the mean of the rated `leanings`, or None if all are unrated."""
    rated_leanings = [leaning for leaning in leanings if leaning is not None]
    return fmean(rated_leanings) if rated_leanings else None


def classify_balance(balance_index: float) -> Balance:
    if balance_index < -1:
        return Balance.LEFT
    if balance_index < -0.5:
        return Balance.CENTRE_LEFT
    if balance_index <= 0.5:
        return Balance.BALANCED
    if balance_index <= 1:
        return Balance.CENTRE_RIGHT
    return Balance.RIGHT
