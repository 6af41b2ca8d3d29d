import pytest

from tests.domain.cluster_articles import build_article, build_stored_cluster
from yelpaze.domain.similarity import calculate_similarity, extract_features
from yelpaze.domain.term_index import TermIndex

TITLE = "Tarihi köprü onarımın ardından trafiğe açıldı"


def build_arguments(first_articles, second_articles):
    return (
        build_stored_cluster(*first_articles),
        build_stored_cluster(*second_articles),
        TermIndex([*first_articles, *second_articles]),
    )


def test_text_cosine_uses_nearest_article_of_larger_cluster():
    story_articles = [build_article(TITLE), build_article("Sürücüler rahat nefes aldı")]

    features = extract_features(*build_arguments(story_articles, [build_article(TITLE)]))

    assert features.text_cosine == pytest.approx(1)


def test_text_cosine_ignores_own_source_when_story_has_another():
    story_articles = [build_article(TITLE, source="a"), build_article("Sürücüler rahat nefes aldı")]

    features = extract_features(
        *build_arguments([build_article(TITLE, source="a")], story_articles)
    )

    assert features.text_cosine == 0


@pytest.mark.parametrize(
    ("title", "summary", "expected_share"),
    [
        ("Depoda yangın", "Alevler Bursa merkezinden görüldü.", 0),
        ("Depoda yangın", None, 0.5),
        ("Konya'da depoda yangın", None, 1),
    ],
)
def test_missing_names_average_both_titles(title, summary, expected_share):
    arguments = build_arguments(
        [build_article("Bursa'da depoda yangın")], [build_article(title, summary)]
    )

    assert extract_features(*arguments).missing_names == expected_share


def test_same_speaker_is_share_of_article_pairs():
    story_articles = [build_article("Aksoy'dan yol açıklaması"), build_article("Yollar açıldı")]

    arguments = build_arguments([build_article("Aksoy: Okullar açık")], story_articles)

    assert extract_features(*arguments).same_speaker == 0.5


def test_similarity_falls_with_time_gap():
    early_similarity, late_similarity = (
        calculate_similarity(
            *build_arguments([build_article(TITLE)], [build_article("Köprü açıldı", hour=hour)])
        )
        for hour in (1, 10)
    )

    assert late_similarity < early_similarity
