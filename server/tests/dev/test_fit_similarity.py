import pytest
from click.testing import CliRunner

from evaluation.corpus import CorpusArticle
from evaluation.logistic_regression import Example, fit_logistic_regression
from fit_similarity import collect_examples, fit_similarity
from yelpaze.domain.similarity import Features, calculate_sigmoid

ZERO_FEATURES = Features(**dict.fromkeys(Features._fields, 0))


def build_article(source, story_label, title="Köprü açıldı"):
    return CorpusArticle(
        source=source,
        url=f"https://{source}/1",
        title=title,
        published_at="2026-03-02T12:00:00Z",
        story_label=story_label,
    )


def write_corpus(path, articles):
    path.write_text("\n".join(article.model_dump_json() for article in articles), encoding="utf-8")
    return str(path)


def test_regression_recovers_weighted_frequencies():
    speaker_features = ZERO_FEATURES._replace(missing_speakers=1)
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

    [example] = collect_examples(articles, model=None, omitted_features=[])

    assert example.is_same_story is expected_result


def test_omitted_feature_is_zero_in_examples():
    articles = [build_article("a.example", "bridge"), build_article("b.example", "bridge")]

    [example] = collect_examples(articles, model=None, omitted_features=["text_cosine"])

    assert example.features.text_cosine == 0


def test_each_file_is_measured_with_model_of_other_files(tmp_path):
    articles = [
        build_article(f"{index}.example", city, f"{city}'da depo yangını")
        for index, city in enumerate(["Bursa", "Konya"] * 10)
    ]
    paths = [write_corpus(tmp_path / name, articles) for name in ["a.jsonl", "b.jsonl"]]

    result = CliRunner().invoke(fit_similarity, paths)

    assert result.output.splitlines()[:2] == [
        "a.jsonl, fitted on the other files: precision 1.000, recall 1.000, F1 1.000, purity 1.000",
        "b.jsonl, fitted on the other files: precision 1.000, recall 1.000, F1 1.000, purity 1.000",
    ]


def test_unlabelled_file_is_refused(tmp_path):
    path = write_corpus(tmp_path / "a.jsonl", [build_article("a.example", story_label=None)])

    result = CliRunner().invoke(fit_similarity, [path])

    assert result.output == f"Error: Every line of {path} needs a story_label\n"
