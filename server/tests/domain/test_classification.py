import pytest

from tests.domain.story_articles import build_story_article
from yelpaze.domain.categories import Category
from yelpaze.domain.classification import classify_story


@pytest.mark.parametrize(
    ("title", "expected_category"),
    [
        ("Depoda çıkan yangını itfaiye söndürdü", Category.AGENDA),
        ("Milletvekilleri kanun teklifini görüştü", Category.POLITICS),
        ("Mevduat faizleri geriledi", Category.ECONOMY),
        ("Şili ile Peru sınır kapısını açtı", Category.WORLD),
        ("Yerli işlemci seri üretime hazır", Category.TECHNOLOGY),
        ("Derbide tek gol uzatmalarda geldi", Category.SPORTS),
        ("Kızamık aşısı takvimi yenilendi", Category.HEALTH),
        ("Teleskop uzak bir gezegeni görüntüledi", Category.SCIENCE),
        ("Tiyatro festivali perdelerini açtı", Category.CULTURE),
    ],
)
def test_text_alone_decides_category(title, expected_category):
    assert classify_story([build_story_article(title)]) is expected_category


def test_story_without_evidence_is_agenda():
    assert classify_story([build_story_article("Beklenen gün geldi")]) is Category.AGENDA


def test_rss_category_decides_when_text_has_no_keyword():
    article = build_story_article("Beklenen gün geldi", rss_category=Category.SPORTS)

    assert classify_story([article]) is Category.SPORTS


@pytest.mark.parametrize("path", ["kultur-sanat/a", "tr/k%C3%BClt%C3%BCr/a", "kultur-haberleri/a/"])
def test_url_section_decides_when_text_has_no_keyword(path):
    article = build_story_article("Beklenen gün geldi", url=f"https://example.com/{path}")

    assert classify_story([article]) is Category.CULTURE


def test_article_slug_is_not_a_url_section():
    article = build_story_article("Beklenen gün geldi", url="https://example.com/spor-salonu")

    assert classify_story([article]) is Category.AGENDA


@pytest.mark.parametrize(
    ("title", "expected_category"),
    [("Kurultay ertelendi", Category.POLITICS), ("Grip yayılıyor", Category.HEALTH)],
)
def test_keyword_outweighs_general_domestic_section(title, expected_category):
    article = build_story_article(
        title, url="https://example.com/gundem/a", rss_category=Category.AGENDA
    )

    assert classify_story([article]) is expected_category


def test_science_keywords_outweigh_world_section():
    article = build_story_article("Dinozor fosili bulundu", url="https://example.com/dunya/a")

    assert classify_story([article]) is Category.SCIENCE


def test_turkish_official_abroad_is_politics():
    article = build_story_article("Dışişleri Bakanı yarın Norveç ve İsveç'e gidecek")

    assert classify_story([article]) is Category.POLITICS


def test_foreign_official_abroad_is_world():
    article = build_story_article("Norveç Dışişleri Bakanı yarın İsveç'e gidecek")

    assert classify_story([article]) is Category.WORLD


@pytest.mark.parametrize(
    ("title", "expected_category"),
    [
        ("Norveç'te cinayet zanlısı tutuklandı", Category.WORLD),
        ("Norveç'te tutuklanan cinayet zanlısı Türkiye'ye getirildi", Category.AGENDA),
        ("Sudan çıkarılan kasa için iki zanlı tutuklandı", Category.AGENDA),
    ],
)
def test_crime_is_world_news_only_without_domestic_connection(title, expected_category):
    assert classify_story([build_story_article(title)]) is expected_category


def test_majority_of_articles_outweighs_one_misfiled_article():
    articles = [
        build_story_article("Beklenen gün geldi", rss_category=category)
        for category in (Category.ECONOMY, Category.SPORTS, Category.SPORTS)
    ]

    assert classify_story(articles) is Category.SPORTS


def test_foreign_politics_is_world_even_with_a_turkish_connection():
    article = build_story_article("Norveç'te muhalefet partisi Türk kökenli milletvekilini seçti")

    assert classify_story([article]) is Category.WORLD
