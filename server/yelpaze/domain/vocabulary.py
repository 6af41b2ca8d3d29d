"""Loads the word lists in vocabularies/ and finds their phrases in inflected Turkish text."""

import re
import tomllib
from collections.abc import Iterable
from importlib.resources import files

from yelpaze.domain.turkish import lowercase_text

MIN_STEM_LENGTH = 3
WORD_PREFIX_LENGTH = 5
# Captures a word without the suffix that follows its apostrophe.
WORD_PATTERN = re.compile(r"(\w+)(?:['’]\w+)?")
NOUN_SUFFIX_PATTERN = re.compile(
    r"""
    (l[ae]r)?                                                # plural
    ((?<=[aeıioöuü])s[ıiuü] | (?<![aeıioöuü])[ıiuü])?        # possessive
    ( (?<=[aeıioöuü])([ny][aeıiuü] | n[ıiuü]n | yl[ae] | nc[ae] | n?d[ae](n|ki)?)
    | (?<![aeıioöuü])([aeıiuü] | [ıiuü]n | l[ae] | [dt][ae](n|ki)?)
    )?                                                       # case, after a vowel or a consonant
    """,
    re.VERBOSE,
)

Words = tuple[str, ...]


def load_vocabulary(name: str) -> dict[str, list[str]]:
    """Read vocabularies/`name`.toml, in which each value is a comma-separated list."""
    document = (files("yelpaze.domain") / "vocabularies" / f"{name}.toml").read_text("utf-8")
    return {
        key: [entry.strip() for entry in entries.split(",")]
        for key, entries in tomllib.loads(document).items()
    }


def split_words(text: str) -> Words:
    """Return the lowercase words of `text`, without circumflexes or apostrophe suffixes.

    Other diacritics stay, because they distinguish words such as aşı and asi.
    """
    plain_text = lowercase_text(text).replace("â", "a").replace("î", "i").replace("û", "u")
    return tuple(WORD_PATTERN.findall(plain_text))


def extract_word_prefixes(text: str) -> frozenset[str]:
    """Return the first letters of each word, which most inflections of that word share."""
    return frozenset([word[:WORD_PREFIX_LENGTH] for word in split_words(text)])


def list_stems(word: str) -> Words:
    """Return `word` and each noun that it may be an inflection of, longest first."""
    stems = [word]
    for length in range(len(word) - 1, MIN_STEM_LENGTH - 1, -1):
        if NOUN_SUFFIX_PATTERN.fullmatch(word, length):
            stem = word[:length]
            # A final k becomes ğ before a vowel: sağlık, sağlığı.
            stems.append(f"{stem[:-1]}k" if stem.endswith("ğ") else stem)
    return tuple(stems)


class PhraseMatcher:
    """Finds phrases in any letter case. The last word of a phrase may carry noun suffixes."""

    def __init__(self, phrases: Iterable[str]) -> None:
        self._phrase_by_words = {split_words(phrase): phrase for phrase in phrases}
        # Inflection keeps a word's first letters, except for a final k that becomes ğ.
        starts = {words[0][:MIN_STEM_LENGTH] for words in self._phrase_by_words}
        self._phrase_starts = starts | {re.sub("k$", "ğ", start) for start in starts}
        self._prefixes = {
            words[:length] for words in self._phrase_by_words for length in range(1, len(words))
        }

    def find_phrases(self, text: str) -> list[str]:
        """Return the phrases in `text`, in order, taking the longest one at each position."""
        words = split_words(text)
        phrases = []
        next_index = 0
        for index, word in enumerate(words):
            # Stemming is slow, and most words cannot start a phrase.
            if word[:MIN_STEM_LENGTH] not in self._phrase_starts or index < next_index:
                continue
            if match := self._match_prefix(words[index:]):
                phrases.append(self._phrase_by_words[match])
                next_index = index + len(match)
        return phrases

    def _match_prefix(self, words: Words) -> Words:
        match: Words = ()
        prefix: Words = ()
        for word in words:
            for stem in list_stems(word):
                if (*prefix, stem) in self._phrase_by_words:
                    match = (*prefix, stem)
                    break
            prefix = (*prefix, word)
            if prefix not in self._prefixes:
                break
        return match
