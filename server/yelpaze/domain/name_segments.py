"""Splits a sequence of capitalised words where one name ends and another may begin."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto

from yelpaze.domain.vocabulary import list_stems, load_vocabulary, split_words

NAME_WORDS = {key: frozenset(words) for key, words in load_vocabulary("name_words").items()}
# A capitalised word after the apostrophe continues the name, as in O'Neill.
APOSTROPHE_SUFFIX_PATTERN = re.compile(r"['’](?![A-Z][a-z]).*")


class WordRole(Enum):
    NAME = auto()
    TITLE = auto()
    HEAD_NOUN = auto()
    GENERIC_HEAD_NOUN = auto()
    STOP_WORD = auto()


@dataclass(frozen=True, slots=True)
class Segment:
    words: tuple[str, ...]
    suffix: str
    follows_title: bool
    # The role of the word that ended the segment. A title or a stop word is not among `words`.
    end_role: WordRole


def split_sequence(sequence: str) -> Iterator[Segment]:
    """Split `sequence` after each suffix, title, head noun and stop word."""
    tokens = sequence.split()
    words: list[str] = []
    follows_title = False
    for index, token in enumerate(tokens):
        word, role = _parse_token(token)
        if not words and word == "ve":
            continue
        ends_name = word != token or index == len(tokens) - 1
        if not words and not ends_name and role is WordRole.GENERIC_HEAD_NOUN:
            # As a first word it is no head noun: "Merkezi Kayıt Kuruluşu".
            role = WordRole.NAME
        if role not in (WordRole.TITLE, WordRole.STOP_WORD):
            words.append(word)
        if role is not WordRole.NAME or ends_name:
            if words:
                yield Segment(tuple(words), token.removeprefix(word), follows_title, role)
            words = []
            follows_title = role is WordRole.TITLE


def _parse_token(token: str) -> tuple[str, WordRole]:
    """Return `token` without its suffix, and its role."""
    word = APOSTROPHE_SUFFIX_PATTERN.sub("", token)
    lowercase_word = "-".join(split_words(word))
    if lowercase_word in NAME_WORDS["stop_words"]:
        return word, WordRole.STOP_WORD
    if lowercase_word in NAME_WORDS["titles"]:
        return word, WordRole.TITLE
    # The names of organisations also take suffixes without an apostrophe.
    for stem in list_stems(lowercase_word):
        if stem in NAME_WORDS["head_nouns"]:
            return word[: len(stem)], WordRole.HEAD_NOUN
        if stem in NAME_WORDS["generic_head_nouns"]:
            return word, WordRole.GENERIC_HEAD_NOUN
    return word, WordRole.NAME
