"""Compares predicted stories and categories with the labels of a corpus."""

from collections import Counter
from collections.abc import Collection, Hashable, Iterable, Sequence
from dataclasses import dataclass
from math import comb

from evaluation.corpus import CorpusArticle
from yelpaze.domain.categories import Category

PredictedStory = Sequence[CorpusArticle]


@dataclass(frozen=True)
class GroupingMeasures:
    precision: float
    recall: float
    f1: float
    purity: float

    def __str__(self) -> str:
        return (
            f"precision {self.precision:.3f}, recall {self.recall:.3f}, "
            f"F1 {self.f1:.3f}, purity {self.purity:.3f}"
        )


@dataclass(frozen=True)
class CategoryMeasures:
    accuracy: float
    politics_recall: float

    def __str__(self) -> str:
        return f"category accuracy {self.accuracy:.3f}, politics recall {self.politics_recall:.3f}"


def is_listed(story: PredictedStory) -> bool:
    return len({article.source for article in story}) >= 2


def measure_grouping(stories: Collection[PredictedStory]) -> GroupingMeasures:
    """Measure pairs of articles from different sources, and the purity of listed stories."""
    rows = [
        (story_index, article.story_label, article.source)
        for story_index, story in enumerate(stories)
        for article in story
    ]
    predicted_count = _count_cross_source_pairs([(index, source) for index, _, source in rows])
    expected_count = _count_cross_source_pairs([(label, source) for _, label, source in rows])
    correct_count = _count_cross_source_pairs(
        [((index, label), source) for index, label, source in rows]
    )
    label_counts = [
        len({article.story_label for article in story}) for story in stories if is_listed(story)
    ]
    return GroupingMeasures(
        precision=_calculate_ratio(correct_count, predicted_count),
        recall=_calculate_ratio(correct_count, expected_count),
        f1=_calculate_ratio(2 * correct_count, predicted_count + expected_count),
        purity=_calculate_ratio(label_counts.count(1), len(label_counts)),
    )


def measure_categories(stories: Iterable[tuple[Category, PredictedStory]]) -> CategoryMeasures:
    """Measure the articles of listed stories against the category predicted for each story."""
    labels: Counter[Category | None] = Counter()
    correct_labels: Counter[Category] = Counter()
    for category, story in stories:
        if is_listed(story):
            story_labels = [article.category_label for article in story]
            labels.update(story_labels)
            correct_labels[category] += story_labels.count(category)
    return CategoryMeasures(
        accuracy=_calculate_ratio(correct_labels.total(), labels.total()),
        politics_recall=_calculate_ratio(
            correct_labels[Category.POLITICS], labels[Category.POLITICS]
        ),
    )


def _count_cross_source_pairs(groups_and_sources: Sequence[tuple[Hashable, str]]) -> int:
    pair_count = _count_equal_pairs(group for group, _ in groups_and_sources)
    return pair_count - _count_equal_pairs(groups_and_sources)


def _count_equal_pairs(values: Iterable[Hashable]) -> int:
    return sum(comb(count, 2) for count in Counter(values).values())


def _calculate_ratio(numerator: int, denominator: int) -> float:
    return numerator / denominator if denominator else 0
