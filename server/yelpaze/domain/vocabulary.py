"""Loads the word lists in vocabularies/ and finds their phrases in inflected Turkish text."""

import re
import tomllib
from collections.abc import Iterable
from functools import lru_cache
from importlib.resources import files

from yelpaze.domain.turkish import lowercase_text

WORD_CACHE_SIZE = 50_000
# Captures a word without the suffix that follows its apostrophe.
WORD_PATTERN = re.compile(r"(\w+)(?:['’]\w+)?")
NOUN_SUFFIX_PATTERN = re.compile(
    r"(l[ae]r)?"  # plural
    r"(s?[ıiuü])?"  # possessive
    r"([ny]?[aeıiuü]|n?[dt][ae](n|ki)?|n?[ıiuü]n|y?l[ae]|n?c[ae])?"  # case
)


def load_vocabulary(name: str) -> dict[str, list[str]]:
    """Read vocabularies/`name`.toml, in which each value is a comma-separated list."""
    document = files("yelpaze.domain").joinpath("vocabularies", f"{name}.toml").read_text("utf-8")
    return {
        key: [" ".join(entry.split()) for entry in entries.split(",") if entry.strip()]
        for key, entries in tomllib.loads(document).items()
    }


def split_words(text: str) -> list[str]:
    """Return the lowercase words of `text`, without circumflexes or apostrophe suffixes."""
    plain_text = lowercase_text(text).replace("â", "a").replace("î", "i").replace("û", "u")
    return WORD_PATTERN.findall(plain_text)


@lru_cache(maxsize=WORD_CACHE_SIZE)
def list_stems(word: str) -> tuple[str, ...]:
    """Return each noun that `word` may be an inflection of, longest first."""
    stems = [word]
    for length in range(len(word) - 1, 2, -1):
        if NOUN_SUFFIX_PATTERN.fullmatch(word, length):
            stems += [word[:length], re.sub("ğ$", "k", word[:length])]
    return tuple(dict.fromkeys(stems))


class PhraseMatcher:
    """Finds phrases whose last word may carry noun suffixes."""

    def __init__(self, phrases: Iterable[str]) -> None:
        self._phrases = {tuple(split_words(phrase)): phrase for phrase in phrases}
        self._prefixes = {
            words[:length] for words in self._phrases for length in range(1, len(words))
        }

    def find_phrases(self, text: str) -> list[str]:
        """Return the phrases in `text`, in order. Of overlapping ones, the longest is kept."""
        words = split_words(text)
        phrases = []
        index = 0
        while index < len(words):
            match = self._match_words(words, index)
            if match:
                phrases.append(self._phrases[match])
            index += max(len(match), 1)
        return phrases

    def _match_words(self, words: list[str], start_index: int) -> tuple[str, ...]:
        match: tuple[str, ...] = ()
        prefix: tuple[str, ...] = ()
        for word in words[start_index:]:
            candidates = ((*prefix, stem) for stem in list_stems(word))
            match = next((key for key in candidates if key in self._phrases), match)
            prefix = (*prefix, word)
            if prefix not in self._prefixes:
                break
        return match
