"""Reduces an article's title and summary to the terms that similarity compares."""

import re
from collections import Counter

from yelpaze.domain.turkish import fold_text

# Turkish inflects by suffixes, so a fixed prefix serves as a stem.
STEM_LENGTH = 5
WORD_PATTERN = re.compile(r"(\w+)(?:['’‘]\w+)?")


def extract_terms(text: str) -> list[str]:
    return [word[:STEM_LENGTH] for word in WORD_PATTERN.findall(fold_text(text))]


def calculate_term_weights(title: str, summary: str | None) -> dict[str, float]:
    return dict(Counter([*set(extract_terms(title)), *set(extract_terms(summary or ""))]))


def extract_names(title: str) -> set[str]:
    words = WORD_PATTERN.findall(title)[1:]
    return set(extract_terms(" ".join(word for word in words if word[0].isupper())))
