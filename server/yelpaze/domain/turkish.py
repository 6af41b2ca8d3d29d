"""Turkish letter case, ASCII folding and slugs."""

import re
import unicodedata

COMBINING_MARK_PATTERN = re.compile("[\u0300-\u036f]")
SLUG_WORD_PATTERN = re.compile("[a-z0-9]+")


def lowercase_text(text: str) -> str:
    """Lowercase `text` by Turkish rules: I becomes ı and İ becomes i."""
    return text.replace("I", "ı").replace("İ", "i").lower()


def uppercase_text(text: str) -> str:
    """Uppercase `text` by Turkish rules: i becomes İ and ı becomes I."""
    return text.replace("i", "İ").upper()


def fold_text(text: str) -> str:
    """Lowercase `text` and drop its diacritics, so that İST, IST and ıst all give ist."""
    decomposed_text = unicodedata.normalize("NFKD", text).lower().replace("ı", "i")
    return COMBINING_MARK_PATTERN.sub("", decomposed_text)


def create_slug(text: str) -> str:
    """Join the folded words of `text` with hyphens: Merkez Bankası gives merkez-bankasi."""
    return "-".join(SLUG_WORD_PATTERN.findall(fold_text(text)))
