"""A story's category, from its articles' RSS feeds, URL sections and words."""

from collections import defaultdict
from collections.abc import Sequence
from urllib.parse import unquote, urlsplit

from yelpaze.domain.articles import StoryArticle
from yelpaze.domain.categories import Category
from yelpaze.domain.turkish import create_slug
from yelpaze.domain.vocabulary import PhraseMatcher, load_vocabulary


def _load_categories(vocabulary_name: str) -> dict[str, Category]:
    vocabulary = load_vocabulary(vocabulary_name)
    return {entry: Category(key) for key, entries in vocabulary.items() for entry in entries}


CATEGORY_BY_SECTION = _load_categories("category_sections")
CATEGORY_BY_KEYWORD = _load_categories("category_keywords")
KEYWORD_MATCHER = PhraseMatcher(CATEGORY_BY_KEYWORD)


def classify_story(articles: Sequence[StoryArticle]) -> Category:
    """Return the category with the most evidence in `articles`, or agenda if there is none."""
    scores: defaultdict[Category, int] = defaultdict(int)
    for article in articles:
        directory = unquote(urlsplit(article.url).path).rstrip("/").rpartition("/")[0]
        sections = map(CATEGORY_BY_SECTION.get, create_slug(directory).split("-"))
        for category in filter(None, {*sections, article.rss_category}):
            scores[category] += 1 if category is Category.AGENDA else 5
        for keyword in KEYWORD_MATCHER.find_phrases(f"{article.title} {article.summary or ''}"):
            scores[CATEGORY_BY_KEYWORD[keyword]] += 2
    return max(Category, key=lambda category: scores[category])
