"""Reduces Turkish text to the terms that similarity compares."""

import re
from typing import TypedDict

from yelpaze.domain.turkish import fold_text

# Turkish inflects by suffixes, so a prefix of fixed length serves as a stem.
STEM_LENGTH = 5
TITLE_TERM_WEIGHT = 1.35
# A summary states the event first and its background later.
SUMMARY_DECAY_PER_WORD = 0.02

# A nearly empty database has no term frequencies that would discount these.
STOP_WORD_TEXT = """
    ama ardindan bir bu cok da daha dakika de dedi eden edildi en etti gibi gore haber haberi
    haberleri her icin ile ilgili iliskin ise iste kadar mi mu ne nedeniyle o olan olarak oldu
    once son sonra su tarafindan var ve ya yok
"""
STOP_WORDS = frozenset(STOP_WORD_TEXT.split())

# Captures a word without the suffix that follows its apostrophe.
WORD_PATTERN = re.compile(r"(\w+)(?:['’‘]\w+)?")
CAPITALIZED_WORD = r"\b[A-ZÀ-ÞĞİŞ]\w*"
# A capital marks a name in the middle of a sentence, or before an apostrophe and a suffix.
NAME_PATTERN = re.compile(rf"(?<=[\w,] ){CAPITALIZED_WORD}|{CAPITALIZED_WORD}(?=['’‘]\w)")
# Matches the two forms of a location, "Rize'de" and "Rize'nin Pazar ilçesinde".
LOCATION_PATTERN = re.compile(
    rf"{CAPITALIZED_WORD}(?=['’‘]n?(?:[dt][ae](?:ki)?\b|[ıiuü]n \w+ ilçe))"
)
# Matches the two forms of attribution, "Vali'den açıklama" and "Vali: ...".
SPEAKER_PATTERN = re.compile(rf"{CAPITALIZED_WORD}(?=['’‘]n?[dt][ae]n\b|:)")


class ArticleTerms(TypedDict):
    """Everything that similarity reads of an article's text. It is stored as JSON."""

    weights: dict[str, float]
    # The names in the title, and the locations anywhere in the text.
    names: list[str]
    # The title terms that the summary repeats. They state the subject.
    key_terms: list[str]
    speakers: list[str]
    folded_title: str


def analyze_article(title: str, summary: str | None) -> ArticleTerms:
    title_terms = _extract_terms(title)
    summary_terms = _extract_terms(summary or "")
    text = f"{title}\n{summary or ''}"
    return ArticleTerms(
        weights=_calculate_weights(title_terms, summary_terms),
        names=sorted(_extract_title_names(title_terms, text) | _find_terms(LOCATION_PATTERN, text)),
        key_terms=sorted(set(title_terms).intersection(summary_terms)),
        speakers=sorted(_find_terms(SPEAKER_PATTERN, title)),
        folded_title=" ".join(WORD_PATTERN.findall(fold_text(title))),
    )


def _calculate_weights(title_terms: list[str], summary_terms: list[str]) -> dict[str, float]:
    """Count a term once for the title, and once for its first position in the summary."""
    weights: dict[str, float] = {}
    for index, term in enumerate(summary_terms):
        weights.setdefault(term, 1 / (1 + SUMMARY_DECAY_PER_WORD * index))
    for term in dict.fromkeys(title_terms):
        weights[term] = weights.get(term, 0) + TITLE_TERM_WEIGHT
    return {term: round(weight, 2) for term, weight in weights.items()}


def _extract_title_names(title_terms: list[str], text: str) -> set[str]:
    """Return those of `title_terms` that `text` writes as a name and nowhere in lowercase."""
    names = _find_terms(NAME_PATTERN, text).intersection(title_terms)
    if not names:
        return names
    lowercase_words = [word for word in WORD_PATTERN.findall(text) if word[0].islower()]
    return names.difference(_extract_terms(" ".join(lowercase_words)))


def _extract_terms(text: str) -> list[str]:
    words = WORD_PATTERN.findall(fold_text(text))
    return [word[:STEM_LENGTH] for word in words if word not in STOP_WORDS]


def _find_terms(pattern: re.Pattern[str], text: str) -> set[str]:
    return set(_extract_terms(" ".join(pattern.findall(text))))
