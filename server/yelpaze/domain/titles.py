"""Removes labels, teasers and capitals from a title, and scores what is not plain in it."""

import re

from yelpaze.domain.known_names import KNOWN_NAME_MATCHER
from yelpaze.domain.names import NameKind, find_names, is_title_case
from yelpaze.domain.turkish import lowercase_text, uppercase_text
from yelpaze.domain.vocabulary import PhraseMatcher, load_vocabulary

MIN_HEADLINE_WORD_COUNT = 5
MAX_TEASER_WORD_COUNT = 4
MAX_HEADLINE_LENGTH = 100
MAX_ACRONYM_LENGTH = 4

HEADLINE_WORDS = load_vocabulary("headline_words")
TEASER_MATCHER = PhraseMatcher(HEADLINE_WORDS["teasers"])
SENSATIONAL_MATCHER = PhraseMatcher(
    HEADLINE_WORDS["teasers"] + HEADLINE_WORDS["stock_phrases"] + HEADLINE_WORDS["loaded_terms"]
)

BREAKING_LABEL = r"son ?dakika(?:(?: \w+)? haber(?:i|leri)?| gelişmesi)?"
FORMAT_LABEL = r"flaş(?: haber| gelişme)?|canlı|video(?: haber)?|özel haber|galeri|izle"
LABEL_SEPARATOR = r"\s*(?:[|:!•…]|\.+|[-–—/]\s)[\s|]*"
LABEL_PATTERN = re.compile(
    rf"^\W*(?:(?:{BREAKING_LABEL}|{FORMAT_LABEL}){LABEL_SEPARATOR})+"
    rf"|^son dakika (?=(?-i:[A-ZÇĞİÖŞÜ]))"
    rf"|\s*[-–|]\s*(?:{BREAKING_LABEL}|{FORMAT_LABEL})$"
    rf"|\s*[(\[](?:{FORMAT_LABEL}|[^()]* bülteni)[)\]]",
    re.IGNORECASE,
)
CLAUSE_BOUNDARY_PATTERN = re.compile(r"(?:(?<=[!?:…|])|(?<=\.\.)) |, (?=işte )")
TRAILING_PUNCTUATION = " .!:…|"
EMPHASIS_PATTERN = re.compile(r" ?(?:[!…|]|\.\.)[!.]* ")
QUOTATION_MARK_PATTERN = re.compile(r"[\"“”‘]|['’](?<!\w.)|['’](?!\w)")
UPPERCASE_PATTERN = re.compile(r"\b(?:[A-ZÇĞİÖŞÜÂ][A-ZÇĞİÖŞÜÂ'’]+\b[ ,\d]*){2,}")
# The first word of a sentence is capitalised whether or not it is a name.
SENTENCE_START_PATTERN = re.compile(r"(?:^|[.:!?] )\w+\b(?!['’]| [A-ZÇĞİÖŞÜ])", re.MULTILINE)
LETTERS_PATTERN = re.compile(r"[^\W\d]+")


def clean_title(title: str) -> str:
    """Return `title` without labels and teaser clauses, or unchanged if nothing would remain."""
    text = LABEL_PATTERN.sub("", " ".join(title.split()))
    clauses = CLAUSE_BOUNDARY_PATTERN.split(text)
    statement = " ".join(clause for clause in clauses if not _is_teaser(clause))
    # An opening question may be the only clause that names the subject.
    loses_subject = clauses[0].endswith("?") and all(
        name.kind is NameKind.SINGLE_WORD for name in find_names(statement)
    )
    splits_quotation = len(QUOTATION_MARK_PATTERN.findall(statement)) % 2 == 1
    is_too_short = len(statement.split()) < MIN_HEADLINE_WORD_COUNT
    if not (loses_subject or splits_quotation or is_too_short):
        text = statement
    return text.rstrip(TRAILING_PUNCTUATION).lstrip() or title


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


def remove_emphasis(title: str) -> str:
    """Replace the exclamation marks, ellipses and bars between the clauses of `title`."""
    clauses = EMPHASIS_PATTERN.split(title)
    separator = ": " if len(clauses) == 2 and ":" not in title else ". "
    return separator.join(clauses)


def restore_sentence_case(title: str, reference_text: str) -> str:
    """Lowercase the uppercase prose in `title`, keeping names as `reference_text` spells them."""

    def replace_uppercase(match: re.Match[str]) -> str:
        if not _is_uppercase_prose(match[0]):
            return match[0]
        spellings = _collect_spellings(match[0], reference_text)
        text = LETTERS_PATTERN.sub(
            lambda word: spellings.get(word[0], word[0]), lowercase_text(match[0])
        )
        is_inside_clause = title[: match.start()].rstrip()[-1:].isalnum()
        return text if is_inside_clause else uppercase_text(text[0]) + text[1:]

    return UPPERCASE_PATTERN.sub(replace_uppercase, title)


def _collect_spellings(uppercase_prose: str, reference_text: str) -> dict[str, str]:
    """Map lowercase words to their spelling in `reference_text` or among the known names."""
    cased_text = SENTENCE_START_PATTERN.sub(" ", UPPERCASE_PATTERN.sub(" ", reference_text))
    known_names = KNOWN_NAME_MATCHER.find_phrases(uppercase_prose)
    words = LETTERS_PATTERN.findall(" ".join([cased_text, *known_names]))
    # The last spelling wins, so a word that is ever lowercase stays lowercase.
    words.sort(key=lambda word: (word.islower(), word))
    return {lowercase_text(word): word for word in words}


def _is_teaser(clause: str) -> bool:
    if clause.endswith("?"):
        return True
    # An apostrophe or a digit marks a name or a figure, which the headline needs.
    if len(clause.split()) > MAX_TEASER_WORD_COUNT or re.search(r"['’\d]", clause):
        return False
    return lowercase_text(clause).startswith(tuple(TEASER_MATCHER.find_phrases(clause)))


def _is_uppercase_prose(text: str) -> bool:
    """Tell uppercase words from adjacent acronyms, which are short or listed names."""
    known_names = KNOWN_NAME_MATCHER.find_phrases(text)
    long_words = {word for word in LETTERS_PATTERN.findall(text) if len(word) > MAX_ACRONYM_LENGTH}
    return not long_words.issubset(known_names)
