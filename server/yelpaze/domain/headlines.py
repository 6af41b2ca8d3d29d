"""A story's headline, summary and image, taken from its most representative articles."""

import math
from collections import Counter, defaultdict
from collections.abc import Sequence
from functools import lru_cache
from itertools import chain
from uuid import UUID

from yelpaze.domain.articles import StoryArticle
from yelpaze.domain.titles import (
    HEADLINE_WORDS,
    SENSATIONAL_MATCHER,
    clean_title,
    count_style_faults,
    restore_sentence_case,
)
from yelpaze.domain.vocabulary import TEXT_CACHE_SIZE, PhraseMatcher, split_words

TERM_LENGTH = 5
STYLE_FAULT_FACTOR = 0.7
MIN_SUMMARY_NEW_TERM_COUNT = 3
BOILERPLATE_MATCHER = PhraseMatcher(HEADLINE_WORDS["boilerplate"])


def rank_articles(articles: Sequence[StoryArticle]) -> list[StoryArticle]:
    """Order `articles` by how close each title is to the other sources' text, closest first."""
    centralities = _calculate_centralities(articles, [article.title for article in articles])
    return _sort_by_score(dict(zip(articles, centralities, strict=True)))


def choose_headline(articles: Sequence[StoryArticle]) -> str:
    """Return the plainest title that is closest to the others. `articles` must not be empty."""
    titles = [clean_title(article.title) for article in articles]
    centralities = _calculate_centralities(articles, titles)
    scores = {
        article: centrality * STYLE_FAULT_FACTOR ** count_style_faults(title)
        for article, title, centrality in zip(articles, titles, centralities, strict=True)
    }
    reference_text = "\n".join(titles + [article.summary or "" for article in articles])
    return restore_sentence_case(clean_title(_sort_by_score(scores)[0].title), reference_text)


def choose_summary_article(articles: Sequence[StoryArticle]) -> StoryArticle | None:
    """Return the article with the plainest central summary, or None if none is informative."""
    summaries = [article.summary or "" for article in articles]
    centralities = _calculate_centralities(articles, summaries)
    scores = {
        article: centrality * STYLE_FAULT_FACTOR ** _count_summary_faults(summary)
        for article, summary, centrality in zip(articles, summaries, centralities, strict=True)
        if _is_informative(summary, article.title)
    }
    return next(iter(_sort_by_score(scores)), None)


def choose_image_url(articles: Sequence[StoryArticle]) -> str | None:
    """Return the most representative image, preferring https because phones block plain http."""
    image_urls = [article.image_url for article in rank_articles(articles) if article.image_url]
    return max(image_urls, key=lambda url: url.lower().startswith("https://"), default=None)


def _calculate_centralities(articles: Sequence[StoryArticle], texts: list[str]) -> list[float]:
    """Score each article's entry in `texts` by how many other sources use its terms."""
    title_terms: defaultdict[UUID, set[str]] = defaultdict(set)
    all_terms: defaultdict[UUID, set[str]] = defaultdict(set)
    for article in articles:
        terms = _extract_terms(article.title)
        title_terms[article.source_id].update(terms)
        all_terms[article.source_id].update(terms, _extract_terms(article.summary or ""))
    # A source counts once for a term, and once more if the term is in one of its titles.
    term_counts = Counter(chain(*title_terms.values(), *all_terms.values()))

    centralities = []
    for article, text in zip(articles, texts, strict=True):
        terms = _extract_terms(text)
        own_count = len(terms & title_terms[article.source_id])
        own_count += len(terms & all_terms[article.source_id])
        shared_count = sum(term_counts[term] for term in terms) - own_count
        centralities.append((1 + shared_count) / math.sqrt(1 + len(terms)))
    return centralities


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def _extract_terms(text: str) -> frozenset[str]:
    return frozenset([word[:TERM_LENGTH] for word in split_words(text)])


def _sort_by_score(scores: dict[StoryArticle, float]) -> list[StoryArticle]:
    return sorted(scores, key=lambda article: (-scores[article], article.published_at, article.url))


def _is_informative(summary: str, title: str) -> bool:
    new_terms = _extract_terms(summary) - _extract_terms(title)
    is_boilerplate = bool(BOILERPLATE_MATCHER.find_phrases(summary))
    return len(new_terms) >= MIN_SUMMARY_NEW_TERM_COUNT and not is_boilerplate


def _count_summary_faults(summary: str) -> int:
    is_truncated = summary.endswith("...") or not summary.endswith((".", '"', "”"))
    return sum((is_truncated, "?" in summary, bool(SENSATIONAL_MATCHER.find_phrases(summary))))
