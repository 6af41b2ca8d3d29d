"""A story's tags: the names and topics that at least two of its sources use."""

from collections import Counter, defaultdict
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from yelpaze.domain.articles import StoryArticle
from yelpaze.domain.name_segments import NAME_WORDS
from yelpaze.domain.name_variants import map_name_variants
from yelpaze.domain.names import Name, NameKind, find_names
from yelpaze.domain.turkish import create_slug, lowercase_text
from yelpaze.domain.vocabulary import PhraseMatcher, load_vocabulary, split_words

MAX_TAG_COUNT = 6
MAX_SLUG_LENGTH = 80
MIN_SOURCE_COUNT = 2
MIN_TITLE_SOURCE_SHARE = 0.2
MIN_SUMMARY_SOURCE_SHARE = 0.5

TOPIC_BY_PHRASE = {
    phrase: label for label, phrases in load_vocabulary("topics").items() for phrase in phrases
}
TOPIC_MATCHER = PhraseMatcher(TOPIC_BY_PHRASE)
EXCLUDED_SLUGS = frozenset(map(create_slug, NAME_WORDS["excluded_names"]))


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
    """Return at most MAX_TAG_COUNT tags, highest score first, none of them in `source_names`."""
    source_count = len({article.source_id for article in articles})
    if source_count < MIN_SOURCE_COUNT:
        return []

    excluded_slugs = EXCLUDED_SLUGS.union(map(create_slug, source_names))
    scores = {}
    for slug, candidate in _collect_candidates(articles).items():
        is_allowed = slug not in excluded_slugs and len(slug) <= MAX_SLUG_LENGTH
        if is_allowed and _is_subject(candidate, source_count):
            tag = TagName(slug, _choose_spelling(candidate.labels))
            scores[tag] = len(candidate.source_ids) + len(candidate.title_source_ids)
    return sorted(scores, key=lambda tag: (-scores[tag], tag.slug))[:MAX_TAG_COUNT]


def _is_subject(candidate: _Candidate, source_count: int) -> bool:
    if len(candidate.source_ids) < MIN_SOURCE_COUNT:
        return False
    if len(candidate.title_source_ids) / source_count >= MIN_TITLE_SOURCE_SHARE:
        return True
    # Sources copy one agency summary, with its incidental words, so a summary proves less.
    source_share = len(candidate.source_ids) / source_count
    return candidate.is_person_or_entity and source_share >= MIN_SUMMARY_SOURCE_SHARE


def _choose_spelling(labels: list[str]) -> str:
    label_counts = Counter(labels)
    # Lowercase letters sort last, so a tie prefers "Botaş" to "BOTAŞ".
    return max(label_counts, key=lambda label: (label_counts[label], label))


def _collect_candidates(articles: Sequence[StoryArticle]) -> dict[str, _Candidate]:
    """Group the topics and names that `articles` mention by slug."""
    mentions_by_text = _find_mentions(articles)
    candidates: defaultdict[str, _Candidate] = defaultdict(_Candidate)
    for article in articles:
        for text, is_title in ((article.title, True), (article.summary or "", False)):
            for mention in mentions_by_text[text]:
                candidate = candidates[create_slug(mention.label)]
                candidate.labels.append(mention.label)
                candidate.source_ids.add(article.source_id)
                candidate.is_person_or_entity |= mention.kind in (NameKind.PERSON, NameKind.ENTITY)
                if is_title:
                    candidate.title_source_ids.add(article.source_id)
    return candidates


def _find_mentions(articles: Sequence[StoryArticle]) -> dict[str, list[Name]]:
    """Map each distinct title and summary of `articles` to its topics and names."""
    texts = {text for article in articles for text in (article.title, article.summary or "")}
    names_by_text = {text: find_names(text) for text in texts}
    names_by_source: defaultdict[UUID, set[Name]] = defaultdict(set)
    for article in articles:
        names_by_source[article.source_id].update(
            names_by_text[article.title], names_by_text[article.summary or ""]
        )
    full_names = map_name_variants(names_by_source)
    surnames = {
        split_words(name.label)[-1]
        for names in names_by_text.values()
        for name in names
        if name.kind is NameKind.PERSON
    }
    return {
        text: [*_find_topics(text, surnames), *_resolve_names(names, full_names)]
        for text, names in names_by_text.items()
    }


def _find_topics(text: str, surnames: set[str]) -> Iterator[Name]:
    for phrase in TOPIC_MATCHER.find_phrases(text):
        if phrase not in surnames:
            yield Name(TOPIC_BY_PHRASE[phrase], NameKind.UNCLASSIFIED)


def _resolve_names(names: frozenset[Name], full_names: dict[str, str]) -> Iterator[Name]:
    """Yield those of `names` that can be a tag. A surname is yielded only as its full name."""
    for name in names:
        label = full_names.get(name.label, name.label)
        is_unresolved_word = name.kind is NameKind.SINGLE_WORD and label == name.label
        is_capitalized_topic = " " in label and lowercase_text(label) in TOPIC_BY_PHRASE
        if not (is_unresolved_word or is_capitalized_topic):
            yield Name(label, name.kind)
