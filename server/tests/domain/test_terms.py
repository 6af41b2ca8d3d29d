import pytest

from yelpaze.domain.terms import analyze_article


@pytest.mark.parametrize("title", ["İzmir'de limanlar", "İZMİR’İN LİMANI", "izmir limanından"])
def test_inflections_and_letter_cases_give_same_terms(title):
    assert list(analyze_article(title, None)["weights"]) == ["izmir", "liman"]


def test_stop_words_are_not_terms():
    weights = analyze_article("Son dakika: yol ve köprü için karar", None)["weights"]

    assert list(weights) == ["yol", "kopru", "karar"]


def test_term_counts_once_for_title_and_once_for_summary():
    assert analyze_article("Köprü köprü", "Köprü, köprü.")["weights"] == {"kopru": 2.35}


def test_later_summary_terms_weigh_less():
    weights = analyze_article("Köprü", "Yol yarın açık")["weights"]

    assert [weights["yol"], weights["yarin"], weights["acik"]] == [1, 0.98, 0.96]


@pytest.mark.parametrize(
    ("title", "summary", "expected_names"),
    [
        pytest.param("Fırtına Sinop limanını vurdu", None, ["sinop"], id="mid_sentence"),
        pytest.param("Rize'de sel", None, ["rize"], id="first_word_with_suffix"),
        pytest.param("Rize kazandı", "Kupayı Rize aldı.", ["rize"], id="confirmed_by_summary"),
        pytest.param("Yeni Köprü Açıldı", "Dün köprü açıldı.", [], id="lowercase_in_summary"),
        pytest.param("Köprü açıldı", "Törene Sinop halkı katıldı.", [], id="summary_only"),
    ],
)
def test_title_names_are_found_by_capitals(title, summary, expected_names):
    assert analyze_article(title, summary)["names"] == expected_names


@pytest.mark.parametrize(
    "summary", ["Sinop'ta tören yapıldı.", "Sinop’taki tören bitti.", "Sinop'un Gerze ilçesinde."]
)
def test_location_in_summary_is_name(summary):
    assert analyze_article("Köprü açıldı", summary)["names"] == ["sinop"]


def test_key_terms_are_in_both_title_and_summary():
    terms = analyze_article("Tarihi köprü açıldı", "Köprünün onarımı bitti.")

    assert terms["key_terms"] == ["kopru"]


@pytest.mark.parametrize(
    ("title", "expected_speakers"),
    [
        ("Vali Aksoy: Yollar açık", ["aksoy"]),
        ("Vali Aksoy’dan yol açıklaması", ["aksoy"]),
        ("Yollar kapandı: 3 köye ulaşılamıyor", []),
        ("Son Dakika: Yollar açık", []),
    ],
)
def test_speakers_are_found_by_attribution(title, expected_speakers):
    assert analyze_article(title, None)["speakers"] == expected_speakers
