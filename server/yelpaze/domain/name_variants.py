"""Resolves the short forms of names, such as surnames and acronyms, within one story."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from yelpaze.domain.names import Name, NameKind

MIN_FULL_NAME_SOURCE_COUNT = 2


def map_name_variants(names_by_source: Mapping[UUID, set[Name]]) -> dict[str, str]:
    """Map each surname, acronym and other variant of a name to the story's full name for it."""
    names = {name for source_names in names_by_source.values() for name in source_names}
    name_endings = _map_name_endings(_rank_full_names(names_by_source))
    return _map_acronyms(names) | name_endings | _map_joined_places(names)


def _map_joined_places(names: set[Name]) -> dict[str, str]:
    """Map a district with its neighbourhood, as in "Kadıköy Moda'da", to the district."""
    entity_labels = {name.label for name in names if name.kind is NameKind.ENTITY}
    labels = {name.label for name in names if name.kind is NameKind.UNCLASSIFIED}
    return {label: label.split()[0] for label in labels if label.split()[0] in entity_labels}


def _map_acronyms(names: set[Name]) -> dict[str, str]:
    labels = sorted(name.label for name in names if name.kind is NameKind.HEAD_NOUN_PHRASE)
    return {"".join(word[0] for word in label.split()): label for label in labels}


def _rank_full_names(names_by_source: Mapping[UUID, set[Name]]) -> list[str]:
    """List the names that follow a title or that two sources write out, most used first."""
    source_ids: defaultdict[str, set[UUID]] = defaultdict(set)
    person_labels = set()
    for source_id, names in names_by_source.items():
        for name in names:
            if name.kind in (NameKind.PERSON, NameKind.UNCLASSIFIED) and " " in name.label:
                source_ids[name.label].add(source_id)
            if name.kind is NameKind.PERSON:
                person_labels.add(name.label)

    sort_keys = {
        label: (-len(ids), label not in person_labels, -len(label), label)
        for label, ids in source_ids.items()
        if label in person_labels or len(ids) >= MIN_FULL_NAME_SOURCE_COUNT
    }
    return sorted(sort_keys, key=lambda label: sort_keys[label])


def _map_name_endings(ranked_names: list[str]) -> dict[str, str]:
    """Map each ending of a name to the first of `ranked_names` that has it."""
    full_names: dict[str, str] = {}
    for label in ranked_names:
        words = label.split()
        # A missing comma joins a person to the next name: "Bakan Kaya Tiran'da".
        if leading_name := full_names.get(" ".join(words[:-1])):
            full_names[label] = leading_name
            continue
        full_name = full_names.get(" ".join(words[-2:]), label)
        for index in range(len(words)):
            full_names.setdefault(" ".join(words[index:]), full_name)
    return full_names
