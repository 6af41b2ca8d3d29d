"""Radar and feed scores.

Every score decays by exp(-age_hours / 36), so time alone never reorders two stories. A rank is the
logarithm of a score without the term of the current time, so it can be stored and indexed.
"""

import math
from datetime import datetime, timedelta

RADAR_WINDOW = timedelta(hours=72)
DECAY_PERIOD = timedelta(hours=36)
SOURCE_WEIGHT = 2
IMPORTANT_BONUS = 10
FEED_RECENCY_SCORE = 30
FEED_RADAR_WEIGHT = 0.5


def calculate_base_score(article_count: int, source_count: int, *, important: bool) -> int:
    """Return the Radar score before decay."""
    return article_count + SOURCE_WEIGHT * source_count + (IMPORTANT_BONUS if important else 0)


def calculate_radar_score(base_score: int, first_seen_at: datetime, now: datetime) -> float:
    return base_score * math.exp(-(now - first_seen_at) / DECAY_PERIOD)


def calculate_radar_rank(base_score: int, first_seen_at: datetime) -> float:
    # base_score is 0 when all of a story's sources are deactivated, and 0 has no logarithm.
    return _calculate_rank(max(base_score, 1), first_seen_at)


def calculate_feed_rank(base_score: int, first_seen_at: datetime) -> float:
    return _calculate_rank(FEED_RECENCY_SCORE + FEED_RADAR_WEIGHT * base_score, first_seen_at)


def _calculate_rank(score: float, first_seen_at: datetime) -> float:
    return math.log(score) + first_seen_at.timestamp() / DECAY_PERIOD.total_seconds()
