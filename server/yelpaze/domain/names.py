"""Reads the names of people, organisations and places from a text's capitalisation."""

import re
from collections.abc import Iterator
from enum import IntEnum, auto
from typing import NamedTuple

from yelpaze.domain.known_names import (
    AMBIGUOUS_SPELLINGS,
    KNOWN_NAME_MATCHER,
    LABEL_BY_SPELLING,
    find_known_names,
    is_known_name_fragment,
)
from yelpaze.domain.name_segments import NAME_WORDS, Segment, WordRole, split_sequence

MAX_NAME_WORD_COUNT = 5
MAX_UNCLASSIFIED_WORD_COUNT = 3
MIN_NAME_LENGTH = 3
TRAILING_NAMES = (LABEL_BY_SPELLING.keys() - AMBIGUOUS_SPELLINGS) | NAME_WORDS["excluded_names"]

CAPITALIZED_WORD = r"[A-ZÇĞİÖŞÜÂÉ](?<!\w.)\w*(?:[-&]\w+|\.[A-Z]{2,}\b)*(?:['’]\w+)*"
SEQUENCE_PATTERN = re.compile(
    rf"{CAPITALIZED_WORD}(?: (?:ve |bin |von |van |der |e[dlrsş]-)*{CAPITALIZED_WORD})*"
)
LOWERCASE_WORD_PATTERN = re.compile(r" (?!(?:ve|ile|d[ae]|m[ıiuü])\b)[a-zçğıöşü]")
# A person's constituency or posting is not a subject, and a council is not the national Meclis.
MISLEADING_NAME_PATTERN = re.compile(
    r" (?!Parti)\w[a-zçğıöşüâ]+ (Milletvekili|Büyükelçisi)"
    r"|(?<!Millet )(?<!İhracatçılar )Meclisi|Belediye Meclis|Meclis Üye"
)
QUOTATION_PATTERN = re.compile(r"(?<!\w)['\"‘“]\w.*?['\"’”](?!\w)")
PLACE_NOUN_PATTERN = re.compile(r" (ilçesi|kenti|şehri|eyaleti|beldesi)")
LOCATIVE_SUFFIX_PATTERN = re.compile(r"['’]n?[dt][ae](ki)?")
ACRONYM_OR_BRAND_PATTERN = re.compile(r"^[^-]+[A-ZÇĞİÖŞÜ]|\d|spor$|bank$")
# Parts of a name that only some outlets write: a leading "Türk", a club's sponsor, the Arabic
# article, and the last letter of a Slavic -iy.
OPTIONAL_PART_PATTERN = re.compile(
    r"^Türk(iye)? |^.+ (?=\w+spor$)|(?<= )[eE][dlrsş]-|(?<=\w\wi)y\b"
)


class NameKind(IntEnum):
    ENTITY = auto()  # A listed name, or one word that its context shows to be a place or company
    HEAD_NOUN_PHRASE = auto()  # An unlisted name with a last word such as "Üniversitesi"
    PERSON = auto()  # Two or more words after a title
    UNCLASSIFIED = auto()  # Any other capitalised phrase, acronym or brand
    SINGLE_WORD = auto()  # A surname, or only the first word of a sentence


class Name(NamedTuple):
    label: str
    kind: NameKind


def find_names(text: str) -> frozenset[Name]:
    """Return the names in `text`, without titles or suffixes."""
    matches = list(SEQUENCE_PATTERN.finditer(text))
    # The underscore is a word of no name, so no name can span two sequences.
    capitalized_text = " _ ".join([match[0] for match in matches])
    known_labels = find_known_names(MISLEADING_NAME_PATTERN.sub(" _", capitalized_text))
    names = {Name(label, NameKind.ENTITY) for label in known_labels}
    if not is_title_case(text):
        for match in matches:
            names.update(_parse_sequence(match[0], _has_entity_context(match)))
    return frozenset(name for name in names if not _is_slogan_or_description(name, text))


def is_title_case(text: str) -> bool:
    """Return whether every word of `text` except particles is capitalised."""
    return not LOWERCASE_WORD_PATTERN.search(text)


