"""Places and organisations that have one label however an outlet spells them."""

from yelpaze.domain.vocabulary import PhraseMatcher, load_vocabulary

NAMES = load_vocabulary("names")
AMBIGUOUS_SPELLINGS = frozenset(NAMES["ambiguous"])


def _map_spellings_to_labels(entries: list[str]) -> dict[str, str]:
    spelling_lists = [entry.split(" = ") for entry in entries]
    return {spelling: spellings[0] for spellings in spelling_lists for spelling in spellings}


PROVINCES = _map_spellings_to_labels(NAMES["provinces"])
FOREIGN_PLACES = _map_spellings_to_labels(NAMES["foreign_places"])
STATE_INSTITUTIONS = _map_spellings_to_labels(NAMES["state_institutions"])
ORGANIZATIONS = _map_spellings_to_labels(NAMES["organizations"])
LABEL_BY_SPELLING = PROVINCES | FOREIGN_PLACES | STATE_INSTITUTIONS | ORGANIZATIONS
KNOWN_NAME_MATCHER = PhraseMatcher(
    spelling for spelling in LABEL_BY_SPELLING if spelling not in AMBIGUOUS_SPELLINGS
)


def find_known_names(text: str) -> list[str]:
    """Return the labels of the listed names in `text`, in order.

    A state institution that follows a foreign place belongs to that place, and is left out.
    """
    labels: list[str] = []
    for spelling in KNOWN_NAME_MATCHER.find_phrases(text):
        follows_foreign_place = bool(labels) and labels[-1] in FOREIGN_PLACES
        if not (follows_foreign_place and spelling in STATE_INSTITUTIONS):
            labels.append(LABEL_BY_SPELLING[spelling])
    return labels
