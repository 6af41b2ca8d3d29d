"""A story's headline, summary and image, taken from its most representative articles."""

from collections import Counter
from collections.abc import Sequence

from yelpaze.domain.articles import StoryArticle
from yelpaze.domain.vocabulary import split_words


def rank_articles(articles: Sequence[StoryArticle]) -> list[StoryArticle]:
    """Order `articles` with the most representative first."""
    word_counts = Counter(word for article in articles for word in split_words(article.title))

    def calculate_score(article: StoryArticle) -> float:
        words = split_words(article.title)
        return sum(word_counts[word] for word in words) / (len(words) + 1)

    return sorted(articles, key=lambda article: (-calculate_score(article), article.url))


def choose_headline(articles: Sequence[StoryArticle]) -> str:
    """Return the title of the most representative of `articles`, which must not be empty."""
    return rank_articles(articles)[0].title


def choose_summary_article(articles: Sequence[StoryArticle]) -> StoryArticle | None:
    """Return the most representative article that has a summary."""
    return next((article for article in rank_articles(articles) if article.summary), None)


def choose_image_url(articles: Sequence[StoryArticle]) -> str | None:
    """Return the most representative image, preferring https because phones block plain http."""
    image_urls = [article.image_url for article in rank_articles(articles) if article.image_url]
    return max(image_urls, key=lambda url: url.lower().startswith("https://"), default=None)
