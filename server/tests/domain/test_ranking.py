import math
from datetime import UTC, datetime, timedelta

import pytest

from yelpaze.domain.ranking import (
    calculate_base_score,
    calculate_feed_rank,
    calculate_radar_rank,
    calculate_radar_score,
)

NOW = datetime(2026, 3, 1, tzinfo=UTC)
# Pairs of base score and age in hours.
STORIES = [(base_score, age) for base_score in range(3, 90, 7) for age in range(0, 100, 3)]


def sort_by_rank(calculate_rank):
    return sorted(
        STORIES, key=lambda story: calculate_rank(story[0], NOW - timedelta(hours=story[1]))
    )


@pytest.mark.parametrize(("important", "expected_score"), [(False, 11), (True, 21)])
def test_base_score_weights_articles_sources_and_importance(important, expected_score):
    assert calculate_base_score(5, 3, important=important) == expected_score


@pytest.mark.parametrize(("age_hours", "expected_score"), [(0, 100), (36, 36.788), (72, 13.534)])
def test_radar_score_decays_over_36_hours(age_hours, expected_score):
    score = calculate_radar_score(100, NOW - timedelta(hours=age_hours), NOW)

    assert score == pytest.approx(expected_score, abs=0.001)


def test_radar_rank_orders_as_radar_score_does():
    expected_order = sorted(STORIES, key=lambda story: story[0] * math.exp(-story[1] / 36))

    assert sort_by_rank(calculate_radar_rank) == expected_order


def test_feed_rank_orders_as_recency_plus_half_radar_score_does():
    def calculate_feed_score(story):
        base_score, age_hours = story
        decay = math.exp(-age_hours / 36)
        return 30 * decay + 0.5 * base_score * decay

    assert sort_by_rank(calculate_feed_rank) == sorted(STORIES, key=calculate_feed_score)