def _is_slogan_or_description(name: Name, text: str) -> bool:
    """Capitals alone prove no name in a long phrase, or in a quotation that is all capitalised."""
    if name.kind is not NameKind.UNCLASSIFIED or " " not in name.label:
        return False
    return len(name.label.split()) > MAX_UNCLASSIFIED_WORD_COUNT or any(
        name.label in quotation and is_title_case(quotation)
        for quotation in QUOTATION_PATTERN.findall(text)
    )


def _has_entity_context(match: re.Match[str]) -> bool:
    previous_word = match.string[: match.start()].rstrip().rpartition(" ")[2]
    return previous_word in NAME_WORDS["company_nouns"] or bool(
        PLACE_NOUN_PATTERN.match(match.string, match.end())
    )


def _parse_sequence(sequence: str, has_entity_context: bool) -> tuple[Name, ...]:
    return tuple(
        name
        for segment in split_sequence(sequence)
        for name in _parse_segment(segment, has_entity_context)
        if _has_name_shape(name.label) and not is_known_name_fragment(name.label)
    )


def _parse_segment(segment: Segment, has_entity_context: bool) -> Iterator[Name]:
    if _starts_with_ambiguous_name(segment):
        yield Name(LABEL_BY_SPELLING[segment.words[0]], NameKind.ENTITY)
    if segment.end_role is WordRole.HEAD_NOUN:
        if _is_unlisted_entity(segment.words):
            yield Name(" ".join(segment.words), NameKind.HEAD_NOUN_PHRASE)
    elif segment.end_role is not WordRole.GENERIC_HEAD_NOUN:
        labels = re.split(r" ve\b ?", " ".join(segment.words))
        if segment.end_role is WordRole.TITLE:
            # The words before a title are part of it, as in "Genel Başkan".
            labels.pop()
        elif segment.follows_title and segment.words[-1] in TRAILING_NAMES:
            # Without a comma, a known name can follow the person: "Vali Ali Kaya İzmir'de".
            labels[-1] = labels[-1].rpartition(" ")[0]
        for label in labels:
            if not find_known_names(label):
                name = OPTIONAL_PART_PATTERN.sub("", label)
                yield Name(name, _classify_name(name, segment, has_entity_context))


def _classify_name(label: str, segment: Segment, has_entity_context: bool) -> NameKind:
    if has_entity_context or LOCATIVE_SUFFIX_PATTERN.fullmatch(segment.suffix):
        return NameKind.UNCLASSIFIED if " " in label else NameKind.ENTITY
    if " " in label:
        return NameKind.PERSON if segment.follows_title else NameKind.UNCLASSIFIED
    return NameKind.UNCLASSIFIED if ACRONYM_OR_BRAND_PATTERN.search(label) else NameKind.SINGLE_WORD


def _starts_with_ambiguous_name(segment: Segment) -> bool:
    """Tell "Ordu'da" and "Ordu Valisi" from "Ordu sınıra yığınak yaptı"."""
    if segment.words[0] not in AMBIGUOUS_SPELLINGS or segment.follows_title:
        return False
    if segment.end_role is WordRole.NAME:
        return len(segment.words) == 1 and bool(segment.suffix)
    return True


def _is_unlisted_entity(words: tuple[str, ...]) -> bool:
    # "ve" may join two names or belong to one, so the start of the name is unknown.
    if "ve" in words or len(words) == 1:
        return False
    label = " ".join(words)
    spellings = KNOWN_NAME_MATCHER.find_phrases(label)
    is_listed = any(spelling.endswith(words[-1]) for spelling in spellings)
    is_foreign_institution = len(find_known_names(label)) < len(spellings)
    return is_foreign_institution or not is_listed


def _has_name_shape(label: str) -> bool:
    """Reject initials, a word joined to an acronym, uppercase subheadings and long phrases."""
    words = label.split()
    return (
        len(label) >= MIN_NAME_LENGTH
        and len(words) <= MAX_NAME_WORD_COUNT
        and len(words[-1]) > 1
        and (len(words) == 1 or label[-1].islower())
        and sum(word.isalpha() and word.isupper() for word in words) <= 1
    )
