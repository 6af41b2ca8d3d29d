"""A story's tags: the names and topics that at least two of its sources use."""

from collections import Counter, defaultdict
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass, field
from functools import lru_cache
from uuid import UUID

from yelpaze.domain.articles import StoryArticle
from yelpaze.domain.name_segments import NAME_WORDS
from yelpaze.domain.names import Name, NameKind, find_names
from yelpaze.domain.turkish import create_slug
from yelpaze.domain.vocabulary import WORD_CACHE_SIZE, PhraseMatcher, load_vocabulary, split_words

MAX_TAG_COUNT = 6
MAX_SLUG_LENGTH = 80
MIN_SOURCE_COUNT = 2
# In a widely covered story, a subject that only a few sources mention is incidental.
MIN_SOURCE_SHARE = 0.35

TOPIC_BY_PHRASE = {
    phrase: label for label, phrases in load_vocabulary("topics").items() for phrase in phrases
}
TOPIC_MATCHER = PhraseMatcher(TOPIC_BY_PHRASE)

_create_cached_slug = lru_cache(maxsize=WORD_CACHE_SIZE)(create_slug)


@dataclass(frozen=True, slots=True)
class TagName:
    slug: str
    label: str


@dataclass(slots=True)
class _Candidate:
    labels: list[str] = field(default_factory=list)
    source_ids: set[UUID] = field(default_factory=set)
    title_source_ids: set[UUID] = field(default_factory=set)
    is_person_or_entity: bool = False


def extract_tags(articles: Sequence[StoryArticle], source_names: Collection[str]) -> list[TagName]:
    """Return at most MAX_TAG_COUNT tags, most telling first, none of them in `source_names`."""
    source_count = len({article.source_id for article in articles})
    if source_count < MIN_SOURCE_COUNT:
        return []

    min_source_count = max(MIN_SOURCE_COUNT, MIN_SOURCE_SHARE * source_count)
    excluded_slugs = _create_excluded_slugs(frozenset(source_names))
    scores = {
        TagName(slug, _choose_spelling(candidate.labels)): (
            len(candidate.source_ids) + len(candidate.title_source_ids)
        )
        for slug, candidate in _collect_candidates(articles).items()
        if len(candidate.source_ids) >= min_source_count
        # Sources copy one agency summary, so its topics and phrases need a title's support.
        and (candidate.is_person_or_entity or candidate.title_source_ids)
        and slug not in excluded_slugs
        and len(slug) <= MAX_SLUG_LENGTH
    }
    return sorted(scores, key=lambda tag: (-scores[tag], tag.slug))[:MAX_TAG_COUNT]


def _choose_spelling(labels: list[str]) -> str:
    label_counts = Counter(labels)
    # Lowercase letters sort last, so a tie prefers "Botaş" to "BOTAŞ".
    return max(label_counts, key=lambda label: (label_counts[label], label))


@lru_cache(maxsize=1)
def _create_excluded_slugs(source_names: frozenset[str]) -> frozenset[str]:
    return frozenset(map(_create_cached_slug, source_names | NAME_WORDS["excluded_names"]))


def _collect_candidates(articles: Sequence[StoryArticle]) -> dict[str, _Candidate]:
    """Group the subjects that `articles` mention by slug."""
    full_names = _map_name_variants(_rank_full_names(articles))
    surnames = _collect_surnames(articles)
    candidates: defaultdict[str, _Candidate] = defaultdict(_Candidate)
    for article in articles:
        for text, is_title in ((article.title, True), (article.summary or "", False)):
            for subject in _find_subjects(text, full_names, surnames):
                candidate = candidates[_create_cached_slug(subject.label)]
                candidate.labels.append(subject.label)
                candidate.source_ids.add(article.source_id)
                candidate.is_person_or_entity |= subject.kind in (NameKind.PERSON, NameKind.ENTITY)
                if is_title:
                    candidate.title_source_ids.add(article.source_id)
    return candidates


def _collect_surnames(articles: Sequence[StoryArticle]) -> set[str]:
    return {
        split_words(name.label)[-1]
        for article in articles
        for name in _find_article_names(article)
        if name.kind is NameKind.PERSON
    }


def _find_article_names(article: StoryArticle) -> frozenset[Name]:
    return find_names(article.title) | find_names(article.summary or "")


def _find_subjects(text: str, full_names: dict[str, str], surnames: set[str]) -> Iterator[Name]:
    """Yield the topics and names in `text`. A surname is yielded only as its full name."""
    for phrase in TOPIC_MATCHER.find_phrases(text):
        if phrase not in surnames:
            yield Name(TOPIC_BY_PHRASE[phrase], NameKind.UNCLASSIFIED)
    for name in find_names(text):
        if name.label in full_names:
            yield Name(full_names[name.label], name.kind)
        elif name.kind is not NameKind.SINGLE_WORD:
            yield name


def _rank_full_names(articles: Sequence[StoryArticle]) -> list[str]:
    """List the names that follow a title or that two sources write out, most used first."""
    source_ids: defaultdict[str, set[UUID]] = defaultdict(set)
    person_labels = set()
    for article in articles:
        for name in _find_article_names(article):
            if name.kind is not NameKind.ENTITY and " " in name.label:
                source_ids[name.label].add(article.source_id)
                if name.kind is NameKind.PERSON:
                    person_labels.add(name.label)

    ranks = {
        label: (-len(ids), label not in person_labels, -len(label), label)
        for label, ids in source_ids.items()
        if label in person_labels or len(ids) >= MIN_SOURCE_COUNT
    }
    return sorted(ranks, key=lambda label: ranks[label])


def _map_name_variants(ranked_names: list[str]) -> dict[str, str]:
    """Map each ending of a name, such as the surname, to the first of `ranked_names` with it."""
    full_names: dict[str, str] = {}
    for label in ranked_names:
        words = label.split()
        # A missing comma joins a person to the next name: "Bakan Kaya Tiran'da".
        if leading_name := full_names.get(" ".join(words[:-1])):
            full_names[label] = leading_name
            continue
        full_name = full_names.get(" ".join(words[-2:]), label)
        for index in range(len(words)):
            full_names.setdefault(" ".join(words[index:]), full_name)
    return full_names
