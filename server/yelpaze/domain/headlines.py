"""A story's headline, summary and image, taken from its most representative articles."""

import math
import re
from collections import Counter, defaultdict
from collections.abc import Sequence
from itertools import chain
from uuid import UUID

from yelpaze.domain.articles import StoryArticle
from yelpaze.domain.titles import (
    HEADLINE_WORDS,
    clean_title,
    count_style_faults,
    remove_emphasis,
    restore_sentence_case,
)
from yelpaze.domain.vocabulary import PhraseMatcher, extract_word_prefixes, list_stems, split_words

STYLE_FAULT_FACTOR = 0.7
MIN_SUMMARY_NEW_TERM_COUNT = 3
SUFFIXED_NAME_PATTERN = re.compile(r"[A-ZÇĞİÖŞÜ]\w+(?=['’]\w)")
# A question, a pointer to the article's body, or an uppercase word.
SUMMARY_FAULT_PATTERN = re.compile(r"\?|İşte |haberimizde|[A-ZÇĞİÖŞÜ]{8,}")
BOILERPLATE_MATCHER = PhraseMatcher(HEADLINE_WORDS["boilerplate"])


def rank_articles(articles: Sequence[StoryArticle]) -> list[StoryArticle]:
    """Order `articles` by how close each title is to the other sources' text, closest first."""
    centralities = _calculate_centralities(articles, [article.title_terms for article in articles])
    return _sort_by_score(dict(zip(articles, centralities, strict=True)))


def choose_headline(articles: Sequence[StoryArticle]) -> str:
    """Return the best title by centrality and style. `articles` must not be empty."""
    titles = [clean_title(article.title) for article in articles]
    centralities = _calculate_centralities(articles, list(map(extract_word_prefixes, titles)))
    story_text = "\n".join(titles + [article.summary or "" for article in articles])
    suffixed_names = set(split_words(" ".join(SUFFIXED_NAME_PATTERN.findall(story_text))))
    scores = {}
    for article, title, centrality in zip(articles, titles, centralities, strict=True):
        fault_count = count_style_faults(title) + _lacks_apostrophe(title, suffixed_names)
        scores[article] = centrality * STYLE_FAULT_FACTOR**fault_count
    headline = titles[articles.index(_sort_by_score(scores)[0])]
    return remove_emphasis(restore_sentence_case(headline, story_text))


def choose_summary_article(articles: Sequence[StoryArticle], headline: str) -> StoryArticle | None:
    """Return the article whose summary is plain, central and agrees with `headline`.

    Return None if every summary is missing, boilerplate or a repeat of its title.
    """
    headline_terms = extract_word_prefixes(headline)
    summary_terms = [article.summary_terms for article in articles]
    centralities = _calculate_centralities(articles, summary_terms)
    scores = {}
    for article, centrality in zip(articles, centralities, strict=True):
        fault_count = _count_summary_faults(article.summary or "")
        headline_term_count = len(headline_terms & article.summary_terms)
        scores[article] = centrality * STYLE_FAULT_FACTOR**fault_count * (1 + headline_term_count)
    return next(filter(_has_informative_summary, _sort_by_score(scores)), None)


def choose_representative(bucket_articles: Sequence[StoryArticle], headline: str) -> StoryArticle:
    """Return the bucket's most typical article, preferring one that does not repeat `headline`.

    Ranking against the whole story would choose the titles in which the buckets differ least.
    """
    return min(rank_articles(bucket_articles), key=lambda article: article.title == headline)


def choose_image_url(articles: Sequence[StoryArticle]) -> str | None:
    """Return the most representative image, preferring https because phones block plain http."""
    image_urls = [article.image_url for article in rank_articles(articles) if article.image_url]
    return max(image_urls, key=lambda url: url.lower().startswith("https://"), default=None)


def _calculate_centralities(
    articles: Sequence[StoryArticle], term_sets: list[frozenset[str]]
) -> list[float]:
    """Score each article's entry in `term_sets` by how many other sources use its terms."""
    if len(articles) == 1:
        return [1.0]
    title_terms: defaultdict[UUID, set[str]] = defaultdict(set)
    all_terms: defaultdict[UUID, set[str]] = defaultdict(set)
    for article in articles:
        title_terms[article.source_id].update(article.title_terms)
        all_terms[article.source_id].update(article.title_terms, article.summary_terms)
    # A source counts once for a term, and once more if the term is in one of its titles.
    term_counts = Counter(chain(*title_terms.values(), *all_terms.values()))

    centralities = []
    for article, terms in zip(articles, term_sets, strict=True):
        own_count = len(terms & title_terms[article.source_id])
        own_count += len(terms & all_terms[article.source_id])
        shared_count = sum([term_counts[term] for term in terms]) - own_count
        centralities.append((1 + shared_count) / math.sqrt(1 + len(terms)))
    return centralities


def _sort_by_score(scores: dict[StoryArticle, float]) -> list[StoryArticle]:
    return sorted(scores, key=lambda article: (-scores[article], article.published_at, article.url))


def _lacks_apostrophe(title: str, suffixed_names: set[str]) -> bool:
    """Some RSS feeds strip apostrophes from their titles, which gives "İzmirde"."""
    return any(not suffixed_names.isdisjoint(list_stems(word)[1:]) for word in split_words(title))


def _has_informative_summary(article: StoryArticle) -> bool:
    new_terms = article.summary_terms - article.title_terms
    is_boilerplate = bool(BOILERPLATE_MATCHER.find_phrases(article.summary or ""))
    return len(new_terms) >= MIN_SUMMARY_NEW_TERM_COUNT and not is_boilerplate


def _count_summary_faults(summary: str) -> int:
    is_truncated = summary.endswith("...") or not summary.endswith((".", '"', "”"))
    return is_truncated + len(SUMMARY_FAULT_PATTERN.findall(summary))
