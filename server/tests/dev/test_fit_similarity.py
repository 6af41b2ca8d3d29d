import pytest

from evaluation.corpus import CorpusArticle
from evaluation.logistic_regression import Example, fit_logistic_regression
from fit_similarity import collect_examples
from yelpaze.domain.similarity import Features, calculate_sigmoid

ZERO_FEATURES = Features(0, 0, 0, 0, 0, 0)


def build_article(source, story_label):
    return CorpusArticle(
        source=source,
        url=f"https://{source}/1",
        title="Köprü açıldı",
        published_at="2026-03-02T12:00:00Z",
        story_label=story_label,
    )


def test_regression_recovers_weighted_frequencies():
    speaker_features = ZERO_FEATURES._replace(same_speaker=1)
    examples = [
        Example(ZERO_FEATURES, is_same_story=True, weight=2000),
        Example(ZERO_FEATURES, is_same_story=False, weight=8000),
        Example(speaker_features, is_same_story=True, weight=9000),
        Example(speaker_features, is_same_story=False, weight=1000),
    ]

    model = fit_logistic_regression(examples)

    logits = map(model.calculate_logit, [ZERO_FEATURES, speaker_features])
    assert list(map(calculate_sigmoid, logits)) == pytest.approx([0.2, 0.9], abs=0.001)


@pytest.mark.parametrize(("story_label", "expected_result"), [("bridge", True), ("road", False)])
def test_example_records_whether_labels_agree(story_label, expected_result):
    articles = [build_article("a.example", "bridge"), build_article("b.example", story_label)]

    [example] = collect_examples(articles, omitted_features=[])

    assert example.is_same_story is expected_result


def test_omitted_feature_is_zero_in_examples():
    articles = [build_article("a.example", "bridge"), build_article("b.example", "bridge")]

    [example] = collect_examples(articles, omitted_features=["text_cosine"])

    assert example.features.text_cosine == 0
