"""Fits the similarity model on labelled corpora, and checks it on articles it has not seen."""

import math
from collections.abc import Sequence
from functools import partial
from itertools import product
from pathlib import Path
from statistics import fmean

import click

from evaluation.corpus import CorpusArticle, read_corpus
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
FALSE_JOIN_EXTRA_WEIGHT = 0.4
# Stops a few large stories from deciding the fit.
MAX_EXAMPLE_WEIGHT = 4

Corpus = Sequence[CorpusArticle]


@click.command()
@click.argument(
    "corpus_paths", metavar="FILE...", nargs=-1, required=True, type=click.Path(path_type=Path)
)
@click.option(
    "--without",
    "omitted_features",
    type=click.Choice(Features._fields),
    multiple=True,
    help="Fits without this feature, to show what it contributes.",
)
def fit_similarity(corpus_paths: Sequence[Path], omitted_features: Sequence[str]) -> None:
    """Measure each FILE with a model fitted on the others, then print the model for all of them."""
    corpora = {path: read_labelled_corpus(path) for path in corpus_paths}
    for path, corpus in corpora.items():
        if other_corpora := [other for other in corpora.values() if other is not corpus]:
            model = fit_model(other_corpora, omitted_features)
            click.echo(f"{path.name}, fitted on the other files: {measure_model(model, corpus)}")
    model = fit_model(list(corpora.values()), omitted_features)
    for path, corpus in corpora.items():
        click.echo(f"{path.name}, fitted on all files: {measure_model(model, corpus)}")
    click.echo(f"FITTED_MODEL = {model}")


def read_labelled_corpus(path: Path) -> Corpus:
    corpus = read_corpus(path)
    if not all(article.story_label for article in corpus):
        raise click.ClickException(f"Every line of {path} needs a story_label")
    return corpus


def fit_model(corpora: Sequence[Corpus], omitted_features: Sequence[str]) -> SimilarityModel:
    """Fit twice: the second fit adds the comparisons that follow from the first model's errors."""
    examples: list[Example] = []
    for corpus in corpora:
        examples += collect_examples(corpus, None, omitted_features)
    first_model = fit_examples(examples)
    for corpus in corpora:
        examples += collect_examples(corpus, first_model, omitted_features)
    return fit_examples(examples)


def fit_examples(examples: Sequence[Example]) -> SimilarityModel:
    if len({example.is_same_story for example in examples}) < 2:
        raise click.ClickException("A fit needs similar articles with equal and unequal labels")
    model = fit_logistic_regression(examples)
    # Moves the decision boundary of the regression from 0.5 to SIMILARITY_THRESHOLD.
    threshold_logit = math.log(SIMILARITY_THRESHOLD / (1 - SIMILARITY_THRESHOLD))
    return SimilarityModel(
        weights=Features(*(round(weight, 2) for weight in model.weights)),
        intercept=round(model.intercept + threshold_logit, 2),
    )


def collect_examples(
    corpus: Corpus, model: SimilarityModel | None, omitted_features: Sequence[str]
) -> list[Example]:
    """Cluster `corpus` by `model`, or by its labels if None, and return each comparison made."""
    replay = MemoryReplay(corpus)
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
        return calculate_similarity(first, second, index, model) if model else float(is_same_story)

    replay.cluster_articles(record_comparison)
    return examples


def measure_model(model: SimilarityModel, corpus: Corpus) -> GroupingMeasures:
    similarity_function = partial(calculate_similarity, model=model)
    return measure_grouping(MemoryReplay(corpus).cluster_articles(similarity_function))


if __name__ == "__main__":
    fit_similarity()
