"""A story's tags: the names and topics that at least two of its sources use."""

import re
from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass

from yelpaze.domain.articles import StoryArticle
from yelpaze.domain.turkish import create_slug

MAX_TAG_COUNT = 6
MAX_SLUG_LENGTH = 80
MIN_SOURCE_COUNT = 2
NAME_PATTERN = re.compile(r"[A-ZÇĞİÖŞÜ][a-zçğıöşü]+(?: [A-ZÇĞİÖŞÜ][a-zçğıöşü]+)+")


@dataclass(frozen=True, slots=True)
class TagName:
    slug: str
    label: str


def extract_tags(articles: Sequence[StoryArticle], source_names: Collection[str]) -> list[TagName]:
    """Return at most MAX_TAG_COUNT tags, most telling first, none of them in `source_names`."""
    excluded_slugs = {"son-dakika", *map(create_slug, source_names)}
    mentions = {
        (label, article.source_id)
        for article in articles
        for label in NAME_PATTERN.findall(f"{article.title}. {article.summary or ''}")
    }
    source_counts = Counter(sorted(label for label, _ in mentions))
    labels = {
        create_slug(label): label
        for label, source_count in source_counts.most_common()
        if source_count >= MIN_SOURCE_COUNT
    }
    return [
        TagName(slug, label)
        for slug, label in labels.items()
        if slug not in excluded_slugs and len(slug) <= MAX_SLUG_LENGTH
    ][:MAX_TAG_COUNT]
