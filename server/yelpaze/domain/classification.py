"""A story's category, from its articles' RSS feeds, URL sections and words."""

import re
from collections import Counter
from collections.abc import Sequence
from urllib.parse import unquote, urlsplit

from yelpaze.domain.articles import StoryArticle
from yelpaze.domain.categories import Category
from yelpaze.domain.known_names import AMBIGUOUS_SPELLINGS, FOREIGN_PLACES, PROVINCES
from yelpaze.domain.turkish import create_slug
from yelpaze.domain.vocabulary import PhraseMatcher, load_vocabulary

SECTION_WEIGHT = 12
# A world section also holds foreign science, technology and culture.
WORLD_SECTION_WEIGHT = 6
DOMESTIC_SECTION_WEIGHT = 4
KEYWORD_WEIGHT = 3
FOREIGN_PLACE_WEIGHT = 2
WEAK_KEYWORD_WEIGHT = 1

# A foreign official's title is preceded by the country's name, so it does not start the text.
TURKISH_OFFICIAL_PATTERN = re.compile(
    r"(Cumhurbaşkanı|Başkan|Bakan|Dışişleri|Mill[iî] Savunma|MSB|TBMM|İletişim Başkanı"
    r"|AKP|CHP|MHP|(AK|DEM|İYİ|YENİ|Yeni) Parti(li)?)\b"
)
# A title that opens with where the event happened, as in "Almanya'da".
LOCATION_PATTERN = re.compile(r"([\w ]+)['’]n?[dt][ae] ")


def _load_categories(vocabulary_name: str) -> dict[str, Category]:
    vocabulary = load_vocabulary(vocabulary_name)
    return {entry: Category(key) for key, entries in vocabulary.items() for entry in entries}


def _load_keywords() -> dict[str, tuple[Category, int]]:
    weighted_categories = [
        (dict.fromkeys(PROVINCES, Category.AGENDA), WEAK_KEYWORD_WEIGHT),
        (dict.fromkeys(FOREIGN_PLACES, Category.WORLD), FOREIGN_PLACE_WEIGHT),
        (_load_categories("category_weak_keywords"), WEAK_KEYWORD_WEIGHT),
        (_load_categories("category_keywords"), KEYWORD_WEIGHT),
    ]
    return {
        keyword: (category, weight)
        for categories, weight in weighted_categories
        for keyword, category in categories.items()
        if keyword not in AMBIGUOUS_SPELLINGS
    }


CATEGORY_BY_SECTION = _load_categories("category_sections")
KEYWORDS = _load_keywords()
KEYWORD_MATCHER = PhraseMatcher(KEYWORDS)


def classify_story(articles: Sequence[StoryArticle]) -> Category:
    """Return the category with the most evidence in `articles`, or agenda if there is none."""
    scores: Counter[Category] = Counter()
    for article in articles:
        for category, weight in _list_section_evidence(article) + _list_text_evidence(article):
            scores[category] += weight
    return max(Category, key=lambda category: scores[category])


def _list_section_evidence(article: StoryArticle) -> list[tuple[Category, int]]:
    directory = urlsplit(article.url).path.rstrip("/").rpartition("/")[0]
    evidence = []
    for category in {*_find_section_categories(directory), article.rss_category}:
        if category is Category.AGENDA:
            # Outlets file politics under their general domestic section.
            evidence.append((Category.AGENDA, DOMESTIC_SECTION_WEIGHT))
            evidence.append((Category.POLITICS, DOMESTIC_SECTION_WEIGHT))
        elif category is Category.WORLD:
            evidence.append((category, WORLD_SECTION_WEIGHT))
        elif category is not None:
            evidence.append((category, SECTION_WEIGHT))
    return evidence


def _find_section_categories(directory: str) -> frozenset[Category]:
    words = create_slug(unquote(directory)).split("-")
    return frozenset(CATEGORY_BY_SECTION[word] for word in words if word in CATEGORY_BY_SECTION)


def _list_text_evidence(article: StoryArticle) -> list[tuple[Category, int]]:
    """A keyword counts once for the article, and once more if it is in the title."""
    title_keywords = set(KEYWORD_MATCHER.find_phrases(article.title))
    keywords = title_keywords.union(KEYWORD_MATCHER.find_phrases(article.summary or ""))
    replacements = _find_category_replacements(article, keywords)
    evidence = [KEYWORDS[keyword] for keyword in (*title_keywords, *keywords)]
    return [(replacements.get(category, category), weight) for category, weight in evidence]


def _find_category_replacements(
    article: StoryArticle, keywords: set[str]
) -> dict[Category, Category]:
    texts = (article.title, article.summary or "")
    if any(map(TURKISH_OFFICIAL_PATTERN.match, texts)):
        # What a Turkish official says or does about another country is politics.
        return {Category.WORLD: Category.POLITICS}
    location = LOCATION_PATTERN.match(article.title)
    if location and location[1] in FOREIGN_PLACES and "Türkiye" not in article.title:
        return {Category.AGENDA: Category.WORLD, Category.POLITICS: Category.WORLD}
    is_domestic = not PROVINCES.keys().isdisjoint(keywords) or any("Türk" in text for text in texts)
    if not is_domestic and not FOREIGN_PLACES.keys().isdisjoint(keywords):
        # A crime, accident or disaster abroad is world news.
        return {Category.AGENDA: Category.WORLD}
    return {}
