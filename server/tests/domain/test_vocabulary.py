from collections import Counter

import pytest

from yelpaze.domain.vocabulary import PhraseMatcher, load_vocabulary, split_words


def list_entries(*vocabulary_names):
    return [
        entry
        for name in vocabulary_names
        for entries in load_vocabulary(name).values()
        for entry in entries
    ]


def test_split_words_drops_apostrophe_suffixes_and_circumflexes():
    assert split_words("IĞDIR'da yapay zekâ, İzmir’in") == ("ığdır", "yapay", "zeka", "izmir")


@pytest.mark.parametrize("text", ["deprem", "DEPREMDE", "depremin", "depremlerinden", "depremle"])
def test_matcher_finds_inflected_noun(text):
    assert PhraseMatcher(["deprem"]).find_phrases(text) == ["deprem"]


@pytest.mark.parametrize(("phrase", "text"), [("sağlık", "çocuk sağlığında"), ("gök", "göğü")])
def test_matcher_finds_noun_with_softened_final_consonant(phrase, text):
    assert PhraseMatcher([phrase]).find_phrases(text) == [phrase]


@pytest.mark.parametrize(
    ("phrase", "text"), [("zam", "zaman"), ("kaza", "kazandı"), ("aşı", "asi")]
)
def test_matcher_ignores_other_word_with_similar_letters(phrase, text):
    assert PhraseMatcher([phrase]).find_phrases(text) == []


def test_matcher_takes_longest_of_overlapping_phrases():
    matcher = PhraseMatcher(["uçak", "kaza", "uçak kazası"])

    assert matcher.find_phrases("uçak kazasında rapor") == ["uçak kazası"]


@pytest.mark.parametrize(
    "vocabulary_names",
    [("category_keywords", "category_weak_keywords"), ("category_sections",), ("topics",)],
)
def test_vocabulary_gives_each_phrase_one_meaning(vocabulary_names):
    entry_counts = Counter(list_entries(*vocabulary_names))

    assert [entry for entry, count in entry_counts.items() if count > 1] == []


@pytest.mark.parametrize(
    "name",
    [
        "category_keywords",
        "category_sections",
        "category_weak_keywords",
        "headline_words",
        "name_words",
        "names",
        "topics",
    ],
)
def test_vocabulary_has_no_missing_or_extra_comma(name):
    assert [entry for entry in list_entries(name) if not entry or "\n" in entry] == []
