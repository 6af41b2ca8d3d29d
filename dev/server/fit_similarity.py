"""Refits the similarity model on a labelled corpus, and checks it on articles it has not seen."""

import math
from collections.abc import Sequence
from functools import partial
from itertools import product
from pathlib import Path
from statistics import fmean

import click

from evaluation.corpus import CorpusArticle, corpus_argument, read_corpus
from evaluation.logistic_regression import Example, fit_logistic_regression
from evaluation.measures import GroupingMeasures, measure_grouping
from evaluation.memory_replay import MemoryReplay
from yelpaze.domain.clusters import Cluster
from yelpaze.domain.similarity import (
    SIMILARITY_THRESHOLD,
    Features,
    SimilarityModel,
    calculate_similarity,
    extract_features,
)
from yelpaze.domain.term_index import TermIndex

# A false join makes the leaning bar wrong, whereas a missed one only leaves it incomplete.
FALSE_JOIN_EXTRA_WEIGHT = 1
# Stops a few large stories from deciding the fit.
MAX_EXAMPLE_WEIGHT = 4


@click.command()
@corpus_argument
@click.option(
    "--without",
    "omitted_features",
    type=click.Choice(Features._fields),
    multiple=True,
    help="Fits without this feature, to show what it contributes.",
)
def fit_similarity(corpus_path: Path, omitted_features: Sequence[str]) -> None:
    """Fit on each half of FILE and measure on the other, then print the model for all of FILE."""
    articles = sorted(read_corpus(corpus_path), key=lambda article: article.published_at)
    if not all(article.story_label for article in articles):
        raise click.ClickException(f"Every line of {corpus_path} needs a story_label")
    middle_index = len(articles) // 2
    first_half, second_half = articles[:middle_index], articles[middle_index:]
    for description, training_articles, test_articles in [
        ("Fitted on the first half, measured on the second", first_half, second_half),
        ("Fitted on the second half, measured on the first", second_half, first_half),
        ("Fitted and measured on all", articles, articles),
    ]:
        model = fit_model(training_articles, omitted_features)
        click.echo(f"{description}: {measure_model(model, test_articles)}")
    click.echo(f"FITTED_MODEL = {model}")


def fit_model(
    articles: Sequence[CorpusArticle], omitted_features: Sequence[str]
) -> SimilarityModel:
    examples = collect_examples(articles, omitted_features)
    if len({example.is_same_story for example in examples}) < 2:
        raise click.ClickException("Each half needs similar articles with equal and unequal labels")
    model = fit_logistic_regression(examples)
    # Moves the decision boundary of the regression from 0.5 to SIMILARITY_THRESHOLD.
    threshold_logit = math.log(SIMILARITY_THRESHOLD / (1 - SIMILARITY_THRESHOLD))
    return SimilarityModel(
        weights=Features(*(round(weight, 1) for weight in model.weights)),
        intercept=round(model.intercept + threshold_logit, 2),
    )


def collect_examples(
    articles: Sequence[CorpusArticle], omitted_features: Sequence[str]
) -> list[Example]:
    """Return one example for each comparison that clustering with the current model makes."""
    replay = MemoryReplay(articles)
    examples = []

    def record_comparison(first: Cluster, second: Cluster, index: TermIndex) -> float:
        pairs = product(replay.get_corpus_articles(first), replay.get_corpus_articles(second))
        matches = [article.story_label == other.story_label for article, other in pairs]
        is_same_story = fmean(matches) >= 0.5
        weight = min(math.sqrt(len(matches)), MAX_EXAMPLE_WEIGHT)
        if not is_same_story:
            weight += FALSE_JOIN_EXTRA_WEIGHT
        features = extract_features(first, second, index)
        features = features._replace(**dict.fromkeys(omitted_features, 0))
        examples.append(Example(features, is_same_story, weight))
        return calculate_similarity(first, second, index)

    replay.cluster_articles(record_comparison)
    return examples


def measure_model(model: SimilarityModel, articles: Sequence[CorpusArticle]) -> GroupingMeasures:
    similarity_function = partial(calculate_similarity, model=model)
    return measure_grouping(MemoryReplay(articles).cluster_articles(similarity_function))


if __name__ == "__main__":
    fit_similarity()
