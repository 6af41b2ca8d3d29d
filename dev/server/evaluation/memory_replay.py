"""Clusters a corpus in hourly runs like the replay command, but without a database."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from pydantic_core import from_json, to_json

from evaluation.corpus import CorpusArticle, split_into_batches
from yelpaze.domain.clusterer import CLUSTERING_WINDOW, Clusterer, SimilarityFunction
from yelpaze.domain.clusters import Cluster, ClusterArticle
from yelpaze.domain.similarity import calculate_similarity
from yelpaze.domain.terms import analyze_article


class MemoryReplay:
    def __init__(self, articles: Sequence[CorpusArticle]) -> None:
        self._articles = articles
        self._articles_by_id: dict[UUID, CorpusArticle] = {}

    def cluster_articles(
        self, similarity_function: SimilarityFunction = calculate_similarity
    ) -> list[list[CorpusArticle]]:
        """Return the articles of each story. Only what the database stores outlasts a run."""
        closed_stories = []
        clusters: list[Cluster] = []
        for _, batch in split_into_batches(self._articles):
            window_start = batch[0].published_at - CLUSTERING_WINDOW
            open_clusters = []
            for cluster in clusters:
                if cluster.last_updated_at < window_start:
                    closed_stories.append(self.get_corpus_articles(cluster))
                else:
                    open_clusters.append(cluster)
            new_articles = [self._convert_article(article) for article in batch]
            clusterer = Clusterer(open_clusters, new_articles, similarity_function)
            grown_clusters = clusterer.assign_new_articles()
            moved_articles = {article for cluster in grown_clusters for article in cluster.articles}
            clusters = [
                cluster for cluster in open_clusters if cluster.articles[0] not in moved_articles
            ] + grown_clusters
        return closed_stories + [self.get_corpus_articles(cluster) for cluster in clusters]

    def get_corpus_articles(self, cluster: Cluster) -> list[CorpusArticle]:
        return [self._articles_by_id[article.id] for article in cluster.articles]

    def _convert_article(self, article: CorpusArticle) -> ClusterArticle:
        article_id = uuid4()
        self._articles_by_id[article_id] = article
        return ClusterArticle(
            id=article_id,
            source_id=article.source,
            title=article.title,
            published_at=article.published_at,
            # The worker reads the terms back through the same JSON functions.
            terms=from_json(to_json(analyze_article(article.title, article.summary))),
        )
