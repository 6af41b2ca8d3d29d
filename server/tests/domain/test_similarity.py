import math

import pytest

from tests.domain.cluster_articles import build_article, build_stored_cluster
from yelpaze.domain.similarity import calculate_similarity, extract_features
from yelpaze.domain.term_index import TermIndex

TITLE = "Tarihi köprü onarımın ardından trafiğe açıldı"


def build_arguments(first_articles, second_articles, other_articles=()):
    return (
        build_stored_cluster(*first_articles),
        build_stored_cluster(*second_articles),
        TermIndex([*first_articles, *second_articles, *other_articles]),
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
    ("template_count", "unrelated_count", "expected_count"),
    [
        pytest.param(0, 948, 2, id="no_other_article_has_them"),
        pytest.param(6, 942, 0.5, id="six_other_articles_have_them"),
        pytest.param(12, 1936, 0.5, id="same_rate_in_larger_index"),
    ],
)
def test_shared_terms_count_by_exclusivity(template_count, unrelated_count, expected_count):
    titles = ["Köprü açıldı"] * template_count + ["Yol kapandı"] * unrelated_count
    arguments = build_arguments(
        [build_article("Köprü açıldı")],
        [build_article("Tarihi köprü açıldı")],
        other_articles=map(build_article, titles),
    )

    features = extract_features(*arguments)

    assert math.expm1(features.exclusive_terms) == pytest.approx(expected_count)


@pytest.mark.parametrize(
    ("title", "summary", "expected_share"),
    [
        ("Depoda yangın", None, 0),
        ("Konya'da depoda yangın", "Bursa itfaiyesi de geldi.", 0),
        ("Konya'da depoda yangın", None, 1),
        ("Depoda yangın", "Konya'da bir depo yandı.", 1),
    ],
)
def test_names_conflict_only_if_each_side_has_its_own(title, summary, expected_share):
    arguments = build_arguments(
        [build_article("Bursa'da depoda yangın")], [build_article(title, summary)]
    )

    assert extract_features(*arguments).conflicting_names == expected_share


def test_name_in_any_article_of_story_is_no_conflict():
    story_articles = [build_article("Bursa'da yangın"), build_article("Alevler Gemlik yolunda")]

    arguments = build_arguments([build_article("Gemlik'te yangın")], story_articles)

    assert extract_features(*arguments).conflicting_names == 0


def test_key_terms_conflict_when_one_template_has_two_subjects():
    arguments = build_arguments(
        [build_article("Fındık ihracatı arttı", "Fındık ihracatı rekor kırdı.")],
        [build_article("Zeytin ihracatı arttı", "Zeytin ihracatı rekor kırdı.")],
    )

    assert extract_features(*arguments).conflicting_key_terms == 0.5


def test_speaker_of_reaction_is_missing_from_its_event():
    arguments = build_arguments(
        [build_article("Köprü kapandı")], [build_article("Aksoy'dan köprü tepkisi")]
    )

    assert extract_features(*arguments).missing_speakers == 0.5


def test_both_statements_is_share_of_article_pairs():
    story_articles = [build_article("Aksoy'dan yol açıklaması"), build_article("Yollar açıldı")]

    arguments = build_arguments([build_article("Aksoy: Okullar açık")], story_articles)

    assert extract_features(*arguments).both_statements == 0.5


def test_similarity_falls_with_time_gap():
    early_similarity, late_similarity = (
        calculate_similarity(
            *build_arguments([build_article(TITLE)], [build_article("Köprü açıldı", hour=hour)])
        )
        for hour in (1, 10)
    )

    assert late_similarity < early_similarity
