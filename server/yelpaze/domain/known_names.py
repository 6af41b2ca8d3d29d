"""Places and organisations that have one label however an outlet spells them."""

from itertools import combinations

from yelpaze.domain.vocabulary import PhraseMatcher, load_vocabulary, split_words

NAMES = load_vocabulary("names")
AMBIGUOUS_SPELLINGS = frozenset(NAMES["ambiguous"])


def _map_spellings_to_labels(entries: list[str]) -> dict[str, str]:
    spelling_lists = [entry.split(" = ") for entry in entries]
    return {spelling: spellings[0] for spellings in spelling_lists for spelling in spellings}


PROVINCES = _map_spellings_to_labels(NAMES["provinces"])
FOREIGN_PLACES = _map_spellings_to_labels(NAMES["foreign_places"])
DOMESTIC_INSTITUTIONS = _map_spellings_to_labels(NAMES["domestic_institutions"])
ORGANIZATIONS = _map_spellings_to_labels(NAMES["organizations"])
LABEL_BY_SPELLING = PROVINCES | FOREIGN_PLACES | DOMESTIC_INSTITUTIONS | ORGANIZATIONS
KNOWN_NAME_MATCHER = PhraseMatcher(
    spelling for spelling in LABEL_BY_SPELLING if spelling not in AMBIGUOUS_SPELLINGS
)
GENERIC_INSTITUTION_SPELLINGS = frozenset(
    spelling
    for spelling in DOMESTIC_INSTITUTIONS
    if not (spelling[:2].isupper() or spelling.startswith("Türkiye"))
)
KNOWN_NAME_FRAGMENTS = frozenset(
    words[start_index : end_index + 1]
    for words in map(split_words, LABEL_BY_SPELLING)
    for start_index, end_index in combinations(range(len(words)), 2)
)


def is_known_name_fragment(label: str) -> bool:
    """Return whether `label` is two or more consecutive words of a listed name."""
    return split_words(label) in KNOWN_NAME_FRAGMENTS


def find_known_names(text: str) -> list[str]:
    """Return the labels of the listed names in `text`, in order.

    An institution such as "Merkez Bankası" is left out after a foreign place, whose own it may be.
    """
    labels: list[str] = []
    for spelling in KNOWN_NAME_MATCHER.find_phrases(text):
        is_generic = spelling in GENERIC_INSTITUTION_SPELLINGS
        if not is_generic or FOREIGN_PLACES.keys().isdisjoint(labels):
            labels.append(LABEL_BY_SPELLING[spelling])
    return labels
