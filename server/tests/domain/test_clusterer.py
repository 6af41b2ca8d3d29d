import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.domain.cluster_articles import build_article, build_stored_cluster
from yelpaze.domain.clusterer import Clusterer

TITLE = "Tarihi köprü onarımın ardından trafiğe açıldı"


def assign_articles(new_articles, open_clusters=(), **options):
    return Clusterer(open_clusters, new_articles, **options).assign_new_articles()


def get_cluster_sizes(new_articles):
    return [len(cluster.articles) for cluster in assign_articles(new_articles)]


def test_differently_worded_reports_of_one_event_join():
    articles = [
        build_article(
            "Sinop'ta fırtına balıkçı teknelerini batırdı",
            "Sinop limanında gece çıkan fırtınada 6 balıkçı teknesi battı.",
        ),
        build_article(
            "Limanda zor gece: 6 tekne battı",
            "Sinop'ta etkili olan fırtına, limandaki 6 balıkçı teknesinin batmasına yol açtı.",
            hour=2,
        ),
    ]

    assert get_cluster_sizes(articles) == [2]


def test_one_template_in_two_places_stays_apart():
    articles = [
        build_article("Bursa'da depo yangını", "Bursa'da mobilya deposunda yangın çıktı."),
        build_article("Konya'da depo yangını", "Konya'da saman deposu yandı.", hour=1),
    ]

    assert get_cluster_sizes(articles) == [1, 1]


def test_identical_title_joins_on_same_day_despite_unrelated_summaries():
    articles = [
        build_article("Köprü açıldı", "Belediye iki yıllık onarımı bitirdi, tören öğlen yapıldı."),
        build_article("KÖPRÜ AÇILDI!", "Sürücüler artık uzun çevre yolunu kullanmayacak.", hour=19),
    ]

    assert get_cluster_sizes(articles) == [2]


def test_boilerplate_of_one_source_does_not_join_its_articles():
    summary = "Ayrıntılar ve güncel gelişmeler sitemizde."
    articles = [
        build_article("Burs sonuçları açıklandı", summary, source="a"),
        build_article("Konut kurası ertelendi", summary, source="a"),
    ]

    assert get_cluster_sizes(articles) == [1, 1]


@pytest.mark.parametrize("sources", ["aaab", "abaa", "baaa"])
def test_further_articles_of_one_source_join_shared_story(sources):
    titles = [
        "Sinop'ta fırtınada 6 balıkçı teknesi battı",
        "Sinop'ta fırtına: Limanda 6 tekne battı",
        "Sinop'ta fırtınada batan balıkçı teknesi sayısı 6 oldu",
        "Fırtına Sinop limanını vurdu, 6 balıkçı teknesi battı",
    ]
    articles = [
        build_article(title, source=sources[index], hour=index)
        for index, title in enumerate(titles)
    ]

    assert get_cluster_sizes(articles) == [4]


def test_daily_template_starts_new_story_each_day():
    articles = [
        build_article("Kuyumcuda sabah fiyatları belli oldu", source=source, hour=24 * day)
        for day in range(4)
        for source in "abc"
    ]

    assert get_cluster_sizes(articles) == [3, 3, 3, 3]


def test_continuous_repetition_does_not_keep_story_open():
    articles = [build_article(TITLE, hour=hour) for hour in range(0, 120, 12)]

    assert get_cluster_sizes(articles) == [2, 2, 2, 2, 2]


@pytest.mark.parametrize(("hour", "expected_size"), [(48, 2), (49, 1), (-48, 2), (-49, 1)])
def test_verbatim_copy_joins_only_within_48_hours_of_last_update(hour, expected_size):
    story = build_stored_cluster(build_article(TITLE))

    [cluster] = assign_articles([build_article(TITLE, hour=hour)], [story])

    assert len(cluster.articles) == expected_size


@pytest.mark.parametrize(("similarity", "expected_size"), [(0.82, 2), (0.819, 1)])
def test_article_joins_from_threshold(similarity, expected_size):
    story = build_stored_cluster(build_article(TITLE))

    [cluster] = assign_articles(
        [build_article(TITLE)], [story], similarity_function=lambda *_: similarity
    )

    assert len(cluster.articles) == expected_size


def test_article_joins_best_of_two_matching_stories():
    weaker_story = build_stored_cluster(build_article("Tarihi köprü açıldı"), is_curated=True)
    best_story = build_stored_cluster(build_article(TITLE), is_curated=True)

    [cluster] = assign_articles([build_article(TITLE)], [weaker_story, best_story])

    assert cluster.story_ids == best_story.story_ids


def test_story_larger_than_sample_takes_new_article():
    story = build_stored_cluster(*(build_article(TITLE) for _ in range(300)))

    [cluster] = assign_articles([build_article(TITLE)], [story])

    assert len(cluster.articles) == 301


@settings(max_examples=50, derandomize=True, deadline=None)
@given(st.lists(st.tuples(st.text("aİı :'?", max_size=12), st.sampled_from("ab")), max_size=8))
def test_every_article_is_in_exactly_one_cluster(titles_and_sources):
    articles = [build_article(title, source=source) for title, source in titles_and_sources]

    clusters = assign_articles(articles)

    assigned_ids = [article.id for cluster in clusters for article in cluster.articles]
    assert sorted(assigned_ids) == sorted(article.id for article in articles)
