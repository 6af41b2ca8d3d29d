"""Plain-text titles and summaries from the markup of an RSS item."""

import html
import re
import unicodedata

from bs4 import BeautifulSoup

MAX_TITLE_LENGTH = 300
MAX_SUMMARY_LENGTH = 300
# Some outlets send the whole article. Only its start can end up in a summary.
MAX_MARKUP_LENGTH = 8_000
# Room for a date and an outlet's name after a repeated title.
MAX_BYLINE_LENGTH = 40
MAX_ESCAPE_DEPTH = 3

PARAGRAPH_SEPARATOR = "\u2029"
NON_PROSE_TAGS = ("figcaption", "iframe", "noscript", "script", "style", "video")

# Angle brackets alone do not make text HTML: "<Sessiz Ev> sahnede" keeps its words.
HTML_PATTERN = re.compile(r"</[a-z][\w:]*\s*>|<(?:br|div|hr|img|p)[\s/>]|<a\s+href|<!--", re.I)
BLOCK_BOUNDARY_PATTERN = re.compile(
    r"</?(?:article|blockquote|br|div|figure|h[1-6]|header|hr|li|p|section|td|th)\b", re.I
)
UNFINISHED_TAG_PATTERN = re.compile(r"<[^<>]*$")
# Delimiters of an escaped CDATA or conditional section; html.parser rejects a stray one.
MARKED_SECTION_PATTERN = re.compile(r"<!\[(?:CDATA\[|[^<>\]]*\]>)?|\]\]>")
# The semicolon is required: html.unescape alone reads "Faiz&para" as "Faiz¶".
ENTITY_PATTERN = re.compile(r"&#?\w{1,32};")
# Controls, surrogates, and zero-width, bidirectional and replacement characters.
UNPRINTABLE_PATTERN = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069"
    r"\ud800-\udfff\ufeff\ufffd-\uffff]"
)
READ_MORE_PATTERN = re.compile(
    r"[\[(]?\b(?:(?:haberin|yazının) )?"
    r"(?:(?:devamı|detay|ayrıntı|tamamı)\w* (?:okumak )?için (?:buraya )?tıkla(?:yın|yınız)?"
    r"|devamını oku(?:yun)?|okumaya devam et|read more|continue reading)\W*$",
    re.I,
)
WORDPRESS_FOOTER_PATTERN = re.compile(
    r"\bThe post .{1,400} (?:appeared first|first appeared) on\b.*"
    r"|^.{1,400} yazısı ilk (?:önce|olarak) .{1,100} (?:ortaya çıktı|yayınlandı)\W*$"
)
BRACKETED_ELLIPSIS_PATTERN = re.compile(r" ?\[(?:…|\.\.\.)\]$")


def extract_title(markup: str) -> str:
    """Return `markup` as one line of at most MAX_TITLE_LENGTH characters, possibly empty."""
    return truncate_at_word(" ".join(_extract_paragraphs(markup)), MAX_TITLE_LENGTH)


def extract_summary(markup: str, *, title: str) -> str | None:
    """Return the prose of `markup`, or None if it has only `title` and boilerplate."""
    paragraphs = _extract_paragraphs(markup)
    if len(paragraphs) > 1 and _is_title_line(paragraphs[0], title):
        paragraphs = paragraphs[1:]
    text = " ".join(filter(None, map(_remove_boilerplate, paragraphs)))
    if text == title or not any(map(str.isalnum, text)):
        return None
    return truncate_at_word(text, MAX_SUMMARY_LENGTH)


def truncate_at_word(text: str, max_length: int) -> str:
    """Cut `text` at a space so that it fits `max_length`, including the added ellipsis."""
    if len(text) <= max_length:
        return text
    whole_words = text[:max_length].rpartition(" ")[0] or text[: max_length - 1]
    return whole_words.rstrip(" ,;:.…") + "…"


def remove_unprintable_characters(text: str) -> str:
    """Remove what a reader cannot see, including what PostgreSQL cannot store."""
    return UNPRINTABLE_PATTERN.sub("", text)


def _extract_paragraphs(markup: str) -> list[str]:
    text = _truncate_markup(markup)
    for _ in range(MAX_ESCAPE_DEPTH):
        text = MARKED_SECTION_PATTERN.sub(" ", text)
        text = _strip_tags(text) if HTML_PATTERN.search(text) else _decode_entities(text)
    text = unicodedata.normalize("NFC", remove_unprintable_characters(text))
    paragraphs = (" ".join(paragraph.split()) for paragraph in text.split(PARAGRAPH_SEPARATOR))
    return [paragraph for paragraph in paragraphs if paragraph]


def _truncate_markup(markup: str) -> str:
    if len(markup) <= MAX_MARKUP_LENGTH:
        return markup
    return UNFINISHED_TAG_PATTERN.sub("", markup[:MAX_MARKUP_LENGTH])


def _strip_tags(markup: str) -> str:
    # Only block tags separate words: "<b>İzmir</b>'de" is one word.
    separated_markup = BLOCK_BOUNDARY_PATTERN.sub(rf"{PARAGRAPH_SEPARATOR}\g<0>", markup)
    soup = BeautifulSoup(separated_markup, "html.parser")
    for tag in soup.find_all():
        if tag.name in NON_PROSE_TAGS:
            tag.extract()
    return soup.get_text()


def _decode_entities(text: str) -> str:
    return ENTITY_PATTERN.sub(lambda match: html.unescape(match[0]), text)


def _is_title_line(paragraph: str, title: str) -> bool:
    return paragraph.startswith(title) and len(paragraph) <= len(title) + MAX_BYLINE_LENGTH


def _remove_boilerplate(paragraph: str) -> str:
    prose = READ_MORE_PATTERN.sub("", WORDPRESS_FOOTER_PATTERN.sub("", paragraph))
    return BRACKETED_ELLIPSIS_PATTERN.sub("…", prose.rstrip())
