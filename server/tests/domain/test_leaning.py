import pytest

from yelpaze.domain.leaning import calculate_balance_index, classify_balance, get_bucket


@pytest.mark.parametrize(
    ("leaning", "expected_bucket"),
    [(-2, "left"), (-1, "left"), (0, "centre"), (1, "right"), (2, "right"), (None, None)],
)
def test_leaning_maps_to_bucket(leaning, expected_bucket):
    assert get_bucket(leaning) == expected_bucket


def test_balance_index_is_mean_of_rated_leanings():
    assert calculate_balance_index([-2, 0, 0, 1, None]) == -0.25


def test_balance_index_is_none_without_rated_leanings():
    assert calculate_balance_index([None]) is None


@pytest.mark.parametrize(
    ("balance_index", "expected_balance"),
    [
        (-1.01, "left"),
        (-1, "centreLeft"),
        (-0.51, "centreLeft"),
        (-0.5, "balanced"),
        (0.5, "balanced"),
        (0.51, "centreRight"),
        (1, "centreRight"),
        (1.01, "right"),
    ],
)
def test_balance_index_maps_to_balance(balance_index, expected_balance):
    assert classify_balance(balance_index) == expected_balance
