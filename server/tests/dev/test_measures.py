from evaluation.corpus import CorpusArticle
from evaluation.measures import (
    CategoryMeasures,
    GroupingMeasures,
    measure_categories,
    measure_grouping,
)
from yelpaze.domain.categories import Category


def build_article(source, story_label=None, category_label=None):
    return CorpusArticle(
        source=source,
        url="https://kaynak.example/1",
        title="Köprü açıldı",
        published_at="2026-03-02T12:00:00Z",
        story_label=story_label,
        category_label=category_label,
    )


def test_grouping_measures_count_pairs_and_pure_stories():
    stories = [
        [build_article("a", "storm"), build_article("b", "storm"), build_article("c", "fair")],
        [build_article("a", "bridge"), build_article("b", "bridge")],
        [build_article("d", "storm")],
    ]

    assert measure_grouping(stories) == GroupingMeasures(
        precision=0.5, recall=0.5, f1=0.5, purity=0.5
    )


def test_grouping_measures_ignore_pairs_from_one_source():
    stories = [
        [build_article("a", "storm"), build_article("b", "storm")],
        [build_article("a", "bridge"), build_article("a", "fair")],
    ]

    assert measure_grouping(stories) == GroupingMeasures(precision=1, recall=1, f1=1, purity=1)


def test_category_measures_cover_articles_of_listed_stories():
    listed_story = [
        build_article("a", category_label=Category.POLITICS),
        build_article("b", category_label=Category.WORLD),
    ]
    unlisted_story = [build_article("a", category_label=Category.POLITICS)]

    measures = measure_categories(
        [(Category.POLITICS, listed_story), (Category.SPORTS, unlisted_story)]
    )

    assert measures == CategoryMeasures(accuracy=0.5, politics_recall=1)
