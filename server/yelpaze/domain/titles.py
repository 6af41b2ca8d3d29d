"""Removes labels, teasers and capitals from a title, and scores what is not plain in it."""

import re
from functools import lru_cache

from yelpaze.domain.known_names import KNOWN_NAME_MATCHER
from yelpaze.domain.names import is_title_case
from yelpaze.domain.turkish import lowercase_text, uppercase_text
from yelpaze.domain.vocabulary import TEXT_CACHE_SIZE, PhraseMatcher, load_vocabulary

MIN_HEADLINE_WORD_COUNT = 5
MAX_TEASER_WORD_COUNT = 4
MAX_HEADLINE_LENGTH = 100

HEADLINE_WORDS = load_vocabulary("headline_words")
SENSATIONAL_MATCHER = PhraseMatcher(HEADLINE_WORDS["teasers"] + HEADLINE_WORDS["loaded_terms"])

BREAKING_LABEL = r"son ?dakika(?: \w+)??(?: haber(?:i|leri)?)?"
FORMAT_LABEL = r"flaş(?: haber| gelişme)?|canlı|video(?: haber)?|özel haber|galeri|izle"
LABEL_SEPARATOR = r"\s*(?:[|:!•…]|\.+|[-–—/]\s)[\s|]*"
LABEL_PATTERN = re.compile(
    rf"^\W*(?:(?:{BREAKING_LABEL}|{FORMAT_LABEL}){LABEL_SEPARATOR})+"
    rf"|^son dakika (?=(?-i:[A-ZÇĞİÖŞÜ]))"
    rf"|\s*[-–|]\s*(?:{BREAKING_LABEL}|{FORMAT_LABEL})$",
    re.IGNORECASE,
)
CLAUSE_BOUNDARY_PATTERN = re.compile(r"(?:(?<=[!?:…|])|(?<=\.\.))\s+")
TRAILING_PUNCTUATION_PATTERN = re.compile(r"(?:[\s!:…|]|\.\.+)+$")
INNER_EMPHASIS_PATTERN = re.compile(r"\s*(?:[!…|]|\.\.)[!.]*\s+")
EMPHASIS_PATTERN = re.compile(r"[!…|]|\.\.")
UPPERCASE_PATTERN = re.compile(r"\b(?:[A-ZÇĞİÖŞÜÂ][A-ZÇĞİÖŞÜÂ'’]+\b[ ,\d]*){2,}")
LETTERS_PATTERN = re.compile(r"[^\W\d]+")


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def clean_title(title: str) -> str:
    """Return `title` without labels and teaser clauses, or unchanged if nothing would remain."""
    text = LABEL_PATTERN.sub("", " ".join(title.split()))
    clauses = CLAUSE_BOUNDARY_PATTERN.split(text)
    statement = " ".join(clause for clause in clauses if not _is_teaser(clause))
    if len(statement.split()) >= MIN_HEADLINE_WORD_COUNT:
        text = statement
    text = TRAILING_PUNCTUATION_PATTERN.sub("", text)
    return text or title


def count_style_faults(title: str) -> int:
    """Count what keeps `title` from being a plain statement. A question counts twice."""
    return len(SENSATIONAL_MATCHER.find_phrases(title)) + sum(
        (
            2 * ("?" in title),
            bool(EMPHASIS_PATTERN.search(title)),
            title.count(":") > 1,
            any(map(_is_uppercase_prose, UPPERCASE_PATTERN.findall(title))),
            is_title_case(title),
            len(title) > MAX_HEADLINE_LENGTH,
            len(title.split()) < MIN_HEADLINE_WORD_COUNT,
        )
    )


def restore_sentence_case(title: str, reference_text: str) -> str:
    """Lowercase the uppercase prose in `title`, keeping names as `reference_text` spells them."""

    def replace_uppercase(match: re.Match[str]) -> str:
        if not _is_uppercase_prose(match[0]):
            return match[0]
        known_names = " ".join(KNOWN_NAME_MATCHER.find_phrases(match[0]))
        reference_words = LETTERS_PATTERN.findall(
            f"{UPPERCASE_PATTERN.sub(' ', reference_text)} {known_names}"
        )
        # Lowercase letters sort last, so a word that is ever lowercase stays lowercase.
        spellings = {lowercase_text(word): word for word in sorted(reference_words)}
        text = LETTERS_PATTERN.sub(
            lambda word: spellings.get(word[0], word[0]), lowercase_text(match[0])
        )
        is_inside_clause = title[: match.start()].rstrip()[-1:].isalnum()
        return text if is_inside_clause else uppercase_text(text[0]) + text[1:]

    return UPPERCASE_PATTERN.sub(replace_uppercase, title)


def _is_teaser(clause: str) -> bool:
    if clause.endswith("?"):
        return True
    # An apostrophe or a digit marks a name or a figure, which the headline needs.
    return (
        len(clause.split()) <= MAX_TEASER_WORD_COUNT
        and not re.search(r"['’\d]", clause)
        and bool(SENSATIONAL_MATCHER.find_phrases(clause))
    )


def _is_uppercase_prose(text: str) -> bool:
    """Tell uppercase words from adjacent acronyms, which are short or listed names."""
    known_names = KNOWN_NAME_MATCHER.find_phrases(text)
    return any(len(word) > 4 and word not in known_names for word in LETTERS_PATTERN.findall(text))
